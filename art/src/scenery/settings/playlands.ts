// Places made for fun: a swimming pool, a land of sweets and the inside of a video game.
import { WHITE, lighten } from '../../draw/color';
import { box, oval, path, repeat } from '../../draw/geometry';
import { hazy, shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, patch, place, shape } from '../../draw/svg';
import { bright, fence } from '../parts/buildings';
import { GRASS, hill, ripples, trail } from '../parts/land';
import { palm } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { scatter } from '../sky';
import { farHills } from './countryside';

const anyBright = (random: Random): string => bright(Math.floor(random.between(0, 6)));

const PARASOL =
  line('M880 500V310', WHITE, 8) +
  shape('M760 340Q880 210 1000 340Z', bright(0)) +
  patch('M840 340Q880 210 920 340Z', WHITE);

const lollipop = (x: number, y: number, height: number, color: string): string =>
  place(
    shape(box(-5, -140, 10, 140, 4), WHITE) +
      shape(oval(0, -156, 44), color) +
      line('M0-156q10-8 0-15t-18 13 20 22 26-26-34-28', WHITE, 6, 0.85),
    { x, y, scale: height / 200 },
  );

const gumdrop = (x: number, y: number, color: string): string =>
  shape(path`M${x - 26} ${y}q0-46 26-46t26 46Z`, color) +
  patch(oval(x - 8, y - 28, 4, 7), WHITE, 0.6);

const BLOCK = 64;

const terraces = (random: Random, base: number, steps: number): string =>
  repeat(9, (column) => {
    const [x, y] = [column * 2 * BLOCK - 20, base - Math.floor(random.between(0, steps)) * BLOCK];
    return (
      shape(box(x, y, 2 * BLOCK, 400), '#a9764c') +
      shape(box(x, y, 2 * BLOCK, 24), GRASS) +
      patch(box(x + 20, y + 44, 18, 18) + box(x + 84, y + 70, 18, 18), '#7f5638')
    );
  });

const blockTree = (x: number, y: number): string =>
  shape(box(x - 20, y - 200, 40, 200), '#7f5638') +
  shape(box(x - 110, y - 300, 220, 110) + box(x - 60, y - 360, 120, 62), '#3f9c55') +
  patch(
    box(x - 80, y - 270, 28, 28) + box(x + 40, y - 240, 28, 28) + box(x, y - 335, 28, 28),
    GRASS,
  );

export const PLAYLANDS = {
  pool: ({ random }) => ({
    back:
      place(farHills(random), { y: -70 }) +
      fence(-20, 1044, 452) +
      shape(strip(450), '#f7e6c8') +
      palm(90, 490, 380) +
      PARASOL +
      shape(strip(498, 668), WHITE) +
      shaded(strip(512, 654), '#8fe6f2', '#2fb0e0') +
      ripples(random, 530, 636) +
      line('M220 540V470q0-22 20-22M270 540V470q0-22 20-22M220 492h50M220 520h50', '#a9b2cc', 7),
    front: line(oval(70, 740, 46, 17), bright(1), 22),
  }),
  sweetland: ({ random }) => ({
    back:
      hill(random, 420, 50, '#d9c2f5') +
      hill(random, 500, 30, '#b8ecd9', [
        7,
        (x, y) => lollipop(x, y, random.between(110, 170), anyBright(random)),
      ]) +
      hill(random, 580, 14, '#ffc4dc') +
      trail(600, 590, '#a9704c') +
      scatter(random, 40, 620, 760, (x, y) =>
        line(path`M${x} ${y}l10 ${random.between(-7, 7)}`, anyBright(random), 5),
      ) +
      lollipop(70, 650, 460, bright(0)) +
      lollipop(960, 630, 380, bright(4)),
    front: scatter(random, 6, 770, 790, (x, y) => gumdrop(x, y, anyBright(random))),
  }),
  blockland: ({ random }) => ({
    back:
      hazy(terraces(random, 430, 3), 0.5) +
      terraces(random, 540, 2) +
      shape(strip(590), GRASS) +
      patch(
        scatter(random, 26, 600, 750, (x, y) => box(x, y, 30, 14)),
        lighten(GRASS, 0.25),
      ) +
      blockTree(90, 620) +
      blockTree(950, 600),
    front: '',
  }),
} satisfies Record<string, Setting>;
