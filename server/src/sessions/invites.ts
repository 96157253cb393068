import { isAdult, LIMITS, TOO_MANY_INVITEES, type Parsed } from '@liftkin/domain';
import { and, eq, gt, inArray, ne } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import { sight } from '../access/sight';
import { transactWith } from '../access/standing';
import { isPackmate } from '../access/ties';
import { isSeen } from '../access/visibility';
import { joinConversation, leaveConversation } from '../chat/membership';
import { transact, type Call, type Context } from '../context';
import { computed, present } from '../db/queries';
import { members, sessionInvites, sessions } from '../db/schema';
import { refresh } from '../live/rooms';
import { markSeen, matching, notify, retract } from '../notifications/notify';
import { invalidField } from '../refusal';
import { inviteeIdsOf, lockPlanAs, lockPlans, refreshPlan, requireAhead, type Plan } from './plan';
import { getSession } from './view';

async function checkGuestList(tx: Call, earlierIds: string[], newIds: string[]) {
  const ids = [...earlierIds, ...newIds];
  if (ids.length > LIMITS.session.invitees) throw invalidField('inviteeIds', TOO_MANY_INVITEES);

  const guests = await tx.db
    .select({
      id: members.id,
      birthDate: present(members.birthDate),
      seen: computed<boolean>(isSeen),
    })
    .from(members)
    .where(and(inArray(members.id, ids), isPackmate))
    .execute(sight(tx));

  if (!newIds.every(id => guests.some(guest => guest.id === id && guest.seen))) {
    throw invalidField('inviteeIds', 'You can only invite people in your pack.');
  }
  if (new Set(guests.map(guest => isAdult(guest.birthDate, tx.now))).size > 1) {
    throw invalidField('inviteeIds', 'Adults and under-18s can’t be invited to the same session.');
  }
}

/** The caller is the host, and holds the locks on these members and the plan. */
export async function invite(tx: Call, plan: Plan, inviteeIds: string[]) {
  const newIds = difference(inviteeIds, inviteeIdsOf(plan));
  if (newIds.length === 0) return;
  await checkGuestList(tx, inviteeIdsOf(plan), newIds);

  await tx.db
    .insert(sessionInvites)
    .values(newIds.map(memberId => ({ sessionId: plan.id, memberId })));
  await joinConversation(tx, plan.conversationId, newIds);
  await notify(tx, newIds, { kind: 'session_invite', actorId: plan.hostId, sessionId: plan.id });
  refresh(tx, newIds, 'sessions');
}

export async function inviteToSession(call: Call, { id, inviteeIds }: Parsed<'inviteToSession'>) {
  await transactWith(call, inviteeIds, async tx => {
    const plan = await lockPlanAs('host', tx, id);
    requireAhead(tx, plan);

    await invite(tx, plan, inviteeIds);
    refreshPlan(tx, plan);
  });

  return getSession(call, { id });
}

const isInviteOf = (memberId: string, { id }: Plan) =>
  and(eq(sessionInvites.sessionId, id), eq(sessionInvites.memberId, memberId));

/** The host hears when someone who was going drops out, and only for as long as that holds. */
async function tellHost(tx: Call, plan: Plan, stillGoing: boolean) {
  const dropOut = { kind: 'session_changed', actorId: tx.viewer.id, sessionId: plan.id } as const;
  const wasGoing = plan.invites.some(
    ({ memberId, reply }) => memberId === tx.viewer.id && reply === 'going',
  );

  if (stillGoing) await retract(tx, matching(dropOut));
  else if (wasGoing) await notify(tx, [plan.hostId], dropOut);
}

export async function replyToSession(call: Call, { id, reply }: Parsed<'replyToSession'>) {
  const mine = { memberId: call.viewer.id, sessionId: id };

  await transact(call, async tx => {
    const plan = await lockPlanAs('invitee', tx, id);
    requireAhead(tx, plan);

    await tx.db.update(sessionInvites).set({ reply }).where(isInviteOf(mine.memberId, plan));
    if (reply === 'declined') await retract(tx, matching({ ...mine, kind: 'session_reminder' }));
    await markSeen(tx, matching(mine));
    await tellHost(tx, plan, reply === 'going');
    refreshPlan(tx, plan);
  });

  return getSession(call, { id });
}

async function dropInvitee(tx: Context, plan: Plan, memberId: string) {
  await tx.db.delete(sessionInvites).where(isInviteOf(memberId, plan));
  await leaveConversation(tx, plan.conversationId, memberId);
  await retract(tx, matching({ memberId, sessionId: plan.id }));
  refreshPlan(tx, plan);
}

export function leaveSession(call: Call, { id }: Parsed<'leaveSession'>) {
  return transact(call, async tx => {
    const plan = await lockPlanAs('invitee', tx, id);

    await dropInvitee(tx, plan, tx.viewer.id);
    if (plan.status === 'planned' && plan.startsAt > tx.now) await tellHost(tx, plan, false);
  });
}

/** Takes a member out of the future sessions of one host, or of every host but themselves. */
export async function withdrawInvitations(tx: Context, memberId: string, hostId?: string) {
  const invitedTo = tx.db
    .select({ id: sessionInvites.sessionId })
    .from(sessionInvites)
    .where(eq(sessionInvites.memberId, memberId));
  const hosted = hostId ? eq(sessions.hostId, hostId) : ne(sessions.hostId, memberId);

  for (const plan of await lockPlans(
    tx,
    and(inArray(sessions.id, invitedTo), hosted, gt(sessions.startsAt, tx.now)),
  )) {
    await dropInvitee(tx, plan, memberId);
  }
}
