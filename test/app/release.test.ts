// What ships holds no stand-in, no advertising and no analytics. This also proves that the app
// bundles for iOS and Android, which accept less than the web does.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expo } from '@storytelling/dev/build/expo';
import { built, root } from '@storytelling/dev/checkout';
import { glob } from 'tinyglobby';
import { expect, test } from 'vitest';
import { scratchFolder } from '../support/scratch-folder';

const STAND_IN_MARKS = [
  '/control/id-token',
  '/control/purchase',
  'STANDIN',
  'stand-in.',
  'This is a stand-in',
  'Stand-in App Store',
];
const TRACKER =
  /admob|[/-]ads\b|adjust\b|amplitude|analytics|applovin|appsflyer|bugsnag|datadog|expo-insights|fbsdk|firebase|mixpanel|onesignal|posthog|@segment|sentry|tracking/i;

async function filesIn(cwd: string, pattern: string) {
  const files = await glob(pattern, { cwd, absolute: true });
  expect(files, pattern).not.toEqual([]);
  return files;
}

const webScripts = () => filesIn(built.webDir, '**/*.js');

async function marksIn(files: string[], marks = STAND_IN_MARKS) {
  const contents = await Promise.all(files.map((file) => readFile(file)));
  return marks.filter((mark) => contents.some((bytes) => bytes.includes(mark)));
}

test('the server and the web app hold nothing of the stand-ins', async () => {
  expect(await marksIn(await filesIn(root, 'dev/src/stand-ins/**'))).toEqual(STAND_IN_MARKS);
  expect(await marksIn([built.serverBinary, ...(await webScripts())])).toEqual([]);
});

test('no advertising or analytics package is installed for the app, however indirectly', async () => {
  const { packages } = JSON.parse(await readFile(join(root, 'package-lock.json'), 'utf8'));
  const unusedPartOfABuildTool = 'node_modules/workbox-google-analytics';
  expect(Object.keys(packages).filter((path) => TRACKER.test(path))).toEqual([
    unusedPartOfABuildTool,
  ]);
  expect(await marksIn(await webScripts(), ['google-analytics'])).toEqual([]);
});

const packageOf = (source: string) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? '';
const mustNotShip = (source: string) =>
  TRACKER.test(packageOf(source)) || /^\/(dev|test|app\/jest)\/|\.test\./.test(source);

test('the iOS and Android bundles hold only the app', { timeout: 900_000 }, async () => {
  const output = await scratchFolder();
  const command =
    'export --platform ios --platform android --no-bytecode --no-minify --source-maps';
  await expo([...command.split(' '), '--output-dir', output]);

  for (const platform of ['ios', 'android']) {
    const [map] = await filesIn(output, `**/${platform}/*.map`);
    const { sources } = JSON.parse(await readFile(map, 'utf8'));
    expect(sources).toContain('/app/index.ts');
    expect(sources.map(packageOf)).toContain('expo-iap');
    expect(sources.filter(mustNotShip)).toEqual([]);
  }
});
