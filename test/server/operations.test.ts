import { mkdir, readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { built } from '@storytelling/dev/checkout';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { execa } from 'execa';
import { expect, test } from 'vitest';
import { stackForFile } from '../support/server';

const stack = await stackForFile({ settings: { LOG_LEVEL: 'debug' } });
const { server, dataDir } = stack;

function run(command: string, env: Record<string, string>) {
  return execa(built.serverBinary, [command], { env, extendEnv: false, reject: false, all: true });
}

test('the log has a line for each request, with its id and without words, names or tokens', async () => {
  const child = await newChild(stack, { nickname: 'Zephyrine' });
  const story = await (await writeStory(child, { title: 'The Marmalade Volcano' })).publish();
  const { headers } = await child.get(story.path);
  const log = () => readFile(server.logFile, 'utf8');
  await expect
    .poll(async () =>
      (await log())
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line)),
    )
    .toContainEqual(
      expect.objectContaining({
        request_id: headers.get('x-request-id'),
        route: 'GET /stories/{id}',
        status: 200,
      }),
    );
  for (const secret of [
    'Zephyrine',
    'Marmalade',
    child.token,
    child.family.parent.token,
    child.family.email,
  ]) {
    expect(await log()).not.toContain(secret);
  }
});

test('metrics are on their private port only', async () => {
  const metrics = await (await fetch(`${stack.metricsUrl}/metrics`)).text();
  expect(metrics).toMatch(/^http_request_seconds_count{route="GET \/health",status="2xx"} [1-9]/m);
  expect((await stack.nobody.get('/metrics')).status).toBe(404);
});

test('a made-up method adds no series to the metrics', async () => {
  for (const path of ['/health', '/anything']) await fetch(stack.url + path, { method: 'PURGE' });
  expect(await (await fetch(`${stack.metricsUrl}/metrics`)).text()).not.toContain('PURGE');
});

test('replies forbid caching, sniffing and framing, and the secret key is private', async () => {
  expect(Object.fromEntries((await stack.nobody.get('/health')).headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  });
  expect((await stat(join(dataDir, 'secret.key'))).mode & 0o777).toBe(0o600);
});

test('doctor passes, and names a service that is down', async () => {
  expect(await run('doctor', server.settings)).toMatchObject({ exitCode: 0 });
  const mend = await stack.outage('mail', 'fail');
  const { exitCode, stdout } = await run('doctor', server.settings);
  await mend();
  expect([exitCode, stdout.match(/FAILED +\w+/g)]).toEqual([1, ['FAILED  mail']]);
});

test('serve names every setting that is missing or unsafe', async () => {
  expect((await run('serve', {})).stderr).toMatch(/PUBLIC_URL[^]*DATA_DIR/);
  const bare = await run('serve', { DATA_DIR: dataDir, PUBLIC_URL: 'http://stories.example' });
  for (const fault of [
    'Nobody could sign in',
    'PUBLIC_URL must',
    'TRUSTED_PROXIES is',
    'SUPPORT_EMAIL is',
  ]) {
    expect(bare.stderr).toContain(fault);
  }
  const withStandIns = await run('serve', {
    ...server.settings,
    PUBLIC_URL: 'https://stories.example',
  });
  expect(withStandIns.stderr).toContain('GOOGLE_DISCOVERY_URL must');
});

test('a public server must say who paints, and `none` means its own servers', async () => {
  const inPublic = { DATA_DIR: dataDir, PUBLIC_URL: 'https://stories.example' };
  const objects = async (settings) =>
    (await run('serve', { ...inPublic, ...settings })).stderr.includes(
      'OUTSIDE_PAINTER_NAME is missing',
    );
  expect(await objects({})).toBe(true);
  expect(await objects({ OUTSIDE_PAINTER_NAME: ' ' })).toBe(true);
  expect(await objects({ OUTSIDE_PAINTER_NAME: 'none' })).toBe(false);

  expect(server.settings.OUTSIDE_PAINTER_NAME).toBe('none');
  expect((await stack.nobody.get('/account/notice')).body).toMatchObject({ outsidePainter: null });
});

test('a second server is kept out of a data folder that is in use', async () => {
  expect((await run('serve', server.settings)).stderr).toContain('in use by a running server');
});

test('the web app is sent compressed, with lasting cache headers for hashed files', async () => {
  const web = join(dataDir, 'web');
  await mkdir(join(web, 'assets'), { recursive: true });
  await writeFile(join(web, 'index.html'), '<title>app</title>');
  await writeFile(join(web, 'assets/a1.js'), 'start()');
  await writeFile(join(web, 'assets/a1.js.br'), brotliCompressSync('start()'));
  await server.stop();
  await server.start({ WEB_DIR: web });

  for (const path of ['/', '/app/stories/1']) {
    const { body, headers } = await stack.nobody.get(path);
    expect([String(body), headers.get('cache-control')]).toEqual([
      '<title>app</title>',
      'no-cache',
    ]);
    expect(headers.get('content-security-policy')).toContain("default-src 'self'");
  }
  const script = await fetch(`${stack.url}/assets/a1.js`, { headers: { 'accept-encoding': 'br' } });
  expect(script.headers.get('content-encoding')).toBe('br');
  expect(script.headers.get('cache-control')).toContain('immutable');
  expect(await script.text()).toBe('start()');
  for (const path of ['/assets/old.js', '/assets', '/..%2Fsecret.key']) {
    expect((await stack.nobody.get(path)).status).toBe(404);
  }
});

test('a database from a newer release is refused untouched', async () => {
  await server.stop();
  const file = join(dataDir, 'storytelling.db');
  const newer = await readFile(file);
  // SQLite keeps the schema's version at this place in its header.
  newer.writeInt32BE(999, 60);
  await writeFile(file, newer);
  await expect(server.start()).rejects.toThrow('comes from a newer release');
  expect((await readFile(file)).equals(newer)).toBe(true);
});
