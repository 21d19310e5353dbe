import fc from 'fast-check';
import { expect, test } from 'vitest';
import { lengthOf } from '../../text/length';
import { splitIntoPages } from './page-edits';

test('split pages fit, are whole, and add up to the text', () => {
  const piece = fc.oneof(fc.string({ unit: 'grapheme' }), fc.constantFrom(' ', '. ', '\n', '👩‍👩‍👧'));
  fc.assert(
    fc.property(
      fc.array(piece, { size: 'medium' }),
      fc.integer({ min: 1, max: 60 }),
      (pieces, most) => {
        const pages = splitIntoPages(pieces.join(''), most);
        expect(pages.join('')).toBe(pieces.join(''));
        expect(pages.filter((page) => lengthOf(page) > most || /\p{Cs}/u.test(page))).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['a sentence', 'Pip ran home. Fig ran too.', ['Pip ran home. ', 'Fig ran too.']],
  ['a word', 'Pip and Fig and Ember ran', ['Pip and Fig and ', 'Ember ran']],
  [
    'a Chinese sentence',
    '从前有一只小狐狸住在森林里。它每天都去河边玩。',
    ['从前有一只小狐狸住在森林里。', '它每天都去河边玩。'],
  ],
  ['a whole emoji', `${'a'.repeat(17)}👩‍👩‍👧b`, ['a'.repeat(17), '👩‍👩‍👧b']],
])('a page ends with %s', (_what, text, pages) => {
  expect(splitIntoPages(text, 20)).toEqual(pages);
});
