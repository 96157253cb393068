import { createSlice } from '@reduxjs/toolkit';

/** Questions that the app asks only once. */
export const prompts = createSlice({
  name: 'prompts',
  initialState: { notificationsOffered: false },
  reducers: {
    notificationsOffered: asked => ({ ...asked, notificationsOffered: true }),
  },
});

export const { notificationsOffered } = prompts.actions;
