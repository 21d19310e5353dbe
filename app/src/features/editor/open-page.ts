// The page that the editor has open, and narrow views of the story for the editor's parts.
import { useDraftPart } from '../../data/draft-hooks';
import type { Draft, DraftCharacter, DraftPage } from '../../data/drafts/draft';

export interface OpenPage {
  storyId: string;
  pageId: string;
  /** Counted from 1. */
  number: number;
  editable: boolean;
}

const NOBODY: DraftCharacter[] = [];
const NO_PAGES: string[] = [];

export const pageOrderOf = (draft: Draft | undefined): string[] =>
  draft?.pages.map((page) => page.id) ?? [];

export function usePageOrder(storyId: string): string[] {
  return useDraftPart(storyId, pageOrderOf) ?? NO_PAGES;
}

export function useCast(storyId: string): DraftCharacter[] {
  return useDraftPart(storyId, (draft) => draft.characters) ?? NOBODY;
}

export function usePagePart<Part>(
  storyId: string,
  pageId: string,
  pick: (page: DraftPage) => Part,
): Part | undefined {
  return useDraftPart(storyId, ({ pages }) => {
    const page = pages.find(({ id }) => id === pageId);
    return page && pick(page);
  });
}
