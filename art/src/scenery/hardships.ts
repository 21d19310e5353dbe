// What a drought, a flood or a fire does to an outdoor place.
import { channels, mix } from '../draw/color';
import { oval, path, repeat } from '../draw/geometry';
import { glow, recolor } from '../draw/light';
import type { Random } from '../draw/random';
import { line, patch, place, shape } from '../draw/svg';
import { hill, ripples, waves } from './parts/land';
import type { Hardship } from './places';
import type { Layers } from './setting';
import { scatter } from './sky';

const FLOODWATER = '#6fb0cf';
const TONGUE = 'M0 0Q-52-4-44-52Q-38-40-28-40Q-36-84 4-124Q0-84 24-66Q34-72 34-86Q70-14 0 0Z';

/** Turns everything green to straw and brown. */
const withered = (drawing: string): string =>
  recolor(drawing, (color) => {
    const [red = 0, green = 0, blue = 0] = channels(color);
    return green > red && green > blue * 0.9
      ? mix('#6b4423', '#f3d692', (green / 235) ** 2 / 1.2)
      : color;
  });

const crackedEarth = (random: Random): string =>
  hill(random, 596, 5, '#e2b676') +
  line(
    scatter(
      random,
      20,
      620,
      750,
      (x, y) => path`M${x - 50} ${y}l30 8 22-10 34 12m-56-2l-8 18 16 9`,
    ),
    '#9a6a3a',
    3,
    0.7,
  );

const blaze = (x: number, y: number, scale: number): string =>
  patch(
    repeat(4, (puff) => oval(x + puff * 20, y - (130 + puff * 46) * scale, 30 + puff * 13)),
    '#5b5568',
    0.35,
  ) +
  glow(x, y - 60, 190, '#ff9a3c', 0.6) +
  place(shape(TONGUE, '#f4642c') + place(patch(TONGUE, '#ffd23f'), { scale: 0.55 }), {
    x,
    y,
    scale,
  });

export const HARDSHIPS: Record<Hardship, (layers: Layers, random: Random) => Layers> = {
  drought: ({ back }, random) => ({ back: withered(back) + crackedEarth(random), front: '' }),
  flood: ({ back }, random) => ({
    back: back + waves(random, 548, 70, FLOODWATER) + ripples(random, 580, 700),
    front: waves(random, 706, 110, FLOODWATER),
  }),
  fire: ({ back, front }, random) => ({
    back:
      withered(back) + scatter(random, 7, 570, 604, (x, y) => blaze(x, y, random.between(1, 2))),
    front: withered(front),
  }),
};
