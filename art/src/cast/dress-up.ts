// Changes to a look that keep it whole: a new kind, an extra on or off, a surprise.
import type { Random } from '../draw/random';
import {
  EXTRAS,
  FURS,
  HAIRS,
  HAIR_COLORS,
  HEADWEAR,
  KINDS,
  OUTFITS,
  SKIN_TONES,
  isOneOf,
  isPerson,
  type Extra,
  type Kind,
  type Look,
  type Outfit,
  type Skin,
} from './look';
import { dress } from './look-of';

/** People may be a make-believe colour, but none that could be a caricature of a real one. */
export const skinsFor = (kind: Kind): Skin[] =>
  isPerson(kind) ? [...SKIN_TONES, 'pink', 'green', 'blue', 'purple'] : [...FURS, 'honey', 'cocoa'];

/** People always wear something. */
export const outfitsFor = (kind: Kind): Outfit[] =>
  OUTFITS.filter((outfit) => outfit !== 'none' || !isPerson(kind));

/** A person of another age keeps their skin and clothes. Anything else starts in its usual ones. */
export function withKind(look: Look, kind: Kind, random: Random): Look {
  if (kind === look.kind) return look;
  const { hair, hairColor, outfit, extras } = look;
  if (!isPerson(kind))
    return dress(
      { kind, hair, hairColor, extras, outfit: isPerson(look.kind) ? 'none' : outfit },
      random,
    );
  const kept = isPerson(look.kind) ? look : { hair, hairColor, extras };
  const turnsGrey = kind === 'grandparent' || look.kind === 'grandparent';
  return dress({ ...kept, kind, ...(turnsGrey && { hairColor: undefined }) }, random);
}

/** One hat replaces another. */
export function wearing(look: Look, extra: Extra): Look {
  const kept = look.extras.filter(
    (worn) => worn !== extra && !(isOneOf(HEADWEAR, worn) && isOneOf(HEADWEAR, extra)),
  );
  return { ...look, extras: [...kept, extra] };
}

/** Past `most`, the extra that was put on first comes off. */
export function withExtraToggled(look: Look, extra: Extra, most: number): Look {
  const extras = look.extras.includes(extra)
    ? look.extras.filter((worn) => worn !== extra)
    : wearing(look, extra).extras.slice(-most);
  return { ...look, extras };
}

export function surpriseLook(random: Random): Look {
  const kind = random.chance(0.3) ? 'child' : random.pick(KINDS);
  return dress(
    {
      kind,
      skin: !isPerson(kind) && random.chance(0.35) ? random.pick(FURS) : undefined,
      hair: random.pick(HAIRS),
      hairColor: random.chance(0.3) ? random.pick(HAIR_COLORS) : undefined,
      outfit: random.pick(outfitsFor(kind)),
      extras: random.chance(0.7) ? [random.pick(EXTRAS.filter((extra) => extra !== 'beard'))] : [],
    },
    random,
  );
}
