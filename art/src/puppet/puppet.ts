// A story's character as a square picture: the whole figure, or the head alone.
import { emotionOf, type Character } from '../cast/look';
import { lookOf } from '../cast/look-of';
import { svgDocument } from '../draw/svg';
import { drawFigure, heightOf } from './figure';
import { drawHead } from './head';
import type { PoseName } from './poses';

/** Room over the skull for ears, horns and hats. */
const HEADROOM = 66;

/** Feet at the bottom centre, in the pose of the character's emotion unless another is given. */
export function puppetSvg(character: Character, pose?: PoseName): string {
  const look = lookOf(character);
  const expression = emotionOf(character);
  const size = Math.max(300, heightOf(look) + HEADROOM);
  const { drawing } = drawFigure(look, { pose: pose ?? expression, expression });
  return svgDocument([-size / 2, 4 - size, size, size], drawing);
}

export function portraitSvg(character: Character): string {
  const look = lookOf(character);
  const isTall = /rabbit|unicorn|elephant/.test(look.kind) || look.extras.includes('wizard_hat');
  return svgDocument(
    isTall ? [-96, -114, 192, 192] : [-88, -96, 176, 176],
    drawHead(look, emotionOf(character)),
  );
}
