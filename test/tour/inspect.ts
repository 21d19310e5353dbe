// What the tour counts on every screen: access faults, small targets, outside requests and console errors.
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SMALLEST_TARGET = 44;
const TARGETS =
  'a[href], button, input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';

function smallTargets(page: Page) {
  return page.locator(TARGETS).evaluateAll(
    (targets: HTMLElement[], smallest) =>
      targets
        .filter(
          (target) => target.checkVisibility() && !target.closest('[aria-hidden=true], [inert]'),
        )
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < smallest)
        .map(
          (target) =>
            `${target.ariaLabel ?? target.textContent} is ${target.offsetWidth}×${target.offsetHeight}`,
        ),
    SMALLEST_TARGET,
  );
}

async function axeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_22_AA)
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Starts listening to a page. Each call of the result gives what was found since the last. */
export function watch(page: Page) {
  const outsideRequests: string[] = [];
  const consoleErrors: string[] = [];
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      outsideRequests.push(request.url());
  });
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      consoleErrors.push(`${message.text()} ${message.location().url}`),
  );
  page.on('pageerror', (error) => consoleErrors.push(String(error)));
  return async () => ({
    axeViolations: await axeViolations(page),
    smallTargets: await smallTargets(page),
    outsideRequests: outsideRequests.splice(0),
    consoleErrors: consoleErrors.splice(0),
  });
}

/** Waits until nothing loads or moves any more, and gives the screenshot. */
export async function settledScreenshot(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
  await page.waitForLoadState('networkidle');
  let shot = await page.screenshot();
  for (let tries = 0; tries < 10; tries += 1) {
    const earlier = shot;
    shot = await page.screenshot();
    if (shot.equals(earlier)) break;
  }
  return shot;
}
