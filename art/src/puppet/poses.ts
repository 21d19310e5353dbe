// How the puppet holds itself, for each emotion and each action. It faces right.
import type { Emotion } from '../cast/look';

/** The elbow or knee that a limb bends towards, then the hand or foot. */
export type Limb = readonly [bendX: number, bendY: number, endX: number, endY: number];

/** Legs are measured from the hips; a straight one is 60 long. */
export interface Stance {
  legs: readonly [back: Limb, front: Limb];
  /** The hips' height above the ground, in the same measure. */
  hips: number;
  /** How far each foot is turned, in degrees. */
  toes?: readonly [number, number];
}

// prettier-ignore
export const STANCES = {
  together: { legs: [[-15, 30, -16, 60], [15, 30, 16, 60]], hips: 60 },
  apart:    { legs: [[-23, 30, -30, 60], [23, 30, 30, 60]], hips: 60 },
  knocking: { legs: [[0, 32, -24, 60], [0, 32, 22, 60]], hips: 60 },
  skipping: { legs: [[-16, 30, -18, 60], [40, 22, 42, 46]], hips: 60, toes: [0, -14] },
  kicking:  { legs: [[-14, 30, -16, 60], [42, 34, 66, 22]], hips: 60, toes: [0, -55] },
  striding: { legs: [[-16, 34, -36, 57], [28, 26, 34, 59]], hips: 60, toes: [20, -12] },
  running:  { legs: [[-22, 48, -60, 28], [56, 8, 46, 50]], hips: 62, toes: [75, -10] },
  leaping:  { legs: [[-44, 26, -38, 50], [46, 20, 36, 48]], hips: 96, toes: [35, 25] },
  floor:    { legs: [[50, -14, 88, 2], [40, 14, 72, 14]], hips: 16, toes: [-65, -65] },
  seated:   { legs: [[84, -16, 68, 38], [56, 0, 46, 44]], hips: 44 },
  trailing: { legs: [[-14, 32, -26, 58], [16, 32, 8, 62]], hips: 60, toes: [65, 55] },
} satisfies Record<string, Stance>;

/** Arms are measured from the neck. */
export interface Pose {
  arms: readonly [back: Limb, front: Limb];
  stance: keyof typeof STANCES;
  /** The head's tilt and the body's lean, in degrees forwards. */
  tilt?: number;
  lean?: number;
}

// prettier-ignore
const FEELING = {
  happy:   { arms: [[-66, 6, -80, -36], [66, 6, 82, -34]], stance: 'skipping', tilt: -5 },
  sad:     { arms: [[-42, 44, -8, 68], [44, 44, 14, 68]], stance: 'together', tilt: 10, lean: 3 },
  brave:   { arms: [[-82, 38, -38, 64], [72, 8, 84, -40]], stance: 'apart', tilt: -4 },
  scared:  { arms: [[-58, 52, -24, 4], [60, 52, 30, 4]], stance: 'knocking', tilt: -3, lean: -7 },
  angry:   { arms: [[-82, 36, -38, 64], [82, 36, 38, 64]], stance: 'apart', tilt: 4, lean: 3 },
  curious: { arms: [[-52, 62, -4, 8], [58, 48, 88, 24]], stance: 'together', tilt: 9, lean: 5 },
  silly:   { arms: [[-68, 22, -86, -20], [72, 4, 84, 50]], stance: 'kicking', tilt: -13, lean: -6 },
} satisfies Record<Emotion, Pose>;

// prettier-ignore
const DOING = {
  stand: { arms: [[-46, 34, -47, 70], [46, 34, 48, 70]], stance: 'together', tilt: 2 },
  wave:  { arms: [[-46, 34, -47, 70], [76, 20, 82, -30]], stance: 'together', tilt: -5 },
  talk:  { arms: [[-72, 38, -38, 64], [54, 54, 86, 30]], stance: 'together', tilt: -3 },
  point: { arms: [[-46, 34, -47, 70], [62, 8, 98, -10]], stance: 'apart', tilt: -6, lean: 3 },
  hold:  { arms: [[-48, 34, -50, 68], [56, 48, 82, 24]], stance: 'apart', tilt: 5 },
  carry: { arms: [[-52, 56, -20, 58], [60, 52, 38, 58]], stance: 'together', tilt: 5 },
  walk:  { arms: [[-50, 28, -60, 62], [46, 48, 72, 54]], stance: 'striding', lean: 4 },
  run:   { arms: [[-78, 6, -70, 50], [58, 58, 84, 18]], stance: 'running', tilt: -8, lean: 15 },
  jump:  { arms: [[-64, 0, -82, -40], [64, 0, 84, -40]], stance: 'leaping', tilt: -7, lean: 4 },
  dance: { arms: [[-78, 4, -72, -46], [64, 36, 98, 22]], stance: 'kicking', tilt: 9, lean: -9 },
  kick:  { arms: [[-62, 10, -92, 24], [62, 22, 88, -4]], stance: 'kicking', tilt: 10, lean: -10 },
  climb: { arms: [[10, 50, 62, 30], [74, 6, 78, -44]], stance: 'running', tilt: -12, lean: 8 },
  work:  { arms: [[-14, 66, 44, 62], [58, 30, 72, 44]], stance: 'apart', tilt: 6, lean: 12 },
  hug:   { arms: [[-14, 62, 52, 48], [66, 28, 100, 22]], stance: 'skipping', tilt: 9, lean: 7 },
  sit:   { arms: [[-48, 36, -54, 76], [48, 40, 44, 66]], stance: 'floor', tilt: 3, lean: -3 },
  read:  { arms: [[-54, 58, -26, 50], [66, 54, 50, 48]], stance: 'floor', tilt: 9 },
  eat:   { arms: [[-50, 50, -14, 62], [72, 52, 50, 8]], stance: 'floor', tilt: 3 },
  ride:  { arms: [[0, 58, 56, 48], [54, 36, 78, 40]], stance: 'seated', tilt: -5, lean: 5 },
  swim:  { arms: [[-56, 24, -66, 60], [70, 2, 82, -42]], stance: 'trailing', tilt: -36, lean: 58 },
  fly:   { arms: [[-62, 14, -96, 22], [68, 2, 84, -42]], stance: 'trailing', tilt: -26, lean: 42 },
  tumble: { arms: [[-66, 20, -84, 58], [66, 6, 82, -34]], stance: 'floor', tilt: 12, lean: -31 },
} satisfies Record<string, Pose>;

export type PoseName = Emotion | keyof typeof DOING;

export const POSES: Record<PoseName, Pose> = { ...FEELING, ...DOING };
