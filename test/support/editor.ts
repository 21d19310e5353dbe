// The Story Editor in a browser.
import type { Page } from '@playwright/test';
import type { Story } from '@storytelling/dev/families/story';
import { openAsChild } from './tablet';

export const pageText = (page: Page, number = 1) =>
  page.getByRole('textbox', { name: `Page ${number} text` });

export async function openEditor(page: Page, story: Story) {
  await openAsChild(page, story.author, `write/${story.id}`);
  await pageText(page).waitFor();
}
