// The page that shows what the server has mailed.
import { html } from 'hono/html';
import { icon, page, type Markup } from '../pages/page';

export type Letter = { to: string; subject: string; text: string; receivedAt: Date };

const MOST_SHOWN = 50;

function letterCard({ to, subject, text, receivedAt }: Letter): Markup {
  return html`<article class="card">
    <div>
      <h2>${subject}</h2>
      <p class="hint">To ${to}, at ${receivedAt.toLocaleTimeString()}</p>
    </div>
    <pre>${text}</pre>
  </article>`;
}

export function inboxPage(letters: Letter[]): Markup {
  return page({
    title: 'Inbox',
    banner: 'This is a stand-in mail server. Nothing sent here leaves this computer.',
    body: html`<nav class="row">
        <a class="button" href="/">${icon('sliders-horizontal')} Controls</a>
        <a class="button" href="">${icon('arrow-clockwise')} Check for mail</a>
      </nav>
      ${letters.slice(0, MOST_SHOWN).map(letterCard)}
      ${letters.length === 0 && html`<p class="card">No mail yet. Sign-in codes and notices to parents arrive here.</p>`}`,
  });
}
