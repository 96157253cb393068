import type { ClientEvent, ServerEvents } from '@liftkin/domain';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import type { Db } from './db/connect';
import type { members } from './db/schema';
import type { RateLimiter } from './http/rateLimiter';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export type Clock = () => Date;

/** A member's row at any stage of onboarding. */
export type Account = typeof members.$inferSelect;

/** A member who has finished onboarding. */
export type Member = Account & {
  [Field in 'birthDate' | 'displayName' | 'goal' | 'level' | 'signature']: NonNullable<
    Account[Field]
  >;
};

export interface Delivery {
  rooms: string[];
  except: string[];
  event: keyof ServerEvents;
  payload: Parameters<ServerEvents[keyof ServerEvents]>;
}

export type Sockets = Server<
  Record<ClientEvent, (...args: unknown[]) => void>,
  ServerEvents,
  { deliveries: (batch: Delivery[]) => void },
  { memberId: string }
>;

/** What a rule runs with. One is made for each call, event or job. */
export interface Context {
  db: Db;
  now: Date;
  sockets: Sockets;
  relay(delivery: Delivery): Promise<unknown>;
  mailer: Mailer;
  limiter: RateLimiter;
  settings: Settings;
  log: Logger;
  /** Runs `task` once the present transaction, if any, has committed. Nobody waits for it. */
  afterCommit(task: (context: Context) => unknown): void;
}

/** A context with a caller who is known only by their network address. */
export interface Visit extends Context {
  ip: string;
}

/** A context with a signed-in caller. */
export interface Call<Viewer extends Account = Member> extends Context {
  viewer: Viewer;
  signInId: string;
}

export async function transact<Scope extends Context, Result>(
  scope: Scope,
  work: (tx: Scope) => Promise<Result>,
) {
  const tasks: Parameters<Context['afterCommit']>[0][] = [];
  const afterCommit: Context['afterCommit'] = task => tasks.push(task);

  const result = await scope.db.transaction(db => work({ ...scope, db, afterCommit }));

  for (const task of tasks) scope.afterCommit(task);
  return result;
}
