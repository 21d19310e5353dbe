import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { built } from '@storytelling/dev/checkout';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { execa } from 'execa';
import { expect, onTestFinished, test } from 'vitest';
import { refusal, sync } from '../server/story-calls';
import { scratchFolder } from '../support/scratch-folder';
import { startTestStack } from '../support/stack';

const megabytes = 16;

test('a full disk gives a clear error, loses nothing, and recovers without a restart', async ({
  skip,
}) => {
  skip((await execa({ reject: false })`unshare -Urm true`).failed, 'needs Linux user namespaces');
  const folder = await scratchFolder();
  const [disk, serverBinary] = [join(folder, 'disk'), join(folder, 'server')];
  await mkdir(disk);
  // The small disk exists only in the server's own mount namespace, and goes with it.
  const start = `mount -t tmpfs -o size=${megabytes}m tmpfs "$DATA_DIR" && exec "$SERVER" serve`;
  await writeFile(serverBinary, `#!/bin/sh\nexec unshare -Urm sh -c '${start}'`, { mode: 0o700 });
  const stack = await startTestStack({
    serverBinary,
    settings: { DATA_DIR: disk, SERVER: built.serverBinary },
  });
  onTestFinished(stack.stop);

  const story = await writeStory(await newChild(stack), { title: 'Edit 0' });
  const filler = `/proc/${stack.server.pid}/root${disk}/filler`;
  await expect(writeFile(filler, Buffer.alloc(megabytes << 20))).rejects.toThrow('ENOSPC');
  const retitle = (n: number) => sync(story, { title: [`Edit ${n - 1}`, `Edit ${n}`] });
  let saved = 0;
  let reply;
  while ((reply = await retitle(saved + 1)).status === 200) saved++;
  expect(reply).toMatchObject(refusal(507, 'storage_full'));
  expect((await story.draft()).cells.title).toBe(`Edit ${saved}`);

  await rm(filler);
  expect(await ok(retitle(saved + 1))).toMatchObject({ setAside: [] });
  expect((await story.illustrate()).status).toBe('ready');
});
