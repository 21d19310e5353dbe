// Makes a stand-in fail or hang on request, to show how the server copes.
import { EventEmitter, once } from 'node:events';
import type { MiddlewareHandler } from 'hono';
import { z } from 'zod';

export const outageRequest = z.object({
  service: z.enum(['google', 'apple', 'app_store', 'play', 'mail', 'push']),
  mode: z.enum(['ok', 'fail', 'hang']),
});

type Outage = z.infer<typeof outageRequest>;

export class Outages {
  private readonly modes = new Map<Outage['service'], Outage['mode']>();
  private readonly changes = new EventEmitter().setMaxListeners(0);

  set({ service, mode }: Outage): void {
    this.modes.set(service, mode);
    this.changes.emit(service);
  }

  /** Whether to serve a call. A hanging service holds it until the mode changes, then fails it. */
  async admits(service: Outage['service']): Promise<boolean> {
    const mode = this.modes.get(service) ?? 'ok';
    if (mode === 'hang') await once(this.changes, service);
    return mode === 'ok';
  }

  gate(service: Outage['service']): MiddlewareHandler {
    return async (c, next) =>
      (await this.admits(service)) ? next() : c.text('Service unavailable', 503);
  }
}
