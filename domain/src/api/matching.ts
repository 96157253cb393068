import { z } from 'zod';
import { DISTANCE_BANDS } from '../rules/distance';
import { card, goal, level } from './cards';
import { byId, byMemberId, instant, queryFlag, queryList, queryNumber } from './fields';
import { gymLabel } from './gyms';
import { noContent, pageInput, pageOf, type RouteTable } from './route';

const band = z.enum(DISTANCE_BANDS, 'Choose a distance.');

/** An empty list leaves its filter open. */
const discoverFilters = z
  .object({
    goal: queryList(goal),
    level: queryList(level),
    band: queryList(band),
    maxKm: queryNumber(z.number('Give a distance in kilometres.').positive()),
    sharedTimes: queryFlag,
    helpsBeginners: queryFlag,
  })
  .partial();
export type DiscoverFilters = z.output<typeof discoverFilters>;

/** Someone found only through a shared gym has no band. */
const candidate = card.extend({ distanceBand: band.nullable(), sharesGym: z.boolean() });
export type Candidate = z.output<typeof candidate>;

const memberProfile = card.extend({
  distanceBand: band.nullable(),
  sharedGyms: z.array(gymLabel),
  /** Whether the viewer may send a request without a pack code. It never says why not. */
  canRequest: z.boolean(),
});
export type MemberProfile = z.output<typeof memberProfile>;

export const matchingRoutes = {
  discover: {
    method: 'GET',
    path: '/discover',
    access: 'member',
    summary: 'People who fit, by score and then by distance',
    input: pageInput.extend(discoverFilters.shape),
    output: pageOf(candidate),
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    access: 'member',
    summary: 'Another member’s profile',
    input: byId,
    output: memberProfile,
  },
  listSkips: {
    method: 'GET',
    path: '/skips',
    access: 'member',
    summary: 'People whom the caller has skipped, latest first',
    input: pageInput,
    output: pageOf(card.extend({ skippedUntil: instant })),
  },
  skip: {
    method: 'PUT',
    path: '/skips/:memberId',
    access: 'member',
    summary: 'Hide someone from Discover for 30 days',
    input: byMemberId,
    output: noContent,
  },
  unskip: {
    method: 'DELETE',
    path: '/skips/:memberId',
    access: 'member',
    summary: 'Bring someone back to Discover',
    input: byMemberId,
    output: noContent,
  },
} satisfies RouteTable;
