import { inArray } from 'drizzle-orm';
import { hashPassword } from '../../server/src/auth/passwords';
import { transact, type Context } from '../../server/src/context';
import { credentials, gyms } from '../../server/src/db/schema';
import { toGymRow } from '../../server/src/gyms/add';
import { TEST_PASSWORD } from '../testLogins';
import { GYMS } from '../town';
import { freshen } from './freshen';
import { playHistory } from './history';
import { moveIn } from './moveIn';
import { emailOf, RESIDENTS } from './residents';
import { playTrouble } from './trouble';

async function foundTown(context: Context) {
  await context.db.insert(gyms).values(Object.values(GYMS).map(gym => toGymRow(gym, context.now)));

  const passwordHash = await hashPassword(TEST_PASSWORD);
  for (const resident of RESIDENTS) await moveIn(context, resident, passwordHash);

  await playHistory(context);
  await playTrouble(context);
}

/** Founds the invented town if it isn't there, and brings it up to date. Safe to repeat. */
export async function seedTown(context: Context) {
  const emails = RESIDENTS.map(({ name }) => emailOf(name));
  const population = await context.db.$count(credentials, inArray(credentials.email, emails));

  if (population === 0) await transact(context, foundTown);
  await freshen(context);
}
