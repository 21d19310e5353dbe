// How large a page's words and picture can be and still share one sheet of A4 or US Letter.

/** Inside a sheet's margins, in CSS pixels, on the engine that gives the fewest (iOS on Letter). */
const ROOM = { width: 620, height: 790 };
const ROOT_PIXELS = 16;
export const LINE_HEIGHT = 1.55;

/** The type shrinks first, and then the picture. */
const SMALLEST = { em: 0.95, picturePercent: 50 };
const FITS = [
  ...[2.1, 1.8, 1.5, 1.3].map((em) => ({ em, picturePercent: 100 })),
  { em: 1.2, picturePercent: 85 },
  { em: 1.1, picturePercent: 70 },
  { em: 1.05, picturePercent: 60 },
];

const FULL_WIDTH = /[\u1100-\u11FF\u2E80-\uD7AF\uFF00-\uFFEF\p{Extended_Pictographic}]/u;

/** In ems, a little generously, since a line seldom ends at the margin. */
function widthOf(letter: string): number {
  if (/\p{Mn}/u.test(letter)) return 0;
  if (FULL_WIDTH.test(letter)) return 1.05;
  return /[\p{Lu}\p{sc=Tamil}\p{sc=Ethiopic}]/u.test(letter) ? 0.8 : 0.56;
}

/** Words that are too many even for the smallest fit, such as fifty short lines, run on to another sheet. */
export function fitOf(words: string, hasPicture: boolean): typeof SMALLEST {
  const widths = words
    .split('\n')
    .map((line) => [...line].reduce((sum, letter) => sum + widthOf(letter), 0));
  const fits = ({ em, picturePercent }: typeof SMALLEST): boolean => {
    const pixels = em * ROOT_PIXELS;
    const lines = widths.reduce(
      (sum, width) => sum + (Math.ceil((width * pixels) / ROOM.width) || 1),
      0,
    );
    const picture = hasPicture ? ROOM.width * 0.75 * (picturePercent / 100) : 0;
    return picture + lines * pixels * LINE_HEIGHT <= ROOM.height;
  };
  return FITS.find(fits) ?? SMALLEST;
}
