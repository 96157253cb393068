import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, eq, gt, lte, or } from 'drizzle-orm';
import { requireMember } from '../access/lookup';
import { NOW, sight, VIEWER } from '../access/sight';
import { showsCard } from '../access/visibility';
import type { Call, Context } from '../context';
import { before, latestFirst, PAGE_LIMIT, toPage } from '../db/paging';
import { prepared } from '../db/queries';
import { members, skips } from '../db/schema';
import { cardColumns, toCard } from '../members/cards';
import { daysAfter } from '../time';

export async function skip(call: Call, { memberId: skippedId }: Parsed<'skip'>) {
  await requireMember(call, skippedId, showsCard);

  const until = daysAfter(call.now, LIMITS.discover.skipDays);
  await call.db
    .insert(skips)
    .values({ memberId: call.viewer.id, skippedId, until })
    .onConflictDoUpdate({ target: [skips.memberId, skips.skippedId], set: { until } });
}

export async function unskip({ db, viewer }: Call, { memberId }: Parsed<'unskip'>) {
  await db.delete(skips).where(and(eq(skips.memberId, viewer.id), eq(skips.skippedId, memberId)));
}

const newest = latestFirst(skips.until, skips.skippedId);

const skipped = prepared('skipped', db =>
  db
    .select({ ...cardColumns, skippedUntil: skips.until })
    .from(skips)
    .innerJoin(members, eq(members.id, skips.skippedId))
    .where(and(eq(skips.memberId, VIEWER), gt(skips.until, NOW), showsCard, newest.isPastCursor))
    .orderBy(...newest.order)
    .limit(PAGE_LIMIT),
);

export async function listSkips(call: Call, { cursor }: Parsed<'listSkips'>) {
  const rows = await skipped(call.db).execute({ ...sight(call), ...before(cursor) });

  return toPage(
    rows.map(row => toCard(call, row)),
    last => [last.skippedUntil, last.id],
  );
}

export async function eraseSkips({ db }: Context, memberId: string) {
  await db.delete(skips).where(or(eq(skips.memberId, memberId), eq(skips.skippedId, memberId)));
}

export async function purgeSkips({ db, now }: Context) {
  await db.delete(skips).where(lte(skips.until, now));
}
