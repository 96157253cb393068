import { useRouteQuery } from './core';

const NONE = { requests: 0, invitations: 0, activity: 0 };

export function useBadges() {
  return useRouteQuery('getBadges', {}).data ?? NONE;
}
