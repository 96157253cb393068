import type { DiscoverFilters } from '@liftkin/domain';
import { useAppDispatch, useAppSelector } from '../../store';
import { activeFilters, filtersChanged, filtersCleared } from '../../store/filters';

export function useFilters() {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(state => state.filters);

  return {
    chosen,
    active: activeFilters(chosen),
    change: (change: DiscoverFilters) => dispatch(filtersChanged(change)),
    clear: () => dispatch(filtersCleared()),
  };
}
