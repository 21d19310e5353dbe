// A page's drawing while it is on the easel. Each change goes straight into the draft.
import type { DrawingItem } from '@storytelling/art/drawing/drawing';
import { useState } from 'react';
import { useDrafts } from '../../data/draft-hooks';
import { cellKey, type Drawing } from '../../data/drafts/cells';
import type { DraftPage } from '../../data/drafts/draft';
import { useLeaving } from '../../ui/use-leaving';
import { sameItems } from './easel';

export const BLANK: Drawing = { backdrop: null, items: [] };

export interface OpenDrawing {
  drawing: Drawing;
  change: (next: { items?: DrawingItem[]; backdrop?: string | null }) => void;
  /** Absent when there is nothing to undo. */
  undo?: () => void;
}

export function useDrawing(storyId: string, page: DraftPage): OpenDrawing {
  const drafts = useDrafts();
  const [earlier, setEarlier] = useState<Drawing[]>([]);
  const drawing = page.drawing ?? BLANK;
  const previous = earlier.at(-1);
  useLeaving(() => void drafts.sync(storyId));

  const write = (next: Drawing, history: Drawing[]): void => {
    const isBlank = next.backdrop === null && next.items.length === 0;
    drafts.setCell(storyId, cellKey.drawing(page.id), isBlank ? null : next, page.drawing);
    setEarlier(history);
  };
  return {
    drawing,
    change(parts) {
      const next = { ...drawing, ...parts };
      if (next.backdrop !== drawing.backdrop || !sameItems(next.items, drawing.items))
        write(next, [...earlier, drawing]);
    },
    undo: previous && (() => write(previous, earlier.slice(0, -1))),
  };
}
