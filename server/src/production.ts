import { createServer as createHttpServer } from 'node:http';
import { MINUTE } from '@liftkin/domain';
import { createServer } from './createServer';
import { connect } from './db/connect';
import { migrate } from './db/migrate';
import { createLog } from './log';
import { smtpMailer } from './mail/mailer';
import { readSettings } from './settings';

/** Longer than a proxy keeps an idle connection, or it would now and then send down a closing one. */
const KEEP_ALIVE_MS = 3 * MINUTE;

/** The server as the environment's settings describe it, migrated but not yet listening. */
export async function openServer(env: NodeJS.ProcessEnv) {
  const settings = readSettings(env);
  const log = createLog(settings.logLevel);
  const db = connect(settings.databaseUrl, log);
  await migrate(db);

  const http = createHttpServer({ keepAliveTimeout: KEEP_ALIVE_MS }, (request, response) => {
    server.app(request, response);
  });
  const mailer = smtpMailer(settings.smtpUrl, settings.mailFrom);
  const server = createServer({ http, db, mailer, clock: () => new Date(), log, settings });

  return { http, server, settings, log };
}
