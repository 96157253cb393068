import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { checkIns, favoriteGyms, gyms } from '../db/schema';
import { refresh, watchersOf } from '../live/rooms';
import { Refusal } from '../refusal';
import { endCheckIns } from './checkIns';

export async function setGymHidden(tx: Context, id: string, hidden: boolean) {
  const [gym] = await tx.db.update(gyms).set({ hidden }).where(eq(gyms.id, id)).returning();
  if (!gym) throw new Refusal('not_found', 'There is no such gym.');

  if (hidden) await endCheckIns(tx, eq(checkIns.gymId, id));

  const savers = await tx.db.select().from(favoriteGyms).where(eq(favoriteGyms.gymId, id));
  refresh(
    tx,
    savers.map(saver => saver.memberId),
    'gyms',
  );
  tx.afterCommit(async committed => refresh(committed, await watchersOf(committed, id), 'gyms'));
}

export async function eraseGymHistory({ db }: Context, memberId: string) {
  await db.delete(checkIns).where(eq(checkIns.memberId, memberId));
  await db.delete(favoriteGyms).where(eq(favoriteGyms.memberId, memberId));
  await db.update(gyms).set({ createdBy: null }).where(eq(gyms.createdBy, memberId));
}
