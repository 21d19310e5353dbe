// One picture, from request to pixels.
import sharp from 'sharp';
import { emotionOf, type Character } from '@storytelling/art/cast/look';
import { lookOf } from '@storytelling/art/cast/look-of';
import { INK } from '@storytelling/art/draw/color';
import { seededRandom } from '@storytelling/art/draw/random';
import { outlined, place, svgDocument } from '@storytelling/art/draw/svg';
import { drawFigure } from '@storytelling/art/puppet/figure';
import { readPage } from '@storytelling/art/reader/read-page';
import { drawBackdrop } from '@storytelling/art/scenery/backdrops';
import { HEIGHT, WIDTH } from '@storytelling/art/scenery/places';
import { loadProps } from './props';

export interface PictureRequest {
  text: string;
  genre: string;
  style: string;
  seed: number | string;
  cast: readonly Character[];
}

export async function paintPicture({
  text,
  genre,
  style,
  seed,
  cast,
}: PictureRequest): Promise<Buffer> {
  const drawProp = await loadProps();
  const reading = readPage(text, cast);
  const { back, front } = drawBackdrop(reading.place ?? (genre === 'space' ? 'space' : 'meadow'), {
    time: reading.time ?? 'day',
    weather: reading.weather ?? 'clear',
    random: seededRandom(seed + text),
  });
  const figures = cast
    .slice(0, 3)
    .map((character, at) =>
      place(
        drawFigure(lookOf(character), {
          pose: emotionOf(character),
          expression: emotionOf(character),
        }).drawing,
        { x: 220 + at * 220, y: 710, scale: 1.3 },
      ),
    );
  const props = reading.things
    .slice(0, 2)
    .map((thing, at) => place(drawProp(thing, thing.size), { x: 780 + at * 130, y: 710 }));
  const drawing = back + figures.join('') + front;
  const svg = svgDocument(
    [0, 0, WIDTH, HEIGHT],
    (style === 'cartoon' ? outlined(drawing, INK, 3) : drawing) + props.join(''),
  );
  return sharp(Buffer.from(svg)).png().toBuffer();
}
