import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, like, sql } from 'drizzle-orm';
import { sight } from '../access/sight';
import type { Call } from '../context';
import { byOffset, PAGE_LIMIT } from '../db/paging';
import { param, prepared } from '../db/queries';
import { gyms } from '../db/schema';
import { wordsOf } from './names';
import { isWithin, metresFrom, pointOf } from './space';
import { gymColumns, isListed, positionIn, toGym } from './view';

type Search = Parsed<'searchGyms'>;

const hasWord = (word: string) => like(gyms.searchName, `%${word.replace(/[%_]/g, '\\$&')}%`);

/**
 * Not prepared: whether the name or the place is the better index depends on the words. With no
 * position the order is by id, which lets a common word stop at one page instead of sorting them all.
 */
async function findIds({ db }: Call, search: Search, offset: number) {
  const words = wordsOf(search.q ?? '');
  if (search.q && words.length === 0) return [];

  const position = positionIn(search);
  const point = position && pointOf(position);
  const radius = search.radius ?? (search.q ? undefined : LIMITS.gyms.radiusM);

  const found = await db
    .select({ id: gyms.id })
    .from(gyms)
    .where(
      and(isListed, ...words.map(hasWord), point && radius ? isWithin(radius, point) : undefined),
    )
    .orderBy(point ? metresFrom(point) : gyms.id)
    .limit(PAGE_LIMIT)
    .offset(offset);

  return found.map(gym => gym.id);
}

const gymsInOrder = prepared('gymsInOrder', db =>
  db
    .select(gymColumns)
    .from(gyms)
    .where(sql`${gyms.id} = any(${param('ids')})`)
    .orderBy(sql`array_position(${param('ids')}::uuid[], ${gyms.id})`),
);

export async function searchGyms(call: Call, search: Search) {
  const { offset, toPage } = byOffset(search.cursor);

  const ids = await findIds(call, search, offset);
  const rows = await gymsInOrder(call.db).execute({ ...sight(call), ids });

  return toPage(rows.map(row => toGym(row, positionIn(search))));
}
