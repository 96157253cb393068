import { z } from 'zod';
import { person } from './cards';
import { id, instant, line, queryFlag } from './fields';
import { noContent, noInput, pageInput, pageOf, type RouteTable } from './route';

export const NOTIFICATION_KINDS = [
  'pack_request',
  'request_accepted',
  'message',
  'session_invite',
  'session_changed',
  'session_cancelled',
  'session_reminder',
  'warning',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

const notification = z.object({
  id,
  kind: z.enum(NOTIFICATION_KINDS),
  actor: person.nullable(),
  conversationId: id.nullable(),
  sessionId: id.nullable(),
  sessionStartsAt: instant.nullable(),
  /** A `session_changed` that tells the host that `actor` can no longer go. */
  droppedOut: z.boolean(),
  /** A conversation has one row, and each new message moves this forward. */
  createdAt: instant,
  seen: z.boolean(),
});
export type InboxItem = z.output<typeof notification>;

export const notificationRoutes = {
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    access: 'member',
    summary: 'The inbox, latest first',
    input: pageInput.extend({ unseen: queryFlag.optional() }),
    output: pageOf(notification),
  },
  markNotificationsSeen: {
    method: 'POST',
    path: '/notifications/seen',
    access: 'member',
    summary: 'Mark notifications as seen',
    input: z.object({ ids: z.array(id).max(200) }),
    output: noContent,
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    access: 'member',
    summary: 'Record this device’s notification token',
    input: z.object({ token: line({ min: 1, max: 500 }), platform: line({ min: 1, max: 20 }) }),
    output: noContent,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/me/device',
    access: 'signedIn',
    summary: 'Forget this device’s notification token',
    input: noInput,
    output: noContent,
  },
} satisfies RouteTable;
