import {
  cellsAround,
  distanceBand,
  LIMITS,
  scoreMatch,
  type DiscoverFilters,
  type NearbyCell,
} from '@liftkin/domain';
import { memoize, partition, uniq } from 'es-toolkit';
import type { Member } from '../context';
import { EVERY_TRAINING } from '../members/signature';

/*
 * Discover never scores a whole city. TypeScript scores the 945 signatures and measures the cells
 * in range, and SQL looks those up in passes, best first, until a page is full. In a crowd the
 * first pass is enough; where it is not, there are few people for the wider ones to read.
 */

const NEAREST_CELLS = 24;
const NEXT_SCORES = 4;

/** A place in Discover's order. */
export interface Rank {
  score: number;
  metres: number;
  id: string;
}

export interface ScoredSignature {
  signature: number;
  score: number;
}

export interface Pass {
  signatures: ScoredSignature[];
  cells: NearbyCell[];
}

const allows = <Value>(chosen: Value[] | undefined, value: Value) =>
  !chosen?.length || chosen.includes(value);

const scoresAgainst = memoize(
  (viewer: Member) => EVERY_TRAINING.map(other => scoreMatch(viewer, other).score),
  {
    getCacheKey: viewer => viewer.signature,
  },
);

export function wantedSignatures(viewer: Member, filters: DiscoverFilters): ScoredSignature[] {
  const scores = scoresAgainst(viewer);
  const wanted: ScoredSignature[] = [];

  EVERY_TRAINING.forEach(({ signature, goal, level, preferredSlots }, index) => {
    const score = scores[index] ?? 0;
    const fits =
      score >= LIMITS.discover.minScore &&
      allows(filters.goal, goal) &&
      allows(filters.level, level) &&
      (!filters.sharedTimes || preferredSlots.some(slot => viewer.preferredSlots.includes(slot)));

    if (fits) wanted.push({ signature, score });
  });

  return wanted;
}

export function cellsInRange({ cell }: Member) {
  return cell === null ? [] : cellsAround(cell);
}

export function wantedCells(inRange: NearbyCell[], { maxKm = Infinity, band }: DiscoverFilters) {
  return inRange.filter(
    ({ metres }) => metres <= maxKm * 1000 && allows(band, distanceBand(metres)),
  );
}

/** Cuts what lies past `after` into passes. Everyone in a pass ranks before anyone in the next. */
export function passesAfter(after: Rank, { signatures, cells }: Pass): [Pass, ...Pass[]] {
  const [best = 0, ...lower] = uniq(signatures.map(({ score }) => score))
    .filter(score => score <= after.score)
    .sort((a, b) => b - a);

  const unread =
    best === after.score ? cells.filter(({ metres }) => metres >= after.metres) : cells;
  const edge = unread[NEAREST_CELLS]?.metres ?? Infinity;
  const [nearest, further] = partition(unread, ({ metres }) => metres < edge);

  const scoring = (scores: number[]) => signatures.filter(({ score }) => scores.includes(score));

  return [
    { signatures: scoring([best]), cells: nearest },
    { signatures: scoring([best]), cells: further },
    { signatures: scoring(lower.slice(0, NEXT_SCORES)), cells },
    { signatures: scoring(lower.slice(NEXT_SCORES)), cells },
  ];
}
