// Tells when a page is about animals, so that its "he", "they" and "friend" add no people.
import { isPerson } from '../cast/look';
import { neighboursOf } from './context';
import { DETERMINERS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const OF_BIRDS = wordSet('beak feathers nest');
const OF_ANIMALS = wordSet('tail wing wings paw paws claws fur hooves horns whiskers mane snout');

export const isAnimal = ({ means: { thing, role } }: Word): boolean =>
  thing?.sort === 'animal' || !isPerson(role?.kind ?? 'child');

export const isFableFigure = (word: Word): boolean =>
  isAnimal(word) || /^(sun|moon|wind)$/.test(word.text);

/** An animal goes by its kind, as "Hare" and "Tortoise" do in a fable. */
export const isFable = (words: readonly Word[]): boolean =>
  words.some(
    (word, at) =>
      isFableFigure(word) &&
      word.isCapital &&
      !word.isSpoken &&
      !word.means.isPlural &&
      !words
        .slice(Math.max(0, at - 2), at)
        .some(({ text, clause }) => clause === word.clause && DETERMINERS.has(text)),
  );

/** A fable, or a page on which an animal speaks. */
export const isAnimalTale = (words: readonly Word[]): boolean =>
  isFable(words) ||
  words.some(
    (word, at) =>
      isAnimal(word) &&
      !word.isSpoken &&
      (neighboursOf(words, at)[1]?.means.action === 'talk' ||
        (words[at - 2]?.means.action === 'talk' && words[at - 3]?.isSpoken)),
  );

/** What "her beak" or "Kito's tail" shows the owner to be. */
export function bodyOf(
  words: readonly Word[],
  isOwner: (word: Word) => boolean,
): 'bird' | 'animal' | undefined {
  const owned = words.flatMap((word, at) =>
    isOwner(word) ? (neighboursOf(words, at)[1]?.text ?? []) : [],
  );
  if (owned.some((part) => OF_BIRDS.has(part))) return 'bird';
  return owned.some((part) => OF_ANIMALS.has(part)) ? 'animal' : undefined;
}
