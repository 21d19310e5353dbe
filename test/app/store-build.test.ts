// What the stores will see, read from the native projects that `expo prebuild` writes.
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from '@storytelling/dev/build/expo';
import { buildStoreArt } from '@storytelling/dev/build/store-art';
import { appDir, root } from '@storytelling/dev/checkout';
import { glob } from 'tinyglobby';
import { beforeAll, expect, test, vi } from 'vitest';

let project: string;

async function read(pattern: string, cwd = project) {
  const files = await glob(pattern, { cwd, absolute: true });
  expect(files, pattern).not.toEqual([]);
  return (await Promise.all(files.map((file) => readFile(file, 'utf8')))).join('\n');
}

const found = (text: string, pattern: RegExp) => [...new Set(text.match(pattern))].sort();
const ofLibraries = (pattern: string) =>
  read(`{expo*,react-native*,@react-native*/*}/${pattern}`, join(root, 'node_modules'));

beforeAll(async () => {
  project = await mkdtemp(join(tmpdir(), 'storytelling-prebuild-'));
  for (const file of ['app.config.ts', 'package.json'])
    await cp(join(appDir, file), join(project, file));
  await symlink(join(root, 'node_modules'), join(project, 'node_modules'));
  await buildStoreArt(project);
  await expo(['prebuild', project, '--no-install'], { APP_ID: 'org.example.stories' });
  return () => rm(project, { recursive: true });
});

test('Android asks only for the permissions that the app uses', async () => {
  const manifests =
    (await read('android/app/src/main/AndroidManifest.xml')) +
    (await ofLibraries('android/src/main/AndroidManifest.xml'));
  const asked = found(manifests, /(?<=<uses-permission\s+android:name=")[^"]+/g);
  const removed = found(manifests, /(?<=android:name=")[^"]+(?="[^>]*tools:node="remove")/g);
  expect(asked.filter((permission) => !removed.includes(permission))).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECORD_AUDIO',
    'com.android.vending.BILLING',
  ]);
});

test('Android neither backs up drafts nor allows plain HTTP', async () => {
  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toContain('usesCleartextTraffic="true"');
});

test('iOS asks only for the microphone and speech recognition', async () => {
  expect(found(await read('ios/*/Info.plist'), /NS\w+UsageDescription/g)).toEqual([
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ]);
  expect(found(await read('ios/*/*.entitlements'), /(?<=<key>)[^<]+/g)).toEqual([
    'aps-environment',
    'com.apple.developer.applesignin',
  ]);
});

test("the privacy manifest denies tracking and covers every library's APIs", async () => {
  const manifest = await read('ios/*/PrivacyInfo.xcprivacy');
  const libraries = await ofLibraries('{ios,React/*,ReactCommon/*/*}/PrivacyInfo.xcprivacy');
  const categories = /NSPrivacyAccessedAPICategory\w+/g;
  expect(manifest).toMatch(/<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  expect(found(manifest, categories)).toEqual(found(libraries, categories));
});

test("both projects carry the operator's app id, the icon and the splash screen", async () => {
  expect(await read('android/app/build.gradle')).toContain("applicationId 'org.example.stories'");
  expect(await read('ios/*.xcodeproj/project.pbxproj')).toContain('org.example.stories');
  expect(await read('ios/*/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
    '1024x1024',
  );
  expect(await read('ios/*/SplashScreen.storyboard')).toContain('SplashScreenLogo');
});

test('a store build without an https server address is refused', async () => {
  vi.stubEnv('EAS_BUILD', 'true');
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'http://stories.example');
  await expect(import('../../app/app.config')).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
});
