// The cheapest chain of slips from a word to what was typed, and the words for which it is cheapest.
import { UNEXPLAINED, type Slip } from './slip';

/** A stretch of the typed word that some meant letters or sounds could have become. */
interface Stretch {
  from: number;
  to: number;
  cost: number;
}

const WRONG_LETTER = 1.3 * UNEXPLAINED;
const LONGEST_MEANT = 2;

function stretchesByMeant(typed: string, slips: readonly Slip[]): Map<string, Stretch[]> {
  const stretches = new Map<string, Stretch[]>();
  for (let from = 0; from <= typed.length; from++) {
    const stray = { meant: '', written: typed.charAt(from), cost: UNEXPLAINED };
    for (const { meant, written, cost } of [...slips, stray]) {
      if (!typed.startsWith(written, from)) continue;
      stretches.set(meant, [
        ...(stretches.get(meant) ?? []),
        { from, to: from + written.length, cost },
      ]);
    }
  }
  return stretches;
}

function applySlips(row: number[], earlier: number[] = [], stretches: Stretch[] = []): void {
  for (const { from, to, cost } of stretches) {
    row[to] = Math.min(row[to] ?? Infinity, (earlier[from] ?? Infinity) + cost);
  }
}

/** The cost of writing the typed word for a meant one; Infinity once it is sure to pass `most`. */
export type Measure = (meant: string, most?: number) => number;

/** Quickest on words in sorted order: neighbours share their beginning, and so their first rows. */
export function measureFrom(typed: string, slips: readonly Slip[]): Measure {
  const stretches = stretchesByMeant(typed, slips);
  const strays = stretches.get('');
  const firstRow = [0];
  applySlips(firstRow, firstRow, strays);
  // rows[m][t] is the cost of writing the first t typed letters for the first m meant signs.
  const rows = [firstRow];
  const cheapest = [0];
  let previous = '';

  const addRow = (meant: string, depth: number): void => {
    const row = (rows[depth - 1] ?? []).map((cost, at, above) =>
      Math.min(cost + UNEXPLAINED, at > 0 ? (above[at - 1] ?? 0) + WRONG_LETTER : Infinity),
    );
    for (let start = Math.max(0, depth - LONGEST_MEANT); start < depth; start++) {
      applySlips(row, rows[start], stretches.get(meant.slice(start, depth)));
    }
    applySlips(row, row, strays);
    rows[depth] = row;
    cheapest[depth] = Math.min(...row);
    previous = meant.slice(0, depth);
  };

  return (meant, most = Infinity) => {
    for (let depth = 1; depth <= meant.length; depth++) {
      if (meant[depth - 1] !== previous[depth - 1]) addRow(meant, depth);
      if ((cheapest[depth] ?? 0) > most) return Infinity;
    }
    return rows[meant.length]?.[typed.length] ?? Infinity;
  };
}

/** The `count` cheapest items that cost less than `limit`, cheapest first. */
export function cheapestOf<Item>(
  items: Iterable<Item>,
  { count, limit }: { count: number; limit: number },
  costOf: (item: Item, toBeat: number) => number,
): Item[] {
  let best: { item: Item; cost: number }[] = [];
  for (const item of items) {
    const toBeat = best[count - 1]?.cost ?? limit;
    const cost = costOf(item, toBeat);
    if (cost < toBeat)
      best = [...best, { item, cost }].sort((a, b) => a.cost - b.cost).slice(0, count);
  }
  return best.map(({ item }) => item);
}
