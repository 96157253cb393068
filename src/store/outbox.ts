import type { EventInput } from '@liftkin/domain';
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface QueuedMessage extends EventInput<'message:send'> {
  queuedAt: string;
  /** Why the server said no. The message then waits for the member, and holds nothing up. */
  refusal?: string;
}

const initialState: { messages: QueuedMessage[] } = { messages: [] };

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** A message that is queued again, after a refusal, goes to the back. */
    messageQueued(state, { payload }: PayloadAction<QueuedMessage>) {
      state.messages = [
        ...state.messages.filter(({ id }) => id !== payload.id),
        { ...payload, refusal: undefined },
      ];
    },
    messageRefused(state, { payload }: PayloadAction<{ id: string; refusal: string }>) {
      state.messages = state.messages.map(each =>
        each.id === payload.id ? { ...each, ...payload } : each,
      );
    },
    messageRemoved(state, { payload: removedId }: PayloadAction<string>) {
      state.messages = state.messages.filter(({ id }) => id !== removedId);
    },
  },
  selectors: { selectUnsentCount: ({ messages }) => messages.length },
});

export const { messageQueued, messageRefused, messageRemoved } = outbox.actions;
export const { selectUnsentCount } = outbox.selectors;

/** The ids of queued messages that have yet to reach the disk. This slice itself never does. */
export const unwritten = createSlice({
  name: 'unwritten',
  initialState: [] as string[],
  reducers: {
    messageWritten: (ids, { payload }: PayloadAction<string>) => ids.filter(id => id !== payload),
  },
  extraReducers: on => on.addCase(messageQueued, (ids, { payload }) => [...ids, payload.id]),
});

export const { messageWritten } = unwritten.actions;

/** A message counts as queued, to be shown and sent, only once it would survive a crash. */
export const selectQueue = createSelector(
  [outbox.selectSlice, unwritten.selectSlice],
  ({ messages }, ids) => messages.filter(({ id }) => !ids.includes(id)),
);
