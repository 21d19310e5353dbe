// Gives every character a whole look: what the child picked, and a stable guess for the rest.
import { seededRandom, type Random } from '../draw/random';
import {
  EXTRAS,
  HAIRS,
  HAIR_COLORS,
  KINDS,
  OUTFITS,
  SKINS,
  SKIN_TONES,
  isOneOf,
  isPerson,
  type Character,
  type Creature,
  type Hair,
  type Kind,
  type Look,
  type Outfit,
  type Skin,
} from './look';
import { ROLE_BY_WORD, type Gender, type Role } from './roles';

// prettier-ignore
const USUAL_FUR: Record<Creature, Skin> = {
  fox: 'orange', dragon: 'green', rabbit: 'white', bear: 'brown', cat: 'grey', dog: 'golden',
  unicorn: 'white', robot: 'blue', lion: 'golden', monkey: 'brown', dinosaur: 'green', mouse: 'grey',
  elephant: 'grey', panda: 'white', tiger: 'orange', frog: 'green', pig: 'pink', wolf: 'grey',
  bird: 'blue', owl: 'brown', penguin: 'charcoal', alien: 'green', monster: 'purple',
};

// A name says nothing sure about gender, so without a word for it the look suits anyone.
const EVERYDAY: Record<Gender | 'anyone', { hairs: Hair[]; young: Outfit[]; grown: Outfit[] }> = {
  she: {
    hairs: ['puffs', 'long', 'braids', 'ponytail', 'bob', 'bun'],
    young: ['heart', 'spots', 'raincoat', 'dungarees'],
    grown: ['spots', 'heart', 'tunic', 'raincoat'],
  },
  he: {
    hairs: ['short', 'cropped', 'spiky'],
    young: ['stripes', 'star', 'bolt', 'dungarees'],
    grown: ['shirt', 'tunic', 'stripes'],
  },
  anyone: {
    hairs: ['curls', 'short', 'curls', 'bob'],
    young: ['raincoat', 'stripes', 'star', 'bolt', 'dungarees', 'tunic'],
    grown: ['shirt', 'tunic', 'raincoat', 'star'],
  },
};

const YOUNG_HAIRS: Hair[] = ['puffs', 'braids', 'ponytail', 'spiky'];

function kindAtAge(age: number): Kind {
  if (age < 2) return 'baby';
  if (age < 16) return 'child';
  return age < 60 ? 'grown_up' : 'grandparent';
}

/** Fills in whatever a role leaves open. */
export function dress(role: Partial<Role>, random: Random): Look {
  const kind = role.kind ?? 'child';
  const { hairs, young, grown } = EVERYDAY[role.gender ?? 'anyone'];
  const isGrown = kind === 'grown_up' || kind === 'grandparent';
  const tone = random.pick(SKIN_TONES);
  const skin = role.skin ?? (isPerson(kind) ? tone : USUAL_FUR[kind]);
  const isFair = skin === 'ivory' || skin === 'peach';
  const hairColor = random.pick(isFair ? HAIR_COLORS.slice(0, 4) : HAIR_COLORS.slice(0, 1));
  const hair = random.pick(isGrown ? hairs.filter((style) => !YOUNG_HAIRS.includes(style)) : hairs);
  const outfit = kind === 'baby' ? 'pyjamas' : random.pick(isGrown ? grown : young);
  return {
    kind,
    skin,
    hair: role.hair ?? (kind === 'baby' ? 'bald' : hair),
    hairColor: role.hairColor ?? (kind === 'grandparent' ? 'silver' : hairColor),
    outfit: role.outfit ?? (isPerson(kind) ? outfit : 'none'),
    extras: role.extras ?? [],
  };
}

const rolesIn = (text: string): Role[] =>
  (text.toLowerCase().match(/[a-z]+/g) ?? []).flatMap((word) => ROLE_BY_WORD.get(word) ?? []);

// "A shy dragon who loves cats" is a dragon, and "scared of dogs" is no dog.
const TURNS_TO_OTHERS =
  /\b(?:of|with|to|for|who|that|and|has|have|(?:love|like|hate|want|own|ride|fight|chase|eat|fear|help|keep|hunt|collect|draw)s?)\b|['’]s\b/i;

/** What a character's name and trait say that it is: "King Lion" is a lion with a crown. */
export function roleOf({ name, trait }: Pick<Character, 'name' | 'trait'>): Partial<Role> {
  const roles = [...rolesIn(name), ...rolesIn(trait?.split(TURNS_TO_OTHERS)[0] ?? '')];
  const creatures = roles.filter(({ kind }) => kind && !isPerson(kind));
  return [...roles, ...creatures].reduce((all, role) => ({ ...all, ...role }), {});
}

const known = <Id extends string>(ids: readonly Id[], id: unknown): Id | undefined =>
  isOneOf(ids, id) ? id : undefined;

export function lookOf(
  character: Omit<Character, 'emotion'>,
  seed = character.name.trim().toLowerCase(),
): Look {
  const role = roleOf(character);
  const picked = character.look ?? {};
  return dress(
    {
      gender: role.gender,
      kind: known(KINDS, picked.kind) ?? role.kind ?? kindAtAge(character.age),
      skin: known(SKINS, picked.skin) ?? role.skin,
      hair: known(HAIRS, picked.hair) ?? role.hair,
      hairColor: known(HAIR_COLORS, picked.hairColor) ?? role.hairColor,
      outfit: known(OUTFITS, picked.outfit) ?? role.outfit,
      extras: picked.extras?.filter((id) => isOneOf(EXTRAS, id)) ?? role.extras,
    },
    seededRandom(seed),
  );
}
