import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { startTestStack } from '../support/stack';
import { emptyDataFolder, look, viewsFile } from './data-folder';

const releases = (await readdir(import.meta.dirname)).filter((name) =>
  /^data-folder-.+\.zip$/.test(name),
);

test.for(releases)('%s opens whole', async (release) => {
  const files = unzipSync(await readFile(join(import.meta.dirname, release)));
  const dataDir = await emptyDataFolder();
  for (const [name, bytes] of Object.entries(files)) {
    await mkdir(dirname(join(dataDir, name)), { recursive: true });
    await writeFile(join(dataDir, name), bytes);
  }
  const stack = await startTestStack({ dataDir });
  onTestFinished(() => stack.stop().then(() => rm(dataDir, { recursive: true })));

  const views = JSON.parse(await readFile(join(dataDir, viewsFile), 'utf8'));
  expect(await look(stack, views)).toMatchObject(views);
});
