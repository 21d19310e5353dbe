// `npm run test:deep`: the long runs, and the checks that need Python, Java or another server.
import { buildEverything } from '@storytelling/dev/build/everything';
import { runCommand } from '@storytelling/dev/curable';
import { ensureChromium } from '../support/chromium';
import { conclude, inTurn } from './steps';

await runCommand(async () => {
  await Promise.all([buildEverything(), ensureChromium()]);
  process.env.DEEP = '1';
  await inTurn({ 'deep tests': ['vitest run', ...process.argv.slice(2)].join(' ') });
  conclude();
});
