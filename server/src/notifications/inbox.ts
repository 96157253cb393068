import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, eq, inArray, lt, or, sql } from 'drizzle-orm';
import { sight, VIEWER } from '../access/sight';
import { isSeen } from '../access/visibility';
import type { Call, Context, Member } from '../context';
import { before, latestFirst, PAGE_LIMIT, toPage } from '../db/paging';
import { computed, param, prepared } from '../db/queries';
import { catchUpMails, members, notifications, sessions } from '../db/schema';
import { withPhotoUrl } from '../photoUrl';
import { daysBefore } from '../time';
import { markSeen, matching, retract } from './notify';

const isInViewerInbox = sql`${notifications.memberId} = ${VIEWER} and (${notifications.actorId} is null or ${isSeen})`;

/** Messages have a badge of their own. */
export const unseenCount = computed<number>(sql`(
  select count(*)::int from ${notifications} left join ${members} on ${members.id} = ${notifications.actorId}
  where ${isInViewerInbox} and not ${notifications.seen} and ${notifications.kind} <> 'message')`);

const newest = latestFirst(notifications.createdAt, notifications.id);

const inbox = prepared('inbox', db =>
  db
    .select({
      row: notifications,
      actorName: members.displayName,
      photoId: members.photoId,
      hostId: sessions.hostId,
      sessionStartsAt: sessions.startsAt,
    })
    .from(notifications)
    .leftJoin(members, eq(members.id, notifications.actorId))
    .leftJoin(sessions, eq(sessions.id, notifications.sessionId))
    .where(
      and(
        isInViewerInbox,
        sql`not (${param('unseen')} and ${notifications.seen})`,
        newest.isPastCursor,
      ),
    )
    .orderBy(...newest.order)
    .limit(PAGE_LIMIT),
);

export async function listNotifications(
  call: Context & { viewer: Member },
  { cursor, unseen = false }: Parsed<'listNotifications'>,
) {
  const rows = await inbox(call.db).execute({ ...sight(call), ...before(cursor), unseen });

  const items = rows.map(({ row, actorName, photoId, hostId, sessionStartsAt }) => ({
    ...row,
    sessionStartsAt,
    actor:
      row.actorId && actorName
        ? withPhotoUrl(call, { id: row.actorId, displayName: actorName, photoId })
        : null,
    droppedOut: row.kind === 'session_changed' && row.actorId !== hostId,
  }));

  return toPage(items, last => [last.createdAt, last.id]);
}

export function markNotificationsSeen(call: Call, { ids }: Parsed<'markNotificationsSeen'>) {
  return markSeen(
    call,
    and(matching({ memberId: call.viewer.id }), inArray(notifications.id, ids)),
  );
}

export async function eraseNotifications(tx: Context, memberId: string) {
  await retract(tx, or(matching({ memberId }), matching({ actorId: memberId })));
  await tx.db.delete(catchUpMails).where(eq(catchUpMails.memberId, memberId));
}

export async function purgeNotifications({ db, now }: Context) {
  await db
    .delete(notifications)
    .where(lt(notifications.createdAt, daysBefore(now, LIMITS.keptDays.activity)));
}
