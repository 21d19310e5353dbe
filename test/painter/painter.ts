// A painter for a test: the real service and engine, asked as the server asks it.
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

export async function askPainter(url, request = pageRequest(), signal = undefined) {
  const response = await fetch(`${url}/paint`, {
    method: 'POST',
    headers: { authorization: `Bearer ${SECRET}`, 'content-type': 'application/json' },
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
  return { url, faults, paint: (request?, signal?) => askPainter(url, request, signal) };
}
