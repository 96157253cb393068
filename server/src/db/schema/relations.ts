import { REQUEST_STATUSES } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { conversationRef } from './chat';
import { instant, primaryId } from './columns';
import { memberRef } from './members';

export const requestStatus = pgEnum('request_status', REQUEST_STATUSES);

export const packRequests = pgTable(
  'pack_requests',
  {
    id: primaryId(),
    fromId: memberRef().notNull(),
    toId: memberRef().notNull(),
    status: requestStatus().notNull().default('pending'),
    /** The sender held the recipient's pack code, and so may see their card meanwhile. */
    byCode: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    respondedAt: instant(),
  },
  table => [
    uniqueIndex('pack_requests_one_pending')
      .on(sql`least(from_id, to_id)`, sql`greatest(from_id, to_id)`)
      .where(sql`status = 'pending'`),
    index('pack_requests_from').on(table.fromId, table.createdAt),
    index('pack_requests_to').on(table.toId, table.createdAt),
  ],
);

export const packLinks = pgTable(
  'pack_links',
  {
    memberA: memberRef().notNull(),
    memberB: memberRef().notNull(),
    conversationId: conversationRef().notNull(),
    mutual: boolean().notNull(),
    since: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberA, table.memberB] }),
    index('pack_links_b').on(table.memberB, table.memberA),
    check('pack_links_in_id_order', sql`member_a < member_b`),
  ],
);

/** After a decline or a removal, `memberId` may not ask `otherId` until then. */
export const packWaits = pgTable(
  'pack_waits',
  {
    memberId: memberRef().notNull(),
    otherId: memberRef().notNull(),
    until: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.otherId] }),
    index('pack_waits_other').on(table.otherId),
  ],
);

export const packCodes = pgTable('pack_codes', {
  memberId: memberRef().primaryKey(),
  code: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

export const skips = pgTable(
  'skips',
  {
    memberId: memberRef().notNull(),
    skippedId: memberRef().notNull(),
    until: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.skippedId] }),
    index('skips_skipped').on(table.skippedId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: memberRef().notNull(),
    blockedId: memberRef().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId, table.blockerId),
  ],
);
