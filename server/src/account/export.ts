import { cellCentre, routes } from '@liftkin/domain';
import { eq, getTableColumns, or } from 'drizzle-orm';
import { allKeyed, mapValues, pick } from 'es-toolkit';
import { VIEWER } from '../access/sight';
import type { Account, Call } from '../context';
import type { Db } from '../db/connect';
import { prepared } from '../db/queries';
import {
  blocks,
  checkIns,
  deviceTokens,
  favoriteGyms,
  gyms,
  messages,
  notifications,
  packLinks,
  packRequests,
  reports,
  sessionInvites,
  sessions,
  signIns,
  skips,
} from '../db/schema';
import { gymLabelColumns } from '../gyms/view';
import { getMe } from '../members/profile';

/* Other members appear by id alone, and nothing here reveals a decline or someone else's block. */

const LISTS = {
  favoriteGyms: db =>
    db
      .select({ ...gymLabelColumns, savedAt: favoriteGyms.createdAt })
      .from(favoriteGyms)
      .innerJoin(gyms, eq(gyms.id, favoriteGyms.gymId))
      .where(eq(favoriteGyms.memberId, VIEWER)),

  addedGyms: db => db.select(gymLabelColumns).from(gyms).where(eq(gyms.createdBy, VIEWER)),

  checkIns: db =>
    db
      .select({
        gym: gyms.name,
        ...pick(getTableColumns(checkIns), ['status', 'startedAt', 'endsAt', 'endedAt']),
      })
      .from(checkIns)
      .innerJoin(gyms, eq(gyms.id, checkIns.gymId))
      .where(eq(checkIns.memberId, VIEWER)),

  pack: db =>
    db
      .select()
      .from(packLinks)
      .where(or(eq(packLinks.memberA, VIEWER), eq(packLinks.memberB, VIEWER))),

  requests: db =>
    db
      .select(pick(getTableColumns(packRequests), ['fromId', 'toId', 'createdAt']))
      .from(packRequests)
      .where(or(eq(packRequests.fromId, VIEWER), eq(packRequests.toId, VIEWER))),

  skips: db => db.select().from(skips).where(eq(skips.memberId, VIEWER)),

  blocks: db => db.select().from(blocks).where(eq(blocks.blockerId, VIEWER)),

  reports: db =>
    db
      .select(pick(getTableColumns(reports), ['reason', 'note', 'createdAt']))
      .from(reports)
      .where(eq(reports.reporterId, VIEWER)),

  messages: db =>
    db.select().from(messages).where(eq(messages.senderId, VIEWER)).orderBy(messages.sentAt),

  sessions: db =>
    db
      .select({
        ...pick(getTableColumns(sessions), [
          'hostId',
          'startsAt',
          'durationMin',
          'focus',
          'status',
        ]),
        gym: gyms.name,
        reply: sessionInvites.reply,
      })
      .from(sessionInvites)
      .innerJoin(sessions, eq(sessions.id, sessionInvites.sessionId))
      .innerJoin(gyms, eq(gyms.id, sessions.gymId))
      .where(eq(sessionInvites.memberId, VIEWER)),

  notifications: db =>
    db
      .select(pick(getTableColumns(notifications), ['kind', 'createdAt']))
      .from(notifications)
      .where(eq(notifications.memberId, VIEWER)),

  devices: db =>
    db
      .select({ platform: deviceTokens.platform, signedInUntil: signIns.expiresAt })
      .from(signIns)
      .leftJoin(deviceTokens, eq(deviceTokens.signInId, signIns.id))
      .where(eq(signIns.memberId, VIEWER)),
} satisfies Record<string, (db: Db) => unknown>;

const lists = mapValues(LISTS, (build, name) =>
  prepared<{ execute(values: { viewerId: string }): Promise<unknown> }>(`export ${name}`, build),
);

export async function exportMyData(call: Call<Account>) {
  const { db, viewer } = call;
  await call.limiter.spend('exports', viewer.id);

  return allKeyed({
    exportedAt: call.now,
    profile: getMe(call).then(me => routes.getMe.output.parse(me)),
    joinedAt: viewer.createdAt,
    lastActiveAt: viewer.lastActiveAt,
    areaCentre: viewer.cell === null ? null : cellCentre(viewer.cell),
    ...mapValues(lists, list => list(db).execute({ viewerId: viewer.id })),
  });
}
