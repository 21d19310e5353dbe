// Paints sheets of bundled art to look at: `npx tsx test/art/contact-sheets.ts [sheet] [seed]`.
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EMOTIONS, EXTRAS, KINDS, OUTFITS } from '@storytelling/art/cast/look';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import { backdropSvg } from '@storytelling/art/scenery/backdrops';
import { PLACES } from '@storytelling/art/scenery/places';
import { paintBundledArt } from '@storytelling/dev/bundled-art/engine';
import { root } from '@storytelling/dev/checkout';
import sharp from 'sharp';
import * as book from './sample-book';
import { tuningPages, unseenPages } from './sample-pages';

const [wanted, seed = '1'] = process.argv.slice(2);
const STYLES = ['storybook', 'watercolour', 'cartoon'];
const TILE = { width: 512, height: 384 };

const paint = (texts: string[], cast: typeof book.cast, genre: string) =>
  texts.map((text, index) => ({
    caption: text,
    draw: () => paintBundledArt({ text, cast, genre, seed, style: STYLES[index % 3] ?? '' }),
  }));

const drawn = (caption: string, svg: string) => ({ caption, draw: async () => Buffer.from(svg) });

const sheets = {
  cast: () =>
    KINDS.map((kind, index) => {
      const look = { kind, outfit: OUTFITS[index], extras: EXTRAS.slice(index, index + 1) };
      return drawn(
        kind,
        puppetSvg({ name: kind, age: 7, emotion: EMOTIONS[index % 7] ?? '', look }),
      );
    }),
  places: () => PLACES.map((place) => drawn(place, backdropSvg(place))),
  book: () => paint(book.pages, book.cast, 'adventure'),
  tuning: () => paint(tuningPages(seed), [], 'animals'),
  unseen: () => paint(unseenPages(seed), [], 'animals'),
};

const folder = join(root, 'tour', 'art');
await mkdir(folder, { recursive: true });
for (const [name, list] of Object.entries(sheets)) {
  const pictures = (wanted ?? name) === name ? list() : [];
  if (pictures.length === 0) continue;
  const columns = Math.floor(Math.sqrt(pictures.length));
  const tiles = [];
  for (const [index, { draw }] of pictures.entries()) {
    const input = await sharp(await draw())
      .resize({ ...TILE, fit: 'contain', background: 'white' })
      .png()
      .toBuffer();
    tiles.push({
      input,
      left: (index % columns) * TILE.width,
      top: Math.floor(index / columns) * TILE.height,
    });
  }
  const size = {
    width: columns * TILE.width,
    height: Math.ceil(tiles.length / columns) * TILE.height,
  };
  await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .composite(tiles)
    .toFile(join(folder, `${name}.png`));
  await writeFile(
    join(folder, `${name}.txt`),
    pictures.map(({ caption }, index) => `${index + 1}. ${caption.replaceAll('\n', ' ')}\n`),
  );
  console.log(join(folder, `${name}.png`));
}
