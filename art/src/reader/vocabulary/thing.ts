// What a thing is to the painter, and the short notation that the tables of things are written in.
import type { Place } from '../../scenery/places';

/** Where a thing goes: in a hand, on the ground, far behind, in the air, on or in the water. */
type Habitat = 'hand' | 'ground' | 'distance' | 'air' | 'afloat' | 'water';

export interface Thing {
  name: string;
  /** Its emoji, or the name of its picture where tablets' fonts have none. */
  picture: string;
  habitat: Habitat;
  /** Its height, where a child's is 250. */
  size: number;
  sort?: 'animal' | 'food' | 'vehicle' | 'ball';
  /** Where such a thing is usually found. */
  home?: Place;
}

export type ThingEntry = readonly [words: string[], thing: Thing];

/**
 * Entries are separated by commas: a picture, the thing's name, then other words for it. `_` joins a
 * phrase, and `?` marks a word that is only a thing after "a", "the" or the like ("a saw", "she saw").
 */
export function things(traits: Omit<Thing, 'name' | 'picture'>, entries: string): ThingEntry[] {
  return entries.split(',').map((entry) => {
    const [picture = '', ...words] = entry.trim().split(/\s+/);
    const name = (words[0] ?? '').replace('?', '').replaceAll('_', ' ');
    return [words, { ...traits, name, picture }];
  });
}
