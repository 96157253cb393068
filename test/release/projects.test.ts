import { readFileSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { expo as app } from '../../app.json';
import { ROOT } from './bundle';

const read = file => readFileSync(path.join(ROOT, file), 'utf8');

describe('the Android project', () => {
  let manifest;

  beforeAll(async () => {
    const file = await AndroidConfig.Paths.getAndroidManifestAsync(ROOT);
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  });

  it('has the identifier, version and link scheme of the app', async () => {
    expect(await AndroidConfig.Package.getApplicationIdAsync(ROOT)).toBe('app.liftkin');
    expect(read('android/app/build.gradle')).toContain(`versionName "${app.version}"`);
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual([app.scheme]);
  });

  it('allows no clear text, backup or background location', () => {
    const permissions = AndroidConfig.Permissions.getPermissions(manifest);

    expect(AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
    expect(permissions.filter(name => name.includes('LOCATION'))).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });
});

describe('the iOS project', () => {
  const plist = read('ios/Liftkin/Info.plist').replace(/>\s+</g, '><');

  it('has the identifier, version and link scheme of the app', () => {
    expect(IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(ROOT)).toBe('app.liftkin');
    expect(read('ios/Liftkin.xcodeproj/project.pbxproj').match(/MARKETING_VERSION.*/g)).toEqual(
      Array(2).fill(`MARKETING_VERSION = ${app.version};`),
    );
    expect(plist).toContain(`<key>CFBundleURLSchemes</key><array><string>${app.scheme}</string>`);
  });

  it('allows no clear text, backup or background location', () => {
    expect(plist).not.toMatch(/<key>NSAllows\w+<\/key><true\/>/);
    expect(plist).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
    expect(plist).not.toContain('<string>location</string>');
    expect(plist).not.toContain('NSLocationAlwaysUsageDescription');
  });
});
