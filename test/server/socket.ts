import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** A real socket that keeps what it hears. It fails with the refusal if the handshake is refused. */
export async function openSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));

  const closed = new Promise(resolve => socket.once('disconnect', resolve));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', error => reject(Object.assign(error, error.data)));
  });

  const heard = name => events.filter(event => event.name === name).map(event => event.payload);
  const emit = (name, payload) => socket.timeout(10_000).emitWithAck(name, payload);

  /** The first such event, whether it has come already or is still to come. */
  const hears = (name, matches = () => true) =>
    heard(name).find(matches) ??
    new Promise(resolve => socket.on(name, payload => matches(payload) && resolve(payload)));

  return {
    socket,
    events,
    closed,
    heard,
    hears,
    emit,
    hearsChange: topic => hears('changed', ({ topics }) => topics.includes(topic)),
    send: (conversationId, body, id = randomUUID()) =>
      emit('message:send', { id, conversationId, body }),
    forget: () => events.splice(0),
  };
}
