// Starts every stand-in for an outside service, and gives the settings that lead the server to them.
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { z } from 'zod';
import { controlRoutes, type ControlOptions } from './controls';
import { identityStandIn } from './identity/identity';
import { Parents, type DemoFamily } from './identity/parents';
import { startMailStandIn } from './mail/mail';
import { Outages } from './outages';
import { assetRoutes } from './pages/page';
import { pushStandIn } from './push';
import type { Surroundings } from './stand-in';
import { storesStandIn } from './stores/stores';
import { Subscribers } from './subscribers';

type Options = ControlOptions & {
  host: string;
  port: number;
  smtpPort: number;
  dataDir: string;
  serverUrl: string;
  demoFamilies: readonly DemoFamily[];
};

type StandIns = { settings: Record<string, string>; stop: () => Promise<void> };

export async function startStandIns(options: Options): Promise<StandIns> {
  const { host, port, smtpPort, dataDir, serverUrl, demoFamilies } = options;
  const surroundings: Surroundings = {
    dir: resolve(dataDir, 'stand-ins'),
    url: `http://${host}:${port}`,
    serverUrl,
    outages: new Outages(),
  };
  await mkdir(surroundings.dir, { recursive: true });

  const parents = new Parents(surroundings.dir, demoFamilies);
  const identity = await identityStandIn(surroundings, parents);
  const stores = await storesStandIn(surroundings, identity.issuers.google);
  const subscribers = new Subscribers(surroundings, parents, stores.purchases);
  const mail = await startMailStandIn(surroundings, host, smtpPort);

  const app = new Hono()
    .route('/', assetRoutes())
    .route('/', controlRoutes(surroundings, subscribers, options))
    .onError((error, c) => {
      if (error instanceof HTTPException) return error.getResponse();
      if (error instanceof z.ZodError) return c.json({ error: z.prettifyError(error) }, 400);
      return c.json({ error: error.message }, error instanceof SyntaxError ? 400 : 500);
    });
  const settings: Record<string, string> = {};
  for (const standIn of [identity, stores, mail, pushStandIn(surroundings)]) {
    app.route('/', standIn.routes);
    Object.assign(settings, standIn.settings);
  }

  const answer = getRequestListener(app.fetch, { overrideGlobalObjects: false });
  const server = createServer((request, response) => void answer(request, response));
  async function stop(): Promise<void> {
    server.close().closeAllConnections();
    await mail.stop();
  }
  await once(server.listen(port, host), 'listening').catch(async (error: unknown) => {
    await stop();
    throw error;
  });
  return { settings, stop };
}
