import type { Server } from 'node:http';
import { createServer, type Socket } from 'node:net';
import { listen } from './listen';

export interface PhoneLine {
  url: string;
  setConnected(connected: boolean): void;
  close(): void;
}

/** One phone's own port into the server. Cutting it drops its requests and its socket alike. */
export async function openPhoneLine(http: Server): Promise<PhoneLine> {
  const sockets = new Set<Socket>();
  let isConnected = true;

  const line = createServer({ allowHalfOpen: true, noDelay: true }, socket => {
    if (!isConnected) {
      socket.destroy();
      return;
    }

    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
    http.emit('connection', socket);
  });

  function setConnected(connected: boolean) {
    isConnected = connected;
    if (!connected) sockets.forEach(socket => socket.destroy());
  }

  function close() {
    setConnected(false);
    line.close();
  }

  return { url: await listen(line), setConnected, close };
}
