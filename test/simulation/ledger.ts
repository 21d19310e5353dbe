// Keeps account of every text typed in a run. Each carries a mark of its own, such as "w17w".
export const PROMISES = {
  1: 'no word is lost',
  2: 'approved means seen',
  3: 'nothing happens twice or passes a limit',
  4: 'a healed network levels every tablet',
  5: 'one tablet alone saves no words',
};

export class BrokenPromise extends Error {
  constructor(
    readonly promise: keyof typeof PROMISES,
    detail: string,
  ) {
    super(`"${PROMISES[promise]}" is broken: ${detail}`);
  }
}

export const marksIn = (value: unknown): string[] => JSON.stringify(value)?.match(/w\d+w/g) ?? [];

interface Typed {
  tablet: number;
  storyId: string;
  at: number;
}

export class Ledger {
  /** Texts that must still be somewhere. */
  readonly owed = new Map<string, Typed>();
  /** Texts that may rightly return to a page that they have left. */
  readonly mayReturn = new Set<string>();
  /** An app ended while its storage was behind the server, or two tabs may each send one edit. */
  editsMayRepeat = false;
  private readonly stored = new Set<string>();
  private count = 0;

  newMark(typed: Typed) {
    const mark = `w${++this.count}w`;
    this.owed.set(mark, typed);
    return mark;
  }

  noteStored(text: string) {
    for (const mark of marksIn(text)) this.stored.add(mark);
  }

  /** Someone who could see these replaced or deleted them. */
  release(seen: unknown) {
    for (const mark of marksIn(seen)) this.owed.delete(mark);
  }

  releaseWhere(applies: (typed: Typed & { stored: boolean }) => boolean) {
    for (const [mark, typed] of this.owed) {
      if (applies({ ...typed, stored: this.stored.has(mark) })) this.owed.delete(mark);
    }
  }

  checkAllAreIn(everywhere: unknown) {
    const found = new Set(marksIn(everywhere));
    const lost = [...this.owed.keys()].filter((mark) => !found.has(mark));
    if (lost.length > 0) throw new BrokenPromise(1, `${lost.join(', ')} cannot be found`);
  }
}
