// Clothes. The neck is at the origin and the hips at y = 78.
import type { Outfit } from '../cast/look';
import { GOLD, INK, WHITE, darken } from '../draw/color';
import { box, heart, oval, sparkle, star, tube } from '../draw/geometry';
import { line, paired, patch, shape, svgDocument } from '../draw/svg';

const CUTS = {
  top: 'M-23-2Q0-9 23-2Q37 30 37 80Q0 90-37 80Q-37 30-23-2Z',
  flared: 'M-23-2Q0-9 23-2Q38 38 48 90Q0 104-48 90Q-38 38-23-2Z',
  long: 'M-23-2Q0-9 23-2Q31 22 29 44Q52 78 56 120Q0 134-56 120Q-52 78-29 44Q-31 22-23-2Z',
};

export interface Garment {
  cut: keyof typeof CUTS;
  color: string;
  trim: string;
  sleeves?: string;
  shortSleeves?: boolean;
  /** Absent for bare legs. */
  trousers?: string;
  shorts?: boolean;
  shoes: string;
}

const DENIM = '#3f72b5';
const NAVY = '#454670';
const RED = '#e04b55';
const LEATHER = '#70492f';
const STEEL = '#b9c2d6';

const dots = (size: number, ...centres: [number, number][]): string =>
  centres.map(([x, y]) => oval(x, y, size)).join('');
const BUTTONS = dots(3.2, [5, 26], [5, 45], [5, 64]);

