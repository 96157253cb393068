import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../screens/shell/CrashScreen';
import type { Services } from '../services';
import { MEMBER_KEYS } from '../services/memberStorage';

interface Props {
  services: Services;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props> {
  override state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.services.crashReports.capture(error);
  }

  restart = async () => {
    const { crashReports, storage } = this.props.services;

    // A saved answer that caused the crash would cause it again.
    await storage.removeItem(MEMBER_KEYS.cache).catch(crashReports.capture);
    this.setState({ crashed: false });
  };

  override render() {
    return this.state.crashed ? <CrashScreen onRestart={this.restart} /> : this.props.children;
  }
}
