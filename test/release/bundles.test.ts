import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { devDependencies } from '../../package.json';
import { API_URL, bundle, PLATFORMS } from './bundle';
import { missingFromHermes } from './missingFromHermes';

const directory = mkdtempSync(path.join(tmpdir(), 'liftkin-release-'));

afterAll(() => rmSync(directory, { recursive: true }));

describe.each(PLATFORMS)('the %s release bundle', platform => {
  let release;
  let names;

  beforeAll(async () => {
    release = await bundle(platform, directory);
    names = release.modules.map(({ name }) => name);
  });

  it('holds the app, the native adapters and the address it was given', () => {
    expect(names).toEqual(expect.arrayContaining(['App.tsx', 'src/native/createDevice.ts']));
    expect(readFileSync(release.file, 'utf8').includes(API_URL)).toBe(true);
  });

  it('holds nothing from dev, test or bench', () => {
    const strays = names.filter(name => /^(dev|test|bench|server)\/|\/__tests__\//.test(name));

    expect(strays).toEqual([]);
  });

  it('holds no development dependency', () => {
    const bundled = Object.keys(devDependencies).filter(dependency =>
      names.some(name => name.startsWith(`node_modules/${dependency}/`)),
    );

    expect(bundled).toEqual([]);
  });

  it('uses nothing that Hermes lacks', () => {
    const ours = release.modules.filter(({ name }) => /^(App|index|src|domain)\b/.test(name));

    expect(ours.flatMap(({ name, source }) => missingFromHermes(name, source))).toEqual([]);
  });
});

it.each(['', 'http://api.liftkin.example'])('refuses a release for the address "%s"', async url => {
  await expect(bundle('android', directory, url)).rejects.toThrow(
    'A release needs EXPO_PUBLIC_API_URL',
  );
});

it('finds what Hermes lacks in code, but not in comments or text', () => {
  const source = `
    // Object.groupBy
    const hint = 'Read the document.Then sign.';
    names.toSorted(new Intl.ListFormat(crypto.randomUUID()));`;

  expect(missingFromHermes('a.ts', source)).toEqual([
    'a.ts: names.toSorted',
    'a.ts: Intl.ListFormat',
    'a.ts: crypto.randomUUID',
  ]);
});
