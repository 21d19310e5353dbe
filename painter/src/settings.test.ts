import { expect, test } from 'vitest';
import { engineSettings, serviceSettings } from './settings';

const IMAGE_API_URL = 'http://127.0.0.1:1234/v1';

test('a key alone means OpenAI, and an empty value counts as unset', () => {
  const settings = engineSettings({ PAINTER: '', IMAGE_API_URL: '', IMAGE_API_KEY: ' key\n' });
  expect(settings).toMatchObject({
    PAINTER: 'openai',
    IMAGE_API_KEY: 'key',
    IMAGE_API_URL: 'https://api.openai.com/v1',
  });
});

test.each([
  ['PAINTER', {}],
  ['PAINTER', { PAINTER: 'art' }],
  ['IMAGE_API_KEY', { PAINTER: 'openai' }],
  ['IMAGE_API_URL', { PAINTER: 'sdcpp', IMAGE_API_URL: 'localhost:1234' }],
  ['IMAGE_MODEL', { PAINTER: 'localai', IMAGE_API_URL }],
  ['SCREENING', { PAINTER: 'sdcpp', IMAGE_API_URL, SCREENING: 'provider' }],
  ['SCREENING', { IMAGE_API_KEY: 'key', SCREENING: 'off' }],
  ['SCREENING_THRESHOLD', { PAINTER: 'local', SCREENING_THRESHOLD: '1' }],
])('%s is refused by name in %o', (name, env) => {
  expect(() => engineSettings(env)).toThrow(new RegExp(`^${name}: `));
});

test.each([undefined, 'short'])('the secret cannot be %s', (PAINTER_SECRET) => {
  expect(() => serviceSettings({ PAINTER_SECRET })).toThrow(/^PAINTER_SECRET: /);
});
