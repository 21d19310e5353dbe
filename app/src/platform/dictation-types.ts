// What dictation offers on every platform.

export type DictationOutcome = 'finished' | 'not_allowed' | 'failed';

export interface DictationListener {
  onWords: (words: string) => void;
  onEnd: (outcome: DictationOutcome) => void;
}

/** Listens for one phrase. The returned function stops early, keeping what was heard. */
export type Dictate = (listener: DictationListener) => () => void;

/** Devices and browsers share the Web Speech API's error codes. */
export function outcomeOfError(code: string): DictationOutcome {
  if (code === 'aborted') return 'finished';
  return code.endsWith('not-allowed') ? 'not_allowed' : 'failed';
}
