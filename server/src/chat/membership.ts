import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import { only } from '../db/queries';
import { conversations, messages, participants } from '../db/schema';
import { refresh } from '../live/rooms';
import { matching, retract } from '../notifications/notify';

export async function joinConversation(tx: Context, conversationId: string, memberIds: string[]) {
  await tx.db
    .insert(participants)
    .values(memberIds.map(memberId => ({ conversationId, memberId })))
    .onConflictDoNothing();
  refresh(tx, memberIds, 'chats');
}

export async function leaveConversation(tx: Context, conversationId: string, memberId: string) {
  await tx.db
    .delete(participants)
    .where(
      and(eq(participants.conversationId, conversationId), eq(participants.memberId, memberId)),
    );
  await retract(tx, matching({ memberId, conversationId }));
  refresh(tx, [memberId], 'chats');
}

/** Two people have one conversation, which opens again if they rejoin. `pair` is in id order. */
export async function openDirectConversation(tx: Context, pair: string[]) {
  const open = { readOnly: false, openedAt: tx.now };
  const { id } = only(
    await tx.db
      .insert(conversations)
      .values({ kind: 'direct', pair, ...open })
      .onConflictDoUpdate({ target: conversations.pair, set: open })
      .returning(),
  );
  await joinConversation(tx, id, pair);

  return id;
}

export async function openSessionConversation({ db, now }: Context, sessionId: string) {
  return only(
    await db
      .insert(conversations)
      .values({ kind: 'session', sessionId, openedAt: now })
      .returning(),
  ).id;
}

/** A message waits on this row for its number, so none can be stored once this commits. */
export async function closeConversations({ db }: Context, ids: string[]) {
  await db.update(conversations).set({ readOnly: true }).where(inArray(conversations.id, ids));
}

export async function eraseMessageText({ db }: Context, senderId: string) {
  await db.update(messages).set({ body: '' }).where(eq(messages.senderId, senderId));
}
