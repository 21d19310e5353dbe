// The creatures of the cast that no zoo keeps, each as a function of its colour.
import { GOLD, INK, WHITE, darken, lighten } from '../draw/color';
import { box, heart, leaf, oval, peak, star } from '../draw/geometry';
import { line, paired, patch, shape } from '../draw/svg';
import { HORN, INNER_EAR, plainTorso, type Anatomy } from './anatomy';

const WING = '#a57ad8';
const MANE = ['#f78fc0', '#a98be8', '#7fd0f0'] as const;
const THICK_TAIL = 'M-26 92Q-106 110-122 36Q-80 68-30 44Z';
const NOSTRILS = patch(oval(-8, 14, 2.4, 2) + oval(8, 14, 2.4, 2), INK);

const snout = (color: string): string => patch(oval(0, 26, 37, 22), color);
const scalyTorso = (hide: string): string =>
  plainTorso(hide) + line('M-15 38h40M-19 54h48M-15 70h40', '#e4c99a', 2.5);

export const MAKE_BELIEVE = {
  dragon: (hide) => ({
    ears: paired(
      shape('M16-42Q22-74 44-82Q39-58 43-30Z', HORN) + shape('M48-18L78-27 68-8 77 4 50 13Z', WING),
    ),
    markings:
      snout(lighten(hide, 0.45)) +
      patch(oval(-2, -38, 5, 4) + oval(-13, -33, 3) + oval(9, -33, 3), darken(hide, 0.16)),
    nose: NOSTRILS,
    tail: shape(leaf(-116, 50, 40, -18, 52), WING) + shape(THICK_TAIL, hide),
    wing:
      shape('M24 18Q66-66 128-40Q108-24 116 0Q92-4 86 22Q62 14 40 44Z', WING) +
      line('M34 18Q70-30 112-2M34 20Q62-4 84 18', darken(WING, 0.2), 2.2),
    torso: scalyTorso(hide),
  }),
  dinosaur: (hide) => ({
    ears: shape(star(-4, -12, 62, 9, 0.72), '#f79b4a'),
    skull: oval(0, 0, 55, 50) + oval(14, 20, 54, 31),
    markings: patch(oval(-44, -16, 5) + oval(-34, -32, 4) + oval(-49, -2, 3), darken(hide, 0.18)),
    nose: patch(oval(34, 10, 2.4) + oval(47, 8, 2.4), INK),
    tail:
      shape(peak(-52, 58, 26, 28) + peak(-78, 60, 24, 27) + peak(-102, 54, 18, 24), '#f79b4a') +
      shape(THICK_TAIL, hide),
    torso: scalyTorso(hide),
  }),
  unicorn: (coat) => ({
    ears:
      shape(oval(-50, 38, 21), MANE[2]) +
      shape(oval(-56, 8, 22), MANE[1]) +
      shape(oval(-46, -26, 25), MANE[0]) +
      paired(shape(leaf(32, -34, 44, 26, 42), coat) + patch(leaf(34, -38, 32, 26), INNER_EAR)),
    markings:
      snout('#ffd9e0') +
      shape('M-11-46L2-98 13-46Z', HORN) +
      line('M-6-60l15-5M-2-75l8-3', darken(HORN, 0.25), 2.4) +
      shape('M16-50Q-6-22-44-26Q-34-60 16-50Z', MANE[0]),
    nose: NOSTRILS,
    tail: MANE.map((color, index) =>
      shape(leaf(-34, 66, 70 - index * 6, -70 - index * 24, 38), color),
    ).join(''),
    torso: plainTorso(coat, lighten(coat, 0.7)),
    paws: MANE[1],
  }),
  robot: (paint) => ({
    ears:
      line('M0-46v-22', darken(paint, 0.4), 5) +
      shape(oval(0, -73, 9), '#f2686b') +
      shape(box(-66, -14, 132, 32, 8), darken(paint, 0.3)),
    skull: box(-55, -48, 110, 97, 26),
    markings: patch(box(-46, -33, 89, 77, 18), lighten(paint, 0.75)),
    lid: lighten(paint, 0.75),
    torso:
      shape(box(-39, 0, 78, 88, 18), paint) +
      patch(box(-20, 20, 48, 36, 8), lighten(paint, 0.75)) +
      patch(heart(4, 39, 10), '#f2686b') +
      patch(oval(-10, 70, 5) + oval(4, 70, 5) + oval(18, 70, 5), GOLD),
    limbs: '#b4b9cf',
    paws: darken(paint, 0.3),
  }),
  alien: (hide) => ({
    ears: paired(line('M20-44Q24-66 38-72', hide, 6) + shape(oval(40, -74, 10), GOLD)),
    skull: 'M-66-10Q-64-54 0-54Q64-54 66-10Q60 50 0 52Q-60 50-66-10Z',
    markings: patch(oval(0, -34, 9), WHITE) + patch(oval(1, -34, 5), INK),
    torso: plainTorso(hide, lighten(hide, 0.4)) + patch(star(5, 52, 15), GOLD),
  }),
  monster: (fur) => ({
    ears: paired(shape('M26-42Q52-50 50-78Q76-52 48-22Z', HORN)),
    skull: star(0, 0, 62, 20, 0.86),
    nose: patch('M-14 22l4 9 5-8ZM5 23l5 8 4-9Z', WHITE),
    tail: shape(star(-48, 72, 18, 8, 0.7), darken(fur, 0.2)),
    torso:
      shape(star(0, 46, 53, 18, 0.86), fur) +
      patch(oval(4, 54, 27, 29), lighten(fur, 0.5)) +
      patch(oval(-6, 46, 4) + oval(14, 56, 5) + oval(-1, 68, 3), fur),
  }),
} satisfies Record<string, (color: string) => Anatomy>;
