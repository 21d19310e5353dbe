// The real animals of the cast, each as a function of its fur.
import { CREAM, INK, WHITE, darken, lighten, mix } from '../draw/color';
import { leaf, oval, ring, tube } from '../draw/geometry';
import { line, paired, patch, place, shape } from '../draw/svg';
import {
  INNER_EAR,
  MUZZLE,
  WHISKERS,
  buttonNose,
  plainTorso,
  pointedEars,
  roundEars,
  thinTail,
  type Anatomy,
} from './anatomy';

const BEAK = '#f7a233';
const SOOT = '#463d57';
const beak = shape('M-14 17Q0 4 14 17Q8 29 0 32Q-8 29-14 17Z', BEAK);

const bushyTailed = (fur: string): Anatomy => ({
  ears: paired(
    shape('M12-42Q32-84 55-90Q66-54 50-18Z', fur) +
      patch('M28-44Q39-68 50-74Q55-54 47-34Z', darken(fur, 0.62)),
  ),
  skull: 'M-70 14Q-56-50 0-50Q56-50 70 14Q42 52 0 51Q-42 52-70 14Z',
  markings: patch('M-73 15Q-30 2 0 15Q26 2 63 15Q36 51-5 50Q-46 51-73 15Z', CREAM),
  nose: buttonNose(),
  tail:
    shape('M-24 86Q-116 104-116 0Q-58 8-24 58Z', fur) +
    patch('M-116 0Q-116 32-107 52L-98 36-86 42-84 11Q-100 3-116 0Z', CREAM),
  paws: darken(fur, 0.62),
});

