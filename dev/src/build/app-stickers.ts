// Takes the drawing screen's stickers out of Noto Emoji. They stay SVG, so a book prints them sharp.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { icons as noto } from '@iconify-json/noto';
import { svgDocument } from '@storytelling/art/draw/svg';
import { STICKER_NAMES } from '@storytelling/art/drawing/sticker-names';

export async function buildStickers(outDir: string): Promise<void> {
  const entries = STICKER_NAMES.map((name) => {
    const body = noto.icons[name]?.body;
    if (!body) throw new Error(`Noto Emoji has no sticker called ${name}.`);
    return [name, svgDocument([0, 0, 128, 128], body)];
  });
  await writeFile(
    path.join(outDir, 'stickers.ts'),
    `export const stickers = new Map<string, string>(${JSON.stringify(entries)});\n`,
  );
}
