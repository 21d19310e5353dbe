// Undo and redo for one story. Typing is undone a word at a time, however slowly it was typed.
import { isDrawing, type Change, type Changes } from './cells';

const MOST_STEPS = 500;
/** One key adds or removes at most this many UTF-16 units. */
const KEYSTROKE = 2;

const wordCount = (text: string): number => text.match(/\S+/g)?.length ?? 0;

/** 1 for a typed letter, -1 for a deleted one, 0 for anything else. */
function keystroke({ was, now }: Change): number {
  if (typeof was !== 'string' || typeof now !== 'string') return 0;
  const growth = now.length - was.length;
  return Math.abs(growth) <= KEYSTROKE ? Math.sign(growth) : 0;
}

function carriesOn(last: Change, next: Change): boolean {
  if (isDrawing(last.now) && isDrawing(next.now)) return true;
  if (last.now !== next.was || keystroke(next) === 0) return false;
  const startsWord = wordCount(String(next.now)) > wordCount(String(next.was));
  return keystroke(last) === keystroke(next) && !startsWord;
}

/** The one cell that both edits change, if the second carries the first on. */
function continuedCell(last: Changes, next: Changes): string | undefined {
  const [key = '', ...others] = new Set([...Object.keys(last), ...Object.keys(next)]);
  const [before, after] = [last[key], next[key]];
  return others.length === 0 && before && after && carriesOn(before, after) ? key : undefined;
}

function reversed(changes: Changes): Changes {
  return Object.fromEntries(
    Object.entries(changes).map(([key, { was, now }]) => [key, { was: now, now: was }]),
  );
}

export class EditHistory {
  private readonly done: Changes[] = [];
  private readonly undone: Changes[] = [];
  private lastEdit: Changes = {};

  get canUndo(): boolean {
    return this.done.length > 0;
  }

  get canRedo(): boolean {
    return this.undone.length > 0;
  }

  add(changes: Changes): void {
    const key = continuedCell(this.lastEdit, changes);
    const step = key
      ? { [key]: { was: this.done.pop()?.[key]?.was ?? null, now: changes[key]?.now ?? null } }
      : changes;
    if (this.done.push(step) > MOST_STEPS) this.done.shift();
    this.lastEdit = changes;
    this.undone.length = 0;
  }

  /** The changes that take the story one step back or forward. */
  step(direction: 'undo' | 'redo'): Changes {
    const [from, to] = direction === 'undo' ? [this.done, this.undone] : [this.undone, this.done];
    const last = from.pop();
    if (!last) return {};
    const changes = reversed(last);
    to.push(changes);
    this.lastEdit = {};
    return changes;
  }
}
