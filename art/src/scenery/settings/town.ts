// Outdoor places that people built.
import { GOLD, WHITE, lighten } from '../../draw/color';
import { around, box, oval, path, repeat, star } from '../../draw/geometry';
import { hazy, shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, paired, patch, place, shape } from '../../draw/svg';
import { WOOD, bigTop, bright, fence, lampPost, stall, townhouse } from '../parts/buildings';
import { bunting } from '../parts/party';
import { hill, pebbles, rock, trail } from '../parts/land';
import { broadLeaf, corners, flowers, grassBlades } from '../parts/plants';
import { acacia, bush, palm, tree } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { scatter } from '../sky';
import { farHills, lawn } from './countryside';

const skyline = (random: Random): string =>
  hazy(
    scatter(
      random,
      11,
      170,
      360,
      (x, height) =>
        shape(box(x - 50, 560 - height, 100, height, 4), '#7f95cf') +
        patch(
          repeat(12, (index) =>
            box(x - 34 + (index % 3) * 26, 580 - height + Math.floor(index / 3) * 36, 15, 20),
          ),
          WHITE,
          0.5,
        ),
    ),
    0.55,
  );

const SWING =
  line('M-130 0L-96-230-62 0M130 0L96-230 62 0', '#f2686b', 11) +
  line('M-104-230H104', GOLD, 13) +
  line('M-26-226V-62M26-226V-62', '#6a6486', 3) +
  shape(box(-38, -64, 76, 13, 6), '#47a4dc');

const SLIDE =
  line(
    `M60 0V-230M112 0V-230${repeat(5, (rung) => path`M60 ${-28 - rung * 32}h52`)}`,
    '#47a4dc',
    8,
  ) +
  shape('M44-226L86-276 128-226Z', '#f2686b') +
  shape('M62-176C-10-176-30-30-140-22V0C-10 0 0-146 62-150Z', GOLD);

const FERRIS_WHEEL =
  line(star(0, -230, 170, 8, 0) + oval(0, -230, 170) + oval(0, -230, 104), '#fff3df', 6) +
  line('M-80 0L0-230 80 0', '#7d62d4', 13) +
  shape(oval(0, -230, 18), GOLD) +
  repeat(8, (index) => {
    const [x, y] = around(0, -230, index * 45, 170);
    return (
      shape(box(x - 25, y - 8, 50, 50, 17), bright(index)) +
      patch(box(x - 17, y + 1, 34, 17, 6), WHITE, 0.75)
    );
  });

const GOAL =
  line(
    repeat(13, (index) => path`M${index * 24 - 144} -170V0`) +
      repeat(7, (index) => path`M-150 ${-index * 24 - 8}h300`),
    WHITE,
    1.6,
    0.7,
  ) + line('M-156 4V-174H156V4', WHITE, 10);

const ZOO_GATE =
  paired(shape(box(120, -250, 44, 252, 6), '#c7a17c')) +
  shape('M-184-232Q0-340 184-232V-292Q0-400-184-292Z', '#3f9c6c') +
  line(`M-84-332h38l-38 42h38${oval(0, -316, 21)}${oval(62, -310, 21)}`, '#fff3bd', 9);

export const TOWN = {
  town: ({ random, time }) => {
    const firstColor = Math.floor(random.between(0, 6));
    return {
      back:
        skyline(random) +
        repeat(7, (index) =>
          index === 4
            ? tree(random, 680, 570, 270)
            : townhouse(
                40 + index * 160,
                566,
                random.pick([2, 3, 3, 4]),
                lighten(bright(index + firstColor), 0.35),
                time,
              ),
        ) +
        shaded(strip(580), '#8d8ba6', '#74728f') +
        shape(strip(562, 586), '#e6dccb') +
        patch(
          repeat(8, (dash) => box(dash * 140, 622, 70, 6, 3)),
          '#fff3c9',
        ) +
        shaded(strip(668), '#efe4d2', '#d9cab6') +
        line(
          repeat(9, (slab) => path`M${slab * 128} 670l${(slab - 4) * 22} 100`),
          '#c4b39f',
          2,
        ) +
        lampPost(70, 690, time),
      front: bush(random, 1000, 800, 120, '#ff8fab'),
    };
  },
  market: ({ random }) => ({
    back:
      farHills(random) +
      tree(random, 340, 550, 340) +
      palm(690, 550, 360) +
      hill(random, 545, 4, '#ecc78c') +
      pebbles(random, 590, '#b9814a') +
      stall(512, 570, 0.9, 2) +
      stall(160, 600, 1.15, 0) +
      stall(866, 600, 1.15, 3) +
      bunting(20),
    front: '',
  }),
  park: ({ random }) => ({
    back:
      skyline(random) +
      hazy(
        hill(random, 520, 10, '#74bb62', [
          6,
          (x, y) => tree(random, x, y, random.between(170, 260)),
        ]),
        0.2,
      ) +
      lawn(random) +
      trail(580, 574) +
      place(SWING, { x: 170, y: 606 }) +
      place(SLIDE, { x: 860, y: 610 }) +
      flowers(random, 12, 600, 650),
    front: flowers(random, 12, 760, 795) + corners(random, grassBlades, 140),
  }),
  fair: ({ random }) => ({
    back:
      farHills(random) +
      place(FERRIS_WHEEL, { x: 810, y: 570, scale: 1.08 }) +
      lawn(random) +
      trail(260, 584) +
      bigTop(250, 590, 1.35) +
      bunting(0),
    front: flowers(random, 12, 760, 795),
  }),
  pitch: ({ random }) => ({
    back:
      farHills(random) +
      fence(-10, 1040, 556) +
      shaded(strip(548), '#8fd162', '#55a851') +
      patch(strip(574, 604) + strip(640, 684) + strip(734), WHITE, 0.1) +
      line(`M-10 590H1040M300 590L190 780${oval(250, 676, 170, 38)}`, WHITE, 5, 0.8) +
      place(GOAL, { x: 810, y: 590, scale: 1.15 }),
    front: '',
  }),
  zoo: ({ random }) => ({
    back:
      farHills(random) +
      acacia(820, 560, 380) +
      rock(620, 560, 190, '#c7a78c') +
      palm(470, 560, 300) +
      lawn(random) +
      fence(370, 1040, 590, WOOD) +
      trail(214, 580) +
      place(ZOO_GATE, { x: 205, y: 592 }) +
      bush(random, 20, 610, 90),
    front: corners(random, broadLeaf, 170),
  }),
} satisfies Record<string, Setting>;
