// Every way in which a request can fail, as one closed union.
import type { Schemas } from '@storytelling/api';

export type Problem = Schemas['Problem'];

export type Failure =
  /** Nothing came back, or something that is not our server answered. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  | { kind: 'server' }
  | { kind: 'refused'; status: number; problem: Problem };

export class RequestError extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind === 'refused' ? failure.problem.code : failure.kind);
  }
}

export function failureOf(error: unknown): Failure | undefined {
  return error instanceof RequestError ? error.failure : undefined;
}

export function refusalOf(error: unknown): Extract<Failure, { kind: 'refused' }> | undefined {
  const failure = failureOf(error);
  return failure?.kind === 'refused' ? failure : undefined;
}

export function refusalCode(error: unknown): Problem['code'] | undefined {
  return refusalOf(error)?.problem.code;
}

/** The code of a refusal that waiting or signing in again will not change. */
export function finalRefusalCode(error: unknown): Problem['code'] | undefined {
  const refusal = refusalOf(error);
  return refusal && ![401, 408, 429].includes(refusal.status) ? refusal.problem.code : undefined;
}

/** The body of a reply. The app's clients throw a `RequestError` for everything else. */
export async function unwrap<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
