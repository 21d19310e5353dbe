// The look's values. LOOK.md says what each is for.
import type { ViewStyle } from 'react-native';

export const color = {
  ink: '#2E2150',
  soft: '#5D5279',
  edge: '#8F84AB',
  sun: '#FFC933',
  grape: '#6141CC',
  teal: '#0A6F6B',
  berry: '#BE2853',
  night: '#251C5C',
  dusk: '#5848B5',
  white: '#FFFFFF',
  paper: '#FFFDF7',
  cream: '#FFF2D9',
  parent: '#F6F3EE',
  desk: '#BCE8DE',
  foam: '#E9FAF4',
  sky: '#C6E9FC',
  mint: '#C8F0DA',
  blush: '#FFD9E0',
  lilac: '#E7DEFF',
  butter: '#FFEBAD',
  peach: '#FFDCC0',
  wood: '#E5A462',
  fog: '#E4E1EE',
  line: '#E9DCC3',
  border: '#DFDCE9',
  onButter: '#6B4200',
  onMint: '#0B5A3C',
  onBlush: '#961B40',
  scrim: '#251C5CDD',
} as const;

export type ColorName = keyof typeof color;

/** The darker edge under a raised surface of each colour. */
export const lip = {
  white: '#2E215026',
  paper: '#2E215018',
  sun: '#D9930D',
  dusk: '#171040',
  cream: '#E9D3A6',
  sky: '#8CC8EC',
  mint: '#8DD3AE',
  blush: '#F3A9B9',
  lilac: '#BFAEF2',
  butter: '#EFCB66',
  peach: '#F2B485',
} as const;

export type Surface = keyof typeof lip;
export type Tint = 'cream' | 'sky' | 'mint' | 'blush' | 'lilac' | 'butter' | 'peach';

/** A surface that stands `depth` above its own unblurred shadow. */
export function raised(surface: Surface, depth = 4): ViewStyle {
  return { backgroundColor: color[surface], boxShadow: `0 ${depth}px 0 ${lip[surface]}` };
}

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { thumbnail: 14, tile: 20, card: 32, pill: 999 } as const;

/** For scripts that a face lacks, a browser would fall back on a serif. */
const face = (name: string): string =>
  process.env.EXPO_OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const font = {
  display: face('Fredoka_600SemiBold'),
  displayCalm: face('Fredoka_500Medium'),
  body: face('Lexend_400Regular'),
  bodyStrong: face('Lexend_500Medium'),
} as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 48;
