// The sky for each time and weather, and whatever falls from it.
import { WHITE, mix } from '../draw/color';
import { box, leaf, oval, path, repeat, sparkle } from '../draw/geometry';
import { glow, shaded } from '../draw/light';
import type { Random } from '../draw/random';
import { line, patch, place, shape } from '../draw/svg';
import { HEIGHT, WIDTH, type TimeOfDay, type Weather } from './places';
import { strip, type Conditions } from './setting';

const CLEAR_SKY: Record<TimeOfDay, readonly [high: string, low: string]> = {
  day: ['#5fb9f0', '#eaf8ec'],
  dawn: ['#8ecbff', '#ffe4d6'],
  dusk: ['#8f68c4', '#ffc277'],
  night: ['#161a52', '#4673ba'],
};
const GLOOM: Partial<Record<Weather, number>> = {
  cloudy: 0.3,
  snow: 0.35,
  fog: 0.55,
  rain: 0.62,
  storm: 0.85,
};
const RAINBOW = ['#f2686b', '#ffa95c', '#ffe272', '#7fd18a', '#6bb4ee', '#a688e0'];

export function skyColors({ time, weather }: Conditions): readonly [high: string, low: string] {
  const [high, low] = CLEAR_SKY[time];
  const gloom = time === 'night' ? 0 : (GLOOM[weather] ?? 0);
  return [mix(high, '#5d6690', gloom), mix(low, '#b7c6d8', gloom)];
}

export const scatter = (
  random: Random,
  count: number,
  top: number,
  bottom: number,
  draw: (x: number, y: number) => string,
): string =>
  repeat(count, (index) =>
    draw(((index + random.between(0, 1)) * WIDTH) / count, random.between(top, bottom)),
  );

export const stars = (random: Random, bottom: number): string =>
  patch(
    scatter(random, 70, 0, bottom, (x, y) => oval(x, y, random.between(0.9, 2.2))),
    WHITE,
    0.75,
  ) +
  patch(
    scatter(random, 14, 10, bottom * 0.8, (x, y) => sparkle(x, y, random.between(5, 13))),
    '#fff3bd',
  );

export const cloud = (x: number, y: number, scale: number, color: string, flip = false): string =>
  place(
    shape(
      box(-98, -8, 204, 40, 20) +
        oval(-46, -8, 32, 28) +
        oval(6, -22, 45, 42) +
        oval(56, -2, 29, 26),
      color,
    ) +
      patch(
        'M-96 20Q-50 8-20 20Q30 6 60 18Q84 10 104 20Q100 32 86 32H-78Q-92 32-96 20Z',
        '#8f9bd8',
        0.16,
      ),
    { x, y, scale, flip },
  );

export const rainbow = (x: number, y: number, radius: number): string =>
  RAINBOW.map((color, band) => {
    const r = radius * (1 - band * 0.042);
    return line(path`M${x - r} ${y}a${r} ${r} 0 0 1 ${2 * r} 0`, color, radius * 0.044, 0.85);
  }).join('');

function sunOrMoon({ time, random }: Conditions): string {
  const x = random.between(230, 800);
  if (time === 'night') {
    return (
      glow(x, 125, 300, '#dfe8ff', 0.55) +
      shape(oval(x, 125, 56), '#fff7d8') +
      patch(oval(x - 18, 110, 11) + oval(x + 20, 140, 14) + oval(x - 14, 152, 6), '#efe0b0')
    );
  }
  const y = { day: 112, dawn: 270, dusk: 335 }[time];
  const radius = time === 'day' ? 50 : 72;
  return (
    glow(x, y, 380, '#fff3c0', 0.95) +
    patch(oval(x, y, radius * 1.35), '#fff6c8', 0.4) +
    shape(oval(x, y, radius), '#ffe275')
  );
}

const lightning = (random: Random): string =>
  scatter(random, 2, 190, 230, (x, y) =>
    place(shape('M0 0L-44 120H-6L-40 250 58 92H14L50 0Z', '#ffe65c'), { x, y }),
  );

const farBirds = (random: Random): string =>
  place(
    line(
      repeat(3, (bird) => path`M${bird * 38} ${random.between(-20, 20)}q8-9 13 1q5-10 13-1`),
      '#5a6fa8',
      2.2,
      0.55,
    ),
    { x: random.between(200, 760), y: random.between(170, 280) },
  );

export function drawSky(conditions: Conditions): string {
  const { time, weather, random } = conditions;
  const [usualHigh, usualLow] = skyColors(conditions);
  const [high, low] = [
    mix(usualHigh, random.pick(['#3fd0d8', '#5f9cf5', '#9fa8f5']), time === 'day' ? 0.3 : 0),
    mix(usualLow, random.pick(['#fff0b8', '#ffe0e6', '#e0faff']), time === 'day' ? 0.5 : 0),
  ];
  const gloom = GLOOM[weather] ?? 0;
  const cloudColor =
    time === 'night'
      ? mix(high, low, 0.6)
      : mix(mix(WHITE, low, 0.25), '#6f79a0', Math.max(0, gloom - 0.3));
  const cloudCount = gloom ? 7 : time === 'night' ? 2 : 4;
  return (
    shaded(strip(-20, 520), high, low) +
    patch(strip(516), low) +
    (time === 'night' && !gloom ? stars(random, 460) : '') +
    (gloom > 0.3 || conditions.isSkyInStory ? '' : sunOrMoon(conditions)) +
    (time === 'night' || gloom ? '' : farBirds(random)) +
    (weather === 'rainbow' ? rainbow(random.between(440, 600), 540, 470) : '') +
    (weather === 'storm' ? lightning(random) : '') +
    scatter(random, cloudCount, 60, gloom ? 180 : 250, (x, y) =>
      cloud(x, y, random.between(0.5, 1) + gloom * 0.7, cloudColor, random.chance(0.5)),
    )
  );
}

const rain = (random: Random): string =>
  line(
    scatter(random, 130, -20, HEIGHT, (x, y) => path`M${x} ${y}l-8 26`),
    '#eef6ff',
    2.4,
    0.6,
  ) +
  line(
    scatter(random, 9, 670, 760, (x, y) => oval(x, y, 20, 4)),
    '#eef6ff',
    2,
    0.55,
  );

const IN_THE_AIR: Partial<Record<Weather, (random: Random) => string>> = {
  rain,
  storm: rain,
  snow: (random) =>
    patch(
      scatter(random, 130, 0, HEIGHT, (x, y) => oval(x, y, random.between(1.8, 5.5))),
      WHITE,
      0.9,
    ),
  fog: (random) =>
    scatter(random, 9, 330, 720, (x, y) => patch(box(x - 260, y, 520, 56, 28), WHITE, 0.2)),
  wind: (random) =>
    line(
      scatter(random, 5, 90, 400, (x, y) => path`M${x - 110} ${y}q70-22 140-4t66-24q-8-26-34-12`),
      WHITE,
      4.5,
      0.75,
    ) +
    scatter(random, 14, 90, 600, (x, y) =>
      shape(
        leaf(x, y, 26, random.between(40, 140), 40),
        random.pick(['#f2a33c', '#7fbf5a', '#e2683f']),
      ),
    ),
};

/** Rain, snow, mist or blown leaves, to go over everything else. */
export const drawWeather = ({ weather, random }: Conditions): string =>
  IN_THE_AIR[weather]?.(random) ?? '';
