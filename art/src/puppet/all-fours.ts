// A creature on four legs, facing right: to be ridden, or to be seen as a plain animal.
import type { Look } from '../cast/look';
import { darken, lighten } from '../draw/color';
import { oval, tube, type Point } from '../draw/geometry';
import { patch, place, shape } from '../draw/svg';
import { wornOnBody } from './extras';
import type { Expression } from './faces';
import { anatomyOf, drawHead } from './head';
import { GARMENTS } from './outfits';
import { SKIN_PAINT } from './palette';

/** Where a rider's hips go. */
export const SADDLE: Point = [-26, -134];

/** Each leg's hip and paw, the far pair first. */
// prettier-ignore
const GAITS = {
  standing: [[-38, -32, -11], [54, 64, -11], [-66, -72, -11], [28, 28, -11]],
  bounding: [[-44, -92, -14], [54, 118, -50], [-66, -126, -30], [30, 88, -26]],
} as const;

export function drawOnAllFours(
  look: Look,
  expression: Expression,
  gait: keyof typeof GAITS,
): string {
  const fur = SKIN_PAINT[look.skin];
  const {
    tail = '',
    wing = '',
    limbs = fur,
    paws = darken(fur, 0.16),
    flank = '',
  } = anatomyOf(look);
  const [farBack, farFront, nearBack, nearFront] = GAITS[gait].map(([hip, x, y], index) => {
    const shade = index < 2 ? 0.16 : 0.04;
    return (
      shape(
        tube(
          [
            [hip, -76],
            [hip, -40],
            [x, y - 3],
          ],
          38,
          24,
        ),
        darken(limbs, shade),
      ) + shape(oval(x + 4, y, 17, 11), darken(paws, shade))
    );
  });
  const blanket =
    look.outfit === 'none'
      ? ''
      : shape('M-62-131Q-20-141 22-136L24-84Q-20-70-62-84Z', GARMENTS[look.outfit].color);
  return [
    place(tail, { x: -62, y: -166 }),
    place(wing, { x: 14, y: -122, flip: true, scale: 1.45, rotate: -12 }),
    farBack,
    farFront,
    shape(oval(-10, -90, 94, 48), fur) + patch(oval(-10, -60, 58, 16), lighten(fur, 0.55)) + flank,
    nearBack,
    nearFront,
    blanket,
    place(wornOnBody(look.extras), { x: 72, y: -112, rotate: 16 }),
    place(drawHead(look, expression), { x: 88, y: -152, rotate: 4 }),
  ].join('');
}
