import { isRunningInExpoGo } from 'expo';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { findDictation } from './dictation';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: 'GB' }],
}));

const locales = ['ar-SA', 'en-GB'];

/** A device with a model for British English alone. iOS calls every locale installed. */
function device({ onDevice = true, version = 34, granted = true } = {}) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  Object.assign(recognizer, {
    supportsOnDeviceRecognition: () => onDevice,
    getSupportedLocales: async () => ({
      locales,
      installedLocales: Platform.OS === 'ios' ? locales : ['en-GB'],
    }),
    requestMicrophonePermissionsAsync: async () => ({ granted }),
    addListener: () => ({ remove() {} }),
    start: jest.fn(),
  });
}

test('there is no dictation for a language, or on a device, that would send the sound away', async () => {
  device();
  expect(await findDictation('ar')).toBeUndefined();
  device(Platform.OS === 'ios' ? { onDevice: false } : { version: 32 });
  expect(await findDictation('en')).toBeUndefined();
});

test('dictation insists on the device’s own model', async () => {
  device();
  const started = new Promise((resolve) => recognizer.start.mockImplementation(resolve));
  (await findDictation('en'))({ onWords() {}, onEnd() {} });
  expect(await started).toMatchObject({ lang: 'en-GB', requiresOnDeviceRecognition: true });
});

test('without leave to use the microphone, nothing starts', async () => {
  device({ granted: false });
  const dictate = await findDictation('en');
  expect(await new Promise((onEnd) => dictate({ onWords() {}, onEnd }))).toBe('not_allowed');
  expect(recognizer.start).not.toHaveBeenCalled();
});

test('Expo Go, which lacks the native module, gets no dictation', async () => {
  device();
  jest.mocked(isRunningInExpoGo).mockReturnValueOnce(true);
  expect(await findDictation('en')).toBeUndefined();
});
