// Cuts changes into requests. Each drawing travels alone, so that no request outgrows the limit.
import { isDrawingKey, pickCells, type Cells, type Changes } from './cells';

export interface Batch {
  batchId: string;
  reopen?: string;
  changes: Changes;
  /** Values that go straight to saved words. */
  rescue?: Cells;
}

function allButDrawings<Value>(cells: Record<string, Value>): Record<string, Value>[] {
  const rest = pickCells(cells, (key) => !isDrawingKey(key));
  return Object.keys(rest).length > 0 ? [rest] : [];
}

function eachDrawing<Value>(cells: Record<string, Value>): Record<string, Value>[] {
  return Object.entries(cells)
    .filter(([key]) => isDrawingKey(key))
    .map(([key, value]) => ({ [key]: value }));
}

export function batchesOfChanges(changes: Changes, newId: () => string, reopen?: string): Batch[] {
  // A drawing leaves before its page does, and arrives after it.
  const parts = [
    ...eachDrawing(pickCells(changes, (_key, { now }) => now === null)),
    ...allButDrawings(changes),
    ...eachDrawing(pickCells(changes, (_key, { now }) => now !== null)),
  ];
  return parts.map((part) => ({ batchId: newId(), reopen, changes: part }));
}

export function batchesOfRescue(cells: Cells, newId: () => string): Batch[] {
  return [...allButDrawings(cells), ...eachDrawing(cells)].map((rescue) => ({
    batchId: newId(),
    changes: {},
    rescue,
  }));
}
