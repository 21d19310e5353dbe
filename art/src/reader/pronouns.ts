// Whom "she", "he", "I" and "they" stand for.
import { isPerson, type Character } from '../cast/look';
import { roleOf } from '../cast/look-of';
import type { Gender } from '../cast/roles';
import { castMember, newcomer, wholeCast, type Company } from './company';
import { isNamed, leadUpTo, neighboursOf, phraseOf } from './context';
import type { Actor } from './reading';
import { wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const PRONOUNS = {
  she: wordSet('she her herself'),
  he: wordSet('he him his himself'),
  i: wordSet('i me my myself'),
  we: wordSet('we us our they everyone everybody'),
};

const genderOf = ({ text }: Word): Gender | undefined =>
  (['she', 'he'] as const).find((gender) => PRONOUNS[gender].has(text));

/** The gender of the next pronoun round from a name, unless someone else comes between. */
export function genderAfter(words: readonly Word[], at: number): Gender | undefined {
  const next = [...words.slice(at + 1), ...words.slice(0, at)].find(
    (word) => word.means.role ?? genderOf(word),
  );
  return next && genderOf(next);
}

const isSomeone = (word: Word): boolean =>
  !word.isSpoken &&
  (isNamed(word) ||
    word.means.thing?.sort === 'animal' ||
    (word.isCapital && !isPerson(word.means.role?.kind ?? 'child')));

/** A word alone on a line, as the "Nile" of a wrapped "river Nile", opens nothing. */
const opensSentence = (words: readonly Word[], at: number): boolean =>
  words[at - 1]?.sentence !== words[at]?.sentence && neighboursOf(words, at)[1] !== undefined;

/** In "the goat shook her head" and "when she woke, Zola ran", but not in "she saw a goat". */
function standsForAnother(words: readonly Word[], pronoun: Word): boolean {
  const at = words.indexOf(pronoun);
  const looksAhead =
    !/^s?he$/.test(pronoun.text) ||
    /^(when|as|after|before|while)$/.test(words[at - 1]?.text ?? '');
  return words.some(
    (word, other) =>
      isSomeone(word) &&
      !word.means.isPlural &&
      (other < at ||
        (looksAhead && word.isCapital) ||
        (word.isName && opensSentence(words, other))),
  );
}

function thirdPerson(company: Company, gender: Gender, pronoun: Word): Actor | undefined {
  const { words, cast, actors } = company;
  const earlier = actors.filter(
    (actor) =>
      actor.count === 1 && actor !== company.narrator && (actor.gender ?? gender) === gender,
  );
  const opener = [...company.meant]
    .reverse()
    .find(
      ([word, [actor]]) =>
        actor && earlier.includes(actor) && words[words.indexOf(word) - 1]?.clause !== word.clause,
    );
  if (earlier.length > 0) return opener?.[1][0] ?? earlier[0];
  if (standsForAnother(words, pronoun)) return undefined;
  const suits = (member: Character, index: number): boolean =>
    (roleOf(member).gender ?? gender) === gender && index !== company.narrator?.castIndex;
  return (
    castMember(company, cast.findIndex(suits)) ??
    newcomer(company, gender === 'she' ? 'girl' : 'boy', { gender })
  );
}

/** The first of the cast whom the page does not name, unless it says "I am Pip". */
function narratorOf(company: Company): Actor | undefined {
  const { words, cast } = company;
  const introduced = words.find(
    (word, at) => isNamed(word) && /\b(my name is|i am|i|im)$/.test(phraseOf(leadUpTo(words, at))),
  );
  if (introduced) return castMember(company, introduced.castIndex ?? -1);
  const unnamed = cast.findIndex((_, index) => words.every(({ castIndex }) => castIndex !== index));
  return castMember(company, unnamed) ?? newcomer(company, 'me', {});
}

function group(company: Company, pronoun: Word): Actor[] {
  const { words, cast, actors } = company;
  const isThey = pronoun.text === 'they';
  const isGroupAlready =
    isThey &&
    (actors.length > 1 ||
      words.some(
        ({ start, means }) =>
          start < pronoun.start && means.isPlural && (means.role ?? means.thing?.sort === 'animal'),
      ));
  if (!isGroupAlready && actors.every(({ castIndex }) => castIndex === undefined))
    wholeCast(company);
  const isOtherwiseEmpty =
    cast.length + actors.length === 0 &&
    !(
      isThey &&
      words.some((word) =>
        word.start < pronoun.start
          ? isSomeone(word) || (word.means.isPlural && word.means.thing)
          : word.means.isPlural && word.means.role?.kind === 'child',
      )
    );
  return isOtherwiseEmpty ? [newcomer(company, 'friend', {}, { count: 2 })] : [...actors];
}

export function byPronoun(company: Company, word: Word): Actor | Actor[] | undefined {
  const gender = genderOf(word);
  if (gender) return thirdPerson(company, gender, word);
  if (PRONOUNS.i.has(word.text)) return (company.narrator ??= narratorOf(company));
  return PRONOUNS.we.has(word.text) ? group(company, word) : undefined;
}
