// The bundled-art engine: paints a page from its words, with no model, key or network.
import type { PictureRequest } from './scene';

/** A 1024 by 768 PNG. The same request always gives the same picture. */
export async function paintBundledArt(request: PictureRequest): Promise<Buffer> {
  // Loaded on first use, so that the word lists and native libraries never slow a start.
  const { paintPicture } = await import('./picture');
  return paintPicture(request);
}
