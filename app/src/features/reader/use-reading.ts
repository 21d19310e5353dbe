// Where the reader is in the story, and the voice that reads on and turns the pages.
import { useRef, useState } from 'react';
import type { TextRange } from '../../platform/speech';
import { useSpeech } from '../../ui/use-speech';
import { describeLeaf, type ReadableStory } from './leaves';

/** Time to look at the picture before the page turns; longer where it is all that there is. */
const REST_MS = { afterWords: 900, withoutWords: 3000 };

export interface Reading {
  /** 0 is the cover. */
  index: number;
  atEnd: boolean;
  speaking: boolean;
  word?: TextRange;
  turnTo: (index: number) => void;
  play: () => void;
  pause: () => void;
}

export function useReading(story: ReadableStory): Reading {
  const { speaking, word, say, stop } = useSpeech();
  const last = story.pages.length + 1;
  const [wanted, setWanted] = useState(0);
  // The story may lose pages while it is open.
  const index = Math.min(wanted, last);
  // Android cannot pause a voice, so it is stopped, and later started again from this word.
  const pausedAt = useRef(0);

  function read(at: number, from = 0): void {
    const { words, language } = describeLeaf(story, at);
    setWanted(at);
    pausedAt.current = 0;
    say(words, {
      language,
      from,
      restMs: words.trim() ? REST_MS.afterWords : REST_MS.withoutWords,
      onFinished: () => at < last && read(at + 1),
    });
  }

  return {
    index,
    atEnd: index === last,
    speaking,
    word,
    turnTo(at) {
      if (at < 0 || at > last) return;
      pausedAt.current = 0;
      if (speaking && at !== index) read(at);
      else setWanted(at);
    },
    play: () => (index === last ? read(0) : read(index, pausedAt.current)),
    pause() {
      pausedAt.current = word?.start ?? 0;
      stop();
    },
  };
}
