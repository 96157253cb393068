import type { Privacy, Topic } from '@liftkin/domain';
import { and, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Context, Member } from '../context';
import { members } from '../db/schema';
import { refresh, watchersOf } from '../live/rooms';
import { sight } from './sight';
import { hasAskedViewer, isAskedByViewer, isPackmate } from './ties';
import { isSeen } from './visibility';

/*
 * Who hears that a member has changed. Even an event without data tells of activity, so it goes
 * only to those who could see the change. `isSeen` is symmetric: the member stands in as viewer.
 */

const AUDIENCE: Record<Privacy['visibility'], SQL> = {
  everyone: sql`true`,
  pack: isPackmate,
  hidden: sql`false`,
};

async function refreshThose(context: Context, member: Member, who: SQL | undefined, topic: Topic) {
  const audience = await context.db
    .select({ id: members.id })
    .from(members)
    .where(and(who, isSeen))
    .execute(sight({ viewer: member, now: context.now }));

  refresh(
    context,
    audience.map(({ id }) => id),
    topic,
  );
}

async function refreshWatchers(context: Context, member: Member, watchedId: string, topic: Topic) {
  const watcherIds = await watchersOf(context, watchedId);
  if (watcherIds.length === 0) return;

  await refreshThose(
    context,
    member,
    and(inArray(members.id, watcherIds), AUDIENCE[member.visibility]),
    topic,
  );
}

export function announceProfile(context: Context, member: Member) {
  context.afterCommit(async committed => {
    await refreshThose(
      committed,
      member,
      or(isPackmate, hasAskedViewer, isAskedByViewer),
      'people',
    );
    await refreshWatchers(committed, member, member.id, 'people');
  });
}

export function announceAtGym(context: Context, member: Member, gymId: string) {
  if (!member.shareCheckins) return;

  context.afterCommit(committed => refreshWatchers(committed, member, gymId, 'gyms'));
}
