import { cellAt, cellCentre, type DiscoverFilters } from '@liftkin/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useOnline, useServices } from '../context';
import { activeFilters, changeFilters } from '../store/filters';
import { droppingId, usePagedQuery, useRouteMutation, useRouteQuery } from './core';
import type { Whereabouts } from './device';

export const useDiscover = (chosen: DiscoverFilters) => usePagedQuery('discover', chosen);

export const useMemberProfile = (id: string) =>
  useRouteQuery('getMember', { id }, { staleTime: 0 });

export const useSkipped = () => usePagedQuery('listSkips', {});

/** Moves the member's area with each new fix. Only the centre of its cell leaves the phone. */
export function useSearchArea({ fix, fixedAt }: Whereabouts) {
  const online = useOnline();
  const focused = useIsFocused();
  const lastSent = useRef(0);
  const { mutate, isError } = useRouteMutation('setArea', { changes: ['discover', 'me'] });

  useEffect(() => {
    if (!fix || !online || !focused || fixedAt === lastSent.current) return;

    lastSent.current = fixedAt;
    mutate(cellCentre(cellAt(fix)));
  }, [fix, fixedAt, focused, mutate, online]);

  return { isError };
}

/** For an empty Discover: the filter that hides everyone, `all` if it takes several, or `none`. */
export function useFilterInTheWay(chosen: DiscoverFilters) {
  const { api } = useServices();
  const findsAnyone = async (tried: DiscoverFilters) =>
    (await api.call('discover', tried)).items.length > 0;

  return useQuery({
    queryKey: ['filterInTheWay', chosen],
    gcTime: 0,
    async queryFn() {
      const active = activeFilters(chosen);

      for (const name of active) {
        if (await findsAnyone(changeFilters(chosen, { [name]: undefined }))) return name;
      }

      return active.length > 1 && (await findsAnyone({})) ? 'all' : 'none';
    },
  });
}

export const useSkip = (onSkipped: () => void) =>
  useRouteMutation('skip', {
    changes: ['listSkips'],
    optimistic: (cache, { memberId }) => cache.update('discover', droppingId(memberId)),
    onSuccess: onSkipped,
  });

export const useUnskip = () =>
  useRouteMutation('unskip', {
    changes: ['listSkips', 'discover'],
    optimistic: (cache, { memberId }) => cache.update('listSkips', droppingId(memberId)),
  });
