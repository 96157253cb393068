import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, asc, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { sight, VIEWER } from '../access/sight';
import { transactWith } from '../access/standing';
import { isPackmate } from '../access/ties';
import { isSeen } from '../access/visibility';
import type { Call } from '../context';
import { param, prepared } from '../db/queries';
import { favoriteGyms, gyms, members } from '../db/schema';
import { refresh } from '../live/rooms';
import { Refusal } from '../refusal';
import { gymColumns, isListed, requireGym, toGym } from './view';

const mine = alias(favoriteGyms, 'mine');

const sharedBy = sql<number>`(
  select count(*)::int from ${members} join ${favoriteGyms} on ${favoriteGyms.memberId} = ${members.id}
  where ${members.id} = any(${param('sharedWith')}) and ${favoriteGyms.gymId} = ${gyms.id}
  and ${isPackmate} and ${isSeen})`.as('shared_by');

const favorites = prepared('favorites', db =>
  db
    .select({ ...gymColumns, sharedBy })
    .from(mine)
    .innerJoin(gyms, eq(gyms.id, mine.gymId))
    .where(and(eq(mine.memberId, VIEWER), isListed))
    .orderBy(desc(sharedBy), asc(mine.createdAt), asc(gyms.name)),
);

export async function listFavorites(call: Call, { sharedWith = [] }: Parsed<'listFavorites'> = {}) {
  const rows = await favorites(call.db).execute({ ...sight(call), sharedWith });

  return { items: rows.map(row => toGym(row)), nextCursor: null };
}

export async function addFavorite(call: Call, { gymId }: Parsed<'addFavorite'>) {
  await requireGym(call, gymId);

  await transactWith(call, [], async tx => {
    const { items } = await listFavorites(tx);
    if (items.some(gym => gym.id === gymId)) return;
    if (items.length >= LIMITS.gyms.favorites) {
      throw new Refusal(
        'favorites_full',
        `You can save ${LIMITS.gyms.favorites} gyms. Remove one to make room.`,
      );
    }

    await tx.db
      .insert(favoriteGyms)
      .values({ memberId: tx.viewer.id, gymId, createdAt: tx.now })
      .onConflictDoNothing();
    refresh(tx, [tx.viewer.id], 'gyms', 'people');
  });
}

export async function removeFavorite(call: Call, { gymId }: Parsed<'removeFavorite'>) {
  await call.db
    .delete(favoriteGyms)
    .where(and(eq(favoriteGyms.memberId, call.viewer.id), eq(favoriteGyms.gymId, gymId)));
  refresh(call, [call.viewer.id], 'gyms', 'people');
}
