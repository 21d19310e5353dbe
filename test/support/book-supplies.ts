// What the app fetches before it makes a book, for tests that call the template directly.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { paintBundledArt } from '@storytelling/dev/bundled-art/engine';
import sharp from 'sharp';

const font = (path) =>
  readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}.ttf`));

const scene = {
  text: 'A fox by a castle.',
  genre: 'adventure',
  style: 'storybook',
  seed: 1,
  cast: [],
};
const jpeg = await sharp(await paintBundledArt(scene))
  .jpeg({ quality: 92 })
  .toBuffer();

export function suppliesFor({ pages }) {
  return {
    pictures: new Map(pages.filter(({ image }) => image).map(({ id }) => [id, jpeg])),
    fonts: {
      display: font('fredoka/600SemiBold/Fredoka_600SemiBold'),
      body: font('lexend/400Regular/Lexend_400Regular'),
    },
  };
}