export const ANIMALS = {
  fox: bushyTailed,
  wolf: (fur) => ({
    ...bushyTailed(fur),
    ears: pointedEars(darken(fur, 0.2), CREAM) + shape('M-16-46l6-18 8 10 8-14 8 22Z', fur),
  }),
  rabbit: (fur) => ({
    ears: paired(
      place(shape(oval(13, -70, 16, 38), fur) + patch(oval(13, -69, 8, 27), INNER_EAR), {
        rotate: 10,
      }),
    ),
    markings: patch(oval(0, 26, 24, 19), WHITE, 0.75),
    nose: buttonNose('#e8688a'),
    tail: shape(ring(-46, 74, 6, 8, 9), WHITE),
    torso: plainTorso(fur, lighten(fur, 0.75)),
  }),
  bear: (fur) => ({
    ears: roundEars(fur, lighten(fur, 0.55)),
    markings: MUZZLE,
    nose: buttonNose(),
    tail: shape(oval(-43, 76, 11), fur),
  }),
  panda: (fur) => ({
    ears: roundEars(SOOT, SOOT),
    markings: paired(place(patch(oval(0, 0, 16, 19), '#7d7391'), { x: 23, y: 1, rotate: -22 })),
    lid: '#7d7391',
    nose: buttonNose(),
    torso:
      plainTorso(fur, WHITE) + patch('M-22-2Q0-10 22-2Q32 12 36 26Q0 36-36 26Q-32 12-22-2Z', SOOT),
    limbs: SOOT,
    paws: SOOT,
  }),
  cat: (fur) => ({
    ears: pointedEars(fur, INNER_EAR),
    markings: MUZZLE + line('M-12-46l2 12M0-48v16M12-46l-2 12', darken(fur, 0.22), 4),
    nose: buttonNose('#e8688a') + WHISKERS,
    tail: thinTail(fur, 14),
    paws: lighten(fur, 0.45),
  }),
  tiger: (fur) => ({
    ears: roundEars(fur, CREAM, 16),
    markings:
      MUZZLE + line('M-13-42h22M-8-33h14M-57-8l13 4M-58 5l11 1M48-8l-8 3M48 5h-7', SOOT, 4.5),
    nose: buttonNose('#d9596c') + WHISKERS,
    flank: line('M-70-122l6 20M-42-131l4 28M-12-134v30M18-132l-3 24', SOOT, 7),
    tail: thinTail(fur, 14) + line('M-85 28h10M-83 52l10-3M-62 76l4-9', SOOT, 5),
    torso: plainTorso(fur) + paired(line('M40 46l-9 2M41 62l-8-1M35 79l-7-4', SOOT, 4.5)),
    paws: lighten(fur, 0.45),
  }),
  lion: (fur) => {
    const mane = mix(fur, '#a8421f', 0.62);
    return {
      ears: shape(ring(0, -2, 12, 57, 22) + oval(0, 0, 58), mane) + roundEars(fur, mane, 14),
      markings: MUZZLE,
      nose: buttonNose('#7a3b2e'),
      tail: thinTail(fur, 9) + shape(leaf(-79, 26, 38, 8, 48), mane),
    };
  },
  dog: (fur) => ({
    markings:
      MUZZLE +
      patch('M-7 10Q-3-20-9-49H5Q2-20 7 10Z', CREAM) +
      place(paired(shape('M30-46Q66-54 76-6Q78 22 60 22Q44 14 44-16Z', darken(fur, 0.42))), {
        x: -5,
      }),
    nose: patch(oval(0, 13, 9, 6.5), INK),
    tail: shape(
      tube(
        [
          [-32, 74],
          [-70, 72],
          [-72, 34],
        ],
        17,
        8,
      ),
      darken(fur, 0.42),
    ),
    paws: lighten(fur, 0.45),
  }),
  monkey: (fur) => {
    const bare = mix(fur, '#ffe2bf', 0.78);
    return {
      ears:
        paired(shape(oval(58, 0, 19), fur) + patch(oval(60, 0, 11), bare)) +
        shape(leaf(0, -44, 26, -20) + leaf(2, -44, 24, 25), fur),
      markings: patch(oval(-19, -7, 23, 26) + oval(19, -7, 23, 26) + oval(0, 23, 38, 24), bare),
      lid: bare,
      nose: patch(oval(-4, 14, 2.2) + oval(4, 14, 2.2), INK),
      tail: line('M-34 76Q-92 86-92 40Q-90 14-70 20Q-58 30-70 40', fur, 10),
      torso: plainTorso(fur, bare),
      paws: bare,
    };
  },
  mouse: (fur) => ({
    ears: paired(shape(oval(47, -44, 31), fur) + patch(oval(48, -45, 21), INNER_EAR)),
    markings: patch(oval(0, 26, 22, 18), lighten(fur, 0.6)),
    nose: patch(oval(0, 14, 6), '#e8688a') + WHISKERS,
    tail: line('M-36 78Q-80 92-80 56T-104 30', INNER_EAR, 6),
    paws: INNER_EAR,
  }),
  elephant: (fur) => ({
    ears: paired(
      shape('M36-34Q92-66 94-6Q92 48 44 30Z', darken(fur, 0.08)) +
        patch('M48-24Q82-44 83-6Q82 32 50 20Z', mix(fur, INNER_EAR, 0.65)),
    ),
    nose:
      shape(
        'M-11 4Q-14 34 22 36Q66 38 74-4Q66-12 57-7Q50 16 26 14Q12 12 11 4Q0-2-11 4Z',
        darken(fur, 0.2),
      ) + line('M4 26q5-4 5-11M20 31q3-6 2-13M38 30q0-7-2-12', darken(fur, 0.4), 2),
    tail: line('M-40 70q-18 2-22 18', fur, 6),
    torso: plainTorso(fur, lighten(fur, 0.35)),
  }),
  pig: (fur) => ({
    ears: paired(shape('M18-46Q42-70 62-58Q64-38 48-22Z', darken(fur, 0.12))),
    nose:
      shape(oval(0, 14, 15, 10.5), darken(fur, 0.14)) +
      patch(oval(-5, 14, 2.4, 3.6) + oval(5, 14, 2.4, 3.6), darken(fur, 0.6)),
    tail: line('M-40 72q-20 4-20-10q8-10 10 2q-4 12-20 6', darken(fur, 0.12), 5),
    torso: plainTorso(fur, lighten(fur, 0.45)),
  }),
  frog: (fur) => ({
    skull: oval(0, 8, 63, 42) + oval(-18, -28, 23, 27) + oval(28, -28, 23, 27),
    markings: patch('M-58 24Q0 8 52 24Q36 50-5 49Q-42 50-58 24Z', lighten(fur, 0.55)),
    eyesY: -24,
    nose: patch(oval(-5, 7, 1.8) + oval(5, 7, 1.8), INK),
    torso: plainTorso(fur, lighten(fur, 0.55)),
  }),
  bird: (fur) => ({
    ears: shape(
      leaf(0, -42, 36, -32, 44) + leaf(2, -42, 42, 2, 44) + leaf(4, -42, 34, 36, 44),
      '#ee6a5c',
    ),
    nose: beak,
    tail: shape(
      leaf(-28, 76, 62, -58) + leaf(-28, 76, 64, -82) + leaf(-28, 76, 54, -106),
      darken(fur, 0.2),
    ),
    feet: BEAK,
    winged: true,
  }),
  owl: (fur) => ({
    ears: paired(shape('M18-46Q44-52 58-68Q62-42 50-18Z', darken(fur, 0.2))),
    markings: patch(oval(-21, 0, 27, 31) + oval(20, 0, 27, 31), CREAM),
    lid: CREAM,
    nose: shape('M-10 16Q0 6 10 16Q7 28 0 34Q-7 28-10 16Z', BEAK),
    tail: shape(leaf(-26, 76, 48, -100) + leaf(-26, 76, 46, -76), darken(fur, 0.2)),
    torso:
      plainTorso(fur) +
      line('M-10 42q6 8 12 0q6 8 12 0M-15 58q6 8 12 0q6 8 12 0q6 8 12 0', fur, 2.5),
    feet: BEAK,
    winged: true,
  }),
  penguin: (fur) => ({
    markings: patch(oval(-20, 0, 23, 31) + oval(19, 0, 23, 31) + oval(-1, 24, 40, 24), WHITE),
    lid: WHITE,
    nose: beak,
    tail: shape(leaf(-30, 78, 34, -110), fur),
    torso: plainTorso(fur, WHITE) + patch(oval(4, 48, 30, 42), WHITE),
    feet: BEAK,
    winged: true,
  }),
} satisfies Record<string, (fur: string) => Anatomy>;
