import { index, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { memberRef } from './members';

export const credentials = pgTable('credentials', {
  memberId: memberRef().primaryKey(),
  email: text().notNull().unique(),
  passwordHash: text(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: instant().notNull(),
});

/** One row for each signed-in device. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: primaryId(),
    memberId: memberRef().notNull(),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    expiresAt: instant().notNull(),
  },
  table => [index('sign_ins_member').on(table.memberId)],
);
