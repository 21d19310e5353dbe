// The current child's own stories, for screens. All of it works offline but deleting.
import type { UseMutationResult } from '@tanstack/react-query';
import equal from 'fast-deep-equal';
import { useState } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { LiveText } from '../platform/live-input-types';
import type { Draft } from './drafts/draft';
import type { DraftStore } from './drafts/draft-store';
import { useServerAction } from './server-hooks';
import { useChildSpace } from './tablet-context';

export function useDrafts(): DraftStore {
  return useChildSpace().drafts;
}

export function useMyStories(): ExtractState<DraftStore['shelf']> {
  return useStore(useDrafts().shelf);
}

/** Hands back the last value for as long as new ones equal it. */
function steadier<Value>(): (next: Value | undefined) => Value | undefined {
  let last: Value | undefined;
  return (next) => (equal(last, next) ? last : (last = next));
}

/** Renders again only when the picked part changes. */
export function useDraftPart<Part>(id: string, pick: (draft: Draft) => Part): Part | undefined {
  const drafts = useDrafts();
  const [steady] = useState(() => steadier<Part>());
  return useStore(drafts.changes, () => {
    const draft = drafts.draft(id);
    return steady(draft && pick(draft));
  });
}

/** Renders again at every keystroke, so the editor's own parts use `useDraftPart`. */
export function useDraft(id: string): Draft | undefined {
  return useDraftPart(id, (draft) => draft);
}

/** A page's words for a text box to follow. Their changes do not render the caller. */
export function usePageText(storyId: string, pageId: string): LiveText {
  const drafts = useDrafts();
  return {
    read: () => drafts.draft(storyId)?.pages.find(({ id }) => id === pageId)?.text ?? '',
    subscribe: drafts.changes.subscribe,
    hold: drafts.holdChanges,
  };
}

export function useDeleteStory(): UseMutationResult<void, Error, string> {
  const drafts = useDrafts();
  return useServerAction('child', async (_api, id: string) => ({
    data: await drafts.story(id).remove(),
  }));
}
