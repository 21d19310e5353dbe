// Every word and phrase that the reader knows, with all that it can mean.
import type { Emotion } from '../cast/look';
import { ROLE_BY_WORD, type Role } from '../cast/roles';
import type { Hardship, Place, TimeOfDay, Weather } from '../scenery/places';
import { ACTION_WORDS, FEELING_WORDS, type Action } from './vocabulary/doings';
import { FOOD } from './vocabulary/food';
import { LIVING_THINGS } from './vocabulary/living-things';
import { MADE_THINGS } from './vocabulary/made-things';
import { COLORS, COUNT_WORDS, SIZE_WORDS, type ColorName, type Size } from './vocabulary/qualities';
import { HARDSHIP_WORDS, PLACE_WORDS, TIME_WORDS, WEATHER_WORDS } from './vocabulary/settings';
import type { Thing } from './vocabulary/thing';

export interface Meaning {
  /** The word as the vocabulary spells it. */
  lemma?: string;
  role?: Role;
  thing?: Thing;
  place?: Place;
  suggests?: Place;
  time?: TimeOfDay;
  weather?: Weather;
  hardship?: Hardship;
  action?: Action;
  feeling?: Emotion;
  color?: ColorName;
  size?: Size;
  count?: number;
  isPlural?: boolean;
  /** It names a thing or a place only after "a", "the" or the like. */
  needsDeterminer?: boolean;
}

const THING_ENTRIES = [...LIVING_THINGS, ...FOOD, ...MADE_THINGS];
export const THINGS: readonly Thing[] = THING_ENTRIES.map(([, thing]) => thing);

const entriesOf = <Key extends string, Value>(table: Record<Key, Value>): [Key, Value][] =>
  Object.entries(table) as [Key, Value][];

function buildLexicon(): Map<string, Meaning> {
  const lexicon = new Map<string, Meaning>();
  const add = (words: string, meaning: Meaning): void => {
    for (const word of words.split(' ').filter(Boolean)) {
      const lemma = word.replace('?', '').replaceAll('_', ' ');
      const mark = word.endsWith('?') && { needsDeterminer: true };
      lexicon.set(lemma, { lemma, ...lexicon.get(lemma), ...meaning, ...mark });
    }
  };
  for (const [word, role] of ROLE_BY_WORD) add(word, { role });
  for (const [words, thing] of THING_ENTRIES) {
    add([...words, ...(thing.picture.match(/^\p{Extended_Pictographic}/u) ?? [])].join(' '), {
      thing,
      suggests: thing.home,
    });
  }
  for (const [place, [, names, hints]] of entriesOf(PLACE_WORDS)) {
    add(names, { place });
    add(hints, { suggests: place });
  }
  for (const [time, words] of entriesOf(TIME_WORDS)) add(words, { time });
  for (const [weather, words] of entriesOf(WEATHER_WORDS)) add(words, { weather });
  for (const [hardship, words] of entriesOf(HARDSHIP_WORDS)) add(words, { hardship });
  for (const [action, words] of entriesOf(ACTION_WORDS)) add(words, { action });
  for (const [feeling, words] of entriesOf(FEELING_WORDS)) add(words, { feeling });
  for (const [color, { words }] of entriesOf(COLORS)) add(words, { color });
  for (const [size, words] of entriesOf(SIZE_WORDS)) add(words, { size });
  for (const [count, words] of Object.entries(COUNT_WORDS)) add(words, { count: Number(count) });
  return lexicon;
}

export const LEXICON: ReadonlyMap<string, Meaning> = buildLexicon();

// prettier-ignore
const IRREGULAR_PLURALS = new Map(Object.entries({
  children: 'child', people: 'person', men: 'man', women: 'woman', mice: 'mouse', geese: 'goose',
  fishermen: 'fisherman', policemen: 'policeman', firemen: 'fireman', family: 'parent',
  animals: 'animals', teeth: 'tooth', crowd: 'person', team: 'player', grandchildren: 'child',
  army: 'soldier', townspeople: 'person',
}));

type Ending = readonly [ending: RegExp, replacement: string];

// prettier-ignore
const PLURAL_ENDINGS: Ending[] = [[/(...)s$/, '$1'], [/(s|x|z|ch|sh|o)es$/, '$1'], [/ies$/, 'y'], [/ves$/, 'f'], [/ves$/, 'fe']];
// prettier-ignore
const VERB_ENDINGS: Ending[] = [[/(ed|ing)$/, 'e'], [/(ed|ing)$/, ''], [/(.)\1(ed|ing)$/, '$1'], [/ied$/, 'y']];
// prettier-ignore
const OTHER_ENDINGS: Ending[] = [[/(er|est|ly)$/, ''], [/(er|est)$/, 'e'], [/([dgmnt])\1(er|est)$/, '$1'], [/i(er|est|ly)$/, 'y']];

const without = (endings: readonly Ending[], word: string): string[] =>
  endings.filter(([ending]) => ending.test(word)).map((change) => word.replace(...change));

/** The word, and everything that it could be with a regular ending taken off. */
export const stemsOf = (word: string): string[] => [
  word,
  ...without([...PLURAL_ENDINGS, ...VERB_ENDINGS, ...OTHER_ENDINGS], word),
];

const firstKnown = (words: readonly string[]): Meaning | undefined =>
  words.map((word) => LEXICON.get(word)).find(Boolean);

function inflected(word: string): Meaning | undefined {
  const irregular = IRREGULAR_PLURALS.get(word);
  const singular = firstKnown(irregular ? [irregular] : without(PLURAL_ENDINGS, word));
  if (singular) return { ...singular, isPlural: true };
  // "Rained" is weather and "hopped" an action, but "trained" is no train.
  const { lemma, action, feeling, weather } = firstKnown(without(VERB_ENDINGS, word)) ?? {};
  return action || feeling || weather ? { lemma, action, feeling, weather } : undefined;
}

// prettier-ignore
const TRADE_ENDINGS: Ending[] = [
  [/^\w{4,}wom([ae])n$/, 'wom$1n'], [/^(?!abdo|speci|regi)\w{4,}m([ae])n$/, 'm$1n'], [/^\w{3,}(boy|girl)(s?)$/, '$1$2'],
  [/^\w{3,}(?:keeper|seller|maker|monger|wall?ah?)(s?)$/, 'seller$1'], [/^\w{3,}(?:smith|worker)(s?)$/, 'worker$1'],
  [/^\w{2,}ologist(s?)$/, 'scientist$1'],
];

/** A trade that no table lists, told by its ending: "milkman", "beekeeper", "goldsmith". */
function tradeOf(word: string): Meaning | undefined {
  const [trade = ''] = without(TRADE_ENDINGS, word);
  const { role, isPlural } = LEXICON.get(trade) ?? inflected(trade) ?? {};
  return role && { lemma: word, role: { ...role, name: word }, isPlural };
}

/** An entry of its own adds to what a word's stem means: "snowing" is weather, and suggests a place. */
export function lookUp(word: string): Meaning | undefined {
  const [own, inherited] = [LEXICON.get(word), inflected(word)];
  return own && inherited && (own.thing ? own.thing === inherited.thing : !own.place)
    ? { ...inherited, ...own }
    : (own ?? inherited ?? tradeOf(word));
}
