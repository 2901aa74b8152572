import {execFileSync} from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const folder = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = path => readFileSync(join(folder, path), 'utf8');
const permissionsIn = manifest =>
  manifest.match(/<uses-permission\s[^>]*>/g) ?? [];
const shortName = tag => tag.match(/name="[\w.]*\.(\w+)"/)[1];

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'plugins', 'assets']) {
    cpSync(name, join(folder, name), {recursive: true});
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  execFileSync(
    process.execPath,
    [resolve('scripts/expo.mjs'), 'prebuild', '--no-install'],
    {cwd: folder, stdio: 'pipe'},
  );
}, 300_000);

afterAll(() => rmSync(folder, {recursive: true}));

test('Android keeps the journal out of cloud backup, and asks only for what it needs', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');

  // Gradle merges in each library's own manifest, less what the app removes.
  const libraries = readdirSync('node_modules')
    .filter(name => /^(expo|react-native-)/.test(name))
    .flatMap(name => {
      const path = `node_modules/${name}/android/src/main/AndroidManifest.xml`;
      return existsSync(path) ? permissionsIn(read(path)) : [];
    });
  const tags = [...permissionsIn(manifest), ...libraries];
  const removed = tags
    .filter(tag => tag.includes('tools:node="remove"'))
    .map(shortName);
  expect(
    [...new Set(tags.map(shortName))]
      .filter(name => !removed.includes(name))
      .sort(),
  ).toEqual([
    'ACCESS_NETWORK_STATE',
    'BILLING',
    'CAMERA',
    // expo-screen-capture crashes at launch on Android 14 without it.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks for the camera, Face ID and adding to the library, and has no push', () => {
  const app = 'ios/ProgressPhotoJournal';
  const plist = read(`${app}/Info.plist`);
  expect(plist.match(/NS\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  expect(plist).not.toContain('UIBackgroundModes');
  expect(read(`${app}/ProgressPhotoJournal.entitlements`)).not.toContain(
    'aps-environment',
  );
});
