import fc from 'fast-check';
import { expect, test } from 'vitest';
import { counted, parseWholeNumber } from './numbers';

// Chinese numerals are letters, not decimal digits.
const scripts = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');

test("a number reads the same in every script's digits", () => {
  fc.assert(
    fc.property(fc.nat(9999), fc.constantFrom(...scripts), (value, numberingSystem) => {
      const typed = value.toLocaleString('en', { numberingSystem, useGrouping: false });
      expect(parseWholeNumber(` ${typed}\n`)).toBe(value);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['', ' ', 'seven', '7.5', '-7', '1e3', '0x10', '20 19'])(
  '%j is not a whole number',
  (typed) => {
    expect(parseWholeNumber(typed)).toBeNaN();
  },
);

test('a count takes the right form of its noun', () => {
  expect([counted(1, 'page'), counted(1000, 'page'), counted(0, 'story', 'stories')]).toEqual([
    '1 page',
    '1,000 pages',
    '0 stories',
  ]);
});
