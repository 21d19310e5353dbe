// Chooses between the senses of a word, from the words on each side of it.
import { isNamed, neighboursOf } from './context';
import { LEXICON, type Meaning } from './lexicon';
import { DETERMINERS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const BEFORE_NOUNS = wordSet('of by');
const MEASURES = wordSet('drum cup mug bowl plate dish ball ring chain string stick mountain sign');
const SUBJECTS = wordSet('she he it');
const KNIGHTLY = wordSet('hold talk ride');

function opensNoun({ text, isPossessive, means }: Word): boolean {
  return (
    DETERMINERS.has(text) ||
    BEFORE_NOUNS.has(text) ||
    isPossessive ||
    Boolean(means.color ?? means.size ?? means.count)
  );
}

function senseOf({ text, means, isPossessive }: Word, before?: Word, next?: Word): Meaning {
  const after = next?.means ?? {};
  const isNoun = before !== undefined && opensNoun(before);
  const describesNoun = !after.action && Boolean(after.thing ?? after.role ?? after.place);
  // "An orange cat", "a baby dragon" and "dark blue" hold no fruit, no baby and no night.
  if (describesNoun && means.color) return { color: means.color };
  if (describesNoun && means.size) return { size: means.size };
  if (describesNoun && text === 'baby' && after.role?.kind !== 'child') return { size: 'small' };
  if (text === 'dark' && after.color) return {};
  // In "a bus driver" and "a drum of oil" the first word only says what sort, or how much.
  const isMeasure = next?.text === 'of' && MEASURES.has(means.lemma ?? '');
  const isSort =
    isNoun &&
    describesNoun &&
    !means.isPlural &&
    !means.role &&
    means.thing?.sort !== 'animal' &&
    !isPossessive;
  if (means.thing && (isMeasure || isSort))
    return { ...means, thing: undefined, action: undefined };

  // "The nite rode off".
  if (text === 'night' && before?.text === 'the' && KNIGHTLY.has(after.action ?? ''))
    return { ...LEXICON.get('knight') };

  // "She saw" against "a saw", and "to plant" against "a plant".
  const { thing, place, role, suggests, action, ...rest } = means;
  if (isNoun) return thing ? { ...means, action: undefined } : means;
  const isVerb = action !== undefined || (before && (isNamed(before) || SUBJECTS.has(before.text)));
  return means.needsDeterminer && (isVerb || !means.isPlural) ? { ...rest, action } : means;
}

export const withSense = (word: Word, at: number, words: readonly Word[]): Word => {
  const [before, after] = neighboursOf(words, at);
  if (word.text === 'bat' && words.some(({ means }) => means.thing?.sort === 'ball')) {
    return { ...word, means: { ...LEXICON.get('cricket bat') } };
  }
  return { ...word, means: senseOf(word, before, after) };
};
