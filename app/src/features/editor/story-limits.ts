// The server's limits on a story, under the editor's names.
import { limits } from '@storytelling/api/limits';

export const PAGE_LENGTH = limits.PageText.max;
export const TITLE_LENGTH = limits.Title.max;
export const MOST_PAGES = limits.PageCount.max;
export const MOST_CHARACTERS = limits.CharacterCount.max;
export const FINISHED_PAGE_LENGTH = limits.FinishedPage.min;
