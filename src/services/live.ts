import {
  refusal,
  type Ack,
  type ClientEvent,
  type EventInput,
  type EventResult,
  type ServerEvents,
} from '@liftkin/domain';
import { io, type Socket } from 'socket.io-client';
import { ApiError, unanswered } from './ApiError';
import { backoffMs } from './backoff';
import { TIMEOUT_MS } from './http';
import type { Reachability } from './reachability';
import { createSignal, type Signal } from './signal';
import type { SignIn } from './signIn';

/** The socket to our server. */
export interface Live {
  connected: Signal<boolean>;
  /** Connects, and keeps reconnecting, until the returned function is called. */
  open(signIn: SignIn): () => void;
  /** Resolves with the ack, or fails with an `ApiError`. Nothing is buffered while disconnected. */
  emit<Name extends ClientEvent>(name: Name, input: EventInput<Name>): Promise<EventResult<Name>>;
  /** The handler outlasts reconnections. Returns a function that removes it. */
  on<Name extends keyof ServerEvents>(name: Name, handler: ServerEvents[Name]): () => void;
}

interface Subscription {
  name: string;
  handler(payload: unknown): void;
}

export function createLive(apiUrl: string, online: Reachability): Live {
  const connected = createSignal(false);
  const subscriptions = new Set<Subscription>();
  let current: Socket | undefined;

  function deliver(event: string, payload: unknown) {
    for (const { name, handler } of [...subscriptions]) {
      if (name === event) handler(payload);
    }
  }

  function open(signIn: SignIn) {
    let token = signIn.accessToken();
    let failures = 0;
    let nextTry: ReturnType<typeof setTimeout> | undefined;

    // Socket.IO never retries after a refusal, so every kind of retry is made here instead.
    const socket = io(apiUrl, {
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
      timeout: TIMEOUT_MS,
      auth: send => {
        token = signIn.accessToken();
        send({ token });
      },
    });

    function retry() {
      if (current !== socket || signIn.ended.aborted) return;

      clearTimeout(nextTry);
      nextTry = setTimeout(() => socket.connect(), backoffMs(failures++));
    }

    function onLost() {
      connected.set(false);
      online.check();
      retry();
    }

    function onRefused(error: Error & { data?: unknown }) {
      const body = refusal.safeParse(error.data);
      if (!body.success) return onLost();

      signIn.recover(new ApiError(body.data), token).then(retry, retry);
    }

    socket.on('connect', () => {
      failures = 0;
      connected.set(true);
    });
    socket.on('connect_error', onRefused);
    socket.on('disconnect', onLost);
    socket.onAny(deliver);
    current = socket;

    return () => {
      current = undefined;
      clearTimeout(nextTry);
      socket.off().offAny().disconnect();
      connected.set(false);
    };
  }

  async function emit<Name extends ClientEvent>(name: Name, input: EventInput<Name>) {
    if (!current?.connected) throw unanswered('unreachable');

    const ack: Ack<Name> = await current
      .timeout(TIMEOUT_MS)
      .emitWithAck<string>(name, input)
      .catch(() => Promise.reject(unanswered('timeout')));

    if (!ack.ok) throw new ApiError(ack.error);

    return ack;
  }

  return {
    connected,
    open,
    emit,

    on(name, handler) {
      const subscription = { name, handler };
      subscriptions.add(subscription);

      return () => {
        subscriptions.delete(subscription);
      };
    },
  };
}
