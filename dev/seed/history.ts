import { subDays, subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import { markRead } from '../../server/src/chat/receipts';
import type { Context } from '../../server/src/context';
import { notifications } from '../../server/src/db/schema';
import { handlers } from '../../server/src/handlers';
import { actAs } from './actors';
import { PAST_PLANS } from './plans';
import { ask, planSession, talk } from './scenes';
import { FRIENDSHIPS, PENDING_REQUESTS, type Friendship } from './stories';

async function befriend(context: Context, { pair: [asker, asked], daysAgo, chat }: Friendship) {
  const then = { ...context, now: subDays(context.now, daysAgo) };
  const request = await ask(then, asker, asked);
  await handlers.acceptRequest(await actAs(then, asked), request);

  const calls = [await actAs(context, asker), await actAs(context, asked)] as const;
  const { relation } = await handlers.getMember(calls[0], calls[1].viewer);
  if (!chat || relation.state !== 'packmate') return;

  const { conversationId } = relation;
  await talk({ ...context, now: subHours(context.now, chat.hoursAgo) }, conversationId, chat.lines);
  if (chat.lastUnread) return;

  for (const call of calls) await markRead(call, { conversationId, seq: chat.lines.length });
}

/** The packs, chats, requests and sessions of the weeks before the developer arrived. */
export async function playHistory(context: Context) {
  for (const friendship of FRIENDSHIPS) await befriend(context, friendship);
  for (const plan of PAST_PLANS) await planSession(context, plan);

  await context.db
    .update(notifications)
    .set({ seen: true })
    .where(lt(notifications.createdAt, subDays(context.now, 1)));

  for (const { from, to, hoursAgo } of PENDING_REQUESTS) {
    await ask({ ...context, now: subHours(context.now, hoursAgo) }, from, to);
  }
}
