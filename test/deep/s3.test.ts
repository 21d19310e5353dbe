// Pictures in an S3-compatible store, against SeaweedFS on loopback.
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ok } from '@storytelling/dev/families/caller';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { freePorts } from '@storytelling/dev/stack/ports';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import which from 'which';
import { startTestStack } from '../support/stack';

const HOST = '127.0.0.1';
const weed = await which(process.env.WEED ?? 'weed', { nothrow: true });
if (!weed) console.warn('Skipped: SeaweedFS’s `weed` is not on PATH, and WEED does not name it.');

async function startSeaweed() {
  const dir = await mkdtemp(join(tmpdir(), 'storytelling-s3-'));
  const credentials = [{ accessKey: 'stories', secretKey: 'stories-secret' }];
  const identities = [{ name: 'server', credentials, actions: ['Read', 'Write'] }];
  await writeFile(join(dir, 's3.json'), JSON.stringify({ identities }));

  const free = [await freePorts(HOST), await freePorts(HOST)].flatMap(Object.values);
  const [master, , filer, s3] = free;
  const ports = ['master', 'volume', 'filer', 's3'].flatMap((part, at) => [
    `-${part}.port=${free[at]}`,
    `-${part}.port.grpc=${free[at + 4]}`,
  ]);
  const flags = [
    '-s3',
    '-s3.config=s3.json',
    '-s3.port.iceberg=0',
    '-master.telemetry=false',
    '-volume.max=30',
  ];
  const server = execa(weed, ['server', `-ip=${HOST}`, `-dir=${dir}`, ...ports, ...flags], {
    cwd: dir,
    reject: false,
    stdio: 'ignore',
  });
  await pWaitFor(() => fetch(`http://${HOST}:${s3}/healthz`).then(Boolean, () => false));
  await execa(weed, ['shell', `-master=${HOST}:${master}.${free[4]}`], {
    input: 's3.bucket.create -name pictures',
  });

  return {
    settings: {
      S3_BUCKET: 'pictures',
      S3_ENDPOINT: `http://${HOST}:${s3}`,
      S3_ACCESS_KEY_ID: credentials[0].accessKey,
      S3_SECRET_ACCESS_KEY: credentials[0].secretKey,
    },
    signal: (name) => server.kill(name),
    async filesOf(story) {
      const folder = `http://${HOST}:${filer}/buckets/pictures/illustrations/${story.id}/`;
      const listing = await fetch(folder, { headers: { accept: 'application/json' } });
      const entries = (listing.ok && (await listing.json()).Entries) || [];
      return entries.map(({ FullPath }) => FullPath.split('/').at(-1));
    },
    async stop() {
      server.kill('SIGKILL');
      await server;
      await rm(dir, { recursive: true });
    },
  };
}

describe.skipIf(!weed)('with S3_BUCKET', () => {
  let store, stack;
  beforeAll(async () => {
    store = await startSeaweed();
    stack = await startTestStack({ settings: store.settings });
  });
  afterAll(() => Promise.all([stack?.stop(), store?.stop()]));

  test('pictures are stored in the bucket, served by our server, and removed with their story', async () => {
    const story = await writeStory(await newChild(stack));
    const { id, url } = await story.illustrate();
    expect(await store.filesOf(story)).toContain(`${id}.png`);
    expect(existsSync(join(stack.dataDir, 'illustrations'))).toBe(false);
    expect(new URL(url).origin).toBe(stack.url);
    expect(String((await ok(stack.nobody.get(url))).subarray(8, 12))).toBe('WEBP');

    await ok(story.author.delete(story.path));
    await expect.poll(() => store.filesOf(story)).toEqual([]);
  });

  test('a store that hangs fails the picture at no cost, and recovers with no restart', async () => {
    const story = await writeStory(await newChild(stack));
    store.signal('SIGSTOP');
    expect(await story.paint()).toMatchObject({ status: 'failed', failure: 'error' });
    store.signal('SIGCONT');

    expect(await story.paint()).toMatchObject({ status: 'ready' });
    expect((await story.draft()).imagesUsed).toBe(1);
    await expect.poll(() => store.filesOf(story), { timeout: 60_000 }).toHaveLength(3);
  });
});
