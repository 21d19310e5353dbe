// The page from which a person trying the app makes the outside world misbehave.
import { html } from 'hono/html';
import { choice, page, type Markup } from './pages/page';
import type { Subscriber } from './subscribers';

const PAINTER_MODES = {
  ok: 'Paints',
  fail: 'Fails',
  unsafe: 'Refuses as unsafe',
  hang: 'Never answers',
};

const SUBSCRIPTION_STATES = {
  trial: 'Trial',
  active: 'Active',
  cancelled: 'Cancelled',
  grace: 'Grace',
  expired: 'Expired',
  refunded: 'Refunded',
};

type Controls = { painterMode: string; consoleUrl: string; families: Subscriber[] };

function toggles(name: string, labels: Record<string, string>, chosen?: string): Markup {
  return html`<div class="row">
    ${Object.entries(labels).map(
      ([value, label]) =>
        html`<button name="${name}" value="${value}" aria-pressed="${String(value === chosen)}">
          ${label}
        </button>`,
    )}
  </div>`;
}

function subscriptionForm({ accountId, name, state }: Subscriber): Markup {
  return html`<form
    class="stack ruled"
    id="${accountId}"
    method="post"
    action="/subscription"
    aria-label="${name}"
  >
    <h3>${name} ${!state && html`<span class="chip">Free plan</span>`}</h3>
    <input type="hidden" name="accountId" value="${accountId}" />
    ${toggles('state', SUBSCRIPTION_STATES, state)}
  </form>`;
}

export function controlsPage({ painterMode, consoleUrl, families }: Controls): Markup {
  return page({
    title: 'Controls',
    banner: 'Stand-ins for Google, Apple, the stores and mail. They run on this computer only.',
    body: html`<nav class="card">
        <a class="button choice" href="/inbox"
          >${choice('envelope-simple-duotone', 'Inbox', 'Sign-in codes and notices to parents')}</a
        >
        <a class="button choice" href="${consoleUrl}"
          >${choice('shield-check-duotone', 'Moderator console', 'Reported stories, comments and profiles')}</a
        >
      </nav>
      <form class="card" method="post" action="/painter">
        <h2>The painter</h2>
        <p class="hint">Choose what happens when a child taps Generate.</p>
        ${toggles('mode', PAINTER_MODES, painterMode)}
      </form>
      <section class="card">
        <h2>Subscriptions</h2>
        <p class="hint">
          Each family that has signed in is listed here. A button changes its purchase in the store,
          and the store tells the server.
        </p>
        ${families.map(subscriptionForm)}
      </section>`,
  });
}
