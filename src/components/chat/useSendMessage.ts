import { useServices } from '../../context';
import { useAppDispatch, useFlushStore } from '../../store';
import { messageQueued, messageRefused, messageWritten } from '../../store/outbox';
import { errorMessage } from '../../utils';

/** Gives a function that queues a new message or, given its id, a refused one again. */
export function useSendMessage(conversationId: string) {
  const { randomId } = useServices();
  const dispatch = useAppDispatch();
  const flush = useFlushStore();

  return async (body: string, id = randomId()) => {
    dispatch(messageQueued({ id, conversationId, body, queuedAt: new Date().toISOString() }));
    await flush().catch(error => dispatch(messageRefused({ id, refusal: errorMessage(error) })));
    dispatch(messageWritten(id));
  };
}
