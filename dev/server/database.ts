import { Client, DatabaseError, escapeIdentifier } from 'pg';
import { SetupError } from './SetupError';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/liftkin_dev';

const INSUFFICIENT_PRIVILEGE = '42501';

const ADVICE = `Start PostgreSQL 15 or newer, and set DATABASE_URL to a role that may create databases:
  psql postgres -c "CREATE ROLE liftkin LOGIN CREATEDB PASSWORD 'liftkin'"
  export DATABASE_URL=postgres://liftkin:liftkin@localhost:5432/liftkin_dev`;

/** The address of another database on the server that `DATABASE_URL` names. */
export function urlOfDatabase(name: string): string {
  if (!URL.canParse(DATABASE_URL)) {
    throw new SetupError(`DATABASE_URL is not an address.\n${ADVICE}`);
  }

  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

export async function createDatabase(name: string, template = 'template0'): Promise<void> {
  await administer(
    `CREATE DATABASE ${escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${escapeIdentifier(template)}`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await administer(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)} WITH (FORCE)`);
}

/** Creates the database that `DATABASE_URL` names, unless it is there already. */
export async function ensureDevDatabase(): Promise<void> {
  const { rows } = await administer('SELECT datname FROM pg_database');
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));

  if (!rows.some(row => row.datname === name)) await createDatabase(name);
}

async function administer(statement: string) {
  const client = new Client(urlOfDatabase('postgres'));
  const server = `PostgreSQL at ${client.host}:${client.port}`;

  await client.connect().catch((error: unknown) => {
    const problem =
      error instanceof DatabaseError ? `refused the login: ${error.message}` : "can't be reached";
    throw new SetupError(`${server} ${problem}.\n${ADVICE}`);
  });

  try {
    return await client.query(statement);
  } catch (error) {
    if (error instanceof DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
      throw new SetupError(`${server} answered: ${error.message}.\n${ADVICE}`);
    }
    throw error;
  } finally {
    await client.end();
  }
}
