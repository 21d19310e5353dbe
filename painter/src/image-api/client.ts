// Calls to a service that speaks OpenAI's protocol: bounded replies, and retries that fit in time.
import { setTimeout as sleep } from 'node:timers/promises';
import OpenAI, { APIConnectionError, APIError } from 'openai';
import { UnsafePicture } from '../engine';
import type { ImageApiSettings } from '../settings';

const MAX_REPLY_BYTES = 32 * 1024 * 1024;
const RETRY_PAUSES_MS = [400, 1600];
/** Two pauses this long still leave half of a picture's minute for painting it. */
const LONGEST_PAUSE_MS = 15_000;
const REFUSAL_CODES = ['moderation_blocked', 'content_policy_violation'];

export type Call = <Reply>(
  signal: AbortSignal,
  ask: (api: OpenAI) => Promise<Reply>,
) => Promise<Reply>;

export function imageApi(settings: ImageApiSettings): Call {
  return async (signal, ask) => {
    const api = new OpenAI({
      baseURL: settings.IMAGE_API_URL,
      // The SDK insists on a key, which a server without one ignores.
      apiKey: settings.IMAGE_API_KEY ?? 'none',
      // The SDK's own retries wait past any deadline, and ask again when the quota is gone.
      maxRetries: 0,
      logLevel: 'off',
      fetch: async (url, init) => bounded(await fetch(url, { ...init, signal, redirect: 'error' })),
    });
    for (let attempt = 0; ; attempt++) {
      try {
        return await ask(api);
      } catch (error) {
        const pause = pauseBeforeRetry(error, attempt);
        if (pause === undefined) throw withoutWords(error);
        await sleep(pause, undefined, { signal });
      }
    }
  };
}

function bounded(response: Response): Response {
  let bytes = 0;
  const counter = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      bytes += chunk.length;
      if (bytes > MAX_REPLY_BYTES) throw new Error('The image service sent too large a reply.');
      stream.enqueue(chunk);
    },
  });
  return new Response(response.body?.pipeThrough(counter), response);
}

function pauseBeforeRetry(error: unknown, attempt: number): number | undefined {
  const usual = RETRY_PAUSES_MS[attempt];
  if (usual === undefined || error instanceof APIConnectionError) return usual;
  if (!(error instanceof APIError) || error.type === 'insufficient_quota') return undefined;
  if (error.status !== 429 && !(error.status >= 500)) return undefined;
  const header: string = error.headers?.get('retry-after') ?? '';
  const asked = Number(header) * 1000 || Date.parse(header) - Date.now() || 0;
  return asked > LONGEST_PAUSE_MS ? undefined : Math.max(asked, usual);
}

/** A service's message may quote the child's words, and faults are logged, so only codes go on. */
function withoutWords(error: unknown): unknown {
  if (error instanceof SyntaxError) return new Error('The image service sent broken JSON.');
  if (!(error instanceof APIError) || !error.status) return error;
  if (REFUSAL_CODES.includes(error.code ?? '')) return new UnsafePicture();
  const codes = [...new Set([error.status, error.type, error.code, error.param])].filter(Boolean);
  return new Error(`The image service answered ${codes.join(' ')}`);
}
