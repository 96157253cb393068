import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { isOnboarded } from '../../server/src/access/standing';
import { findByEmail } from '../../server/src/auth/credentials';
import type { Call, Context } from '../../server/src/context';
import { only } from '../../server/src/db/queries';
import { gyms } from '../../server/src/db/schema';
import { Refusal } from '../../server/src/refusal';
import { GYMS, type GymKey } from '../town';
import { emailOf } from './residents';

/** A call by a resident, so that whatever is seeded has been through the server's own rules. */
export async function actAs(context: Context, name: string): Promise<Call> {
  const viewer = (await findByEmail(context, emailOf(name)))?.account;
  if (viewer?.status !== 'active' || !isOnboarded(viewer)) {
    throw new Refusal('not_found', `${name} has left town.`);
  }

  return { ...context, viewer, signInId: randomUUID() };
}

export async function findGym({ db }: Context, key: GymKey) {
  const { name, addressText } = GYMS[key];

  return only(
    await db
      .select()
      .from(gyms)
      .where(and(eq(gyms.name, name), eq(gyms.addressText, addressText)))
      .orderBy(gyms.createdAt)
      .limit(1),
  );
}
