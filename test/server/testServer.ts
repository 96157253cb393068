import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, urlOfDatabase } from '../../dev/server/database';
import { createMailbox } from '../../dev/server/mailbox';
import { startDevServer } from '../../dev/server/startDevServer';
import { connect } from '../../server/src/db/connect';
import { createLog } from '../../server/src/log';
import { apiClient } from './client';
import { createTown } from './people';

const START = new Date('2030-03-05T12:00:00Z');

/**
 * The real server on a database of its own, for the tests of one file.
 * Its clock stands still until a test advances it.
 */
export function testServer() {
  const database = `${process.env.TEMPLATE_DATABASE}_${randomBytes(4).toString('hex')}`;
  let towns = 0;

  const world = {
    databaseUrl: urlOfDatabase(database),
    now: START,
    mailbox: createMailbox(),
    logLines: [],
    advance: ms => (world.now = new Date(world.now.getTime() + ms)),
    fromNow: ms => new Date(world.now.getTime() + ms).toISOString(),
    context: () => world.server.context(),
    rows: async (text, ...values) => (await world.db.$client.query(text, values)).rows,
    mailsTo: ({ email }) => world.mailbox.mails.filter(({ to }) => to === email),
    /** A place far from every other, so that tests never meet each other's members. */
    town: (centre = { lat: 10 + (++towns % 40), lng: Math.floor(towns / 40) }) =>
      createTown(world, centre),
  };

  beforeAll(async () => {
    await createDatabase(database, process.env.TEMPLATE_DATABASE);

    const log = createLog('info', { write: line => world.logLines.push(line) });
    const db = connect(world.databaseUrl, log);
    const running = await startDevServer({
      db,
      log,
      clock: () => world.now,
      mailbox: world.mailbox,
    });

    Object.assign(world, running, { db, api: apiClient(running.url) });
  });

  afterAll(async () => {
    await world.close();
    await world.db.$client.end();
    await dropDatabase(database);
  });

  return world;
}
