// Small plants, and the leafy corners that frame a picture.
import { WHITE, lighten, mix } from '../../draw/color';
import { box, leaf, oval, path, repeat, ring } from '../../draw/geometry';
import type { Random } from '../../draw/random';
import { line, patch, place, shape } from '../../draw/svg';
import { HEIGHT, WIDTH } from '../places';
import { scatter } from '../sky';

const PETALS = [WHITE, '#ff8fab', '#ffd95e', '#c3a0f5', '#ff9d6b'];

export const tufts = (random: Random, top: number, color = '#4f9f4a'): string =>
  patch(
    scatter(random, 44, top, HEIGHT, (x, y) =>
      repeat(3, (blade) => leaf(x, y, (y - 470) / 13, blade * 32 - 32, 16)),
    ),
    color,
    0.7,
  );

export const flower = (x: number, y: number, height: number, color: string): string =>
  place(
    line('M0 0Q4-18 0-36', '#3c8f4c', 2.6) +
      patch(leaf(1, -6, 18, 50) + leaf(1, -10, 15, -50), '#3c8f4c') +
      shape(ring(0, -38, 5, 7.5, 5.6), color) +
      patch(oval(0, -38, 4.4), '#f5a833'),
    { x, y, scale: height / 50 },
  );

export const flowers = (random: Random, count: number, top: number, bottom: number): string =>
  scatter(random, count, top, bottom, (x, y) =>
    flower(x, y, (y - 440) * random.between(0.12, 0.19), random.pick(PETALS)),
  );

export const toadstool = (x: number, y: number, height: number): string =>
  place(
    shape(box(-7, -28, 14, 30, 6), '#fff3df') +
      shape('M-26-24Q-22-52 0-52T26-24Q0-16-26-24Z', '#e8535e') +
      patch(oval(-11, -34, 4.5) + oval(4, -43, 4) + oval(14, -30, 3.5), WHITE),
    { x, y, scale: height / 50 },
  );

/** A plant 100 tall, growing up from the origin. */
export type Sprig = (color: string) => string;

export const fern: Sprig = (color) =>
  shape(
    box(-1, -92, 2, 92) +
      leaf(0, -84, 22, 0) +
      repeat(14, (index) =>
        leaf(0, -12 - (index >> 1) * 12, 34 - index * 1.3, index % 2 ? 55 : -55, 26),
      ),
    color,
  );

export const broadLeaf: Sprig = (color) =>
  shape(box(-1, -30, 2, 30) + leaf(0, -20, 86, 0, 50), color) +
  line(
    `M0-22V-96${repeat(4, (vein) => path`M${vein * 2 - 12} ${-48 - vein * 11}L0 ${-36 - vein * 12}L${12 - vein * 2} ${-48 - vein * 11}`)}`,
    lighten(color, 0.22),
    1.1,
  );

export const reed: Sprig = (color) =>
  shape(leaf(0, 0, 84, -14, 9) + leaf(0, 0, 70, 16, 9) + box(-0.8, -100, 1.6, 100), color) +
  shape(box(-3.5, -94, 7, 24, 3.5), '#8a5a3a');

export const grassBlades: Sprig = (color) =>
  shape(
    repeat(5, (blade) => leaf(0, 0, 90 - Math.abs(blade - 2) * 14, blade * 14 - 28, 8)),
    color,
  );

/** Plants leaning in from both bottom corners, nearer than anything else. */
export function corners(
  random: Random,
  sprig: Sprig,
  size = 190,
  [dark, light] = ['#1d6a55', '#43a05c'],
): string {
  return repeat(8, (index) => {
    const inset = (index >> 1) * 30 - 10;
    return place(sprig(mix(dark, light, random.between(0, 1))), {
      x: index % 2 ? WIDTH - inset : inset,
      y: HEIGHT + 24,
      scale: (size / 100) * (1.1 - index * 0.06),
      rotate: (index >> 1) * 15 + random.between(-6, 12),
      flip: index % 2 === 1,
    });
  });
}

export const vines = (random: Random): string =>
  scatter(
    random,
    8,
    90,
    260,
    (x, length) =>
      line(path`M${x} -10v${length}`, '#2c7d55', 4) +
      shape(
        repeat(Math.floor(length / 22) + 1, (index) =>
          leaf(x, index * 22 - 6, 30, index % 2 ? 130 : -130, 40),
        ),
        random.pick(['#3f9c5c', '#68b653']),
      ),
  );
