import type { Server as HttpServer } from 'node:http';
import type { Logger } from 'pino';
import type { Clock, Context } from './context';
import type { Database } from './db/connect';
import { createApp } from './http/app';
import { createRateLimiter } from './http/rateLimiter';
import { createRelay } from './live/relay';
import { createSockets, serveSockets } from './live/sockets';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

interface Parts {
  /** Socket.IO attaches to it, in front of the request listener that it already has. */
  http: HttpServer;
  db: Database;
  mailer: Mailer;
  clock: Clock;
  log: Logger;
  settings: Settings;
}

export type LiftkinServer = ReturnType<typeof createServer>;

export function createServer({ http, db, mailer, clock, log, settings }: Parts) {
  const sockets = createSockets(http, db.$client, log);
  const relay = createRelay(sockets);
  const limiter = createRateLimiter(db.$client);
  const unfinished = new Set<Promise<unknown>>();

  const afterCommit: Context['afterCommit'] = task => {
    const running = Promise.resolve(context())
      .then(task)
      .catch((err: unknown) => log.warn({ err }, 'Could not announce a change'))
      .finally(() => unfinished.delete(running));
    unfinished.add(running);
  };

  function context(): Context {
    return { db, now: clock(), sockets, relay, mailer, limiter, settings, log, afterCommit };
  }

  /** Resolves once every change so far has been announced. */
  async function settled() {
    while (unfinished.size > 0) await Promise.all(unfinished);
  }

  /** Stops listening and lets calls in progress finish. The database stays the caller's to end. */
  async function close() {
    await settled();
    await sockets.close();
    await settled();
  }

  serveSockets(sockets, context);
  return { app: createApp(context), db, context, settled, close };
}
