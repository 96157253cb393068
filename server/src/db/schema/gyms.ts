import { CHECK_IN_STATUSES } from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { memberRef, members } from './members';

const cube = customType<{ data: string }>({ dataType: () => 'cube' });

export const checkInStatus = pgEnum('check_in_status', CHECK_IN_STATUSES);

export const gyms = pgTable(
  'gyms',
  {
    id: primaryId(),
    name: text().notNull(),
    addressText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The name as searches compare it. See `gyms/names.ts`. */
    searchName: text().notNull(),
    /** The position as a point in space. See `gyms/space.ts`. */
    point: cube().notNull(),
    hidden: boolean().notNull().default(false),
    createdBy: uuid().references(() => members.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  table => [
    index('gyms_point').using('gist', table.point),
    index('gyms_name').using('gin', table.searchName.op('gin_trgm_ops')),
    index('gyms_creator')
      .on(table.createdBy, table.createdAt)
      .where(sql`created_by is not null`),
  ],
);

export const gymRef = () => uuid().references(() => gyms.id);

export const favoriteGyms = pgTable(
  'favorite_gyms',
  {
    memberId: memberRef().notNull(),
    gymId: gymRef().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memberId, table.gymId] }),
    index('favorite_gyms_gym').on(table.gymId, table.memberId),
  ],
);

export const checkIns = pgTable(
  'check_ins',
  {
    id: primaryId(),
    memberId: memberRef().notNull(),
    gymId: gymRef().notNull(),
    status: checkInStatus(),
    startedAt: instant().notNull(),
    endsAt: instant().notNull(),
    endedAt: instant(),
  },
  table => [
    uniqueIndex('check_ins_one_open')
      .on(table.memberId)
      .where(sql`ended_at is null`),
    index('check_ins_open_at_gym')
      .on(table.gymId)
      .where(sql`ended_at is null`),
    index('check_ins_member').on(table.memberId),
  ],
);
