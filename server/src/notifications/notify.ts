import type { NotificationKind } from '@liftkin/domain';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { NOW, VIEWER } from '../access/sight';
import type { Context } from '../context';
import { notifications } from '../db/schema';
import { refresh } from '../live/rooms';
import { isMailed } from './mailLines';

interface Occasion {
  kind: Exclude<NotificationKind, 'message'>;
  actorId?: string;
  sessionId?: string;
}

/** Call it in the transaction of the change that it tells of. */
export async function notify(tx: Context, memberIds: string[], occasion: Occasion) {
  if (memberIds.length === 0) return;

  const row = { ...occasion, createdAt: tx.now, mailPending: isMailed(occasion.kind) };
  await tx.db.insert(notifications).values(memberIds.map(memberId => ({ ...row, memberId })));
  refresh(tx, memberIds, 'notifications');
}

/**
 * The same for a message, as a step of the statement that stores it. A conversation has one row a
 * member. Its `message:new` event is the cue to read the inbox, so no other is sent.
 */
export function notifyOfMessage(conversationId: SQLWrapper, recipientIds: SQL) {
  return sql`
    insert into ${notifications} (member_id, kind, actor_id, conversation_id, created_at)
    select id, 'message', ${VIEWER}, ${conversationId}, ${NOW}
    from unnest(${recipientIds}) id where id <> ${VIEWER}
    on conflict (member_id, conversation_id)
    do update set actor_id = excluded.actor_id, created_at = excluded.created_at, seen = false`;
}

const CRITERIA = ['memberId', 'kind', 'actorId', 'sessionId', 'conversationId'] as const;

type Criteria = Partial<Pick<typeof notifications.$inferSelect, (typeof CRITERIA)[number]>>;

export function matching(criteria: Criteria) {
  return and(
    ...CRITERIA.map(field =>
      criteria[field] ? eq(notifications[field], criteria[field]) : undefined,
    ),
  );
}

function refreshOwners(context: Context, rows: { memberId: string }[]) {
  refresh(context, uniq(rows.map(row => row.memberId)), 'notifications');
}

export async function markSeen(context: Context, which: SQL | undefined) {
  const changed = await context.db
    .update(notifications)
    .set({ seen: true, mailPending: false })
    .where(and(which, not(notifications.seen)))
    .returning();

  refreshOwners(context, changed);
}

/** Removes notifications of something that no longer holds. */
export async function retract(context: Context, which: SQL | undefined) {
  refreshOwners(context, await context.db.delete(notifications).where(which).returning());
}
