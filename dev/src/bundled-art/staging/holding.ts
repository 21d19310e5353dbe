// What a player has in hand, and how it is held.
import { INK } from '@storytelling/art/draw/color';
import { path } from '@storytelling/art/draw/geometry';
import { line, place, type Placement } from '@storytelling/art/draw/svg';
import type { Acting, Figure } from '@storytelling/art/puppet/figure';
import type { PoseName } from '@storytelling/art/puppet/poses';
import type { SeenThing } from '@storytelling/art/reader/reading';
import type { Player } from '../players';
import { PERFORMANCES } from './performances';
import type { Stage } from './stage';
import { drawThing } from './thing-pieces';

export interface Held {
  /** Centred on the origin. */
  drawing: string;
  size: number;
  /** The page's thing that this uses up. */
  thing?: SeenThing;
}

const MOUTHFUL = 56;
const LARGEST_SNACK = 80;
const READABLE = ['book', 'letter', 'newspaper', 'map', 'scroll', 'note'];
const BUILT_BY_HAND = ['snowman', 'sandcastle', 'lego', 'nest', 'fire'];
const OVERHEAD = ['umbrella', 'balloon', 'kite'];
const BOTH_HANDS: readonly PoseName[] = ['carry', 'read', 'sad', 'scared', 'sit'];

/** Things that Noto draws with the handle away from the hand. */
const TURNED = new Map<string, Placement>([
  ['sword', { rotate: 180 }],
  ['key', { rotate: 180 }],
  ['torch', { flip: true }],
]);

const centred = (drawing: string, size: number, name = ''): string =>
  place(place(drawing, { y: size * 0.45 }), TURNED.get(name) ?? {});

export const isHeldOverhead = ({ name }: SeenThing): boolean => OVERHEAD.includes(name);

export function heldBy({ object, action }: Player, stage: Stage): Held | undefined {
  const food = [object, ...stage.things].find((thing) => thing?.sort === 'food');
  if (food && (action === 'eat' || action === 'drink')) {
    // A whole dish is still set out beside those who eat from it.
    const thing = food.size <= LARGEST_SNACK ? food : undefined;
    return { drawing: centred(drawThing(food, MOUTHFUL, stage), MOUTHFUL), size: MOUTHFUL, thing };
  }
  const isByHand =
    action === 'build' && stage.things.some(({ name }) => BUILT_BY_HAND.includes(name));
  const tool = action && !isByHand && PERFORMANCES[action].tool;
  const replacesTool =
    object &&
    ((action === 'cook' && object === food) ||
      action === 'wash' ||
      (action === 'read' && READABLE.includes(object.name)));
  if (tool && !replacesTool) {
    const [picture, size] = tool;
    return {
      drawing: centred(stage.drawProp({ picture }, size), size),
      size,
      thing: stage.things.find((thing) => thing.picture === picture),
    };
  }
  if (!object || isHeldOverhead(object)) return undefined;
  return {
    drawing: centred(drawThing(object, object.size, stage), object.size, object.name),
    size: object.size,
    thing: object,
  };
}

export function grip({ drawing, size }: Held, pose: PoseName): Pick<Acting, 'inHand' | 'inArms'> {
  if (BOTH_HANDS.includes(pose)) return { inArms: drawing };
  // Long tools are gripped in the middle with their working end down; the rest sit on the hand.
  return {
    inHand: place(
      drawing,
      pose === 'work' ? { x: 16, y: 28, flip: true } : { x: size * 0.2, y: -size * 0.3 },
    ),
  };
}

/** An umbrella, or a balloon or kite on its string. It goes behind the figure, to hide no face. */
export function overhead(
  thing: SeenThing,
  { head: [headX, headY], hand: [handX, handY] }: Figure,
  { drawProp }: Stage,
): string {
  if (thing.name === 'umbrella')
    return place(drawProp(thing, 260), { x: handX + 6, y: headY + 86, rotate: -16 });
  const [x, y] = [headX + 112, headY - 66];
  return (
    line(path`M${handX} ${handY}Q${x + 8} ${headY} ${x} ${y - 30}`, INK, 2, 0.7) +
    place(drawProp(thing, 120), { x, y })
  );
}
