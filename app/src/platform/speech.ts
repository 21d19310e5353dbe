// Speaking text with an on-device voice, word by word. Without such a voice nothing is spoken.

import { getLocales } from 'expo-localization';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { chooseVoice, type DeviceVoice } from './voices';

/** UTF-16 offsets into a text. */
export interface TextRange {
  start: number;
  end: number;
}

type SpeechOutcome = 'finished' | 'stopped' | 'no_voice' | 'failed';

interface Utterance {
  text: string;
  language: string;
  /** A silence after the last word, which counts as part of the speech. */
  restMs?: number;
  onWord: (word: TextRange) => void;
  /** Called exactly once. */
  onEnd: (outcome: SpeechOutcome) => void;
}

/** A little slower than talk, so that a new reader's eye keeps up. */
const STORY_PACE = 0.9;

/** A browser with no voices at all never answers. */
const VOICE_LIST_WAIT_MS = 3000;

// A device has one loudspeaker, so whoever speaks next silences this one.
let silenceSpeaker: (() => void) | undefined;

async function findVoice(language: string): Promise<DeviceVoice | undefined> {
  const voices = await new Promise<DeviceVoice[]>((resolve) => {
    const patience = setTimeout(() => resolve([]), VOICE_LIST_WAIT_MS);
    Speech.getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(patience));
  });
  return chooseVoice(voices, language, {
    system: Platform.OS,
    locale: getLocales()[0].languageTag,
  });
}

/** Starts speaking, and returns the way to stop. */
export function speak({ text, language, restMs, onWord, onEnd }: Utterance): () => void {
  // Browsers report a cancelled utterance as done or as failed, so late events are ignored.
  let state: 'starting' | 'speaking' | 'over' = 'starting';
  const end = (outcome: SpeechOutcome): void => {
    if (state === 'over') return;
    state = 'over';
    onEnd(outcome);
  };
  const stop = (): void => {
    const wasSpeaking = state === 'speaking';
    end('stopped');
    if (wasSpeaking) void Speech.stop();
  };
  const onBoundary = (event: { charIndex: number; charLength?: number; name?: string }): void => {
    if (state === 'over' || event.name === 'sentence') return;
    // Some browsers give no length.
    const length = event.charLength || text.slice(event.charIndex).search(/\s|$/);
    onWord({ start: event.charIndex, end: event.charIndex + length });
  };
  const rest = (): void => void setTimeout(() => end('finished'), restMs);

  silenceSpeaker?.();
  silenceSpeaker = stop;
  void findVoice(language).then((voice) => {
    if (state === 'over') return;
    if (!voice) return end('no_voice');
    if (!text.trim()) return rest();
    state = 'speaking';
    Speech.speak(text, {
      voice: voice.identifier,
      language: voice.language,
      rate: STORY_PACE,
      useApplicationAudioSession: false,
      onBoundary,
      onDone: rest,
      onStopped: () => end('stopped'),
      onError: () => end('failed'),
    });
  });
  return stop;
}
