// What ships holds no stand-in, no advertising and no analytics. This also proves that the app
// bundles for iOS and Android, which accept less than the web does.
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { expo } from '@storytelling/dev/build/expo';
import { built, root } from '@storytelling/dev/checkout';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import { expect, onTestFinished, test } from 'vitest';

const STAND_IN_MARKS = [
  '/control/',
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

async function standInMarksIn(files: string[]) {
  const contents = await Promise.all(files.map((file) => readFile(file)));
  return STAND_IN_MARKS.filter((mark) => contents.some((bytes) => bytes.includes(mark)));
}

test('the server and the web app hold nothing of the stand-ins', async () => {
  expect(await standInMarksIn(await filesIn(root, 'dev/src/stand-ins/**'))).toEqual(STAND_IN_MARKS);
  expect(
    await standInMarksIn([built.serverBinary, ...(await filesIn(built.webDir, '**/*.js'))]),
  ).toEqual([]);
});

test('the app depends on no advertising or analytics package, however indirectly', async () => {
  const { stdout } = await execa({
    cwd: root,
    lines: true,
  })`npm ls --workspace app --all --omit dev --parseable`;
  const packages = stdout.map((path) => relative(root, path));
  expect(packages).toContain('node_modules/expo-modules-core');
  expect(packages.filter((path) => TRACKER.test(path))).toEqual([]);
});

test(
  'the iOS and Android bundles are made of the app and its libraries alone',
  { timeout: 900_000 },
  async () => {
    const output = await mkdtemp(join(tmpdir(), 'storytelling-bundles-'));
    onTestFinished(() => rm(output, { recursive: true }));
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    await expo([
      'export',
      ...platforms,
      '--no-bytecode',
      '--no-minify',
      '--source-maps',
      '--output-dir',
      output,
    ]);

    for (const platform of ['ios', 'android']) {
      const [map] = await filesIn(output, `**/${platform}/*.map`);
      const { sources } = JSON.parse(await readFile(map, 'utf8'));
      expect(sources).toContainEqual(expect.stringContaining('expo-iap'));
      const foreign = (source: string) =>
        TRACKER.test(source) || /^\/(dev|test|app\/jest)\/|\.test\./.test(source);
      expect(sources.filter(foreign)).toEqual([]);
      expect(sources).toContain('/app/index.ts');
    }
  },
);
