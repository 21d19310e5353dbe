// Takes the icons that the app's source names out of the Iconify sets, so that only those ship.
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { icons as noto } from '@iconify-json/noto';
import { icons as phosphor } from '@iconify-json/ph';
import sharp from 'sharp';

const ICON_NAME = /(?<=['"])(?:ph|noto):[a-z0-9-]+(?=['"])/g;
const EMOJI_PIXELS = 216;

async function namesUsedIn(sourceDir: string): Promise<string[]> {
  const files = await readdir(sourceDir, { recursive: true });
  const sources = await Promise.all(
    files
      .filter((file) => /\.tsx?$/.test(file))
      .map((file) => readFile(path.join(sourceDir, file), 'utf8')),
  );
  return [...new Set(sources.flatMap((source) => source.match(ICON_NAME) ?? []))].sort();
}

/** Phosphor's bold weight, unless the name asks for the filled one. */
function outlineOf(name: string): string {
  const id = name.slice('ph:'.length);
  const body = phosphor.icons[id.endsWith('-fill') ? id : `${id}-bold`]?.body;
  const outline = body?.match(/ d="([^"]+)"/)?.[1];
  if (!outline) throw new Error(`The app uses ${name}, which Phosphor does not have.`);
  return outline;
}

/** Emoji become picture files: as SVG they would swell the first script and paint slowly. */
async function writeEmoji(name: string, outDir: string): Promise<string> {
  const id = name.slice('noto:'.length);
  const body = noto.icons[noto.aliases?.[id]?.parent ?? id]?.body;
  if (!body) throw new Error(`The app uses ${name}, which Noto Emoji does not have.`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128" width="${EMOJI_PIXELS}" height="${EMOJI_PIXELS}">${body}</svg>`;
  const file = `./emoji/${id}.webp`;
  await sharp(Buffer.from(svg)).webp({ quality: 85 }).toFile(path.join(outDir, file));
  return file;
}

export async function buildIcons(sourceDir: string, outDir: string): Promise<void> {
  await rm(path.join(outDir, 'emoji'), { recursive: true, force: true });
  await mkdir(path.join(outDir, 'emoji'), { recursive: true });
  const entries = await Promise.all(
    (await namesUsedIn(sourceDir)).map(async (name) =>
      name.startsWith('ph:')
        ? `  '${name}': '${outlineOf(name)}',`
        : `  '${name}': { picture: require('${await writeEmoji(name, outDir)}') },`,
    ),
  );
  await writeFile(
    path.join(outDir, 'icons.ts'),
    `export const icons: Record<string, string | { picture: number }> = {\n${entries.join('\n')}\n};\n`,
  );
}
