// Runs `expo prebuild` on a copy of the app's configuration. It needs no Apple or Android SDK.
import { execSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const permissionsOf = ({ manifest }) => (manifest['uses-permission'] ?? []).map(({ $ }) => $);
let manifest;

beforeAll(async () => {
  for (const path of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path, join(project, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execSync('npx expo prebuild --no-install', {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml')
  );
}, 300_000);
afterAll(() => rmSync(project, { recursive: true }));

test('Android neither backs up nor transfers app data, and allows no plain HTTP', () => {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  expect($['android:allowBackup']).toBe('false');
  expect($['android:usesCleartextTraffic']).toBeUndefined();
  expect($['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
  for (const kind of ['cloud-backup', 'device-transfer']) {
    const [excluded] = new RegExp(`<${kind}>.*</${kind}>`, 's').exec(rules);
    expect(excluded).toMatch(/"root".*"file".*"database".*"sharedpref"/s);
  }
});

test("with its libraries' manifests merged in, Android asks only for the network", async () => {
  const { dependencies } = JSON.parse(read('package.json'));
  const libraries = await Promise.allSettled(
    Object.keys(dependencies).map((name) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(
        `node_modules/${name}/android/src/main/AndroidManifest.xml`
      )
    )
  );
  const all = [manifest, ...libraries.flatMap(({ value }) => value ?? [])].flatMap(permissionsOf);
  const asked = new Set(all.map((entry) => entry['android:name']));
  for (const entry of all)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test('iOS speaks in the background, rotates, shares no files and allows no plain HTTP', () => {
  const info = plist.parse(read('ios/AircraftManualReader/Info.plist'));
  expect(info.UIBackgroundModes).toEqual(['audio']);
  expect(info.UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
  expect(info.UIUserInterfaceStyle).toBe('Automatic');
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  // The one prompt belongs to the development client, which strips it from a release build.
  expect(Object.keys(info).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
});
