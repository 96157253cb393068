import { createServer as createHttpServer } from 'node:http';
import { createServer } from './createServer';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { readSettings } from './settings';

/** The server as the environment's settings describe it, migrated but not yet listening. */
export async function openServer(env: NodeJS.ProcessEnv) {
  const settings = readSettings(env);
  const log = createLog(settings.logLevel);
  const db = connect(settings.databaseUrl, log);
  await migrate(db);

  const http = createHttpServer((request, response) => {
    server.app(request, response);
  });
  const mailer = smtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = createServer({ http, db, mailer, clock: () => new Date(), log, settings });

  return { http, server, settings, log };
}
