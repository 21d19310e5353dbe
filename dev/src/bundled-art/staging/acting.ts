// A player's size, face and figure, wherever they are staged.
import { isPerson, type Kind } from '@storytelling/art/cast/look';
import { WHITE } from '@storytelling/art/draw/color';
import { box, oval } from '@storytelling/art/draw/geometry';
import { line, patch, place } from '@storytelling/art/draw/svg';
import type { Expression } from '@storytelling/art/puppet/faces';
import { drawFigure, type Acting, type Figure } from '@storytelling/art/puppet/figure';
import type { Player } from '../players';
import { PERFORMANCES } from './performances';
import type { Stage } from './stage';

type Direction = Partial<Acting> & Pick<Acting, 'pose'>;

// prettier-ignore
const NATURAL_SIZE: Partial<Record<Kind, number>> = {
  mouse: 0.7, frog: 0.74, bird: 0.74, owl: 0.8, monster: 1.12, dragon: 1.16, dinosaur: 1.16, elephant: 1.2,
};
const NEEDS_NO_AIR: readonly Kind[] = ['alien', 'robot'];
const AT_HOME_IN_WATER: readonly Kind[] = ['frog', 'penguin'];

const HELMET =
  patch(oval(0, -12, 90, 86), '#d8f4ff', 0.16) +
  line(oval(0, -12, 90, 86), '#f0fbff', 3.5) +
  line('M-70-38Q-60-72-28-84', WHITE, 6, 0.8);

/** Against the plain puppet. The cast keep their size, whatever a page calls them. */
export function sizeOf({ look, size, castIndex }: Player): number {
  const natural = NATURAL_SIZE[look.kind] ?? 1;
  if (!size || castIndex !== undefined) return natural;
  return natural * { big: 1.3, small: isPerson(look.kind) ? 0.9 : 0.8 }[size];
}

export function expressionOf({ feeling, temper, action }: Player, { random }: Stage): Expression {
  const { face } = action ? PERFORMANCES[action] : {};
  if (face === 'asleep') return face;
  const usual: Expression[] =
    temper === 'happy' ? ['happy', 'happy', 'chatty'] : [temper ?? 'calm', temper ?? 'chatty'];
  return feeling ?? face ?? random.pick(usual);
}

export function figureOf(player: Player, stage: Stage, direction: Direction): Figure {
  const { kind } = player.look;
  const isAirless =
    stage.place === 'space' || (stage.place === 'underwater' && !AT_HOME_IN_WATER.includes(kind));
  const helmet = isAirless && !NEEDS_NO_AIR.includes(kind) ? HELMET : '';
  return drawFigure(player.look, { expression: expressionOf(player, stage), helmet, ...direction });
}

/** Keeps what is above `y`. */
export const above = (drawing: string, y: number): string =>
  `<clipPath id="above${y}"><path d="${box(-900, y - 1200, 1800, 1200)}"/></clipPath><g clip-path="url(#above${y})">${drawing}</g>`;

/** A player from the waist up, with the head's centre at the origin. */
export function bustOf(player: Player, stage: Stage, direction: Direction): string {
  const extras = player.look.extras.filter((extra) => extra !== 'wheelchair');
  const { drawing, head } = figureOf(
    { ...player, look: { ...player.look, extras } },
    stage,
    direction,
  );
  return above(place(drawing, { x: -head[0], y: -head[1] }), 128);
}
