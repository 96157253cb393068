import type { InboxItem } from '@liftkin/domain';
import { useEffect } from 'react';
import { useForeground, useOnline } from '../context';
import { usePagedQuery, useRouteMutation, useRouteQuery } from './core';

export const useActivity = () => usePagedQuery('listNotifications', {}, { staleTime: 0 });

export const useUnseen = () =>
  useRouteQuery('listNotifications', { unseen: true }).data?.items ?? [];

/** Marks notifications as seen for as long as the app is in front of the member. */
export function useMarkSeen(items: readonly InboxItem[]) {
  const { mutate } = useRouteMutation('markNotificationsSeen', {
    changes: ['notifications'],
    quiet: true,
  });
  const online = useOnline();
  const foreground = useForeground();
  const ids = items
    .filter(({ seen }) => !seen)
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (ids && online && foreground) mutate({ ids: ids.split(',') });
  }, [foreground, ids, mutate, online]);
}
