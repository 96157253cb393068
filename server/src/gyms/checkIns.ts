import { judgeCheckIn, LIMITS, metresBetween, type Parsed, type Position } from '@liftkin/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, getTableColumns, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { announceAtGym } from '../access/onlookers';
import { NOW, sight, VIEWER } from '../access/sight';
import { isOnboarded, transactWith } from '../access/standing';
import { isActiveCheckIn } from '../access/ties';
import type { Call, Context } from '../context';
import { only, prepared } from '../db/queries';
import { checkIns, gyms, members } from '../db/schema';
import { refresh } from '../live/rooms';
import { noteCheckIn } from '../members/presence';
import { Refusal } from '../refusal';
import { daysBefore } from '../time';
import { gymLabelColumns, isListed, requireGym } from './view';

function spokenDistance(metres: number) {
  return metres < 1000
    ? `${metres} m`
    : `${(metres / 1000).toLocaleString('en', { maximumFractionDigits: 1 })} km`;
}

function refuseFromAfar(gym: Position & { name: string }, fix: Parsed<'checkIn'>) {
  const metres = metresBetween(fix, gym);
  const verdict = judgeCheckIn(metres, fix.accuracyM);

  if (verdict === 'vague') {
    throw new Refusal('vague_position', "We can't place you. Try near the entrance.");
  }
  if (verdict === 'far') {
    const rule = `Check in when you’re within ${LIMITS.checkIn.radiusM} m.`;
    throw new Refusal('too_far', `You’re ${spokenDistance(metres)} from ${gym.name}. ${rule}`);
  }
}

function announce(context: Context, member: Call['viewer'], gymId: string) {
  announceAtGym(context, member, gymId);
  refresh(context, [member.id], 'gyms');
}

const ENDED = { endedAt: sql`least(${checkIns.endsAt}, ${NOW})` };

export async function endCheckIns(context: Context, which: SQL) {
  const ended = await context.db
    .update(checkIns)
    .set(ENDED)
    .from(members)
    .where(and(eq(members.id, checkIns.memberId), isNull(checkIns.endedAt), which))
    .returning({ gymId: checkIns.gymId, member: getTableColumns(members) })
    .execute({ now: context.now });

  for (const { member, gymId } of ended) {
    if (isOnboarded(member)) announce(context, member, gymId);
  }
}

const endOwnCheckIn = prepared('endOwnCheckIn', db =>
  db
    .update(checkIns)
    .set(ENDED)
    .where(and(eq(checkIns.memberId, VIEWER), isNull(checkIns.endedAt)))
    .returning({ gymId: checkIns.gymId }),
);

export async function checkOut(call: Call) {
  const [ended] = await endOwnCheckIn(call.db).execute(sight(call));
  if (ended) announce(call, call.viewer, ended.gymId);
}

export async function checkIn(call: Call, input: Parsed<'checkIn'>) {
  const gym = await requireGym(call, input.gymId);
  refuseFromAfar(gym, input);

  return transactWith(call, [], async tx => {
    const { viewer, now } = tx;
    await checkOut(tx);

    const endsAt = addMinutes(now, LIMITS.checkIn.minutes);
    const started = only(
      await tx.db
        .insert(checkIns)
        .values({
          memberId: viewer.id,
          gymId: gym.id,
          status: input.status,
          startedAt: now,
          endsAt,
        })
        .returning(),
    );
    await noteCheckIn(tx, gym);
    announce(tx, viewer, gym.id);

    return { ...started, gym, serverTime: now };
  });
}

const isCurrent = and(eq(checkIns.memberId, VIEWER), isActiveCheckIn);

const currentCheckIn = prepared('currentCheckIn', db =>
  db
    .select({ ...getTableColumns(checkIns), gym: gymLabelColumns })
    .from(checkIns)
    .innerJoin(gyms, eq(gyms.id, checkIns.gymId))
    .where(and(isCurrent, isListed)),
);

export async function getCheckIn(call: Call) {
  const [current] = await currentCheckIn(call.db).execute(sight(call));

  return { current: current ? { ...current, serverTime: call.now } : null };
}

export async function setCheckInStatus(call: Call, { status }: Parsed<'setCheckInStatus'>) {
  const [current] = await call.db
    .update(checkIns)
    .set({ status })
    .where(isCurrent)
    .returning()
    .execute(sight(call));
  if (!current) throw new Refusal('conflict', 'You’re not checked in any more.');

  announce(call, call.viewer, current.gymId);
}

/** An expired check-in already counts as over. Ending it is what tells open screens. */
export const endExpiredCheckIns = (context: Context) =>
  endCheckIns(context, lte(checkIns.endsAt, context.now));

export async function purgeCheckIns({ db, now }: Context) {
  await db.delete(checkIns).where(lt(checkIns.endsAt, daysBefore(now, LIMITS.keptDays.activity)));
}
