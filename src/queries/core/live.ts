import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useForeground, useOnline, useServices, useSignal } from '../../context';
import { useCache } from './cache';
import { TOPICS } from './topics';

/** Holds the socket open in the foreground, and refetches whatever it says has changed. */
export function useLiveUpdates() {
  const { credentials, live } = useServices();
  const { signIn } = useSignal(credentials);
  const foreground = useForeground();
  const online = useOnline();
  const cache = useCache();

  useEffect(() => live.on('changed', ({ topics }) => cache.refetch(...topics)), [cache, live]);

  // Nothing was heard while the socket was down.
  useEffect(
    () => live.connected.subscribe(connected => connected && cache.refetch(...TOPICS)),
    [cache, live],
  );

  useEffect(() => {
    if (signIn && foreground && online) return live.open(signIn);
  }, [foreground, live, online, signIn]);
}

/** Hears about changes to these gyms and members for as long as the screen is focused. */
export function useWatch(ids: readonly string[]) {
  const { watchList } = useServices();
  const joined = ids.join();

  useFocusEffect(
    useCallback(() => (joined ? watchList.add(joined.split(',')) : undefined), [joined, watchList]),
  );
}
