import { SECOND, type CheckIn } from '@liftkin/domain';
import { useEffect, useState } from 'react';
import { useServices } from '../context';
import { useAction, useRouteMutation, useRouteQuery } from './core';
import { useRequireFix } from './device';

/** A check-in with the moment at which it ends on this phone's clock, right or wrong. */
export type Timed<Shape extends CheckIn> = Shape & { deadline: number };

/** Times a check-in by the server's clock, and drops it when it runs out, even offline. */
export function useTimedCheckIn<Shape extends CheckIn>(
  checkIn: Shape | null | undefined,
  receivedAt: number,
): Timed<Shape> | undefined {
  const [, redraw] = useState(0);
  const deadline = checkIn
    ? receivedAt + Date.parse(checkIn.endsAt) - Date.parse(checkIn.serverTime)
    : 0;

  useEffect(() => {
    if (deadline <= Date.now()) return;

    const timer = setTimeout(() => redraw(deadline), deadline - Date.now() + SECOND);
    return () => clearTimeout(timer);
  }, [deadline]);

  return checkIn && deadline > Date.now() ? { ...checkIn, deadline } : undefined;
}

export function useCurrentCheckIn() {
  const { data, dataUpdatedAt } = useRouteQuery('getCheckIn', {});

  return useTimedCheckIn(data?.current, dataUpdatedAt);
}

/** Takes a gym's id, and always a fresh position. */
export function useCheckIn(options?: { quiet: boolean }) {
  const { api, haptics } = useServices();
  const requireFix = useRequireFix();

  return useAction(
    async (gymId: string) => api.call('checkIn', { gymId, ...(await requireFix()) }),
    {
      ...options,
      changes: ['gyms', 'discover'],
      onSuccess(current, _gymId, cache) {
        cache.set('getCheckIn', {}, { current });
        haptics.success();
      },
    },
  );
}

export const useCheckOut = () =>
  useRouteMutation('checkOut', {
    changes: ['gyms', 'discover'],
    optimistic(cache) {
      cache.update('getCheckIn', () => ({ current: null }));
      cache.update('getHome', home => ({ ...home, checkIn: null }));
    },
  });

export const useSetCheckInStatus = () =>
  useRouteMutation('setCheckInStatus', {
    changes: ['getCheckIn', 'getHome'],
    optimistic: (cache, { status }) =>
      cache.update('getCheckIn', ({ current }) => ({ current: current && { ...current, status } })),
  });
