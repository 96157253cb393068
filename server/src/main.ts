import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import { createServer } from './createServer';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { startJobs } from './jobs';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { readSettings } from './settings';

async function main() {
  const settings = readSettings(process.env);
  const log = createLog(settings.logLevel);
  const db = connect(settings.databaseUrl, log);
  await migrate(db);

  const http = createHttpServer((request, response) => {
    server.app(request, response);
  });
  const mailer = smtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = createServer({ http, db, mailer, clock: () => new Date(), log, settings });
  const jobs = await startJobs(server);

  await once(http.listen(settings.port, settings.host), 'listening');
  log.info({ address: http.address() }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('Stopping');
  await Promise.all([jobs.stop(), server.close()]);
  await db.$client.end();
}

main().catch((error: Error) => {
  console.error(`Liftkin's server stopped:\n${error.message}`);
  process.exit(1);
});
