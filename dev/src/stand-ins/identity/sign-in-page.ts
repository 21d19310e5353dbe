// The pages that stand where Google's and Apple's own sign-in pages would be.
import { html } from 'hono/html';
import { choice, icon, page, type Markup } from '../pages/page';
import { PROVIDERS, type Provider } from './issuer';
import type { Parent } from './parents';

function framed(provider: Provider, body: Markup): Markup {
  const { name } = PROVIDERS[provider];
  return page({
    title: `Sign in with ${name}`,
    banner: `This is a stand-in, not ${name}. It runs on this computer and needs no password.`,
    body,
  });
}

function parentButton({ id, name, description, pin }: Parent): Markup {
  return html`<button class="choice" name="sub" value="${id}">
    ${choice(pin ? 'house-line-duotone' : 'user-duotone', name, description)}
    ${pin && html`<span class="chip">PIN ${pin}</span>`}
  </button>`;
}

export function signInPage(provider: Provider, parents: Parent[]): Markup {
  const here = parents.filter((parent) => parent.provider === provider);
  const demoIsElsewhere = parents.some((parent) => parent.pin && parent.provider !== provider);
  return framed(
    provider,
    html`${
        here.length > 0 &&
        html`<form method="post" class="card">
          <h2>Choose a family</h2>
          ${here.map(parentButton)}
        </form>`
      }
      <form method="post" class="card">
        <h2>Start from nothing</h2>
        <label class="stack">
          <span class="hint">E-mail address (optional; mail goes only to the stand-in inbox)</span>
          <input name="email" type="email" autocomplete="off" />
        </label>
        <button class="main">${icon('user-plus-bold')} Continue as a new parent</button>
      </form>
      <form method="post" class="row">
        <button name="cancel" value="yes">${icon('arrow-left')} Cancel</button>
        ${demoIsElsewhere && html`<p class="hint grow">To visit a demo family, go back and sign in with Google.</p>`}
      </form>`,
  );
}

/** OpenID Connect's `form_post` response: the browser posts the fields to the client. */
export function formPostPage(
  provider: Provider,
  action: string,
  fields: Record<string, string>,
): Markup {
  return framed(
    provider,
    html`<form method="post" action="${action}">
        ${Object.entries(fields).map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
        <p>Taking you back to the app…</p>
      </form>
      <script>
        document.forms[0].submit();
      </script>`,
  );
}
