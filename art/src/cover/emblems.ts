// One emblem for each theme, about 70 high, standing on the origin.
import { GOLD, INK, WHITE } from '../draw/color';
import { arch, box, heart, oval, ring, sparkle, star } from '../draw/geometry';
import { line, patch, place, shape } from '../draw/svg';

const smilingHeart = (color: string): string =>
  shape(heart(0, 0, 22), color) +
  patch(oval(-7, -4, 2) + oval(7, -4, 2), INK) +
  line('M-4 2q4 5 8 0', INK, 1.8);

export const EMBLEMS = {
  friendship: () =>
    place(smilingHeart('#ff6f91'), { x: -12, y: -32, rotate: -12, scale: 1.2 }) +
    place(smilingHeart('#ffd45e'), { x: 22, y: -20, rotate: 14, scale: 0.9 }),
  courage: () =>
    shape('M0-68Q14-58 29-58Q32-16 0 0Q-32-16-29-58Q-14-58 0-68Z', '#fff3d1') +
    patch('M0-61Q12-53 23-52Q24-20 0-7Q-24-20-23-52Q-12-53 0-61Z', '#dd4552') +
    patch(star(0, -35, 15), GOLD),
  magic: () =>
    line('M-20-3L6-44', '#fffaf0', 8) +
    line('M-20-3L6-44', '#4b3596', 4.5) +
    place(shape(star(0, 0, 22), GOLD), { x: 9, y: -50, rotate: 24 }) +
    patch(sparkle(-22, -52, 8) + sparkle(30, -20, 7) + sparkle(-28, -28, 4), WHITE),
  nature: () =>
    shape('M-7 0Q-3-16-4-36H4Q3-16 7 0Z', '#8a5a3a') +
    shape(ring(0, -50, 7, 17, 13) + oval(0, -50, 18), '#2f9160') +
    patch(
      oval(-13, -54, 3.6) + oval(6, -65, 3.6) + oval(14, -44, 3.6) + oval(-3, -39, 3.6),
      '#ff8f8f',
    ),
  family: () =>
    shape(box(12, -62, 9, 20), '#b5483f') +
    shape('M-26 0V-36L0-58 26-36V0Z', '#fff6e3') +
    line('M-31-33L0-60 31-33', '#dd5a4c', 8) +
    patch(arch(0, 0, 15, 22), '#3f8fc9') +
    patch(heart(0, -35, 7), '#ff6f91'),
  discovery: () =>
    line('M0-34L-16-1M0-34L16-1M0-34V-3', '#7a4e32', 4) +
    place(
      shape(box(-30, -5, 18, 10, 2), '#4b3596') +
        shape(box(-16, -8, 38, 16, 2), '#fffaf0') +
        shape(box(18, -11, 12, 22, 3), GOLD),
      { y: -42, rotate: -28 },
    ),
} satisfies Record<string, () => string>;
