import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { PREVIEW_ROOT, runExpo } from '../../../dev/scripts/expo';

export const SITE = path.join(PREVIEW_ROOT, 'dist');

/** Exports the browser preview. With `REUSE_EXPORT=1`, an earlier export will do. */
export async function exportSite() {
  if (process.env.REUSE_EXPORT && existsSync(path.join(SITE, 'index.html'))) return;

  const expo = runExpo(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', SITE],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(expo, 'exit');

  if (exitCode !== 0) throw new Error('The browser preview could not be bundled.');
}
