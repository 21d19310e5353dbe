// Sends one request: gives up after 8 seconds, and sorts whatever goes wrong into a `Failure`.
import { createApi, type Api } from '@storytelling/api';
import type { Device } from '../device';
import { RequestError, type Failure, type Problem } from './failure';

const TIMEOUT_MS = 8_000;
const HALF_AN_EMOJI = /[\uD800-\uDFFF]/gu;

export interface Caller {
  token?: () => string;
  childId?: string;
  /** Hears how each request ended. */
  onOutcome(failure: Failure | undefined): void;
}

/** A lone surrogate is not valid JSON to the server, and would jam a queue for ever. */
function toJson(body: unknown): string {
  return JSON.stringify(body, (_key, value: unknown) =>
    typeof value === 'string' ? value.replace(HALF_AN_EMOJI, '\uFFFD') : value,
  );
}

async function sortReply(response: Response): Promise<Response | Failure> {
  const { ok, status, headers } = response;
  const type = headers.get('Content-Type') ?? '';
  if (status >= 500) return { kind: 'server' };
  // A hotel's or a school's network answers in our server's place, with a page of its own.
  if (type.includes('html')) return { kind: 'offline' };
  if (type.includes('problem+json')) {
    return { kind: 'refused', status, problem: (await response.json()) as Problem };
  }
  if (!ok) return { kind: 'server' };
  // Read here, so that a reply which stalls halfway times out too.
  return type.includes('json') ? new Response(await response.text(), { status }) : response;
}

async function exchange(device: Device, request: Request): Promise<Response | Failure> {
  const patience = new AbortController();
  const cancelTimeout = device.clock.after(TIMEOUT_MS, () => patience.abort());
  try {
    return await sortReply(await device.fetch(request, { signal: patience.signal }));
  } catch {
    return { kind: patience.signal.aborted ? 'timeout' : 'offline' };
  } finally {
    cancelTimeout();
  }
}

export function createClient(device: Device, { token, childId, onOutcome }: Caller): Api {
  return createApi({
    baseUrl: device.serverUrl,
    bodySerializer: toJson,
    async fetch(request) {
      if (token) request.headers.set('Authorization', `Bearer ${token()}`);
      if (childId) request.headers.set('X-Child-Id', childId);
      const outcome = await exchange(device, request);
      if ('kind' in outcome) {
        onOutcome(outcome);
        throw new RequestError(outcome);
      }
      onOutcome(undefined);
      return outcome;
    },
  });
}
