// A drawing as SVG, the same on the easel, in the reader, on the review screen and in a book.
import type { Character } from '../cast/look';
import { place, shape, svgDocument } from '../draw/svg';
import { puppetSvg } from '../puppet/puppet';
import { backdropSvg } from '../scenery/backdrops';
import { crayonOutline } from './crayon';
import { CANVAS, type Cutout, type Drawing, type DrawingItem } from './drawing';

/** What cutouts are cut from. */
export interface Scrapbook {
  characters: readonly (Character & { id: string })[];
  /** Square SVG documents, by name. */
  stickers: ReadonlyMap<string, string>;
}

const PAPER = shape(`M0 0H${CANVAS.width}V${CANVAS.height}H0Z`, '#FFFFFF');

/** The side of the square that `cutoutArt` draws in. */
export const CUTOUT_SIDE = 100;

/** A document's content, moved to the origin and scaled to a width. Phones cannot nest documents. */
function unwrapped(svg: string, width: number): string {
  const [, viewBox = '', content = ''] =
    /^<svg[^>]*viewBox="([^"]+)"[^>]*>(.*)<\/svg>$/s.exec(svg) ?? [];
  const [left = 0, top = 0, ownWidth = width] = viewBox.split(' ').map(Number);
  const scale = width / ownWidth;
  return place(content, { x: -left * scale, y: -top * scale, scale });
}

/** Empty for a character who has left the story, or a sticker that this version lacks. */
export function cutoutArt(cutout: Cutout, { characters, stickers }: Scrapbook): string {
  if (cutout.type === 'sticker') return unwrapped(stickers.get(cutout.name) ?? '', CUTOUT_SIDE);
  const character = characters.find(({ id }) => id === cutout.characterId);
  return character ? unwrapped(puppetSvg(character), CUTOUT_SIDE) : '';
}

const cutoutKey = (cutout: Cutout): string =>
  cutout.type === 'sticker' ? cutout.name : cutout.characterId;

export function drawingSvg(drawing: Drawing, scrapbook: Scrapbook): string {
  // A sky of fifty stars holds the star once.
  const definitions = new Map<string, { id: string; art: string }>();
  const drawItem = (item: DrawingItem): string => {
    if (item.type === 'stroke') return shape(crayonOutline(item), item.color);
    const key = cutoutKey(item);
    const definition = definitions.get(key) ?? {
      id: `cutout${definitions.size}`,
      art: cutoutArt(item, scrapbook),
    };
    definitions.set(key, definition);
    const { x, y, size } = item;
    return place(`<use xlink:href="#${definition.id}"/>`, {
      x: x - size / 2,
      y: y - size / 2,
      scale: size / CUTOUT_SIDE,
    });
  };
  const items = drawing.items.map(drawItem).join('');
  const defined = [...definitions.values()]
    .map(({ id, art }) => `<g id="${id}">${art}</g>`)
    .join('');
  return svgDocument(
    [0, 0, CANVAS.width, CANVAS.height],
    (drawing.backdrop ? unwrapped(backdropSvg(drawing.backdrop), CANVAS.width) : PAPER) +
      `<g xmlns:xlink="http://www.w3.org/1999/xlink"><defs>${defined}</defs>${items}</g>`,
  );
}
