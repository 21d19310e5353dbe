// What the words just before a word say about it.
import { DETERMINERS, NEGATIONS, SOME, type ColorName, type Size } from './vocabulary/qualities';
import type { Word } from './words';

export interface Qualities {
  count: number;
  /** The page gives the number. A bare plural is only taken to mean a few. */
  isCounted?: boolean;
  color?: ColorName;
  size?: Size;
}

const NEW_THOUGHT = /^(and|but|so|then|because|when|until|only|just)$/;

export const isNoun = ({ means, castIndex, isName }: Word): boolean =>
  Boolean(means.thing || means.role || means.place || isName) || castIndex !== undefined;

/** The words that lead up to the one at `at`, nearest first, back to the last noun or break. */
export function leadUpTo(words: readonly Word[], at: number): Word[] {
  const lead: Word[] = [];
  for (const word of words.slice(Math.max(0, at - 4), at).reverse()) {
    if (word.clause !== words[at]?.clause || NEW_THOUGHT.test(word.text) || isNoun(word)) break;
    lead.push(word);
  }
  return lead;
}

export const isDenied = (lead: readonly Word[]): boolean =>
  lead.some(({ text, means }) => NEGATIONS.has(text) || means.count === 0);

/** Denied ("no cake"), or only a comparison ("as big as a house", "roared like a lion"). */
export function isAbsent(lead: readonly Word[]): boolean {
  const phrase = lead
    .map(({ text }) => text)
    .reverse()
    .join(' ');
  return isDenied(lead) || /\bas \w+ as\b|(?<!\b(?:i|we|you|they|would) )\blike an?\b/.test(phrase);
}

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
    count: count ?? (means.isPlural ? SOME : 1),
    isCounted: count !== undefined,
    color: own.find((word) => word.color)?.color,
    size: own.find((word) => word.size)?.size,
  };
}
