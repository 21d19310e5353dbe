// Writes app/generated: everything that the app bundles but the repository does not hold.
// Run it alone with `npm run assets -w app`.
import path from 'node:path';
import { appDir } from '../checkout';
import { buildIcons } from './app-icons';
import { buildSpellingWords } from './spelling/word-list';

export async function buildAppAssets(): Promise<void> {
  const outDir = path.join(appDir, 'generated');
  await buildIcons(path.join(appDir, 'src'), outDir);
  await buildSpellingWords(outDir);
}

if (process.argv[1] === import.meta.filename) await buildAppAssets();
