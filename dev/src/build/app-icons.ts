// Takes the icons that the app's source names out of the Iconify sets, so that only those ship.
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { icons as logos } from '@iconify-json/logos';
import { icons as noto } from '@iconify-json/noto';
import { icons as phosphor } from '@iconify-json/ph';
import sharp from 'sharp';

const ICON_NAME = /(?<=['"])(?:ph|noto|logos):[a-z0-9-]+(?=['"])/g;
const PIXELS = 216;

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

/** Emoji and logos become files: as SVG they would swell the first script and paint slowly. */
async function writePicture(name: string, outDir: string): Promise<string> {
  const [prefix, id = ''] = name.split(':');
  const set = prefix === 'noto' ? noto : logos;
  const icon = set.icons[set.aliases?.[id]?.parent ?? id];
  if (!icon) throw new Error(`The app uses ${name}, which is not in that set.`);
  const { width = set.width, height = set.height } = icon;
  // Apple's mark has no colour of its own, and sits on a black button.
  const fill = name === 'logos:apple' ? '#fff' : '#000';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${PIXELS}" height="${PIXELS}" fill="${fill}">${icon.body}</svg>`;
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
        : `  '${name}': { picture: require('${await writePicture(name, outDir)}') },`,
    ),
  );
  await writeFile(
    path.join(outDir, 'icons.ts'),
    `export const icons: Record<string, string | { picture: number }> = {\n${entries.join('\n')}\n};\n`,
  );
}
