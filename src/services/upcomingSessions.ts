import type { Session } from '@liftkin/domain';
import type { Api } from './api';

/** Every page, since reminders, clashes and invitations can be on any of them. */
export async function fetchUpcomingSessions(api: Api, cursor?: string): Promise<Session[]> {
  const { items, nextCursor } = await api.call('listSessions', { when: 'upcoming', cursor });

  return nextCursor ? [...items, ...(await fetchUpcomingSessions(api, nextCursor))] : items;
}
