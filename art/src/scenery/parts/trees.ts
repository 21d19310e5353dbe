// Trees and bushes. Each stands on (x, y) and is `height` tall.
import { WHITE, darken, mix } from '../../draw/color';
import { around, box, leaf, oval, path, repeat, tube } from '../../draw/geometry';
import type { Random } from '../../draw/random';
import { line, paired, patch, place, shape } from '../../draw/svg';

const BARK = '#87593c';
const GREENS = ['#3f9c5c', '#5cae55', '#7cbb4e', '#359470'];

const sunlit = (color: string, share: number): string => mix(color, '#f4f7a0', share);
const shadowed = (color: string, share: number): string => mix(color, '#14465a', share);

/** A mass of leaves in three tones, lit from the upper left. */
function foliage(random: Random, y: number, rx: number, ry: number, color: string): string {
  const puffs = (x: number, top: number, share: number): string =>
    oval(x, top, rx * share, ry * share) +
    repeat(10, (index) =>
      oval(
        ...around(x, top, index * 36 + random.between(-8, 8), rx * share, ry * share),
        rx * share * random.between(0.36, 0.5),
      ),
    );
  const leaves = repeat(16, () =>
    leaf(
      random.between(-rx, rx),
      y + random.between(-ry, ry * 1.1),
      rx * 0.17,
      random.between(-70, 70),
    ),
  );
  return (
    shape(puffs(0, y, 1), shadowed(color, 0.2)) +
    patch(puffs(-rx * 0.08, y - ry * 0.16, 0.84), color) +
    patch(puffs(-rx * 0.34, y - ry * 0.5, 0.42), sunlit(color, 0.2)) +
    patch(leaves, sunlit(color, 0.42), 0.8)
  );
}

export function tree(
  random: Random,
  x: number,
  y: number,
  height: number,
  color = random.pick(GREENS),
): string {
  return place(
    shape(
      'M-30 0Q-12-14-13-110L-48-176-36-182-4-136 34-190 46-182 14-112Q12-14 32 0Q0 6-30 0Z',
      BARK,
    ) +
      line('M4-18q-3-30 0-52M-5-78v-22', darken(BARK, 0.25), 2.5) +
      foliage(random, -208, 72, 54, color),
    { x, y, scale: height / 300 },
  );
}

export function bush(
  random: Random,
  x: number,
  y: number,
  height: number,
  berries?: string,
): string {
  const fruit = repeat(7, (index) => oval(index * 19 - 57, random.between(-74, -20), 5.5));
  return place(
    foliage(random, -44, 60, 26, random.pick(GREENS)) + (berries ? patch(fruit, berries) : ''),
    { x, y, scale: height / 100 },
  );
}

export function pine(x: number, y: number, height: number, snowy = false): string {
  const tier = (level: number): string => {
    const [base, half] = [-30 - level * 57, 88 - level * 17];
    const skirt = (share: number): string =>
      path`M0 ${base - 102}Q${half * 0.4 * share} ${base - 102 + 66 * share} ${half * share} ${base - 102 + 102 * share}q${-half * share} 20 ${-2 * half * share} 0Q${-half * 0.4 * share} ${base - 102 + 66 * share} 0 ${base - 102}Z`;
    return (
      shape(skirt(1), sunlit('#28806a', level * 0.05)) +
      (snowy ? patch(skirt(0.78), WHITE, 0.92) : '') +
      patch(
        path`M0 ${base - 102}Q${half * 0.4} ${base - 36} ${half} ${base}q${-half * 0.4} 8 ${-half * 0.75} 9Z`,
        '#14465a',
        0.16,
      )
    );
  };
  return place(shape(box(-9, -40, 18, 42, 3), BARK) + repeat(4, tier), {
    x,
    y,
    scale: height / 300,
  });
}

export function palm(x: number, y: number, height: number, flip = false): string {
  const frond = (rotate: number, color: string): string =>
    place(shape('M0 0Q60-52 124 6L100-2 96 8 76-6 70 6 52-8 44 4Z', color), { rotate });
  return place(
    shape(
      tube(
        [
          [0, 0],
          [-4, -140],
          [42, -240],
        ],
        28,
        15,
      ),
      '#b9854f',
    ) +
      line('M-11-36h20M-8-78h20M-1-120l18 3M8-160l17 5M20-198l15 6', '#93623a', 3) +
      place(
        paired(frond(34, '#2c8a5c') + frond(-4, '#3fa45c') + frond(-44, '#62b955')) +
          shape(oval(-9, 10, 10) + oval(10, 12, 10), '#7a4e32'),
        { x: 42, y: -240, rotate: 10 },
      ),
    { x, y, scale: height / 300, flip },
  );
}

export const acacia = (x: number, y: number, height: number): string =>
  place(
    shape(
      'M-16 0Q-2-70-12-120L-92-226H-76L-6-150-8-240H6L10-156 84-230H100L12-118Q8-60 20 0Z',
      '#7a4e36',
    ) +
      shape(oval(-84, -232, 88, 22) + oval(84, -238, 94, 24) + oval(0, -266, 116, 30), '#5c9446') +
      patch(
        oval(-18, -276, 80, 16) + oval(-104, -238, 50, 10) + oval(104, -246, 52, 10),
        '#86b350',
      ),
    { x, y, scale: height / 300 },
  );

export const cactus = (x: number, y: number, height: number): string =>
  place(
    shape(
      box(-13, -100, 26, 104, 13) +
        tube(
          [
            [-6, -38],
            [-40, -30],
            [-35, -70],
          ],
          17,
          17,
        ) +
        tube(
          [
            [6, -50],
            [38, -44],
            [34, -82],
          ],
          17,
          17,
        ),
      '#4ba572',
    ) +
      line('M-4-88V-6M5-88V-6', '#35865e', 1.6) +
      patch(oval(0, -101, 7, 5), '#ff7fa5'),
    { x, y, scale: height / 100 },
  );
