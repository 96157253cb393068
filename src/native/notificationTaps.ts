import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Notifier } from '../services/device';

function linkOf(notification: Notification | undefined) {
  const link = notification?.data?.link;

  return typeof link === 'string' ? link : null;
}

/** Call this as the bundle loads: a tap that launches the app arrives before any screen exists. */
export function watchNotificationTaps(): Pick<Notifier, 'launchLink' | 'onOpen'> {
  const listeners = new Set<(link: string) => void>();
  let unheard: string | null = null;

  function takeUnheard() {
    const link = unheard;
    unheard = null;

    return link;
  }

  async function handle({ type, detail }: Event) {
    const link = linkOf(detail.notification);
    if (type !== EventType.PRESS || !link) return;

    if (listeners.size === 0) unheard = link;
    listeners.forEach(listener => listener(link));
  }

  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);

  return {
    async launchLink() {
      // iOS reports a launching tap as an ordinary event.
      const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;

      return takeUnheard() ?? linkOf(initial?.notification);
    },

    onOpen(listener) {
      const missed = takeUnheard();
      if (missed) listener(missed);

      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
