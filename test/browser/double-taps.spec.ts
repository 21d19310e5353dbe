// The second half of a double tap, which lands on whatever the first half brought there.
import { expect } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { button, openAsParent, openTablet } from '../support/tablet';

const devices = [
  { name: 'a mouse', hasTouch: false, clickCounts: [2, 3] },
  { name: 'a touch screen whose browser counts no taps', hasTouch: true, clickCounts: [1, 1] },
];

for (const { name, hasTouch, clickCounts } of devices) {
  test.describe(`with ${name}`, () => {
    test.use({ hasTouch });

    test('more taps on Approve do not approve the next story unread', async ({ page, stack }) => {
      const child = await newChild(stack);
      await (await writeStory(child)).submit();
      const next = await (
        await writeStory(child, { pages: ['Nobody has read this one yet.'] })
      ).submit();
      // Every tap then follows the last at once, however slow this machine is.
      await page.addInitScript(
        "Object.defineProperty(MouseEvent.prototype, 'timeStamp', { value: 1 })",
      );
      await openAsParent(page, child.family);
      await button(page, 'Approve').click();
      await expect(page.getByText('Nobody has read this one yet.')).toBeVisible();
      for (const clickCount of clickCounts) {
        await page.mouse.down({ clickCount });
        await page.mouse.up({ clickCount });
      }

      await button(page, 'Decline').click();
      await expect(page.getByText('No stories are waiting')).toBeVisible();
      expect((await next.draft()).status).toBe('draft');
    });
  });
}

test('quick taps on one key all count', async ({ page, stack }) => {
  const { family } = await newChild(stack, {}, { pin: '1122' });
  await openTablet(page, family);
  await button(page, /^Parent/).click();
  await button(page, '1').dblclick();
  await button(page, '2').dblclick();
  await expect(page.getByRole('heading', { name: 'Parent Dashboard' })).toBeVisible();
});
