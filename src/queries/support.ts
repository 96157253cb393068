import { useRouteQuery } from './core';

export function useSupportEmail() {
  return useRouteQuery('getSupport', {}).data?.email;
}
