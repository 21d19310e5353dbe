// Tells names from the ordinary words that they can look like.
import { lookUp } from './lexicon';
import { isCommonWord } from './respell';
import { NOT_PEOPLE, WORDS_AS_NAMES, isFirstName } from './vocabulary/names';
import { DETERMINERS, NEGATIONS, SUBJECT_PRONOUNS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const SMALL_WORDS = wordSet(
  `it you that there here these those what who which where when why how and but or so then now all one
  let to just please everyone everybody everything someone somebody something nobody nothing`,
);
const NEVER_NAMES = [SMALL_WORDS, SUBJECT_PRONOUNS, DETERMINERS, NEGATIONS, NOT_PEOPLE];

function standsAsName(word: Word, before?: Word, after?: Word): boolean {
  const acts =
    after?.clause === word.clause &&
    (/^(is|was|and|likes?|lives|\w+ed)$/.test(after.text) ||
      lookUp(after.text)?.action !== undefined);
  return (
    !DETERMINERS.has(before?.text ?? '') &&
    !NEVER_NAMES.some((words) => words.has(word.text)) &&
    (acts || word.isPossessive || /^(called|named|said)$/.test(before?.text ?? ''))
  );
}

/** "Jack" and "Tom" are in the dictionary, so only their place in the sentence shows that they are names. */
export const isUsedAsName = (word: Word, before?: Word, after?: Word): boolean =>
  !isCommonWord(word.text) &&
  !/(ly|day|[^s]s)$/.test(word.text) &&
  standsAsName(word, before, after);

/** "One day Lucky ran off": any word is a name if it acts, with a capital that no full stop explains. */
export function isNickname(word: Word, before?: Word, after?: Word): boolean {
  if (!word.isCapital || !standsAsName(word, before, after)) return false;
  if (WORDS_AS_NAMES.has(word.text)) return true;
  const { role, thing, place, weather } = lookUp(word.text) ?? {};
  const isMidSentence = before?.sentence === word.sentence && before.isSpoken === word.isSpoken;
  return (
    isMidSentence &&
    !(role ?? thing ?? place ?? weather) &&
    !after?.isCapital &&
    after?.text !== 'and' &&
    !word.text.endsWith('ing')
  );
}

/** "Me and lily" has no capital to show a name, and "a pink daisy" is none. */
export function isKnownName({ text }: Word, before?: Word): boolean {
  const { color, size } = lookUp(before?.text ?? '') ?? {};
  return (
    isFirstName(text) && !(lookUp(text) && (DETERMINERS.has(before?.text ?? '') || color || size))
  );
}
