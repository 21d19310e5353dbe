// The three styles: how each draws its lines, and how it finishes the pixels.
import { INK, WHITE } from '@storytelling/art/draw/color';
import { box } from '@storytelling/art/draw/geometry';
import { glowing } from '@storytelling/art/draw/light';
import { line, outlined } from '@storytelling/art/draw/svg';
import { HEIGHT, WIDTH } from '@storytelling/art/scenery/places';
import type { Brush } from '../staging/compose';
import { imageOf, type Pixels } from './paper';
import { gouache, watercolour } from './washes';

interface Style extends Brush {
  /** The width of the line round a figure or a thing. */
  outline: number;
  /** Definitions, and anything drawn over the whole picture. */
  overlay: string;
  finish(flat: Pixels): Promise<Pixels>;
}

const saturated = (flat: Pixels, saturation: number): Promise<Pixels> =>
  imageOf(flat).modulate({ saturation }).raw().toBuffer();

const PENCIL = '#5b4150';

/** A shadow inside a piece's lower edge and a light inside its upper one, which make it look round. */
const ROUNDING = `<filter id="round" x="-5%" y="-5%" width="110%" height="110%" color-interpolation-filters="sRGB">
  <feGaussianBlur in="SourceAlpha" stdDeviation="3" result="soft"/>
  <feOffset in="soft" dx="6" dy="-5" result="raised"/>
  <feFlood flood-color="#4a2060" flood-opacity=".24"/><feComposite in2="raised" operator="out"/>
  <feComposite in2="SourceGraphic" operator="atop"/>
</filter>`;

const storybook: Style = {
  outline: 0,
  scenery: (drawing) => drawing,
  piece: (drawing) => `<g filter="url(#round)">${outlined(drawing, glowing(INK), 0.9, 0.16)}</g>`,
  overlay: ROUNDING,
  finish: async (flat) => gouache(await saturated(flat, 1.14)),
};

const STYLES = new Map<string, Style>([
  ['storybook', storybook],
  [
    'watercolour',
    {
      outline: 1.3,
      scenery: (drawing) => outlined(drawing, WHITE, 1, 0.35),
      piece: (drawing) => outlined(drawing, glowing(PENCIL), 1.3, 0.9),
      overlay: '',
      finish: async (flat) => watercolour(await saturated(flat, 1.2)),
    },
  ],
  [
    'cartoon',
    {
      outline: 2.8,
      scenery: (drawing) => outlined(drawing, glowing(INK), 2, 0.8),
      piece: (drawing) => outlined(drawing, glowing(INK), 2.8),
      overlay:
        line(box(0, 0, WIDTH, HEIGHT, 30), WHITE, 26) +
        line(box(14, 14, WIDTH - 28, HEIGHT - 28, 22), INK, 7),
      finish: (flat) => saturated(flat, 1.2),
    },
  ],
]);

export const styleNamed = (name: string): Style => STYLES.get(name) ?? storybook;
