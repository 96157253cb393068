import { EARTH_RADIUS_M, radians, type Position } from '@liftkin/domain';
import { sql, type SQLWrapper } from 'drizzle-orm';
import { gyms } from '../db/schema';

/**
 * A position as a point in space, in metres, written as a `cube`. Straight lines between points
 * sort as distances on the globe do, with no seam at the 180th meridian, and an index finds the nearest.
 */
export function pointOf({ lat, lng }: Position) {
  const fromAxis = EARTH_RADIUS_M * Math.cos(radians(lat));
  const axes = [
    fromAxis * Math.cos(radians(lng)),
    fromAxis * Math.sin(radians(lng)),
    EARTH_RADIUS_M * Math.sin(radians(lat)),
  ];

  return `(${axes.map(metres => metres.toFixed(2)).join()})`;
}

export const metresFrom = (point: SQLWrapper | string) => sql`${gyms.point} <-> ${point}::cube`;

export function isWithin(metres: SQLWrapper | number, point: SQLWrapper | string) {
  return sql`${gyms.point} <@ cube_enlarge(${point}::cube, ${metres}, 3) and ${metresFrom(point)} <= ${metres}`;
}
