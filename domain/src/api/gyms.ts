import { z } from 'zod';
import { LIMITS } from '../limits';
import { CHECK_IN_STATUSES } from '../training';
import { card } from './cards';
import {
  byId,
  id,
  instant,
  latitude,
  line,
  longitude,
  name,
  position,
  queryList,
  queryNumber,
} from './fields';
import { noContent, noInput, pageInput, pageOf, type RouteTable } from './route';

export const gymLabel = z.object({ id, name: z.string(), addressText: z.string() });
export type GymLabel = z.output<typeof gymLabel>;

const gym = gymLabel.extend({
  ...position.shape,
  /** From the position that the call gave, if it gave one. */
  distanceM: z.number().nullable(),
  favorite: z.boolean(),
  /** People there now: the viewer, and those whom the viewer could be shown. */
  count: z.number(),
});
export type Gym = z.output<typeof gym>;

export const gymFields = z.object({
  name: name(LIMITS.gymName),
  addressText: line(LIMITS.gymAddress),
});

const checkInStatus = z.enum(CHECK_IN_STATUSES, 'Choose a status.').nullable();

export const checkIn = z.object({
  id,
  gymId: id,
  gym: gymLabel,
  status: checkInStatus,
  startedAt: instant,
  endsAt: instant,
  /** The server's clock as it answered, since a phone's may be wrong. */
  serverTime: instant,
});
export type CheckIn = z.output<typeof checkIn>;

const gymMember = card.extend({ checkInStatus });
export type GymMember = z.output<typeof gymMember>;

const from = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) }).partial();

const gymSearch = pageInput
  .extend({
    ...from.shape,
    radius: queryNumber(
      z.number('Give a radius of up to 50,000 metres.').positive().max(50_000),
    ).optional(),
    q: line({ max: LIMITS.gymName.max }).optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), 'Give both lat and lng.')
  .refine(({ lat, q }) => lat !== undefined || q, 'Give a position or a name to search for.');

const byGymId = z.object({ gymId: id });

export const gymRoutes = {
  searchGyms: {
    method: 'GET',
    path: '/gyms',
    access: 'member',
    summary: 'Gyms by distance, by name, or both. With a name, the radius is open unless given',
    input: gymSearch,
    output: pageOf(gym),
  },
  addGym: {
    method: 'POST',
    path: '/gyms',
    access: 'member',
    summary: 'Add a gym. A duplicate is refused with the id of the one already listed',
    input: gymFields.extend(position.shape),
    output: gym,
  },
  getGym: {
    method: 'GET',
    path: '/gyms/:id',
    access: 'member',
    summary: 'One gym',
    input: byId.extend(from.shape),
    output: gym,
  },
  listGymMembers: {
    method: 'GET',
    path: '/gyms/:id/members',
    access: 'member',
    summary: 'Who is there now: packmates first, then by score. Strangers only once checked in',
    input: pageInput.extend({ id }),
    output: pageOf(gymMember).extend({ count: z.number() }),
  },
  listFavorites: {
    method: 'GET',
    path: '/favorites',
    access: 'member',
    summary: 'Favourite gyms, led by those that the packmates in `sharedWith` have saved too',
    input: z.object({ sharedWith: queryList(id).optional() }),
    output: pageOf(gym.extend({ sharedBy: z.number() })),
  },
  addFavorite: {
    method: 'PUT',
    path: '/favorites/:gymId',
    access: 'member',
    summary: 'Save a gym',
    input: byGymId,
    output: noContent,
  },
  removeFavorite: {
    method: 'DELETE',
    path: '/favorites/:gymId',
    access: 'member',
    summary: 'Stop saving a gym',
    input: byGymId,
    output: noContent,
  },
  checkIn: {
    method: 'POST',
    path: '/checkins',
    access: 'member',
    summary: 'Check in for two hours from within 300 m, ending any earlier check-in',
    input: position.extend({
      gymId: id,
      accuracyM: z.number('Give the accuracy in metres.').nonnegative().optional(),
      status: checkInStatus.optional(),
    }),
    output: checkIn,
  },
  getCheckIn: {
    method: 'GET',
    path: '/checkins/current',
    access: 'member',
    summary: 'The active check-in, if there is one',
    input: noInput,
    output: z.object({ current: checkIn.nullable() }),
  },
  setCheckInStatus: {
    method: 'PUT',
    path: '/checkins/current',
    access: 'member',
    summary: 'Set or clear the active check-in’s status',
    input: z.object({ status: checkInStatus }),
    output: noContent,
  },
  checkOut: {
    method: 'DELETE',
    path: '/checkins/current',
    access: 'member',
    summary: 'Check out',
    input: noInput,
    output: noContent,
  },
} satisfies RouteTable;
