import type { Message } from '@liftkin/domain';
import type { AppStore } from '../../store';
import {
  messageRefused,
  messageRemoved,
  selectQueue,
  type QueuedMessage,
} from '../../store/outbox';
import { stopAll } from '../../utils/tasks';
import { errorMessage } from '../../utils/text';
import { isOutage } from '../ApiError';
import { backOff } from '../backoff';
import type { Live } from '../live';

interface Parts {
  store: AppStore;
  live: Pick<Live, 'connected' | 'emit'>;
  onStored(message: Message): void;
}

/** Sends the queue, one message at a time in each conversation, until the returned function is called. */
export function startCourier({ store, live, onStored }: Parts) {
  const underWay = new Set<string>();
  let stopped = false;

  const waiting = () =>
    live.connected.get() && !stopped
      ? selectQueue(store.getState()).filter(({ refusal }) => !refusal)
      : [];

  /** Says whether the server gave its verdict. Without one, the same id is sent again. */
  async function send({ id, conversationId, body }: QueuedMessage) {
    try {
      const { message } = await live.emit('message:send', { id, conversationId, body });
      onStored(message);
      store.dispatch(messageRemoved(id));
    } catch (error) {
      if (isOutage(error)) return false;
      store.dispatch(messageRefused({ id, refusal: errorMessage(error) }));
    }

    return true;
  }

  async function drain(conversationId: string) {
    const next = () => waiting().find(message => message.conversationId === conversationId);
    let failures = 0;

    underWay.add(conversationId);
    for (let message = next(); message; message = next()) {
      failures = (await send(message)) ? 0 : failures + 1;
      if (failures > 0) await backOff(failures - 1);
    }
    underWay.delete(conversationId);
  }

  function wake() {
    for (const { conversationId } of waiting()) {
      if (!underWay.has(conversationId)) void drain(conversationId);
    }
  }

  wake();

  return stopAll(store.subscribe(wake), live.connected.subscribe(wake), () => (stopped = true));
}
