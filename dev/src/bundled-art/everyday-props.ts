// Household things and animals that emoji lack. Each is about 200 high, standing on the origin.
import { GOLD, INK, WHITE, darken } from '@storytelling/art/draw/color';
import { box, leaf, oval, path, repeat, ring, star } from '@storytelling/art/draw/geometry';
import { line, paired, patch, shape } from '@storytelling/art/draw/svg';
import { WOOD, bright } from '@storytelling/art/scenery/parts/buildings';

const WATER = '#6cc6e8';
const PLUMAGE = '#463d57';
const BARE = '#f3b9a6';
const CORAL = '#ff9a5c';

const brick = (x: number, y: number, color: string): string =>
  shape(
    box(x + 12, y - 12, 24, 16, 4) + box(x + 58, y - 12, 24, 16, 4) + box(x, y, 94, 54, 6),
    color,
  );

const eye = (x: number, y: number): string =>
  patch(oval(x, y, 5), INK) + patch(oval(x + 1.5, y - 2, 1.8), WHITE);

export const EVERYDAY_PROPS = {
  water:
    line('M-66-120Q0-250 66-120', '#8f93b0', 8) +
    shape('M-72-124H72L54 0H-54Z', bright(0)) +
    shape(oval(0, -124, 72, 20), WATER) +
    line(oval(0, -124, 36, 8), WHITE, 4, 0.8),
  bottle:
    shape(box(-16, -186, 32, 50) + box(-42, -150, 84, 150, 28), '#b5e6f5') +
    shape(box(-20, -200, 40, 22, 5), bright(3)) +
    patch(box(-42, -100, 84, 48), bright(2)),
  blanket:
    shape(box(-96, -66, 192, 62, 28), darken(bright(4), 0.15)) +
    shape(box(-96, -122, 192, 62, 28), bright(4)) +
    line('M-52-116V-10M0-116V-10M52-116V-10', GOLD, 10),
  pillow:
    shape('M-98-126Q0-106 98-126Q80-66 98-6Q0-24-98-6Q-80-66-98-126Z', '#fff3f6') +
    patch(star(0, -66, 28), GOLD),
  blocks:
    brick(-96, -54, bright(0)) +
    brick(2, -54, bright(3)) +
    brick(-48, -110, bright(1)) +
    brick(-24, -166, bright(2)),
  mat:
    shape('M-84-30H84L110 4H-110Z', '#e8b95c') +
    line('M-50-27L-64 1M0-27V1M50-27L64 1', bright(0), 7),
  wall:
    shape(box(-104, -112, 208, 112, 4), '#d9836a') +
    line(
      repeat(
        4,
        (row) =>
          path`M-102 ${-28 * row}h204` +
          repeat(3, (at) => path`M${at * 60 - 74 + (row % 2) * 30} ${-28 * row}v-26`),
      ),
      '#f5d9c4',
      3,
    ),
  piano:
    paired(shape(box(80, -70, 14, 70, 4), darken(WOOD, 0.45))) +
    shape(box(-92, -186, 184, 160, 10), darken(WOOD, 0.3)) +
    patch(box(-30, -168, 60, 48, 3), WHITE) +
    line('M-20-156h40M-20-144h40M-20-132h40', INK, 2) +
    shape(box(-100, -106, 200, 34, 4), WHITE) +
    patch(
      repeat(10, (key) => (key % 7 === 2 || key % 7 === 6 ? '' : box(key * 19 - 90, -106, 10, 21))),
      INK,
    ),
  firewood:
    line('M-92-14L90-64M-90-70L94-18M60-56L78-88', darken(WOOD, 0.35), 15) +
    line('M-100-44L100-38M-66-44L-88-92', darken(WOOD, 0.12), 15) +
    line('M-6-60V-24M8-60V-24', GOLD, 7),
  spear: line('M-50 0L36-150', WOOD, 9) + shape(leaf(32, -143, 66, 30, 30), '#c3c9dc'),
  net:
    line('M-80 0L-6-96', WOOD, 10) +
    line('M4-180V-98M30-190V-88M56-180V-98M-12-166H72M-20-140H80M-12-114H72', WHITE, 3) +
    line(oval(30, -140, 52), bright(0), 8),
  starfish:
    shape(star(0, -90, 104, 5, 0.5), CORAL) +
    eye(-16, -98) +
    eye(16, -98) +
    line('M-14-78q14 14 28 0', INK, 5),
  seahorse:
    shape(leaf(-22, -96, 48, -70, 50) + ring(-6, -164, 7, 26, 9), GOLD) +
    line('M-6-62Q-22-10 12-8Q34-14 20-34', CORAL, 16) +
    shape(oval(2, -96, 31, 46) + oval(0, -160, 28, 25) + box(14, -162, 46, 17, 8), CORAL) +
    line('M10-116h18M10-98h20M8-80h18', GOLD, 4) +
    eye(8, -166),
  ostrich:
    line('M-22-74L-30-36-22-3H-6M2-74L12-38 8-3H26M30-104Q56-112 48-178', BARE, 9) +
    shape(
      repeat(3, (at) => leaf(-46, -102, 48, -40 - at * 28, 36)),
      WHITE,
    ) +
    shape(oval(-8, -98, 48, 32), PLUMAGE) +
    line('M-36-100q20 24 46 4', WHITE, 5) +
    shape('M58-190L84-181 58-175Z', GOLD) +
    shape(oval(50, -184, 15, 13), BARE) +
    eye(53, -187),
};
