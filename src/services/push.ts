import type { InboxItem, Session } from '@liftkin/domain';

export type NotificationHandler = (item: InboxItem) => void;

export interface PushGateway {
  register(token: string): Promise<void>;
  /** While there is a handler, it gets each new notification in place of the phone's tray. */
  onNotification(handler: NotificationHandler): () => void;
  unregister(): Promise<void>;
  /** Raises whatever has arrived since the last time, each once. */
  poll(): Promise<void>;
  /** Schedules these upcoming sessions' reminders on the phone, and no others. */
  remindOf(sessions: Session[]): Promise<void>;
}
