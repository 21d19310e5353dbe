// The pictures of things: Noto Emoji, read from its package on first use.
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { INK, WHITE, channels, mix } from '@storytelling/art/draw/color';
import { place } from '@storytelling/art/draw/svg';
import { THINGS } from '@storytelling/art/reader/lexicon';
import type { SeenThing } from '@storytelling/art/reader/reading';
import { COLORS } from '@storytelling/art/reader/vocabulary/qualities';

/** Draws a thing `size` high, standing on the origin. Like the puppet, it faces right. */
export type DrawProp = (thing: Pick<SeenThing, 'picture' | 'color'>, size: number) => string;

const NOTO_SIZE = 128;
const NOTO_BASELINE = 122;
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

async function readProps(): Promise<DrawProp> {
  const [{ icons }, names] = await Promise.all([
    readNoto<{ icons: Record<string, { body: string }> }>('icons.json'),
    readNoto<Record<string, string>>('chars.json'),
  ]);
  // Only the pictures of known things are kept: the whole set is 25 MB.
  const bodies = new Map<string, string>();
  for (const { picture } of THINGS) {
    bodies.set(
      picture,
      withPlainColors(icons[names[codePointsOf(picture)] ?? picture]?.body ?? ''),
    );
  }
  return ({ picture, color }, size) => {
    const body = bodies.get(picture) ?? '';
    const painted = color
      ? dyed(body, COLORS[color].paint).replace(/id="|url\(#|href="#/g, `$&${color}`)
      : body;
    // The frame also clips: a few of the pictures have stray shapes outside their square.
    const framed = `<svg x="${-NOTO_SIZE / 2}" y="${-NOTO_BASELINE}" width="${NOTO_SIZE}" height="${NOTO_SIZE}" stroke="none" stroke-width="1" stroke-opacity="1" paint-order="normal">${painted}</svg>`;
    return place(framed, { scale: size / NOTO_SIZE, flip: true });
  };
}

let props: Promise<DrawProp> | undefined;

export const loadProps = (): Promise<DrawProp> => (props ??= readProps());
