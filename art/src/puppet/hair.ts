// Hairstyles: the part behind the head, and the fringe over it.
import type { Hair } from '../cast/look';
import { GOLD, darken, lighten } from '../draw/color';
import { around, oval, repeat } from '../draw/geometry';
import { line, paired, shape } from '../draw/svg';

interface Hairdo {
  behind: string;
  fringe: string;
  ties?: string;
}

const RIBBON = '#ff6f91';
const CROWN = oval(0, -11, 59, 52);
const SWEPT_BACK = 'M-56 0Q-62-57 0-57Q62-57 56 0Q48-32 6-38Q-42-32-56 0Z';
const PARTED = 'M-57 8Q-66-59 0-59Q64-59 57 8Q48-22 20-39Q-6-22-44-20Q-54-10-57 8Z';

const arc = (count: number, spread: number, rx: number, ry: number, size: number): string =>
  repeat(count, (index) =>
    oval(...around(0, -8, spread * ((2 * index) / (count - 1) - 1), rx, ry), size),
  );

const plait = (side: number): string =>
  repeat(5, (index) => oval(side * (55 + index * 2.5), 18 + index * 14, 12 - index, 11));

const HAIRDOS: Record<Exclude<Hair, 'bald'>, Hairdo> = {
  puffs: {
    behind: CROWN + oval(-53, -45, 27) + oval(53, -45, 27),
    fringe: SWEPT_BACK,
    ties: paired(line('M52-30Q47-44 35-52', RIBBON, 7)),
  },
  short: {
    behind: CROWN,
    fringe:
      'M-57 2Q-68-56-10-62Q-6-72 6-74Q2-68 6-63Q66-60 56 0Q48-12 45-30Q30-26 18-36Q2-24-12-33Q-28-24-43-28Q-48-10-57 2Z',
  },
  curls: { behind: CROWN + arc(9, 104, 52, 48, 23), fringe: arc(7, 72, 47, 38, 15) },
  long: {
    behind:
      'M-62-10Q-62-65 0-65Q62-65 62-10Q62 24 72 56Q66 78 36 68H-36Q-66 78-72 56Q-62 24-62-10Z',
    fringe: PARTED,
  },
  braids: {
    behind: CROWN + plait(-1) + plait(1),
    fringe: SWEPT_BACK,
    ties: paired(line('M58 68h13', GOLD, 6)),
  },
  cropped: {
    behind: oval(0, -12, 57, 48),
    fringe: 'M-55-2Q-60-58 0-58Q60-58 55-2Q48-10 46-26Q42-36 30-36H-24Q-40-36-44-26Q-46-10-55-2Z',
  },
  ponytail: {
    behind: `${CROWN}M-44-30Q-56 30-88 38Q-78 22-88-10Q-98-70-52-66Q-30-60-44-30Z`,
    fringe: PARTED,
    ties: line('M-56-36Q-52-48-42-54', RIBBON, 7),
  },
  bob: {
    behind: 'M-64-6Q-64-64 0-64Q64-64 64-6Q72 42 44 44H-44Q-72 42-64-6Z',
    fringe: 'M-58 16Q-68-60 0-60Q68-60 58 16Q50 0 47-27Q4-35-43-27Q-48 0-58 16Z',
  },
  bun: {
    behind: CROWN + oval(0, -68, 24, 21),
    fringe: SWEPT_BACK,
    ties: line('M-15-60Q0-66 15-60', RIBBON, 5),
  },
  spiky: {
    behind: CROWN,
    fringe:
      'M-56 2L-64-34-52-38-54-60-34-56-26-76-8-63 8-81 20-62 42-70 42-52 62-46 56 0Q47-14 44-31L24-35 12-29 0-36-42-29Q-47-12-56 2Z',
  },
};

export function drawHair(hair: Hair, color: string): { behind: string; front: string } {
  if (hair === 'bald') return { behind: '', front: line('M-26-38q12-7 26-6', '#ffffff', 4, 0.3) };
  const { behind, fringe, ties = '' } = HAIRDOS[hair];
  return {
    behind: shape(behind, darken(color, 0.08)),
    front: shape(fringe, color) + line('M-32-43q11-8 24-8', lighten(color, 0.22), 4) + ties,
  };
}
