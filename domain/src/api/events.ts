import { z } from 'zod';
import { messageBody, seq, type Message } from './chat';
import { id } from './fields';
import type { RefusalBody } from './refusals';

/** What a `changed` event can name. It carries no data: the app asks again through the routes. */
export type Topic = 'me' | 'people' | 'pack' | 'gyms' | 'chats' | 'sessions' | 'notifications';

export const MOST_WATCHED = 200;

const progress = z.object({ conversationId: id, seq });

const inputs = {
  'message:send': z.object({ id, conversationId: id, body: messageBody }),
  'message:delivered': progress,
  'message:read': progress,
  /** The gyms and members on screen, to hear `changed` about. Replaces the earlier set. */
  watch: z.object({ ids: z.array(id).max(MOST_WATCHED) }),
};

export type ClientEvent = keyof typeof inputs;
export type EventInput<Name extends ClientEvent> = z.output<(typeof inputs)[Name]>;

/** What the app may emit. */
export const clientEvents: { [Name in ClientEvent]: z.ZodType<EventInput<Name>> } = inputs;

export type EventResult<Name extends ClientEvent> = Name extends 'message:send'
  ? { message: Message }
  : object;

export type Ack<Name extends ClientEvent> =
  ({ ok: true } & EventResult<Name>) | { ok: false; error: RefusalBody };

export interface Receipt {
  conversationId: string;
  userId: string;
  seq: number;
}

/** What the server emits. Messages and receipts also go to their author's other devices. */
export interface ServerEvents {
  'message:new': (message: Message) => void;
  'message:delivered': (receipt: Receipt) => void;
  'message:read': (receipt: Receipt) => void;
  changed: (change: { topics: Topic[] }) => void;
}
