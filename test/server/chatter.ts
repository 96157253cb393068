import { randomUUID } from 'node:crypto';
import { linesOf } from '../../src/components/chat/lines';
import { startCourier } from '../../src/services/chat/courier';
import { catchUp, withMessages } from '../../src/services/chat/thread';
import { noStorage } from '../../src/services/memberStorage';
import { createStore } from '../../src/store/createStore';
import { messageQueued, messageWritten, selectQueue } from '../../src/store/outbox';
import { everyItem } from './client';

/** One side of a conversation, run by the app's own queue, courier and catch-up, with no screen. */
export async function createChatter({ id: memberId, api }, conversationId, live) {
  const { store, flush } = createStore(noStorage, { capture: console.error });
  const conversation = await api.getConversation({ id: conversationId });
  let thread;

  async function refresh() {
    thread = await catchUp({ call: (name, input) => api[name](input) }, conversation, () => thread);
  }

  const onStored = message => (thread = withMessages(thread, [message]));
  const queued = () => selectQueue(store.getState());

  await Promise.all([flush(), refresh()]);
  live.on('message:new', onStored);

  return {
    queued,
    refresh,
    stop: startCourier({ store, live, onStored }),

    say(body) {
      const id = randomUUID();
      store.dispatch(
        messageQueued({ id, conversationId, body, queuedAt: new Date().toISOString() }),
      );
      store.dispatch(messageWritten(id));
    },

    /** The bubbles from the top, after scrolling all the way back. */
    async shown() {
      const older = await everyItem(api.listMessages, {
        id: conversationId,
        before: thread.hasOlder ? thread.messages.at(-1).seq : 0,
      });
      const { messages } = withMessages(thread, older);

      return linesOf({ me: { id: memberId }, people: [], messages, queued: queued(), unread: {} })
        .map(({ body }) => body)
        .reverse();
    },
  };
}
