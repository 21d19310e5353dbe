import { expect, test } from 'vitest';
import { chooseVoice } from './voices';

const voice = (identifier, language, more = {}) => ({
  identifier,
  language,
  quality: 'Default',
  ...more,
});
const choose = (voices, language, system, locale = 'en-US') =>
  chooseVoice(voices, language, { system, locale })?.identifier;

test('a browser voice that runs on a server is never chosen, even as the only one', () => {
  const remote = voice('Google US English', 'en-US', { localService: false, isDefault: true });
  expect(choose([remote], 'en', 'web')).toBeUndefined();
  expect(choose([remote, voice('Daniel', 'en-GB', { localService: true })], 'en', 'web')).toBe(
    'Daniel',
  );
});

test('on Android only a voice known to be local is chosen', () => {
  const unsure = [voice('en-us-x-sfg-network', 'en-US'), voice('en-US-language', 'en-US')];
  expect(choose(unsure, 'en', 'android')).toBeUndefined();
  expect(choose([...unsure, voice('en-us-x-sfg-local', 'en-US')], 'en', 'android')).toBe(
    'en-us-x-sfg-local',
  );
});

test('a story is read in its own language or not at all', () => {
  const voices = [voice('Samantha', 'en-US'), voice('Maged', 'ar-001'), voice('Li', 'cmn_CN')];
  expect(['ar', 'zh-Hans', 'zu'].map((language) => choose(voices, language, 'ios'))).toEqual([
    'Maged',
    'Li',
    undefined,
  ]);
});

test('the family’s accent wins, but never in a joke voice', () => {
  const voices = [
    voice('com.apple.speech.synthesis.voice.Bubbles', 'en-GB'),
    voice('Samantha', 'en-US', { quality: 'Enhanced' }),
    voice('Daniel', 'en_gb'),
  ];
  expect(choose(voices, 'en', 'ios', 'en-GB')).toBe('Daniel');
  expect(choose(voices, 'en', 'ios', 'fr-FR')).toBe('Samantha');
});
