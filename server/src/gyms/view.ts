import { metresBetween, type Parsed, type Position } from '@liftkin/domain';
import { and, eq, not, sql } from 'drizzle-orm';
import { sight } from '../access/sight';
import { isActiveCheckIn, isViewer, viewerFavoriteIds } from '../access/ties';
import { showsAtGym } from '../access/visibility';
import type { Call, Context } from '../context';
import { computed, param, prepared } from '../db/queries';
import { checkIns, gyms, members } from '../db/schema';
import { Refusal } from '../refusal';

const gymUnavailable = () => new Refusal('not_found', 'This gym isn’t available.');

export const isListed = not(gyms.hidden);

export const gymLabelColumns = { id: gyms.id, name: gyms.name, addressText: gyms.addressText };

const placeColumns = { ...gymLabelColumns, lat: gyms.lat, lng: gyms.lng };

export const gymColumns = {
  ...placeColumns,
  favorite: computed<boolean>(sql`${gyms.id} = any(${viewerFavoriteIds})`),
  count: computed<number>(sql`(
    select count(*)::int from ${checkIns} join ${members} on ${members.id} = ${checkIns.memberId}
    where ${checkIns.gymId} = ${gyms.id} and ${isActiveCheckIn} and (${isViewer} or ${showsAtGym}))`),
};

export function positionIn({ lat, lng }: Partial<Position>) {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

export function toGym<Row extends Position>(row: Row, from?: Position) {
  return { ...row, distanceM: from ? metresBetween(from, row) : null };
}

const isAskedFor = and(eq(gyms.id, param('id')), isListed);

const oneGym = prepared('oneGym', db => db.select(gymColumns).from(gyms).where(isAskedFor));

export async function getGym(call: Call, input: Parsed<'getGym'>) {
  const [gym] = await oneGym(call.db).execute({ ...sight(call), id: input.id });
  if (!gym) throw gymUnavailable();

  return toGym(gym, positionIn(input));
}

const onePlace = prepared('onePlace', db => db.select(placeColumns).from(gyms).where(isAskedFor));

export async function requireGym({ db }: Context, id: string) {
  const [gym] = await onePlace(db).execute({ id });
  if (!gym) throw gymUnavailable();

  return gym;
}
