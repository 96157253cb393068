import { chunk } from 'es-toolkit';
import type { Db } from '../db/connect';
import { gyms } from '../db/schema';
import { findDuplicate, lockGymList, toGymRow } from './add';
import type { GymLine } from './csv';

/** Members can't add a gym while a batch holds the lock. */
const BATCH_SIZE = 200;

async function importLine(db: Db, line: GymLine, now: Date): Promise<GymLine> {
  if ('problem' in line) return line;
  if (await findDuplicate(db, line.gym)) return { row: line.row, problem: 'It is already listed.' };

  await db.insert(gyms).values(toGymRow(line.gym, now));
  return line;
}

/** Adds the gyms that are not listed yet, so it is safe to repeat, and to resume. */
export async function importGyms(
  db: Db,
  lines: GymLine[],
  now: Date,
  onProgress: (done: number) => void,
) {
  const outcomes: GymLine[] = [];

  for (const batch of chunk(lines, BATCH_SIZE)) {
    await db.transaction(async tx => {
      await lockGymList(tx);
      for (const line of batch) outcomes.push(await importLine(tx, line, now));
    });
    onProgress(outcomes.length);
  }

  const skipped = outcomes.filter(outcome => 'problem' in outcome);

  return { added: outcomes.length - skipped.length, skipped };
}
