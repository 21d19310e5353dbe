import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root } from '@storytelling/dev/checkout';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { answers } from '@storytelling/dev/stack/answers';
import { freePorts } from '@storytelling/dev/stack/ports';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestStack } from '../support/stack';

const HOUR = 3_600_000;

const sources = {
  async 'a packed file'(folder) {
    await execa('npm', ['pack', '--pack-destination', folder], { cwd: root });
    return join(
      folder,
      (await readdir(folder)).find((name) => name.endsWith('.tgz')),
    );
  },
  'a git URL': () => `git+file://${root}`,
};

describe.each(Object.keys(sources))('installed from %s', (source) => {
  let folder;
  const storytelling = (command, env = {}) =>
    execa(join(folder, 'node_modules/.bin/storytelling'), [command], {
      cwd: folder,
      env,
      all: true,
      reject: false,
    });

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'storytelling-package-'));
    await writeFile(join(folder, 'package.json'), '{}');
    await execa('npm', ['install', await sources[source](folder)], { cwd: folder });
  }, HOUR);
  afterAll(() => rm(folder, { recursive: true }));

  test('demo serves the app, paints a picture and stops on SIGTERM', async () => {
    const ports = await freePorts('127.0.0.1');
    const [url, standInsUrl] = [ports.server, ports.standIns].map(
      (port) => `http://127.0.0.1:${port}`,
    );
    const demo = storytelling('demo', { PORT: String(ports.server), PAINTER: 'art' });
    await expect.poll(() => answers(`${url}/health`)).toBe(true);

    expect(await answers(url)).toBe(true);
    for (const path of ['/', '/inbox', '/style.css', '/fonts/body.ttf']) {
      expect(await answers(standInsUrl + path), path).toBe(true);
    }
    const story = await writeStory(await newChild({ url, standInsUrl }));
    expect(await story.illustrate()).toMatchObject({ status: 'ready' });
    demo.kill();
    expect((await demo).exitCode).toBe(0);
    expect(await answers(`${url}/health`)).toBe(false);
  });

  test('serve names the settings that are missing', async () => {
    const { exitCode, all } = await storytelling('serve');
    expect(exitCode).not.toBe(0);
    for (const name of ['PAINTER', 'PUBLIC_URL', 'DATA_DIR']) expect(all).toContain(name);
  });

  test('serve runs with a painter of its own, and doctor names a service that is down', async () => {
    const stack = await startTestStack();
    await stack.server.stop();
    const { PAINTER_URLS, PAINTER_SECRET, ...services } = stack.server.settings;
    const settings = { ...services, PAINTER: 'sdcpp', IMAGE_API_URL: `${stack.standInsUrl}/v1` };

    const serve = storytelling('serve', settings);
    await expect.poll(() => answers(stack.url)).toBe(true);
    await newChild(stack);
    serve.kill();
    expect((await serve).exitCode).toBe(0);

    await stack.outage('mail', 'fail');
    const doctor = await storytelling('doctor', settings);
    await stack.stop();
    expect(doctor.exitCode).not.toBe(0);
    expect(doctor.all).toMatch(/fail.*mail|mail.*fail/i);
  });

  test('only the demo holds a stand-in', async () => {
    const dist = join(folder, 'node_modules/children-storytelling/dist');
    const holders = [];
    for (const name of (await readdir(dist)).filter((each) => each !== 'web')) {
      if ((await readFile(join(dist, name))).includes('id-token')) holders.push(name);
    }
    expect(holders).toEqual(['demo.js']);
  });
});
