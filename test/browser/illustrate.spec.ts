import { expect } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { useSlots } from '../server/pictures';
import { test } from '../support/browser';
import { pageText } from '../support/editor';
import { button, openAsChild, openAsParent } from '../support/tablet';

const FAILED = "Couldn't paint that picture, try again.";

test.afterEach(({ stack }) => stack.setPainter('ok'));

const sheetOf = (page) => page.getByRole('dialog', { name: 'Illustrate page 1' });

async function openSheet(page, story) {
  await openAsChild(page, story.author, `write/${story.id}`);
  await button(page, 'Illustrate').click();
  return sheetOf(page);
}

test('check 6: illustration limit', async ({ page, stack }) => {
  const story = await writeStory(await newChild(stack));
  await useSlots(story, 8);
  const sheet = await openSheet(page, story);
  await expect(sheet).toContainText('8 of 9 used');

  await button(sheet, 'Generate').click();
  await expect(sheet).toContainText('9 of 9 used');
  await button(sheet, 'Attach to page').click();
  await expect(page.getByRole('img', { name: 'Picture for page 1' })).toBeVisible();

  await button(page, 'Illustrate').click();
  await expect(sheet).toContainText('9 of 9 used');
  await expect(button(sheet, 'All 9 illustrations used.')).toBeDisabled();
});

test('check 7: failed illustration', async ({ page, stack }) => {
  const sheet = await openSheet(page, await writeStory(await newChild(stack)));
  for (const [mode, message] of [
    ['fail', FAILED],
    ['unsafe', "Let's try a different idea"],
  ]) {
    await stack.setPainter(mode);
    await button(sheet, 'Generate').click();
    await expect(sheet.getByText(message, { exact: true })).toBeVisible();
    await expect(sheet).toContainText('0 of 9 used');
  }
});

test('the sheet reads the words just typed, and asks about what is missing', async ({
  page,
  stack,
}) => {
  const characters = [{ name: 'Pip', age: 7, emotion: 'brave' }];
  const sheet = await openSheet(
    page,
    await writeStory(await newChild(stack), { pages: ['Pip had a kite.'], characters }),
  );
  await expect(sheet).toContainText('Brave Pip');
  await expect(sheet).toContainText('Where does it happen?');

  await button(sheet, 'Add words').click();
  await pageText(page).fill('Pip and Mia had a kite on the beach.');
  await button(page, 'Illustrate').click();
  await expect(sheet).toContainText('beach');
  await expect(sheet).not.toContainText(/Mia|Where does it happen/);
});

test('a child can keep writing, and hears how the picture ended', async ({ page, stack }) => {
  const story = await writeStory(await newChild(stack));
  const sheet = await openSheet(page, story);
  await stack.setPainter('hang');
  await button(sheet, 'Generate').click();
  await expect(sheet.getByRole('progressbar', { name: 'Painting your picture…' })).toBeVisible();
  await button(sheet, 'Keep writing').click();
  await pageText(page).fill('Still writing');

  await stack.server.stop('SIGKILL');
  await stack.server.start();
  await expect(page.getByText(FAILED)).toBeInViewport();
  await expect
    .poll(async () => Object.values((await story.draft()).cells))
    .toContain('Still writing');
});

test('an undecided picture is offered again, and discarding it keeps the count', async ({
  page,
  stack,
}) => {
  const story = await writeStory(await newChild(stack));
  await story.paint(0, 'cartoon');
  const sheet = await openSheet(page, story);
  await expect(sheet.getByRole('img', { name: 'Your new picture' })).toBeVisible();
  await expect(sheet).not.toContainText('AI');

  await button(sheet, 'Discard').click();
  await button(page.getByRole('dialog', { name: 'Discard this picture?' }), 'Discard').click();
  await expect(button(sheet, 'Generate')).toBeEnabled();
  await expect(sheet).toContainText('1 of 9 used');
  await expect(sheet.getByRole('radio', { name: 'Cartoon' })).toBeChecked();

  await openAsParent(page, story.author.family, `parent/pictures/${story.id}`);
  await expect(page.getByRole('heading', { name: 'Discarded' })).toBeVisible();
  await expect(page.getByText('One night Pip went into the dark forest')).toBeVisible();
});

test('offline, Generate says so and asks for nothing', async ({ page, context, stack }) => {
  const story = await writeStory(await newChild(stack));
  const sheet = await openSheet(page, story);
  await expect(button(sheet, 'Generate')).toBeEnabled();
  await context.setOffline(true);
  await expect(sheet).toContainText('Painting needs the internet.');
  await button(sheet, 'Generate').click();
  await expect(page.getByText('You’re offline. Try this')).toBeInViewport();

  await context.setOffline(false);
  await expect(sheet).toContainText('golden');
  expect((await story.draft()).pictures).toEqual([]);
});

test('reopening a story fetches no picture twice, though its signed URL has changed', async ({
  page,
  context,
  stack,
}) => {
  const story = await writeStory(await newChild(stack), { title: 'Fetched once' });
  await story.illustrate();
  await story.publish('everyone');

  let replies = 0;
  await context.route(/\/(explore|stories\/[\w-]+)(\?.*)?$/, async (route) => {
    if (route.request().isNavigationRequest()) return route.continue();
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('?pass=', `?fresh=${++replies}&pass=`);
    await route.fulfill({ response, body });
  });
  const fetched = [];
  context.on('request', (request) =>
    fetched.push(...(request.url().match(`/pictures/${story.id}/[^?]+`) ?? [])),
  );

  await openAsChild(page, await newChild(stack), 'explore');
  for (let visit = 0; visit < 2; visit++) {
    const before = replies;
    await button(page, /Fetched once/).click();
    await expect.poll(() => replies).toBeGreaterThan(before);
    await button(page, 'Next').click();
    await expect(page.getByRole('img', { name: /page 1/i }).locator('img')).toBeVisible();
    await button(page, 'Previous').click();
    await button(page, 'Back').click();
  }
  expect(fetched.map((path) => path.split('/').at(-1)).sort()).toEqual([
    'page.webp',
    'thumbnail.webp',
  ]);
});
