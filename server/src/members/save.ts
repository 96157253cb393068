import { cellAt } from '@liftkin/domain';
import { and, eq } from 'drizzle-orm';
import { announceAtGym, announceProfile } from '../access/onlookers';
import { isOnboarded } from '../access/standing';
import { isActiveCheckIn } from '../access/ties';
import type { Account, Context } from '../context';
import { only } from '../db/queries';
import { checkIns, gyms, members } from '../db/schema';
import { refresh } from '../live/rooms';

async function currentGym({ db, now }: Context, memberId: string) {
  const [gym] = await db
    .select({ id: gyms.id, lat: gyms.lat, lng: gyms.lng })
    .from(checkIns)
    .innerJoin(gyms, eq(gyms.id, checkIns.gymId))
    .where(and(eq(checkIns.memberId, memberId), isActiveCheckIn))
    .execute({ now });

  return gym;
}

/** Changes a locked member, and tells everyone who could see them before or can see them now. */
export async function saveMember(tx: Context, before: Account, changes: Partial<Account>) {
  const gym = await currentGym(tx, before.id);
  const startsSharing = changes.shareCheckins && !before.shareCheckins;
  const cell = gym && startsSharing ? cellAt(gym) : before.cell;

  const after = only(
    await tx.db
      .update(members)
      .set({ cell, ...changes })
      .where(eq(members.id, before.id))
      .returning(),
  );

  const audienceChanged =
    before.visibility !== after.visibility || before.shareCheckins !== after.shareCheckins;
  for (const member of (audienceChanged ? [before, after] : [before]).filter(isOnboarded)) {
    announceProfile(tx, member);
    if (gym) announceAtGym(tx, member, gym.id);
  }
  refresh(tx, [before.id], 'me');

  return after;
}
