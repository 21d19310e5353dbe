// Buildings and street furniture. Each stands on (x, y).
import { GOLD, WHITE, darken, lighten } from '../../draw/color';
import { arch, box, oval, path, peak, repeat } from '../../draw/geometry';
import { glow, glowing } from '../../draw/light';
import { line, paired, patch, place, shape } from '../../draw/svg';
import type { TimeOfDay } from '../places';

export const BRIGHTS = ['#f2686b', '#ffc94d', '#5cc2a8', '#6bb4ee', '#a688e0', '#ff9d6b'] as const;
export const bright = (index: number): string => BRIGHTS[index % BRIGHTS.length] ?? WHITE;
export const WOOD = '#c98d55';
const RED = '#dd5a4f';
const CANVAS = '#fff8ea';

const pane = (time: TimeOfDay): string =>
  time === 'night' || time === 'dusk' ? glowing('#ffdd7a') : '#a9dcf2';

const casement = (x: number, y: number, time: TimeOfDay): string =>
  shape(box(x - 19, y - 21, 38, 42, 5), CANVAS) +
  patch(box(x - 15, y - 17, 30, 34, 3), pane(time)) +
  line(path`M${x} ${y - 17}v34M${x - 15} ${y}h30`, CANVAS, 3);

export const cottage = (x: number, y: number, scale: number, time: TimeOfDay, roof = RED): string =>
  place(
    shape(box(46, -212, 26, 60, 3), darken(roof, 0.25)) +
      shape(box(-100, -120, 200, 122, 4), '#fff0d2') +
      patch(box(-100, -120, 200, 22), '#e6c9a5') +
      shape('M-122-108L-76-192H76L122-108Z', roof) +
      line(
        repeat(
          3,
          (row) =>
            path`M${-78 - row * 13} ${-174 + row * 23}` + repeat(6 + row, () => 'q13 14 26 0'),
        ),
        darken(roof, 0.2),
        2.5,
      ) +
      shape(arch(0, 2, 44, 80), '#3f94b8') +
      patch(oval(12, -34, 3), GOLD) +
      casement(-61, -56, time) +
      casement(61, -56, time),
    { x, y, scale },
  );

export const hut = (x: number, y: number, scale: number): string =>
  place(
    shape('M-78-100H78V-4Q0 12-78-4Z', '#dc9560') +
      line(`M-72-44${repeat(6, () => 'l12-14 12 14')}`, '#fff0d2', 4) +
      shape(arch(0, 4, 42, 72), '#6b3f30') +
      shape('M0-198Q44-136 108-92Q0-66-108-92Q-44-136 0-198Z', '#e3b85c') +
      line(
        'M-12-164L-62-94M-4-150L-22-86M6-154L20-86M14-166L64-94M-16-172q16 8 32 0',
        '#b98a3c',
        3,
      ),
    { x, y, scale },
  );

export function townhouse(
  x: number,
  y: number,
  floors: number,
  color: string,
  time: TimeOfDay,
): string {
  const top = -floors * 72 - 22;
  const roof = floors % 2 ? peak(0, top + 2, 172, 66) : box(-84, top - 16, 168, 20, 4);
  return place(
    shape(box(-76, top, 152, -top), color) +
      shape(roof, darken(color, 0.4)) +
      repeat((floors - 1) * 2, (index) =>
        casement(index % 2 ? 35 : -35, top + 46 + (index >> 1) * 72, time),
      ) +
      shape(arch(-35, 0, 42, 72), darken(color, 0.5)) +
      casement(35, -46, time),
    { x, y },
  );
}

export const barn = (x: number, y: number, scale: number): string =>
  place(
    shape(arch(132, 0, 70, 220), '#cdd3e0') +
      line('M99-60h66M99-120h66M99-178h66', '#a6aec4', 3) +
      shape('M-104 0V-116L-70-180 0-214 70-180 104-116V0Z', '#d9504c') +
      line('M-112-108L-72-182 0-217 72-182 112-108', '#70404a', 12) +
      patch(box(-48, -96, 96, 96) + oval(0, -148, 18), '#a83a42') +
      line(`M-48-2V-96H48V-2L-48-96M48-96L-48-2${oval(0, -148, 18)}`, CANVAS, 6),
    { x, y, scale },
  );

