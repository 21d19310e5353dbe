// Puts a browser page in the state of a tablet that a family has signed in on.
import { expect, type Page } from '@playwright/test';
import { signIn, type Child, type Family } from '@storytelling/dev/families/family';

async function openSignedIn(page: Page, family: Family, childId: string | null, path: string) {
  const { url } = family.device;
  const { device, account } = await signIn({ url, standInsUrl: family.standIns.url }, family);
  // Any page of the app's origin will do to reach its storage.
  await page.goto(`${url}/health`);
  await page.evaluate((items) => void Object.assign(localStorage, items), {
    'session-token': device.token,
    session: JSON.stringify({ account, childId, renewedAt: Date.now() }),
  });
  await page.goto(`${url}/app/${path}`);
}

/** Opens the Profile Picker. */
export function openTablet(page: Page, family: Family) {
  return openSignedIn(page, family, null, 'family');
}

/** Opens My Stories, or the screen at `path` (see app/src/shell/screens.ts). */
export function openAsChild(page: Page, child: Child, path = 'stories') {
  return openSignedIn(page, child.family, child.id, path);
}

export async function enterPin(page: Page, { pin }: Pick<Family, 'pin'>) {
  await field(page, 'PIN').fill(pin);
  await expect(field(page, 'PIN')).toBeHidden();
}

/** Opens the Parent Dashboard, or the parent's screen at `path`, through the PIN. */
export async function openAsParent(page: Page, family: Family, path = 'parent') {
  await openSignedIn(page, family, null, path);
  await enterPin(page, family);
}

/** A string must be the button's whole name. */
export const button = (page: Pick<Page, 'getByRole'>, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
