import { randomInt } from 'node:crypto';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { expect, test, vi } from 'vitest';
import { stackForFile } from '../support/server';
import { filesOfPicture, pictureFiles, underLoad } from './busy-family';

const stack = await stackForFile();
const kills = process.env.DEEP ? 100 : 3;

/** Chance alone would seldom kill the server in those few milliseconds. */
async function aPictureIsBeingStored() {
  const known = new Set(await pictureFiles(stack.dataDir));
  const hasNewFile = async () =>
    (await pictureFiles(stack.dataDir)).some((name) => !known.has(name));
  await vi.waitUntil(hasNewFile, { timeout: 60_000, interval: 2 });
}

test(
  `${kills} kills under mixed load lose no acknowledged write, and leave no stray file, stuck job or wrong counter`,
  { timeout: kills * 60_000 },
  async () => {
    const earlier = await (await writeStory(await newChild(stack))).illustrate();
    const families = await underLoad(stack, async (progress) => {
      for (let kill = 0; kill < kills; kill++) {
        await progress(randomInt(2, 50));
        if (kill % 3 === 1) await aPictureIsBeingStored();
        await stack.server.stop('SIGKILL');
        await stack.server.start();
      }
    });

    const files = await Promise.all(families.map((family) => family.expectNothingLost()));
    await expect
      .poll(() => pictureFiles(stack.dataDir))
      .toEqual([...filesOfPicture(earlier.id), ...files.flat()].sort());
    await expect
      .poll(async () => (await fetch(`${stack.metricsUrl}/metrics`)).text())
      .toMatch(/^jobs_due 0$/m);
    expect(await (await fetch(`${stack.metricsUrl}/metrics`)).text()).toMatch(/^jobs_retrying 0$/m);
  },
);
