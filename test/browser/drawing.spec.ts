import { expect } from '@playwright/test';
import { limits } from '@storytelling/api/limits';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { button, openAsChild } from '../support/tablet';

const pick = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function openEasel(page, stack, items?) {
  const story = await writeStory(await newChild(stack), {
    characters: [{ name: 'Pip', age: 7, emotion: 'brave' }],
  });
  const cell = `drawing/${story.pageIds[0]}`;
  if (items) await story.edit({ [cell]: { backdrop: null, items } });
  await openAsChild(page, story.author, `write/${story.id}`);
  await button(page, 'Draw').click();
  // The offline banner moves the canvas, so it is measured each time.
  const onScreen = async (x, y) => {
    const box = await page.getByRole('img', { name: 'Your drawing', exact: true }).boundingBox();
    return { x: box.x + (x * box.width) / 1024, y: box.y + (y * box.width) / 1024 };
  };
  return {
    onScreen,
    saved: async () => (await story.draft()).cells[cell],
    async drag(...points) {
      for (const [index, point] of points.entries()) {
        const { x, y } = await onScreen(...point);
        await page.mouse.move(x, y);
        if (index === 0) await page.mouse.down();
      }
      await page.mouse.up();
    },
  };
}

const near = (...numbers) => numbers.map((number) => expect.closeTo(number, -1));

test('a drawing made offline, with every tool, reaches the server as it was left', async ({
  page,
  stack,
  context,
}) => {
  const { drag, saved } = await openEasel(page, stack);
  await context.setOffline(true);
  await expect(page.getByText(/offline/i).first()).toBeVisible();
  await pick(page, 'Blue');
  await drag([100, 100], [500, 100]);
  await drag([100, 700], [900, 700]);
  await button(page, 'Undo').click();
  await pick(page, 'Eraser');
  await drag([300, 100]);
  await pick(page, 'Places');
  await pick(page, 'Beach');
  await pick(page, 'Stickers');
  await button(page, 'Sun').click();
  await button(page, 'Bigger').click();
  await drag([850, 150]);
  await pick(page, 'My cast');
  await button(page, 'Pip').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('img', { name: /page 1/i }).locator('img')).toBeVisible();

  await context.setOffline(false);
  await expect.poll(saved).toMatchObject({
    backdrop: 'beach',
    items: [
      { color: '#2F6BDB', points: near(100, 100, 262, 100) },
      { color: '#2F6BDB', points: near(338, 100, 500, 100) },
      { name: 'sun', size: 225, x: near(850)[0] },
      { type: 'character' },
    ],
  });
});

test('a hand resting on the glass neither draws nor stops the finger that does', async ({
  page,
  stack,
  context,
}) => {
  const { onScreen, saved } = await openEasel(page, stack);
  const glass = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    glass.send('Input.dispatchTouchEvent', { type, touchPoints });
  const hand = { id: 1, ...(await onScreen(900, 700)) };
  await touch('touchStart', hand);
  await touch('touchStart', hand, { id: 2, ...(await onScreen(100, 100)) });
  await touch('touchMove', hand, { id: 2, ...(await onScreen(400, 300)) });
  await touch('touchEnd');
  await expect.poll(saved).toMatchObject({ items: [{ points: near(100, 100, 400, 300) }] });
});

test('a full drawing says so kindly, and starting again can be undone', async ({ page, stack }) => {
  const dot = { type: 'stroke', color: '#E8404A', size: 8, points: [900, 700] };
  const items = Array(limits.Drawing.items.max).fill(dot);
  const { drag, saved } = await openEasel(page, stack, items);
  await drag([100, 300], [500, 300]);
  await expect(page.getByText('this picture is full up')).toBeInViewport();

  await pick(page, 'Eraser');
  await button(page, 'Start again').click();
  await expect.poll(saved).toBeUndefined();
  await button(page, 'Undo').click();
  await expect.poll(saved).toEqual({ backdrop: null, items });
});
