// Who may be on each screen, and where it is found.
import type { Routes } from '../ui/routes';

/** Anyone signed out, a new parent, the family, a picked child, or a parent past the PIN. */
export type Area = 'signedOut' | 'setup' | 'family' | 'child' | 'parent';

interface ScreenEntry {
  area: Area;
  /** The browser's address, after /app/. */
  path: string;
  /** A tab stands beside the child's rail; a sheet leaves the screen under it in view. */
  kind?: 'tab' | 'sheet';
}

export const screens: Record<keyof Routes, ScreenEntry> = {
  Welcome: { area: 'signedOut', path: 'welcome' },
  EmailSignIn: { area: 'signedOut', path: 'welcome/email' },
  ParentSetup: { area: 'setup', path: 'setup' },
  ProfilePicker: { area: 'family', path: 'family' },
  PinReset: { area: 'family', path: 'reset-pin' },

  MyStories: { area: 'child', path: 'stories', kind: 'tab' },
  NewStory: { area: 'child', path: 'stories/new' },
  StoryEditor: { area: 'child', path: 'write/:storyId' },
  CharacterEditor: { area: 'child', path: 'write/:storyId/character' },
  Illustrate: { area: 'child', path: 'write/:storyId/illustrate/:pageId', kind: 'sheet' },
  SavedWords: { area: 'child', path: 'write/:storyId/saved', kind: 'sheet' },
  Drawing: { area: 'child', path: 'write/:storyId/draw/:pageId' },
  PremiumPrompt: { area: 'child', path: 'premium', kind: 'sheet' },
  Explore: { area: 'child', path: 'explore', kind: 'tab' },
  Friends: { area: 'child', path: 'friends', kind: 'tab' },
  FriendProfile: { area: 'child', path: 'friends/:childId' },
  StoryReader: { area: 'child', path: 'read/:storyId' },

  ParentReader: { area: 'parent', path: 'parent/read/:storyId' },
  BookExport: { area: 'parent', path: 'parent/book/:storyId' },
  ParentDashboard: { area: 'parent', path: 'parent' },
  AccountSettings: { area: 'parent', path: 'parent/settings' },
  PinChange: { area: 'parent', path: 'parent/settings/pin' },
  ApprovalReview: { area: 'parent', path: 'parent/review/:storyId' },
  ChildOverview: { area: 'parent', path: 'parent/child/:childId' },
  PictureLog: { area: 'parent', path: 'parent/pictures/:storyId' },
  AddChild: { area: 'parent', path: 'parent/add-child' },
  EditChild: { area: 'parent', path: 'parent/edit-child/:childId' },
};

export const screenNames = Object.keys(screens) as (keyof Routes)[];
