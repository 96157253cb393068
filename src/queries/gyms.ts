import { judgeCheckIn, type Gym } from '@liftkin/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useServices } from '../context';
import { t } from '../i18n';
import type { Fix } from '../services/device';
import { useDebounced } from '../utils';
import { useAction, usePagedQuery, useRouteQuery } from './core';
import { useRequireFix } from './device';

const positionOf = (fix: Fix | undefined) => fix && { lat: fix.lat, lng: fix.lng };

/** By name, by distance or both. With neither, it waits. */
export function useGymSearch(name: string, from: Fix | undefined) {
  const q = useDebounced(name.trim()) || undefined;

  return usePagedQuery(
    'searchGyms',
    { q, ...positionOf(from) },
    { enabled: Boolean(q || from), keepPrevious: Boolean(q || from) },
  );
}

export const useGym = (id: string, from?: Fix) =>
  useRouteQuery(
    'getGym',
    { id, ...positionOf(from) },
    { placeholderData: keepPreviousData, staleTime: 0 },
  );

export const useGymMembers = (id: string) =>
  usePagedQuery('listGymMembers', { id }, { staleTime: 0 });

/** Led by the gyms that these packmates have saved too. */
export const useFavorites = (sharedWith: readonly string[]) =>
  useRouteQuery('listFavorites', { sharedWith }, { placeholderData: keepPreviousData });

export function useSetFavorite(gymId: string) {
  const { api } = useServices();

  return useAction(
    (favorite: boolean) => api.call(favorite ? 'addFavorite' : 'removeFavorite', { gymId }),
    {
      changes: ['gyms', 'discover'],
      optimistic(cache, favorite) {
        const mark = (gym: Gym) => (gym.id === gymId ? { ...gym, favorite } : gym);

        cache.update('getGym', mark);
        cache.update('searchGyms', page => ({ ...page, items: page.items.map(mark) }));
      },
    },
  );
}

/** Pins a gym where the phone is, and checks in there. */
export function useAddGym() {
  const { api } = useServices();
  const requireFix = useRequireFix();

  async function add(fields: Pick<Gym, 'name' | 'addressText'>) {
    const fix = await requireFix();
    if (judgeCheckIn(0, fix.accuracyM) === 'vague') throw new Error(t('gyms.add.vague'));

    const gym = await api.call('addGym', { ...fields, lat: fix.lat, lng: fix.lng });
    await api.call('checkIn', { gymId: gym.id, ...fix });

    return gym;
  }

  return useAction(add, { changes: ['gyms', 'discover'], quiet: true });
}
