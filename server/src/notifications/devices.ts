import type { Parsed } from '@liftkin/domain';
import { eq } from 'drizzle-orm';
import type { Account, Call } from '../context';
import { deviceTokens } from '../db/schema';

/** A token belongs to a sign-in, so it goes when that ends, however it ends. */
export async function registerDevice({ db, signInId }: Call, device: Parsed<'registerDevice'>) {
  await db
    .insert(deviceTokens)
    .values({ signInId, ...device })
    .onConflictDoUpdate({ target: deviceTokens.signInId, set: device });
}

export async function unregisterDevice({ db, signInId }: Call<Account>) {
  await db.delete(deviceTokens).where(eq(deviceTokens.signInId, signInId));
}
