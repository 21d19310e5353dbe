// The eraser: it rubs a round hole in every stroke that it touches.
import {
  pointsOf,
  type DrawingItem,
  type Point,
  type Stroke,
} from '@storytelling/art/drawing/drawing';

/** The part of the line from `from` to `to` that lies in a circle, as fractions of its length. */
function partInside(
  from: Point,
  to: Point,
  centre: Point,
  radius: number,
): [number, number] | undefined {
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const [cx, cy] = [centre[0] - from[0], centre[1] - from[1]];
  const length = Math.hypot(dx, dy);
  if (length === 0) return Math.hypot(cx, cy) < radius ? [0, 1] : undefined;
  const offLine = (cx * dy - cy * dx) / length;
  if (Math.abs(offLine) >= radius) return undefined;
  const nearest = (cx * dx + cy * dy) / length;
  const half = Math.sqrt(radius ** 2 - offLine ** 2);
  const [enters, leaves] = [(nearest - half) / length, (nearest + half) / length];
  return enters < 1 && leaves > 0 ? [enters, leaves] : undefined;
}

const between = (from: Point, to: Point, along: number): Point => [
  Math.round(from[0] + (to[0] - from[0]) * along),
  Math.round(from[1] + (to[1] - from[1]) * along),
];

function remainsOf(stroke: Stroke, centre: Point, radius: number): Stroke[] {
  let piece: number[] = [];
  const pieces = [piece];
  pointsOf(stroke).forEach((to, index, points) => {
    const from = points[index - 1] ?? to;
    const hole = partInside(from, to, centre, radius + stroke.size / 2);
    if (!hole) return void piece.push(...to);
    if (hole[0] > 0) piece.push(...between(from, to, hole[0]));
    piece = hole[1] < 1 ? [...between(from, to, hole[1]), ...to] : [];
    pieces.push(piece);
  });
  if (pieces.length === 1) return [stroke];
  return pieces.filter((points) => points.length > 0).map((points) => ({ ...stroke, points }));
}

/** Rubs all along the way, however fast the hand moved. Untouched items stay the same objects. */
export function rubOut(
  items: DrawingItem[],
  from: Point,
  to: Point,
  radius: number,
): DrawingItem[] {
  const dabs = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / radius) || 1;
  let remaining = items;
  for (let dab = 1; dab <= dabs; dab++) {
    const centre = between(from, to, dab / dabs);
    remaining = remaining.flatMap<DrawingItem>((item) =>
      item.type === 'stroke' ? remainsOf(item, centre, radius) : item,
    );
  }
  return remaining;
}
