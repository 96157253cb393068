import type { RouteName, Topic } from '@liftkin/domain';

const GYMS: RouteName[] = ['searchGyms', 'getGym', 'listGymMembers', 'listFavorites', 'getHome'];
const PACK: RouteName[] = ['listPack', 'listRequests', 'getPackSummary', 'getBadges', 'getHome'];
const SESSIONS: RouteName[] = ['listSessions', 'getSession', 'getBadges', 'getHome'];
const CHATS: RouteName[] = ['listConversations', 'getConversation'];

/** The routes whose answers each kind of change can alter. */
const ROUTES_BY_TOPIC: Record<Topic, RouteName[]> = {
  me: ['getMe'],
  people: [
    ...GYMS,
    ...PACK,
    ...SESSIONS,
    ...CHATS,
    'discover',
    'getMember',
    'listSkips',
    'listBlocks',
    'listNotifications',
  ],
  // Not `discover`: a card that is already loaded stays when its person sends a request.
  pack: [...PACK, 'getMember', 'listGymMembers', 'getPackCode', 'lookUpPackCode'],
  gyms: [...GYMS, 'getCheckIn', 'getMember'],
  chats: CHATS,
  sessions: SESSIONS,
  notifications: ['listNotifications', 'getBadges'],
};

export const TOPICS = Object.keys(ROUTES_BY_TOPIC) as Topic[];

/** What has changed: a whole topic, or the answer of one route. */
export type Change = Topic | RouteName;

const isTopic = (change: Change): change is Topic => change in ROUTES_BY_TOPIC;

export function routesAlteredBy(changes: readonly Change[]): RouteName[] {
  return changes.flatMap(change => (isTopic(change) ? ROUTES_BY_TOPIC[change] : [change]));
}
