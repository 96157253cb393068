import { CONVERSATION_KINDS } from '@liftkin/domain';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, instant, primaryId } from './columns';
import { memberRef } from './members';
import { sessionRef } from './sessions';

export const conversationKind = pgEnum('conversation_kind', CONVERSATION_KINDS);

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    kind: conversationKind().notNull(),
    sessionId: sessionRef(),
    /** A direct conversation's two members, in id order. */
    pair: uuid().array(),
    readOnly: boolean().notNull().default(false),
    lastSeq: integer().notNull().default(0),
    openedAt: instant().notNull(),
  },
  table => [
    uniqueIndex('conversations_one_a_session').on(table.sessionId),
    uniqueIndex('conversations_one_a_pair').on(table.pair),
  ],
);

export const conversationRef = () => uuid().references(() => conversations.id, CASCADE);

export const participants = pgTable(
  'participants',
  {
    conversationId: conversationRef().notNull(),
    memberId: memberRef().notNull(),
    deliveredSeq: integer().notNull().default(0),
    readSeq: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.conversationId, table.memberId] }),
    index('participants_member').on(table.memberId),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey(),
    conversationId: conversationRef().notNull(),
    seq: integer().notNull(),
    senderId: memberRef().notNull(),
    body: text().notNull(),
    sentAt: instant().notNull(),
  },
  table => [
    uniqueIndex('messages_in_order').on(table.conversationId, table.seq),
    index('messages_sender').on(table.senderId),
  ],
);
