// Eyes, brows and mouths. A head is an oval 110 by 100 round the origin, turned a little right.
import type { Emotion } from '../cast/look';
import { WHITE } from '../draw/color';
import { drop, oval, path } from '../draw/geometry';
import { line, patch, place } from '../draw/svg';

export type Expression = Emotion | 'calm' | 'chatty' | 'asleep';

// Darker than the usual ink, so that it reads on the darkest skin.
const INK = '#21131f';
const MOUTH = '#7c2538';
const TONGUE = '#ff8b98';
const WATER = '#8fd8ff';

/** `inward` is 1 for the left eye and -1 for the right. */
type Eye = (inward: number, lid: string) => string;

const eyeball = (x: number, y: number, pupil: number, height = 12): string =>
  patch(oval(0, 0, 10.5, height), WHITE) +
  patch(oval(x, y, pupil, pupil * 1.16), INK) +
  patch(oval(x + pupil * 0.3, y - pupil * 0.45, pupil * 0.36) + oval(x - 2.6, y + 3.6, 1.2), WHITE);

const EYES = {
  open: () => eyeball(1.6, 0.4, 8.2),
  raised: () => eyeball(2.8, -2.4, 7.2),
  wide: () => eyeball(0.5, 0, 4.8, 13.5),
  smiling: () => line('M-8.5 3q8.5-13 17 0', INK, 4.2),
  shut: () => line('M-8.5 1q8.5 9 17 0', INK, 3.6),
  drooping: (inward, lid) =>
    eyeball(0.6, 2, 8) + patch(path`M${-12 * inward} -2V-14H${11 * inward}v2Z`, lid),
  glaring: (inward, lid) =>
    eyeball(1.4, 1.4, 7) + patch(path`M${12 * inward} -1V-14H${-12 * inward}v3Z`, lid),
} satisfies Record<string, Eye>;

interface Face {
  eyes: readonly [Eye, Eye];
  /** The height of each brow's outer and inner end, left then right. */
  brows: readonly [number, number, number, number];
  mouth: string;
  mark?: string;
}

const FACES: Record<Expression, Face> = {
  happy: {
    eyes: [EYES.smiling, EYES.smiling],
    brows: [-17, -19, -17, -19],
    mouth:
      patch('M-15 22Q0 25 15 22Q14 41 0 41Q-14 41-15 22Z', MOUTH) +
      patch('M-8 38Q0 29 8 38Q0 44-8 38Z', TONGUE),
  },
  sad: {
    eyes: [EYES.drooping, EYES.drooping],
    brows: [-12, -21, -12, -21],
    mouth: line('M-9 34q9-10 18 0', INK, 3.4),
    mark: patch(drop(-28, 22, 4.6), WATER),
  },
  brave: {
    eyes: [EYES.open, EYES.open],
    brows: [-20, -20, -24, -23],
    mouth:
      patch('M-16 23Q1 27 18 21Q15 38 1 38Q-12 38-16 23Z', MOUTH) +
      patch('M-13 25Q1 28 15 23.5L13 29Q1 33-10 30Z', WHITE),
  },
  scared: {
    eyes: [EYES.wide, EYES.wide],
    brows: [-17, -25, -17, -25],
    mouth:
      patch('M-11 37Q-11 24 0 24Q11 24 11 37Q11 41 0 38Q-11 41-11 37Z', MOUTH) +
      patch('M-7 28Q0 22 7 28Z', WHITE),
    mark: patch(drop(58, -22, 5.5), WATER),
  },
  angry: {
    eyes: [EYES.glaring, EYES.glaring],
    brows: [-18, -6, -18, -6],
    mouth:
      patch('M-12 35Q-10 25 0 25Q10 25 12 35Q0 32-12 35Z', MOUTH) +
      patch('M-8 29Q0 23 8 29Z', WHITE),
    mark: line('M52-52q7 1 8-7M66-57q-1 7 7 8M71-42q-7-1-8 7M57-37q1-7-7-8', '#e5484d', 3.2),
  },
  curious: {
    eyes: [EYES.raised, EYES.raised],
    brows: [-17, -17, -23, -26],
    mouth: patch(oval(3, 30, 5, 6), MOUTH),
  },
  silly: {
    eyes: [EYES.open, EYES.smiling],
    brows: [-22, -24, -15, -14],
    mouth: patch('M-3 29v8q7 12 15 0v-11Z', '#ff7a8c') + line('M-15 23q15 14 31-1', INK, 3.4),
  },
  calm: {
    eyes: [EYES.open, EYES.open],
    brows: [-19, -21, -19, -21],
    mouth: line('M-11 25q11 11 22 0', INK, 3.4),
  },
  chatty: {
    eyes: [EYES.open, EYES.open],
    brows: [-20, -23, -20, -23],
    mouth:
      patch('M-12 23Q0 26 12 23Q11 39 0 39Q-11 39-12 23Z', MOUTH) +
      patch('M-7 36Q0 29 7 36Q0 42-7 36Z', TONGUE),
  },
  asleep: {
    eyes: [EYES.shut, EYES.shut],
    brows: [-14, -16, -14, -16],
    mouth: patch(oval(0, 29, 4, 3.4), MOUTH),
  },
};

/** The face is turned: its middle lies this far right of the head's. */
export const FACE_X = 5;
export const EYE_GAP = 22;

export interface FaceFit {
  /** The colour round the eyes, for their lids. */
  lid: string;
  eyesY?: number;
  /** Drawn over the mouth and under the eyes. */
  nose?: string;
}

export function drawFace(expression: Expression, { lid, eyesY = -1, nose = '' }: FaceFit): string {
  const { eyes, brows, mouth, mark = '' } = FACES[expression];
  const side = (eye: Eye, inward: number, outer: number, inner: number): string => {
    const brow = path`M${-9 * inward} ${outer}Q0 ${(outer + inner) / 2 - 3} ${8 * inward} ${inner}`;
    return place(eye(inward, lid) + line(brow, INK, 3), { x: -EYE_GAP * inward, y: eyesY });
  };
  return place(
    patch(oval(-34, 18, 10, 7) + oval(33, 18, 9, 7), '#ff8391', 0.46) +
      mouth +
      nose +
      side(eyes[0], 1, brows[0], brows[1]) +
      side(eyes[1], -1, brows[2], brows[3]) +
      mark,
    { x: FACE_X },
  );
}
