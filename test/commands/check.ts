// `npm test`: builds, lints, type-checks and runs every quick test.
import { readFile } from 'node:fs/promises';
import { generateApiFiles } from '@storytelling/dev/api-package/generate';
import { buildEverything } from '@storytelling/dev/build/everything';
import { cargo } from '@storytelling/dev/build/server';
import { runCommand } from '@storytelling/dev/curable';
import { ensureChromium } from '../support/chromium';
import { conclude, inTurn, sideBySide } from './steps';

// Rust's own tests share the server's compiled dependencies, and need no optimising themselves.
const quickToCompile = ['--config', 'profile.release.package.storytelling-server.opt-level=0'];

async function apiIsFresh() {
  for (const { path, text } of await generateApiFiles()) {
    if ((await readFile(path, 'utf8')) !== text)
      throw new Error(`${path} is stale. Run: npm run api`);
  }
}

await runCommand(async () => {
  await Promise.all([buildEverything(), ensureChromium()]);
  await sideBySide({
    clippy: () =>
      cargo('clippy', '--quiet', '--release', '--locked', '--all-targets', '--', '-D', 'warnings'),
    ESLint: 'eslint --max-warnings 0 .',
    'types of the app': 'tsc -p app',
    'types of the rest': 'tsc -p .',
    Prettier: 'prettier --check --log-level warn .',
    rustfmt: () => cargo('fmt', '--check'),
    'import rules': 'depcruise api/src app/src art/src cli/src dev/src painter/src',
    'unused code and packages': 'knip --no-progress',
    'api/ matches the server': apiIsFresh,
  });
  await inTurn({
    'Rust tests': () =>
      cargo('test', '--quiet', '--release', '--lib', '--examples', ...quickToCompile),
    'logic and server tests': 'vitest run',
    'screens on iOS and Android': 'npm test --silent --workspace app',
    'browser tests': 'playwright test',
  });
  conclude();
});
