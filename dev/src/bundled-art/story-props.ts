// Things that stories are full of and emoji lack. Each is about 200 high, standing on the origin.
import { GOLD, INK, WHITE, darken } from '@storytelling/art/draw/color';
import {
  arch,
  box,
  leaf,
  oval,
  path,
  peak,
  repeat,
  sparkle,
} from '@storytelling/art/draw/geometry';
import { glow } from '@storytelling/art/draw/light';
import { line, paired, patch, place, shape } from '@storytelling/art/draw/svg';
import { WOOD, fence } from '@storytelling/art/scenery/parts/buildings';
import { table } from '@storytelling/art/scenery/parts/furniture';
import { EVERYDAY_PROPS } from './everyday-props';

const RED = '#e8535e';
const STONE = '#bdb5cc';
const STRAW = '#f2cf6b';
const WATER = '#6cc6e8';
const LEAF = '#4aa85c';
const POST = darken(WOOD, 0.25);

export const STORY_PROPS = new Map(
  Object.entries({
    ...EVERYDAY_PROPS,
    bridge:
      shape(oval(0, -4, 74, 12), WATER) +
      shape('M-104 0Q0-130 104 0H62Q0-76-62 0Z', WOOD) +
      line('M-100-44Q0-168 100-44M-100-44V-6M-52-89V-50M0-106V-66M52-89V-50M100-44V-6', POST, 6),
    well:
      paired(shape(box(48, -160, 10, 100), POST)) +
      line('M0-150v36', POST, 3) +
      shape('M-15-116H15L11-88H-11Z', WOOD) +
      shape(box(-68, -72, 136, 72, 10), STONE) +
      line(
        'M-66-48H66M-66-24H66M-24-70v22M26-70v22M0-48v24M-36-24v22M36-24v22',
        darken(STONE, 0.2),
        2.5,
      ) +
      shape(peak(0, -146, 170, 56), RED),
    treehouse:
      shape('M-24 0Q-10-20-12-110H12Q10-20 24 0Z', POST) +
      shape(oval(-52, -138, 46) + oval(52, -138, 46) + oval(0, -160, 56, 44), LEAF) +
      shape(box(-38, -136, 76, 54) + box(-58, -86, 116, 8), WOOD) +
      shape(peak(0, -134, 100, 36), RED) +
      patch(arch(0, -86, 24, 38), POST) +
      line(`M32-80V0M52-80V0${repeat(5, (rung) => path`M32 ${-10 - rung * 15}h20`)}`, STRAW, 3),
    beanstalk:
      line('M0 0q-26-34 0-66t0-66 0-66 0-66', LEAF, 14) +
      shape(
        repeat(8, (at) => leaf(0, -22 - at * 32, 58, at % 2 ? 68 : -68, 44)),
        '#6cc260',
      ),
    cauldron:
      shape(
        oval(0, -122, 70, 16) + oval(-20, -140, 16) + oval(18, -160, 11) + oval(-4, -188, 8),
        '#8fe06b',
      ) +
      paired(shape(box(38, -20, 16, 20, 6), '#454063')) +
      shape(`M-66-116H66Q110-10 0-10T-66-116Z${box(-80, -126, 160, 18, 9)}`, '#454063') +
      line('M-58-86q-8 28 8 48', WHITE, 6, 0.3),
    portal:
      glow(0, -100, 150, '#d9a8ff', 0.9) +
      shape(oval(0, -100, 66, 98), '#8a5ce0') +
      patch(oval(0, -100, 50, 80), '#6fd6f0') +
      line('M0-100q16-14 2-30t-30 12 8 62 54-18-4-92', WHITE, 6, 0.85) +
      patch(sparkle(-82, -160, 13) + sparkle(84, -56, 11), '#fff3bd'),
    cage:
      line(
        `${arch(0, -10, 140, 170)}${arch(0, -10, 70, 170)}M0-180V-10M-70-104H70${oval(0, -190, 10)}`,
        '#d9a233',
        5,
      ) + shape(box(-80, -16, 160, 16, 6), '#d9a233'),
    scarecrow:
      shape(box(-5, -130, 10, 130), POST) +
      paired(
        shape(
          repeat(3, (at) => leaf(62, -112, 30, 66 + at * 24, 18)),
          STRAW,
        ),
      ) +
      shape(box(-68, -124, 136, 24, 6) + box(-28, -124, 56, 76, 8), '#5f8fd6') +
      patch(box(2, -84, 16, 16), RED) +
      shape(oval(0, -148, 27), '#f5dcae') +
      patch(oval(-9, -151, 3) + oval(9, -151, 3), INK) +
      line('M-10-139q10 8 20 0', INK, 2.4) +
      shape(oval(0, -168, 46, 8) + arch(0, -168, 48, 30), STRAW),
    'hot-air-balloon':
      line('M-24-64L-16-30M24-64L16-30', POST, 2.5) +
      shape('M-24-60C-120-150-60-204 0-204S120-150 24-60Z', RED) +
      patch('M-10-60C-50-150-26-204 0-204S50-150 10-60Z', GOLD) +
      shape(box(-20, -32, 40, 32, 6), WOOD),
    igloo:
      shape('M-100 0A100 116 0 0 1 100 0Z', '#f0f6ff') +
      line('M-94-38H94M-74-78H74M0-114v36M-40-78v40M40-78v40M-68-38V0M68-38V0', '#b9cff2', 2.5) +
      shape(arch(0, 0, 56, 60), '#5f7fc4'),
    pyramid: shape(peak(0, 0, 230, 160), '#f0c274') + patch('M0-160L115 0H34Z', '#d49a54'),
    trampoline:
      paired(line('M76-44L86 0M30-36V0', '#8f93b0', 6)) +
      shape(oval(0, -50, 102, 24), '#47a4dc') +
      patch(oval(0, -51, 82, 16), '#454063'),
    puddle:
      shape(oval(-16, -14, 84, 17) + oval(46, -6, 54, 12), WATER) +
      line(oval(-10, -13, 34, 6), WHITE, 3, 0.7),
    fence: place(fence(-78, 78, 0, WOOD), { scale: 1.3 }),
    table: table(0, 0, 200, 110),
  }),
);
