import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_FOLDER = path.join(__dirname, '../../server');

const TOKEN_SECRET = 'a secret that only tests and benchmarks use';

export const settingsFor = (databaseUrl: string, smtpPort: number) => ({
  DATABASE_URL: databaseUrl,
  TOKEN_SECRET,
  SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
  MAIL_FROM: 'Liftkin <hello@liftkin.example>',
  SUPPORT_EMAIL: 'help@liftkin.example',
  PUBLIC_URL: 'https://liftkin.example',
  PORT: '0',
});

export function buildServer() {
  execFileSync('npm', ['run', 'build'], { cwd: SERVER_FOLDER });
}

/** Runs the built server as production does, and resolves once it is listening. */
export async function startServerProcess(settings: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/main.js'], {
    cwd: SERVER_FOLDER,
    env: settings,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit').then(([code]) => code as number | null);

  const port = await new Promise<number>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      if (line.includes('"Listening"')) resolve(JSON.parse(line).address.port);
    });
    void exited.then(() => reject(new Error('The server stopped as it started.')));
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
