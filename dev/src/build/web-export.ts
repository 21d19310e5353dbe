// Bundles the web app and compresses it ahead of time, so that the server only sends files.
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { buildAppAssets } from './app-assets';
import { expo } from './expo';
import { buildServiceWorker } from './service-worker';

const encodings = { br: promisify(brotliCompress), gz: promisify(gzip) };

async function compress(file: string): Promise<void> {
  const bytes = await readFile(file);
  for (const [ending, encode] of Object.entries(encodings)) {
    await writeFile(`${file}.${ending}`, await encode(bytes));
  }
}

export async function exportWeb(webDir: string): Promise<void> {
  await buildAppAssets();
  await expo(['export', '--platform', 'web', '--output-dir', webDir]);
  await buildServiceWorker(webDir);
  const files = await glob('**/*.{html,js,css,json,svg,ttf}', { cwd: webDir, absolute: true });
  await Promise.all(files.map(compress));
}
