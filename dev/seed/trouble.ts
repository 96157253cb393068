import { subDays, subHours } from 'date-fns';
import { desc, eq } from 'drizzle-orm';
import type { Context } from '../../server/src/context';
import { messages } from '../../server/src/db/schema';
import { handlers } from '../../server/src/handlers';
import { offset, TOWN_CENTRE } from '../town';
import { actAs } from './actors';

/** Gives the moderator a queue of reports, and one decision already made. */
export async function playTrouble(context: Context) {
  const hoursAgo = (hours: number, name: string) =>
    actAs({ ...context, now: subHours(context.now, hours) }, name);

  const brad = await actAs({ ...context, now: subDays(context.now, 3) }, 'Brad');
  const [threat] = await context.db
    .select()
    .from(messages)
    .where(eq(messages.senderId, brad.viewer.id))
    .orderBy(desc(messages.sentAt));

  await handlers.reportMember(await hoursAgo(8, 'Jade'), {
    targetUserId: brad.viewer.id,
    messageId: threat?.id,
    reason: 'harassment',
    note: 'I asked him to stop. Now I don’t want to go in at my usual time.',
  });
  await handlers.reportMember(await hoursAgo(31, 'Luca'), {
    targetUserId: brad.viewer.id,
    reason: 'spam',
    note: 'His whole profile is an advert.',
  });

  const advert = await handlers.addGym(brad, {
    name: 'Shred HQ: Best Prices',
    addressText: 'Message me for the address',
    ...offset(TOWN_CENTRE, -7000, 5200),
  });
  await handlers.reportGym(await hoursAgo(20, 'Freya'), {
    gymId: advert.id,
    reason: 'fake',
    note: 'I ran past it. It’s a lay-by.',
  });

  const { id } = await handlers.reportMember(await hoursAgo(100, 'Owen'), {
    targetUserId: (await actAs(context, 'Ravi')).viewer.id,
    reason: 'fake',
    note: 'No photo and no bio.',
  });
  await handlers.resolveReport(await hoursAgo(96, 'Morgan'), {
    id,
    action: 'dismiss',
    reason: 'Both are optional. Nothing suggests that the profile is fake.',
    alsoIds: [],
  });
}
