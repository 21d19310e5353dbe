// `npm run tour [pattern]`: walks every screen at three sizes, and writes screenshots, books and a report to tour/.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chromium, type Browser } from '@playwright/test';
import { buildEverything } from '@storytelling/dev/build/everything';
import { built, root } from '@storytelling/dev/checkout';
import { Curable, runCommand } from '@storytelling/dev/curable';
import type { Child } from '@storytelling/dev/families/family';
import { ensureChromium, launchOptions } from '../support/chromium';
import { sizes } from '../support/sizes';
import { startTestStack } from '../support/stack';
import { enterPin, openAsChild } from '../support/tablet';
import { writeBooks } from '../tour/books';
import { settledScreenshot, watch } from '../tour/inspect';
import { emptyStops, familyStops, signedOutStops, type Stop } from '../tour/stops';
import { demoWorld, emptyWorld, longestWorld } from '../tour/worlds';

const folder = join(root, 'tour');
const wanted = new RegExp(process.argv[2] ?? '');
const screens = [];
const faults: string[] = [];

async function walk(
  browser: Browser,
  baseURL: string,
  world: string,
  stops: Stop[],
  child?: Child,
) {
  const atSize = async ([size, viewport]) => {
    const page = await browser.newPage({
      baseURL,
      viewport,
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
    });
    if (child) await openAsChild(page, child);
    const inspect = watch(page);
    for (const { name, path, arrive } of stops) {
      const file = `${name}${world}.${size}.png`;
      if (!wanted.test(file)) continue;
      await page.goto(`/app/${path}`);
      if (child && path.startsWith('parent')) await enterPin(page, child.family);
      await page.getByRole('heading').first().waitFor();
      if (!page.url().includes(path.split('?')[0])) faults.push(`${file} shows ${page.url()}`);
      await arrive?.(page);
      await writeFile(join(folder, file), await settledScreenshot(page));
      const found = Object.entries(await inspect());
      screens.push({
        file,
        ...Object.fromEntries(found.map(([kind, list]) => [kind, list.length])),
      });
      faults.push(
        ...found.flatMap(([kind, list]) => list.map((fault) => `${file} ${kind}: ${fault}`)),
      );
      console.log(file);
    }
    await page.close();
  };
  await Promise.all(Object.entries(sizes).map(atSize));
}

await runCommand(async () => {
  await Promise.all([buildEverything(), ensureChromium()]);
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder);
  const stack = await startTestStack(built);
  const browser = await chromium.launch(launchOptions());
  try {
    await walk(browser, stack.url, '', signedOutStops);
    await walk(browser, stack.url, '-empty', emptyStops(), (await emptyWorld(stack)).child);
    for (const [suffix, makeWorld] of Object.entries({ '': demoWorld, '-longest': longestWorld })) {
      const world = await makeWorld(stack);
      await walk(browser, stack.url, suffix, familyStops(world), world.child);
    }
    await writeBooks(stack, browser, folder);
  } finally {
    await browser.close();
    await stack.stop();
  }
  await writeFile(join(folder, 'report.json'), JSON.stringify({ screens }, null, 2));
  console.log(`\n${screens.length} screenshots and report.json are in ${folder}`);
  if (faults.length > 0) throw new Curable(faults.join('\n'));
});
