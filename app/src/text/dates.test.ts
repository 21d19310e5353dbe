import { expect, test } from 'vitest';
import { timeAgo } from './dates';

test.each([
  ['2027-01-20T09:05', 'just now'],
  ['2027-01-20T08:59:30', 'just now'],
  ['2027-01-20T08:50', '10 min ago'],
  ['2027-01-20T07:30', '1 hour ago'],
  ['2027-01-19T08:00', 'yesterday'],
  ['2027-01-18T23:00', '2 days ago'],
  ['2027-01-07T12:00', '7 January 2027'],
])('%s is "%s" on the morning of 20 January', (moment, words) => {
  expect(timeAgo(moment, Date.parse('2027-01-20T09:00'))).toBe(words);
});
