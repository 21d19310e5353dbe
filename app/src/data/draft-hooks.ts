// The current child's own stories, for screens. All of it works offline but deleting.
import type { UseMutationResult } from '@tanstack/react-query';
import { useStore, type ExtractState } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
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

/** Renders again only when the picked part, or one of its own fields or items, changes. */
export function useDraftPart<Part>(id: string, pick: (draft: Draft) => Part): Part | undefined {
  const drafts = useDrafts();
  return useStore(
    drafts.changes,
    useShallow(() => {
      const draft = drafts.draft(id);
      return draft && pick(draft);
    }),
  );
}

/** Renders again at every keystroke, so the editor's own parts use `useDraftPart`. */
export function useDraft(id: string): Draft | undefined {
  return useDraftPart(id, (draft) => draft);
}

export function useDeleteStory(): UseMutationResult<void, Error, string> {
  const drafts = useDrafts();
  return useServerAction('child', async (_api, id: string) => ({
    data: await drafts.story(id).remove(),
  }));
}
