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
  /^(|called|named|(whose )?name (is|was)|(the|(is|was) an?( very)?)( \w+){0,2})$/;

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
  return words.find((word, other) => {
    if (other === at || word.clause !== words[at]?.clause || !fits(word)) return false;
    const [first, ...between] = words.slice(Math.min(at, other), Math.max(at, other));
    return (
      !first?.isPossessive && SAME_PERSON.test(between.map(({ text }) => text || '-').join(' '))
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

/** Denied ("no cake"), or only a comparison ("as big as a house", "roared like a lion"). */
export function isAbsent(lead: readonly Word[]): boolean {
  return (
    isDenied(lead) ||
    /\bas (?!soon|well|far)\w+ as\b|(?<!\b(?:i|we|you|they|would) )\blike an?\b/.test(
      phraseOf(lead),
    )
  );
}

/** Wanted or dreamt of, rather than there. */
export const isWished = (lead: readonly Word[]): boolean =>
  lead.some(({ text }) => /^(want|wish|dream|hope|imagin)/.test(text));

/** The word that ties a noun to its sentence: the "in" of "in the deep dark wood". */
export const linkIn = (lead: readonly Word[], links: ReadonlySet<string>): string | undefined =>
  lead.find(({ text }) => links.has(text))?.text;

export function qualitiesOf({ means }: Word, lead: readonly Word[]): Qualities {
  const opening = lead.findIndex((word) => DETERMINERS.has(word.text) || word.means.action);
  const own = lead.slice(0, opening < 0 ? undefined : opening).map((word) => word.means);

  const isCountable =
    means.isPlural || /^(fish|sheep|deer)$/.test(means.lemma ?? '') || own[0]?.count;
  const count = isCountable ? own.find((word) => word.count)?.count : undefined;
  return {
    count: count ?? (means.isPlural ? (PAIRS.has(means.lemma ?? '') ? 2 : SOME) : 1),
    isCounted: count !== undefined,
    color: own.find((word) => word.color)?.color,
    size: own.find((word) => word.size)?.size,
  };
}
