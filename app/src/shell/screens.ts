// The screen behind each route.
import { MyStoriesScreen } from '../features/my-stories/my-stories-screen';
import { ProfilePickerScreen } from '../features/profile-picker/profile-picker-screen';
import { WelcomeScreen } from '../features/welcome/welcome-screen';
import type { Routes, ScreenProps } from '../ui/routes';
import { lazyScreen, type ScreenEntry } from './screen-entry';

const screens: { [Name in keyof Routes]?: ScreenEntry<ScreenProps<Name>> } = {
  // Signing in
  Welcome: { area: 'signedOut', path: 'welcome', component: WelcomeScreen },
  EmailSignIn: lazyScreen(
    'signedOut',
    'welcome/email',
    () => import('../features/welcome/email-sign-in-screen'),
    'EmailSignInScreen',
  ),
  ParentSetup: lazyScreen(
    'setup',
    'setup',
    () => import('../features/parent-setup/parent-setup-screen'),
    'ParentSetupScreen',
  ),
  ProfilePicker: { area: 'family', path: 'family', component: ProfilePickerScreen },
  PinReset: lazyScreen(
    'family',
    'reset-pin',
    () => import('../features/settings/pin-reset-screen'),
    'PinResetScreen',
  ),

  // Writing
  MyStories: { area: 'child', path: 'stories', component: MyStoriesScreen, kind: 'tab' },
  NewStory: lazyScreen(
    'child',
    'stories/new',
    () => import('../features/new-story/new-story-screen'),
    'NewStoryScreen',
  ),
  StoryEditor: lazyScreen(
    'child',
    'write/:storyId',
    () => import('../features/editor/story-editor-screen'),
    'StoryEditorScreen',
  ),
  CharacterEditor: lazyScreen(
    'child',
    'write/:storyId/character',
    () => import('../features/character/character-editor-screen'),
    'CharacterEditorScreen',
  ),
  Illustrate: lazyScreen(
    'child',
    'write/:storyId/illustrate/:pageId',
    () => import('../features/illustrate/illustrate-screen'),
    'IllustrateScreen',
    'sheet',
  ),
  SavedWords: lazyScreen(
    'child',
    'write/:storyId/saved',
    () => import('../features/editor/saved-words/saved-words-screen'),
    'SavedWordsScreen',
    'sheet',
  ),
  Drawing: lazyScreen(
    'child',
    'write/:storyId/draw/:pageId',
    () => import('../features/drawing/drawing-screen'),
    'DrawingScreen',
  ),
  PremiumPrompt: lazyScreen(
    'child',
    'premium/:reason',
    () => import('../features/subscription/premium-prompt-screen'),
    'PremiumPromptScreen',
    'sheet',
  ),

  // Reading and friends
  Explore: lazyScreen(
    'child',
    'explore',
    () => import('../features/explore/explore-screen'),
    'ExploreScreen',
    'tab',
  ),
  Friends: lazyScreen(
    'child',
    'friends',
    () => import('../features/friends/friends-screen'),
    'FriendsScreen',
    'tab',
  ),
  FriendProfile: lazyScreen(
    'child',
    'friends/:childId',
    () => import('../features/friends/friend-profile-screen'),
    'FriendProfileScreen',
  ),
  StoryReader: lazyScreen(
    'child',
    'read/:storyId',
    () => import('../features/reader/story-reader-screen'),
    'StoryReaderScreen',
  ),

  // Behind the PIN
  ParentReader: lazyScreen(
    'parent',
    'parent/read/:storyId',
    () => import('../features/reader/story-reader-screen'),
    'ParentReaderScreen',
  ),
  BookExport: lazyScreen(
    'parent',
    'parent/book/:storyId',
    () => import('../features/book/book-export-screen'),
    'BookExportScreen',
  ),
  ParentDashboard: lazyScreen(
    'parent',
    'parent',
    () => import('./dashboard/dashboard-screen'),
    'DashboardScreen',
  ),
  AccountSettings: lazyScreen(
    'parent',
    'parent/settings',
    () => import('../features/settings/account-settings-screen'),
    'AccountSettingsScreen',
  ),
  PinChange: lazyScreen(
    'parent',
    'parent/settings/pin',
    () => import('../features/settings/pin-change-screen'),
    'PinChangeScreen',
  ),
  ApprovalReview: lazyScreen(
    'parent',
    'parent/review/:storyId',
    () => import('../features/approvals/review-screen'),
    'ApprovalReviewScreen',
  ),
  ChildOverview: lazyScreen(
    'parent',
    'parent/child/:childId',
    () => import('../features/oversight/child-overview-screen'),
    'ChildOverviewScreen',
  ),
  PictureLog: lazyScreen(
    'parent',
    'parent/pictures/:storyId',
    () => import('../features/illustrate/picture-log-screen'),
    'PictureLogScreen',
  ),
  AddChild: lazyScreen(
    'parent',
    'parent/add-child',
    () => import('../features/children/child-screens'),
    'AddChildScreen',
  ),
  EditChild: lazyScreen(
    'parent',
    'parent/edit-child/:childId',
    () => import('../features/children/child-screens'),
    'EditChildScreen',
  ),
};

export const entries = Object.entries(screens) as [keyof Routes, ScreenEntry<object>][];

export const entryOf = (name: string): ScreenEntry<never> =>
  screens[name as keyof Routes] as ScreenEntry<never>;
