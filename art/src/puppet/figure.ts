// Joins head, body and limbs into one posed figure, standing on the origin and facing right.
import { isPerson, type Look, type Person } from '../cast/look';
import { INK, darken } from '../draw/color';
import { around, oval, tube, type Curve, type Point } from '../draw/geometry';
import { paired, patch, place, shape } from '../draw/svg';
import { plainTorso } from './anatomy';
import { WHEELCHAIR_SEAT, drawWheelchair, wornBehindBody, wornOnBody } from './extras';
import type { Expression } from './faces';
import { anatomyOf, drawHead } from './head';
import { GARMENTS, drawGarment, sleeveColor, type Garment } from './outfits';
import { SKIN_PAINT } from './palette';
import { POSES, STANCES, type Limb, type PoseName, type Stance } from './poses';

/** Each part's size, against a child's. */
interface Build {
  head: number;
  wide: number;
  tall: number;
  legs: number;
}

const BUILDS: Record<Person | 'creature', Build> = {
  child: { head: 1, wide: 1, tall: 1, legs: 1 },
  grown_up: { head: 0.94, wide: 1.16, tall: 1.45, legs: 1.7 },
  grandparent: { head: 0.94, wide: 1.22, tall: 1.38, legs: 1.42 },
  baby: { head: 0.88, wide: 0.8, tall: 0.66, legs: 0.5 },
  creature: { head: 1, wide: 1, tall: 1, legs: 0.72 },
};

const HIPS_BELOW_NECK = 76;
const HEAD_ABOVE_NECK = 45;
const SOLE = 8;
/** Poses that take a character out of a wheelchair. */
const OFF_THE_GROUND: readonly PoseName[] = ['swim', 'ride'];

const buildOf = ({ kind }: Look): Build => BUILDS[isPerson(kind) ? kind : 'creature'];

/** From the ground to the top of the skull, standing. */
export function heightOf(look: Look): number {
  const { head, tall, legs } = buildOf(look);
  return SOLE + 60 * legs + HIPS_BELOW_NECK * tall + (HEAD_ABOVE_NECK + 55) * head;
}

function garmentOf({ kind, outfit }: Look): Garment | undefined {
  if (outfit !== 'none') return GARMENTS[outfit];
  return isPerson(kind) ? GARMENTS.star : undefined;
}

function limbPainter(look: Look): {
  arm(curve: Curve): string;
  leg(curve: Curve, toe: number): string;
} {
  const skin = SKIN_PAINT[look.skin];
  const garment = garmentOf(look);
  const {
    limbs = darken(skin, 0.07),
    paws,
    winged,
    feet = paws ?? darken(skin, 0.18),
  } = anatomyOf(look);
  const thigh = isPerson(look.kind) ? 20 : 28;
  return {
    arm: (curve) =>
      (winged
        ? shape(tube(curve, 25, 12), darken(skin, 0.16))
        : shape(tube(curve, 17, 14), limbs) + shape(oval(...curve[2], 10.5), paws ?? skin)) +
      (garment
        ? shape(tube(curve, 20, 18, garment.shortSleeves ? 0.32 : 0.78), sleeveColor(garment))
        : ''),
    leg: (curve, toe) =>
      shape(tube(curve, thigh, thigh * 0.72), limbs) +
      (garment?.trousers
        ? shape(tube(curve, thigh + 6, thigh, garment.shorts ? 0.4 : 0.9), garment.trousers)
        : '') +
      place(shape('M-12-6Q0-12 10-6Q24-4 23 5Q22 9 14 9H-8Q-15 8-12-6Z', garment?.shoes ?? feet), {
        x: curve[2][0],
        y: curve[2][1],
        rotate: toe,
      }),
  };
}

export interface Acting {
  pose: PoseName;
  expression: Expression;
  /** Drawn round the origin, and put into the front hand. */
  inHand?: string;
  /** Drawn round the origin, and put between both hands. */
  inArms?: string;
  /** Drawn round the head's centre. */
  helmet?: string;
}

