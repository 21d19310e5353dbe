// One picture, from request to pixels: read the page, stage it, draw it, finish it.
import { isOneOf } from '@storytelling/art/cast/look';
import { seededRandom } from '@storytelling/art/draw/random';
import { svgDocument } from '@storytelling/art/draw/svg';
import { HEIGHT, INDOORS, WIDTH } from '@storytelling/art/scenery/places';
import sharp from 'sharp';
import { imageOf } from './finish/paper';
import { styleNamed } from './finish/styles';
import { propPainter } from './props';
import { sceneOf, type PictureRequest } from './scene';
import { compose } from './staging/compose';

/** The picture as SVG, before its style's finish. */
export async function drawPicture(request: PictureRequest): Promise<string> {
  const style = styleNamed(request.style);
  const random = seededRandom(`${request.seed} ${request.text}`);
  const scene = sceneOf(request, random);
  const book = seededRandom(`${scene.place} ${request.cast[0]?.name ?? request.genre}`);
  const stage = { ...scene, random, drawProp: await propPainter(style.outline) };
  const drawing = compose(stage, isOneOf(INDOORS, scene.place) ? book : random, style);
  return svgDocument([0, 0, WIDTH, HEIGHT], drawing + style.overlay);
}

export async function paintPicture(request: PictureRequest): Promise<Buffer> {
  // Not resvg: 2.6 aborts the whole process on a clipped or filtered group far outside the picture.
  const flat = await sharp(Buffer.from(await drawPicture(request)))
    .removeAlpha()
    .raw()
    .toBuffer();
  return imageOf(await styleNamed(request.style).finish(flat))
    .png({ compressionLevel: 3 })
    .toBuffer();
}
