import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isDoubtful, suggest } from './speller';

test.each([
  ['becuz', 'because'],
  ['oshun', 'ocean'],
  ['dragin', 'dragon'],
  ['kee', 'key'],
  ['freind', 'friend'],
  ['dont', "don't"],
  ['krismas', 'Christmas'],
  ['Wunce', 'Once'],
  ['MAJIK', 'MAGIC'],
])('%s is first taken for %s', (typed, meant) => {
  expect(isDoubtful(typed, [])).toBe(true);
  expect(suggest(typed)[0]).toBe(meant);
});

test.each([
  'The',
  'I',
  'a',
  'colour',
  'color',
  'didn’t',
  "dragon's",
  'unicorn',
  'pudding',
  'café',
  '7',
  'قطة',
])('%s is left alone', (word) => {
  expect(isDoubtful(word, [])).toBe(false);
});

test('it knows the story’s characters, and offers them', () => {
  const names = ['Captain Zoltar'];
  expect(isDoubtful('Zoltar', [])).toBe(true);
  expect(['zoltar', 'Zoltar’s'].filter((word) => isDoubtful(word, names))).toEqual([]);
  expect(suggest('zolter', names)[0]).toBe('Zoltar');
});

test('a real word that sounds like another gets that other on request', () => {
  expect(suggest('wood')).toContain('would');
});

test('an unfit word is not offered, however close the typing comes', () => {
  const unfit =
    'shit fucking bitch ass sexy penis rape whore damn cocaine suicide idiot naked porn foreplay'.split(
      ' ',
    );
  const nearMisses = unfit.flatMap((word) => [`${word}e`, word.slice(0, -1), word + word.at(-1)]);
  expect(
    nearMisses.flatMap((typed) => suggest(typed)).filter((word) => unfit.includes(word)),
  ).toEqual([]);
});

test('anything typed gets at most three different words, none of them itself', () => {
  const typing = fc.oneof(fc.stringMatching(/^[a-z']{1,30}$/), fc.string({ unit: 'binary' }));
  const holds = (typed) => {
    const words = suggest(typed);
    expect(words.length).toBeLessThanOrEqual(3);
    expect(new Set([typed, ...words]).size).toBe(words.length + 1);
  };
  fc.assert(fc.property(typing, holds), { seed: 7, numRuns: 30 });
});
