// Gets a book out of the "Make a book" screen, as a parent does.
import type { Page } from '@playwright/test';
import { button } from './tablet';

export async function downloadEpub(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Save as EPUB').click();
  return download;
}

/** A headless browser has no print dialog, so this notes what the app sends to it, and prints that. */
export async function printToPdf(page: Page) {
  await page.evaluate(`
    document.addEventListener('load', ({ target: frame }) => {
      if (frame.contentWindow) frame.contentWindow.print = () => (window.printed = {
        html: frame.srcdoc,
        fileName: document.title,
        fonts: [...frame.contentDocument.fonts].map((font) => font.status),
        brokenPictures: [...frame.contentDocument.images].filter((image) => !image.naturalWidth).length,
      });
    }, true);`);
  await button(page, 'Save as PDF').click();
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue();

  const printer = await page.context().newPage();
  await printer.setContent(printed.html);
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();
  return { ...printed, pdf };
}
