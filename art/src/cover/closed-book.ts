// A closed book, with its cover art in an arched window and room for a title under it.
import { mix } from '../draw/color';
import { box } from '../draw/geometry';
import { line, shape, svgDocument } from '../draw/svg';
import { coverSvg } from './cover';

export const BOOK = { width: 192, height: 226 };
export const WINDOW = { x: 28, y: 14, size: 140, corner: 7 };

const ARCH = 'M28 84a70 70 0 0 1 140 0v63q0 7-7 7H35q-7 0-7-7Z';

export function closedBookSvg(cloth: string, genre: string, theme: string): string {
  const { x, y, size } = WINDOW;
  const art = `<svg x="${x}" y="${y}" width="${size}" height="${size}">${coverSvg(genre, theme)}</svg>`;
  return svgDocument(
    [0, 0, BOOK.width, BOOK.height],
    shape(box(0, 0, BOOK.width, BOOK.height, 8), mix(cloth, '#1b1040', 0.32)) +
      shape(box(20, 5, 168, BOOK.height - 10, 4), '#fff8e8') +
      shape('M15 0H173q8 0 8 8V218q0 8-8 8H15Z', cloth) +
      shape([20, 28, 195, 203].map((top) => box(0, top, 15, 3)).join(''), '#ffe08a') +
      line(ARCH, '#fff2d9', 6) +
      `<clipPath id="window"><path d="${ARCH}"/></clipPath><g clip-path="url(#window)">${art}</g>`,
  );
}
