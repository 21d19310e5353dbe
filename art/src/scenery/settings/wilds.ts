// Wild places on land.
import { WHITE } from '../../draw/color';
import { oval, path, peak, repeat } from '../../draw/geometry';
import { glow, hazy, shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, patch, place, shape } from '../../draw/svg';
import { SAND, hill, mountain, pebbles, rock, trail } from '../parts/land';
import {
  broadLeaf,
  corners,
  fern,
  flower,
  flowers,
  grassBlades,
  toadstool,
  tufts,
  vines,
} from '../parts/plants';
import { acacia, bush, cactus, palm, pine, tree } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { scatter } from '../sky';

export const sunbeams = (random: Random): string =>
  scatter(random, 4, 30, 80, (x, width) =>
    patch(path`M${x * 0.7} -10h${width}l${260 + width} 700h${-width * 2.6}Z`, '#fffbd6', 0.11),
  );

const crystals = (x: number, y: number, scale: number, color: string): string =>
  glow(x, y - 40 * scale, 170 * scale, color, 0.6) +
  repeat(3, (index) =>
    place(
      shape('M-13 0L-16-66 0-92 16-66 13 0Z', color) + patch('M0-92L16-66 13 0H0Z', WHITE, 0.35),
      {
        x,
        y,
        scale: scale * (index === 2 ? 1 : 0.7),
        rotate: [-36, 38, 0][index],
      },
    ),
  );

export const WILDS = {
  forest: ({ random }) => ({
    back:
      hazy(
        hill(random, 440, 24, '#4f9a8f', [18, (x, y) => pine(x, y, random.between(150, 260))]),
        0.58,
      ) +
      hazy(
        hill(random, 510, 14, '#5fae62', [
          6,
          (x, y) => tree(random, x, y, random.between(250, 360)),
        ]),
        0.28,
      ) +
      scatter(random, 6, 570, 584, (x, y) => bush(random, x, y, random.between(60, 90))) +
      hill(random, 572, 10, '#72b957') +
      trail(random.between(520, 700), 582, '#e3cb94') +
      tufts(random, 600, '#3f8c48') +
      sunbeams(random) +
      tree(random, random.between(-10, 50), 650, 740) +
      tree(random, random.between(980, 1040), 640, 690) +
      toadstool(130, 668, 44) +
      toadstool(166, 676, 28),
    front: flowers(random, 8, 760, 790) + corners(random, fern, 220),
  }),
  jungle: ({ random }) => ({
    back:
      hazy(
        hill(random, 400, 36, '#3f9f86', [
          8,
          (x, y) => palm(x, y, random.between(170, 260), random.chance(0.5)),
        ]),
        0.58,
        '#c4f0d2',
      ) +
      hazy(
        hill(random, 500, 16, '#3f9f62', [
          6,
          (x, y) => tree(random, x, y, random.between(260, 380), '#2f9a68'),
        ]),
        0.3,
        '#c4f0d2',
      ) +
      scatter(random, 22, 580, 596, (x, y) =>
        place(broadLeaf(random.pick(['#2c8f62', '#4bb05c', '#1f7a60'])), {
          x,
          y,
          scale: random.between(1, 1.7),
          rotate: random.between(-40, 40),
        }),
      ) +
      hill(random, 578, 8, '#66b552') +
      tufts(random, 610, '#33854a') +
      sunbeams(random) +
      palm(20, 660, 640) +
      palm(1010, 650, 580, true) +
      vines(random) +
      flower(130, 660, 100, '#ff6f7d') +
      flower(910, 650, 86, '#ffa23e'),
    front: corners(random, broadLeaf, 250),
  }),
  savanna: ({ random }) => ({
    back:
      hazy(
        place(mountain(0, 0, 220, '#9a8ccf'), {
          x: random.between(300, 760),
          y: 490,
          scale: 1.7,
          scaleY: 1,
        }),
        0.45,
        '#ffeccb',
      ) +
      hazy(
        hill(random, 485, 8, '#cdb95c', [5, (x, y) => acacia(x, y, random.between(60, 110))]),
        0.3,
        '#ffeccb',
      ) +
      hill(random, 556, 10, '#efc765') +
      tufts(random, 590, '#c2923a') +
      acacia(random.between(90, 190), 610, 440) +
      rock(930, 610, 110, '#c79c7c') +
      bush(random, 1010, 618, 70),
    front: corners(random, grassBlades, 200, ['#a9822f', '#d9b648']),
  }),
  desert: ({ random }) => ({
    back:
      hazy(hill(random, 430, 42, '#eaa572'), 0.35, '#ffeccb') +
      hill(random, 500, 34, '#f2b96f', [3, (x, y) => cactus(x, y, 60)]) +
      hill(random, 580, 20, SAND) +
      line(
        scatter(random, 12, 630, 760, (x, y) => path`M${x} ${y}q30-10 60 0t60 0`),
        '#dcae66',
        3,
        0.6,
      ) +
      cactus(100, 660, 270) +
      cactus(940, 630, 150) +
      rock(860, 640, 60, '#cf9470'),
    front: rock(1000, 790, 150, '#c4865f'),
  }),
  snow: ({ random }) => ({
    back:
      hazy(
        scatter(random, 4, 260, 380, (x, height) => mountain(x, 530, height, '#8497d6')),
        0.3,
      ) +
      hazy(
        hill(random, 510, 20, '#dfecff', [10, (x, y) => pine(x, y, random.between(80, 160), true)]),
        0.15,
      ) +
      shaded('M-20 590Q240 540 520 580T1044 570V790H-20Z', WHITE, '#d5e4fa') +
      patch(
        scatter(random, 8, 630, 750, (x, y) => oval(x, y, random.between(40, 90), 6)),
        '#b9cff2',
        0.45,
      ) +
      pine(50, 670, 470, true) +
      pine(980, 630, 300, true),
    front: shape(oval(60, 790, 220, 56) + oval(980, 796, 240, 56), WHITE),
  }),
  cave: ({ random }) => ({
    back:
      shaded(strip(-20), '#2c2456', '#4c3d7c') +
      shape(oval(540, 520, 470, 420), '#4a3d80') +
      shape(oval(570, 540, 330, 310), '#5d4f96') +
      glow(570, 470, 420, '#ffd9a0', 0.5) +
      scatter(random, 9, 70, 190, (x, height) =>
        shape(peak(x, 590, height * 0.55, height), '#453a78'),
      ) +
      hill(random, 580, 10, '#84719f') +
      pebbles(random, 610, '#3c3168') +
      scatter(random, 15, 70, 220, (x, length) =>
        shape(
          path`M${x + 46} -10Q${x + 12} ${length * 0.5} ${x} ${length}Q${x - 12} ${length * 0.5} ${x - 46} -10Z`,
          random.pick(['#241d4a', '#352b63']),
        ),
      ) +
      crystals(100, 630, 1.4, '#6fe0e8') +
      crystals(930, 620, 1.1, '#f59ae0') +
      crystals(760, 590, 0.5, '#6fe0e8'),
    front: rock(30, 800, 230, '#352b63') + rock(1000, 800, 190, '#352b63'),
  }),
} satisfies Record<string, Setting>;
