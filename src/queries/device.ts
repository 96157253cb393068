import { MINUTE } from '@liftkin/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../context';
import { t } from '../i18n';
import type { Fix, Precision } from '../services/device';

/** These ask the phone, not the server, so they work offline. */
const ON_THE_PHONE = { networkMode: 'always' } as const;

const POSITION = { ...ON_THE_PHONE, queryKey: ['position'] };

/** Read again on each return to the app, since it may have been changed in Settings. */
export function usePermission(of: 'location' | 'notifier') {
  const service = useServices()[of];

  return useQuery({
    ...ON_THE_PHONE,
    queryKey: ['permission', of],
    queryFn: () => service.permission(),
    staleTime: 0,
  });
}

/** Gives a function that takes one fresh position, prompting if need be. */
function useLocate() {
  const { location } = useServices();
  const permission = usePermission('location');
  const client = useQueryClient();

  return async (precision: Precision) => {
    const result = await location.locate(precision);

    // Any fix will do for the distances that are on screen.
    if (result.status === 'found') client.setQueryData(POSITION.queryKey, result);
    await permission.refetch();

    return result;
  };
}

/** The same at full precision, failing with a message to show if there is no position. */
export function useRequireFix() {
  const locate = useLocate();

  return async () => {
    const result = await locate('precise');
    if (result.status !== 'found') throw new Error(t(`location.problems.${result.status}`));

    return result.fix;
  };
}

export interface Whereabouts {
  status: 'unasked' | 'denied' | 'locating' | 'no_fix' | 'found';
  fix?: Fix;
  fixedAt: number;
  locate(): void;
}

/**
 * Where the phone is while a screen is open. Only `locate` asks for `precision`: by itself this
 * takes what any grant allows, and so never prompts.
 */
export function useWhereabouts(precision: Precision): Whereabouts {
  const permission = usePermission('location').data;
  const locate = useLocate();
  const client = useQueryClient();
  const focused = useIsFocused();
  const { data, dataUpdatedAt, isFetching } = useQuery({
    ...POSITION,
    queryFn: () => locate('approximate'),
    enabled: permission === 'granted' && focused,
    staleTime: ({ state }) => (state.data?.status === 'found' ? MINUTE : 0),
  });
  const rest = {
    fixedAt: dataUpdatedAt,
    locate: () =>
      client.prefetchQuery({ ...POSITION, queryFn: () => locate(precision), staleTime: 0 }),
  };

  if (permission === 'denied') return { ...rest, status: 'denied' };
  if (data?.status === 'found') return { ...rest, ...data };
  if (isFetching) return { ...rest, status: 'locating' };

  return { ...rest, status: permission === 'unasked' ? permission : (data?.status ?? 'locating') };
}