export interface Figure {
  drawing: string;
  /** The middle of the head, the hips and the front hand, for whatever is staged round the figure. */
  head: Point;
  hips: Point;
  hand: Point;
}

export function drawFigure(look: Look, acting: Acting): Figure {
  const { pose, expression, inHand = '', inArms = '', helmet = '' } = acting;
  const build = buildOf(look);
  const { arms, tilt = 0, ...posture } = POSES[pose];
  const isWheeling = look.extras.includes('wheelchair') && !OFF_THE_GROUND.includes(pose);
  const stance: Stance = STANCES[isWheeling ? 'seated' : posture.stance];
  const lean = isWheeling ? 0 : (posture.lean ?? 0);
  const chairScale = Math.max(0.8, build.wide);
  const legLength = isWheeling ? chairScale : build.legs;
  const hipsY = isWheeling
    ? -(WHEELCHAIR_SEAT + SOLE) * chairScale
    : -stance.hips * legLength - SOLE;
  const neckY = -HIPS_BELOW_NECK * build.tall;
  const headY = -HEAD_ABOVE_NECK * build.head;

  const paint = limbPainter(look);
  const onBody = (x: number, y: number): Point => [
    x * build.wide,
    y * (y > 0 ? build.tall : build.wide),
  ];
  const arm = ([bendX, bendY, x, y]: Limb, side: number): string =>
    paint.arm([onBody(side * 25, 15), onBody(bendX, bendY), onBody(x, y)]);
  const spread = (build.wide + legLength) / 2;
  const leg = ([bendX, bendY, x, y]: Limb, side: number, toe = 0): string =>
    paint.leg(
      [
        [side * 16 * build.wide, 0],
        [bendX * spread, bendY * legLength],
        [x * spread, y * legLength],
      ],
      toe,
    );
  const legs = place(
    leg(stance.legs[0], -1, stance.toes?.[0]) + leg(stance.legs[1], 1, stance.toes?.[1]),
    { y: hipsY, rotate: Math.abs(lean) > 30 ? lean : 0 },
  );

  const garment = garmentOf(look);
  const { tail = '', wing = '', torso = plainTorso(SKIN_PAINT[look.skin]) } = anatomyOf(look);
  // A long skirt would hang through the floor or the seat, so sitting gathers it up.
  const gather = garment?.cut === 'long' && stance.hips < 60 ? 0.74 : 1;
  const stretched = (content: string): string =>
    place(content, { scale: build.wide, scaleY: build.tall * gather });
  const fromNeck = (content: string): string =>
    place(place(content, { y: neckY }), { y: hipsY, rotate: lean });
  const [handX, handY] = onBody(arms[1][2], arms[1][3]);
  const chair = isWheeling ? drawWheelchair() : { behind: '', front: '' };

  const drawing =
    fromNeck(stretched(wornBehindBody(look.extras) + tail + paired(wing))) +
    place(chair.behind, { scale: chairScale }) +
    legs +
    fromNeck(
      stretched(
        (garment ? drawGarment(garment) : torso) +
          patch('M-25 2H25L27 9Q2 22-27 9Z', INK, 0.13) +
          wornOnBody(look.extras),
      ),
    ) +
    place(chair.front, { scale: chairScale }) +
    fromNeck(
      place(place(drawHead(look, expression) + helmet, { y: headY, scale: build.head }), {
        rotate: tilt,
      }) +
        place(inArms, { x: 11 * build.wide, y: 42 * build.tall }) +
        arm(arms[0], -1) +
        place(inHand, { x: handX, y: handY, rotate: -lean }) +
        arm(arms[1], 1),
    );
  return {
    drawing,
    head: around(0, hipsY, lean, -neckY - headY),
    hips: [0, hipsY],
    hand: around(...around(0, hipsY, lean, -neckY - handY), lean + 90, handX),
  };
}
