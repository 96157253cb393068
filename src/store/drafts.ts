import { createSlice } from '@reduxjs/toolkit';

/** Unsent text, by conversation. */
const initialState: Record<string, string> = {};

export const drafts = createSlice({ name: 'drafts', initialState, reducers: {} });
