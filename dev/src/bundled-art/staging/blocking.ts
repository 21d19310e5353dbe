// Chooses a shot, and stands the leading pieces in it at different depths.
import type { Random } from '@storytelling/art/draw/random';
import { CENTREPIECES } from '@storytelling/art/scenery/backdrops';
import { HEIGHT, WIDTH } from '@storytelling/art/scenery/places';
import { WATER_BAND, groundBand, type Piece, type Placed, type Stage } from './stage';

interface Shot {
  /** The size of a piece at the front of the stage. */
  scale: number;
  /** How far the backdrop is enlarged. */
  zoom: number;
  /** How many of the leads come so close that the frame cuts off their legs. */
  cropped: number;
}

const SHOTS = {
  wide: { scale: 1.5, zoom: 1, cropped: 0 },
  full: { scale: 1.8, zoom: 1.08, cropped: 0 },
  near: { scale: 2.15, zoom: 1.14, cropped: 0 },
  heroInFront: { scale: 1.5, zoom: 1.1, cropped: 1 },
  close: { scale: 1.6, zoom: 1.22, cropped: 2 },
} satisfies Record<string, Shot>;

/** How near each lead is, from 0 at the back of the stage to 1 at the front. */
const DEPTHS = [
  [1, 0.4, 0.85, 0.1, 0.7],
  [0.5, 1, 0.15, 0.8, 0.2],
  [1, 0.6, 0.25, 0, 0.8],
  [0.95, 0.15, 0.35, 1, 0.2],
];
const MARGIN = 60;
const SPAN = WIDTH - 2 * MARGIN;
const CLOSE_SCALE = 2.45;
/** The share of a cropped piece that stays in the frame. */
const IN_FRAME = 0.8;

function chooseShot(leads: readonly Piece[], dressing: number, { place, random }: Stage): Shot {
  const { wide, full, near, heroInFront, close } = SHOTS;
  const across = leads.reduce((sum, { width }) => sum + width, 0);
  // One small subject would be lost in a wide shot.
  const shots =
    dressing > 4 ? [wide] : across < 340 && dressing <= 1 ? [full, near] : [wide, full, full];
  // A close-up would hide the bed or the bath that makes the room.
  const isSnug = across < 480 && dressing <= 3 && !CENTREPIECES[place];
  if (isSnug && leads[0]?.canBeCropped) shots.push(heroInFront);
  if (isSnug && dressing <= 1 && leads.every(({ canBeCropped }) => canBeCropped)) shots.push(close);
  return random.pick(shots);
}

function footing(piece: Piece, depth: number, height: number, { place }: Stage): number {
  if (piece.zone === 'air') return Math.max(height + 40, 250 + depth * 90 + height / 2);
  const [top, bottom] = (piece.zone === 'water' && WATER_BAND[place]) || groundBand(place);
  return top + (bottom - top) * depth;
}

interface Mark {
  piece: Piece;
  depth: number;
  scale: number;
  isCropped: boolean;
}

function marksFor(leads: readonly Piece[], shot: Shot, random: Random): Mark[] {
  const depths = leads.length > 1 ? random.pick(DEPTHS) : [random.between(0.7, 1)];
  return leads.map((piece, at) => {
    const isCropped = at < shot.cropped;
    const depth = shot.cropped > 0 ? 0.5 - at * 0.12 : (depths[at] ?? 0.5);
    const scale = isCropped ? CLOSE_SCALE - at * 0.2 : shot.scale * (0.68 + 0.32 * depth);
    return { piece, depth, isCropped, scale };
  });
}

const widthOf = (marks: readonly Mark[]): number =>
  marks.reduce((sum, { piece, scale }) => sum + piece.width * scale, 0);

function headroom({ piece, depth, isCropped }: Mark, stage: Stage): number {
  if (isCropped) return (HEIGHT - 110) / IN_FRAME;
  return piece.zone === 'air' ? 480 : footing(piece, depth, 0, stage) - 90;
}

/** Everyone shrinks together until the tallest and the whole line fit, so sizes stay in proportion. */
function shrunkToFit(marks: readonly Mark[], width: number, stage: Stage): Mark[] {
  const upwards = marks.map((mark) => headroom(mark, stage) / (mark.piece.height * mark.scale));
  const fit = Math.min(1, width / widthOf(marks), ...upwards);
  return marks.map((mark) => ({ ...mark, scale: mark.scale * fit }));
}

/** The width that the leads leave free, for bulky things and for a castle behind them. */
function widthKept(leads: number, dressing: readonly Piece[], { place }: Stage): number {
  const bulky = dressing.filter(({ zone, height }) => zone !== 'air' && height > 120);
  const most = bulky.some(({ zone }) => zone === 'distance') ? 250 : 0;
  return Math.min(
    Math.max(most, 340 / Math.max(1, leads)),
    bulky.length * 170 + (place === 'castle' ? 340 : 0),
  );
}

export function blockLeads(
  cast: readonly Piece[],
  dressing: readonly Piece[],
  stage: Stage,
): { placed: Placed[]; zoom: number } {
  const { random } = stage;
  // When everyone is on the move, the hero goes in front, or whoever is being chased.
  const isProcession = cast.every(({ faces }) => faces === 'onward' || faces === 'away');
  const isFleeing = ({ faces }: Piece): number => Number(faces === 'away');
  const leads = isProcession
    ? [...cast].reverse().sort((a, b) => isFleeing(a) - isFleeing(b))
    : cast;
  const shot = chooseShot(leads, dressing.length, stage);
  const kept = widthKept(leads.length, dressing, stage);
  const width = Math.min(SPAN - kept, leads.length === 1 ? SPAN * 0.74 : SPAN);
  const marks = shrunkToFit(marksFor(leads, shot, random), width, stage);

  const slack = SPAN - widthOf(marks);
  const gap = Math.min(slack / (leads.length + 0.5), 120);
  // With other things to show, the leads keep to one side and leave them the other.
  const inset =
    dressing.length + kept > 0 ? random.between(0.04, 0.26) : random.between(0.25, 0.55);
  const start = MARGIN + (slack - gap * (leads.length - 1)) * inset;
  const isMirrored = random.chance(0.4);
  const placed = marks.map(({ piece, depth, isCropped, scale }, at): Placed => {
    const x = start + widthOf(marks.slice(0, at)) + gap * at + (piece.width * scale) / 2;
    const height = piece.height * scale;
    const isOnTheRight = at > 0 && at >= leads.length / 2;
    const looksBack = !isProcession && piece.faces === (isOnTheRight ? 'inward' : 'away');
    return {
      piece,
      scale,
      x: isMirrored ? WIDTH - x : x,
      y: isCropped ? HEIGHT + height * (1 - IN_FRAME) : footing(piece, depth, height, stage),
      flip: piece.faces !== 'fixed' && looksBack !== isMirrored,
    };
  });
  // Enlarging the backdrop would move its shoreline away from whatever floats there.
  return { placed, zoom: WATER_BAND[stage.place] ? 1 : shot.zoom };
}
