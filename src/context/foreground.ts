import { AppState } from 'react-native';
import type { Signal } from '../services/signal';
import { useSignal } from './services';

const foreground: Signal<boolean> = {
  // iOS is briefly `inactive` under a system dialog, with the app still in view.
  get: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', () => listener(foreground.get()));

    return () => subscription.remove();
  },
};

export function useForeground(): boolean {
  return useSignal(foreground);
}
