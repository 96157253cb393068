import { lastBirthDateAged, LIMITS } from '@liftkin/domain';
import type { Member } from '../context';
import { param } from '../db/queries';

export const VIEWER = param('viewerId');
export const VIEWER_IS_ADULT = param('viewerIsAdult');
export const LAST_ADULT_BIRTH_DATE = param('lastAdultBirthDate');
export const NOW = param('now');

/** The values to run a query with when it uses any condition of this area. */
export function sight({ viewer, now }: { viewer: Pick<Member, 'id' | 'birthDate'>; now: Date }) {
  const lastAdultBirthDate = lastBirthDateAged(LIMITS.age.adult, now);

  return {
    viewerId: viewer.id,
    viewerIsAdult: viewer.birthDate <= lastAdultBirthDate,
    lastAdultBirthDate,
    now,
  };
}
