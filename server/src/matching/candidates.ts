import { LIMITS, type NearbyCell } from '@liftkin/domain';
import { and, sql, type SQL } from 'drizzle-orm';
import { NOW, VIEWER } from '../access/sight';
import {
  hasAskedViewer,
  idsAtViewerGym,
  isAskedByViewer,
  isPackmate,
  sharesFavorite,
  viewerFavoriteIds,
} from '../access/ties';
import { isFindable, isInViewerAgeGroup } from '../access/visibility';
import type { Db } from '../db/connect';
import { PAGE_LIMIT } from '../db/paging';
import { param, prepared } from '../db/queries';
import { favoriteGyms, members, skips } from '../db/schema';
import { cardColumns } from '../members/cards';
import type { ScoredSignature } from './passes';

/** The distance by which someone out of range sorts: last within their score, with no band. */
const OUT_OF_RANGE = LIMITS.discover.radiusM + 1;

/** The values for `score`: a lookup table over a span of signatures, with 0 for the unwanted. */
export function scoreTable(signatures: ScoredSignature[]) {
  const lowest = signatures[0]?.signature ?? 0;
  const highest = signatures.at(-1)?.signature ?? 0;

  const scores = new Array<number>(highest - lowest + 1).fill(0);
  for (const { signature, score } of signatures) scores[signature - lowest] = score;

  return { lowest, highest, scores: numberArray(scores) };
}

/** The values for `near`. */
export function cellTable(cells: NearbyCell[]) {
  return {
    cells: numberArray(cells.map(({ cell }) => cell)),
    metres: numberArray(cells.map(({ metres }) => metres)),
  };
}

/** node-postgres would quote and escape each of the hundreds of elements. */
const numberArray = (numbers: number[]) => `{${numbers.join()}}`;

const score = sql`(${param('scores')}::int[])[${members.signature} - ${param('lowest')}::int + 1]`;
const near = sql`unnest(${param('cells')}::int[], ${param('metres')}::int[]) near (cell, metres)`;
const helpsIfWanted = sql`(${members.helpsBeginners} or not ${param('helpersOnly')})`;

const isCandidate = and(
  isFindable,
  sql`${members.lastActiveAt} > ${param('idleSince')}`,
  sql`not (${isPackmate} or ${hasAskedViewer} or ${isAskedByViewer})`,
  sql`${members.id} not in (
    select ${skips.skippedId} from ${skips} where ${skips.memberId} = ${VIEWER} and ${skips.until} > ${NOW})`,
);

/** Sorts a pool of `(id, score, metres)` first, so that the rules run only until a page is full. */
function topOf(db: Db, pool: SQL) {
  const ranked = sql`(
    select * from (${pool}) pool
    where score > 0 and (-score, metres, id) > (-${param('afterScore')}::int, ${param('afterMetres')}, ${param('afterId')})
    order by score desc, metres, id offset 0) ranked`;

  return db
    .select({
      ...cardColumns,
      score: sql<number>`ranked.score`,
      metres: sql<number>`ranked.metres`,
      sharesGym: sql<boolean>`${sharesFavorite}`,
    })
    .from(members)
    .innerJoin(ranked, sql`${members.id} = ranked.id`)
    .where(isCandidate)
    .orderBy(sql`ranked.score desc, ranked.metres, ranked.id`)
    .limit(PAGE_LIMIT);
}

const fellowSaverIds = sql`
  select ${favoriteGyms.memberId} from ${favoriteGyms} where ${favoriteGyms.gymId} = any(${viewerFavoriteIds})`;

/** Those in the given cells. The pool comes from the `members_nearby` index alone. */
export const nearbyCandidates = prepared('nearbyCandidates', db =>
  topOf(
    db,
    sql`
      select id, score, metres from ${near}, lateral (
        select ${members.id}, ${score} as score from ${members}
        where ${members.cell} = near.cell
          and ${members.signature} between ${param('lowest')} and ${param('highest')}
          and ${members.visibility} = 'everyone' and ${isInViewerAgeGroup} and ${helpsIfWanted}
          and (${members.discoverableBy} = 'everyone'
            or ${members.id} in (${fellowSaverIds} union all ${idsAtViewerGym}))
        offset 0) in_cell`,
  ),
);

/** Those outside the given cells who share a favourite gym with the viewer. */
export const distantCandidates = prepared('distantCandidates', db =>
  topOf(
    db,
    sql`
      select ${members.id}, ${score} as score, ${OUT_OF_RANGE}::int as metres from ${members}
      where ${members.id} = any(array(${fellowSaverIds})) and ${helpsIfWanted}
        and (${members.cell} in (select cell from ${near})) is not true`,
  ),
);
