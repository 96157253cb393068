import { seq, type Parsed } from '@liftkin/domain';
import { and, asc, between, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { clamp } from 'es-toolkit';
import { z } from 'zod';
import { mayRead, participantIds } from '../access/conversations';
import { sight } from '../access/sight';
import { isHeard } from '../access/visibility';
import type { Call } from '../context';
import type { Db } from '../db/connect';
import { readCursor, toPage } from '../db/paging';
import { param, prepared, present } from '../db/queries';
import { conversations, members, messages } from '../db/schema';
import { conversationUnavailable } from './conversations';

const PAGE_SIZE = 50;

const PLACE = z.union([z.object({ after: seq }), z.object({ before: seq })]);

const readable = prepared('readableConversation', db =>
  db
    .select({
      lastSeq: conversations.lastSeq,
      readOnly: conversations.readOnly,
      heardIds: sql<string[]>`heard.ids`,
    })
    .from(conversations)
    .crossJoin(sql`(select ${participantIds(param('id'), isHeard)} as ids offset 0) heard`)
    .where(and(eq(conversations.id, param('id')), mayRead(sql`heard.ids`))),
);

export async function requireReadable(call: Call, id: string) {
  const [conversation] = await readable(call.db).execute({ ...sight(call), id });
  if (!conversation) throw conversationUnavailable();

  return conversation;
}

export function selectMessages(db: Db, which: SQL | undefined) {
  return db
    .select({ ...getTableColumns(messages), senderName: present(members.displayName) })
    .from(messages)
    .innerJoin(members, eq(members.id, messages.senderId))
    .where(which);
}

const isInRange = and(
  eq(messages.conversationId, param('id')),
  between(messages.seq, param('from'), param('to')),
  sql`${messages.senderId} = any(${param('heardIds')})`,
);

const earliestInRange = prepared('earliestMessages', db =>
  selectMessages(db, isInRange)
    .orderBy(asc(messages.seq))
    .limit(PAGE_SIZE + 1),
);
const latestInRange = prepared('latestMessages', db =>
  selectMessages(db, isInRange)
    .orderBy(desc(messages.seq))
    .limit(PAGE_SIZE + 1),
);

export async function listMessages(
  call: Call,
  { id, after, before = Infinity, cursor }: Parsed<'listMessages'>,
) {
  const { lastSeq, heardIds } = await requireReadable(call, id);
  const place = readCursor(PLACE, cursor) ?? (after === undefined ? { before } : { after });

  if ('before' in place) {
    const to = clamp(place.before - 1, 0, lastSeq);
    const rows = await latestInRange(call.db).execute({ id, heardIds, from: 1, to });

    return { ...toPage(rows, last => ({ before: last.seq }), PAGE_SIZE), throughSeq: to };
  }

  const from = Math.min(lastSeq, place.after) + 1;
  const rows = await earliestInRange(call.db).execute({ id, heardIds, from, to: lastSeq });
  const { items, nextCursor } = toPage(rows, last => ({ after: last.seq }), PAGE_SIZE);
  const firstLeftOut = rows[PAGE_SIZE];

  return {
    items: items.toReversed(),
    nextCursor,
    throughSeq: firstLeftOut ? firstLeftOut.seq - 1 : lastSeq,
  };
}
