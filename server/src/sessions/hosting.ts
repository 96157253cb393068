import { randomUUID } from 'node:crypto';
import { startTimeProblem, type Parsed } from '@liftkin/domain';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { transactWith } from '../access/standing';
import { joinConversation, openSessionConversation } from '../chat/membership';
import { transact, type Call, type Context } from '../context';
import { notifications, sessionInvites, sessions } from '../db/schema';
import { requireGym } from '../gyms/view';
import { markSeen, matching, notify, retract } from '../notifications/notify';
import { invalidField, Refusal } from '../refusal';
import { invite } from './invites';
import { inviteeIdsOf, lockPlanAs, lockPlans, refreshPlan, requireAhead, type Plan } from './plan';
import { getSession, isPlanned, sessionEnd } from './view';

function requireStartTime({ now }: Context, startsAt: Date) {
  const problem = startTimeProblem(startsAt, now);
  if (problem) throw invalidField('startsAt', problem);
}

export async function createSession(
  call: Call,
  { id = randomUUID(), inviteeIds, ...fields }: Parsed<'createSession'>,
) {
  const hostId = call.viewer.id;
  const startsAt = new Date(fields.startsAt);

  requireStartTime(call, startsAt);
  await requireGym(call, fields.gymId);
  await call.limiter.spend('sessions', hostId);

  await transactWith(call, inviteeIds, async tx => {
    const [created] = await tx.db
      .insert(sessions)
      .values({ ...fields, id, hostId, startsAt })
      .onConflictDoNothing()
      .returning();
    if (created) {
      await tx.db
        .insert(sessionInvites)
        .values({ sessionId: id, memberId: hostId, reply: 'going' });
      await joinConversation(tx, await openSessionConversation(tx, id), [hostId]);
    }

    const plan = await lockPlanAs('host', tx, id);
    if (created) await invite(tx, plan, inviteeIds);
    refreshPlan(tx, plan);
  });

  return getSession(call, { id });
}

/** What was said about the session so far no longer holds, so this takes its place. */
async function tellInvitees(
  tx: Context,
  plan: Plan,
  kind: 'session_changed' | 'session_cancelled',
  actorId?: string,
) {
  const aboutIt = matching({ sessionId: plan.id });

  await retract(
    tx,
    and(aboutIt, inArray(notifications.kind, ['session_changed', 'session_reminder'])),
  );
  await markSeen(tx, aboutIt);
  await notify(tx, inviteeIdsOf(plan), { kind, actorId, sessionId: plan.id });
}

async function resetReplies({ db }: Context, plan: Plan) {
  const reply = sql`case when ${sessionInvites.memberId} = ${plan.hostId} then ${sessionInvites.reply} else 'pending' end`;

  await db
    .update(sessionInvites)
    .set({ reply, reminded: false })
    .where(eq(sessionInvites.sessionId, plan.id));
}

export async function updateSession(call: Call, { id, ...edits }: Parsed<'updateSession'>) {
  await transact(call, async tx => {
    const plan = await lockPlanAs('host', tx, id);
    requireAhead(tx, plan);

    const startsAt = edits.startsAt ? new Date(edits.startsAt) : plan.startsAt;
    const { gymId = plan.gymId } = edits;
    requireStartTime(tx, startsAt);
    if (gymId !== plan.gymId) await requireGym(tx, gymId);

    await tx.db
      .update(sessions)
      .set({ ...edits, startsAt })
      .where(eq(sessions.id, id));
    if (gymId !== plan.gymId || startsAt.getTime() !== plan.startsAt.getTime()) {
      await resetReplies(tx, plan);
      await tellInvitees(tx, plan, 'session_changed', plan.hostId);
    }
    refreshPlan(tx, plan);
  });

  return getSession(call, { id });
}

async function cancel(tx: Context, plan: Plan, actorId?: string) {
  await tx.db.update(sessions).set({ status: 'cancelled' }).where(eq(sessions.id, plan.id));
  await tellInvitees(tx, plan, 'session_cancelled', actorId);
  refreshPlan(tx, plan);
}

export async function cancelSession(call: Call, { id }: Parsed<'cancelSession'>) {
  await transact(call, async tx => {
    const plan = await lockPlanAs('host', tx, id);
    if (plan.status === 'cancelled') return;
    if (plan.endsAt <= tx.now) throw new Refusal('conflict', 'This session has already ended.');

    await cancel(tx, plan, plan.hostId);
  });

  return getSession(call, { id });
}

/** For a host who is leaving. Their name is left off, since nobody may see it any more. */
export async function cancelHostedSessions(tx: Context, hostId: string) {
  for (const plan of await lockPlans(
    tx,
    and(eq(sessions.hostId, hostId), isPlanned, gt(sessionEnd, tx.now)),
  )) {
    await cancel(tx, plan);
  }
}
