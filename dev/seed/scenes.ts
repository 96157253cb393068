import { randomUUID } from 'node:crypto';
import { addDays, min, setHours, startOfDay, subDays, subHours, subMinutes } from 'date-fns';
import { markRead } from '../../server/src/chat/receipts';
import { sendMessage } from '../../server/src/chat/send';
import type { Context } from '../../server/src/context';
import { handlers } from '../../server/src/handlers';
import { actAs, findGym } from './actors';
import type { Plan } from './plans';
import type { Line } from './stories';

const MINUTES_A_LINE = 3;

export async function ask(context: Context, from: string, to: string) {
  const { viewer } = await actAs(context, to);

  return handlers.sendRequest(await actAs(context, from), { toId: viewer.id });
}

/** Plays out a chat that ends at the context's time. Whoever speaks has read what came before. */
export async function talk(context: Context, conversationId: string, lines: Line[]) {
  for (const [index, [speaker, body]] of lines.entries()) {
    const now = subMinutes(context.now, (lines.length - index) * MINUTES_A_LINE);
    const call = await actAs({ ...context, now }, speaker);

    const { message } = await sendMessage(call, { id: randomUUID(), conversationId, body });
    await markRead(call, message);
  }
}

export async function planSession(context: Context, plan: Plan) {
  const startsAt = setHours(startOfDay(addDays(context.now, plan.day)), plan.hour);
  const earlier = { ...context, now: min([subHours(context.now, 5), subDays(startsAt, 1)]) };

  const guests = [];
  for (const [name, reply] of Object.entries(plan.replies)) {
    guests.push({ call: await actAs(earlier, name), reply });
  }

  const { id, conversationId } = await handlers.createSession(await actAs(earlier, plan.host), {
    gymId: (await findGym(context, plan.gym)).id,
    startsAt: startsAt.toISOString(),
    durationMin: plan.durationMin,
    focus: plan.focus,
    inviteeIds: guests.map(({ call }) => call.viewer.id),
  });

  for (const { call, reply } of guests) {
    if (reply !== 'pending') await handlers.replyToSession(call, { id, reply });
  }

  await talk({ ...context, now: subHours(context.now, 4) }, conversationId, plan.chat ?? []);
}
