import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';
import { dependencies } from '../../app/package.json';

/** The manifest and Info.plist that a phone build would get. */
async function introspectConfig(mapsKey) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    { cwd: 'app', env: { ...process.env, GOOGLE_MAPS_ANDROID_KEY: mapsKey } },
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  return { extra, infoPlist: ios.infoPlist, manifest: android.manifest };
}

/** Gradle merges these into the app's manifest, and introspection does not show them. */
const readLibraryManifests = () =>
  Promise.all(
    Object.keys(dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path))
      .map((path) => XML.readXMLAsync({ path })),
  );

function getMergedPermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const getName = ({ $ }) => $['android:name'].replace('android.permission.', '');
  const blockedNames = entries.filter(({ $ }) => $['tools:node'] === 'remove').map(getName);
  return [...new Set(entries.map(getName))].filter((name) => !blockedNames.includes(name)).sort();
}

const getMapsKey = ({ manifest }) =>
  AndroidConfig.Manifest.getMainApplicationMetaDataValue(
    manifest,
    'com.google.android.geo.API_KEY',
  );

let defaultConfig, configWithMapsKey;
beforeAll(async () => {
  [defaultConfig, configWithMapsKey] = await Promise.all(['', 'test-key'].map(introspectConfig));
});

test('Android declares only the permissions that the app uses', async () => {
  expect(getMergedPermissions([defaultConfig.manifest, ...(await readLibraryManifests())])).toEqual(
    [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
    ],
  );
});

test('iOS has a purpose string for each protected API that the binary links, and no other', () => {
  const purposeStrings = Object.entries(defaultConfig.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('takeoff and landing'),
    NSMicrophoneUsageDescription: expect.stringContaining('debrief'),
    NSMotionUsageDescription: expect.stringContaining('does not read'),
  });
});

test('location is the only iOS background mode', () => {
  expect(defaultConfig.infoPlist.UIBackgroundModes).toEqual(['location']);
});

test('Android never mirrors the layout', () => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(defaultConfig.manifest);
  expect(application.$['android:supportsRtl']).toBe('false');
});

test('hasMapsKey matches the Google Maps key in the manifest', () => {
  expect(
    [defaultConfig, configWithMapsKey].map((config) => [
      config.extra.hasMapsKey,
      getMapsKey(config),
    ]),
  ).toEqual([
    [false, null],
    [true, 'test-key'],
  ]);
});
