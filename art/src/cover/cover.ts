// A cover for a story with no picture yet: the genre's landscape, with the theme's emblem in it.
import { svgDocument, place } from '../draw/svg';
import { EMBLEMS } from './emblems';
import { LANDSCAPES } from './landscapes';

const drawn = (
  table: Record<string, () => string>,
  name: string,
  otherwise: () => string,
): string => (Object.entries(table).find(([key]) => key === name)?.[1] ?? otherwise)();

/** Square and full bleed. Its top corners hold nothing, so an arch may cut them off. */
export const coverSvg = (genre: string, theme: string): string =>
  svgDocument(
    [0, 0, 200, 200],
    drawn(LANDSCAPES, genre, LANDSCAPES.adventure) +
      place(
        drawn(EMBLEMS, theme, () => ''),
        { x: 54, y: 184 },
      ),
  );
