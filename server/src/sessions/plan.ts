import { eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Call, Context } from '../context';
import { conversations, sessionInvites, sessions } from '../db/schema';
import { refresh } from '../live/rooms';
import { Refusal } from '../refusal';
import { sessionEnd, sessionUnavailable } from './view';

/** A session that is locked for change, with everyone in it. */
export type Plan = Awaited<ReturnType<typeof lockPlans>>[number];

export async function lockPlans({ db }: Context, which: SQL | undefined) {
  const locked = await db
    .select({ ...getTableColumns(sessions), endsAt: sessionEnd, conversationId: conversations.id })
    .from(sessions)
    .innerJoin(conversations, eq(conversations.sessionId, sessions.id))
    .where(which)
    .orderBy(sessions.id)
    .for('no key update', { of: sessions });

  const plans = [];
  for (const session of locked) {
    const people = await db
      .select()
      .from(sessionInvites)
      .where(eq(sessionInvites.sessionId, session.id));
    plans.push({
      ...session,
      invites: people.filter(({ memberId }) => memberId !== session.hostId),
    });
  }

  return plans;
}

export const inviteeIdsOf = (plan: Plan) => plan.invites.map(invite => invite.memberId);

export async function lockPlanAs(role: 'host' | 'invitee', tx: Call, id: string) {
  const [plan] = await lockPlans(tx, eq(sessions.id, id));
  const isHost = plan?.hostId === tx.viewer.id;

  if (!plan || !(isHost || inviteeIdsOf(plan).includes(tx.viewer.id))) throw sessionUnavailable();
  if (role === 'host' && !isHost) throw new Refusal('not_allowed', 'Only the host can do that.');
  if (role === 'invitee' && isHost) {
    throw new Refusal(
      'not_allowed',
      'You’re the host. Move or cancel the session if you can’t go.',
    );
  }

  return plan;
}

export function requireAhead({ now }: Context, plan: Plan) {
  if (plan.status === 'cancelled') throw new Refusal('conflict', 'This session was cancelled.');
  if (plan.startsAt <= now) throw new Refusal('conflict', 'This session has already started.');
}

export function refreshPlan(tx: Context, plan: Plan) {
  refresh(tx, [plan.hostId, ...inviteeIdsOf(plan)], 'sessions', 'chats');
}
