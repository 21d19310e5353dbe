// The rules of the easel: what a finger does with each tool, and how much a drawing can hold.
import { limits } from '@storytelling/api/limits';
import {
  CANVAS,
  type Cutout,
  type DrawingItem,
  type Point,
  type Stroke,
} from '@storytelling/art/drawing/drawing';
import { rubOut } from './eraser';

export const MOST_ITEMS = limits.Drawing.items.max;
export const MOST_POINTS = limits.DrawingPoints.max;
export const CUTOUT_SIZES = { least: 60, most: 720, sticker: 180, character: 380 };

/** Closer points add nothing that the eye can see, and would use up the drawing's room. */
const SHORTEST_STEP = 7;

export type Hand =
  | { holds: 'crayon'; color: string; size: number }
  | { holds: 'eraser'; size: number }
  | { holds: 'nothing' };

/** One touch, from finger down to finger up. */
export interface Touch {
  items: DrawingItem[];
  /** Not yet among the items, so that they need no repainting while it grows. */
  stroke?: Stroke;
  /** The index of the cutout being moved. */
  held?: number;
  at: Point;
  /** The drawing ran out of room on the way. */
  full?: boolean;
}

const clamp = (value: number, least: number, most: number): number =>
  Math.round(Math.max(least, Math.min(most, value)));

export const onCanvas = ([x, y]: Point): Point => [
  clamp(x, 0, CANVAS.width),
  clamp(y, 0, CANVAS.height),
];

export function fits(items: DrawingItem[]): boolean {
  const numbers = items.reduce(
    (sum, item) => sum + (item.type === 'stroke' ? item.points.length : 0),
    0,
  );
  return items.length <= MOST_ITEMS && numbers / 2 <= MOST_POINTS;
}

const itemsOf = ({ items, stroke }: Touch): DrawingItem[] => (stroke ? [...items, stroke] : items);

export const without = (items: DrawingItem[], index?: number): DrawingItem[] =>
  items.filter((_, at) => at !== index);

function changed(
  items: DrawingItem[],
  index: number | undefined,
  change: (cutout: Cutout) => Cutout,
): DrawingItem[] {
  return items.map((item, at) => (at === index && item.type !== 'stroke' ? change(item) : item));
}

export function resized(
  items: DrawingItem[],
  index: number | undefined,
  factor: number,
): DrawingItem[] {
  return changed(items, index, (cutout) => ({
    ...cutout,
    size: clamp(cutout.size * factor, CUTOUT_SIZES.least, CUTOUT_SIZES.most),
  }));
}

function movedTo(cutout: Cutout, point: Point): Cutout {
  const [x, y] = onCanvas(point);
  return { ...cutout, x, y };
}

/** Where squares overlap, the finger means the one whose middle is nearest. */
function cutoutAt(items: DrawingItem[], [x, y]: Point): number | undefined {
  let nearest: { index: number; distance: number } | undefined;
  for (const [index, item] of items.entries()) {
    if (item.type === 'stroke') continue;
    const distance = Math.max(Math.abs(item.x - x), Math.abs(item.y - y));
    if (distance <= Math.min(item.size / 2, nearest?.distance ?? Infinity))
      nearest = { index, distance };
  }
  return nearest?.index;
}

/** New cutouts spiral round the middle, so that none hides the one before. */
export function nextSpot(items: DrawingItem[]): { x: number; y: number } {
  const angle = 2.4 * items.filter(({ type }) => type !== 'stroke').length;
  const [x, y] = onCanvas([
    CANVAS.width / 2 - 250 * Math.cos(angle),
    CANVAS.height * 0.58 + 130 * Math.sin(angle),
  ]);
  return { x, y };
}

export const sameItems = (one: DrawingItem[], other: DrawingItem[]): boolean =>
  one.length === other.length && one.every((item, index) => item === other[index]);

function ifItFits(touch: Touch, next: Partial<Touch>): Touch {
  const grown = { ...touch, ...next };
  return fits(itemsOf(grown)) ? grown : { ...touch, full: true };
}

function erased(items: DrawingItem[], from: Point, to: Point, size: number): DrawingItem[] {
  const rubbed = rubOut(items, from, to, size / 2);
  // Cutting a line in two needs room. Without any, the whole line goes, so that erasing always works.
  return fits(rubbed) ? rubbed : rubbed.filter((item) => items.includes(item));
}

/** `selected` is the cutout that jumps to a touch on bare canvas: nobody has to drag. */
export function touchDown(items: DrawingItem[], hand: Hand, at: Point, selected?: number): Touch {
  if (hand.holds === 'crayon') {
    return ifItFits(
      { items, at },
      { stroke: { type: 'stroke', color: hand.color, size: hand.size, points: at } },
    );
  }
  const under = cutoutAt(items, at);
  if (hand.holds === 'eraser') {
    const rubbed = erased(items, at, at, hand.size);
    return { items: rubbed, at, held: sameItems(rubbed, items) ? under : undefined };
  }
  if (under !== undefined) return { items, at, held: under };
  return { items: changed(items, selected, (cutout) => movedTo(cutout, at)), at, held: selected };
}

export function touchMove(touch: Touch, hand: Hand, at: Point): Touch {
  const { items, stroke, held } = touch;
  const [dx, dy] = [at[0] - touch.at[0], at[1] - touch.at[1]];
  if (hand.holds === 'nothing') {
    return {
      at,
      held,
      items: changed(items, held, (cutout) => movedTo(cutout, [cutout.x + dx, cutout.y + dy])),
    };
  }
  if (Math.hypot(dx, dy) < SHORTEST_STEP) return touch;
  // A rub spares the cutouts under it, so it lets go of the one that a tap would have removed.
  if (hand.holds === 'eraser') return { at, items: erased(items, touch.at, at, hand.size) };
  return stroke
    ? ifItFits(touch, { at, stroke: { ...stroke, points: [...stroke.points, ...at] } })
    : touch;
}

export function touchUp(touch: Touch, hand: Hand): DrawingItem[] {
  return hand.holds === 'eraser' ? without(touch.items, touch.held) : itemsOf(touch);
}