export const GARMENTS: Record<Exclude<Outfit, 'none'>, Garment> = {
  raincoat: {
    cut: 'flared',
    color: GOLD,
    trousers: DENIM,
    shoes: RED,
    trim: patch(BUTTONS, '#8f6d35') + line('M-31 64q8 10 16 0M21 64q7 10 14 0', '#c9962c', 2.6),
  },
  stripes: {
    cut: 'top',
    color: RED,
    trousers: NAVY,
    shoes: LEATHER,
    trim: line('M-27 24q27 6 54 0M-31 44q31 6 62 0M-33 64q33 7 66 0', WHITE, 7),
  },
  star: {
    cut: 'top',
    color: '#47a4dc',
    trousers: NAVY,
    shoes: RED,
    trim: patch(star(4, 44, 20), WHITE),
  },
  spots: {
    cut: 'flared',
    color: '#3fae7a',
    shortSleeves: true,
    shoes: RED,
    trim: patch(
      dots(5, [-10, 26], [16, 28], [2, 50], [-24, 56], [28, 56], [-12, 80], [16, 80]),
      WHITE,
    ),
  },
  heart: {
    cut: 'flared',
    color: '#f47fae',
    shortSleeves: true,
    shoes: '#8a56c9',
    trim: patch(heart(4, 42, 14), WHITE) + line('M-43 83Q0 96 43 83', WHITE, 4),
  },
  bolt: {
    cut: 'top',
    color: '#7b5bd8',
    shortSleeves: true,
    trousers: DENIM,
    shoes: GOLD,
    trim: patch('M11 18L-11 49H2L-3 73 21 39H8Z', '#ffe272'),
  },
  dungarees: {
    cut: 'top',
    color: '#ff9d5c',
    shortSleeves: true,
    trousers: DENIM,
    shoes: LEATHER,
    trim:
      patch('M-17 26H23V50Q28 58 36 58L37 80Q0 90-37 80L-36 58Q-22 58-17 50Z', DENIM) +
      line('M-13 28L-17 2M19 28L19 2', DENIM, 6) +
      patch(dots(3, [-11, 32], [17, 32]), GOLD) +
      line('M-5 46h16v7q-8 7-16 0Z', '#8fb4e6', 2),
  },
  tunic: {
    cut: 'flared',
    color: '#f08a34',
    trousers: '#1f7f7a',
    shoes: LEATHER,
    trim:
      line('M-17 4Q3 42 21 4', '#1f7f7a', 7) +
      line('M-38 70l10-9 10 11 10-10 10 11 10-11 10 10 9-11 8 9', '#fff0c2', 4) +
      line('M-43 84Q0 96 43 84', '#b8323f', 5),
  },
  football: {
    cut: 'top',
    color: '#2fa866',
    sleeves: WHITE,
    shortSleeves: true,
    trousers: WHITE,
    shorts: true,
    shoes: INK,
    trim: line('M-6 30H15L2 62', WHITE, 7),
  },
  pyjamas: {
    cut: 'top',
    color: '#a5d3f5',
    trousers: '#a5d3f5',
    shoes: '#f7c557',
    trim: patch(
      star(-14, 30, 7) + star(17, 38, 7) + star(-4, 56, 7) + star(-24, 70, 6) + star(22, 68, 6),
      '#fffbe0',
    ),
  },
  gown: {
    cut: 'long',
    color: '#b48cf0',
    shortSleeves: true,
    shoes: '#f47fae',
    trim:
      patch('M3 46Q-18 84-22 126Q4 129 30 125Q24 84 3 46Z', '#e9dcff') +
      line('M-27 44Q2 52 27 44', GOLD, 6) +
      patch(sparkle(-34, 100, 7) + sparkle(40, 104, 6) + sparkle(3, 26, 8), WHITE),
  },
  sari: {
    cut: 'long',
    color: '#d6407f',
    sleeves: '#1f9a8f',
    shortSleeves: true,
    shoes: GOLD,
    trim:
      patch('M-23-2Q-6-8 12-5L-29 44Q-31 22-23-2Z', '#1f9a8f') +
      line('M14-2L-27 46M28 44Q6 84-42 82M-52 114Q0 128 52 114', GOLD, 5),
  },
  shirt: {
    cut: 'top',
    color: '#86b9ec',
    trousers: NAVY,
    shoes: LEATHER,
    trim: patch('M4 8L12 50 4 60-4 50Z', RED) + patch('M4 8L-8 20-18 0ZM4 8L15 20 22 0Z', WHITE),
  },
  apron: {
    cut: 'flared',
    color: '#e8705c',
    shortSleeves: true,
    trousers: NAVY,
    shoes: LEATHER,
    trim:
      patch('M-13 20H21L24 46 33 88Q4 96-27 88L-17 46Z', '#fffaf0') +
      line('M-12 22L-16 2M20 22V2M-33 48H34', '#fffaf0', 3.5) +
      line('M-7 62h22v9q-11 9-22 0Z', '#e8705c', 2),
  },
  doctor: {
    cut: 'flared',
    color: '#f4f7fc',
    trousers: '#3aa7a3',
    shoes: NAVY,
    trim:
      patch('M-10-4H18L4 34Z', '#3aa7a3') +
      line('M4 34V94', '#c9d2e3', 2) +
      line('M-15 4Q-24 40-12 48', NAVY, 3) +
      patch(oval(-11, 51, 6), STEEL) +
      line('M22 44v12M16 50h12', RED, 4),
  },
  robe: {
    cut: 'long',
    color: '#4f43ad',
    shoes: LEATHER,
    trim:
      line('M-27 46Q2 53 27 46', GOLD, 5) +
      patch(star(-22, 92, 9) + star(20, 76, 7) + star(28, 108, 8) + star(4, 26, 8), '#ffe272'),
  },
  armour: {
    cut: 'top',
    color: STEEL,
    trousers: '#98a2bb',
    shoes: '#6f7896',
    trim:
      patch('M-13 22H21V44Q19 58 4 64Q-11 58-13 44Z', RED) +
      line('M4 28V56M-7 39H15', GOLD, 4) +
      line('M-34 73Q0 82 34 73', LEATHER, 7),
  },
  spacesuit: {
    cut: 'top',
    color: '#eef0fa',
    trousers: '#eef0fa',
    shoes: '#f2853d',
    trim:
      patch(box(-14, 26, 37, 26, 6), NAVY) +
      patch(dots(4, [-4, 39]), '#7fe3d6') +
      patch(dots(4, [12, 39]), GOLD) +
      line('M-34 70Q0 79 34 70', '#f2853d', 6),
  },
};

export const drawGarment = ({ cut, color, trim }: Garment): string =>
  shape(CUTS[cut], color) + trim;

export const sleeveColor = ({ sleeves, color }: Garment): string => darken(sleeves ?? color, 0.08);

/** An outfit with nobody in it, for choosing one. */
export function outfitSvg(outfit: Exclude<Outfit, 'none'>): string {
  const garment = GARMENTS[outfit];
  const sleeve = tube(
    [
      [24, 9],
      [48, 24],
      [56, 58],
    ],
    20,
    17,
    garment.shortSleeves ? 0.45 : 1,
  );
  const size = garment.cut === 'long' ? 152 : 136;
  return svgDocument(
    [-size / 2, garment.cut === 'long' ? -15 : -24, size, size],
    paired(shape(sleeve, sleeveColor(garment))) +
      line(CUTS[garment.cut], darken(garment.color, 0.14), 3) +
      drawGarment(garment),
  );
}
