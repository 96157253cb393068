import { LIMITS } from '../limits';

export const EARTH_RADIUS_M = 6_371_000;

export interface Position {
  lat: number;
  lng: number;
}

export const DISTANCE_BANDS = ['under_2km', '2_5km', '5_10km'] as const;
export type DistanceBand = (typeof DISTANCE_BANDS)[number];

export const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** The great-circle distance, in whole metres. */
export function metresBetween(a: Position, b: Position) {
  const northward = Math.sin(radians(b.lat - a.lat) / 2) ** 2;
  const eastward = Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  const haversine = northward + eastward * Math.cos(radians(a.lat)) * Math.cos(radians(b.lat));

  return Math.round(2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine))));
}

export function distanceBand(metres: number): DistanceBand | null {
  if (metres < 2000) return 'under_2km';
  if (metres <= 5000) return '2_5km';
  return metres <= LIMITS.discover.radiusM ? '5_10km' : null;
}

/** A loose fix is judged only if its whole circle lies on one side of the check-in limit. */
export function judgeCheckIn(distanceM: number, accuracyM = 0) {
  const { radiusM, trustedAccuracyM } = LIMITS.checkIn;

  if (accuracyM > Math.max(trustedAccuracyM, Math.abs(distanceM - radiusM))) return 'vague';
  return distanceM <= radiusM ? 'near' : 'far';
}
