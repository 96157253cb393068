import type { InboxItem } from '@liftkin/domain';
import { Platform } from 'react-native';
import { t } from '../i18n';
import { linkTo } from '../navigation/links';
import type { Api } from './api';
import type { Credentials } from './credentials';
import type { Notice, Notifier } from './device';
import { MEMBER_KEYS } from './memberStorage';
import type { NotificationHandler, PushGateway } from './push';

/** A conversation keeps one row, whose time moves on with each message. */
const occurrence = ({ id, createdAt }: InboxItem) => `${id} ${createdAt}`;

function linkFor({ kind, sessionId, conversationId }: InboxItem) {
  if (kind === 'pack_request') return linkTo.incomingRequests();
  if (sessionId && kind !== 'message') return linkTo.session(sessionId);

  return conversationId ? linkTo.conversation(conversationId) : linkTo.activity();
}

function toNotice(item: InboxItem): Notice {
  const name = item.actor?.displayName ?? t('notifications.someone');

  return {
    id: item.id,
    title: t('common.appName'),
    body: t(`notifications.kinds.${item.kind}`, { name }),
    link: linkFor(item),
  };
}

/** With no push vendor, notifications are read from the member's inbox on our server. */
export function createInbox(api: Api, credentials: Credentials, notifier: Notifier): PushGateway {
  const handlers = new Set<NotificationHandler>();
  let lastPoll = Promise.resolve();

  async function raiseNew() {
    const signIn = await credentials.current();
    if (!signIn) return;

    const raised: string[] = JSON.parse((await signIn.storage.getItem(MEMBER_KEYS.inbox)) ?? '[]');
    const { items } = await api.call('listNotifications', { unseen: true });
    await signIn.storage.setItem(MEMBER_KEYS.inbox, JSON.stringify(items.map(occurrence)));

    for (const item of items.filter(each => !raised.includes(occurrence(each))).reverse()) {
      if (signIn.ended.aborted) return;

      if (handlers.size > 0) handlers.forEach(handler => handler(item));
      else await notifier.show(toNotice(item));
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

    poll() {
      lastPoll = lastPoll.then(raiseNew, raiseNew);

      return lastPoll;
    },
  };
}
