// What the words round a word say about it.
import {
  DETERMINERS,
  NEGATIONS,
  SOME,
  wordSet,
  type ColorName,
  type Size,
} from './vocabulary/qualities';
import type { Word } from './words';

export interface Qualities {
  count: number;
  /** The page gives the number. A bare plural is only taken to mean a few. */
  isCounted?: boolean;
  color?: ColorName;
  size?: Size;
}

const PAIRS = wordSet('twin shoe boot sock glove sandal slipper');
const NEW_THOUGHT = /^(and|but|so|then|because|when|until|only|just)$/;

/** What may stand between two words for one person: "Ember the dragon", "a girl called Pip". */
const SAME_PERSON =
  /^(|((is|was) )?(called|named)|(whose )?name (is|was)|(the|(is|was) (an?|my|our)( very)?)( \w+){0,2})$/;

/** The same across a comma or a full stop: "Ajao, a bat," and "I have a cat. Her name is Tilly". */
const APPOSITION = /^(an?|the)( \w+){0,2}$/;
const INTRODUCTION = /^(\w+ ){0,6}(his|her|its) name (is|was)$|^(s?he|it) (is|was) called$/;
const FARTHEST_HALF = 10;

export const isNamed = (word: Word): boolean =>
  word.castIndex !== undefined || word.isName === true;

const isNoun = (word: Word): boolean =>
  isNamed(word) || Boolean(word.means.thing ?? word.means.role ?? word.means.place);

/** The words on each side of the one at `at`, unless a comma or a full stop comes between. */
export const neighboursOf = (words: readonly Word[], at: number): (Word | undefined)[] =>
  [words[at - 1], words[at + 1]].map((other) =>
    other?.clause === words[at]?.clause ? other : undefined,
  );

/** A nearby word that `fits`, and means the same person as the one at `at`. */
export function otherHalf(
  words: readonly Word[],
  at: number,
  fits: (word: Word) => boolean,
): Word | undefined {
  const from = Math.max(0, at - FARTHEST_HALF);
  return words.slice(from, at + FARTHEST_HALF).find((word, offset) => {
    const other = from + offset;
    if (other === at || !fits(word)) return false;
    const last = Math.max(at, other);
    const [first, ...between] = words.slice(Math.min(at, other), last);
    const gap = between.map(({ text }) => text || '-').join(' ');
    if (!first || (first.isPossessive && !/^name (is|was)$/.test(gap))) return false;
    const isSomeonesOwn = /^(his|her)$/.test(words[Math.min(at, other) - 1]?.text ?? '');
    if (!isNamed(first) && !isSomeonesOwn && INTRODUCTION.test(gap))
      return between.every(({ means }) => !means.role);
    if (word.clause === words[at]?.clause) return SAME_PERSON.test(gap);
    return (
      isNamed(first) &&
      word.sentence === words[at]?.sentence &&
      APPOSITION.test(gap) &&
      (!neighboursOf(words, last)[1] ||
        (gap.startsWith('the') && !first.isSpoken && Boolean(words[last + 1]?.means.action)))
    );
  });
}

/** The words that lead up to the one at `at`, nearest first, back to the last noun or break. */
export function leadUpTo(words: readonly Word[], at: number): Word[] {
  const lead: Word[] = [];
  for (const word of words.slice(Math.max(0, at - 4), at).reverse()) {
    if (word.clause !== words[at]?.clause || NEW_THOUGHT.test(word.text) || isNoun(word)) break;
    lead.push(word);
  }
  return lead;
}

/** A lead as it was written. */
export const phraseOf = (lead: readonly Word[]): string =>
  lead
    .map(({ text }) => text)
    .reverse()
    .join(' ');

export const isDenied = (lead: readonly Word[]): boolean =>
  lead.some(({ text, means }) => NEGATIONS.has(text) || means.count === 0);

/** "Didn't like the soup" denies the liking: there is soup all the same. */
const DENIED_ALONE = wordSet('like love eat drink open catch reach find touch finish share lift');
const COMPARES =
  /\bas (?!soon|well|far)\w+ as\b|(?<!\b(?:i|we|you|they|would) )\blike an?\b|\b(?:look|sound|feel|felt|smell)\w* like\b|\bthan(?: an?)?$|\binstead of\b/;

