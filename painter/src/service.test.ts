import { expect, onTestFinished, test } from 'vitest';
import { startPainter } from './service';

const idle = { name: 'idle', source: 'art', wording: () => '', paint: () => Promise.reject() };

async function statusOf(engine, path, { secret = 'right', body = undefined } = {}) {
  const options = { host: '127.0.0.1', port: 0, secret: 'right', onFault() {} };
  const { url, stop } = await startPainter({ ...options, engine: () => engine });
  onTestFinished(stop);
  const headers = { authorization: `Bearer ${secret}`, 'content-type': 'application/json' };
  return (await fetch(url + path, { method: body ? 'POST' : 'GET', headers, body })).status;
}

test('only health is open to a caller without the secret', async () => {
  expect(await statusOf(idle, '/health', { secret: 'wrong' })).toBe(200);
  expect(await statusOf(idle, '/engine', { secret: 'wrong' })).toBe(401);
  expect(await statusOf(idle, '/paint', { secret: 'wrong', body: '{}' })).toBe(401);
});

test('a painter whose model is still loading is not healthy', async () => {
  expect(await statusOf(undefined, '/health')).toBe(503);
});

test('a malformed or oversized request is refused', async () => {
  expect(await statusOf(idle, '/paint', { body: '{"prompt":' })).toBe(400);
  expect(await statusOf(idle, '/paint', { body: '{"prompt":"A cat"}' })).toBe(400);
  expect(await statusOf(idle, '/paint', { body: ' '.repeat(140_000) })).toBe(413);
});
