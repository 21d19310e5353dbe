// The signs by which comics show sleep, speed and feelings, for animals whose pictures cannot act.
import type { Emotion } from '@storytelling/art/cast/look';
import { GOLD, WHITE } from '@storytelling/art/draw/color';
import { heart, oval, path, repeat, sparkle } from '@storytelling/art/draw/geometry';
import { glowing } from '@storytelling/art/draw/light';
import { line, place, shape } from '@storytelling/art/draw/svg';
import type { Doings } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import type { Piece } from './stage';

export const SNORES = line(
  repeat(
    3,
    (index) =>
      path`M${index * 34} ${-index * 40}h${18 + index * 6}l${-18 - index * 6} ${20 + index * 6}h${18 + index * 6}`,
  ),
  glowing('#ffc933'),
  5.5,
);

export const NOTES =
  line('M-12 0V-40L26-48V-8', '#8a5ce0', 6) +
  shape(oval(-21, 0, 11, 9) + oval(17, -8, 11, 9), '#8a5ce0');

const SIGNS: Record<Emotion, string> & Partial<Record<Action, string>> = {
  happy: shape(heart(0, -16, 17) + heart(36, -44, 11), '#ff6f91'),
  sad: shape(heart(0, -28, 22), '#7d8cc4') + line('M0-42l-6 12 9 7-4 12', WHITE, 3.5),
  angry: line(
    'M-20-42q14 0 14-14M8-56q0 14 14 14M22-28q-14 0-14 14M-6-14q0-14-14-14',
    '#e5484d',
    7,
  ),
  scared: line('M-10-58l3 32M-6-10v1M20-56l-6 30M11-10v1', '#e5484d', 9),
  curious: line('M-14-50q4-18 22-12t-2 24q-6 4-6 12M0-8v1', '#8a5ce0', 8),
  brave: shape(sparkle(0, -26, 24), GOLD),
  silly: shape(sparkle(-14, -18, 15) + sparkle(20, -42, 19), GOLD),
  sleep: SNORES,
  sing: NOTES,
  dance: NOTES,
};

/** How far off the ground, as a share of its height, and how far tipped. */
// prettier-ignore
const MOTIONS: Partial<Record<Action, readonly [lift: number, tilt: number]>> = {
  run: [0.06, 5], flee: [0.06, 5], jump: [0.28, -16], dance: [0.08, -12], fall: [0.16, 38], fly: [0, -10],
};

/** An animal's picture, moved and marked to show what it does and feels. */
export function animated(piece: Piece, { action, feeling }: Doings): Piece {
  const { width, height } = piece;
  const [lift, rotate] = (action && MOTIONS[action]) ?? [0, 0];
  const isSpeeding = /run|flee|jump|fly/.test(action ?? '');
  const streaks = repeat(
    isSpeeding ? 3 : 0,
    (at) => path`M${-width * 0.5} ${-height * (0.25 + at * 0.16)}h${at === 1 ? -50 : -32}`,
  );
  const sign = (action && SIGNS[action]) ?? (feeling && SIGNS[feeling]) ?? '';
  const moved = place(piece.drawing + line(streaks, WHITE, 5, 0.85), { y: -height * lift, rotate });
  return {
    ...piece,
    drawing: moved + place(sign, { x: width * 0.22, y: -height * (1 + lift) }),
    height: height * (1 + lift) + (sign ? 60 : 0),
    zone: action === 'fly' ? 'air' : piece.zone,
    faces: isSpeeding ? (action === 'flee' ? 'away' : 'onward') : piece.faces,
  };
}
