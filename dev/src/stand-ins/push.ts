// The stand-in for Expo's push service. A token with "gone" in it belongs to an uninstalled app:
// the ticket says so, or for "gone-later", only the receipt.
import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { StandIn, Surroundings } from './stand-in';

const message = z.object({ to: z.string(), title: z.string(), body: z.string() });
const NOT_REGISTERED = {
  status: 'error',
  message: 'Not a registered recipient',
  details: { error: 'DeviceNotRegistered' },
};

export function pushStandIn({ url, outages }: Surroundings): StandIn {
  const delivered = new Map<string, z.infer<typeof message>>();

  function deliver(each: z.infer<typeof message>): object {
    if (/gone(?!-later)/.test(each.to)) return NOT_REGISTERED;
    const id = randomUUID();
    delivered.set(id, each);
    return { status: 'ok', id };
  }

  const routes = new Hono()
    .use('/push/*', outages.gate('push'))
    .post('/push/send', async (c) =>
      c.json({
        data: message
          .array()
          .max(100)
          .parse(await c.req.json())
          .map(deliver),
      }),
    )
    .post('/push/getReceipts', async (c) => {
      const { ids } = z.object({ ids: z.string().array().max(1000) }).parse(await c.req.json());
      const receipts = [...delivered]
        .filter(([id]) => ids.includes(id))
        .map(
          ([id, { to }]) => [id, to.includes('gone') ? NOT_REGISTERED : { status: 'ok' }] as const,
        );
      return c.json({ data: Object.fromEntries(receipts) });
    })
    .get('/control/push', (c) =>
      c.json({
        items: [...delivered.values()].filter(({ to }) => to === c.req.query('to')).reverse(),
      }),
    );

  return { routes, settings: { PUSH_API_URL: `${url}/push` } };
}
