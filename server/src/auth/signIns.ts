import { randomBytes, randomUUID } from 'node:crypto';
import type { Parsed } from '@liftkin/domain';
import { and, eq, lt, ne, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { requireActive, signedOut } from '../access/standing';
import { transact, type Account, type Call, type Context } from '../context';
import { param, prepared } from '../db/queries';
import { members, signIns } from '../db/schema';
import { disconnect, signInRoom } from '../live/rooms';
import { keyedHash } from '../secrets';
import { daysAfter } from '../time';
import { readAccessToken, signAccessToken } from './accessTokens';

const IDLE_DAYS = 180;

const signedInMember = prepared('signedInMember', db =>
  db
    .select({ viewer: members })
    .from(signIns)
    .innerJoin(members, eq(members.id, signIns.memberId))
    .where(eq(signIns.id, param('signInId'))),
);

/** Reads the member on every call, so that suspension, deletion and sign-out act at once. */
export async function authenticate(context: Context, accessToken: string) {
  const { signInId, expiresAt } = await readAccessToken(context, accessToken);

  const [found] = await signedInMember(context.db).execute({ signInId });
  if (!found) throw signedOut();
  requireActive(context, found.viewer);

  return { viewer: found.viewer, signInId, expiresAt };
}

export async function startSignIn(context: Context, memberId: string) {
  const id = randomUUID();
  const refreshToken = `${id}.${randomBytes(32).toString('base64url')}`;

  await context.db.insert(signIns).values({
    id,
    memberId,
    tokenHash: keyedHash(context, 'token', refreshToken),
    expiresAt: daysAfter(context.now, IDLE_DAYS),
  });

  return { accessToken: await signAccessToken(context, id), refreshToken };
}

/**
 * A token's successor is derived from it, so asking twice gives the same answer and a lost one
 * signs nobody out. Once the successor has been used, the older token ends the sign-in.
 */
export async function refreshTokens(context: Context, { refreshToken }: Parsed<'refreshTokens'>) {
  const { data: id } = z.guid().safeParse(refreshToken.split('.')[0]);
  if (!id) throw signedOut();

  const presented = keyedHash(context, 'token', refreshToken);
  const successor = `${id}.${keyedHash(context, 'next-token', refreshToken)}`;

  const honoured = await transact(context, async tx => {
    const [found] = await tx.db
      .select({ signIn: signIns, account: members })
      .from(signIns)
      .innerJoin(members, eq(members.id, signIns.memberId))
      .where(eq(signIns.id, id))
      .for('update', { of: signIns });
    if (!found) return false;

    const { tokenHash, previousTokenHash, expiresAt } = found.signIn;
    if (expiresAt <= tx.now || ![tokenHash, previousTokenHash].includes(presented)) {
      await endSignIns(tx, eq(signIns.id, id));
      return false;
    }

    requireActive(tx, found.account);
    await tx.db
      .update(signIns)
      .set({
        tokenHash: keyedHash(tx, 'token', successor),
        previousTokenHash: presented,
        expiresAt: daysAfter(tx.now, IDLE_DAYS),
      })
      .where(eq(signIns.id, id));
    return true;
  });
  if (!honoured) throw signedOut();

  return { accessToken: await signAccessToken(context, id), refreshToken: successor };
}

async function endSignIns(context: Context, which: SQL | undefined) {
  const ended = await context.db.delete(signIns).where(which).returning({ id: signIns.id });

  for (const { id } of ended) disconnect(context, signInRoom(id));
}

export function endSignInsOf(context: Context, memberId: string, sparedId?: string) {
  return endSignIns(
    context,
    and(eq(signIns.memberId, memberId), sparedId ? ne(signIns.id, sparedId) : undefined),
  );
}

export const signOut = (call: Call<Account>) => endSignIns(call, eq(signIns.id, call.signInId));

export const signOutEverywhere = (call: Call<Account>) => endSignInsOf(call, call.viewer.id);

export async function purgeSignIns({ db, now }: Context) {
  await db.delete(signIns).where(lt(signIns.expiresAt, now));
}
