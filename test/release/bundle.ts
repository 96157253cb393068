import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export const API_URL = 'https://api.liftkin.example';

export type Platform = (typeof PLATFORMS)[number];

interface SourceMap {
  sources: string[];
  sourcesContent: string[];
}

export const run = promisify(execFile);

/** Makes a release's JavaScript in `directory`, with the command that Gradle and Xcode use. */
export async function bundle(platform: Platform, directory: string, apiUrl = API_URL) {
  const file = path.join(directory, `${platform}.js`);
  const options = {
    '--platform': platform,
    '--entry-file': path.join(ROOT, 'index.js'),
    '--dev': 'false',
    '--minify': 'false',
    '--bundle-output': file,
    '--sourcemap-output': `${file}.map`,
    '--max-workers': String(Math.min(availableParallelism(), 4)),
  };

  await run(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export:embed', ...Object.entries(options).flat()],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_NO_DOTENV: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
    },
  );

  const map: SourceMap = JSON.parse(await readFile(`${file}.map`, 'utf8'));
  const modules = map.sources.map((source, index) => ({
    name: source.replace(ROOT, '').replace(/^\//, ''),
    source: map.sourcesContent[index],
  }));

  return { file, modules };
}
