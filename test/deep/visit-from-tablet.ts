// Runs on the tablet's side of the cable: uses the product in a browser, then tries the computer's other ports.
import { chromium } from '@playwright/test';
import { answers } from '@storytelling/dev/stack/answers';
import { launchOptions } from '../support/chromium';
import { firstStory } from '../support/first-story';
import { sizes } from '../support/sizes';

const computer = `http://${process.argv[2]}`;
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ baseURL: `${computer}:8080`, viewport: sizes.landscape });
page.setDefaultTimeout(120_000);
await firstStory(page);
const seen = {
  secureContext: await page.evaluate(() => window.isSecureContext),
  expoGo: await answers(`${computer}:8086/status`),
  console: await answers(`${computer}:8082/`),
};
await browser.close();
console.log(JSON.stringify(seen));
