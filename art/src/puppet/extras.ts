// Things worn besides clothes, sorted by the layer of the puppet that each is drawn on.
import type { Extra } from '../cast/look';
import { GOLD, INK, WHITE, darken } from '../draw/color';
import { leaf, oval, star } from '../draw/geometry';
import { line, paired, patch, place, shape } from '../draw/svg';
import { EYE_GAP, FACE_X } from './faces';

interface Wearer {
  hairColor: string;
  eyesY: number;
}

const TEAL = '#2fa89c';
const RED = '#dd4552';
const STRAW = '#f2d184';
const INDIGO = '#5646b8';

/** In the order that they are put on. */
const ON_HEAD: Partial<Record<Extra, (wearer: Wearer) => string>> = {
  freckles: () =>
    place(
      paired(
        patch(
          oval(26, 15, 1.6) + oval(34, 13, 1.6) + oval(31, 21, 1.6) + oval(39, 19, 1.6),
          '#7a4126',
          0.75,
        ),
      ),
      { x: FACE_X },
    ),
  beard: ({ hairColor }) =>
    shape(
      'M-54 8Q-44 26-22 24Q-8 14 5 20Q18 14 32 24Q48 24 54 8Q58 70 4 76Q-56 70-54 8ZM-14 26Q-12 44 5 44Q22 44 24 26Q5 20-14 26Z',
      hairColor,
    ),
  headscarf: () =>
    shape(
      'M-65 0Q-66-64 0-64Q66-64 65 0Q64 36 42 54Q44 74 0 80Q-48 76-44 54Q-64 36-65 0ZM-46 4Q-44 48 4 49Q50 48 51 4Q48-34 4-39Q-42-34-46 4Z',
      TEAL,
    ) +
    line('M-50-12Q-36-44 4-46Q42-44 54-12', '#bff0e4', 4) +
    line('M-38 54Q0 74 36 56', darken(TEAL, 0.22), 3),
  turban: () =>
    shape('M-57 2Q-76-52-20-72Q4-84 26-72Q76-52 57 2Q40-26 5-39Q-36-26-57 2Z', '#ee8432') +
    line(
      'M5-39Q30-56 38-64M-58-22Q-20-44 16-72M-54-44Q-30-54-10-72M22-46Q46-38 58-22',
      '#c9631f',
      2.6,
    ),
  hearing_aid: () =>
    line('M-55-7Q-70-10-67 12', '#2f8fe8', 7) +
    line('M-55-7q4 6 0 13', WHITE, 2) +
    patch(oval(-55, 7, 3.6), '#2f8fe8'),
  glasses: ({ eyesY }) =>
    place(
      paired(
        patch(oval(EYE_GAP, 0, 17), WHITE, 0.18) +
          line(`${oval(EYE_GAP, 0, 17)}M0-3q3 0 5 2M39-2l9-3`, '#3f7fd8', 3.6),
      ),
      { x: FACE_X, y: eyesY },
    ),
  bow: () =>
    place(
      paired(shape('M0 0Q20-22 26-10Q30 14 20 14Z', '#ff5f8f')) + shape(oval(0, 0, 6.5), '#e03f74'),
      { x: 30, y: -50, rotate: 22 },
    ),
  crown: () =>
    shape('M-30-44L-38-82-16-66 2-90 19-66 40-82 33-44Q2-52-30-44Z', GOLD) +
    patch(oval(2, -62, 5.5), RED) +
    patch(oval(-19, -56, 3.4) + oval(22, -56, 3.4), '#47a4dc'),
  cap: () =>
    shape('M-57-24Q-56-72 0-72Q52-72 55-30Q0-40-57-24Z', '#3a6fd0') +
    shape('M2-36Q50-50 86-28Q84-20 54-24Q30-34 2-36Z', '#2b54a6') +
    patch(star(8, -53, 9), GOLD),
  sun_hat: () =>
    shape('M-88-26Q-70-46-44-46Q-40-82 0-82Q40-82 44-46Q70-46 88-26Q0-44-88-26Z', STRAW) +
    line('M-41-50Q0-58 41-50', RED, 8),
  wizard_hat: () =>
    shape(
      'M-80-26Q-66-44-42-46Q-26-92-8-108Q14-120 40-102Q20-102 20-90L44-46Q66-44 80-26Q0-44-80-26Z',
      INDIGO,
    ) +
    line('M-39-49Q0-57 41-49', GOLD, 6) +
    patch(star(-2, -77, 10), '#ffe272'),
  pirate_hat: () =>
    shape('M-80-32Q-62-50-50-66Q0-108 50-66Q62-50 80-32Q0-44-80-32Z', '#3c3350') +
    line('M-72-35Q0-47 72-35', GOLD, 3.5) +
    line('M-13-54l30-12M-13-66l30 12', WHITE, 3.5) +
    patch(oval(2, -68, 9), WHITE) +
    patch(oval(-1.5, -69, 2) + oval(5.5, -69, 2), INK),
};

const BEHIND_BODY: Partial<Record<Extra, () => string>> = {
  cape: () => shape('M-22-2Q-70 24-104 92Q-78 88-66 112Q-30 94 40 100Q40 40 22-2Z', RED),
  wings: () =>
    paired(
      shape(leaf(12, 34, 112, 58, 40) + leaf(12, 38, 80, 112, 40), '#cdeeff') +
        patch(leaf(18, 31, 82, 58, 24) + leaf(18, 40, 56, 112, 24), '#f3dcff'),
    ),
};

const ON_BODY: Partial<Record<Extra, () => string>> = {
  scarf: () =>
    shape('M-24 8L-30 46-14 48-8 12Z', darken(TEAL, 0.12)) +
    shape('M-28-4Q0 6 28-4Q34 4 29 11Q0 24-29 11Q-34 4-28-4Z', TEAL),
};

const wear =
  <Context extends unknown[]>(layer: Partial<Record<Extra, (...context: Context) => string>>) =>
  (extras: readonly string[], ...context: Context): string =>
    Object.entries(layer)
      .map(([extra, draw]) => (extras.includes(extra) ? draw(...context) : ''))
      .join('');

export const isWornOnHead = (extra: Extra): boolean => extra in ON_HEAD;
export const wornOnHead = wear(ON_HEAD);
export const wornBehindBody = wear(BEHIND_BODY);
export const wornOnBody = wear(ON_BODY);

/** The seat's height above the ground. */
export const WHEELCHAIR_SEAT = 62;

/** A wheelchair facing right, in the layers that go behind and in front of whoever sits in it. */
export function drawWheelchair(): { behind: string; front: string } {
  const wheel = (x: number, tyre: string): string =>
    line(star(x, -40, 36, 6, 0), '#c3c9dc', 2.4) +
    line(oval(x, -40, 37), tyre, 7) +
    shape(oval(x, -40, 7), GOLD);
  return {
    behind:
      wheel(12, '#6a6486') +
      line('M-62-128h14L-40-52H34L52-16H78M50-20v8', RED, 7) +
      line('M-44-112L-38-56H34', '#454063', 13) +
      shape(oval(50, -8, 8), '#454063'),
    front: wheel(-24, '#454063') + line(oval(-24, -40, 29), RED, 3),
  };
}
