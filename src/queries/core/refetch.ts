import type { Query, QueryClient } from '@tanstack/react-query';
import { routesAlteredBy, type Change } from './topics';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: { changes: readonly Change[] };
  }
}

/**
 * Asks again for whatever the changes can alter. A route that a mutation under way will alter is
 * left for that mutation to refetch, since an answer now would undo its optimistic update.
 */
export async function refetchChanged(client: QueryClient, changes: readonly Change[]) {
  const underWay = client.getMutationCache().findAll({ status: 'pending' });
  const later = routesAlteredBy(underWay.flatMap(mutation => mutation.meta?.changes ?? []));
  const names = routesAlteredBy(changes).filter(name => !later.includes(name));

  const predicate = ({ queryKey }: Query) => names.some(name => name === queryKey[0]);

  // An answer already on its way may be older than the change.
  await client.cancelQueries({ predicate, type: 'active' });
  await client.invalidateQueries({ predicate });
}
