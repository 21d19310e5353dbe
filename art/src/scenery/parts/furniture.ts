// Furniture. Each piece stands on (x, y).
import { GOLD, WHITE, darken, lighten } from '../../draw/color';
import { box, oval, path, repeat, star } from '../../draw/geometry';
import { glow, glowing } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, paired, patch, place, shape } from '../../draw/svg';
import type { Layers } from '../setting';
import { BRIGHTS, WOOD } from './buildings';
import { broadLeaf } from './plants';
import { PAINTWORK } from './room';

/** Fills a shelf `width` wide whose left end is at (x, y). */
export type Stock = (random: Random, x: number, y: number, width: number) => string;

export const books: Stock = (random, x, y, width) =>
  repeat(Math.floor(width / 21), (index) => {
    const [left, height] = [x + index * 21, random.between(44, 66)];
    if (random.chance(0.1)) return '';
    return (
      shape(box(left, y - height, 18, height, 2), random.pick(BRIGHTS)) +
      patch(box(left + 3, y - height + 9, 12, 5), WHITE, 0.65)
    );
  });

export const jars: Stock = (random, x, y, width) =>
  repeat(Math.floor(width / 46), (index) => {
    const [left, height] = [x + 5 + index * 46, random.between(34, 54)];
    return (
      shape(box(left + 5, y - height - 8, 24, 10, 3), PAINTWORK) +
      shape(box(left, y - height, 34, height, 9), random.pick(BRIGHTS)) +
      patch(box(left + 7, y - height * 0.66, 20, height * 0.4, 3), WHITE, 0.75)
    );
  });

export const shelf = (random: Random, x: number, y: number, width: number, stock: Stock): string =>
  stock(random, x - width / 2 + 10, y, width - 16) +
  shape(box(x - width / 2, y, width, 13, 5), WOOD);

export function cabinet(random: Random, x: number, y: number, rows: number, stock: Stock): string {
  const top = y - rows * 88 - 14;
  return (
    shape(box(x - 110, top, 220, y - top, 8), WOOD) +
    repeat(
      rows,
      (row) =>
        patch(box(x - 98, top + 12 + row * 88, 196, 76, 3), darken(WOOD, 0.42)) +
        stock(random, x - 93, top + 88 + row * 88, 190),
    )
  );
}

export const rug = (x: number, y: number, color: string): string =>
  shape(oval(x, y, 350, 66), color) +
  line(oval(x, y, 318, 54), lighten(color, 0.55), 6) +
  patch(oval(x, y, 230, 36), lighten(color, 0.22));

export const housePlant = (x: number, y: number, scale: number): string =>
  place(
    repeat(5, (index) =>
      place(broadLeaf(index % 2 ? '#2f8f62' : '#4fae62'), {
        y: -50,
        rotate: index * 24 - 48,
        scale: 1.4 - Math.abs(index - 2) * 0.18,
      }),
    ) + shape(`M-32-56H32L24 0H-24Z${box(-38, -66, 76, 16, 5)}`, '#e2825a'),
    { x, y, scale },
  );

export const sofa = (x: number, y: number, color: string): string =>
  place(
    paired(shape(box(130, -20, 16, 22, 4), darken(WOOD, 0.3))) +
      shape(box(-156, -172, 312, 130, 36), darken(color, 0.1)) +
      shape(box(-150, -78, 300, 62, 16), color) +
      line('M0-160V-84', darken(color, 0.22), 3) +
      paired(shape(box(132, -112, 50, 98, 22), lighten(color, 0.12))) +
      place(shape(box(-32, -32, 64, 64, 14), '#ffd978'), { x: -92, y: -108, rotate: -12 }),
    { x, y },
  );

export const table = (
  x: number,
  y: number,
  width: number,
  height: number,
  cloth?: string,
): string =>
  place(
    paired(shape(box(width / 2 - 34, -height, 16, height, 5), darken(WOOD, 0.18))) +
      shape(box(-width / 2, -height, width, 18, 7), WOOD) +
      (cloth
        ? shape(
            path`M${-width / 2 - 2} ${-height - 2}h${width + 4}v40` +
              repeat(8, () => path`q${-(width + 4) / 16} 18 ${-(width + 4) / 8} 0`) +
              'Z',
            cloth,
          ) +
          patch(
            repeat(8, (index) => oval(((index - 3.5) * width) / 8, 24 - height, 5)),
            WHITE,
            0.8,
          )
        : ''),
    { x, y },
  );

export const cupboards = (x: number, y: number, doors: number, color: string): string =>
  repeat(doors, (index) => {
    const left = x + index * 96;
    return (
      shape(box(left, y - 150, 96, 150), color) +
      line(box(left + 12, y - 132, 72, 116, 6), darken(color, 0.14), 3) +
      patch(oval(left + 70, y - 104, 5), GOLD)
    );
  }) + shape(box(x - 8, y - 166, doors * 96 + 16, 18, 6), PAINTWORK);

export const tableLamp = (x: number, y: number, stem: number): string =>
  glow(x, y - stem - 24, 240, '#ffe9a8', 0.75) +
  place(
    shape(box(-4, -stem, 8, stem) + box(-24, -10, 48, 12, 6), '#8a6a58') +
      shape(path`M-26 ${-stem - 56}h52l18 58h-88Z`, glowing('#ffe28f')),
    { x, y },
  );

/** A bed 440 long with its pillow on the left. A sleeper goes between its layers. */
export function bed(quilt: string): Layers {
  return {
    back:
      shape(box(-228, -226, 28, 228, 14), WOOD) +
      shape(box(-210, -70, 420, 40, 6), darken(WOOD, 0.12)) +
      shape(box(-202, -112, 404, 50, 18), PAINTWORK) +
      place(shape(box(-66, -30, 132, 60, 28), WHITE), { x: -140, y: -136, rotate: 20 }),
    front:
      shape('M-96-140Q-60-176 10-162Q70-146 120-158Q196-166 204-100V-44H-104Z', quilt) +
      patch(
        star(-10, -112, 15) +
          star(54, -78, 13) +
          star(104, -118, 15) +
          star(162, -80, 13) +
          star(-36, -68, 10),
        WHITE,
        0.7,
      ) +
      shape('M-102-138Q-88-162-58-167Q-72-110-64-42H-110Z', lighten(quilt, 0.65)) +
      shape(box(198, -160, 28, 162, 14), WOOD),
  };
}

/** A tub 360 long, brimming with foam. A bather goes between its layers. */
export function bathtub(): Layers {
  return {
    back:
      line('M-150-120V-210q0-26 30-26t30 26', '#aab4cc', 11) +
      shape(
        repeat(8, (index) => oval(index * 40 - 140, -138 - (index % 3) * 9, 28)),
        '#eaf7ff',
      ),
    front:
      paired(shape(oval(112, -10, 18, 13), GOLD)) +
      shape('M-172-120H172Q170-14 100-14H-100Q-170-14-172-120Z', WHITE) +
      patch('M-150-52Q0-30 150-52Q134-14 100-14H-100Q-134-14-150-52Z', '#d5e0f2') +
      shape(box(-186, -132, 372, 24, 12), '#f0f5ff') +
      shape(
        oval(-110, -132, 24, 18) +
          oval(-78, -126, 20, 22) +
          oval(96, -132, 26, 18) +
          oval(126, -128, 17, 20),
        WHITE,
      ) +
      line(oval(120, -210, 13) + oval(150, -256, 9) + oval(-40, -290, 8), WHITE, 2.5),
  };
}
