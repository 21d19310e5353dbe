// Every screen and what it is opened with. Features meet here instead of importing each other.
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type DashboardTab =
  'approvals' | 'friendRequests' | 'comments' | 'children' | 'subscription';

export type Routes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  ParentSetup: undefined;
  ProfilePicker: undefined;
  PinReset: undefined;

  MyStories: undefined;
  Explore: undefined;
  Friends: undefined;
  FriendProfile: { childId: string };
  NewStory: undefined;
  StoryEditor: { storyId: string };
  CharacterEditor: { storyId: string; characterId?: string };
  Illustrate: { storyId: string; pageId: string };
  Drawing: { storyId: string; pageId: string };
  SavedWords: { storyId: string };
  StoryReader: { storyId: string };
  PremiumPrompt: undefined;

  // Opening any of these shows the PIN pad first.
  ParentDashboard: { tab?: DashboardTab } | undefined;
  ApprovalReview: { storyId: string };
  AddChild: { lostId: string } | undefined;
  EditChild: { childId: string };
  ChildOverview: { childId: string };
  ParentReader: { storyId: string };
  PictureLog: { storyId: string };
  BookExport: { storyId: string };
  AccountSettings: undefined;
  PinChange: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** `useNavigation`, knowing the routes above. */
export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
