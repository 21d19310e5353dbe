// Makes what the app bundles but the repository does not hold. Alone: `npm run assets -w app`.
import path from 'node:path';
import { appDir } from '../checkout';
import { buildIcons } from './app-icons';
import { buildCoverPictures } from './cover-pictures';
import { buildStickers } from './app-stickers';
import { buildSpellingWords } from './spelling/word-list';
import { buildStoreArt } from './store-art';
import { buildStyleExamples } from './style-examples';

export async function buildAppAssets(): Promise<void> {
  const outDir = path.join(appDir, 'generated');
  await buildIcons(path.join(appDir, 'src'), outDir);
  await buildSpellingWords(outDir);
  await buildStickers(outDir);
  await buildStyleExamples(outDir);
  await buildCoverPictures(outDir);
  await buildStoreArt(appDir);
}

if (process.argv[1] === import.meta.filename) await buildAppAssets();
