import { NOTIFICATION_KINDS } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { signIns } from './auth';
import { conversationRef } from './chat';
import { CASCADE, instant, primaryId } from './columns';
import { memberRef } from './members';
import { sessionRef } from './sessions';

export const notificationKind = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    memberId: memberRef().notNull(),
    kind: notificationKind().notNull(),
    actorId: memberRef(),
    conversationId: conversationRef(),
    sessionId: sessionRef(),
    createdAt: instant().notNull(),
    seen: boolean().notNull().default(false),
    /** It goes out by e-mail if it stays unseen. */
    mailPending: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex('notifications_one_a_conversation').on(table.memberId, table.conversationId),
    index('notifications_actor').on(table.actorId),
    index('notifications_session')
      .on(table.sessionId)
      .where(sql`session_id is not null`),
    index('notifications_to_mail')
      .on(table.memberId)
      .where(sql`mail_pending`),
  ],
);

/** When each member was last e-mailed about unseen notifications. */
export const catchUpMails = pgTable('catch_up_mails', {
  memberId: memberRef().primaryKey(),
  sentAt: instant().notNull(),
});

export const deviceTokens = pgTable('device_tokens', {
  signInId: uuid()
    .primaryKey()
    .references(() => signIns.id, CASCADE),
  token: text().notNull(),
  platform: text().notNull(),
});
