import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate as applyMigrations } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { MIGRATIONS_FOLDER } from '../paths';
import type { Database } from './connect';

/** Brings the schema up to date. Servers that start together take turns. */
export async function migrate({ $client: pool }: Database) {
  const client = await pool.connect();

  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await applyMigrations(drizzle({ client }), { migrationsFolder: MIGRATIONS_FOLDER });
    await migrateJobQueue({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
