// Reading a text aloud from a screen. The voice stops when the screen is left.
import { useRef, useState } from 'react';
import { speak, type TextRange } from '../platform/speech';
import { INTERFACE_LANGUAGE } from '../text/languages';
import { t } from '../text/t';
import { showToast } from './toast';
import { useLeaving } from './use-leaving';

interface Saying {
  language?: string;
  /** Where in the text to begin, to carry on after a pause. */
  from?: number;
  /** A silence after the last word. */
  restMs?: number;
  /** Called only if the voice reached the end by itself. */
  onFinished?: () => void;
}

export interface Speech {
  speaking: boolean;
  /** The word being spoken. */
  word?: TextRange;
  say: (text: string, saying?: Saying) => void;
  stop: () => void;
}

export function useSpeech(): Speech {
  const [progress, setProgress] = useState<{ word?: TextRange }>();
  const silence = useRef<() => void>(undefined);
  const stop = (): void => silence.current?.();
  useLeaving(stop);

  const say: Speech['say'] = (text, saying = {}) => {
    const { from = 0, language = INTERFACE_LANGUAGE, restMs, onFinished } = saying;
    silence.current = speak({
      text: text.slice(from),
      language,
      restMs,
      onWord: ({ start, end }) => setProgress({ word: { start: from + start, end: from + end } }),
      onEnd: (outcome) => {
        setProgress(undefined);
        if (outcome === 'finished') onFinished?.();
        else if (outcome !== 'stopped') showToast(t.voice.speechProblems[outcome]);
      },
    });
    setProgress({});
  };
  return { speaking: progress !== undefined, word: progress?.word, say, stop };
}
