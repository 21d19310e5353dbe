// The shell of a room, and what hangs on its walls.
import { GOLD, INK, WHITE, darken, lighten, mix } from '../../draw/color';
import { box, oval, path, peak, repeat, sparkle, star } from '../../draw/geometry';
import { glow, glowing, shaded } from '../../draw/light';
import { line, paired, patch, place, shape } from '../../draw/svg';
import { HEIGHT } from '../places';
import { strip, type Conditions } from '../setting';
import { skyColors } from '../sky';
import { WOOD } from './buildings';

const FLOOR = 560;
export const PAINTWORK = '#fff8ec';

const grid = (draw: (x: number, y: number) => string): string =>
  repeat(72, (index) =>
    draw((index % 12) * 92 + (Math.floor(index / 12) % 2) * 46, Math.floor(index / 12) * 80 + 30),
  );

const WALLPAPERS = {
  plain: () => '',
  stripes: () => repeat(13, (index) => box(index * 84, 0, 42, FLOOR)),
  dots: () => grid((x, y) => oval(x, y, 7)),
  stars: () => grid((x, y) => star(x, y, 12)),
  tiles: () => repeat(128, (index) => box((index % 16) * 66 - 8, (index >> 4) * 66 - 4, 61, 61, 5)),
  stone: () => grid((x, y) => box(x - 42, y - 34, 84, 72, 10)),
};

/** Where a line that meets the wall at `x` has spread to, at depth `y`. */
const spread = (x: number, y: number): number => 512 + (x - 512) * (1 + (y - FLOOR) / 260);

function flooring(color: string, tiled: boolean): string {
  const rows = [FLOOR, 594, 638, 696, 780];
  const tile = (index: number): string => {
    const [column, row] = [index % 13, Math.floor(index / 13)];
    const [left, top = 0, bottom = 0] = [column * 84 - 34, rows[row], rows[row + 1]];
    if ((column + row) % 2) return '';
    return path`M${spread(left, top)} ${top}H${spread(left + 84, top)}L${spread(left + 84, bottom)} ${bottom}H${spread(left, bottom)}Z`;
  };
  return (
    shaded(strip(FLOOR), darken(color, 0.12), lighten(color, 0.1)) +
    (tiled
      ? patch(repeat(52, tile), WHITE, 0.4)
      : line(
          repeat(
            14,
            (index) => path`M${index * 80} ${FLOOR}L${spread(index * 80, HEIGHT)} ${HEIGHT}`,
          ),
          darken(color, 0.2),
          2,
          0.55,
        ))
  );
}

export function room(
  wall: string,
  paper: keyof typeof WALLPAPERS,
  floor = '#e0aa6e',
  tiled = false,
): string {
  return (
    shaded(strip(-20, FLOOR), darken(wall, 0.05), lighten(wall, 0.2)) +
    patch(WALLPAPERS[paper](), WHITE, 0.26) +
    (tiled
      ? ''
      : patch(strip(440, FLOOR), darken(wall, 0.13)) + patch(strip(434, 444), PAINTWORK)) +
    flooring(floor, tiled) +
    shape(strip(FLOOR - 18, FLOOR), PAINTWORK)
  );
}

/** The time and the weather, as seen through glass 170 wide and 190 high round the origin. */
export function view(conditions: Conditions, glass = box(-85, -95, 170, 190)): string {
  const { time, weather, random } = conditions;
  const [high, low] = skyColors(conditions);
  const specks = (draw: (x: number, y: number) => string): string =>
    repeat(16, (index) => draw(index * 9 - 68, random.between(-50, 76)));
  const falling =
    weather === 'snow'
      ? patch(
          specks((x, y) => oval(x, y, 3.5)),
          WHITE,
        )
      : line(
          specks((x, y) => path`M${x} ${y}l-4 14`),
          WHITE,
          2,
          0.7,
        );
  const isFair = !['rain', 'storm', 'snow'].includes(weather);
  return (
    patch(glass, glowing(mix(high, low, 0.3))) +
    patch('M-85 60Q-40 34 4 58T85 50V95H-85Z', glowing(time === 'night' ? '#24507a' : '#93d07a')) +
    (isFair
      ? patch(
          oval(34, -38, 22) +
            (time === 'night'
              ? sparkle(-44, -40, 9) + sparkle(-24, 20, 6) + sparkle(54, 22, 6)
              : ''),
          glowing('#fff0a8'),
        )
      : falling)
  );
}

export const curtainedWindow = (
  conditions: Conditions,
  x: number,
  y: number,
  curtain: string,
): string =>
  place(
    shape(box(-96, -106, 192, 212, 8), PAINTWORK) +
      view(conditions) +
      line('M0-95V95M-85 0H85', PAINTWORK, 7) +
      shape(box(-112, 98, 224, 15, 6), PAINTWORK) +
      paired(
        shape('M52-120H128V124Q108 132 92 124Q104 60 106 30Q60-20 52-120Z', curtain) +
          line('M84-110Q88-30 114 24M108-110q0 70 12 130', darken(curtain, 0.16), 3) +
          line('M105 32h22', GOLD, 8),
      ) +
      line('M-140-122H140', darken(WOOD, 0.3), 9),
    { x, y },
  );

export const painting = (x: number, y: number, color: string): string =>
  place(
    shape(box(-56, -44, 112, 88, 5), WOOD) +
      patch(box(-47, -35, 94, 70), '#fff4d6') +
      patch(peak(-14, 35, 64, 50) + peak(22, 35, 50, 32), color) +
      patch(oval(26, -16, 9), GOLD),
    { x, y, rotate: (x % 5) - 2 },
  );

export const clock = (x: number, y: number, rim: string): string =>
  shape(oval(x, y, 40), rim) +
  patch(oval(x, y, 32), WHITE) +
  line(path`M${x} ${y - 22}v22l15 9`, INK, 4);

export const pendantLamp = (x: number, drop: number, color: string): string =>
  glow(x, drop + 50, 230, '#fff0b8', 0.6) +
  line(path`M${x} 0v${drop}`, '#5d5279', 3) +
  shape(oval(x, drop + 46, 15), glowing('#fff3bd')) +
  shape(path`M${x - 54} ${drop + 44}a54 48 0 0 1 108 0Z`, color);
