import type { InboxItem, Session } from '@liftkin/domain';
import { Platform } from 'react-native';
import type { Api } from './api';
import type { Credentials } from './credentials';
import type { Notifier } from './device';
import { MEMBER_KEYS } from './memberStorage';
import { reminderId, toNotice, toReminder } from './notices';
import type { NotificationHandler, PushGateway } from './push';
import type { SignIn } from './signIn';
import { fetchUpcomingSessions } from './upcomingSessions';

/** A conversation keeps one row, whose time moves on with each message. */
const occurrence = ({ id, createdAt }: InboxItem) => `${id} ${createdAt}`;

/** Well past what can be unseen or scheduled at one time. */
const MOST_REMEMBERED = 200;

/** With no push vendor, notifications are read from the member's inbox on our server. */
export function createInbox(api: Api, credentials: Credentials, notifier: Notifier): PushGateway {
  const handlers = new Set<NotificationHandler>();
  let lastTask = Promise.resolve();

  /** Tasks take turns, since each reads and then writes what the phone remembers. */
  function inTurn(task: (signIn: SignIn) => Promise<void>) {
    const run = () => credentials.current().then(signIn => signIn && task(signIn));
    lastTask = lastTask.then(run, run);

    return lastTask;
  }

  async function schedule(signIn: SignIn, sessions: Session[]) {
    if ((await notifier.permission()) !== 'granted') return;

    const wanted = sessions.filter(({ myReply }) => myReply === 'going').map(toReminder);
    const earlier = await recall(signIn, MEMBER_KEYS.reminders);
    const covered = wanted.filter(
      ({ id, at }) => at.getTime() > Date.now() || earlier.includes(id),
    );

    if (!signIn.ended.aborted) await notifier.setReminders(covered);
    await remember(
      signIn,
      MEMBER_KEYS.reminders,
      covered.map(({ id }) => id),
    );
  }

  async function raiseNew(signIn: SignIn) {
    const raised = await recall(signIn, MEMBER_KEYS.inbox);
    const reminded = await recall(signIn, MEMBER_KEYS.reminders);
    const { items } = await api.call('listNotifications', { unseen: true });
    const fresh = items.filter(item => !raised.includes(occurrence(item)));

    await remember(signIn, MEMBER_KEYS.inbox, [...fresh.map(occurrence), ...raised]);

    for (const item of fresh.reverse()) {
      const phoneDidIt =
        item.kind === 'session_reminder' &&
        reminded.includes(reminderId(item.sessionId, item.sessionStartsAt));
      if (phoneDidIt || signIn.ended.aborted) continue;

      if (handlers.size > 0) handlers.forEach(handler => handler(item));
      else await notifier.show(toNotice(item));
    }

    // A closed app has no other way to learn that a reminder no longer holds.
    if (fresh.some(({ sessionId }) => sessionId)) {
      await schedule(signIn, await fetchUpcomingSessions(api));
    }
  }

  return {
    register: token => api.call('registerDevice', { token, platform: Platform.OS }),
    unregister: () => api.call('unregisterDevice', {}),
    onNotification(handler) {
      handlers.add(handler);

      return () => {
        handlers.delete(handler);
      };
    },
    poll: () => inTurn(raiseNew),
    remindOf: sessions => inTurn(signIn => schedule(signIn, sessions)),
  };
}

async function recall({ storage }: SignIn, key: string): Promise<string[]> {
  return JSON.parse((await storage.getItem(key)) ?? '[]');
}

function remember({ storage }: SignIn, key: string, entries: string[]) {
  return storage.setItem(key, JSON.stringify(entries.slice(0, MOST_REMEMBERED)));
}
