// Dictation on tablets and phones, offered only where the sound is sure to stay on the device.

import { isRunningInExpoGo } from 'expo';
import { getLocales } from 'expo-localization';
import type { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import {
  outcomeOfError,
  type Dictate,
  type DictationListener,
  type DictationOutcome,
} from './dictation-types';
import { primaryLanguage } from '../text/languages';

type Recognizer = typeof ExpoSpeechRecognitionModule;

/** Before Android 13, "on device" is only a preference that the recogniser may ignore. */
const ANDROID_13 = 33;

async function onDeviceLocales(recognizer: Recognizer): Promise<string[]> {
  if (!recognizer.supportsOnDeviceRecognition()) return [];
  // iOS answered for the device's own locale alone. For one it has no model for, it would send
  // the sound to Apple without a word.
  if (Platform.OS === 'ios') {
    const { locales } = await recognizer.getSupportedLocales({});
    const { languageCode, regionCode } = getLocales()[0];
    return locales.filter((locale) => locale === `${languageCode}-${regionCode}`);
  }
  if (Number(Platform.Version) < ANDROID_13) return [];
  return (await recognizer.getSupportedLocales({})).installedLocales;
}

function listen(recognizer: Recognizer, lang: string, listener: DictationListener): () => void {
  let outcome: DictationOutcome = 'finished';
  let stopped = false;
  const end = (): void => {
    subscriptions.forEach((subscription) => subscription.remove());
    listener.onEnd(outcome);
  };
  const subscriptions = [
    recognizer.addListener('result', ({ isFinal, results }) => {
      if (isFinal && results[0]?.transcript) listener.onWords(results[0].transcript);
    }),
    recognizer.addListener('error', ({ error }) => (outcome = outcomeOfError(error))),
    recognizer.addListener('end', end),
  ];

  // Only the microphone is asked for: never the permission to use Apple's servers.
  void recognizer.requestMicrophonePermissionsAsync().then(({ granted }) => {
    if (!granted) outcome = 'not_allowed';
    if (!granted || stopped) end();
    else recognizer.start({ lang, requiresOnDeviceRecognition: true, addsPunctuation: true });
  });
  return () => {
    stopped = true;
    recognizer.stop();
  };
}

export async function findDictation(language: string): Promise<Dictate | undefined> {
  // Expo Go lacks the native module, without which importing the library throws.
  if (isRunningInExpoGo()) return undefined;
  const { ExpoSpeechRecognitionModule: recognizer } = await import('expo-speech-recognition');
  const locales = await onDeviceLocales(recognizer);
  const locale = locales.find((tag) => primaryLanguage(tag) === primaryLanguage(language));
  return locale === undefined ? undefined : (listener) => listen(recognizer, locale, listener);
}
