// The generated native projects: what they ask of the owner, and the settings that a phone needs.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';

const USED = [
  // Taking a student's picture. Before Android 10 the camera also needs the second.
  'android.permission.CAMERA',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Reminders, which buzz and which outlast a restart of the phone.
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
];

let manifest, styles, ios;

beforeAll(() => {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const generated = JSON.parse(execFileSync(process.execPath, command, { env }))._internal
    .modResults;
  styles = generated.android.styles.resources.style;
  [manifest, ios] = [generated.android.manifest.manifest, generated.ios];
});

/** Gradle merges each installed package's own manifest into the app's. */
function askedByPackages() {
  const { packages } = JSON.parse(fs.readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
    .filter((file) => fs.existsSync(file))
    .flatMap((file) => [
      ...fs.readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test('Android is asked only for what the app uses', () => {
  const jsonList = manifest['uses-permission'].map(({ $ }) => $);
  const asked = new Set([...jsonList.map((entry) => entry['android:name']), ...askedByPackages()]);
  for (const entry of jsonList)
    if (entry['tools:node'] === 'remove') asked.delete(entry['android:name']);
  expect(asked).toEqual(new Set(USED));
});

test('Android’s own cloud backup is off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('an iPhone is asked only for the camera and photos, with no push or background work', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  expect(ios.entitlements).toEqual({});
});

test('Android 15 wraps text by the width that React Native measured', () => {
  const itemOf = (style, item) =>
    styles.find(({ $ }) => `@style/${$.name}` === style).item.find(({ $ }) => $.name === item)._;
  expect(
    itemOf(itemOf('@style/AppTheme', 'android:textViewStyle'), 'android:useBoundsForWidth'),
  ).toBe('false');
});

test('Reanimated is a release that keeps a sheet visible after the app was paused', () => {
  const { version } = require('react-native-reanimated/package.json');
  expect(version.localeCompare('4.5.3', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
});
