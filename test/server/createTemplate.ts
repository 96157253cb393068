import { randomBytes } from 'node:crypto';
import { createDatabase, urlOfDatabase } from '../../dev/server/database';
import { connect } from '../../server/src/db/connect';
import { migrate } from '../../server/src/db/migrate';
import { createLog } from '../../server/src/log';

/** Migrates one database, which each test file then copies. */
export default async function createTemplate() {
  const name = `liftkin_test_${randomBytes(4).toString('hex')}`;
  await createDatabase(name);
  process.env.TEMPLATE_DATABASE = name;

  const db = connect(urlOfDatabase(name), createLog('silent'));
  await migrate(db).finally(() => db.$client.end());
}
