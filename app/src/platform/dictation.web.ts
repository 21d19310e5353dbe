// Dictation in a browser, offered only where it promises to keep the sound on the device.

import { outcomeOfError, type Dictate, type DictationOutcome } from './dictation-types';
import { primaryLanguage } from '../text/languages';

interface LocalRecognition {
  lang: string;
  processLocally: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start: () => void;
  stop: () => void;
}

/** The part of the Web Speech API that TypeScript's own library lacks. */
interface WithRecognition {
  SpeechRecognition?: {
    new (): LocalRecognition;
    available?: (options: { langs: string[]; processLocally: true }) => Promise<string>;
  };
}

export async function findDictation(language: string): Promise<Dictate | undefined> {
  const { SpeechRecognition } = globalThis as WithRecognition;
  const lang =
    navigator.languages.find((tag) => primaryLanguage(tag) === primaryLanguage(language)) ??
    language;
  const status = await SpeechRecognition?.available?.({ langs: [lang], processLocally: true });
  if (!SpeechRecognition || status !== 'available') return undefined;

  return (listener) => {
    let outcome: DictationOutcome = 'finished';
    const recognition = new SpeechRecognition();
    recognition.lang = lang;
    recognition.processLocally = true;
    recognition.onresult = ({ results }) => listener.onWords(results.item(0).item(0).transcript);
    recognition.onerror = ({ error }) => (outcome = outcomeOfError(error));
    recognition.onend = () => listener.onEnd(outcome);
    recognition.start();
    return () => recognition.stop();
  };
}
