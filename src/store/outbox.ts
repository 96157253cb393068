import type { EventInput } from '@liftkin/domain';
import { createSlice } from '@reduxjs/toolkit';

interface Outbox {
  messages: EventInput<'message:send'>[];
}

const initialState: Outbox = { messages: [] };

export const outbox = createSlice({
  name: 'outbox',
  initialState,
  reducers: {},
  selectors: { selectUnsentCount: ({ messages }) => messages.length },
});

export const { selectUnsentCount } = outbox.selectors;
