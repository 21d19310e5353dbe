// Words that change the thing after them: how many, what colour, how big, or not there at all.
import type { Skin } from '../../cast/look';

export const wordSet = (list: string): ReadonlySet<string> => new Set(list.split(/\s+/));

/** What "lots of" and large numbers come to. */
export const MANY = 7;
/** What a plural with no number comes to. */
export const SOME = 3;

export const COUNT_WORDS: Record<number, string> = {
  1: 'one',
  2: 'two both pair couple',
  3: 'three few',
  4: 'four',
  5: 'five several',
  6: 'six',
  [MANY]: 'seven many lots loads hundred thousand million dozen twenty plenty herd flock crowd',
  8: 'eight',
  9: 'nine',
  10: 'ten eleven twelve',
};

export const COLORS = {
  red: { words: 'red scarlet', paint: '#e5484d', fur: 'red' },
  orange: { words: 'orange ginger', paint: '#f5913d', fur: 'orange' },
  yellow: { words: 'yellow gold golden', paint: '#f7c531', fur: 'golden' },
  green: { words: 'green', paint: '#4cb466', fur: 'green' },
  blue: { words: 'blue turquoise', paint: '#4a94e6', fur: 'blue' },
  purple: { words: 'purple violet indigo lilac', paint: '#9868dc', fur: 'purple' },
  pink: { words: 'pink', paint: '#f78fb8', fur: 'pink' },
  brown: { words: 'brown', paint: '#96633c', fur: 'brown' },
  black: { words: 'black', paint: '#443e58', fur: 'charcoal' },
  white: { words: 'white polar', paint: '#eeebf2', fur: 'white' },
  grey: { words: 'grey gray silver', paint: '#a9adc0', fur: 'grey' },
} as const satisfies Record<string, { words: string; paint: string; fur: Skin }>;

export type ColorName = keyof typeof COLORS;

export const SIZE_WORDS = {
  big: 'big huge giant enormous gigantic large massive tall biggest mighty',
  small: 'little small tiny mini wee smallest',
};

export type Size = keyof typeof SIZE_WORDS;

export const NEGATIONS = wordSet(
  'no not never without nor cannot cant dont didnt doesnt isnt wasnt werent wont couldnt wouldnt hadnt hasnt havent arent neither',
);
export const DETERMINERS = wordSet(
  'a an the my your his her its our their some this another every each any no',
);
export const SUBJECT_PRONOUNS = wordSet('i we she he they');
export const OF_GROWN_UPS = wordSet('wife wives husband married pregnant job salary widow');
export const COSTUME_PARTS = wordSet('hat costume outfit suit dress');
export const INTO = wordSet('in inside into entered');

export const TOWARDS = wordSet(
  'in inside into at to on through across near by under over up along around reached',
);
