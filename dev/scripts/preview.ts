import { setTimeout as pause } from 'node:timers/promises';
import { runExpo } from './expo';

const POLL_MS = 250;

/** Starts Metro for as long as this process lives, and returns its address once the app is bundled. */
export async function startPreview(port: number, devServerUrl: string): Promise<string> {
  const metro = runExpo(
    ['start', '--localhost', '--port', String(port)],
    ['ignore', 'ignore', 'inherit'],
    {
      EXPO_PUBLIC_DEV_SERVER_URL: devServerUrl,
    },
  );

  process.once('exit', () => metro.kill());
  metro.once('exit', code => process.exit(code ?? 1));

  const url = `http://localhost:${port}`;
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage(url))?.[1];
  if (bundlePath) await fetch(url + bundlePath, { method: 'HEAD' });

  return url;
}

async function waitForPage(url: string): Promise<string> {
  const response = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => undefined);
  if (response) return response.text();

  await pause(POLL_MS);
  return waitForPage(url);
}
