// Finds who is on a page: the cast, other named people, the likes of "Mum", and pronouns.
import type { Character } from '../cast/look';
import { bodyOf, isAnimal } from './animal-tales';
import { castMember, isAddressed, newcomer, type Company } from './company';
import { isImagined, isNamed, neighboursOf, otherHalf } from './context';
import { genderAt } from './gender';
import { byPronoun } from './pronouns';
import type { Actor } from './reading';
import { byRole } from './role-words';
import { usualGender } from './vocabulary/names';
import { OF_GROWN_UPS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const BEFORE_PLACE_NAMES = wordSet('in at from of the on reached a an some near mount lake river');

/** Surnames, towns and cries of "Whoosh!" are capitalised too. */
function namesSomeonePresent(company: Company, word: Word, at: number): boolean {
  const { words } = company;
  const [before, after] = neighboursOf(words, at);
  if (word.isSpoken) return isAddressed(company, at);
  // "A village called Kito" and "Kito market".
  const sort = /^(called|named)$/.test(before?.text ?? '')
    ? words[at - 2]
    : !word.isPossessive && after;
  if (sort && sort.means.place && !sort.means.action && !sort.means.isPlural) return false;
  const hasCompany = words.some(
    (other, place) =>
      Math.abs(place - at) === 1 &&
      other.sentence === word.sentence &&
      other.text !== word.text &&
      (isNamed(other) || neighboursOf(words, place).some(Boolean)),
  );
  return before ? !isNamed(before) && !BEFORE_PLACE_NAMES.has(before.text) : hasCompany;
}

function byName(company: Company, word: Word, at: number): Actor | undefined {
  const { words } = company;
  const isSort = ({ means }: Word): boolean =>
    !means.isPlural &&
    (means.role !== undefined ||
      means.thing?.sort === 'animal' ||
      /^(doll|teddy)$/.test(means.lemma ?? ''));
  // What one mention says of a name holds for them all.
  const sortThat = (fits: (word: Word) => boolean): Word | undefined =>
    words
      .map((other, place) => (other.text === word.text ? otherHalf(words, place, fits) : undefined))
      .find(Boolean);
  // "Mr Kito the squirrel" is more squirrel than mister.
  const { role, thing } =
    (sortThat((other) => isSort(other) && isAnimal(other)) ?? sortThat(isSort))?.means ?? {};
  // "Daisy the cow" is drawn as the cow.
  if (!role && (thing || !namesSomeonePresent(company, word, at))) return undefined;
  const label = word.text.charAt(0).toUpperCase() + word.text.slice(1);
  const isGrown = words.some(
    ({ text, sentence }) => sentence === word.sentence && OF_GROWN_UPS.has(text),
  );
  const body = bodyOf(words, ({ text, isPossessive }) => isPossessive && text === word.text);
  return newcomer(company, label, {
    ...(isGrown && { kind: 'grown_up' }),
    ...(body === 'bird' && { kind: body }),
    gender: usualGender(word.text) ?? genderAt(words, at),
    ...role,
  });
}

export function findWho(
  words: readonly Word[],
  cast: readonly Character[],
): Pick<Company, 'actors' | 'meant'> & { thoughtOf: Actor[] } {
  const company: Company = { words, cast, actors: [], meant: new Map() };
  const resolve = (word: Word, at: number): Actor | Actor[] | undefined => {
    if (word.castIndex !== undefined) return castMember(company, word.castIndex);
    if (word.isName) return byName(company, word, at);
    if (word.means.role) return byRole(company, word, at, word.means.role);
    return word.isSpoken ? undefined : byPronoun(company, word);
  };
  // Speech comes last, as whom it adds depends on who is there to speak.
  for (const isSpeech of [false, true])
    words.forEach((word, at) => {
      const found = word.isSpoken === isSpeech ? [resolve(word, at) ?? []].flat() : [];
      if (found.length > 0) company.meant.set(word, found);
    });
  const { actors, meant } = company;
  const present = words.flatMap(
    (word, at) => (meant.has(word) && !isImagined(words, at) && meant.get(word)) || [],
  );
  for (const [actor, ...others] of meant.values())
    if (actor && others.length === 0) actor.prominence = (actor.prominence ?? 0) + 1;
  // A thought needs a thinker.
  const thoughtOf = present.length > 0 ? actors.filter((actor) => !present.includes(actor)) : [];
  return { meant, thoughtOf, actors: actors.filter((actor) => !thoughtOf.includes(actor)) };
}
