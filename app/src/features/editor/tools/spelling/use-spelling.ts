// A round of spelling help: from one doubtful word to the next. Only the child's pick changes a word.
import { useEffect, useState } from 'react';
import type { TextRange } from '../../../../platform/speech';
import type { Mark } from '../../../../ui/marked-text';
import type * as Speller from './speller';

interface PageWord extends TextRange {
  word: string;
}

interface Round {
  speller: typeof Speller;
  /** The word in question starts here if the child tapped it, and otherwise here or later. */
  from: number;
  tapped?: boolean;
}

export interface SpellingQuestion {
  word: string;
  suggestions: string[];
  pick: (spelling: string) => void;
  keep: () => void;
}

export interface Spelling {
  /** Absent until the child asks for help. */
  marks?: Mark[];
  question?: SpellingQuestion;
  begin: () => Promise<void>;
}

function wordsOf(text: string): PageWord[] {
  return [...text.matchAll(/[\p{L}\p{M}\d]+(?:['’]\p{L}+)*/gu)].map(
    ({ 0: word, index: start }) => ({ word, start, end: start + word.length }),
  );
}

/** `page` is absent while no help is wanted. `write` says whether the page took the new text. */
export function useSpelling(
  page: { text: string; names: string[] } | undefined,
  write: (text: string) => boolean,
): Spelling {
  const [round, setRound] = useState<Round>();
  const [kept, setKept] = useState<string[]>([]);
  // Fetched ahead, in case the connection goes. A failure shows when the child asks.
  useEffect(() => void loadSpeller().catch(() => undefined), []);
  const begin = (): Promise<void> =>
    loadSpeller().then((speller) => setRound({ speller, from: 0 }));
  if (!round || !page) return { begin };

  const { text, names } = page;
  const { speller, from, tapped } = round;
  const words = wordsOf(text);
  const doubtful = words.filter(
    ({ word }) => !kept.includes(word) && speller.isDoubtful(word, names),
  );
  const asked = (tapped ? words : doubtful).find(({ start }) => start >= from) ?? doubtful[0];
  const lookOf = (word: PageWord): Mark['look'] => {
    if (word === asked) return 'picked';
    return doubtful.includes(word) ? 'doubtful' : 'plain';
  };

  return {
    begin,
    marks: words.map((word) => ({
      ...word,
      look: lookOf(word),
      onPress: () => setRound({ speller, from: word.start, tapped: true }),
    })),
    question: asked && {
      word: asked.word,
      suggestions: speller.suggest(asked.word, names),
      pick(spelling) {
        const taken = write(text.slice(0, asked.start) + spelling + text.slice(asked.end));
        if (taken) setRound({ speller, from: asked.start + spelling.length });
      },
      keep() {
        setKept([...kept, asked.word]);
        setRound({ speller, from: asked.end });
      },
    },
  };
}

function loadSpeller(): Promise<typeof Speller> {
  return import('./speller');
}
