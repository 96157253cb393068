import { LIMITS, type Parsed } from '@liftkin/domain';
import { and, asc, eq, gt, sql } from 'drizzle-orm';
import { transact, type Call } from '../context';
import type { Db } from '../db/connect';
import { only } from '../db/queries';
import { gyms } from '../db/schema';
import { refuseObscenity } from '../members/decency';
import { Refusal, tooOften } from '../refusal';
import { daysAfter, daysBefore } from '../time';
import { areSimilarNames, searchNameOf } from './names';
import { isWithin, metresFrom, pointOf } from './space';
import { getGym } from './view';

export type NewGym = Parsed<'addGym'>;

export function toGymRow(gym: NewGym, createdAt: Date) {
  return { ...gym, searchName: searchNameOf(gym.name), point: pointOf(gym), createdAt };
}

/** No constraint can say "similar and near", so whoever adds gyms does so in turn. */
export async function lockGymList(db: Db) {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('gym list'))`);
}

/** Hidden gyms count, so that one cannot be brought back by adding it again. */
export async function findDuplicate(db: Db, gym: NewGym) {
  const point = pointOf(gym);
  const neighbours = await db
    .select()
    .from(gyms)
    .where(isWithin(LIMITS.gyms.duplicateM, point))
    .orderBy(gyms.hidden, metresFrom(point));

  return neighbours.find(({ name, searchName, hidden }) =>
    hidden ? searchName === searchNameOf(gym.name) : areSimilarNames(name, gym.name),
  );
}

async function refuseDuplicate(tx: Call, gym: NewGym) {
  const existing = await findDuplicate(tx.db, gym);

  if (existing?.hidden) {
    throw new Refusal('conflict', 'Moderators removed this gym, so it can’t be added again.');
  }
  if (existing) {
    throw new Refusal('duplicate_gym', `${existing.name} is already listed here.`, {
      gymId: existing.id,
    });
  }
}

async function refusePastDailyLimit({ db, viewer, now }: Call) {
  const { addedPerDay } = LIMITS.gyms;
  const recent = await db
    .select({ createdAt: gyms.createdAt })
    .from(gyms)
    .where(and(eq(gyms.createdBy, viewer.id), gt(gyms.createdAt, daysBefore(now, 1))))
    .orderBy(asc(gyms.createdAt));

  const blocking = recent.at(-addedPerDay);
  if (blocking) {
    throw tooOften(`You can add ${addedPerDay} gyms a day.`, now, daysAfter(blocking.createdAt, 1));
  }
}

export async function addGym(call: Call, gym: NewGym) {
  refuseObscenity({ name: gym.name, addressText: gym.addressText });

  const { id } = await transact(call, async tx => {
    await lockGymList(tx.db);
    await refuseDuplicate(tx, gym);
    await refusePastDailyLimit(tx);

    return only(
      await tx.db
        .insert(gyms)
        .values({ ...toGymRow(gym, tx.now), createdBy: tx.viewer.id })
        .returning(),
    );
  });

  return getGym(call, { id, lat: gym.lat, lng: gym.lng });
}
