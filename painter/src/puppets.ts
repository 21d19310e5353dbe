// The cast's puppets as pixels. They are what keeps a character the same from page to page.
import { renderAsync } from '@resvg/resvg-js';
import type { Character } from '@storytelling/art/cast/look';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import sharp from 'sharp';
import { PICTURE } from './engine';
import type { PaintRequest } from './request';

export function castOnPage({ cast }: PaintRequest): Character[] {
  return cast;
}

/** A square PNG with a clear background. */
export async function puppetPicture(character: Character, side: number): Promise<Buffer> {
  const options = {
    fitTo: { mode: 'width', value: side },
    font: { loadSystemFonts: false },
  } as const;
  return (await renderAsync(puppetSvg(character), options)).asPng();
}

/** On white, in the picture's own shape: stable-diffusion.cpp crops references and drops alpha. */
export async function referencePicture(character: Character): Promise<Buffer> {
  return sharp(await puppetPicture(character, PICTURE.height))
    .resize({ ...PICTURE, fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .png()
    .toBuffer();
}
