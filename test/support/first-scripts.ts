// The scripts that the built web app loads before it can show anything.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { built } from '@storytelling/dev/checkout';

/** Their size together, as the server sends them to a browser that takes brotli. */
export async function firstScriptsBytes() {
  const page = await readFile(join(built.webDir, 'index.html'), 'utf8');
  const sources = page.match(/(?<=<script[^>]* src=")[^"]+/g) ?? [];
  const files = await Promise.all(
    sources.map((source) => readFile(join(built.webDir, `${source}.br`))),
  );
  return Buffer.concat(files).length;
}
