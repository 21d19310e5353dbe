// The vocabulary of a character's look. Stories store these ids, so never rename one.

const PEOPLE = ['child', 'grown_up', 'grandparent', 'baby'] as const;
// prettier-ignore
const CREATURES = [
  'fox', 'dragon', 'rabbit', 'bear', 'cat', 'dog', 'unicorn', 'robot', 'lion', 'monkey', 'dinosaur',
  'mouse', 'elephant', 'panda', 'tiger', 'frog', 'pig', 'wolf', 'bird', 'owl', 'penguin', 'alien',
  'monster',
] as const;
export const KINDS = [...PEOPLE, ...CREATURES] as const;

export const SKIN_TONES = ['ivory', 'peach', 'honey', 'caramel', 'cocoa', 'ebony'] as const;
// prettier-ignore
export const FURS = [
  'orange', 'golden', 'brown', 'white', 'grey', 'charcoal', 'pink', 'red', 'green', 'blue', 'purple',
] as const;
export const SKINS = [...SKIN_TONES, ...FURS] as const;

// prettier-ignore
export const HAIRS = [
  'puffs', 'short', 'curls', 'long', 'braids', 'cropped', 'ponytail', 'bob', 'bun', 'spiky', 'bald',
] as const;
export const HAIR_COLORS = ['black', 'brown', 'ginger', 'blond', 'silver', 'pink', 'blue'] as const;

// prettier-ignore
export const OUTFITS = [
  'none', 'raincoat', 'stripes', 'star', 'spots', 'heart', 'bolt', 'dungarees', 'tunic', 'football',
  'pyjamas', 'gown', 'sari', 'shirt', 'apron', 'doctor', 'robe', 'armour', 'spacesuit',
] as const;

// prettier-ignore
export const HEADWEAR = [
  'headscarf', 'turban', 'crown', 'cap', 'sun_hat', 'wizard_hat', 'pirate_hat',
] as const;
// prettier-ignore
export const EXTRAS = [
  'glasses', 'wheelchair', 'hearing_aid', 'cape', 'wings', ...HEADWEAR, 'bow', 'scarf', 'freckles',
  'beard',
] as const;

export const EMOTIONS = ['happy', 'sad', 'brave', 'scared', 'angry', 'curious', 'silly'] as const;

export type Person = (typeof PEOPLE)[number];
export type Creature = (typeof CREATURES)[number];
export type Kind = Person | Creature;
export type Skin = (typeof SKINS)[number];
export type Hair = (typeof HAIRS)[number];
export type HairColor = (typeof HAIR_COLORS)[number];
export type Outfit = (typeof OUTFITS)[number];
export type Extra = (typeof EXTRAS)[number];
export type Emotion = (typeof EMOTIONS)[number];

export interface Look {
  kind: Kind;
  skin: Skin;
  hair: Hair;
  hairColor: HairColor;
  outfit: Outfit;
  extras: Extra[];
}

/** A look as a story holds it, which a newer app may have written with ids unknown here. */
type StoredLook = { [Part in Exclude<keyof Look, 'extras'>]?: string | null } & {
  extras?: readonly string[] | null;
};

export interface Character {
  name: string;
  age: number;
  emotion: string;
  trait?: string | null;
  look?: StoredLook | null;
}

export const isOneOf = <Id extends string>(ids: readonly Id[], id: unknown): id is Id =>
  (ids as readonly unknown[]).includes(id);

export const isPerson = (kind: Kind): kind is Person => isOneOf(PEOPLE, kind);

export const emotionOf = ({ emotion }: Pick<Character, 'emotion'>): Emotion =>
  isOneOf(EMOTIONS, emotion) ? emotion : 'happy';
