// The page that Buy and Manage open where there is no real store: in a browser, or in Expo Go.
import { Hono } from 'hono';
import { html } from 'hono/html';
import { z } from 'zod';
import { choice, page, type Markup } from '../pages/page';
import { purchaseState, type PurchaseState } from './purchase';
import type { Purchases } from './purchases';

const buyer = z.object({ account: z.uuid() });

function offerFor(state?: PurchaseState): { label: string; terms: string; next: PurchaseState } {
  if (!state)
    return { label: 'Start free trial', terms: '7 days free, then $4.99 a month', next: 'trial' };
  if (['trial', 'active', 'grace'].includes(state)) {
    return { label: 'Cancel subscription', terms: 'Renews at $4.99 a month', next: 'cancelled' };
  }
  return { label: 'Subscribe', terms: '$4.99 a month', next: 'active' };
}

function framed(body: Markup): Markup {
  return page({
    title: 'Store',
    banner: 'This is a stand-in store. The price is made up and nothing is charged.',
    body,
  });
}

export function checkoutRoutes(purchases: Purchases): Hono {
  return new Hono()
    .get('/checkout', (c) => {
      const { account } = buyer.parse(c.req.query());
      const { label, terms, next } = offerFor(purchases.byAccount().get(account)?.state);
      return c.html(
        framed(
          html`<form class="card" method="post">
              <div class="row">
                ${choice('crown-duotone', 'Children Storytelling Premium', terms)}
              </div>
              <button class="main" name="state" value="${next}">${label}</button>
            </form>
            <a class="button choice" href="/"
              >${choice('sliders-horizontal-duotone', 'Controls', 'Renew, expire or refund a subscription')}</a
            >`,
        ),
      );
    })
    .post('/checkout', async (c) => {
      const { account } = buyer.parse(c.req.query());
      await purchases.setState(account, purchaseState.parse((await c.req.parseBody()).state));
      return c.html(
        framed(
          html`<div class="card">
              <div class="row">
                ${choice('check-circle-duotone', 'All done', 'Close this page to go back to the app.')}
              </div>
            </div>
            <script>
              window.close();
            </script>`,
        ),
      );
    });
}
