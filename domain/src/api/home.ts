import { z } from 'zod';
import { person } from './cards';
import { checkIn, gymLabel } from './gyms';
import { packRequest } from './packs';
import { noInput, type RouteTable } from './route';
import { session } from './sessions';

const firstSteps = z.object({
  savedGym: z.boolean(),
  sentRequest: z.boolean(),
  saidHello: z.boolean(),
  checkedIn: z.boolean(),
  plannedSession: z.boolean(),
});
export type FirstSteps = z.output<typeof firstSteps>;

/** `others`, `sessions` and `requests` hold only the first few. */
const home = z.object({
  checkIn: checkIn.extend({ others: z.array(person), othersCount: z.number() }).nullable(),
  favorites: z.array(gymLabel),
  sessions: z.array(session),
  requests: z.array(packRequest),
  requestCount: z.number(),
  firstSteps,
});
export type Home = z.output<typeof home>;

export const homeRoutes = {
  getHome: {
    method: 'GET',
    path: '/home',
    access: 'member',
    summary: 'Everything on Home but the match cards',
    input: noInput,
    output: home,
  },
  getBadges: {
    method: 'GET',
    path: '/badges',
    access: 'member',
    summary: 'Counts of incoming requests, unanswered invitations and unseen notifications',
    input: noInput,
    output: z.object({ requests: z.number(), invitations: z.number(), activity: z.number() }),
  },
} satisfies RouteTable;
