// Pages of published picture books, in two halves: one to tune the art to, and one to measure it on.
import { seededRandom } from '@storytelling/art/draw/random';
import { sampleLines } from '../support/samples';

/** Faults on these seeds' pages have been mended, so each round leaves the pool before the next. */
const SPENT_ROUNDS = [['1', '2', '3', '4'], ['5'], ['6']];

const half = (parity: 0 | 1): string[] =>
  (sampleLines('stories.jsonl') ?? [])
    .filter(({ language }, line) => language === 'en' && line % 2 === parity)
    .flatMap((story) => story.pages);

function thirtyOf([...pages]: string[], seed: string) {
  const random = seededRandom(seed);
  return Array.from({ length: 30 }).flatMap(() => pages.splice(random.between(0, pages.length), 1));
}

export const tuningPages = (seed: string) => thirtyOf(half(0), seed);

export function unseenPages(seed: string) {
  let pages = half(1);
  for (const round of SPENT_ROUNDS) {
    if (round.includes(seed)) break;
    const spent = new Set(round.flatMap((used) => thirtyOf(pages, used)));
    pages = pages.filter((page) => !spent.has(page));
  }
  return thirtyOf(pages, seed);
}
