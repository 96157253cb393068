import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { PLATFORMS, ROOT, run } from './bundle';

const inPackage = (name, file) => path.join(ROOT, 'node_modules', name, file);

const nativePackages = Object.keys(dependencies).filter(name =>
  ['android', 'apple', 'ios'].some(folder => existsSync(inPackage(name, folder))),
);

async function autolinking(command, platform) {
  const { stdout } = await run(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--json', '--platform', platform],
    { cwd: ROOT },
  );

  return JSON.parse(stdout);
}

it.each(PLATFORMS)('links every native module on %s', async platform => {
  const [reactNative, expo] = await Promise.all([
    autolinking('react-native-config', platform),
    autolinking('resolve', platform === 'ios' ? 'apple' : platform),
  ]);
  const linked = [
    ...Object.keys(reactNative.dependencies).filter(
      name => reactNative.dependencies[name].platforms[platform],
    ),
    ...expo.modules.map(({ packageName }) => packageName),
  ];

  expect(nativePackages).toContain('@notifee/react-native');
  expect(nativePackages.filter(name => !linked.includes(name))).toEqual([]);
});

it('leaves no library calling jcenter(), which Gradle 9 lacks', () => {
  const callers = nativePackages
    .map(name => inPackage(name, 'android/build.gradle'))
    .filter(file => existsSync(file) && readFileSync(file, 'utf8').includes('jcenter()'));

  expect(callers).toEqual([]);
});
