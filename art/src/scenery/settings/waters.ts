// Places by, on and under the water.
import { WHITE, mix } from '../../draw/color';
import { oval, path, repeat, ring, star, tube } from '../../draw/geometry';
import { hazy, shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, paired, patch, place, shape } from '../../draw/svg';
import { GRASS, SAND, hill, pebbles, ripples, rock, waves } from '../parts/land';
import { corners, flowers, reed, tufts } from '../parts/plants';
import { bush, palm, tree } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { scatter } from '../sky';
import { farHills } from './countryside';
import { sunbeams } from './wilds';

const openWater = (random: Random): string => {
  const island = random.between(300, 900);
  return (
    hazy(
      shape(oval(island, 414, 110, 30) + oval(island + 70, 414, 80, 16), '#58ad86') +
        palm(island - 10, 392, 70),
      0.35,
    ) +
    shaded(strip(410, 700), '#3399d6', '#7fe3d6') +
    ripples(random, 424, 570)
  );
};

const coral = (x: number, y: number, scale: number, color: string): string =>
  place(
    paired(
      shape(
        tube(
          [
            [0, -10],
            [44, -24],
            [46, -76],
          ],
          16,
          12,
        ) +
          tube(
            [
              [34, -34],
              [62, -34],
              [70, -52],
            ],
            11,
            9,
          ) +
          tube(
            [
              [0, -50],
              [20, -62],
              [22, -92],
            ],
            11,
            10,
          ),
        color,
      ),
    ) +
      shape(
        tube(
          [
            [0, 0],
            [-4, -60],
            [0, -112],
          ],
          20,
          12,
        ),
        color,
      ),
    { x, y, scale },
  );

const kelp = (random: Random, x: number, y: number): string => {
  const bend = random.between(44, 92);
  return shape(
    path`M${x - 9} ${y}q-24 ${-bend / 2} 0 ${-bend}t0 ${-bend}t2 ${-bend}t7 ${-bend}q34 ${bend / 2} 10 ${bend}t2 ${bend}t0 ${bend}t0 ${bend}Z`,
    mix('#1d8a78', '#74cf86', random.between(0, 1)),
  );
};

export const WATERS = {
  river: ({ random }) => ({
    back:
      place(farHills(random), { y: -50 }) +
      scatter(random, 7, 496, 504, (x, y) => bush(random, x, y, random.between(36, 64))) +
      shaded('M-20 500Q250 484 520 498T1044 492V790H-20Z', '#8fdbe8', '#2f93d0') +
      ripples(random, 512, 630) +
      scatter(
        random,
        4,
        540,
        610,
        (x, y) =>
          shape(oval(x, y, 28, 8), '#4fae62') + shape(ring(x + 4, y - 7, 5, 5, 4.5), '#ffc2d6'),
      ) +
      hill(random, 648, 10, '#e6d29a') +
      hill(random, 664, 8, GRASS) +
      tufts(random, 690) +
      tree(random, 10, 690, 600) +
      rock(940, 672, 90),
    front: flowers(random, 8, 765, 795) + corners(random, reed, 220),
  }),
  beach: ({ random }) => ({
    back:
      openWater(random) +
      patch(
        repeat(14, (index) => oval(index * 80, 590, 70, random.between(22, 34))),
        WHITE,
        0.85,
      ) +
      hill(random, 588, 8, SAND) +
      pebbles(random, 620, '#c9975a') +
      palm(40, 660, 520) +
      rock(980, 606, 100, '#b7a6a8'),
    front:
      place(shape(star(0, 0, 26, 5, 0.45), '#ff8a6b'), {
        x: random.between(820, 960),
        y: 738,
        rotate: 14,
      }) + shape(ring(110, 742, 5, 9, 9), '#ffd9e0'),
  }),
  sea: ({ random }) => ({
    back:
      openWater(random) + waves(random, 540, 90, '#46b4dc') + waves(random, 610, 120, '#3aa8d8'),
    front: waves(random, 690, 150, '#35a0d6') + waves(random, 738, 190, '#2b8ccb'),
  }),
  underwater: ({ random }) => ({
    back:
      shaded(strip(-20), '#63d8e0', '#1a68ad') +
      sunbeams(random) +
      hill(random, 520, 44, '#2a84b8') +
      patch(
        scatter(random, 12, 150, 330, (x, y) => oval(x, y, 13, 6) + path`M${x + 10} ${y}l12-7v14Z`),
        '#1f7fb5',
        0.45,
      ) +
      hill(random, 600, 24, '#3aa2ba', [6, (x, y) => coral(x, y, 0.7, '#5fb4cf')]) +
      hill(random, 690, 12, '#efdca4') +
      pebbles(random, 710, '#b99a5c') +
      repeat(10, (index) =>
        kelp(random, index % 2 ? random.between(0, 150) : random.between(880, 1024), 750),
      ) +
      rock(230, 730, 100, '#7f86bd') +
      coral(160, 750, 1.4, '#ff7f8a') +
      coral(830, 745, 1.1, '#ffab5e') +
      coral(620, 730, 0.6, '#c78df0'),
    front: scatter(random, 22, 20, 660, (x, y) => {
      const size = random.between(4, 13);
      return (
        line(oval(x, y, size), '#e6fbff', 1.8, 0.7) +
        patch(oval(x - size / 3, y - size / 3, size / 4), WHITE, 0.8)
      );
    }),
  }),
} satisfies Record<string, Setting>;
