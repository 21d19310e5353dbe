// Whom "she", "he", "I" and "they" stand for.
import { isPerson, type Character } from '../cast/look';
import { roleOf } from '../cast/look-of';
import type { Gender } from '../cast/roles';
import { bodyOf, isAnimal, isAnimalTale, isFable } from './animal-tales';
import { castMember, newcomer, wholeCast, type Company } from './company';
import { isNamed, leadUpTo, neighboursOf, phraseOf } from './context';
import { genderOf } from './gender';
import type { Actor } from './reading';
import { OF_GROWN_UPS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const PRONOUNS = {
  i: wordSet('i me my myself'),
  we: wordSet('we us our they everyone everybody'),
};

const isSomeone = (word: Word): boolean =>
  !word.isSpoken &&
  (isNamed(word) ||
    word.means.thing?.sort === 'animal' ||
    (word.isCapital && !isPerson(word.means.role?.kind ?? 'child')));

/** A word alone on a line, as the "Nile" of a wrapped "river Nile", opens nothing. */
const opensClause = (words: readonly Word[], at: number): boolean =>
  words[at - 1]?.clause !== words[at]?.clause && neighboursOf(words, at)[1] !== undefined;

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
      (other < at || (looksAhead && word.isCapital) || (word.isName && opensClause(words, other))),
  );
}

/** A "she" or "he" whom nothing names is a child, unless the page shows them to be something else. */
function stranger(company: Company, gender: Gender): Actor | undefined {
  const { words } = company;
  const body = bodyOf(words, (word) => genderOf(word) === gender);
  if (isFable(words) || (body && words.some(isAnimal))) return undefined;
  if (body === 'bird') return newcomer(company, body, { kind: body, gender });
  if (words.some(({ text }) => OF_GROWN_UPS.has(text)))
    return newcomer(company, gender === 'she' ? 'woman' : 'man', { kind: 'grown_up', gender });
  return newcomer(company, gender === 'she' ? 'girl' : 'boy', { gender });
}

/** In "Tortoise stopped. He sighed", the last subject is an animal that no puppet plays. */
function followsAnimal({ words, meant }: Company, pronoun: Word): boolean {
  const subject = words
    .filter((word, at) => word.start < pronoun.start && !word.isSpoken && opensClause(words, at))
    .filter((word) => meant.has(word) || isSomeone(word))
    .at(-1);
  return (
    /^s?he$/.test(pronoun.text) &&
    subject !== undefined &&
    isAnimal(subject) &&
    !subject.means.isPlural &&
    !meant.has(subject)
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
  if (followsAnimal(company, pronoun)) return undefined;
  if (earlier.length > 0) return opener?.[1][0] ?? earlier[0];
  if (standsForAnother(words, pronoun)) return undefined;
  const suits = (member: Character, index: number): boolean =>
    (roleOf(member).gender ?? gender) === gender && index !== company.narrator?.castIndex;
  return castMember(company, cast.findIndex(suits)) ?? stranger(company, gender);
}

/** The first of the cast whom the page does not name, unless it says "I am Pip". */
function narratorOf(company: Company): Actor | undefined {
  const { words, cast } = company;
  const introduced = words.find(
    (word, at) => isNamed(word) && /\b(my name is|i am|i|im)$/.test(phraseOf(leadUpTo(words, at))),
  );
  if (introduced) return castMember(company, introduced.castIndex ?? -1);
  const unnamed = cast.findIndex((_, index) => words.every(({ castIndex }) => castIndex !== index));
  const isAnimalSpeaking = words.some(
    (word, at) => isAnimal(word) && /\b(i am|i|im) an?( \w+)?$/.test(phraseOf(leadUpTo(words, at))),
  );
  return (
    castMember(company, unnamed) ??
    (isAnimalSpeaking || isFable(words) ? undefined : newcomer(company, 'me', {}))
  );
}

/** How many people the page goes on to make the subject of a clause. A plural counts as two. */
function subjectsAfter(words: readonly Word[], pronoun: Word): number {
  const subjects = words.filter((word, at) => {
    const isFigure = isNamed(word) || (word.means.role && !isAnimal(word));
    if (!isFigure || word.isSpoken || word.start < pronoun.start) return false;
    const lead = leadUpTo(words, at);
    return (
      !neighboursOf(words, at - lead.length)[0] &&
      /^((so|then|but) ?)?(the( \w+)?)?$/.test(phraseOf(lead))
    );
  });
  return subjects.some(({ means }) => means.isPlural)
    ? 2
    : new Set(subjects.map(({ text }) => text)).size;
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
  const isAnimals =
    isAnimalTale(words) ||
    (!/^(we|they)$/.test(pronoun.text) &&
      words.some(({ means }) => means.thing?.sort === 'animal'));
  if (!isOtherwiseEmpty || isAnimals) return [...actors];
  const count = 2 - (isThey ? subjectsAfter(words, pronoun) : 0);
  return count > 0 ? [newcomer(company, 'friend', {}, { count })] : [];
}

export function byPronoun(company: Company, word: Word): Actor | Actor[] | undefined {
  const gender = genderOf(word);
  if (gender) return thirdPerson(company, gender, word);
  if (PRONOUNS.i.has(word.text)) return (company.narrator ??= narratorOf(company));
  return PRONOUNS.we.has(word.text) ? group(company, word) : undefined;
}
