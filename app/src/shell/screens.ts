// The screen behind each route.
import type { Routes, ScreenProps } from '../ui/routes';
import { lazyScreen, type ScreenEntry } from './screen-entry';

export const screens: { [Name in keyof Routes]?: ScreenEntry<ScreenProps<Name>> } = {
  // Signing in

  // Writing
  StoryEditor: lazyScreen(
    'child',
    'write/:storyId',
    () => import('../features/editor/story-editor-screen'),
    'StoryEditorScreen',
  ),
  SavedWords: lazyScreen(
    'child',
    'write/:storyId/saved',
    () => import('../features/editor/saved-words/saved-words-screen'),
    'SavedWordsScreen',
    'sheet',
  ),

  // Reading and friends

  // Behind the PIN
};