export function castle(
  x: number,
  y: number,
  scale: number,
  time: TimeOfDay,
  stone = '#f3e4e6',
): string {
  const tower = (at: number, width: number, height: number): string =>
    shape(box(at - width / 2, -height, width, height), stone) +
    patch(box(at + width / 5, -height, width * 0.3, height), '#6a4a9c', 0.13) +
    line(path`M${at} ${-height - width}v-56`, '#6a5480', 3) +
    shape(path`M${at} ${-height - width - 56}q20 2 38 10q-18 10-38 12Z`, '#f2686b') +
    shape(
      path`M${at} ${-height - width * 1.35}q${width * 0.25} ${width * 0.9} ${width * 0.68} ${width * 1.35}q${-width * 0.68} 14 ${-width * 1.36} 0q${width * 0.43} ${-width * 0.45} ${width * 0.68} ${-width * 1.35}Z`,
      '#7d62d4',
    ) +
    patch(arch(at, 62 - height, 19, 34), pane(time));
  const wall = (half: number, height: number): string =>
    shape(
      box(-half, -height, half * 2, height) +
        repeat(Math.round(half / 15), (index) => box(6 - half + index * 30, -height - 15, 18, 16)),
      darken(stone, 0.1),
    );
  return place(
    tower(0, 70, 270) +
      tower(-72, 46, 200) +
      tower(72, 46, 215) +
      wall(135, 116) +
      tower(-148, 60, 160) +
      tower(148, 60, 160) +
      shape(arch(0, 0, 76, 96), lighten(stone, 0.5)) +
      patch(arch(0, 0, 60, 87), '#8f5642') +
      line('M0-85V-2M-15-80V-2M15-80V-2', '#6b3f30', 2) +
      patch(
        box(-100, -84, 24, 11, 3) +
          box(-84, -42, 24, 11, 3) +
          box(66, -70, 24, 11, 3) +
          box(84, -30, 24, 11, 3),
        darken(stone, 0.2),
      ),
    { x, y, scale },
  );
}

export const fence = (from: number, to: number, y: number, color = CANVAS): string =>
  shape(
    box(from, y - 52, to - from, 9) +
      box(from, y - 24, to - from, 9) +
      repeat(
        Math.ceil((to - from) / 34),
        (index) => path`M${from + index * 34} ${y}v-62l10-12 10 12v62Z`,
      ),
    color,
  );

/** A heap of round fruit in a crate. */
export const crate = (x: number, y: number, fruit: string): string =>
  shape(
    repeat(7, (index) =>
      oval(x - 24 + (index % 4) * 16 + (index >> 2) * 8, y - 30 - (index >> 2) * 12, 9),
    ),
    fruit,
  ) +
  shape(box(x - 35, y - 28, 70, 28, 3), '#e3b074') +
  line(path`M${x - 31} ${y - 14}h62`, WOOD, 2);

export const awning = (x: number, y: number, stripes: number, color: string): string =>
  repeat(stripes, (index) =>
    shape(path`M${x + index * 40} ${y}h40v50a20 18 0 0 1-40 0Z`, index % 2 ? CANVAS : color),
  );

export const stall = (x: number, y: number, scale: number, index: number): string =>
  place(
    paired(shape(box(116, -220, 10, 220), darken(WOOD, 0.2))) +
      awning(-140, -262, 7, bright(index)) +
      repeat(3, (at) =>
        crate(
          at * 76 - 76,
          -78,
          ['#e8535e', '#ffb238', '#7cc052', '#9a62c9'][(at + index) % 4] ?? GOLD,
        ),
      ) +
      shape(box(-128, -80, 256, 80, 4), WOOD) +
      line('M-122-54h244M-122-27h244', darken(WOOD, 0.15), 2.5),
    { x, y, scale },
  );

export const bigTop = (x: number, y: number, scale: number): string =>
  place(
    shape(box(-140, -130, 280, 130), CANVAS) +
      patch(
        repeat(4, (index) => box(index * 80 - 140, -130, 40, 130)),
        RED,
      ) +
      shape('M0-262v-42l44 14-40 14v14Z', GOLD) +
      shape('M-162-124Q-50-170 0-268Q50-170 162-124Z', RED) +
      patch('M-96-124Q-30-180 0-268Q-10-180-34-124ZM96-124Q30-180 0-268Q10-180 34-124Z', CANVAS) +
      shape(
        repeat(9, (index) => oval(index * 36 - 144, -124, 18, 13)),
        GOLD,
      ) +
      patch('M-46 0Q-10-40 0-100Q10-40 46 0Z', '#58305f'),
    { x, y, scale },
  );

export const lampPost = (x: number, y: number, time: TimeOfDay): string =>
  (time === 'night' ? glow(x, y - 250, 170, '#ffe49a', 0.8) : '') +
  place(
    shape(box(-5, -230, 10, 230) + box(-12, -30, 24, 32, 4) + peak(0, -272, 56, 22), '#474468') +
      shape('M-21-272H21L14-230H-14Z', pane(time)),
    { x, y },
  );
