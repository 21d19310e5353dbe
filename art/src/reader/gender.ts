// Whether the page calls someone "she" or "he".
import type { Gender } from '../cast/roles';
import { isNamed, neighboursOf } from './context';
import { DETERMINERS, TOWARDS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const PRONOUNS = { she: wordSet('she her herself'), he: wordSet('he him his himself') };
const AFTER_OBJECTS = wordSet('and that what why how if for with about back away');

export const genderOf = ({ text }: Word): Gender | undefined =>
  (['she', 'he'] as const).find((gender) => PRONOUNS[gender].has(text));

/** "Zola told him" and "Kito hugged her" say nothing of Zola or Kito. */
function isObject(words: readonly Word[], word: Word): boolean {
  if (word.text !== 'her') return word.text === 'him';
  const next = neighboursOf(words, words.indexOf(word))[1]?.text;
  return !next || [DETERMINERS, TOWARDS, AFTER_OBJECTS].some((set) => set.has(next));
}

/** The first pronoun after any mention of someone, unless it could mean another who comes between. */
export function genderAt(words: readonly Word[], at: number): Gender | undefined {
  const surname = neighboursOf(words, at)[1];
  const isSame = ({ text, isName }: Word): boolean =>
    text === words[at]?.text || (isName === true && text === surname?.text);
  const firstIn = (run: readonly Word[]): Gender | undefined => {
    const told = run.filter(({ isSpoken }) => !isSpoken);
    const pronoun = told.find((word) => genderOf(word) && !isObject(words, word));
    if (!pronoun) return undefined;
    const gender = genderOf(pronoun);
    const isRival = (word: Word): boolean => {
      const { role, isPlural } = word.means;
      const suits = role !== undefined && !isPlural && (role.gender ?? gender) === gender;
      return !isSame(word) && (isNamed(word) || suits);
    };
    return told.slice(0, told.indexOf(pronoun)).some(isRival) ? undefined : gender;
  };
  const runs = words.flatMap((word, place) => (isSame(word) ? [words.slice(place + 1)] : []));
  // A name may come after its pronoun: "When she woke, Zola ran."
  return [...runs, words[at]?.isName ? words : []].map(firstIn).find(Boolean);
}
