// Finds who is on a page: the cast, other named people, the likes of "Mum", and pronouns.
import type { Character } from '../cast/look';
import { castMember, newcomer, type Company } from './company';
import { isNamed, neighboursOf, otherHalf } from './context';
import { byPronoun, genderAfter } from './pronouns';
import type { Actor } from './reading';
import { byRole } from './role-words';
import { wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const BEFORE_PLACE_NAMES = wordSet('in at from of the on reached');

/** Surnames, towns and cries of "Whoosh!" are capitalised too. */
function namesSomeonePresent(words: readonly Word[], word: Word, at: number): boolean {
  const [before, after] = neighboursOf(words, at);
  if (word.isSpoken) return false;
  return before ? !isNamed(before) && !BEFORE_PLACE_NAMES.has(before.text) : after !== undefined;
}

function byName(company: Company, word: Word, at: number): Actor | undefined {
  const { words } = company;
  const { role, thing } =
    otherHalf(
      words,
      at,
      ({ means }) =>
        !means.isPlural && (means.role !== undefined || means.thing?.sort === 'animal'),
    )?.means ?? {};
  // "Daisy the cow" is drawn as the cow.
  if (!role && (thing || !namesSomeonePresent(words, word, at))) return undefined;
  const label = word.text.charAt(0).toUpperCase() + word.text.slice(1);
  return newcomer(company, label, { gender: genderAfter(words, at), ...role });
}

export function findWho(
  words: readonly Word[],
  cast: readonly Character[],
): Pick<Company, 'actors' | 'meant'> {
  const company: Company = { words, cast, actors: [], meant: new Map() };
  const resolve = (word: Word, at: number): Actor | Actor[] | undefined => {
    if (word.castIndex !== undefined) return castMember(company, word.castIndex);
    if (word.isName) return byName(company, word, at);
    if (word.means.role) return byRole(company, word, at, word.means.role);
    return word.isSpoken ? undefined : byPronoun(company, word);
  };
  words.forEach((word, at) => {
    const actors = [resolve(word, at) ?? []].flat();
    if (actors.length > 0) company.meant.set(word, actors);
  });
  return company;
}
