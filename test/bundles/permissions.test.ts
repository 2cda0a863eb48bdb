import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeAll, expect, test } from 'vitest';

/** The manifest and Info.plist that a phone build would get. */
async function introspect(mapsKey) {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      cwd: 'app',
      env: { ...process.env, GOOGLE_MAPS_ANDROID_KEY: mapsKey },
    },
  );
  const { extra, _internal } = JSON.parse(stdout);
  const { android, ios } = _internal.modResults;
  const { manifest } = android.manifest;
  return {
    plist: ios.infoPlist,
    permissions: manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    maps: [
      extra.hasMapsKey,
      manifest.application[0]['meta-data']?.find(({ $ }) =>
        $['android:name'].endsWith('geo.API_KEY'),
      )?.$['android:value'],
    ],
  };
}

let keyless, keyed;
beforeAll(async () => {
  [keyless, keyed] = await Promise.all([introspect(''), introspect('made-up')]);
});

test('Android asks only for what the app uses', () => {
  expect(keyless.permissions.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
  ]);
});

test('iOS asks only for the microphone and for location while in use, and says why', () => {
  const texts = Object.entries(keyless.plist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSLocationWhenInUseUsageDescription: expect.stringContaining('takeoff and landing'),
    NSMicrophoneUsageDescription: expect.stringContaining('debrief'),
  });
  expect(keyless.plist.UIBackgroundModes).toEqual(['location']);
});

test('the app knows whether its Android build has the key that react-native-maps needs', () => {
  expect([keyless.maps, keyed.maps]).toEqual([
    [false, undefined],
    [true, 'made-up'],
  ]);
});
