import { cellAt, HOUR, LIMITS, type Position } from '@liftkin/domain';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import type { Account, Call, Context } from '../context';
import { members } from '../db/schema';
import { daysBefore } from '../time';

/** Whoever last opened the app by this time has left Discover. */
export const idleSince = (now: Date) => daysBefore(now, LIMITS.discover.idleDays);

async function record({ db, viewer, now }: Call<Account>, changes?: Partial<Account>) {
  await db
    .update(members)
    .set({ ...changes, lastActiveAt: now })
    .where(and(eq(members.id, viewer.id), eq(members.status, 'active')));
}

/** Kept to the hour, so that opening the app is rarely a write. */
export async function noteActivity(call: Call<Account>) {
  if (call.now.getTime() - call.viewer.lastActiveAt.getTime() > HOUR) await record(call);
}

export function setArea(call: Call, position: Position) {
  return record(call, { cell: cellAt(position) });
}

export async function noteCheckIn(call: Call, gym: Position) {
  const { viewer } = call;
  const cell = viewer.shareCheckins ? cellAt(gym) : viewer.cell;

  if (cell !== viewer.cell || !viewer.hasCheckedIn) {
    await record(call, { cell, hasCheckedIn: true });
  }
}

export async function eraseIdleCells({ db, now }: Context) {
  await db
    .update(members)
    .set({ cell: null })
    .where(and(isNotNull(members.cell), lte(members.lastActiveAt, idleSince(now))));
}
