// Paints the book of each genre and theme once, since a shelf of SVGs cannot scroll smoothly.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { enums } from '@storytelling/api/limits';
import { closedBookSvg } from '@storytelling/art/cover/closed-book';
import sharp from 'sharp';
import { genreLooks } from '../../../app/src/ui/story-kinds';

const PIXELS = 432;

export async function buildCoverPictures(outDir: string): Promise<void> {
  await mkdir(path.join(outDir, 'covers'), { recursive: true });
  const entries = await Promise.all(
    enums.Genre.flatMap((genre) =>
      enums.Theme.map(async (theme) => {
        const file = `./covers/${genre}-${theme}.webp`;
        await sharp(Buffer.from(closedBookSvg(genreLooks[genre].cover, genre, theme)))
          .resize(PIXELS)
          .webp({ quality: 88 })
          .toFile(path.join(outDir, file));
        return `  '${genre} ${theme}': require('${file}'),`;
      }),
    ),
  );
  await writeFile(
    path.join(outDir, 'covers.ts'),
    `export const covers: Record<string, number> = {\n${entries.join('\n')}\n};\n`,
  );
}
