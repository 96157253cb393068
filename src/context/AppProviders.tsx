import '../i18n';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Services } from '../services';
import { colors } from '../theme';
import { CrashBoundary } from './CrashBoundary';
import { IncomingLinkProvider } from './IncomingLinkProvider';
import { ServicesContext } from './services';
import { SignInScope } from './SignInScope';

interface Props {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: Props) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <IncomingLinkProvider>
              <CrashBoundary services={services}>
                <SignInScope>{children}</SignInScope>
              </CrashBoundary>
            </IncomingLinkProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.page },
});
