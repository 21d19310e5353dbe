// The painter's HTTP face. It keeps nothing between requests, so any number can share the work.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { bodyLimit } from 'hono/body-limit';
import { validator } from 'hono/validator';
import { z } from 'zod';
import { type Engine, UnsafePicture } from './engine';
import { type PaintRequest, paintRequest } from './request';

const MAX_REQUEST_BYTES = 128 * 1024;
/** The server gives up by then, so nothing outlives it even if its hang-up never arrives. */
export const PAINT_DEADLINE_MS = 60_000;

export interface PainterOptions {
  host: string;
  port: number;
  secret: string;
  /** Asked for every picture. It gives nothing while a model is still loading. */
  engine: () => Engine | undefined;
  onFault: (error: unknown) => void;
  /** How long stopping waits for pictures in progress. */
  graceMs?: number;
}

export interface Painter {
  url: string;
  /** Pictures that outlast the grace are cut off, and the server hands them to another painter. */
  stop(): Promise<void>;
}

type PaintReply = { sent: string } & (
  { outcome: 'painted'; source: Engine['source']; png: string } | { outcome: 'unsafe' | 'failed' }
);

export async function startPainter(options: PainterOptions): Promise<Painter> {
  const app = routes(options);
  const server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  await once(server.listen(options.port, options.host), 'listening');
  return {
    url: `http://${options.host}:${(server.address() as AddressInfo).port}`,
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), options.graceMs);
      await once(server.close(), 'close');
      clearTimeout(cutOff);
    },
  };
}

function routes({ secret, engine, onFault }: PainterOptions) {
  const STATUS = { painted: 200, unsafe: 422, failed: 502 } as const;

  async function paint(using: Engine, request: PaintRequest, left: AbortSignal) {
    const sent = using.wording(request);
    const signal = AbortSignal.any([left, AbortSignal.timeout(PAINT_DEADLINE_MS)]);
    try {
      const png = (await using.paint(request, signal)).toString('base64');
      return { outcome: 'painted', source: using.source, png, sent } satisfies PaintReply;
    } catch (error) {
      const unsafe = error instanceof UnsafePicture;
      if (!unsafe && !left.aborted) onFault(error);
      return { outcome: unsafe ? 'unsafe' : 'failed', sent } satisfies PaintReply;
    }
  }

  return new Hono<{ Variables: { engine: Engine } }>()
    .use(async (c, next) => {
      const ready = engine();
      if (!ready) return c.text('The engine is still loading.', 503);
      c.set('engine', ready);
      return next();
    })
    .get('/health', (c) => c.text('ok'))
    .use(bearerAuth({ token: secret }), bodyLimit({ maxSize: MAX_REQUEST_BYTES }))
    .get('/engine', async (c) => {
      try {
        await c.var.engine.probe?.(c.req.raw.signal);
        return c.text(c.var.engine.name);
      } catch (error) {
        return c.text(`${c.var.engine.name}: ${String(error)}`, 502);
      }
    })
    .post(
      '/paint',
      validator('json', (body, c) => {
        const { data, error } = paintRequest.safeParse(body);
        return error ? c.text(z.prettifyError(error), 400) : data;
      }),
      async (c) => {
        const reply = await paint(c.var.engine, c.req.valid('json'), c.req.raw.signal);
        return c.json(reply, STATUS[reply.outcome]);
      },
    );
}
