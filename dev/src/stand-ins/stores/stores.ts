// Joins the two store stand-ins, their checkout page and `/control/purchase`.
import { join } from 'node:path';
import { Hono } from 'hono';
import type { Issuer } from '../identity/issuer';
import type { StandIn, Surroundings } from '../stand-in';
import { StoredRecords } from '../stored';
import { appStoreStandIn } from './app-store';
import { checkoutRoutes } from './checkout';
import { playStandIn } from './play';
import { PRODUCT_ID, type Purchase } from './purchase';
import { purchaseChange, Purchases } from './purchases';

export async function storesStandIn(
  surroundings: Surroundings,
  googleIssuer: Issuer,
): Promise<StandIn & { purchases: Purchases }> {
  const records = new StoredRecords<Purchase>(join(surroundings.dir, 'purchases.jsonl'));
  const [apple, google] = await Promise.all([
    appStoreStandIn(surroundings, records),
    playStandIn(surroundings, records, googleIssuer),
  ]);
  const purchases = new Purchases(records, { apple, google }, surroundings.serverUrl);

  const routes = new Hono()
    .route('/', apple.routes)
    .route('/', google.routes)
    .route('/', checkoutRoutes(purchases))
    .post('/control/purchase', async (c) =>
      c.json(await purchases.change(purchaseChange.parse(await c.req.json()))),
    )
    .get('/control/purchase/:id', (c) => c.json(purchases.find(c.req.param('id'))));

  const settings = {
    ...apple.settings,
    ...google.settings,
    PREMIUM_PRODUCT_IDS: PRODUCT_ID,
    WEB_CHECKOUT_URL: `${surroundings.url}/checkout`,
  };
  return { routes, settings, purchases };
}
