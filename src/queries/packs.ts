import type { Card, Input, PackRequest, Relation, RelationAction } from '@liftkin/domain';
import { useServices } from '../context';
import { dropping, droppingId, useAction, usePagedQuery, useRouteQuery, type Cache } from './core';

export const usePack = () => usePagedQuery('listPack', {});

export const usePackSummary = () => useRouteQuery('getPackSummary', {}).data;

export const useRequests = (box: Input<'listRequests'>['box']) =>
  usePagedQuery('listRequests', { box });

const ANSWERS = {
  accept: 'acceptRequest',
  decline: 'declineRequest',
  cancel: 'cancelRequest',
} as const;

function setRelation(cache: Cache, memberId: string, relation: Relation) {
  const edit = <Shown extends Card>(card: Shown) =>
    card.id === memberId ? { ...card, relation } : card;

  cache.update('getMember', edit);
  cache.update('lookUpPackCode', edit);
  cache.update('listGymMembers', page => ({ ...page, items: page.items.map(edit) }));
}

/** Each of these lists holds the people in one state, so any action takes a person out of it. */
function dropFromLists(cache: Cache, memberId: string) {
  const isTheirs = ({ member }: PackRequest) => member.id === memberId;

  cache.update('discover', droppingId(memberId));
  cache.update('listPack', droppingId(memberId));
  cache.update('listRequests', dropping(isTheirs));
  cache.update('getHome', home => ({
    ...home,
    requests: home.requests.filter(request => !isTheirs(request)),
  }));
}

interface Options {
  /** The pack code by which the member was found. */
  code?: string;
  onLinked(): void;
  onChanged(action: Exclude<RelationAction, 'accept'>): void;
}

export function useChangeRelation({ id, relation }: Card, { code, onLinked, onChanged }: Options) {
  const { api } = useServices();

  async function act(action: RelationAction) {
    if (action === 'send') return api.call('sendRequest', { toId: id, code });
    if (action === 'remove') await api.call('removePackmate', { memberId: id });
    else if ('requestId' in relation) return api.call(ANSWERS[action], { id: relation.requestId });

    return undefined;
  }

  return useAction(act, {
    changes: ['pack', 'chats', 'sessions'],
    optimistic: cache => dropFromLists(cache, id),
    onSuccess(request, action, cache) {
      // Even a first request is accepted at once, if one of theirs crossed with it.
      if (request?.status === 'accepted') return onLinked();

      const isPending = request?.status === 'pending';
      setRelation(
        cache,
        id,
        isPending ? { state: 'outgoing', requestId: request.id } : { state: 'none' },
      );
      if (!isPending) void cache.refetch('discover');
      if (action !== 'accept') onChanged(action);
    },
  });
}
