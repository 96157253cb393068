import { LIMITS } from '@liftkin/domain';
import { and, asc, eq, gt } from 'drizzle-orm';
import type { Call } from '../context';
import { param, prepared } from '../db/queries';
import { packRequests } from '../db/schema';
import { daysAfter, daysBefore } from '../time';

const sentSince = prepared('requestsSentSince', db =>
  db
    .select({ createdAt: packRequests.createdAt })
    .from(packRequests)
    .where(
      and(eq(packRequests.fromId, param('fromId')), gt(packRequests.createdAt, param('since'))),
    )
    .orderBy(asc(packRequests.createdAt)),
);

/** Counts every request of the last 24 hours, whatever became of it. Answering makes no row. */
export async function requestAllowance({ db, viewer, now }: Call) {
  const { requestsPerDay } = LIMITS.pack;
  const sent = await sentSince(db).execute({ fromId: viewer.id, since: daysBefore(now, 1) });
  const blocking = sent.at(-requestsPerDay);

  return {
    requestsLeft: Math.max(0, requestsPerDay - sent.length),
    nextRequestAt: blocking ? daysAfter(blocking.createdAt, 1) : null,
  };
}
