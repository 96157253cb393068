import type { Input, Output, RouteName } from '@liftkin/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useToast } from '../../components/ui';
import { useServices } from '../../context';
import { unanswered } from '../../services/ApiError';
import { createCache, type Cache } from './cache';
import type { Change } from './topics';

interface Options<Variables, Result> {
  /** What to ask for again afterwards, whether it worked or not. */
  changes?: readonly Change[];
  /** Shows the result at once. Its `cache.update` calls are undone if the server refuses. */
  optimistic?: (cache: Cache, variables: Variables) => void;
  /** Unlike a callback given to `mutate`, these two run even if the component has gone. */
  onSuccess?: (result: Result, variables: Variables, cache: Cache) => unknown;
  onError?: (error: Error, variables: Variables) => void;
  /** No toast: the caller shows the failure, as a form does. */
  quiet?: boolean;
}

/** A mutation of several steps, or whose variables are not one route's input. */
export function useAction<Result, Variables = void>(
  run: (variables: Variables) => Promise<Result>,
  { changes = [], optimistic, onSuccess, onError, quiet }: Options<Variables, Result> = {},
) {
  const { online } = useServices();
  const client = useQueryClient();
  const toast = useToast();

  function showAtOnce(variables: Variables) {
    const undos: (() => void)[] = [];
    const fetching = client.getQueryCache().findAll({ fetchStatus: 'fetching' });
    const undoable = createCache(client, undo => undos.unshift(undo));
    optimistic?.(undoable, variables);

    return { undos, interrupted: fetching.filter(({ state }) => state.fetchStatus === 'idle') };
  }

  return useMutation({
    meta: { changes },
    mutationFn: (variables: Variables) =>
      online.get() ? run(variables) : Promise.reject(unanswered('unreachable')),
    onMutate: showAtOnce,
    onSuccess: (result, variables) => onSuccess?.(result, variables, createCache(client)),
    onError(error, variables, shown) {
      shown?.undos.forEach(undo => undo());
      if (!quiet) toast.error(error);
      onError?.(error, variables);
    },
    onSettled(_result, _error, _variables, shown) {
      for (const { queryKey } of shown?.interrupted ?? []) {
        void client.invalidateQueries({ queryKey, exact: true });
      }
    },
  });
}

export function useRouteMutation<Name extends RouteName>(
  name: Name,
  options?: Options<Input<Name>, Output<Name>>,
) {
  const { api } = useServices();

  return useAction((input: Input<Name>) => api.call(name, input), options);
}
