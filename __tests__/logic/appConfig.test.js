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

import sharp from 'sharp';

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

test('Android’s notifications have an icon of their own: white on nothing', async () => {
  const main = 'android/app/src/main';
  expect(read(`${main}/AndroidManifest.xml`)).toMatch(
    /"expo\.modules\.notifications\.default_notification_icon" android:resource="@drawable\/notification_icon"/,
  );
  const pixels = await sharp(
    join(folder, main, 'res/drawable-xxxhdpi/notification_icon.png'),
  )
    .ensureAlpha()
    .raw()
    .toBuffer();
  const solid = [];
  for (let at = 0; at < pixels.length; at += 4)
    if (pixels[at + 3] > 127) solid.push(...pixels.subarray(at, at + 3));
  const covered = solid.length / 3 / (pixels.length / 4);
  expect(covered).toBeGreaterThan(0.1);
  expect(covered).toBeLessThan(0.6);
  expect(Math.min(...solid)).toBeGreaterThan(250);
});

describe('iOS', () => {
  const app = 'ios/ProgressPhotoJournal';

  test('starts in a scene, with a delegate that Expo ships', () => {
    const [, delegate] = read(`${app}/Info.plist`).match(
      /UIApplicationSceneManifest[^]*UISceneDelegateClassName<\/key>\s*<string>(\w+)/,
    );
    expect(
      read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
    ).toContain(`@objc(${delegate})`);
    // The scene asks the app for its factory, and starts React Native itself.
    const appDelegate = read(`${app}/AppDelegate.swift`);
    expect(appDelegate).toMatch(
      /class AppDelegate.*ExpoReactNativeFactoryProvider/,
    );
    expect(appDelegate).not.toContain('startReactNative');
  });

  test('gives its own reason for all that it links, and has no push', () => {
    const plist = read(`${app}/Info.plist`);
    const reasons = [
      ...plist.matchAll(/NS(\w+)UsageDescription<\/key>\s*<string>([^<]*)/g),
    ].map(([, name, text]) => [name, text]);
    expect(Object.fromEntries(reasons)).toEqual({
      Camera: expect.stringContaining('progress photos'),
      FaceID: expect.stringContaining('app lock'),
      Motion: expect.stringContaining('level'),
      PhotoLibrary: expect.stringContaining('you pick'),
      PhotoLibraryAdd: expect.stringContaining('you save'),
    });
    expect(plist).not.toContain('UIBackgroundModes');
    expect(read(`${app}/ProgressPhotoJournal.entitlements`)).not.toContain(
      'aps-environment',
    );
  });
});
