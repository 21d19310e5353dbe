// A child's drawing as data: what lies on the canvas, from the bottom up.

export const CANVAS = { width: 1024, height: 768 } as const;

export interface Stroke {
  type: 'stroke';
  color: string;
  size: number;
  /** x, y, x, y, … */
  points: number[];
}

/** The centre and the side of a square. */
interface Square {
  x: number;
  y: number;
  size: number;
}

/** What is put on the canvas whole: a sticker, or one of the story's characters. */
export type Cutout = Square &
  ({ type: 'sticker'; name: string } | { type: 'character'; characterId: string });

export type DrawingItem = Stroke | Cutout;

export interface Drawing {
  backdrop?: string | null;
  items: DrawingItem[];
}

export type Point = [x: number, y: number];

export function pointsOf({ points }: Stroke): Point[] {
  return points.flatMap((y, index): Point[] => (index % 2 ? [[points[index - 1] ?? 0, y]] : []));
}
