import { existsSync } from 'node:fs';
import path from 'node:path';
import { SetupError } from '../../../dev/server/SetupError';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const onPath = NAMES.flatMap(name => PATH.split(path.delimiter).map(dir => path.join(dir, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find(existsSync);

  if (!found) {
    throw new SetupError('The browser tests need Chromium: put it on PATH, or set CHROMIUM_PATH.');
  }
  return found;
}
