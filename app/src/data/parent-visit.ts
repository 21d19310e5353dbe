// A parent's stay behind the PIN. The token is in memory only, and ends with it.
import type { Device } from './device';
import type { Actor } from './server/actor';
import type { Connection } from './server/connection';
import { createClient } from './server/transport';

const IDLE_MS = 5 * 60_000;
const KEEP_ALIVE_MS = 60_000;

export class ParentVisit {
  readonly actor: Actor;
  private cancelIdle: (() => void) | undefined;
  private lastCallAt: number;

  constructor(
    private readonly device: Device,
    connection: Connection,
    token: string,
    queries: Actor['queries'],
    private readonly onExpired: () => void,
  ) {
    this.lastCallAt = device.clock.now();
    const api = createClient(device, {
      token: () => token,
      onOutcome: (failure) => {
        this.lastCallAt = device.clock.now();
        connection.report(failure);
        if (failure?.kind === 'refused' && failure.problem.code === 'unauthorized') onExpired();
      },
    });
    this.actor = { api, queries };
    this.noteTouch();
  }

  /** Reading a long story is not idling, and the server only learns that from a request. */
  noteTouch(): void {
    const { clock } = this.device;
    this.cancelIdle?.();
    this.cancelIdle = clock.after(IDLE_MS, this.onExpired);
    if (clock.now() - this.lastCallAt < KEEP_ALIVE_MS) return;
    this.lastCallAt = clock.now();
    this.actor.api.GET('/parent/dashboard').catch(() => {});
  }

  end(): void {
    this.cancelIdle?.();
  }

  /** Ends every parent token of this tablet on the server too. */
  lock(): void {
    this.end();
    // If this is not heard, the token still runs out within minutes.
    this.actor.api.POST('/parent/lock').catch(() => {});
  }
}
