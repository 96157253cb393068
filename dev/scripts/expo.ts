import { spawn, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const PREVIEW_ROOT = path.resolve(__dirname, '../preview');

/** Runs Expo's command line on the browser preview, keeping it off the network. */
export function runExpo(args: string[], stdio: StdioOptions, env: Record<string, string> = {}) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PREVIEW_ROOT,
    stdio,
    env: {
      ...process.env,
      BROWSER: 'none',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
