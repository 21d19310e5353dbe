// The paint behind each skin, fur and hair id.
import type { HairColor, Skin } from '../cast/look';

export const SKIN_PAINT: Record<Skin, string> = {
  ivory: '#ffdcc0',
  peach: '#f5c39c',
  honey: '#dba06c',
  caramel: '#b97a52',
  cocoa: '#98603d',
  ebony: '#764931',
  orange: '#f2853d',
  golden: '#f3bd55',
  brown: '#ad7648',
  white: '#efe4e2',
  grey: '#a6a9c4',
  charcoal: '#565273',
  pink: '#f9aebd',
  red: '#e65d5a',
  green: '#68c183',
  blue: '#6db7e8',
  purple: '#a585e0',
};

export const HAIR_PAINT: Record<HairColor, string> = {
  black: '#33212b',
  brown: '#74462a',
  ginger: '#cc5e28',
  blond: '#efc35a',
  silver: '#d5d3de',
  pink: '#f27bb0',
  blue: '#4f8fe0',
};
