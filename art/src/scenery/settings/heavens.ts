// Places above the ground: among the clouds, on another planet, aboard a spaceship.
import { WHITE, darken, lighten } from '../../draw/color';
import { box, oval, repeat } from '../../draw/geometry';
import { glow, hazy, shaded } from '../../draw/light';
import { line, patch, place, shape } from '../../draw/svg';
import { BRIGHTS, bright } from '../parts/buildings';
import { hill, mountain, rock } from '../parts/land';
import { room } from '../parts/room';
import { tree } from '../parts/trees';
import { strip, type Setting } from '../setting';
import { cloud, scatter, stars } from '../sky';

const ringedPlanet = (x: number, y: number, scale: number, color: string): string =>
  place(
    line(oval(0, 0, 96, 22), '#ffe9b8', 10) +
      shape(oval(0, 0, 56), color) +
      line('M-44-26Q0-14 44-26M-50 6Q0 18 50 6', lighten(color, 0.4), 8) +
      line('M-96 0a96 22 0 0 0 192 0', '#ffe9b8', 10),
    { x, y, scale, rotate: -18 },
  );

export const HEAVENS = {
  sky: ({ random }) => ({
    back:
      hazy(
        hill(random, 690, 16, '#6fb98a', [12, (x, y) => tree(random, x, y, 44)]) +
          hill(random, 740, 10, '#9ad06c'),
        0.35,
      ) + scatter(random, 4, 400, 560, (x, y) => cloud(x, y, random.between(0.7, 1.2), WHITE)),
    front: cloud(90, 730, 2.2, WHITE) + cloud(950, 745, 2, WHITE, true),
  }),
  space: ({ random }) => {
    const soil = random.pick(['#ef9c7c', '#b9b4d8', '#e58aa8', '#7fcfc0']);
    return {
      back:
        shaded(strip(-20), '#141142', '#6d3f9c') +
        glow(random.between(150, 450), 300, 420, '#ff6fb5', 0.42) +
        glow(random.between(600, 900), 170, 380, '#58d6ff', 0.38) +
        stars(random, 560) +
        ringedPlanet(random.between(110, 260), random.between(110, 180), 1, random.pick(BRIGHTS)) +
        place(
          shape(oval(0, 0, 36), '#58b0f0') +
            patch('M-24-20Q-4-32 4-16T-10 4-24-20ZM8 8Q28-4 30 12T12 30Z', '#86d68a'),
          { x: random.between(760, 940), y: random.between(80, 150) },
        ) +
        scatter(random, 5, 70, 150, (x, height) =>
          mountain(x, 610, height, darken(soil, 0.42), false),
        ) +
        shaded('M-20 620Q512 510 1044 620V790H-20Z', soil, darken(soil, 0.35)) +
        scatter(random, 9, 630, 760, (x, y) => {
          const size = random.between(20, 48);
          return (
            patch(oval(x, y + 3, size + 5, size * 0.32), lighten(soil, 0.3)) +
            shape(oval(x, y, size, size * 0.25), darken(soil, 0.38))
          );
        }),
      front: rock(20, 790, 170, darken(soil, 0.5)) + rock(1000, 792, 120, darken(soil, 0.5)),
    };
  },
  spaceship: ({ random }) => ({
    back:
      room('#aab4e0', 'tiles', '#7f88bd', true) +
      shape(box(150, 50, 724, 350, 150), '#eef0fa') +
      shaded(box(172, 72, 680, 306, 132), '#141142', '#57379a') +
      place(stars(random, 440), { x: 226, y: 104, scale: 0.56 }) +
      ringedPlanet(680, 200, 0.95, random.pick(BRIGHTS)) +
      shape('M110 430H914L950 500V580H74V500Z', '#5d64a0') +
      patch('M110 430H914L950 500H74Z', '#dfe3f5') +
      repeat(16, (index) =>
        shape(
          index % 4 ? oval(146 + index * 49, 466, 13, 10) : box(126 + index * 49, 450, 40, 32, 5),
          bright(index),
        ),
      ),
    front: '',
  }),
} satisfies Record<string, Setting>;
