// What tells one creature from another, and the parts that several of them share.
import { CREAM, INK } from '../draw/color';
import { oval, tube } from '../draw/geometry';
import { line, paired, patch, shape } from '../draw/svg';

export interface Anatomy {
  /** Ears, horns or a mane, behind the head. */
  ears?: string;
  /** Path data, where the head is not the usual oval. */
  skull?: string;
  /** Markings under the face, which is centred on the origin. */
  markings?: string;
  nose?: string;
  /** The colour round the eyes, where it is not the fur's. */
  lid?: string;
  eyesY?: number;
  /** Behind the body, with the neck at the origin and the hips at y = 78. */
  tail?: string;
  /** The right one of a pair, measured like the tail. */
  wing?: string;
  /** Markings along the side, seen when it is on all fours. */
  flank?: string;
  /** Replaces the usual round body with its pale tummy. */
  torso?: string;
  limbs?: string;
  paws?: string;
  feet?: string;
  /** Has wings in place of arms. */
  winged?: boolean;
}

export const INNER_EAR = '#ffb3c1';
export const HORN = '#f7c557';
const BODY = 'M-22-2Q0-10 22-2Q44 30 43 60Q41 94 0 94Q-41 94-43 60Q-44 30-22-2Z';
const TUMMY = oval(5, 54, 26, 33);

export const MUZZLE = patch(oval(0, 26, 25, 20), CREAM);
export const WHISKERS = paired(line('M44 14l22-5M44 22l21 4', INK, 1.8, 0.55));

export const buttonNose = (color = INK): string =>
  patch('M-7 11Q0 7 7 11Q7 17 0 19Q-7 17-7 11Z', color);

export const roundEars = (fur: string, inner: string, size = 19): string =>
  paired(shape(oval(40, -40, size), fur) + patch(oval(41, -41, size * 0.58), inner));

export const pointedEars = (fur: string, inner: string): string =>
  paired(
    shape('M12-44Q32-74 52-76Q60-46 50-18Z', fur) + patch('M27-44Q37-60 46-63Q50-48 46-32Z', inner),
  );

export const thinTail = (color: string, width: number): string =>
  shape(
    tube(
      [
        [-30, 76],
        [-96, 84],
        [-78, 14],
      ],
      width,
      width,
    ),
    color,
  );

export const plainTorso = (fur: string, tummy = CREAM): string =>
  shape(BODY, fur) + patch(TUMMY, tummy);
