// The tour's sample books, made by the app itself from stories that are on the server.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Browser } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { downloadEpub, printToPdf } from '../support/book-export';
import { sampleBooks, writeSampleBook } from '../support/sample-books';
import type { TestStack } from '../support/stack';
import { openAsParent } from '../support/tablet';

const AUTHORS = { english: 'Mia', arabic: 'نور', 'hindi-and-chinese': 'Asha' };

/** Writes each book as PDF and EPUB. The stack must serve the web app. */
export async function writeBooks(stack: TestStack, browser: Browser, folder: string) {
  await mkdir(folder, { recursive: true });
  for (const [name, nickname] of Object.entries(AUTHORS)) {
    const child = await newChild(stack, { nickname });
    const story = await writeSampleBook(child, sampleBooks[name]);
    const context = await browser.newContext({ serviceWorkers: 'block', locale: 'en-GB' });
    const page = await context.newPage();
    await openAsParent(page, child.family, `parent/book/${story.id}`);
    await (await downloadEpub(page)).saveAs(join(folder, `${name}.epub`));
    await writeFile(join(folder, `${name}.pdf`), (await printToPdf(page)).pdf);
    await context.close();
  }
}
