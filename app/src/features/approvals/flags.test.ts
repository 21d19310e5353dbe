import { expect, test } from 'vitest';
import { describeFlag, marksIn } from './flags';

const marked = (text, flags) =>
  marksIn(text, flags).map(({ start, end }) => text.slice(start, end));

test('a highlight lands on its words after emoji, which count once on the server', () => {
  expect(marked('🦊🦊 at 14 Maple Road!', [{ start: 6, end: 19 }])).toEqual(['14 Maple Road']);
});

test('findings that overlap or come out of order make one highlight each', () => {
  const flags = [
    { start: 25, end: 32 },
    { start: 9, end: 20 },
    { start: 5, end: 20 },
  ];
  expect(marked('mail pip@example.com or  5550123', flags)).toEqual(['pip@example.com', '5550123']);
});

test('a flag is quoted with its place and its kind', () => {
  const story = {
    title: 'Pip',
    pages: [
      { id: 'a', text: '' },
      { id: 'b', text: '🦊 14 Maple Road' },
    ],
    characters: [{ id: 'c', name: 'Fig', trait: 'rings 5550123' }],
  };
  expect(describeFlag(story, { key: 'page/b', kind: 'address', start: 2, end: 15 })).toBe(
    '“14 Maple Road” on page 2 looks like a home address.',
  );
  expect(
    describeFlag(story, { key: 'char/c', field: 'trait', kind: 'phone', start: 6, end: 13 }),
  ).toBe('“5550123” in a character looks like a phone number.');
});
