// Puts a piece where the page says: up a tree, on a rock, in a box, under a table.
import { place } from '@storytelling/art/draw/svg';
import type { Doings, Relation } from '@storytelling/art/reader/reading';
import type { Piece, Stage, Tableau } from './stage';
import { drawThing, isOutOfPlace } from './thing-pieces';

interface Fit {
  /** The size that the thing is drawn at. */
  size: number;
  /** Where the piece stands, as shares of that size. */
  up?: number;
  along?: number;
  /** The tallest that the piece may be, in the same measure. */
  room?: number;
  /** The thing hides the piece's lower part, and `up` is its rim. */
  isInFront?: boolean;
}

const holds = (size: number, up: number): Fit => ({ size, up, isInFront: true });
const TREETOP: Fit = { size: 440, up: 0.46, room: 0.45 };
const PUDDLE: Fit = { size: 300, up: 0.06 };

const FITS = new Map<string, Partial<Record<Relation, Fit>>>(
  Object.entries({
    tree: { on: TREETOP, in: TREETOP, under: { size: 470, along: 0.17, room: 0.52 } },
    rock: { on: { size: 190, up: 0.62 }, in: holds(190, 0.75) },
    log: { on: { size: 170, up: 0.5 } },
    table: { on: { size: 220, up: 0.55 }, under: { size: 340, room: 0.44 } },
    chair: { on: { size: 210, up: 0.16 } },
    sofa: { on: { size: 300, up: 0.04 } },
    mat: { on: { size: 300, up: 0.05 } },
    wall: { on: { size: 230, up: 0.56 }, in: holds(230, 0.56) },
    fence: { on: { size: 200, up: 0.36 }, in: holds(240, 0.4) },
    bridge: { on: { size: 420, up: 0.32 } },
    trampoline: { on: { size: 280, up: 0.3 } },
    puddle: { on: PUDDLE, in: PUDDLE },
    mushroom: { on: { size: 200, up: 0.84 }, under: { size: 340, along: 0.3, room: 0.44 } },
    box: { on: { size: 170, up: 0.7 }, in: holds(190, 0.85) },
    basket: { in: holds(190, 0.75) },
    pot: { in: holds(200, 0.92) },
    nest: { on: { size: 190, up: 0.36 }, in: { size: 190, up: 0.36 } },
    cage: { in: { ...holds(340, 0), room: 0.66 } },
    tent: { in: { size: 380, room: 0.44 } },
  }),
);

/** Gives nothing where the thing cannot hold the piece that way. */
export function atSpot(piece: Piece, { spot }: Doings, stage: Stage): Tableau | undefined {
  const fit =
    spot &&
    FITS.get(spot.thing.name.replace(/^(?!palm|christmas)\w+ tree$/, 'tree'))?.[spot.relation];
  if (!spot || !fit || piece.zone === 'water' || isOutOfPlace(spot.thing, stage)) return undefined;
  const { size, up = 0, along = 0, room = Infinity, isInFront } = fit;
  const scale = Math.min(1, (room * size) / piece.height);
  const lift = isInFront
    ? Math.max(size * 0.08, up * size - piece.height * scale * 0.35)
    : up * size;
  const layers = [
    drawThing(spot.thing, size, stage),
    place(piece.drawing, { x: along * size, y: -lift, scale }),
  ];
  return {
    shows: [spot.thing],
    piece: {
      drawing: (isInFront ? layers.reverse() : layers).join(''),
      width: Math.max(size * 0.9, piece.width * scale),
      height: Math.max(size * 0.95, lift + piece.height * scale),
      zone: 'ground',
      faces: piece.faces,
    },
  };
}
