import { distanceBand, type DiscoverFilters, type Parsed } from '@liftkin/domain';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import { sight } from '../access/sight';
import type { Call } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { toCard } from '../members/cards';
import { idleSince } from '../members/presence';
import { cellTable, distantCandidates, nearbyCandidates, scoreTable } from './candidates';
import {
  cellsInRange,
  passesAfter,
  wantedCells,
  wantedSignatures,
  type Pass,
  type Rank,
} from './passes';

const TOP: Rank = { score: 100, metres: -1, id: '00000000-0000-0000-0000-000000000000' };

const RANK = z
  .tuple([z.int().min(0).max(100), z.int32(), z.guid()])
  .transform(([score, metres, id]): Rank => ({ score, metres, id }));

async function readUntilFull({ db }: Call, passes: Pass[], values: object, room = PAGE_LIMIT) {
  const found = [];

  for (const { signatures, cells } of passes) {
    if (found.length >= room) break;
    if (signatures.length === 0 || cells.length === 0) continue;

    const tables = { ...scoreTable(signatures), ...cellTable(cells) };
    found.push(...(await nearbyCandidates(db).execute({ ...values, ...tables })));
  }

  return found;
}

async function findRanked(call: Call, filters: DiscoverFilters, after: Rank) {
  const signatures = wantedSignatures(call.viewer, filters);
  const inRange = cellsInRange(call.viewer);
  const [first, ...wider] = passesAfter(after, {
    signatures,
    cells: wantedCells(inRange, filters),
  });

  const values = {
    ...sight(call),
    idleSince: idleSince(call.now),
    helpersOnly: filters.helpsBeginners ?? false,
    afterScore: after.score,
    afterMetres: after.metres,
    afterId: after.id,
  };

  const best = await readUntilFull(call, [first], values);
  if (best.length >= PAGE_LIMIT) return best;

  const rest = await Promise.all([
    readUntilFull(call, wider, values, PAGE_LIMIT - best.length),
    distantCandidates(call.db).execute({
      ...values,
      ...scoreTable(signatures),
      ...cellTable(inRange),
    }),
  ]);

  return [...best, ...sortBy(rest.flat(), [row => -row.score, 'metres', 'id'])].slice(
    0,
    PAGE_LIMIT,
  );
}

export async function discover(call: Call, { cursor, ...filters }: Parsed<'discover'>) {
  const rows = await findRanked(call, filters, readCursor(RANK, cursor) ?? TOP);
  const cards = rows.map(row => ({ ...toCard(call, row), distanceBand: distanceBand(row.metres) }));

  return toPage(cards, last => [last.score, last.metres, last.id]);
}
