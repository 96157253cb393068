import { SECOND } from '@liftkin/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useForeground, useOnline, useServices, useSignal } from '../../context';
import { useCache } from './cache';
import { TOPICS } from './topics';

/** Long enough for a reply to reach a phone that was locked between sets. */
const LINGER_MS = 30 * SECOND;

/** Numbers each stay in the foreground, and gives null from a little after it ends. */
function useStay() {
  const foreground = useForeground();
  const [stay, setStay] = useState({ number: 1, foreground, over: !foreground });

  if (foreground !== stay.foreground) {
    setStay({ number: stay.number + Number(foreground), foreground, over: false });
  }

  useEffect(() => {
    if (foreground) return;

    const timer = setTimeout(() => setStay(last => ({ ...last, over: true })), LINGER_MS);
    return () => clearTimeout(timer);
  }, [foreground]);

  return stay.over ? null : stay.number;
}

/**
 * Holds a socket open, and refetches whatever it says has changed. The background stalls a socket,
 * so each return to the foreground gets a new one.
 */
export function useLiveUpdates() {
  const { credentials, live } = useServices();
  const { signIn } = useSignal(credentials);
  const stay = useStay();
  const online = useOnline();
  const cache = useCache();

  useEffect(() => live.on('changed', ({ topics }) => cache.refetch(...topics)), [cache, live]);

  // Nothing was heard while the socket was down.
  useEffect(
    () => live.connected.subscribe(connected => connected && cache.refetch(...TOPICS)),
    [cache, live],
  );

  useEffect(() => {
    if (signIn && stay && online) return live.open(signIn);
  }, [live, online, signIn, stay]);
}

/** Hears about changes to these gyms and members for as long as the screen is focused. */
export function useWatch(ids: readonly string[]) {
  const { watchList } = useServices();
  const joined = ids.join();

  useFocusEffect(
    useCallback(() => (joined ? watchList.add(joined.split(',')) : undefined), [joined, watchList]),
  );
}
