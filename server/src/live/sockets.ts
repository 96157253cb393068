import type { Server as HttpServer } from 'node:http';
import { clientEvents, type ClientEvent, type EventInput } from '@liftkin/domain';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server, type Socket } from 'socket.io';
import { requireOnboarded } from '../access/standing';
import { authenticate } from '../auth/signIns';
import { markDelivered, markRead } from '../chat/receipts';
import { sendMessage } from '../chat/send';
import type { Call, Context, Sockets } from '../context';
import { asRefusal } from '../failures';
import { parseOrRefuse } from '../refusal';
import { memberRoom, signInRoom, watchRoom } from './rooms';

const LARGEST_EVENT_BYTES = 64 * 1024;

export function createSockets(http: HttpServer, pool: Pool, log: Logger): Sockets {
  return new Server(http, {
    adapter: createAdapter(pool, {
      errorHandler: err => log.warn({ err }, 'Could not reach the other servers'),
    }),
    maxHttpBufferSize: LARGEST_EVENT_BYTES,
    serveClient: false,
  });
}

async function admit(context: Context, { handshake }: Socket) {
  const token: unknown = handshake.auth.token;
  const { viewer, ...signIn } = await authenticate(context, typeof token === 'string' ? token : '');
  requireOnboarded(viewer);

  return { viewer, ...signIn };
}

function watch(socket: Socket, ids: string[]) {
  const watched = [...socket.rooms].filter(room => room.startsWith(watchRoom('')));

  for (const room of watched) void socket.leave(room);
  void socket.join(ids.map(watchRoom));
}

function serve(
  socket: Socket,
  { viewer, signInId, expiresAt }: Awaited<ReturnType<typeof admit>>,
  context: () => Context,
) {
  function answer<Event extends ClientEvent>(
    event: Event,
    handler: (call: Call, input: EventInput<Event>) => Promise<object | void> | void,
  ) {
    socket.on<ClientEvent>(event, async (...args: unknown[]) => {
      const ack = args.findLast(arg => typeof arg === 'function');
      const call = { ...context(), viewer, signInId };

      try {
        const result = await handler(call, parseOrRefuse(clientEvents[event], args[0]));
        ack?.({ ok: true, ...result });
      } catch (error) {
        const { body } = asRefusal(error, call.log);
        ack?.({ ok: false, error: body });
      }
    });
  }

  // The socket that sent a message gets it in the ack, and so not as an event too.
  answer('message:send', (call, draft) => sendMessage(call, draft, [socket.id]));
  answer('message:delivered', markDelivered);
  answer('message:read', markRead);
  answer('watch', (_call, { ids }) => watch(socket, ids));

  socket.data = { memberId: viewer.id };
  void socket.join([memberRoom(viewer.id), signInRoom(signInId)]);

  const expiry = setTimeout(
    () => socket.disconnect(true),
    expiresAt.getTime() - context().now.getTime(),
  );
  socket.on('disconnect', () => clearTimeout(expiry));
}

export function serveSockets(sockets: Sockets, context: () => Context) {
  const admitted = new WeakMap<Socket, Awaited<ReturnType<typeof admit>>>();

  sockets.use(async (socket, next) => {
    try {
      admitted.set(socket, await admit(context(), socket));
      next();
    } catch (error) {
      const { message, body } = asRefusal(error, context().log);
      next(Object.assign(new Error(message), { data: body }));
    }
  });

  sockets.on('connection', socket => {
    const caller = admitted.get(socket);
    if (caller) serve(socket, caller, context);
  });
}
