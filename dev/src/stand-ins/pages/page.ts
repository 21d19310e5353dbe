// The frame that every stand-in page shares: the banner that says what it is, styles and icons.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { Hono } from 'hono';
import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const require = createRequire(import.meta.url);

const ASSETS = [
  ['/style.css', 'text/css', './style.css'],
  ['/fonts/heading.ttf', 'font/ttf', '@expo-google-fonts/fredoka/500Medium/Fredoka_500Medium.ttf'],
  ['/fonts/body.ttf', 'font/ttf', '@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'],
] as const;

export function assetRoutes(): Hono {
  const routes = new Hono();
  for (const [path, type, file] of ASSETS) {
    const headers = { 'content-type': type, 'cache-control': 'max-age=600' };
    routes.get(path, async (c) =>
      c.body(new Uint8Array(await readFile(require.resolve(file))), { headers }),
    );
  }
  return routes;
}

/** A Phosphor icon. The set is large, so it loads with the first page and not at start-up. */
export function icon(name: string): Markup {
  const set = require('@iconify-json/ph/icons.json') as { icons: Record<string, { body: string }> };
  return html`<svg viewBox="0 0 256 256" aria-hidden="true">${raw(set.icons[name]?.body)}</svg>`;
}

/** The inside of a large button or link: a picture, a name and a line about it. */
export function choice(picture: string, name: string, hint: string): Markup {
  return html`<span class="disc">${icon(picture)}</span>
    <span class="grow"><strong>${name}</strong> <span class="hint">${hint}</span></span>`;
}

export function page({
  title,
  banner,
  body,
}: {
  title: string;
  banner: string;
  body: Markup;
}): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} (stand-in)</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/style.css" />
      </head>
      <body>
        <header>
          ${icon('flask-fill')}
          <p>${banner}</p>
        </header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
}
