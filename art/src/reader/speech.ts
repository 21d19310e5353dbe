// Which words a character says aloud, with speech marks or without them.
import { isNamed } from './context';
import { SUBJECT_PRONOUNS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

/** Double marks run to the next one; single marks close only where they cannot be an apostrophe. */
const QUOTED =
  /(?:["“]|(?<=\s)”)(?:[^"“”]*["”]|(?=\p{L})[^"“”]*)|(?:‘|(?<!\S)')\p{L}.*?['’](?!\p{L})/gsu;
const SAYING = wordSet('said shouted asked says yelled replied answered whispered');
const BEFORE_VERBS = /^(and|but|then|also|who|had|all|always|\w+ly)$/;
const OPENS_SPEECH = /^(i|im|we|you|can|lets?|what|where|why|please|hello|hi|help|look|oh|yes|no)$/;

export function quotedIn(page: string): (position: number) => boolean {
  const quotes = [...page.matchAll(QUOTED)];
  return (position) =>
    quotes.some(({ 0: quote, index }) => index < position && position < index + quote.length);
}

const isSpeaker = (word?: Word): boolean =>
  word !== undefined &&
  (isNamed(word) ||
    SUBJECT_PRONOUNS.has(word.text) ||
    Boolean(word.means.role ?? word.means.thing?.sort === 'animal'));

/** "Pip said I am lost", "Mum said sit down", "can I come said Pip". */
function unmarkedSpeech(sentence: readonly Word[]): Word[] {
  const at = sentence.findIndex(({ text }) => SAYING.has(text));
  const [before, after] = [sentence[at - 1], sentence[at + 1]];
  if (!before || !after || sentence.some(({ isSpoken }) => isSpoken)) return [];
  const isOrder = after.means.action !== undefined && after.means.lemma === after.text;
  if (isSpeaker(before) && (OPENS_SPEECH.test(after.text) || isOrder))
    return sentence.slice(at + 1);
  // In "Pip then asked the lion to stay", the lion is only asked.
  const isInverted =
    !isSpeaker(before) &&
    !BEFORE_VERBS.test(before.text) &&
    (sentence[at]?.text !== 'asked' || sentence.length - at <= 3);
  return isInverted && (isSpeaker(after) || after.text === 'the') ? sentence.slice(0, at) : [];
}

/** A page that is nothing but speech is told by its speaker, so none of it counts as spoken. */
export function withSpeech(words: readonly Word[]): Word[] {
  const isAllSpeech = words.every(({ isSpoken }) => isSpoken);
  const unmarked = [...new Set(words.map(({ sentence }) => sentence))].flatMap((number) =>
    unmarkedSpeech(words.filter(({ sentence }) => sentence === number)),
  );
  return words.map((word) => ({
    ...word,
    isSpoken: !isAllSpeech && (word.isSpoken || unmarked.includes(word)),
  }));
}
