import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Unsent text, by conversation. */
const initialState: Record<string, string> = {};

export const drafts = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftEdited(texts, { payload }: PayloadAction<{ conversationId: string; text: string }>) {
      texts[payload.conversationId] = payload.text;
    },
  },
});

export const { draftEdited } = drafts.actions;
