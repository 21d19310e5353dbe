// A child's avatar: an animal on their colour. It never shows what the child looks like.
import { isOneOf, type Creature } from '../cast/look';
import { dress } from '../cast/look-of';
import { darken, lighten } from '../draw/color';
import { oval } from '../draw/geometry';
import { seededRandom } from '../draw/random';
import { line, place, shape, svgDocument } from '../draw/svg';
import { drawHead } from './head';
import { SKIN_PAINT } from './palette';

// prettier-ignore
export const AVATAR_KINDS = [
  'rabbit', 'bear', 'cat', 'fox', 'dog', 'panda', 'lion', 'frog', 'unicorn', 'dragon', 'monkey', 'penguin',
] as const satisfies readonly Creature[];

export interface Avatar {
  avatarColor: string;
  /** Without one, the colour picks the animal. */
  avatarKind?: string | null;
}

function animalOf({ avatarColor, avatarKind }: Avatar): { head: string; fur: string } {
  const random = seededRandom(avatarColor.toLowerCase());
  const kind = isOneOf(AVATAR_KINDS, avatarKind) ? avatarKind : random.pick(AVATAR_KINDS);
  const look = dress({ kind }, random);
  const expression = AVATAR_KINDS.indexOf(kind) % 3 === 0 ? 'happy' : 'chatty';
  return { head: drawHead(look, expression), fur: SKIN_PAINT[look.skin] };
}

/** A round badge. */
export const avatarSvg = (avatar: Avatar): string =>
  svgDocument(
    [-96, -112, 192, 192],
    shape(oval(0, -16, 96), avatar.avatarColor) +
      shape(oval(0, -16, 82), lighten(avatar.avatarColor, 0.22)) +
      place(animalOf(avatar).head, { y: -2 }),
  );

/** Head and shoulders, cut off at the bottom edge, with a collar of the child's colour. */
export function avatarBustSvg(avatar: Avatar): string {
  const { head, fur } = animalOf(avatar);
  return svgDocument(
    [-94, -110, 188, 188],
    shape('M-46 78Q-40 40 0 40Q40 40 46 78Z', fur) +
      line('M-27 50Q0 66 27 50', darken(avatar.avatarColor, 0.15), 12) +
      head,
  );
}
