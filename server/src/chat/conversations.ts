import { LIMITS, type Parsed, type Participant } from '@liftkin/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/pg-core';
import { mayRead, participantIds } from '../access/conversations';
import { sight, VIEWER } from '../access/sight';
import { isViewer } from '../access/ties';
import { isHeard } from '../access/visibility';
import type { Call } from '../context';
import { NAMING, type Db } from '../db/connect';
import { before, latestFirst, toPage } from '../db/paging';
import { param, prepared } from '../db/queries';
import { conversations, members, messages, participants, sessions } from '../db/schema';
import { withPhotoUrl } from '../photoUrl';
import { Refusal } from '../refusal';

const PAGE_SIZE = 50;

export const conversationUnavailable = () => new Refusal('not_found', 'This chat isn’t available.');

const mine = alias(participants, 'mine');

/** `offset 0` has PostgreSQL work the list out once a conversation, and not once a use. */
const heard = sql`(select ${participantIds(conversations.id, isHeard)} as ids offset 0) heard`;
const heardIds = sql`heard.ids`;

const isHeardMessage = sql`${messages.conversationId} = ${conversations.id} and ${messages.senderId} = any(${heardIds})`;

const latest = new QueryBuilder(NAMING)
  .select()
  .from(messages)
  .where(isHeardMessage)
  .orderBy(desc(messages.seq))
  .limit(1)
  .as('latest');

const unreadCount = sql<number>`(select count(*)::int from (
  select from ${messages}
  where ${isHeardMessage} and ${messages.seq} > ${mine.readSeq} and ${messages.senderId} <> ${VIEWER}
  order by ${messages.seq} desc limit ${LIMITS.unreadCount.max}) unread)`;

const people = sql<(Omit<Participant, 'photoUrl'> & { photoId: string | null })[]>`array(
  select json_build_object(
    'id', ${members.id},
    'displayName', ${members.displayName},
    'photoId', ${members.photoId},
    'deleted', ${members.status} = 'deleted',
    'deliveredSeq', ${participants.deliveredSeq},
    'readSeq', ${participants.readSeq})
  from ${participants} join ${members} on ${members.id} = ${participants.memberId}
  where ${participants.conversationId} = ${conversations.id} and ${members.id} = any(${heardIds}) and not ${isViewer}
  order by ${members.displayName})`;

const activeAt = sql`greatest(${latest.sentAt}, ${conversations.openedAt})`.mapWith(
  conversations.openedAt,
);
const mostActive = latestFirst(activeAt, conversations.id);

function selectConversations(db: Db, which: SQL) {
  return db
    .select({
      id: conversations.id,
      kind: conversations.kind,
      sessionId: conversations.sessionId,
      readOnly: conversations.readOnly,
      session: { focus: sessions.focus, startsAt: sessions.startsAt, status: sessions.status },
      myDeliveredSeq: mine.deliveredSeq,
      myReadSeq: mine.readSeq,
      message: {
        id: latest.id,
        seq: latest.seq,
        senderId: latest.senderId,
        body: latest.body,
        sentAt: latest.sentAt,
      },
      senderName: members.displayName,
      unreadCount,
      people,
      activeAt,
    })
    .from(mine)
    .innerJoin(conversations, eq(conversations.id, mine.conversationId))
    .leftJoin(sessions, eq(sessions.id, conversations.sessionId))
    .crossJoinLateral(heard)
    .leftJoinLateral(latest, sql`true`)
    .leftJoin(members, eq(members.id, latest.senderId))
    .where(and(eq(mine.memberId, VIEWER), mayRead(heardIds), which));
}

const conversationList = prepared('conversationList', db =>
  selectConversations(db, mostActive.isPastCursor)
    .orderBy(...mostActive.order)
    .limit(PAGE_SIZE + 1),
);

const oneConversation = prepared('oneConversation', db =>
  selectConversations(db, eq(conversations.id, param('id'))),
);

type Row = Awaited<ReturnType<typeof selectConversations>>[number];

function toConversation(call: Call, { message, senderName, ...row }: Row) {
  return {
    ...row,
    people: row.people.map(person => withPhotoUrl(call, person)),
    lastMessage: message && senderName ? { ...message, conversationId: row.id, senderName } : null,
  };
}

export async function listConversations(call: Call, { cursor }: Parsed<'listConversations'>) {
  const rows = await conversationList(call.db).execute({ ...sight(call), ...before(cursor) });

  return toPage(
    rows.map(row => toConversation(call, row)),
    last => [last.activeAt, last.id],
    PAGE_SIZE,
  );
}

export async function getConversation(call: Call, { id }: Parsed<'getConversation'>) {
  const [row] = await oneConversation(call.db).execute({ ...sight(call), id });
  if (!row) throw conversationUnavailable();

  return toConversation(call, row);
}
