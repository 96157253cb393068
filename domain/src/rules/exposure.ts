import type { Privacy } from '../api/profile';

/** A member nearby, one who trains at the same gym, and one in the pack. */
export const ONLOOKERS = ['stranger', 'gymGoer', 'packmate'] as const;
export type Onlooker = (typeof ONLOOKERS)[number];

/** What privacy settings let someone see, for the app to explain. The server enforces it. */
export function exposureTo(
  onlooker: Onlooker,
  { visibility, shareCheckins, discoverableBy }: Privacy,
) {
  if (onlooker === 'packmate') {
    return { profile: true, discover: false, checkIn: shareCheckins && visibility !== 'hidden' };
  }

  const isOpen = visibility === 'everyone';
  const sameGym = onlooker === 'gymGoer';
  const discover =
    isOpen && (discoverableBy === 'everyone' || (discoverableBy === 'same_gym' && sameGym));
  const checkIn = isOpen && sameGym && shareCheckins;

  return { profile: discover || checkIn, discover, checkIn };
}
