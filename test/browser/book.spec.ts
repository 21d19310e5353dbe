import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { downloadEpub, printToPdf } from '../support/book-export';
import { test } from '../support/browser';
import { sampleBooks, writeSampleBook } from '../support/sample-books';
import { button, enterPin, openAsChild, openAsParent } from '../support/tablet';

test('behind the PIN, a story becomes an e-book and a PDF with a sheet for each page', async ({
  page,
  stack,
}) => {
  const complaints = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  const child = await newChild(stack, { nickname: 'Mia' });
  const story = await writeSampleBook(child, {
    ...sampleBooks.awkward,
    title: '../Fish & <Chips>',
  });
  await openAsChild(page, child, `parent/book/${story.id}`);
  await enterPin(page, child.family);

  const epub = await downloadEpub(page);
  expect(epub.suggestedFilename()).toBe('Fish Chips by Mia.epub');
  const files = unzipSync(await readFile(await epub.path()));
  expect(await sharp(files['book/picture-1.jpg']).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1024,
  });

  const printed = await printToPdf(page);
  expect(printed).toMatchObject({
    fileName: 'Fish Chips by Mia',
    fonts: ['loaded', 'loaded'],
    brokenPictures: 0,
  });
  // The cover, five pages, the rest of the page with sixty lines, and the closing page.
  expect(printed.pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(8);
  expect(complaints).toEqual([]);
});

test('a book is never made with a picture missing, and can be tried again', async ({
  page,
  stack,
}) => {
  const story = await writeStory(await newChild(stack));
  const picture = await story.illustrate();
  await page.route(new RegExp(picture.id), (route) => route.abort());
  await openAsParent(page, story.author.family, `parent/book/${story.id}`);
  await button(page, 'Save as EPUB').click();
  await expect(page.getByText('The book couldn’t be made.')).toBeVisible();

  await page.unrouteAll();
  await downloadEpub(page);
  await expect(page.getByText('The book couldn’t be made.')).toBeHidden();
});
