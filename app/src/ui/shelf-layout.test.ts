import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrange, placesInTurn, shelfSize } from './shelf-layout';

test('books fit a shelf of any width, and stay large enough to read', () => {
  fc.assert(
    fc.property(fc.integer({ min: 290, max: 3000 }), (width) => {
      const { inset, gap, columns, bookWidth } = shelfSize(width, width < 412);
      expect(2 * inset + columns * bookWidth + (columns - 1) * gap).toBeLessThanOrEqual(width);
      expect(bookWidth).toBeGreaterThanOrEqual(120);
    }),
    { seed: 1 },
  );
});

test('every item stands once, in order, and a note shares a shelf with its book', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean()), fc.integer({ min: 2, max: 7 }), (declined, columns) => {
      const items = declined.flatMap((hasNote) => (hasNote ? ['declined', 'note'] : ['book']));
      const places = arrange(items, columns, (item) => item === 'declined');
      expect(places.filter(Boolean)).toEqual(items);
      expect(places.filter((_, place) => place % columns === 0)).not.toContain('note');
    }),
    { seed: 1 },
  );
});

test('scrolling draws each nearby place once and moves no view, and rest restores the order', () => {
  fc.assert(
    fc.property(fc.nat(500), fc.nat(500), fc.integer({ min: 1, max: 60 }), (from, first, count) => {
      const inOrder = Array.from({ length: count }, (_, turn) => from + turn);
      const scrolled = placesInTurn(from, count, first);
      const views = (places) => places.map((place) => place % count);
      expect(scrolled.toSorted((a, b) => a - b)).toEqual(inOrder);
      expect(views(scrolled)).toEqual(views(placesInTurn(first, count, first)));
      expect(placesInTurn(from, count, from)).toEqual(inOrder);
    }),
    { seed: 1 },
  );
});
