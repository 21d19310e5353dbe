// Splits a page into words, and finds what each one means.
import { findCastNames } from './cast-names';
import { isNamed } from './context';
import { LEXICON, lookUp, type Meaning } from './lexicon';
import { isKnownName, isNickname, isUsedAsName } from './proper-names';
import { isCommonWord, isRealWord, respell } from './respell';
import { withSenses } from './senses';
import { quotedIn, withSpeech } from './speech';
import { NOT_PEOPLE } from './vocabulary/names';
import { MANY } from './vocabulary/qualities';

export interface Word {
  /** In lower case, without apostrophes or a possessive ending, and respelt if it had to be. */
  text: string;
  /** Its range in the page, in UTF-16 units. */
  start: number;
  end: number;
  sentence: number;
  /** Counts up at every comma and full stop. */
  clause: number;
  isCapital: boolean;
  isSpoken: boolean;
  isPossessive: boolean;
  /** A capitalised word that no dictionary has. */
  isName?: boolean;
  castIndex?: number;
  means: Meaning;
}

const PIECES =
  /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['’]\p{L}+)?|\p{Extended_Pictographic}|[&.!?,;:"“”]|(?<!,\s?)\n(?=\s*\p{Lu})/gu;
/** After one of these, a full stop or a new line ends no sentence. */
const RUNS_ON =
  /^(mrs?|ms|dr)\.|^(an?|the|and|with|to|of|for|is|was|called|named|said|mother|mrs?)\n/;
/** "Hurrray" and "Wheee" are cries, not names. */
const DRAWN_OUT = /(.)\1\1/;
const LONGEST_PHRASE = 3;

function split(page: string): Word[] {
  const words: Word[] = [];
  const isQuoted = quotedIn(page);
  let [sentence, clause] = [0, 0];
  for (const { 0: piece, index: start } of page.matchAll(PIECES)) {
    if (RUNS_ON.test((words.at(-1)?.text ?? '') + piece)) continue;
    if (/^[.!?\n,;:"“”]/.test(piece)) {
      clause += 1;
      if (/[.!?\n]/.test(piece)) sentence += 1;
      continue;
    }
    const lower = piece.normalize('NFKC').toLowerCase().replace('&', 'and');
    words.push({
      text: lower.replace(/['’](s|m|re|ll|ve|d)$/, '').replace(/['’]/, ''),
      start,
      end: start + piece.length,
      sentence,
      clause,
      isSpoken: isQuoted(start),
      isCapital: /^\p{Lu}\p{Ll}/u.test(piece),
      isPossessive: /['’]s$/.test(lower),
      means: {},
    });
  }
  return words;
}

/** Makes each mention of a cast member one word, however many it was written as. */
function withCast(words: readonly Word[], page: string, names: readonly string[]): Word[] {
  const mentions = findCastNames(page, names);
  return words.flatMap((word) => {
    const touching = mentions.filter(({ start, end }) => start < word.end && end > word.start);
    if (touching.length === 0) return word;
    return touching
      .filter(({ start }) => start >= word.start)
      .map((mention) => ({ ...word, ...mention, text: '' }));
  });
}

function understand(word: Word, at: number, words: readonly Word[]): Word {
  if (word.castIndex !== undefined) return word;
  if (/^\d+$/.test(word.text))
    return { ...word, means: { count: Number(word.text) > 10 ? MANY : Number(word.text) } };
  if (isKnownName(word, words[at - 1]) || isNickname(word, words[at - 1], words[at + 1]))
    return { ...word, isName: true };
  const means = lookUp(word.text);
  if (means ?? NOT_PEOPLE.has(word.text)) return { ...word, means: means ?? {} };
  const text = respell(word.text) ?? word.text;
  const meant = lookUp(text);
  // "Bella" is a name, not a bell, though "Wuns" is still "once".
  if (
    word.isCapital &&
    !DRAWN_OUT.test(word.text) &&
    (meant || !isRealWord(text) || isUsedAsName(word, words[at - 1], words[at + 1]))
  )
    return { ...word, isName: true };
  return { ...word, text, means: meant ?? {} };
}

/** A name is a name wherever it stands. Only one that is also a word needs its capital. */
function understandAll(written: readonly Word[]): Word[] {
  const words = written.map(understand);
  const names = new Set(words.filter(({ isName }) => isName).map(({ text }) => text));
  return written.map((word, at) =>
    names.has(word.text) && (word.isCapital || !(lookUp(word.text) ?? isCommonWord(word.text)))
      ? { ...word, isName: true }
      : (words[at] ?? word),
  );
}

function joinPhrases(words: readonly Word[]): Word[] {
  const joined: Word[] = [];
  words.forEach((first, at) => {
    if (first.start < (joined.at(-1)?.end ?? 0)) return;
    for (let length = LONGEST_PHRASE; length > 1; length -= 1) {
      const last = words[at + length - 1];
      const text = words
        .slice(at, at + length)
        .map((word) => word.text)
        .join(' ');
      const means = last?.clause === first.clause && lookUp(text);
      if (!last || !means) continue;
      // "To bed" is something done, and still a place.
      joined.push({
        ...first,
        text,
        end: last.end,
        means: means.action ? { ...last.means, ...means } : means,
      });
      return;
    }
    joined.push(first);
  });
  return joined;
}

/** Short words that English is full of and its neighbours are not. */
const TELLTALES = /^(the|and|was|is|they|she|with|of|it|you|this|went)$/;

function isEnglish(words: readonly Word[]): boolean {
  const plain = words.filter(({ castIndex, isName }) => castIndex === undefined && !isName);
  const known = plain.filter(
    ({ text, means }) => means.lemma || isRealWord(text) || NOT_PEOPLE.has(text),
  );
  const needed = plain.some(({ text }) => TELLTALES.test(text)) ? 0.45 : 0.66;
  return known.length > 0 && known.length >= plain.length * needed;
}

/** In another language only the cast's names and emoji count: French "pain" hurts nobody. */
export function wordsOf(
  page: string,
  castNames: readonly string[],
): { words: Word[]; isUnderstood: boolean } {
  const written = withCast(split(page), page, castNames);
  const understood = understandAll(written);
  if (understood.every(isNamed) || isEnglish(understood))
    return { words: withSpeech(withSenses(joinPhrases(understood))), isUnderstood: true };
  const words = written
    .filter(({ text }) => !/[\p{L}\p{N}]/u.test(text))
    .map((word) => ({ ...word, means: LEXICON.get(word.text) ?? {} }));
  return { words, isUnderstood: false };
}
