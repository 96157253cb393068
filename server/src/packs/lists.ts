import type { Parsed } from '@liftkin/domain';
import { and, count, eq, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';
import { sight, VIEWER } from '../access/sight';
import { isPackmate, isPending } from '../access/ties';
import { showsCard } from '../access/visibility';
import type { Call } from '../context';
import { before, latestFirst, PAGE_LIMIT, toPage } from '../db/paging';
import { computed, only, prepared } from '../db/queries';
import { members, packRequests } from '../db/schema';
import { cardColumns, toCard } from '../members/cards';
import { requestAllowance } from './allowance';

const BOXES = {
  incoming: { mine: packRequests.toId, theirs: packRequests.fromId },
  outgoing: { mine: packRequests.fromId, theirs: packRequests.toId },
};

const isInBox = mapValues(BOXES, ({ mine, theirs }) =>
  and(eq(mine, VIEWER), eq(theirs, members.id), isPending, showsCard),
);

export const requestCounts = mapValues(isInBox, inBox =>
  computed<number>(sql`(select count(*)::int from ${packRequests} join ${members} on ${inBox})`),
);

const newest = latestFirst(packRequests.createdAt, packRequests.id);

const requestLists = mapValues(isInBox, (inBox, box) =>
  prepared(`${box}Requests`, db =>
    db
      .select({ id: packRequests.id, createdAt: packRequests.createdAt, member: cardColumns })
      .from(packRequests)
      .innerJoin(members, inBox)
      .where(newest.isPastCursor)
      .orderBy(...newest.order)
      .limit(PAGE_LIMIT),
  ),
);

export async function listRequests(call: Call, { box, cursor }: Parsed<'listRequests'>) {
  const rows = await requestLists[box](call.db).execute({ ...sight(call), ...before(cursor) });

  return toPage(
    rows.map(row => ({ ...row, member: toCard(call, row.member) })),
    last => [last.createdAt, last.id],
  );
}

const isInPack = and(isPackmate, showsCard);

const packmates = prepared('packmates', db => db.select(cardColumns).from(members).where(isInPack));

const alphabet = new Intl.Collator('en');

export async function listPack(call: Call) {
  const rows = await packmates(call.db).execute(sight(call));
  rows.sort((a, b) => alphabet.compare(a.displayName, b.displayName));

  return { items: rows.map(row => toCard(call, row)), nextCursor: null };
}

const packCounts = prepared('packCounts', db =>
  db
    .select({ size: count(), ...requestCounts })
    .from(members)
    .where(isInPack),
);

export async function getPackSummary(call: Call) {
  const [counts, allowance] = await Promise.all([
    packCounts(call.db).execute(sight(call)),
    requestAllowance(call),
  ]);

  return { ...only(counts), ...allowance };
}
