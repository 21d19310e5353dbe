// Which of a device's voices may read a child's words, and which of those reads a language best.
import { primaryLanguage } from '../text/languages';

export interface DeviceVoice {
  identifier: string;
  language: string;
  quality: string;
  /** Browsers only: false for a voice that sends the text to its maker. */
  localService?: boolean;
  isDefault?: boolean;
}

function sameLocale(one: string, other: string): boolean {
  const plain = (tag: string): string => tag.toLowerCase().replace(/_/g, '-');
  return plain(one) === plain(other);
}

// expo-speech drops Android's "needs the network" flag, so only names known to be local pass:
// Google's end in "-local", Samsung's hold "SMT".
const ANDROID_LOCAL_VOICE = /-local$|-SMT/;

// Apple's joke voices (bells, bubbles, a robot) are listed beside the real ones.
const NOVELTY_VOICE = /speech\.synthesis\.voice|eloquence/;

function staysOnDevice(voice: DeviceVoice, system: string): boolean {
  if (system === 'ios') return true;
  if (system === 'android') return ANDROID_LOCAL_VOICE.test(voice.identifier);
  return voice.localService === true;
}

/** Prefers a natural voice, then the family's own accent, then quality. */
export function chooseVoice(
  voices: readonly DeviceVoice[],
  language: string,
  device: { system: string; locale: string },
): DeviceVoice | undefined {
  const merit = (voice: DeviceVoice): number =>
    (NOVELTY_VOICE.test(voice.identifier) ? 0 : 16) +
    (sameLocale(voice.language, language) ? 8 : 0) +
    (sameLocale(voice.language, device.locale) ? 4 : 0) +
    (voice.quality === 'Enhanced' ? 2 : 0) +
    (voice.isDefault ? 1 : 0);
  return voices
    .filter((voice) => staysOnDevice(voice, device.system))
    .filter((voice) => primaryLanguage(voice.language) === primaryLanguage(language))
    .sort((one, other) => merit(other) - merit(one))[0];
}
