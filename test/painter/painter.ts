// A painter for a test: the real service and engine, asked as the server asks it.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { root } from '@storytelling/dev/checkout';
import { loadEngine } from '@storytelling/painter/load-engine';
import { startPainter } from '@storytelling/painter/service';
import { engineSettings } from '@storytelling/painter/settings';
import { onTestFinished } from 'vitest';

export const SECRET = 'a-secret-of-more-than-thirty-two-letters';

export const PIP = { name: 'Pip', age: 7, emotion: 'brave' };
export const EMBER = { name: 'Ember', age: 300, emotion: 'silly', look: { kind: 'dragon' } };

export function pageRequest(text = 'A rainbow shone over the castle.', more = {}) {
  const fixed = { genre: 'adventure', style: 'watercolour', aspectRatio: '4:3', seed: 1, cast: [] };
  return { ...fixed, prompt: text, text, ...more };
}

export async function askPainter(
  { url, secret = SECRET },
  request = pageRequest(),
  signal = undefined,
) {
  const response = await fetch(`${url}/paint`, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}`, 'content-type': 'application/json' },
    body: JSON.stringify(request),
    signal,
  });
  return response.json();
}

export async function painterWith(env) {
  const engine = await loadEngine(engineSettings(env), { onProgress() {} });
  const faults = [];
  const { url, stop } = await startPainter({
    host: '127.0.0.1',
    port: 0,
    secret: SECRET,
    engine: () => engine,
    onFault: (error) => faults.push(String(error)),
  });
  onTestFinished(stop);
  return { url, faults, paint: (request?, signal?) => askPainter({ url }, request, signal) };
}

/** A painter as production runs it: a process of its own. */
export async function painterProcess(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'painter/src/main.ts'], {
    cwd: root,
    env: { PAINTER_PORT: '0', PAINTER_SECRET: SECRET, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill());
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/Painting with .* at (http[^"]+)/)?.[1];
    if (url) return { url, kill: () => child.kill('SIGKILL') };
  }
  throw new Error('The painter did not start.');
}
