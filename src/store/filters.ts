import type { DiscoverFilters } from '@liftkin/domain';
import { createSlice } from '@reduxjs/toolkit';

const initialState: DiscoverFilters = {};

export const filters = createSlice({ name: 'filters', initialState, reducers: {} });
