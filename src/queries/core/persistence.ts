import { DAY, ONBOARDED, type RouteName } from '@liftkin/domain';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryKey } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { z } from 'zod';
import { latestOf } from '../../services/chat/thread';
import type { KeyValueStore } from '../../services/device';
import { MEMBER_KEYS } from '../../services/memberStorage';
import { isPaged, isThread } from './keys';

/** Raise this when a saved route's answer changes shape, and older caches are discarded. */
const SHAPE_VERSION = '1';

/** Android can't read back a value over 2 MB, and a character may take three bytes. */
const MOST_CHARACTERS = 600_000;
const MOST_PAGES = 2;
const MOST_MESSAGES = 100;

/** What a cold start needs. These are kept ahead of the rest. */
const ESSENTIAL_ROUTES: RouteName[] = ['getMe', 'getHome', 'getBadges', 'listConversations'];

export const SAVED_ROUTES: RouteName[] = [
  ...ESSENTIAL_ROUTES,
  'discover',
  'getCheckIn',
  'getPackSummary',
  'getSupport',
  'listFavorites',
  'listMessages',
  'listPack',
  'listRequests',
  'listSessions',
];

type SavedQuery = PersistedClient['clientState']['queries'][number];

const isOneOf = (names: RouteName[], [route]: QueryKey) => names.some(name => name === route);

function byImportance(a: SavedQuery, b: SavedQuery) {
  const rank = ({ queryKey }: SavedQuery) => Number(isOneOf(ESSENTIAL_ROUTES, queryKey));

  return rank(b) - rank(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

function firstPages(data: unknown) {
  if (isThread(data)) return latestOf(data, MOST_MESSAGES);
  if (!isPaged(data)) return data;

  return {
    pages: data.pages.slice(0, MOST_PAGES),
    pageParams: data.pageParams.slice(0, MOST_PAGES),
  };
}

/** The last good answer, even if a later try failed, marked to be asked for again. */
function forNextLaunch(query: SavedQuery): SavedQuery {
  const data = firstPages(query.state.data);
  const noFailure = { status: 'success', error: null, fetchFailureReason: null } as const;

  return { ...query, state: { ...query.state, ...noFailure, data, isInvalidated: true } };
}

function serialize({ clientState, ...stamp }: PersistedClient) {
  const queries: SavedQuery[] = [];
  let room = MOST_CHARACTERS;

  for (const query of clientState.queries.map(forNextLaunch).sort(byImportance)) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;

    room -= size;
    queries.push(query);
  }

  return JSON.stringify({ ...stamp, clientState: { queries, mutations: [] } });
}

/** Onboarding resumes from the server's step: a saved profile could be a step behind it. */
const midOnboarding = z.object({ onboardingStep: z.number().lt(ONBOARDED) });

function isWorthSaving({ queryKey, state: { data } }: Pick<SavedQuery, 'queryKey' | 'state'>) {
  return (
    data !== undefined && isOneOf(SAVED_ROUTES, queryKey) && !midOnboarding.safeParse(data).success
  );
}

export function persistenceIn(storage: KeyValueStore) {
  return {
    persister: createAsyncStoragePersister({ storage, key: MEMBER_KEYS.cache, serialize }),
    buster: SHAPE_VERSION,
    maxAge: 30 * DAY,
    dehydrateOptions: { shouldDehydrateQuery: isWorthSaving },
  };
}
