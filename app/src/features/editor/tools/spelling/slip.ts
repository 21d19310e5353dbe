// A slip: what a word has, what a child writes for it, and how surprising that is.

export interface Slip {
  meant: string;
  written: string;
  cost: number;
}

/** The cost of a letter added, or a letter or sound left out, for no reason that we know. */
export const UNEXPLAINED = 1;

/** Every pairing of two lists of space-separated spellings, in which `_` is nothing at all. */
export function slips(cost: number, meant: string, written: string): Slip[] {
  const spellings = (list: string): string[] => list.split(' ').map((one) => one.replace('_', ''));
  return spellings(meant).flatMap((one) =>
    spellings(written).map((other) => ({ meant: one, written: other, cost })),
  );
}
