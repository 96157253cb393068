import type { Input, Output, RouteName } from '@liftkin/domain';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isPaged, routeKey } from './keys';
import { refetchChanged } from './refetch';
import type { Change } from './topics';

type Edit<Name extends RouteName> = (answer: Output<Name>, input: Input<Name>) => Output<Name>;

/** The query cache, by route. */
export interface Cache {
  get<Name extends RouteName>(name: Name, input: Input<Name>): Output<Name> | undefined;
  set<Name extends RouteName>(name: Name, input: Input<Name>, answer: Output<Name>): void;
  /** Edits every answer that is held for a route, and each page of a paged one. */
  update<Name extends RouteName>(name: Name, edit: Edit<Name>): void;
  refetch(...changes: Change[]): Promise<void>;
}

/** `onEdit` is handed a way to undo each update. */
export function createCache(client: QueryClient, onEdit?: (undo: () => void) => void): Cache {
  function update<Name extends RouteName>(name: Name, edit: Edit<Name>) {
    for (const { queryKey, state } of client.getQueryCache().findAll({ queryKey: [name] })) {
      const { data, dataUpdatedAt, isInvalidated } = state;
      if (data === undefined) continue;

      // An answer on its way would overwrite an optimistic update.
      if (onEdit) void client.cancelQueries({ queryKey, exact: true });

      const apply = (answer: unknown) => edit(answer as Output<Name>, queryKey[1] as Input<Name>);

      // An edit makes the rest of an answer no fresher than it was.
      const write = (next: unknown) => {
        client.setQueryData(queryKey, next, { updatedAt: dataUpdatedAt });
        if (isInvalidated) client.getQueryCache().find({ queryKey })?.invalidate();
      };

      write(isPaged(data) ? { ...data, pages: data.pages.map(apply) } : apply(data));
      onEdit?.(() => write(data));
    }
  }

  return {
    get: (name, input) => client.getQueryData(routeKey(name, input)),
    set: (name, input, answer) => client.setQueryData<unknown>(routeKey(name, input), answer),
    update,
    refetch: (...changes) => refetchChanged(client, changes),
  };
}

export function useCache(): Cache {
  const client = useQueryClient();

  return useMemo(() => createCache(client), [client]);
}
