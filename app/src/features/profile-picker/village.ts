// The meadow on which the children's houses stand.
import { box, oval, path, repeat } from '@storytelling/art/draw/geometry';
import { hazy, shaded } from '@storytelling/art/draw/light';
import { seededRandom } from '@storytelling/art/draw/random';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import { fern, flower } from '@storytelling/art/scenery/parts/plants';
import { pine } from '@storytelling/art/scenery/parts/trees';
import { puff, type Backdrop } from '../../ui/backdrops';
import { color } from '../../ui/tokens';

export const SAND = '#F7E3AE';

const smilingSun = (): string =>
  patch(oval(0, 0, 104), color.white, 0.25) +
  patch(oval(0, 0, 80), '#FFF8D0', 0.7) +
  shape(oval(0, 0, 58), '#FFDB5C') +
  line('M-26-4q8-10 16 0M10-4q8-10 16 0M-12 14q12 12 24 0', color.ink, 4) +
  shape(oval(-32, 12, 7) + oval(32, 12, 7), '#FF9D7A');

function sky(width: number, horizon: number): string {
  const scale = Math.min(1, width / 1180);
  return (
    shaded(box(0, 0, width, horizon + 120), '#8FD5F8', '#EDF9FB') +
    place(smilingSun() + puff(-88, 66, 0.62), { x: width - 120 * scale, y: 112 * scale, scale }) +
    place(puff(130, 110, 1) + puff(300, 214, 0.45), { scale })
  );
}

function foreground(width: number, height: number): string {
  const { between, pick } = seededRandom('village');
  const petals = [color.white, '#FF9DB4', '#FFE272'];
  const fernScale = width < 600 ? 0.9 : 1.6;
  return (
    line(
      path`M-20 ${height - 90}Q${width * 0.42} ${height - 150} ${width + 20} ${height - 80}`,
      SAND,
      64,
    ) +
    shape(
      path`M0 ${height - 40}q${width / 4} -30 ${width / 2} 10T${width} ${height - 50}V${height}H0Z`,
      '#5DB463',
    ) +
    repeat(width / 60, (index) =>
      flower(index * 60 + between(10, 50), height - between(0, 18), between(34, 44), pick(petals)),
    ) +
    repeat(6, (index) => {
      const [isRight, step] = [index > 2, index % 3];
      return place(fern(index % 2 ? '#2C8560' : '#1F6F58'), {
        x: isRight ? width - step * 24 : step * 24,
        y: height + 20,
        scale: fernScale * between(0.9, 1.15),
        rotate: 5 + step * 18,
        flip: isRight,
      });
    })
  );
}

/** `share` is how far down the window the hills begin. */
export const village = (share: number): Backdrop => ({
  color: '#96D572',
  draw(width, height) {
    const horizon = height * share;
    return (
      sky(width, horizon) +
      shape(
        path`M0 ${horizon + 40}q${width * 0.15} -100 ${width * 0.36} -30t${width * 0.37} -20T${width} ${horizon - 20}V${height}H0Z`,
        '#A9DDC0',
      ) +
      hazy(
        pine(width - 30, horizon + 60, 170) +
          pine(width - 95, horizon + 20, 100) +
          pine(16, horizon + 80, 170),
        0.35,
      ) +
      shape(
        path`M0 ${horizon + 120}Q${width * 0.4} ${horizon + 10} ${width} ${horizon + 110}V${height}H0Z`,
        '#96D572',
      ) +
      foreground(width, height)
    );
  },
});
