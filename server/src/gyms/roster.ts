import type { Parsed } from '@liftkin/domain';
import { and, eq } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { sight } from '../access/sight';
import { isActiveCheckIn } from '../access/ties';
import { isNamedAtGym, showsAtGym } from '../access/visibility';
import type { Call } from '../context';
import { byOffset } from '../db/paging';
import { param, prepared } from '../db/queries';
import { checkIns, members } from '../db/schema';
import { cardColumns, toCard } from '../members/cards';
import { getGym } from './view';

const namedAtGym = prepared('namedAtGym', db =>
  db
    .select({ ...cardColumns, checkInStatus: checkIns.status })
    .from(checkIns)
    .innerJoin(members, eq(members.id, checkIns.memberId))
    .where(and(eq(checkIns.gymId, param('gymId')), isActiveCheckIn, showsAtGym, isNamedAtGym)),
);

/** Ties go by id, so that the order says nothing of who arrived when. */
export async function rosterOf(call: Call, gymId: string) {
  const rows = await namedAtGym(call.db).execute({ ...sight(call), gymId });

  return sortBy(
    rows.map(row => toCard(call, row)),
    [card => card.relation.state !== 'packmate', card => -card.match.score, 'id'],
  );
}

export async function listGymMembers(call: Call, { id, cursor }: Parsed<'listGymMembers'>) {
  const { offset, toPage } = byOffset(cursor);
  const [{ count }, roster] = await Promise.all([getGym(call, { id }), rosterOf(call, id)]);

  return { ...toPage(roster.slice(offset)), count };
}
