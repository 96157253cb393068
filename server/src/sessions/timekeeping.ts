import { LIMITS } from '@liftkin/domain';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, exists, gt, lte, not } from 'drizzle-orm';
import { transact, type Context } from '../context';
import { sessionInvites, sessions } from '../db/schema';
import { markSeen, matching, notify } from '../notifications/notify';
import { lockPlans, refreshPlan, type Plan } from './plan';
import { isPlanned, sessionEnd } from './view';

/*
 * Both jobs find their work in the tables and record it in the same transaction, so a restart,
 * a second server or a cancelled session needs no bookkeeping.
 */

type Condition = Parameters<typeof lockPlans>[1];

async function forEachPlan(
  context: Context,
  due: Condition,
  work: (tx: Context, plan: Plan) => Promise<void>,
) {
  for (const { id } of await context.db.select({ id: sessions.id }).from(sessions).where(due)) {
    await transact(context, async tx => {
      const [stillDue] = await lockPlans(tx, and(eq(sessions.id, id), due));
      if (stillDue) await work(tx, stillDue);
    });
  }
}

export function sendReminders(context: Context) {
  const { db, now } = context;
  const awaitsReminder = and(eq(sessionInvites.reply, 'going'), not(sessionInvites.reminded));
  const due = and(
    isPlanned,
    gt(sessions.startsAt, now),
    lte(sessions.startsAt, addMinutes(now, LIMITS.session.reminderMinutes)),
    exists(
      db
        .select()
        .from(sessionInvites)
        .where(and(eq(sessionInvites.sessionId, sessions.id), awaitsReminder)),
    ),
  );

  return forEachPlan(context, due, async (tx, { id: sessionId }) => {
    const reminded = await tx.db
      .update(sessionInvites)
      .set({ reminded: true })
      .where(and(eq(sessionInvites.sessionId, sessionId), awaitsReminder))
      .returning();

    await notify(
      tx,
      reminded.map(row => row.memberId),
      { kind: 'session_reminder', sessionId },
    );
  });
}

export function finishSessions(context: Context) {
  const due = and(isPlanned, lte(sessions.startsAt, context.now), lte(sessionEnd, context.now));

  return forEachPlan(context, due, async (tx, plan) => {
    await tx.db.update(sessions).set({ status: 'done' }).where(eq(sessions.id, plan.id));
    await markSeen(tx, matching({ sessionId: plan.id }));
    refreshPlan(tx, plan);
  });
}
