// The screens that a browser fetches once the first is up. They are one script, because Metro
// loads whatever two lazy scripts share before the app starts.
export { ApprovalReviewScreen as ApprovalReview } from '../features/approvals/review-screen';
export { BookExportScreen as BookExport } from '../features/book/book-export-screen';
export { CharacterEditorScreen as CharacterEditor } from '../features/character/character-editor-screen';
export {
  AddChildScreen as AddChild,
  EditChildScreen as EditChild,
} from '../features/children/child-screens';
export { DrawingScreen as Drawing } from '../features/drawing/drawing-screen';
export { SavedWordsScreen as SavedWords } from '../features/editor/saved-words/saved-words-screen';
export { StoryEditorScreen as StoryEditor } from '../features/editor/story-editor-screen';
export { ExploreScreen as Explore } from '../features/explore/explore-screen';
export { FriendProfileScreen as FriendProfile } from '../features/friends/friend-profile-screen';
export { FriendsScreen as Friends } from '../features/friends/friends-screen';
export { IllustrateScreen as Illustrate } from '../features/illustrate/illustrate-screen';
export { PictureLogScreen as PictureLog } from '../features/illustrate/picture-log-screen';
export { MyStoriesScreen as MyStories } from '../features/my-stories/my-stories-screen';
export { NewStoryScreen as NewStory } from '../features/new-story/new-story-screen';
export { ChildOverviewScreen as ChildOverview } from '../features/oversight/child-overview-screen';
export { ParentSetupScreen as ParentSetup } from '../features/parent-setup/parent-setup-screen';
export {
  StoryReaderScreen as StoryReader,
  ParentReaderScreen as ParentReader,
} from '../features/reader/story-reader-screen';
export { AccountSettingsScreen as AccountSettings } from '../features/settings/account-settings-screen';
export { PinChangeScreen as PinChange } from '../features/settings/pin-change-screen';
export { PinResetScreen as PinReset } from '../features/settings/pin-reset-screen';
export { PremiumPromptScreen as PremiumPrompt } from '../features/subscription/premium-prompt-screen';
export { EmailSignInScreen as EmailSignIn } from '../features/welcome/email-sign-in-screen';
export { DashboardScreen as ParentDashboard } from './dashboard/dashboard-screen';
