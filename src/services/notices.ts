import { reminderTime, type InboxItem, type Session } from '@liftkin/domain';
import { t } from '../i18n';
import { linkTo } from '../navigation/links';
import { formatLongDate, formatTime } from '../utils';
import type { Notice, Reminder } from './device';

/** The screen that a notification is about. */
export function linkFor({ kind, actor, sessionId, conversationId }: InboxItem): string {
  if (kind === 'pack_request') return linkTo.incomingRequests();
  if (kind === 'request_accepted' && actor) return linkTo.packmate(actor.id);
  if (conversationId) return linkTo.conversation(conversationId);

  return sessionId ? linkTo.session(sessionId) : linkTo.activity();
}

/** It names the person, and never a message's text or a gym. */
export function wordingOf({ kind, actor, droppedOut, sessionStartsAt }: InboxItem): string {
  return t(`notifications.kinds.${droppedOut ? 'dropped_out' : kind}`, {
    name: actor?.displayName ?? t('notifications.someone'),
    day: sessionStartsAt ? formatLongDate(sessionStartsAt) : '',
    time: sessionStartsAt ? formatTime(sessionStartsAt) : '',
  });
}

export function toNotice(item: InboxItem): Notice {
  return { id: item.id, title: t('common.appName'), body: wordingOf(item), link: linkFor(item) };
}

export function toReminder(session: Session): Reminder {
  return {
    id: reminderId(session.id, session.startsAt),
    title: t('common.appName'),
    body: t('notifications.kinds.session_reminder', { time: formatTime(session.startsAt) }),
    link: linkTo.session(session.id),
    at: reminderTime(session),
  };
}

/** A session that is moved gets a new reminder. */
export const reminderId = (sessionId: string | null, startsAt: string | null) =>
  `${sessionId} ${startsAt}`;
