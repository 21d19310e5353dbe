// No screening, no picture: a screen that fails stops the picture as surely as one that objects.
import sharp from 'sharp';
import { type Engine, PICTURE, UnsafePicture } from '../engine';

/** Says whether a PNG is unfit for children. */
export type Screen = (png: Buffer, signal: AbortSignal) => Promise<boolean>;

/** The largest picture that any supported engine makes. */
const MAX_PIXELS = 3840 * 2160;
const FORMATS = ['png', 'jpeg', 'webp'];

export function screened(engine: Engine, screens: Screen[]): Engine {
  return {
    ...engine,
    async paint(request, signal) {
      const png = await asPagePicture(await engine.paint(request, signal));
      for (const isUnfit of screens) {
        if (await isUnfit(png, signal)) throw new UnsafePicture();
      }
      return png;
    },
  };
}

/** Screens judge the very pixels that a child will see. Metadata, which can hold the prompt, goes. */
async function asPagePicture(bytes: Buffer): Promise<Buffer> {
  const picture = sharp(bytes, { limitInputPixels: MAX_PIXELS });
  const { format } = await picture.metadata();
  if (!FORMATS.includes(format)) throw new Error(`The engine sent ${format}, not a picture.`);
  return picture.flatten({ background: 'white' }).resize(PICTURE).png().toBuffer();
}
