import { expect } from '@playwright/test';
import { newChild } from '@storytelling/dev/families/family';
import { writeStory } from '@storytelling/dev/families/story';
import { test } from '../support/browser';
import { openEditor, pageText } from '../support/editor';
import { sizes } from '../support/sizes';
import { button, openAsParent } from '../support/tablet';

test('check 3: submit for approval', async ({ page, stack }) => {
  const story = await writeStory(await newChild(stack), { pages: [''] });
  await openEditor(page, story);
  for (const [name, age, emotion] of [
    ['Pip', '7', 'Brave'],
    ['Fig', '3', 'Scared'],
  ] as const) {
    await button(page, 'Add character').click();
    await page.getByRole('textbox', { name: 'Name' }).fill(name);
    await page.getByRole('textbox', { name: 'Age', exact: true }).fill(age);
    await page.getByRole('radio', { name: emotion }).click();
    await button(page, 'Add to my story').click();
    await expect(button(page, `Edit ${name}`)).toBeVisible();
  }

  const finish = button(page, 'Finish & send to parent');
  await pageText(page).fill('  Pip found a gold ke  ');
  await expect(page.getByText('Write 1 more letter on a page to finish.')).toBeVisible();
  await expect(finish).toBeDisabled();
  await pageText(page).fill('Pip found a gold key');
  await finish.click();

  await expect(page.getByText('Waiting', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(pageText(page)).not.toBeEditable();
  await expect(button(page, /^(Add page|Add character|Illustrate|Edit Pip)$/)).toHaveCount(0);
  await expect.poll(async () => (await story.draft()).status).toBe('pending');
  expect(Object.values((await story.draft()).cells)).toEqual(
    expect.arrayContaining([
      'Pip found a gold key',
      expect.objectContaining({ name: 'Pip', age: 7, emotion: 'brave' }),
    ]),
  );
  await openAsParent(page, story.author.family);
  await expect(page.getByRole('tab', { name: 'Approvals 1' })).toBeVisible();
});

test('a story is taken back, declined, approved and, after a warning, edited again', async ({
  page,
  stack,
}) => {
  const story = await (await writeStory(await newChild(stack))).submit();
  const status = async () => (await story.draft()).status;
  await openEditor(page, story);
  await button(page, 'Take it back').click();
  await button(page, 'Finish & send to parent').click();
  await expect.poll(status).toBe('pending');

  await story.decline('Add an ending');
  await expect(page.getByText('Add an ending').filter({ visible: true })).toBeVisible();
  await expect(pageText(page)).toBeEditable();

  await story.publish();
  await button(page, 'Edit story').click();
  await expect(page.getByRole('dialog')).toContainText('until your parent approves it again');
  await button(page, 'Yes, edit it').click();
  await pageText(page).fill('And they all lived happily ever after.');
  await expect.poll(status).toBe('draft');
});

test('a full page keeps its last emoji, and a long paste continues on new pages', async ({
  page,
  stack,
}) => {
  const story = await writeStory(await newChild(stack), { pages: ['', 'The end.'] });
  await openEditor(page, story);
  const full = `${'a'.repeat(999)}🦊`;
  await pageText(page).fill(full);
  await expect(page.getByText('1,000 / 1,000')).toBeVisible();
  await page.keyboard.insertText('🐉');
  await expect(page.getByRole('alert')).toContainText('This page is full');
  await expect(pageText(page)).toHaveValue(full);

  const long = 'Pip walked on and on through the forest. '.repeat(60);
  await pageText(page).fill(long);
  await button(page, 'Continue on new pages').click();
  await expect(page.getByText('Page 1 of 4')).toBeVisible();
  await expect
    .poll(async () => {
      const { cells } = await story.draft();
      return (cells.order as string[]).map((id) => cells[`page/${id}`]).join('');
    })
    .toBe(`${long}The end.`);
});

test('pages are added, moved and removed, and Undo brings back a page with its picture', async ({
  page,
  stack,
}) => {
  const story = await writeStory(await newChild(stack), { pages: ['First'] });
  await story.illustrate();
  await openEditor(page, story);
  await button(page, 'Add page').click();
  await pageText(page, 2).pressSequentially('Second thoughts');
  await button(page, 'Undo').click();
  await expect(pageText(page, 2)).toHaveValue('Second ');
  await button(page, 'Redo').click();

  await button(page, 'Arrange pages').click();
  await button(page, 'Move page 2 earlier').click();
  await button(page, 'Remove page 2').click();
  await button(page, 'Remove page').click();
  await button(page, 'Close').click();
  await expect(pageText(page)).toHaveValue('Second thoughts');
  await expect.poll(async () => (await story.draft()).cells.order).not.toContain(story.pageIds[0]);

  await button(page, 'Undo').click();
  await expect(pageText(page, 2)).toHaveValue('First');
  await expect
    .poll(async () => (await story.draft()).cells)
    .toHaveProperty([`image/${story.pageIds[0]}`]);
  await button(page, 'Remove picture').click();
  await button(page.getByRole('dialog'), 'Remove picture').click();
  await expect
    .poll(async () => (await story.draft()).cells)
    .not.toHaveProperty([`image/${story.pageIds[0]}`]);
  expect((await story.draft()).imagesUsed).toBe(1);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the words and the writing tools stay above the keyboard', async ({ page, stack }) => {
    await openEditor(page, await writeStory(await newChild(stack)));
    for (const { width, height } of Object.values(sizes)) {
      await page.setViewportSize({ width, height });
      await expect(button(page, 'Add page')).toBeVisible();
      await pageText(page).tap();
      await page.setViewportSize({ width, height: height - 430 });
      await expect(button(page, 'Add page')).toBeHidden();
      await expect(pageText(page)).toBeFocused();
      await expect(pageText(page)).toBeInViewport({ ratio: 1 });
      await expect(button(page, 'Spelling help')).toBeInViewport({ ratio: 1 });
    }
  });

  test('a title is changed with the keyboard up, and too long a one is explained', async ({
    page,
    stack,
  }) => {
    const story = await writeStory(await newChild(stack));
    await openEditor(page, story);
    await button(page, /^Change the title/).tap();
    const title = page.getByRole('textbox', { name: 'Title' });
    await title.fill('W'.repeat(61));
    await page.setViewportSize({ ...sizes.landscape, height: 400 });
    await expect(button(page, 'Add page')).toBeHidden();
    await expect(page.getByText('Use 60 characters or fewer.')).toBeVisible();
    await title.fill('The Silver Key');
    await title.press('Enter');
    await expect.poll(async () => (await story.draft()).cells.title).toBe('The Silver Key');
  });
});

test('a story typed in Arabic runs right to left without being told', async ({ page, stack }) => {
  const story = await writeStory(await newChild(stack), { pages: [''] });
  await openEditor(page, story);
  await pageText(page).pressSequentially('كان هناك قط');
  await expect(pageText(page)).toHaveValue('كان هناك قط');
  await expect(pageText(page)).toHaveCSS('direction', 'rtl');
  await expect.poll(async () => (await story.draft()).cells.language).toBe('ar');
});

test('a letter is stored even if the tab closes before it is painted', async ({ page, stack }) => {
  const story = await writeStory(await newChild(stack), { pages: ['The en'] });
  await openEditor(page, story);
  await pageText(page).press('End');
  await page.evaluate('window.requestAnimationFrame = () => 0');
  await page.keyboard.type('d.');
  await page.evaluate("dispatchEvent(new Event('pagehide'))");
  await expect
    .poll(async () => (await story.draft()).cells[`page/${story.pageIds[0]}`])
    .toBe('The end.');
});
