// Finds room for the lesser pieces: of many spots tried, each takes the one that hides the least.
import { WIDTH } from '@storytelling/art/scenery/places';
import { WATER_BAND, groundBand, type Piece, type Placed, type Stage } from './stage';

const TRIES = 90;
/** Tall enough to be seen over the heads of the leads. */
const LANDMARK_HEIGHT = 380;

function overlap(a: Placed, b: Placed): number {
  const reach = (a.piece.width * a.scale + b.piece.width * b.scale) / 2 + 12;
  const across = Math.min(reach - Math.abs(a.x - b.x), a.piece.width * a.scale);
  const down =
    Math.min(a.y, b.y) - Math.max(a.y - a.piece.height * a.scale, b.y - b.piece.height * b.scale);
  return Math.max(0, across) * Math.max(0, down);
}

function cost(spot: Placed, taken: readonly Placed[]): number {
  const hidden = taken.reduce((sum, other) => {
    // A small thing at someone's feet hides nothing that matters; behind them it would be lost.
    const isAtFeet =
      spot.y > other.y && spot.piece.height * spot.scale < other.piece.height * other.scale * 0.35;
    return sum + overlap(spot, other) * (isAtFeet ? 0.3 : 1);
  }, 0);
  const [hero] = taken;
  const apart =
    hero && spot.piece.staysByHero
      ? Math.hypot(spot.x - hero.x, spot.y - hero.y + hero.piece.height * hero.scale)
      : 0;
  return hidden + apart * 30 + Math.max(0, Math.abs(spot.x - WIDTH / 2) - 300) * 14;
}

function trySpot(piece: Piece, size: number, { place, random }: Stage): Placed {
  const [groundTop, groundBottom] = groundBand(place);
  const ground = [groundTop - 14, piece.height > 170 ? groundTop + 10 : groundBottom + 8] as const;
  const [top, bottom] = {
    ground,
    water: WATER_BAND[place] ?? ground,
    distance: place === 'river' ? [496, 500] : [groundTop - 40, groundTop - 30],
    air: [
      piece.height * size + 24,
      Math.max(piece.height * size + 40, place === 'underwater' ? 650 : 420),
    ],
  }[piece.zone] as readonly [number, number];
  const depth = random.between(0, 1);
  const scale =
    piece.zone === 'distance'
      ? Math.max(1, LANDMARK_HEIGHT / piece.height)
      : size * (piece.height > 170 && piece.zone !== 'air' ? 0.74 : 0.8 + 0.2 * depth);
  const half = (piece.width * scale) / 2 + 16;
  const x = random.between(half, WIDTH - half);
  return {
    piece,
    x,
    y: top + (bottom - top) * depth,
    scale,
    flip: piece.faces !== 'fixed' && x > WIDTH / 2,
  };
}

/** The leads and the dressing together. */
export function dressStage(
  leads: readonly Placed[],
  dressing: readonly Piece[],
  stage: Stage,
): Placed[] {
  const size = Math.max(
    1.05,
    Math.min(dressing.length > 6 ? 1.1 : 1.4, ...leads.map(({ scale }) => scale * 1.1)),
  );
  const taken = [...leads];
  for (const piece of [...dressing].sort((a, b) => b.height - a.height)) {
    const spots = Array.from({ length: TRIES }, (_, attempt) => {
      // On a crowded stage it is better small than hidden.
      const shrink = attempt % 3 === 2 ? 0.66 : 1;
      const spot = trySpot(piece, size * shrink, stage);
      return {
        spot,
        cost: cost(spot, taken) / shrink ** 2 + (1 - shrink) * piece.width * piece.height,
      };
    });
    const { spot } = spots.reduce((best, other) => (other.cost < best.cost ? other : best));
    taken.push(piece.staysByHero ? { ...spot, flip: spot.x > (leads[0]?.x ?? 0) } : spot);
  }
  return taken;
}
