import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { only } from '../db/queries';
import { credentials, members } from '../db/schema';
import { endSignInsOf } from './signIns';

export async function findByEmail({ db }: Pick<Context, 'db'>, email: string) {
  const [found] = await db
    .select({ account: members, passwordHash: credentials.passwordHash })
    .from(credentials)
    .innerJoin(members, eq(members.id, credentials.memberId))
    .where(eq(credentials.email, email));

  return found;
}

export async function createAccount({ db, now }: Context, email: string) {
  const account = only(
    await db.insert(members).values({ createdAt: now, lastActiveAt: now }).returning(),
  );
  await db.insert(credentials).values({ memberId: account.id, email });

  return account;
}

export async function replacePassword(
  tx: Context,
  memberId: string,
  passwordHash: string,
  sparedSignInId?: string,
) {
  await tx.db.update(credentials).set({ passwordHash }).where(eq(credentials.memberId, memberId));
  await endSignInsOf(tx, memberId, sparedSignInId);
}

export async function eraseCredentials(tx: Context, memberId: string) {
  await tx.db.delete(credentials).where(eq(credentials.memberId, memberId));
  await endSignInsOf(tx, memberId);
}
