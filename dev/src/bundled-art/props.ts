// The pictures of things: nearly all are Noto Emoji, read from its package on first use.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { INK, WHITE, channels, mix } from '@storytelling/art/draw/color';
import { place } from '@storytelling/art/draw/svg';
import { THINGS } from '@storytelling/art/reader/lexicon';
import type { SeenThing } from '@storytelling/art/reader/reading';
import { COLORS } from '@storytelling/art/reader/vocabulary/qualities';
import { STORY_PROPS } from './story-props';

/** Draws a thing `size` high, standing on the origin. Like the puppet, it faces right. */
export type DrawProp = (
  thing: Pick<SeenThing, 'picture' | 'color' | 'sort'>,
  size: number,
) => string;

const NOTO_SIZE = 128;
const FACING_RIGHT = ['✈️', '🚀'];
const PAINT = /"#([0-9a-f]{6}|[0-9a-f]{3})"/gi;

async function readNoto<Content>(file: string): Promise<Content> {
  const path = createRequire(import.meta.url).resolve(`@iconify-json/noto/${file}`);
  return JSON.parse(await readFile(path, 'utf8')) as Content;
}

const codePointsOf = (emoji: string): string =>
  [...emoji.replaceAll('\ufe0f', '')].map((part) => part.codePointAt(0)?.toString(16)).join('-');

/** Colours in the one form that the rest of the art can relight. */
const withPlainColors = (body: string): string =>
  body.replace(
    PAINT,
    (_, digits: string) =>
      `"#${(digits.length === 3 ? digits.replace(/./g, '$&$&') : digits).toLowerCase()}"`,
  );

/** Repaints a picture in one colour, keeping its lights and darks. */
function dyed(body: string, dye: string): string {
  const brightness = (digits: string): number =>
    channels(`#${digits}`).reduce((sum, value) => sum + value) / 765;
  const all = [...body.matchAll(PAINT)]
    .map(([, digits = '']) => brightness(digits))
    .sort((a, b) => a - b);
  const middle = all[all.length >> 1] ?? 0.5;
  return body.replace(PAINT, (_, digits: string) => {
    const lift = brightness(digits) - middle;
    return `"${mix(dye, lift > 0 ? WHITE : INK, Math.min(1, Math.abs(lift) * 1.5))}"`;
  });
}

/** Drops the shapes that fade out, such as a candle's halo, which must not be outlined. */
function withoutGlows(body: string): string {
  const fading = [...body.matchAll(/Gradient id="([^"]+)".*?Gradient>/g)].filter(([gradient]) =>
    gradient.includes('stop-opacity'),
  );
  return body.replace(/<(?:path|circle|ellipse)[^>]*\/>/g, (shape) =>
    fading.some(([, id]) => shape.includes(`#${id})`)) ? '' : shape,
  );
}

async function readBodies(): Promise<Map<string, string>> {
  const [{ icons }, names] = await Promise.all([
    readNoto<{ icons: Record<string, { body: string }> }>('icons.json'),
    readNoto<Record<string, string>>('chars.json'),
  ]);
  // Only the pictures of known things are kept: the whole set is 25 MB.
  return new Map(
    THINGS.map(({ picture }) => [
      picture,
      withPlainColors(icons[names[codePointsOf(picture)] ?? picture]?.body ?? ''),
    ]),
  );
}

let bodies: Promise<Map<string, string>> | undefined;

/** A little larger than Noto's square. It clips, as a few pictures have stray shapes far outside. */
const FRAME = 'x="-76" y="-134" width="152" height="152" viewBox="-12 -12 152 152"';

/** `outline` is the width of the line round each thing, whose colour the enclosing group gives. */
export async function propPainter(outline: number): Promise<DrawProp> {
  const pictures = await (bodies ??= readBodies());
  return ({ picture, color, sort }, size) => {
    const own = STORY_PROPS.get(picture);
    if (own) return place(own, { scale: size / 200 });
    const body = pictures.get(picture) ?? '';
    const painted = color
      ? dyed(body, COLORS[color].paint).replace(/id="|url\(#|href="#/g, `$&${color}`)
      : body;
    const scale = size / NOTO_SIZE;
    const edge =
      outline > 0 ? `<g stroke-width="${(2 * outline) / scale}">${withoutGlows(painted)}</g>` : '';
    const face = `<g stroke="none" stroke-width="1" stroke-opacity="1" paint-order="normal">${painted}</g>`;
    const facesLeft = sort === 'animal' || (sort === 'vehicle' && !FACING_RIGHT.includes(picture));
    return place(`<svg ${FRAME}>${edge}${face}</svg>`, { scale, flip: facesLeft });
  };
}
