// Checks the Android manifest and the Info.plist that Expo generates from app.json.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import frenchTexts from '../assets/locales/fr.json';

let infoPlist;
let androidPermissions;

beforeAll(() => {
  const commandArguments = ['config', '--type', 'introspect', '--json'];
  const output = execFileSync('node', [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const { android, ios } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
});

test('Android requests only the permissions that the app uses', () => {
  expect(androidPermissions.sort()).toEqual([
    'ACCESS_BACKGROUND_LOCATION',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
});

test('iOS allows location updates in the background', () => {
  expect(infoPlist.UIBackgroundModes).toContain('location');
});

test('every iOS permission text has a French translation', () => {
  // expo-dev-client adds the local network text, and removes it from release builds.
  const keys = Object.keys(infoPlist).filter((key) =>
    /^NS(?!LocalNetwork).*Description$/.test(key),
  );

  expect(keys.sort()).toEqual(Object.keys(frenchTexts.ios).sort());
});

test('iOS opens links with the reinette scheme', () => {
  expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
    'reinette',
  );
});
