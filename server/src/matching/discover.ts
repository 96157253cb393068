import { distanceBand, type Parsed } from '@liftkin/domain';
import { sortBy, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { sight } from '../access/sight';
import type { Call } from '../context';
import { PAGE_LIMIT, readCursor, toPage } from '../db/paging';
import { toCard } from '../members/cards';
import { idleSince } from '../members/presence';
import { cellTable, gymCandidates, nearbyCandidates, scoreTable } from './candidates';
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

async function readUntilFull({ db }: Call, passes: Pass[], values: object) {
  const found = [];

  for (const { signatures, cells } of passes) {
    found.push(
      ...(await nearbyCandidates(db).execute({
        ...values,
        ...scoreTable(signatures),
        ...cellTable(cells),
      })),
    );
    if (found.length >= PAGE_LIMIT) break;
  }

  return found;
}

export async function discover(call: Call, { cursor, ...filters }: Parsed<'discover'>) {
  const after = readCursor(RANK, cursor) ?? TOP;
  const signatures = wantedSignatures(call.viewer, filters);
  const inRange = cellsInRange(call.viewer);
  const cells = wantedCells(inRange, filters);

  const values = {
    ...sight(call),
    idleSince: idleSince(call.now),
    helpersOnly: filters.helpsBeginners ?? false,
    afterScore: after.score,
    afterMetres: after.metres,
    afterId: after.id,
  };

  const [nearby, throughGyms] = await Promise.all([
    readUntilFull(call, passesAfter(after, { signatures, cells }), values),
    gymCandidates(call.db).execute({
      ...values,
      ...scoreTable(signatures),
      ...cellTable(inRange),
      wantedCells: cellTable(cells).cells,
    }),
  ]);

  const ranked = sortBy(
    uniqBy([...nearby, ...throughGyms], row => row.id),
    [row => -row.score, 'metres', 'id'],
  );
  const cards = ranked
    .slice(0, PAGE_LIMIT)
    .map(row => ({ ...toCard(call, row), distanceBand: distanceBand(row.metres) }));

  return toPage(cards, last => [last.score, last.metres, last.id]);
}
