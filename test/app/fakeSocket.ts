import { EventEmitter } from 'node:events';
import { clientEvents } from '@liftkin/domain';
import { act } from '@testing-library/react-native';
import { unanswered } from '../../src/services/ApiError';
import { createSignal } from '../../src/services/signal';
import { conforming } from './fakeServer';

/** An in-process emitter with the socket's events. An ack is a function of the event's input. */
export function createFakeSocket(initialAcks = {}) {
  const acks = { ...initialAcks };
  const emitter = new EventEmitter();
  const connected = createSignal(false);
  const received = [];
  let wanted = false;
  let reachable = true;

  const settle = () => connected.set(wanted && reachable);

  const live = {
    connected,

    open() {
      wanted = true;
      settle();

      return () => {
        wanted = false;
        settle();
      };
    },

    async emit(name, input) {
      if (!connected.get()) throw unanswered('unreachable');

      const parsed = conforming(clientEvents[name], input, `The input of ${name}`);
      received.push({ name, input: parsed });

      return acks[name] ? acks[name](parsed) : {};
    },

    on(name, handler) {
      emitter.on(name, handler);

      return () => emitter.off(name, handler);
    },
  };

  return {
    live,

    serve: more => Object.assign(acks, more),

    /** The input of each event of this name that the app has emitted. */
    sent: name => received.filter(event => event.name === name).map(event => event.input),

    /** Emits an event as the server would. */
    push: (name, payload) => act(() => emitter.emit(name, payload)),

    setReachable(value) {
      reachable = value;
      act(settle);
    },
  };
}
