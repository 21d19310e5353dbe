// A story as sync sees it: a map of cells, each changed as a whole.
import type { Schemas } from '@storytelling/api';

export type Character = Schemas['Character'];
export type Drawing = Schemas['Drawing'];
export type CellValue = string | string[] | Character | Drawing;
export type Cells = Record<string, CellValue>;

/** What the editor was showing, and what the cell is now. Null means absent. */
export interface Change {
  was: CellValue | null;
  now: CellValue | null;
}
export type Changes = Record<string, Change>;
/** Values by cell, where null means absent. */
export type CellValues = Record<string, CellValue | null>;

export const cellKey = {
  page: (pageId: string): string => `page/${pageId}`,
  image: (pageId: string): string => `image/${pageId}`,
  drawing: (pageId: string): string => `drawing/${pageId}`,
  character: (characterId: string): string => `char/${characterId}`,
};

export function parseCellKey(key: string): { kind: string; id: string } {
  const [kind = '', id = ''] = key.split('/');
  return { kind, id };
}

export const isDrawingKey = (key: string): boolean => parseCellKey(key).kind === 'drawing';

export function isDrawing(value: unknown): value is Drawing {
  return typeof value === 'object' && value !== null && 'items' in value;
}

/** Whether a value is the child's own work, rather than a choice that is easily made again. */
export function holdsWords(key: string, value: CellValue | null): boolean {
  return ['title', 'page', 'char', 'drawing'].includes(parseCellKey(key).kind) && Boolean(value);
}

export function pickCells<Value>(
  cells: Record<string, Value>,
  wanted: (key: string, value: Value) => boolean,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(cells).filter(([key, value]) => wanted(key, value)));
}

export function changesBetween(shown: CellValues, values: CellValues): Changes {
  return Object.fromEntries(
    Object.entries(values).map(([key, now]) => [key, { was: shown[key] ?? null, now }]),
  );
}

/** A picture belongs to one story on one server, so a copy of the story goes without. */
export function withoutPictures(cells: Cells): Cells {
  return pickCells(cells, (key) => parseCellKey(key).kind !== 'image');
}
