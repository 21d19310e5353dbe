// Rooms away from home.
import { GOLD, WHITE, darken } from '../../draw/color';
import { arch, box, oval, path, repeat, star } from '../../draw/geometry';
import { glow, glowing } from '../../draw/light';
import { line, paired, patch, place, shape } from '../../draw/svg';
import { WOOD, awning, crate } from '../parts/buildings';
import { bunting } from '../parts/party';
import { books, cabinet, cupboards, housePlant, jars, rug, shelf, table } from '../parts/furniture';
import { clock, curtainedWindow, pendantLamp, room, view } from '../parts/room';
import type { Setting } from '../setting';
import { stars } from '../sky';

const VELVET = '#cf3f5c';

const BLACKBOARD =
  shape(box(-220, -120, 440, 240, 10), WOOD) +
  patch(box(-206, -106, 412, 212, 4), '#2f6b5e') +
  line(
    'M-170-20l22-60 22 60M-162-40h28M-104-80v60q40 0 34-20q-4-12-28-12q26-2 24-16t-30-12M-8-72q-40-18-42 22t42 22',
    WHITE,
    5,
    0.85,
  ) +
  line(
    'M-160 30l10-8v50M-124 48h28M-110 34v28M-72 32q28-22 28 6l-28 34h32M-18 42h26M-18 56h26M32 26q34-4 10 20q32 18-10 26',
    '#ffe9a0',
    4.5,
    0.9,
  ) +
  line(star(130, -20, 50), '#ffc2d6', 4.5, 0.9);

const THRONE =
  shape(arch(0, -60, 150, 230) + oval(0, -298, 15), GOLD) +
  patch(arch(0, -70, 116, 202), VELVET) +
  shape(box(-78, -84, 156, 40, 12), darken(VELVET, 0.15)) +
  paired(shape(box(66, -130, 28, 132, 12), GOLD)) +
  shape(box(-70, -48, 140, 22), GOLD);

const BANNER =
  shape('M-44 0H44V220L0 184-44 220Z', '#6a4fc9') +
  patch(star(0, 96, 28), GOLD) +
  line('M-54 0H54', GOLD, 9);

const TORCH =
  glow(0, -30, 150, '#ffd27a', 0.8) +
  shape('M0-64Q26-26 12-8H-12Q-24-28 0-64Z', glowing('#ffb63d')) +
  shape('M-18-10H18L5 46H-5Z', '#6a5470');

const CURTAIN =
  shape('M330-20H540V640H430Q452 500 470 420Q350 280 330-20Z', VELVET) +
  line(
    'M390 0Q400 260 486 410M460 0Q460 240 502 410M492 440Q476 540 474 630',
    darken(VELVET, 0.22),
    6,
  ) +
  line('M468 424h60', GOLD, 16);

export const HALLS = {
  classroom: (conditions) => ({
    back:
      room('#ffe9b0', 'plain') +
      place(BLACKBOARD, { x: 400, y: 270 }) +
      curtainedWindow(conditions, 850, 270, '#5cb8a8') +
      clock(86, 210, '#f2686b') +
      bunting(0) +
      table(130, 610, 220, 120) +
      books(conditions.random, 60, 490, 90) +
      table(890, 610, 220, 120) +
      housePlant(930, 490, 0.5) +
      shape(oval(200, 474, 16), '#e8535e'),
    front: '',
  }),
  library: (conditions) => ({
    back:
      room('#b5dcc9', 'stripes') +
      [40, 262, 762, 984].map((x) => cabinet(conditions.random, x, 578, 5, books)).join('') +
      curtainedWindow(conditions, 512, 280, '#e8705c') +
      pendantLamp(512, 30, '#3f9c7c') +
      rug(512, 690, '#c9566b'),
    front: '',
  }),
  shop: ({ random }) => ({
    back:
      room('#ffe0c2', 'plain', '#8fc9bd', true) +
      [130, 362].map((x) => cabinet(random, x, 578, 4, jars)).join('') +
      shelf(random, 780, 230, 390, jars) +
      shelf(random, 780, 330, 390, books) +
      cupboards(620, 600, 4, '#e8705c') +
      crate(680, 434, '#ffb238') +
      crate(760, 434, '#7cc052') +
      shape(box(880, 384, 96, 50, 8) + box(904, 350, 56, 36, 5), '#6a6490') +
      patch(box(912, 357, 40, 18, 3), '#b5f0d8') +
      awning(-8, -4, 26, '#3fa7a0'),
    front: '',
  }),
  hospital: (conditions) => ({
    back:
      room('#c9eee6', 'plain', '#a9c9e8', true) +
      curtainedWindow(conditions, 560, 240, '#8fbff0') +
      shape(oval(220, 180, 58), WHITE) +
      patch(box(206, 144, 28, 72, 5) + box(184, 166, 72, 28, 5), '#3fae7a') +
      shelf(conditions.random, 880, 250, 200, jars) +
      cupboards(790, 586, 2, '#f3f6fb') +
      housePlant(930, 420, 0.5) +
      clock(880, 110, '#6bb4ee'),
    front: '',
  }),
  castle_hall: (conditions) => ({
    back:
      room('#b9acd6', 'stone', '#9a8cc0', true) +
      [190, 834]
        .map((x) =>
          place(
            shape(arch(0, 107, 194, 254), '#ece4f5') +
              view(conditions, arch(0, 95, 170, 230)) +
              line('M0-134V95M-85 0H85', '#ece4f5', 6),
            { x, y: 270 },
          ),
        )
        .join('') +
      place(paired(place(BANNER, { x: 150, y: 50 }) + place(TORCH, { x: 470, y: 300 })), {
        x: 512,
      }) +
      shape('M420 560H604L760 790H264Z', VELVET) +
      line('M432 562L290 780M592 562L734 780', GOLD, 6) +
      place(THRONE, { x: 512, y: 580 }),
    front: '',
  }),
  theatre: ({ random }) => ({
    back:
      room('#40358c', 'plain') +
      stars(random, 420) +
      place(paired(patch('M300-20h50L130 700H-260Z', '#fff3bd', 0.14)), { x: 512 }) +
      patch(oval(512, 690, 340, 60), '#fff3bd', 0.5) +
      place(paired(CURTAIN), { x: 512 }) +
      repeat(8, (index) =>
        shape(path`M${index * 128} -10h128v40a64 44 0 0 1-128 0Z`, darken(VELVET, 0.12)),
      ),
    front: '',
  }),
} satisfies Record<string, Setting>;
