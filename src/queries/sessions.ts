import {
  isOver,
  MINUTE,
  sessionStage,
  type Input,
  type Reply,
  type Session,
} from '@liftkin/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useMember, useServices } from '../context';
import { fetchUpcomingSessions } from '../services/upcomingSessions';
import { useNow } from '../utils';
import {
  itemsOf,
  pagedKey,
  useAction,
  usePagedQuery,
  useRouteMutation,
  useRouteQuery,
  type Cache,
} from './core';

const CHANGES = ['sessions', 'chats', 'notifications'] as const;

/** All of them, as one page. */
export function useUpcomingSessions() {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: pagedKey('listSessions', { when: 'upcoming' }),
    queryFn: async () => ({ items: await fetchUpcomingSessions(api), nextCursor: null }),
    initialPageParam: '',
    getNextPageParam: () => null,
  });
}

export const usePastSessions = () => usePagedQuery('listSessions', { when: 'past' });

/** The sessions that the member may still turn up to, soonest first. */
export function usePlans() {
  const sessions = itemsOf(useUpcomingSessions().data);
  const now = useNow(MINUTE);

  return sessions.filter(each => each.myReply !== 'declined' && !isOver(sessionStage(each, now)));
}

/** The soonest session that neither of the two has turned down. */
export function useNextSessionWith(memberId: string | undefined) {
  return usePlans().find(({ host, invites }) =>
    [host, ...invites].some(each => each && each.userId === memberId && each.reply !== 'declined'),
  );
}

/** An upcoming session opens at once, offline too, from its copy in the list. */
export function useSession(id: string) {
  const listed = itemsOf(useUpcomingSessions().data).find(session => session.id === id);

  return useRouteQuery('getSession', { id }, { initialData: listed, staleTime: 0, gcTime: 0 });
}

/** For a form, which shows any refusal itself. */
const SAVING = {
  changes: CHANGES,
  quiet: true,
  onSuccess: (session: Session, _input: unknown, cache: Cache) =>
    cache.set('getSession', { id: session.id }, session),
};

/** Every try carries the same id, so that a retry after a lost answer makes no second session. */
export function useCreateSession(id: string) {
  const { api } = useServices();
  const tries = useRef(0);

  return useAction(async (fields: Input<'createSession'>) => {
    const isRetry = tries.current++ > 0;
    const session = await api.call('createSession', { ...fields, id });
    if (!isRetry) return session;

    // The session may be an earlier try's, from before the form was edited.
    await api.call('updateSession', { ...fields, id });
    return api.call('inviteToSession', { ...fields, id });
  }, SAVING);
}

export const useUpdateSession = () => useRouteMutation('updateSession', SAVING);

export const useInviteToSession = () => useRouteMutation('inviteToSession', SAVING);

export const useCancelSession = () => useRouteMutation('cancelSession', SAVING);

export const useLeaveSession = () =>
  useRouteMutation('leaveSession', { changes: CHANGES, quiet: true });

function withReply(session: Session, memberId: string, reply: Reply): Session {
  const invites = session.invites.map(each =>
    each.userId === memberId ? { ...each, reply } : each,
  );

  return { ...session, invites, myReply: reply };
}

export function useReplyToSession() {
  const me = useMember();

  return useRouteMutation('replyToSession', {
    changes: CHANGES,
    optimistic(cache, { id, reply }) {
      const answer = (each: Session) => (each.id === id ? withReply(each, me.id, reply) : each);

      cache.update('getSession', answer);
      cache.update('listSessions', page => ({ ...page, items: page.items.map(answer) }));
    },
  });
}
