import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** The time in milliseconds, renewed at each interval and on returning to the app. */
export function useNow(intervalMs: number): number {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, intervalMs);
    const appState = AppState.addEventListener('change', tick);

    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [intervalMs]);

  return now;
}
