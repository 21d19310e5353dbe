// A book as one self-contained page for a printer or a PDF, with a sheet for each leaf.
import { fromByteArray } from 'base64-js';
import { directionOf } from '../../text/languages';
import { color } from '../../ui/tokens';
import type { Book } from './book';
import { styleOf } from './book-style';
import { render, xml } from './markup';

/** In points. */
export const PAPERS = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };

export type PaperName = keyof typeof PAPERS;

/** A leaf exactly as tall as its sheet can spill a blank one, by rounding. */
const SPARE_POINTS = 1;

export function printedBook(book: Book, paper: PaperName): string {
  const { title, language } = book.story;
  const { width, height } = PAPERS[paper];
  const page = xml`<!DOCTYPE html>
<html lang="${language}" dir="${directionOf(language)}">
<head>
<meta charset="utf-8"/>
<meta name="viewport" content="width=device-width"/>
<title>${title}</title>
<style>${styleOf(book)}
@page { size: ${width}pt ${height}pt; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.leaf { aspect-ratio: ${width} / ${height - SPARE_POINTS}; box-decoration-break: clone; }
.leaf + .leaf { page-break-before: always; border-radius: 3.6em; outline: 2px solid ${color.line}; outline-offset: -1.5em; }
</style>
</head>
<body>${book.leaves.map(({ markup }) => markup)}</body>
</html>`;
  return render(page, ({ mimeType, bytes }) => `data:${mimeType};base64,${fromByteArray(bytes)}`);
}
