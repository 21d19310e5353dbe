import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** An empty folder that goes when the test ends, after whatever the test starts later has stopped. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'storytelling-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}
