import type { Attendee, Parsed } from '@liftkin/domain';
import { and, asc, desc, eq, getTableColumns, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { partition } from 'es-toolkit';
import { NOW, sight, VIEWER } from '../access/sight';
import { isBlockedByViewer, isViewer } from '../access/ties';
import { isActive, isSeen, showsCard } from '../access/visibility';
import type { Call } from '../context';
import type { Db } from '../db/connect';
import { byOffset, PAGE_LIMIT } from '../db/paging';
import { computed, param, prepared } from '../db/queries';
import { conversations, gyms, members, sessionInvites, sessions } from '../db/schema';
import { gymLabelColumns } from '../gyms/view';
import { withPhotoUrl } from '../photoUrl';
import { Refusal } from '../refusal';

export const sessionUnavailable = () => new Refusal('not_found', 'This session isn’t available.');

export const sessionEnd =
  sql`(${sessions.startsAt} + ${sessions.durationMin} * interval '1 minute')`.mapWith(
    sessions.startsAt,
  );

export const isPlanned = sql`${sessions.status} = 'planned'`;

const isUpcoming = sql`(${isPlanned} and ${sessionEnd} > ${NOW})`;

export const invitationCount = computed<number>(sql`(
  select count(*)::int from ${sessionInvites} join ${sessions} on ${sessions.id} = ${sessionInvites.sessionId}
  where ${sessionInvites.memberId} = ${VIEWER} and ${sessionInvites.reply} = 'pending'
  and ${isPlanned} and ${sessions.startsAt} > ${NOW})`);

const fromItsPeople = sql`from ${sessionInvites} join ${members} on ${members.id} = ${sessionInvites.memberId}
  where ${sessionInvites.sessionId} = ${sessions.id}`;

const people = sql<(Omit<Attendee, 'photoUrl'> & { photoId: string | null })[]>`array(
  select json_build_object(
    'userId', ${members.id},
    'displayName', ${members.displayName},
    'photoId', ${members.photoId},
    'level', case when ${isViewer} or ${showsCard} then ${members.level} end,
    'reply', ${sessionInvites.reply})
  ${fromItsPeople} and ${isSeen}
  order by ${members.displayName}, ${members.id})`;

const includesBlocked = sql<boolean>`exists (select ${fromItsPeople} and ${isBlockedByViewer} and ${isActive})`;

const mine = alias(sessionInvites, 'mine');

function selectSessions(db: Db, which: SQL) {
  return db
    .select({
      ...getTableColumns(sessions),
      endsAt: sessionEnd,
      gym: gymLabelColumns,
      conversationId: conversations.id,
      myReply: mine.reply,
      people,
      includesBlocked,
    })
    .from(mine)
    .innerJoin(sessions, eq(sessions.id, mine.sessionId))
    .innerJoin(gyms, eq(gyms.id, sessions.gymId))
    .innerJoin(conversations, eq(conversations.sessionId, sessions.id))
    .where(and(eq(mine.memberId, VIEWER), which));
}

function toSession(call: Call, row: Awaited<ReturnType<typeof selectSessions>>[number]) {
  const attendees = row.people.map(person => withPhotoUrl(call, person));
  const [[host = null], invites] = partition(attendees, ({ userId }) => userId === row.hostId);
  const hasJustEnded = row.status === 'planned' && row.endsAt <= call.now;

  return { ...row, host, invites, status: hasJustEnded ? ('done' as const) : row.status };
}

const oneSession = prepared('oneSession', db => selectSessions(db, eq(sessions.id, param('id'))));

export async function getSession(call: Call, { id }: Parsed<'getSession'>) {
  const [row] = await oneSession(call.db).execute({ ...sight(call), id });
  if (!row) throw sessionUnavailable();

  return toSession(call, row);
}

function sessionList(name: string, which: SQL, order: SQL) {
  return prepared(name, db =>
    selectSessions(db, which).orderBy(order, sessions.id).limit(PAGE_LIMIT).offset(param('offset')),
  );
}

const LISTS = {
  upcoming: sessionList('upcomingSessions', isUpcoming, asc(sessions.startsAt)),
  past: sessionList('pastSessions', not(isUpcoming), desc(sessions.startsAt)),
};

export async function listSessions(call: Call, { when, cursor }: Parsed<'listSessions'>) {
  const { offset, toPage } = byOffset(cursor);
  const rows = await LISTS[when](call.db).execute({ ...sight(call), offset });

  return toPage(rows.map(row => toSession(call, row)));
}
