import type { DiscoverFilters } from '@liftkin/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const FILTER_NAMES = ['goal', 'level', 'band', 'sharedTimes', 'helpsBeginners'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

export function activeFilters(chosen: DiscoverFilters): FilterName[] {
  return FILTER_NAMES.filter(name => [chosen[name]].flat().some(Boolean));
}

/** Leaves out the filters that are open, so that equal choices are equal objects. */
export function changeFilters(chosen: DiscoverFilters, change: DiscoverFilters): DiscoverFilters {
  const merged = { ...chosen, ...change };

  return Object.fromEntries(activeFilters(merged).map(name => [name, merged[name]]));
}

const initialState: DiscoverFilters = {};

export const filters = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged: (chosen, { payload }: PayloadAction<DiscoverFilters>) =>
      changeFilters(chosen, payload),
    filtersCleared: () => initialState,
  },
});

export const { filtersChanged, filtersCleared } = filters.actions;
