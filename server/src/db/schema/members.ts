import {
  DISCOVERABILITIES,
  GOALS,
  LEVELS,
  MEMBER_STATUSES,
  ROLES,
  SLOTS,
  TRAINING_STYLES,
  VISIBILITIES,
} from '@liftkin/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { bytes, CASCADE, instant, primaryId } from './columns';

export const goal = pgEnum('goal', GOALS);
export const level = pgEnum('level', LEVELS);
export const slot = pgEnum('slot', SLOTS);
export const trainingStyle = pgEnum('training_style', TRAINING_STYLES);
export const role = pgEnum('role', ROLES);
export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);
export const visibility = pgEnum('visibility', VISIBILITIES);
export const discoverability = pgEnum('discoverability', DISCOVERABILITIES);

export const photos = pgTable('photos', {
  id: primaryId(),
  jpeg: bytes().notNull(),
});

/** A profile with its privacy settings. A deleted member's row stays, emptied, to own messages. */
export const members = pgTable(
  'members',
  {
    id: primaryId(),
    createdAt: instant().notNull(),
    lastActiveAt: instant().notNull(),
    role: role().notNull().default('member'),
    status: memberStatus().notNull().default('active'),
    onboardingStep: smallint().notNull().default(0),

    birthDate: date(),
    displayName: text(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    goal: goal(),
    level: level(),
    preferredSlots: slot().array().notNull().default([]),
    styles: trainingStyle().array().notNull().default([]),
    helpsBeginners: boolean().notNull().default(false),
    bio: text(),
    /** Goal, level and slots as one number. See `members/signature.ts`. */
    signature: smallint(),
    /** The only form in which a member's position is kept: a 1 km grid cell. */
    cell: integer(),

    visibility: visibility().notNull().default('everyone'),
    shareCheckins: boolean().notNull().default(false),
    discoverableBy: discoverability().notNull().default('everyone'),

    mailNotifications: boolean().notNull().default(true),
    firstStepsDismissed: boolean().notNull().default(false),
    hasCheckedIn: boolean().notNull().default(false),
    warnings: text().array().notNull().default([]),
    suspensionReason: text(),
  },
  table => [
    index('members_nearby')
      .on(
        table.cell,
        table.signature,
        table.birthDate,
        table.helpsBeginners,
        table.discoverableBy,
        table.id,
      )
      .where(sql`cell is not null and visibility = 'everyone'`),
    index('members_photo')
      .on(table.photoId)
      .where(sql`photo_id is not null`),
    check(
      'members_profile_complete',
      sql`onboarding_step < 2 or num_nulls(birth_date, display_name, goal, level, signature) = 0`,
    ),
  ],
);

export const memberRef = () => uuid().references(() => members.id, CASCADE);
