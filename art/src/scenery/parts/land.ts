// Hills, mountains, rocks, paths and water.
import { WHITE, darken, deepen, lighten, mix } from '../../draw/color';
import { oval, path, repeat } from '../../draw/geometry';
import { shaded } from '../../draw/light';
import type { Random } from '../../draw/random';
import { line, patch, place, shape } from '../../draw/svg';
import { HEIGHT } from '../places';
import { scatter } from '../sky';

export const GRASS = '#86c95c';
export const SAND = '#f6d996';

/** A rolling ridge about `y`, with anything that `plant` draws standing along its top. */
export function hill(
  random: Random,
  y: number,
  swell: number,
  color: string,
  [count, plant]: readonly [number, (x: number, y: number) => string] = [0, () => ''],
): string {
  const [pace, phase] = [random.between(0.004, 0.007), random.between(0, 6)];
  const top = (x: number): number =>
    y + swell * (Math.sin(x * pace + phase) + 0.3 * Math.sin(x * pace * 2.3 + phase * 2));
  const ridge = repeat(54, (step) => path`L${step * 20 - 20} ${top(step * 20 - 20)}`);
  return (
    shaded(
      `M-20 ${HEIGHT + 20}${ridge}V${HEIGHT + 20}Z`,
      mix(color, '#fff6c8', 0.18),
      deepen(color),
    ) + scatter(random, count, 8, 24, (x, sink) => plant(x, top(x) + sink))
  );
}

export const mountain = (
  x: number,
  y: number,
  height: number,
  color: string,
  snowy = true,
): string =>
  place(
    shape('M-115 0L-48-66-36-62-6-97Q0-103 6-97L44-56 54-58 118 0Z', color) +
      (snowy ? patch('M-30-69L-6-97Q0-103 6-97L32-69 19-73 10-63 0-74-13-65-19-73Z', WHITE) : '') +
      patch('M3-99L44-56 54-58 118 0H26L6-34 14-52-2-72Z', '#3b3a8c', 0.17),
    { x, y, scale: height / 100 },
  );

export const rock = (x: number, y: number, size: number, color = '#a9a3b8'): string =>
  place(
    shape('M-52 0Q-56-26-30-44Q-4-62 26-46Q54-30 54 0Q0 8-52 0Z', color) +
      patch('M26-46Q54-30 54 0Q30 4 8 4Q34-16 26-46Z', darken(color, 0.16)) +
      line('M-32-30q10-14 26-16', lighten(color, 0.4), 5),
    { x, y, scale: size / 100 },
  );

/** A footpath that winds from (x, y) down to the bottom edge. */
export const trail = (x: number, y: number, color = '#f0dba4'): string =>
  patch(path`M${x - 18} ${y}q-150 30-110 76t-250 150h400q130-100 10-152t-6-74Z`, color, 0.9);

export const pebbles = (random: Random, top: number, color: string): string =>
  patch(
    scatter(random, 46, top, HEIGHT, (x, y) => oval(x, y, random.between(2, 7), 2)),
    color,
    0.45,
  );

export const ripples = (random: Random, top: number, bottom: number): string =>
  line(
    scatter(random, 30, top, bottom, (x, y) => {
      const size = 8 + (12 * (y - top)) / (bottom - top);
      return path`M${x} ${y}q${size} ${size / 2} ${2 * size} 0q${size} ${size / 2} ${2 * size} 0`;
    }),
    WHITE,
    2.5,
    0.5,
  );

/** A row of pointed wave crests, filled down to the bottom edge. */
export function waves(random: Random, y: number, size: number, color: string): string {
  const crests =
    path`M${-20 - random.between(0, size)} ${y}` +
    repeat(Math.ceil(1100 / size) + 1, () => path`q${size / 2} ${size * 0.3} ${size} 0`);
  return (
    shaded(`${crests}V${HEIGHT + 20}H-200Z`, color, mix(color, '#17559c', 0.45)) +
    line(crests, lighten(color, 0.7), size / 26)
  );
}
