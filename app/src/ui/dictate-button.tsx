// A button that turns speech into words. It is absent unless the sound stays on the device.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { findDictation } from '../platform/dictation';
import type { Dictate } from '../platform/dictation-types';
import { INTERFACE_LANGUAGE } from '../text/languages';
import { t } from '../text/t';
import { Button, type ButtonProps } from './button';
import { showToast } from './toast';
import { useLeaving } from './use-leaving';

interface DictateButtonProps extends Partial<Omit<ButtonProps, 'onPress' | 'icon' | 'label'>> {
  /** Gets each phrase that was heard. `withWords` adds it to a text. */
  onWords: (words: string) => void;
  language?: string;
}

function useDictation(language: string): Dictate | undefined {
  const [found, setFound] = useState<Record<string, Dictate | undefined>>({});
  useEffect(() => {
    findDictation(language).then(
      (dictate) => dictate && setFound((others) => ({ ...others, [language]: dictate })),
      // A device that cannot say where the sound goes gets no button.
      () => undefined,
    );
  }, [language]);
  return found[language];
}

export function DictateButton({ onWords, language, ...look }: DictateButtonProps): ReactNode {
  const dictate = useDictation(language ?? INTERFACE_LANGUAGE);
  const [listening, setListening] = useState<{ stop: () => void }>();
  // The child may type while it listens, so the words go to the newest handler.
  const deliver = useRef(onWords);
  useEffect(() => void (deliver.current = onWords));
  useLeaving(() => listening?.stop());
  if (!dictate) return null;

  const listen = (): void => {
    const stop = dictate({
      onWords: (words) => deliver.current(words),
      onEnd: (outcome) => {
        setListening(undefined);
        if (outcome !== 'finished') showToast(t.voice.dictationProblems[outcome]);
      },
    });
    setListening({ stop });
  };
  return (
    <Button
      tone={listening ? 'butter' : 'blush'}
      {...look}
      label={listening ? t.voice.listening : t.voice.dictate}
      icon={listening ? 'ph:waveform' : 'ph:microphone-fill'}
      onPress={listening?.stop ?? listen}
    />
  );
}