/** Denied ("no cake"), or only a comparison ("as big as a house", "roared like a lion"). */
export function isAbsent(lead: readonly Word[]): boolean {
  const verb = lead.findIndex(({ text }) => DENIED_ALONE.has(text));
  return isDenied(verb < 0 ? lead : lead.slice(0, verb)) || COMPARES.test(phraseOf(lead));
}

const WANTING = /\b(?:want|wish|need)\w*\b(?!.*\b(?:the|that|this|his|her|my|their|to)\b)/;
const THINKING =
  /\b(?:drea?m\w* (?:of|about)|(?:thought|think\w*|picture) of|about(?! to)|remember\w*|missed|i miss|(?:look|search|hop|pray|long)\w* for|thought there was|(?:lost|forgot|forgotten) (?:my|his|her|our|their))\b|(?:not|nt) find\b/;

const GONE =
  /^(?:(?:is|was|are|were|had|has|have) )?(?:all )?(?:gone(?! \w)|missing(?! \w)|stolen|vanished|nowhere|(?:not|\w+nt) t?here|(?:did not|didnt|never) (?:come|came)(?! (?:out|down|in|near)))/;
const CLEARED = /^(?:had |finally )?(?:stopped|ended|failed|did not|didnt)\b/;

function isGone(words: readonly Word[], at: number): boolean {
  const rest = words.slice(at + 1, at + 5).filter(({ clause }) => clause === words[at]?.clause);
  const phrase = rest.map(({ text }) => text).join(' ');
  return GONE.test(phrase) || (Boolean(words[at]?.means.weather) && CLEARED.test(phrase));
}

/** Wanted, dreamt of, lost, looked for or talked about, rather than there. */
export function isImagined(words: readonly Word[], at: number): boolean {
  const lead = leadUpTo(words, at);
  // One word more, as a lead stops short of the noun in "a picture of".
  const phrase = phraseOf([
    ...lead,
    ...neighboursOf(words, at - lead.length)
      .slice(0, 1)
      .flatMap((word) => word ?? []),
  ]);
  const [word, after] = [words[at], neighboursOf(words, at)[1]];
  if (isGone(words, at)) return true;
  if (!word || word.isPossessive || (after?.means.action && !after.text.endsWith('ing')))
    return false;
  // What is remembered or only promised stays so to the end of its sentence.
  const isSupposed = words
    .slice(0, at)
    .some(
      ({ text, sentence, isSpoken }) =>
        sentence === word.sentence &&
        (text === 'remembered' || (isSpoken && word.isSpoken && text === 'if')),
    );
  return (
    THINKING.test(phrase) || (Boolean(word.means.lemma) && (isSupposed || WANTING.test(phrase)))
  );
}

/** The colour in "my rabbit is white". */
function colorAfter(words: readonly Word[], at: number): ColorName | undefined {
  const [, verb] = neighboursOf(words, at);
  return /^(is|was|are|were)$/.test(verb?.text ?? '')
    ? neighboursOf(words, at + 1)[1]?.means.color
    : undefined;
}

/** The word that ties a noun to its sentence: the "in" of "in the deep dark wood". */
export const linkIn = (lead: readonly Word[], links: ReadonlySet<string>): string | undefined =>
  lead.find(({ text }) => links.has(text))?.text;

export function qualitiesOf(words: readonly Word[], at: number): Qualities {
  const { means = {} } = words[at] ?? {};
  const lead = leadUpTo(words, at);
  const opening = lead.findIndex((word) => DETERMINERS.has(word.text) || word.means.action);
  const own = lead.slice(0, opening < 0 ? undefined : opening).map((word) => word.means);

  const isCountable =
    means.isPlural || /^(fish|sheep|deer)$/.test(means.lemma ?? '') || own[0]?.count;
  const count = isCountable ? own.find((word) => word.count)?.count : undefined;
  return {
    count: count ?? (means.isPlural ? (PAIRS.has(means.lemma ?? '') ? 2 : SOME) : 1),
    isCounted: count !== undefined,
    color: own.find((word) => word.color)?.color ?? colorAfter(words, at),
    size: own.find((word) => word.size)?.size,
  };
}
