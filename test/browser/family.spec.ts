// From a fresh install to a family with children.
import { expect } from '@playwright/test';
import { addChild, newChild, newFamily, type Family } from '@storytelling/dev/families/family';
import { test } from '../support/browser';
import { button, field, openAsParent } from '../support/tablet';

const childrenOf = async ({ device }: Family) =>
  (await device.get<{ items: object[] }>('/children')).body.items;

test('check 1: sign-in', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Sign in with Google').click();
  await page.getByRole('button', { name: 'Continue as a new parent' }).click();

  await expect(page.getByRole('heading', { name: 'Parent Setup' })).toBeVisible();
  await field(page, 'Your name').fill('Mum');
  await field(page, 'Choose a 4-digit PIN').fill('2468');
  await field(page, 'Type the PIN again').fill('2468');
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await button(page, 'Continue').click();

  await expect(page.getByRole('heading', { name: 'Add Child' })).toBeVisible();
  await expect(field(page, 'Handle')).toHaveValue(/^[a-z0-9_]{3,15}$/);
  await field(page, 'Nickname').fill('Mia');
  await field(page, 'Birth year').fill('2019');
  await button(page, 'Save').click();

  await button(page, 'Mia').click();
  await expect(page.getByText('Start your first tale!')).toBeVisible();
});

test('check 2: child limit', async ({ page, stack }) => {
  const family = await newFamily(stack);
  for (const nickname of ['Mia', 'Theo', 'Zuri', 'Ollie', 'Asha'])
    await addChild(family, { nickname });
  await openAsParent(page, family);
  await page.getByRole('tab', { name: 'Children 5' }).click();
  await button(page, 'Add Child').click();

  await expect(page.getByRole('alert')).toHaveText('Maximum of 5 child profiles.');
  expect(await childrenOf(family)).toHaveLength(5);
});

test('a mailed code signs in, and Parent Setup names each thing that is missing', async ({
  page,
  stack,
}) => {
  const address = `${crypto.randomUUID()}@example.com`;
  await page.goto('/');
  await button(page, 'Use e-mail instead').click();
  await field(page, 'E-mail address').fill(` ${address.toUpperCase()} `);
  await button(page, 'Send me a code').click();
  await expect.poll(() => stack.mailTo(address)).toHaveLength(1);
  const [mail] = await stack.mailTo(address);
  await field(page, 'Code').fill(String(mail?.text.match(/\d{6}/)));
  await button(page, 'Sign in').click();

  await field(page, 'Choose a 4-digit PIN').fill('٢٤٦٨');
  await field(page, 'Type the PIN again').fill('2469');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText([
    'This can’t be empty.',
    'The two PINs don’t match.',
    'Tick this to go on.',
  ]);

  await field(page, 'Your name').fill('Baba');
  await field(page, 'Type the PIN again').fill('2468');
  await page.getByRole('checkbox').press('Space');
  await button(page, 'Continue').click();
  await expect(page.getByRole('heading', { name: 'Add Child' })).toBeVisible();
});

test('a field out of range gets a message beside it, and nothing typed is lost', async ({
  page,
  stack,
}) => {
  const { family, handle: takenHandle } = await newChild(stack);
  await openAsParent(page, family);
  await page.getByRole('tab', { name: 'Children' }).click();
  await button(page, 'Add Child').click();

  const typed = { Nickname: '🦊'.repeat(21), 'Birth year': '19', Handle: 'no spaces' };
  for (const [name, text] of Object.entries(typed)) await field(page, name).fill(text);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText([
    /20 characters or fewer/,
    /Type a year/,
    /Use 3 to 15/,
  ]);

  await button(page, 'Back').click();
  await button(page, 'Keep going').click();
  for (const [name, text] of Object.entries(typed))
    await expect(field(page, name)).toHaveValue(text);

  await field(page, 'Nickname').fill('🦊'.repeat(20));
  await field(page, 'Birth year').fill(' २०१९ ');
  await field(page, 'Handle').fill(takenHandle);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(/already has that handle/);

  await field(page, 'Handle').fill(' @Fox_Cub_77 ');
  await button(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Children 2' })).toBeVisible();
  expect((await childrenOf(family))[1]).toMatchObject({ handle: 'fox_cub_77', birthYear: 2019 });
});

test('deleting a child asks first', async ({ page, stack }) => {
  const { family } = await newChild(stack);
  await openAsParent(page, family);
  await page.getByRole('tab', { name: 'Children' }).click();
  await button(page, 'Edit Mia').click();
  await button(page, 'Delete profile').click();
  await button(page, 'Cancel').click();
  expect(await childrenOf(family)).toHaveLength(1);

  await button(page, 'Delete profile').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No children yet')).toBeVisible();
  expect(await childrenOf(family)).toEqual([]);
});
