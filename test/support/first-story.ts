// A new family's whole first visit, by taps alone: from signing in to an approved, illustrated story.
import type { Page } from '@playwright/test';
import { button, enterPin, field } from './tablet';

const pin = '2468';

export async function firstStory(page: Page) {
  const tap = (name: string | RegExp) => button(page, name).click();
  const type = (name: string, text: string) => field(page, name).fill(text);

  await page.goto('/');
  await tap('Sign in with Google');
  await tap(/Continue as a new parent/);
  await type('Your name', 'Mum');
  for (const name of ['Choose a 4-digit PIN', 'Type the PIN again']) await type(name, pin);
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await tap('Continue');
  await type('Nickname', 'Ollie');
  await type('Birth year', '2020');
  await type('Handle', 'first_owl');
  await tap('Save');

  await tap('Ollie');
  await tap('New Story');
  await type('Title', 'The Dragon and the Boat');
  await tap('Start writing');
  await type('Page 1 text', 'A green dragon sailed a boat across the sea.');
  await tap('Illustrate');
  await tap('Generate');
  await tap('Attach to page');
  await tap('Finish & send to parent');
  await page.getByText('Waiting', { exact: true }).filter({ visible: true }).first().waitFor();

  await page.goto('/app/parent');
  await enterPin(page, { pin });
  await page.getByRole('img', { name: 'The picture on page 1' }).waitFor();
  await tap('Approve');
  await page.getByText('No stories are waiting').waitFor();
  await tap('Lock and leave');
  await tap('Ollie');
  await page.getByText('Approved', { exact: true }).waitFor();
}
