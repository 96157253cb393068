import { MINUTE } from '@liftkin/domain';
import { connect } from '../../server/src/db/connect';
import { migrate } from '../../server/src/db/migrate';
import { startJobs } from '../../server/src/jobs';
import { createLog } from '../../server/src/log';
import type { KeptMail } from '../mail';
import { seedTown } from '../seed/seedTown';
import { DATABASE_URL, ensureDevDatabase } from '../server/database';
import { createMailbox } from '../server/mailbox';
import { SetupError } from '../server/SetupError';
import { startDevServer } from '../server/startDevServer';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { freePort } from './ports';
import { startPreview } from './preview';

const FRESHEN_EVERY = 10 * MINUTE;

function printMail({ to, subject, code }: KeptMail) {
  console.log(code ? `Code for ${to}: ${code}` : `Mail to ${to}: ${subject}`);
}

function printWelcome(previewUrl: string, apiUrl: string) {
  const logins = TEST_LOGINS.map(({ email, about }) => `  ${email.padEnd(20)} ${about}`);

  console.log(`
Open Liftkin at ${previewUrl}
The API is at ${apiUrl}

Test logins, each with the password ${TEST_PASSWORD}
${logins.join('\n')}

Sign-in codes print here. Ctrl-C stops everything.
`);
}

async function main() {
  const apiPort = await freePort('PORT', 4000);
  const previewPort = await freePort('PREVIEW_PORT', 8080);
  await ensureDevDatabase();

  console.log('Starting Liftkin. The first start takes about a minute.');
  const log = createLog('warn');
  const db = connect(DATABASE_URL, log);
  await migrate(db);

  const mailbox = createMailbox(printMail);
  const { server, url } = await startDevServer({
    db,
    log,
    mailbox,
    clock: () => new Date(),
    port: apiPort,
  });
  const seed = () => seedTown(server.context());

  const [previewUrl] = await Promise.all([startPreview(previewPort, url), seed()]);
  await startJobs(server);
  setInterval(() => seed().catch(console.error), FRESHEN_EVERY);

  printWelcome(previewUrl, url);
}

// Nothing is held in memory, and PostgreSQL rolls back whatever was half done.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

main().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
