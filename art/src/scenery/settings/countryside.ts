// Green and gentle places.
import { WHITE } from '../../draw/color';
import { box, leaf, path, repeat } from '../../draw/geometry';
import { hazy, shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, patch, shape } from '../../draw/svg';
import { BRIGHTS, barn, castle, cottage, fence, hut } from '../parts/buildings';
import { GRASS, hill, mountain, pebbles, rock, trail } from '../parts/land';
import { corners, fern, flower, flowers, grassBlades, tufts } from '../parts/plants';
import { bush, palm, pine, tree } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { scatter } from '../sky';

/** Two ranges of wooded hills, fading into the air. */
export const farHills = (random: Random): string =>
  hazy(hill(random, 415, 34, '#58a0a8', [9, (x, y) => pine(x, y, random.between(40, 70))]), 0.55) +
  hazy(
    hill(random, 485, 22, '#74bb62', [4, (x, y) => tree(random, x, y, random.between(80, 140))]),
    0.28,
  );

export const lawn = (random: Random): string => hill(random, 562, 10, GRASS) + tufts(random, 600);

const wildflowers = (random: Random): string =>
  flowers(random, 15, 750, 790) + corners(random, fern);

export const COUNTRYSIDE = {
  meadow: ({ random }) => ({
    back:
      farHills(random) +
      lawn(random) +
      trail(random.between(480, 760), 574) +
      flowers(random, 22, 590, 680) +
      tree(
        random,
        random.between(20, 110),
        610,
        random.between(400, 520),
        random.pick(['#5cae55', '#f5a9c4', '#7cbb4e', '#3f9c5c']),
      ) +
      bush(random, 970, 600, 100, '#ffe3ec'),
    front: wildflowers(random),
  }),
  garden: ({ random, time }) => ({
    back:
      farHills(random) +
      tree(random, 900, 570, 400) +
      fence(-10, 1040, 572) +
      lawn(random) +
      trail(200, 590) +
      cottage(190, 592, 1.65, time) +
      bush(random, 400, 600, 80, '#ff8fab') +
      bush(random, 990, 612, 100, WHITE) +
      repeat(4, (index) => flower(640 + index * 52, 600, random.between(100, 150), '#ffd23f')) +
      flowers(random, 20, 604, 650),
    front: flowers(random, 22, 750, 800) + corners(random, grassBlades, 150),
  }),
  castle: ({ random, time }) => ({
    back:
      hazy(mountain(150, 500, 290, '#8d8fd8') + mountain(900, 500, 240, '#8d8fd8'), 0.45) +
      farHills(random) +
      lawn(random) +
      trail(696, 572) +
      castle(690, 578, 1.22, time) +
      bush(random, 440, 590, 70) +
      bush(random, 940, 596, 84, '#ff8fab') +
      pine(50, 620, 360),
    front: wildflowers(random),
  }),
  farm: ({ random }) => ({
    back:
      farHills(random) +
      hill(random, 520, 8, '#ecc95e') +
      line(
        repeat(20, (row) => path`M${row * 56} 536l${(row - 9) * 9} 44`),
        '#d3a640',
        4,
      ) +
      lawn(random) +
      barn(190, 584, 1.35) +
      fence(420, 700, 592, '#e8c48e') +
      patch('M690 590H1044V668H760Z', '#a9744a') +
      repeat(12, (index) => {
        const [x, y] = [740 + (index % 6) * 54 + (index > 5 ? 34 : 0), index > 5 ? 652 : 612];
        return (
          shape(
            box(x - 2, y - 110, 4, 110) +
              repeat(5, (at) => leaf(x, y - 18 - at * 20, 50, at % 2 ? 48 : -48, 18)),
            '#4fa64f',
          ) + shape(leaf(x, y - 56, 36, 18, 34), '#ffd54d')
        );
      }),
    front: corners(random, grassBlades, 170, ['#5c9a3f', '#d9bb4f']),
  }),
  village: ({ random, time }) => ({
    back:
      farHills(random) +
      hazy(cottage(400, 548, 0.62, time, '#5f9fc4') + hut(600, 546, 0.6), 0.15) +
      palm(690, 560, 280) +
      hill(random, 556, 6, '#e9bd7c') +
      pebbles(random, 590, '#b9814a') +
      tree(random, 20, 590, 440) +
      hut(200, 590, 1.2) +
      cottage(890, 592, 1.1, time, random.pick(BRIGHTS)) +
      bush(random, 335, 588, 52, '#ff8fab'),
    front: corners(random, grassBlades, 160),
  }),
  road: ({ random, time }) => ({
    back:
      farHills(random) +
      hazy(cottage(random.between(300, 700), 548, 0.5, time), 0.15) +
      lawn(random) +
      tree(random, 90, 590, 360) +
      tree(random, 950, 586, 300) +
      scatter(random, 3, 584, 596, (x, y) => bush(random, x, y, 50)) +
      shape(strip(606, 756), '#e9dcc0') +
      shaded(strip(616, 746), '#8d8ba6', '#74728f') +
      patch(
        repeat(8, (dash) => box(dash * 140 - 20, 672, 76, 8, 4)),
        '#fff3c9',
      ),
    front: flowers(random, 14, 775, 800),
  }),
  mountains: ({ random }) => ({
    back:
      hazy(
        scatter(random, 4, 240, 330, (x, height) => mountain(x, 520, height, '#8d8fd8')),
        0.45,
      ) +
      scatter(random, 2, 340, 440, (x, height) => mountain(x, 550, height, '#8585c9')) +
      hazy(
        hill(random, 520, 22, '#5fae78', [12, (x, y) => pine(x, y, random.between(60, 120))]),
        0.2,
      ) +
      hill(random, 585, 22, GRASS) +
      tufts(random, 630) +
      pine(50, 660, 380) +
      rock(930, 650, 130) +
      rock(840, 660, 56),
    front: flowers(random, 10, 755, 790) + rock(40, 790, 170),
  }),
} satisfies Record<string, Setting>;
