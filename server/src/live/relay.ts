import { delay } from 'es-toolkit';
import type { Delivery, Sockets } from '../context';

const GATHER_MS = 10;

/**
 * Gives a function that emits to this server's sockets at once, and to the other servers' in
 * batches, because passing each event through PostgreSQL costs as much as storing a message.
 */
export function createRelay(sockets: Sockets) {
  const gathered: Delivery[] = [];
  let nextBatch: Promise<unknown>;

  const deliver = ({ rooms, except, event, payload }: Delivery) =>
    sockets.local
      .to(rooms)
      .except(except)
      .emit(event, ...payload);

  sockets.on('deliveries', batch => batch.forEach(deliver));

  return (delivery: Delivery) => {
    if (gathered.length === 0) {
      nextBatch = delay(GATHER_MS).then(() =>
        sockets.serverSideEmit('deliveries', gathered.splice(0)),
      );
    }

    gathered.push(delivery);
    deliver(delivery);

    return nextBatch;
  };
}
