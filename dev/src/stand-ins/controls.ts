// The controls page, and the controls that belong to no one stand-in.
import { Hono } from 'hono';
import { z } from 'zod';
import { controlsPage } from './controls-page';
import { outageRequest } from './outages';
import type { Surroundings } from './stand-in';
import { purchaseState } from './stores/purchase';
import type { Subscribers } from './subscribers';

const painterControl = z.object({
  mode: z.enum(['ok', 'fail', 'unsafe', 'hang']),
  delayMs: z.number().min(0).optional(),
});

export type PainterControl = z.infer<typeof painterControl>;

const subscriptionControl = z.object({ accountId: z.uuid(), state: purchaseState });

export type ControlOptions = {
  consoleUrl: string;
  controlPainter: (control: PainterControl) => unknown;
};

export function controlRoutes(
  { outages }: Surroundings,
  subscribers: Subscribers,
  { consoleUrl, controlPainter }: ControlOptions,
): Hono {
  let painterMode = 'ok';

  async function setPainter(request: unknown): Promise<void> {
    const control = painterControl.parse(request);
    await controlPainter(control);
    painterMode = control.mode;
  }

  return new Hono()
    .get('/', async (c) =>
      c.html(controlsPage({ painterMode, consoleUrl, families: await subscribers.list() })),
    )
    .post('/subscription', async (c) => {
      const { accountId, state } = subscriptionControl.parse(await c.req.parseBody());
      await subscribers.purchases.setState(accountId, state);
      return c.redirect(`/#${accountId}`, 303);
    })
    .post('/painter', async (c) => {
      await setPainter(await c.req.parseBody());
      return c.redirect('/', 303);
    })
    .post('/control/painter', async (c) => {
      await setPainter(await c.req.json());
      return c.json({ mode: painterMode });
    })
    .post('/control/outage', async (c) => {
      outages.set(outageRequest.parse(await c.req.json()));
      return c.json({});
    });
}
