// Flags, balloons and confetti.
import { WHITE } from '../../draw/color';
import { box, oval, path, repeat } from '../../draw/geometry';
import type { Random } from '../../draw/random';
import { line, patch, place, shape } from '../../draw/svg';
import { WIDTH } from '../places';
import { scatter } from '../sky';
import { BRIGHTS, bright } from './buildings';

/** Two swags of flags across the top of the picture. */
export const bunting = (y: number): string =>
  repeat(2, (swag) => {
    const left = (swag * WIDTH) / 2;
    return (
      line(path`M${left} ${y}q256 120 512 0`, '#8a6a58', 2.5) +
      repeat(8, (index) => {
        const share = (index + 0.5) / 8;
        return place(shape('M-21 0H21L0 48Z', bright(index + swag * 2)), {
          x: left + share * 512,
          y: y + 240 * share * (1 - share),
          rotate: 25 - share * 50,
        });
      })
    );
  });

const balloons = (x: number, firstColor: number): string =>
  repeat(3, (index) => {
    const [left, top] = [x + (index - 1) * 54, index === 1 ? 200 : 260];
    return (
      line(path`M${left} ${top}Q${left} 400 ${x} 580`, WHITE, 2) +
      shape(oval(left, top, 36, 44), bright(firstColor + index)) +
      patch(oval(left - 13, top - 16, 7, 12), WHITE, 0.5)
    );
  });

export const partyDecorations = (random: Random): string =>
  bunting(6) +
  balloons(110, 0) +
  balloons(WIDTH - 110, 3) +
  scatter(random, 36, 110, 480, (x, y) =>
    place(patch(box(-6, -3, 12, 6, 2), random.pick(BRIGHTS)), {
      x,
      y,
      rotate: random.between(0, 180),
    }),
  );
