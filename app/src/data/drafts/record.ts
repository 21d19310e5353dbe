// What a tablet knows of one story, and each step that changes it. Every step is a pure function
// that also makes sense on a record which another tab has changed meanwhile.
import type { Schemas } from '@storytelling/api';
import { replaceEqualDeep } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { batchesOfChanges, batchesOfRescue, type Batch } from './batches';
import {
  changesBetween,
  holdsWords,
  pickCells,
  withoutPictures,
  type Cells,
  type Changes,
} from './cells';

export type Snapshot = Schemas['DraftReply'];
type NewId = () => string;

export interface StoryRecord {
  /** The server's last word, or null while the server does not have the story. */
  snapshot: Snapshot | null;
  /** Batches that may have reached the server, oldest first. They never change. */
  sending: Batch[];
  /** Edits made since. */
  dirty: Changes;
  /** The approved submission that the child chose to edit. */
  reopen?: string;
  /** Finish was tapped. Until it is `sent`, it can be called off without asking the server. */
  finish?: { requestId: string; sent: boolean };
  /** The story was deleted elsewhere, and this record holds words that never reached it. */
  deleted?: boolean;
  /** By this tablet's clock. It orders the shelf and nothing else. */
  editedAt?: number;
}

export const NO_STORY: StoryRecord = { snapshot: null, sending: [], dirty: {} };

const unsentChanges = (record: StoryRecord): [string, Changes[string]][] =>
  [...record.sending.map((batch) => batch.changes), record.dirty].flatMap(Object.entries);

const serverCells = (snapshot: Snapshot | null): Cells => (snapshot?.story.cells ?? {}) as Cells;

export function hasUnsentEdits(record: StoryRecord): boolean {
  return record.sending.length > 0 || Object.keys(record.dirty).length > 0;
}

export function exists(record: StoryRecord): boolean {
  return record.snapshot !== null || hasUnsentEdits(record);
}

/** The story as the child sees it: the server's cells, under everything not yet confirmed. */
export function cellsOf(record: StoryRecord): Cells {
  const cells = { ...serverCells(record.snapshot) };
  for (const [key, { now }] of unsentChanges(record)) {
    if (now === null) Reflect.deleteProperty(cells, key);
    else cells[key] = now;
  }
  return cells;
}

export function dirtyBatches(record: StoryRecord, newId: NewId): Batch[] {
  return batchesOfChanges(record.dirty, newId, record.reopen);
}

/** Moves the edits that these batches carry from `dirty` to `sending`. */
export function seal(record: StoryRecord, batches: Batch[]): StoryRecord {
  const dirty = pickCells(
    record.dirty,
    (key, { now }) => !batches.some((batch) => equal(batch.changes[key]?.now, now)),
  );
  return { ...record, sending: [...record.sending, ...batches], dirty };
}

export function edit(record: StoryRecord, changes: Changes, newId: NewId): StoryRecord {
  // Unsent words that this editor never showed go first, so that the server can save them.
  const coversUnseen = Object.entries(changes).some(([key, { was, now }]) => {
    const waiting = record.dirty[key];
    return waiting && !equal(waiting.now, was) && !equal(waiting.now, now);
  });
  const base = coversUnseen ? seal(record, dirtyBatches(record, newId)) : record;
  const dirty = { ...base.dirty };
  for (const [key, change] of Object.entries(changes)) {
    dirty[key] = { was: (dirty[key] ?? change).was, now: change.now };
  }
  return { ...base, dirty: pickCells(dirty, (_key, { was, now }) => !equal(was, now)) };
}

/** Takes in the server's story, which confirms `batchId` if it answers one. `dirty` stays. */
export function receive(
  record: StoryRecord,
  { epoch, story }: Snapshot,
  batchId: string | undefined,
  newId: NewId,
): StoryRecord {
  const known = record.snapshot;
  const sending = record.sending.filter((batch) => batch.batchId !== batchId);
  if (known?.epoch === epoch && known.story.version > story.version) return { ...record, sending };

  const snapshot = replaceEqualDeep(known, { epoch, story });
  if (known && known.epoch !== epoch) {
    // The server was restored, and has forgotten words that it once confirmed.
    const replaced = new Set(unsentChanges(record).map(([key]) => key));
    const forgotten = pickCells(
      serverCells(known),
      (key, value) =>
        holdsWords(key, value) && !replaced.has(key) && !equal(value, serverCells(snapshot)[key]),
    );
    sending.push(...batchesOfRescue(forgotten, newId));
  }
  return { ...record, snapshot, sending };
}

/** For a server that does not have the story: its last known state goes first in line. */
export function uploadAgain(record: StoryRecord, newId: NewId): StoryRecord {
  const whole = changesBetween({}, withoutPictures(serverCells(record.snapshot)));
  const upload = batchesOfChanges(whole, newId);
  return { ...record, snapshot: null, sending: [...upload, ...record.sending], deleted: undefined };
}

export function markDeleted(record: StoryRecord): StoryRecord {
  const hasUnsentWords = unsentChanges(record).some(([key, { now }]) => holdsWords(key, now));
  return hasUnsentWords ? { ...record, deleted: true, finish: undefined } : NO_STORY;
}

/** Adds this tab's unsent work to a record that was written without sight of it. */
export function withUnsentOf(mine: StoryRecord, theirs: StoryRecord, newId: NewId): StoryRecord {
  const theirIds = new Set(theirs.sending.map((batch) => batch.batchId));
  const sending = [...theirs.sending, ...mine.sending.filter((b) => !theirIds.has(b.batchId))];
  const snapshot = theirs.snapshot ?? mine.snapshot;
  return edit({ ...mine, ...theirs, snapshot, sending }, mine.dirty, newId);
}
