import { eq, lte, or } from 'drizzle-orm';
import { closeConversations } from '../chat/membership';
import type { Context } from '../context';
import { packCodes, packLinks, packRequests, packWaits } from '../db/schema';
import { refresh } from '../live/rooms';

/** Blocks stay, so that a blocked sender's messages do not come back as a deleted member's. */
export async function erasePack(tx: Context, id: string) {
  const { db } = tx;

  const links = await db
    .delete(packLinks)
    .where(or(eq(packLinks.memberA, id), eq(packLinks.memberB, id)))
    .returning();
  const requests = await db
    .delete(packRequests)
    .where(or(eq(packRequests.fromId, id), eq(packRequests.toId, id)))
    .returning();
  await db.delete(packWaits).where(or(eq(packWaits.memberId, id), eq(packWaits.otherId, id)));
  await db.delete(packCodes).where(eq(packCodes.memberId, id));
  await closeConversations(
    tx,
    links.map(link => link.conversationId),
  );

  const linkedIds = links.flatMap(({ memberA, memberB }) => [memberA, memberB]);
  const askingIds = requests
    .filter(({ status }) => status === 'pending')
    .flatMap(({ fromId, toId }) => [fromId, toId]);
  refresh(tx, [...linkedIds, ...askingIds], 'people', 'pack', 'chats');
}

export async function purgeWaitsAndCodes({ db, now }: Context) {
  await db.delete(packWaits).where(lte(packWaits.until, now));
  await db.delete(packCodes).where(lte(packCodes.expiresAt, now));
}
