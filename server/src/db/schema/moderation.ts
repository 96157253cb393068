import {
  MODERATION_ACTIONS,
  REPORT_REASONS,
  REPORT_STATUSES,
  type Evidence,
} from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import { boolean, check, index, jsonb, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { gymRef } from './gyms';
import { memberRef, photos } from './members';

export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);
export const moderationAction = pgEnum('moderation_action', MODERATION_ACTIONS);

const HAS_ONE_SUBJECT = sql`num_nonnulls(target_id, gym_id) = 1`;

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: memberRef().notNull(),
    targetId: memberRef(),
    gymId: gymRef(),
    messageId: uuid(),
    reason: reportReason().notNull(),
    note: text(),
    status: reportStatus().notNull().default('open'),
    involvesMinor: boolean().notNull(),
    evidence: jsonb().$type<Evidence>().notNull(),
    /** The report's own copy, which outlives a change of photo. */
    photoId: uuid().references(() => photos.id),
    createdAt: instant().notNull(),
  },
  table => [
    index('reports_open')
      .on(table.createdAt)
      .where(sql`status = 'open'`),
    index('reports_reporter').on(table.reporterId, table.createdAt),
    index('reports_target').on(table.targetId),
    index('reports_photo').on(table.photoId),
    check('reports_one_subject', HAS_ONE_SUBJECT),
  ],
);

export const decisions = pgTable(
  'decisions',
  {
    id: primaryId(),
    moderatorId: memberRef().notNull(),
    action: moderationAction().notNull(),
    targetId: memberRef(),
    gymId: gymRef(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('decisions_in_order').on(table.createdAt, table.id),
    index('decisions_moderator').on(table.moderatorId),
    index('decisions_target').on(table.targetId),
    index('decisions_gym').on(table.gymId),
    check('decisions_one_subject', HAS_ONE_SUBJECT),
  ],
);
