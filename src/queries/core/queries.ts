import type { Input, Output, Page, RouteName } from '@liftkin/domain';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useServices } from '../../context';
import { pagedKey, routeKey } from './keys';

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>;

export function useRouteQuery<Name extends RouteName>(
  name: Name,
  input: Input<Name>,
  options?: Options<Output<Name>>,
) {
  const { api } = useServices();

  return useQuery<Output<Name>>({
    queryKey: routeKey(name, input),
    queryFn: () => api.call(name, input),
    ...options,
  });
}

type PagedRoute = {
  [Name in RouteName]: Output<Name> extends Page<unknown> ? Name : never;
}[RouteName];

interface PagedOptions {
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
  /** Goes on showing the last input's list while the new one loads. */
  keepPrevious?: boolean;
}

export function usePagedQuery<Name extends PagedRoute>(
  name: Name,
  input: Input<Name>,
  { keepPrevious, ...options }: PagedOptions = {},
) {
  const { api } = useServices();

  return useInfiniteQuery({
    queryKey: pagedKey(name, input),
    queryFn: ({ pageParam }) => api.call(name, pageParam ? { ...input, cursor: pageParam } : input),
    initialPageParam: '',
    getNextPageParam: (page: Output<Name>) => (page as Page<unknown>).nextCursor,
    placeholderData: keepPrevious ? previous => previous : undefined,
    ...options,
  });
}

/** The items of every page that has loaded. */
export function itemsOf<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

/** An edit for `cache.update` that takes the matching items out of a list. */
export function dropping<Item>(isGone: (item: Item) => boolean) {
  return <List extends Page<Item>>(list: List): List => ({
    ...list,
    items: list.items.filter(item => !isGone(item)),
  });
}

export const droppingId = (id: string) => dropping<{ id: string }>(item => item.id === id);
