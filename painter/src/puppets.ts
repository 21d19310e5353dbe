// The cast's puppets as pixels. They are what keeps a character the same from page to page.
import type { Character } from '@storytelling/art/cast/look';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import { readPage } from '@storytelling/art/reader/read-page';
import sharp from 'sharp';
import { PICTURE } from './engine';
import type { PaintRequest } from './request';

/** Everyone whom the page shows, feeling as the page says. A passer-by gets a puppet too. */
export function figuresOnPage({ text, cast }: PaintRequest): (Character & { inCast: boolean })[] {
  return readPage(text, cast).who.map(({ label, look, feeling, castIndex = -1 }) => {
    const character = cast[castIndex] ?? { name: label, age: 0, emotion: 'happy', look };
    return { ...character, emotion: feeling ?? character.emotion, inCast: castIndex >= 0 };
  });
}

/** A square PNG with a clear background. */
export function puppetPicture(character: Character, side: number): Promise<Buffer> {
  return sharp(Buffer.from(puppetSvg(character)))
    .resize(side, side)
    .png()
    .toBuffer();
}

/** On white, in the picture's own shape: stable-diffusion.cpp crops references and drops alpha. */
export async function referencePicture(character: Character): Promise<Buffer> {
  return sharp(await puppetPicture(character, PICTURE.height))
    .resize({ ...PICTURE, fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}
