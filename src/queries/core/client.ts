import { DAY, SECOND } from '@liftkin/domain';
import { QueryClient } from '@tanstack/react-query';
import { hasCode } from '../../services';
import { SAVED_ROUTES } from './persistence';
import { refetchChanged } from './refetch';

export function createQueryClient() {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND,
        refetchOnReconnect: 'always',
        retry: (failures, error) => failures < 1 && hasCode(error, 'unreachable', 'unavailable'),
        retryDelay: SECOND / 2,
      },
      // Offline, a mutation fails with the reason instead of waiting to surprise someone later.
      mutations: { networkMode: 'always' },
    },
  });

  for (const name of SAVED_ROUTES) client.setQueryDefaults([name], { gcTime: 7 * DAY });

  client.getMutationCache().subscribe(event => {
    const settled = event.type === 'updated' && ['success', 'error'].includes(event.action.type);

    if (settled) void refetchChanged(client, event.mutation.meta?.changes ?? []);
  });

  return client;
}
