import type { NotificationKind } from '@liftkin/domain';

interface Item {
  kind: NotificationKind;
  actor: { displayName: string } | null;
  droppedOut: boolean;
}

const LINES: Partial<Record<NotificationKind, (name: string, item: Item) => string>> = {
  pack_request: name => `${name} wants to join your pack.`,
  session_invite: name => `${name} invited you to a session.`,
  session_changed: (name, { droppedOut }) =>
    droppedOut
      ? `${name} can’t make your session.`
      : `${name} changed a session that you’re invited to.`,
  session_cancelled: (name, { actor }) =>
    actor ? `${name} cancelled a session.` : 'A session was cancelled.',
};

export const isMailed = (kind: NotificationKind) => kind in LINES;

export const mailLine = (item: Item) =>
  LINES[item.kind]?.(item.actor?.displayName ?? 'Someone', item);
