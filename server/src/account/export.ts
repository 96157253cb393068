import { cellCentre, routes } from '@liftkin/domain';
import { eq, or } from 'drizzle-orm';
import type { Account, Call } from '../context';
import type { Db } from '../db/connect';
import * as table from '../db/schema';
import { gymLabelColumns } from '../gyms/view';
import { getMe } from '../members/profile';

/* Other members appear by id alone, and nothing here reveals a decline or someone else's block. */

async function gymData(db: Db, id: string) {
  const { checkIns, favoriteGyms, gyms } = table;
  const { status, startedAt, endsAt, endedAt } = checkIns;

  return {
    favoriteGyms: await db
      .select({ ...gymLabelColumns, savedAt: favoriteGyms.createdAt })
      .from(favoriteGyms)
      .innerJoin(gyms, eq(gyms.id, favoriteGyms.gymId))
      .where(eq(favoriteGyms.memberId, id)),
    addedGyms: await db.select(gymLabelColumns).from(gyms).where(eq(gyms.createdBy, id)),
    checkIns: await db
      .select({ gym: gyms.name, status, startedAt, endsAt, endedAt })
      .from(checkIns)
      .innerJoin(gyms, eq(gyms.id, checkIns.gymId))
      .where(eq(checkIns.memberId, id)),
  };
}

async function peopleData(db: Db, id: string) {
  const { blocks, packLinks, packRequests, reports, skips } = table;
  const { fromId, toId } = packRequests;

  return {
    pack: await db
      .select()
      .from(packLinks)
      .where(or(eq(packLinks.memberA, id), eq(packLinks.memberB, id))),
    requests: await db
      .select({ fromId, toId, createdAt: packRequests.createdAt })
      .from(packRequests)
      .where(or(eq(fromId, id), eq(toId, id))),
    skips: await db.select().from(skips).where(eq(skips.memberId, id)),
    blocks: await db.select().from(blocks).where(eq(blocks.blockerId, id)),
    reports: await db
      .select({ reason: reports.reason, note: reports.note, createdAt: reports.createdAt })
      .from(reports)
      .where(eq(reports.reporterId, id)),
  };
}

async function activityData(db: Db, id: string) {
  const { deviceTokens, gyms, messages, notifications, sessionInvites, sessions, signIns } = table;
  const { hostId, startsAt, durationMin, focus, status } = sessions;

  return {
    messages: await db
      .select()
      .from(messages)
      .where(eq(messages.senderId, id))
      .orderBy(messages.sentAt),
    sessions: await db
      .select({
        hostId,
        gym: gyms.name,
        startsAt,
        durationMin,
        focus,
        status,
        reply: sessionInvites.reply,
      })
      .from(sessionInvites)
      .innerJoin(sessions, eq(sessions.id, sessionInvites.sessionId))
      .innerJoin(gyms, eq(gyms.id, sessions.gymId))
      .where(eq(sessionInvites.memberId, id)),
    notifications: await db
      .select({ kind: notifications.kind, createdAt: notifications.createdAt })
      .from(notifications)
      .where(eq(notifications.memberId, id)),
    devices: await db
      .select({ platform: deviceTokens.platform, signedInUntil: signIns.expiresAt })
      .from(signIns)
      .leftJoin(deviceTokens, eq(deviceTokens.signInId, signIns.id))
      .where(eq(signIns.memberId, id)),
  };
}

export async function exportMyData(call: Call<Account>) {
  const { db, viewer } = call;
  await call.limiter.spend('exports', viewer.id);

  return {
    exportedAt: call.now,
    profile: routes.getMe.output.parse(await getMe(call)),
    joinedAt: viewer.createdAt,
    lastActiveAt: viewer.lastActiveAt,
    areaCentre: viewer.cell === null ? null : cellCentre(viewer.cell),
    ...(await gymData(db, viewer.id)),
    ...(await peopleData(db, viewer.id)),
    ...(await activityData(db, viewer.id)),
  };
}
