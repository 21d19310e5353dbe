// Paints one scene in each style, for the Illustrate sheet's style tiles.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { enums } from '@storytelling/api/limits';
import sharp from 'sharp';
import { paintBundledArt } from '../bundled-art/engine';

const pip = {
  kind: 'child',
  skin: 'caramel',
  hair: 'puffs',
  hairColor: 'black',
  outfit: 'raincoat',
};

const SCENE = {
  text: 'Pip and Ember came to the castle under a rainbow.',
  genre: 'adventure',
  seed: 1,
  cast: [
    { name: 'Pip', age: 7, emotion: 'happy', look: pip },
    { name: 'Ember', age: 7, emotion: 'silly', look: { kind: 'dragon' } },
  ],
};

export async function buildStyleExamples(outDir: string): Promise<void> {
  const entries = enums.PictureStyle.map(async (style) => {
    const file = `./example-${style}.webp`;
    await sharp(await paintBundledArt({ ...SCENE, style }))
      .resize(600, 400)
      .toFile(path.join(outDir, file));
    return `  ${style}: require('${file}') as number,\n`;
  });
  const source = `export const styleExamples = {\n${(await Promise.all(entries)).join('')}};\n`;
  await writeFile(path.join(outDir, 'style-examples.ts'), source);
}
