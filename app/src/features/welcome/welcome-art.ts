// The night sky, and the book out of which a story rises.
import type { Character } from '@storytelling/art/cast/look';
import { lookOf } from '@storytelling/art/cast/look-of';
import { arch, box, oval, repeat, sparkle } from '@storytelling/art/draw/geometry';
import { shaded } from '@storytelling/art/draw/light';
import { line, patch, place, shape, svgDocument, type Placement } from '@storytelling/art/draw/svg';
import { drawFigure } from '@storytelling/art/puppet/figure';
import { castle } from '@storytelling/art/scenery/parts/buildings';
import { hills, puff, starField, type Backdrop } from '../../ui/backdrops';
import { color } from '../../ui/tokens';

const RAINBOW = ['#FF7F8E', '#FFAE5C', '#FFE272', '#84DB9B', '#74C4F5'];

export const dusk: Backdrop = {
  color: color.night,
  dark: true,
  draw: (width, height) =>
    shaded(box(0, 0, width, height), '#1D1652', '#7449B5') +
    // No stars behind the words, which are beside the book or under it.
    (width > height
      ? starField(width * 0.6, height * 0.7, 0.9) + starField(width, 110, 0.9)
      : starField(width, height * 0.4, 0.9)) +
    hills(width, height, 150, '#3A2885') +
    hills(width, height, 100, color.night),
};

function cheering(look: Character['look'], placement: Placement): string {
  const whole = lookOf({ name: '', age: 7, look });
  const { drawing } = drawFigure(whole, { pose: 'happy', expression: 'happy' });
  return place(patch(oval(0, 0, 62, 9), color.ink, 0.18) + drawing, placement);
}

const land = (): string =>
  RAINBOW.map((band, index) =>
    shape(arch(360, 620, 544 - index * 30, 462 - index * 15), band),
  ).join('') +
  shaded(arch(360, 620, 394, 387), '#A9DDFA', '#FFFBE6') +
  shape(oval(290, 312, 25), '#FFDB5C') +
  puff(258, 332, 0.48) +
  puff(214, 404, 0.3) +
  castle(424, 416, 0.4, 'day', '#FFF8EC') +
  shape('M163 520Q270 490 330 422Q344 410 370 410H476Q500 410 557 476V630H163Z', '#B4E48C') +
  shape('M412 410h24Q470 450 446 500T470 600H370Q370 540 410 496T412 410Z', '#F7E9BC') +
  puff(104, 580, 0.92, color.lilac) +
  puff(618, 580, 0.92, color.lilac);

const book = (): string =>
  shape(
    'M22 688L52 622H668L698 688Q702 706 684 706L410 716Q360 742 310 716L36 706Q18 706 22 688Z',
    '#D8436B',
  ) +
  shape('M38 684L66 612H654L682 684Q500 668 360 716Q220 668 38 684Z', '#EBD7AE') +
  shape(
    'M44 668L82 586Q240 556 360 610Q480 556 638 586L676 668Q490 642 360 706Q230 642 44 668Z',
    color.paper,
  ) +
  shape('M360 610Q330 596 300 589L290 679Q330 691 360 706Z', '#F5EAD0') +
  line('M360 612V704', '#E0CBA0', 2);

export const storybookSvg = (): string =>
  svgDocument(
    [0, 30, 720, 720],
    patch(arch(360, 620, 640, 510), '#C9A4FF', 0.13) +
      land() +
      book() +
      patch(
        repeat(13, (dot) => oval(334 + dot * 14, 108 + 26 * Math.sin(dot / 4.6), 1.8)),
        color.white,
        0.7,
      ) +
      shape(sparkle(650, 240, 16) + sparkle(44, 290, 12), '#FFE272') +
      cheering(
        { kind: 'dragon', outfit: 'none', extras: [] },
        { x: 546, y: 634, scale: 0.86, flip: true },
      ) +
      cheering({ kind: 'fox', outfit: 'none', extras: ['scarf'] }, { x: 168, y: 632, scale: 0.8 }) +
      cheering(
        {
          kind: 'child',
          skin: 'caramel',
          hair: 'puffs',
          hairColor: 'black',
          outfit: 'raincoat',
          extras: [],
        },
        { x: 334, y: 664, scale: 0.98 },
      ),
  );
