import { once } from 'node:events';
import { errorCode } from './failures';
import { startJobs } from './jobs';
import { openServer } from './production';

async function main() {
  const { http, server, settings, log } = await openServer(process.env);
  const jobs = await startJobs(server);

  await once(http.listen(settings.port, settings.host), 'listening');
  log.info({ address: http.address() }, 'Listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  log.info('Stopping');
  await Promise.all([jobs.stop(), server.close()]);
  await server.db.$client.end();
}

main().catch((error: Error) => {
  console.error(`Liftkin's server stopped:\n${error.message || errorCode(error)}`);
  process.exit(1);
});
