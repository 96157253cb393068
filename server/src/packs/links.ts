import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, count, eq } from 'drizzle-orm';
import { transactWith } from '../access/standing';
import { isPackmate } from '../access/ties';
import { isActive } from '../access/visibility';
import { closeConversations, openDirectConversation } from '../chat/membership';
import type { Call, Context } from '../context';
import { only } from '../db/queries';
import { members, packLinks, packWaits } from '../db/schema';
import { refresh } from '../live/rooms';
import { matching, retract } from '../notifications/notify';
import { Refusal } from '../refusal';
import { withdrawInvitations } from '../sessions/invites';
import { daysAfter } from '../time';

/* Every function here runs in a transaction that holds the locks on both members. */

function inIdOrder(a: string, b: string) {
  return a < b ? { memberA: a, memberB: b } : { memberA: b, memberB: a };
}

const bothWays = (a: string, b: string) =>
  [
    [a, b],
    [b, a],
  ] as const;

async function isFull({ db }: Context, memberId: string) {
  const { size } = only(
    await db
      .select({ size: count() })
      .from(members)
      .where(and(isPackmate, isActive))
      .execute({ viewerId: memberId }),
  );

  return size >= LIMITS.pack.size;
}

export async function link(tx: Call, otherId: string, mutual: boolean) {
  if (await isFull(tx, tx.viewer.id)) {
    throw new Refusal(
      'pack_full',
      `Your pack is full at ${LIMITS.pack.size}. Remove someone to make room: the request will wait.`,
    );
  }
  if (await isFull(tx, otherId)) {
    throw new Refusal(
      'pack_full',
      'Their pack is full. The request will wait until they have room.',
    );
  }

  const pair = inIdOrder(tx.viewer.id, otherId);
  const conversationId = await openDirectConversation(tx, [pair.memberA, pair.memberB]);
  await tx.db.insert(packLinks).values({ ...pair, conversationId, mutual, since: tx.now });

  for (const [one, other] of bothWays(tx.viewer.id, otherId)) {
    await tx.db
      .delete(packWaits)
      .where(and(eq(packWaits.memberId, one), eq(packWaits.otherId, other)));
  }
  refresh(tx, [tx.viewer.id, otherId], 'people', 'gyms');
}

/** Says whether there was a link to end. */
export async function unlink(tx: Call, otherId: string) {
  const { memberA, memberB } = inIdOrder(tx.viewer.id, otherId);
  const [ended] = await tx.db
    .delete(packLinks)
    .where(and(eq(packLinks.memberA, memberA), eq(packLinks.memberB, memberB)))
    .returning();
  if (!ended) return false;

  await closeConversations(tx, [ended.conversationId]);
  for (const [one, other] of bothWays(memberA, memberB)) {
    await withdrawInvitations(tx, one, other);
    await retract(tx, matching({ kind: 'request_accepted', memberId: one, actorId: other }));
  }
  refresh(tx, [memberA, memberB], 'pack', 'chats', 'gyms');

  return true;
}

/** The one who was turned down waits. The caller may ask again at any time. */
export async function makeWait({ db, viewer, now }: Call, memberId: string) {
  const until = daysAfter(now, LIMITS.pack.waitDays);

  await db
    .insert(packWaits)
    .values({ memberId, otherId: viewer.id, until })
    .onConflictDoUpdate({ target: [packWaits.memberId, packWaits.otherId], set: { until } });
}

export function removePackmate(call: Call, { memberId }: Parsed<'removePackmate'>) {
  return transactWith(call, [memberId], async tx => {
    if (await unlink(tx, memberId)) await makeWait(tx, memberId);
  });
}
