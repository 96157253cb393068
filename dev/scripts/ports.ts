import { once } from 'node:events';
import { createServer } from 'node:net';
import { listen } from '../server/listen';
import { SetupError } from '../server/SetupError';

/** The port that a setting names, once it is known to be free. A setting of 0 takes any. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const wanted = process.env[setting] || usual;
  const probe = createServer();

  const url = await listen(probe, Number(wanted)).catch(({ code }: NodeJS.ErrnoException) => {
    const problem =
      code === 'EADDRINUSE' ? 'is busy. Is Liftkin running already?' : "can't be used.";

    throw new SetupError(
      `Port ${wanted} ${problem}\nTo choose another: ${setting}=${usual + 10} npm run dev`,
    );
  });
  await once(probe.close(), 'close');

  return Number(new URL(url).port);
}
