import { REPLIES, SESSION_STATUSES } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { CASCADE, instant, primaryId } from './columns';
import { gymRef } from './gyms';
import { memberRef } from './members';

export const sessionStatus = pgEnum('session_status', SESSION_STATUSES);
export const reply = pgEnum('reply', REPLIES);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    hostId: memberRef().notNull(),
    gymId: gymRef().notNull(),
    startsAt: instant().notNull(),
    durationMin: smallint().notNull(),
    focus: text().notNull(),
    status: sessionStatus().notNull().default('planned'),
  },
  table => [
    index('sessions_host').on(table.hostId),
    index('sessions_planned')
      .on(table.startsAt)
      .where(sql`status = 'planned'`),
  ],
);

export const sessionRef = () => uuid().references(() => sessions.id, CASCADE);

/** The host has a row too, always `going`. */
export const sessionInvites = pgTable(
  'session_invites',
  {
    sessionId: sessionRef().notNull(),
    memberId: memberRef().notNull(),
    reply: reply().notNull().default('pending'),
    reminded: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.sessionId, table.memberId] }),
    index('session_invites_member').on(table.memberId),
  ],
);
