import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';

export const NAMING = { casing: 'snake_case' } as const;

export type Database = ReturnType<typeof connect>;

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export function connect(url: string, log: Logger) {
  const pool = new Pool({
    connectionString: url,
    max: 16,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });

  // An error without a listener ends the process, and the pool listens only to its idle clients.
  const onLost = (err: Error) => log.warn({ err }, 'Lost a database connection');
  pool.on('error', onLost);
  pool.on('connect', client => client.on('error', onLost));

  return drizzle({ client: pool, ...NAMING });
}
