// A character's look in plain English, for the prompts of AI painters.
import {
  isPerson,
  type Character,
  type Extra,
  type Hair,
  type Outfit,
  type Person,
  type Skin,
} from './look';
import { lookOf } from './look-of';

const PERSON_WORDS: Record<Person, string> = {
  child: 'child',
  grown_up: 'adult',
  grandparent: 'elderly person',
  baby: 'baby',
};

const SKIN_WORDS: Partial<Record<Skin, string>> = {
  ivory: 'pale',
  peach: 'fair',
  honey: 'tan',
  caramel: 'light brown',
  cocoa: 'brown',
  ebony: 'dark brown',
};

const HAIR_WORDS: Record<Exclude<Hair, 'bald'>, string> = {
  puffs: 'hair in two puffs',
  short: 'short hair',
  curls: 'curly hair',
  long: 'long hair',
  braids: 'braids',
  cropped: 'cropped hair',
  ponytail: 'hair in a ponytail',
  bob: 'bobbed hair',
  bun: 'hair in a bun',
  spiky: 'spiky hair',
};

const OUTFIT_WORDS: Record<Exclude<Outfit, 'none'>, string> = {
  raincoat: 'a yellow raincoat',
  stripes: 'a red striped top',
  star: 'a blue jumper with a star',
  spots: 'a green spotted dress',
  heart: 'a pink dress with a heart',
  bolt: 'a purple top with a lightning bolt',
  dungarees: 'blue dungarees',
  tunic: 'an orange patterned tunic',
  football: 'a green football kit',
  pyjamas: 'light blue pyjamas',
  gown: 'a lilac ball gown',
  sari: 'a magenta sari',
  shirt: 'a blue shirt and tie',
  apron: 'a white apron',
  doctor: 'a white coat',
  robe: 'a starry indigo robe',
  armour: 'silver armour',
  spacesuit: 'a white spacesuit',
};

const extraWords = (extra: Extra): string =>
  `${extra.endsWith('s') ? '' : 'a '}${extra.replace('_', ' ')}`;

/** Such as "orange fox with a scarf". It holds nothing that the child typed. */
export function describeCharacter(character: Omit<Character, 'emotion'>): string {
  const { kind, skin, hair, hairColor, outfit, extras } = lookOf(character);
  const color = SKIN_WORDS[skin] ?? skin;
  const worn = [...(outfit === 'none' ? [] : [OUTFIT_WORDS[outfit]]), ...extras.map(extraWords)];
  if (!isPerson(kind)) return `${color} ${kind}${worn.length ? ` with ${worn.join(', ')}` : ''}`;
  const hairdo = hair === 'bald' ? 'no hair' : `${hairColor} ${HAIR_WORDS[hair]}`;
  return `${PERSON_WORDS[kind]} with ${[`${color} skin`, hairdo, ...worn].join(', ')}`;
}
