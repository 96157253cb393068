import { distanceBand, metresBetweenCells, type GymLabel, type Parsed } from '@liftkin/domain';
import { and, eq, sql } from 'drizzle-orm';
import { sight } from '../access/sight';
import { viewerFavoriteIds } from '../access/ties';
import { isFindable, mayBeAsked, profileUnavailable, showsCard } from '../access/visibility';
import type { Call } from '../context';
import { computed, param, prepared } from '../db/queries';
import { favoriteGyms, gyms, members } from '../db/schema';
import { cardColumns, toCard } from '../members/cards';

const sharedGyms = computed<GymLabel[]>(sql`array(
  select json_build_object('id', ${gyms.id}, 'name', ${gyms.name}, 'addressText', ${gyms.addressText})
  from ${favoriteGyms} join ${gyms} on ${gyms.id} = ${favoriteGyms.gymId}
  where ${favoriteGyms.memberId} = ${members.id} and ${gyms.id} = any(${viewerFavoriteIds})
  order by ${gyms.name})`);

/** Someone whom the viewer could not find gives away no distance either. */
const findableCell = computed<number | null>(sql`case when ${isFindable} then ${members.cell} end`);

const profile = prepared('memberProfile', db =>
  db
    .select({
      ...cardColumns,
      sharedGyms,
      cell: findableCell,
      canRequest: computed<boolean>(mayBeAsked),
    })
    .from(members)
    .where(and(eq(members.id, param('id')), showsCard)),
);

export async function getMember(call: Call, { id }: Parsed<'getMember'>) {
  const [row] = await profile(call.db).execute({ ...sight(call), id });
  if (!row) throw profileUnavailable();

  const from = call.viewer.cell;
  return {
    ...toCard(call, row),
    canRequest: row.canRequest || row.relation.state === 'incoming',
    distanceBand:
      from === null || row.cell === null ? null : distanceBand(metresBetweenCells(from, row.cell)),
  };
}
