// Written by `npm run api` from the server. Do not edit.
import * as z from 'zod';

// The web app's content policy forbids the eval that zod would try.
z.config({ jitless: true });

export const DisplayName = z.string().min(1).max(40);

export const AccountChange = z.object({
  displayName: DisplayName.nullable().optional(),
  noticesByMail: z.boolean().nullable().optional(),
});

export const PushToken = z
  .string()
  .min(1)
  .max(200)
  .regex(/^Expo(nent)?PushToken\[.+\]$/u);

export const PushEnrolment = z.object({ token: PushToken });

export const Pin = z
  .string()
  .min(4)
  .max(4)
  .regex(/^[0-9]+$/u);

export const ParentSetup = z.object({ consent: z.boolean(), displayName: DisplayName, pin: Pin });

export const ProviderToken = z.string().min(1).max(8192);

export const AppleAccountNotification = z.object({ payload: ProviderToken });

export const ProviderAnswer = z.object({
  code: ProviderToken.nullable().optional(),
  id_token: ProviderToken.nullable().optional(),
  state: z.string(),
});

export const BrowserFinish = z.object({ code: z.string(), verifier: z.string() });

export const Provider = z.enum(['apple', 'google', 'email']);

export const ReturnUrl = z.string().min(1).max(2000);

export const BrowserStart = z.object({ provider: Provider, returnUrl: ReturnUrl });

export const DeviceName = z.string().min(1).max(100);

export const SignInRequest = z.object({
  authorizationCode: ProviderToken.nullable().optional(),
  deviceName: DeviceName.nullable().optional(),
  idToken: ProviderToken,
  provider: Provider,
});

export const EmailAddress = z
  .string()
  .min(3)
  .max(254)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/u);

export const EmailCodeRequest = z.object({ email: EmailAddress });

export const MailedCode = z
  .string()
  .min(6)
  .max(6)
  .regex(/^[0-9]+$/u);

export const EmailSignIn = z.object({
  code: MailedCode,
  deviceName: DeviceName.nullable().optional(),
  email: EmailAddress,
});

export const NewBlock = z.object({ childId: z.string() });

export const Color = z
  .string()
  .min(7)
  .max(7)
  .regex(/^#[0-9A-Fa-f]{6}$/u);

export const AvatarKind = z
  .string()
  .min(1)
  .max(20)
  .regex(/^[a-z_]+$/u);

export const BirthYear = z.int().min(2000).max(2100);

export const Handle = z
  .string()
  .min(3)
  .max(15)
  .regex(/^[a-z0-9_]+$/u);

export const Nickname = z.string().min(2).max(20);

export const FriendRequestRule = z.enum(['open', 'ask_first', 'closed']);

export const Switches = z.object({
  commentsOn: z.boolean().nullable().optional(),
  exploreOn: z.boolean().nullable().optional(),
  friendRequests: FriendRequestRule.nullable().optional(),
  picturesOn: z.boolean().nullable().optional(),
});

export const NewChild = z.object({
  avatarColor: Color,
  avatarKind: AvatarKind.nullable().optional(),
  birthYear: BirthYear,
  handle: Handle,
  id: z.string().nullable().optional(),
  nickname: Nickname,
  switches: Switches.nullable().optional(),
});

export const ChildChange = z.object({
  avatarColor: Color.nullable().optional(),
  avatarKind: AvatarKind.nullable().optional(),
  birthYear: BirthYear.nullable().optional(),
  handle: Handle.nullable().optional(),
  nickname: Nickname.nullable().optional(),
  switches: Switches.nullable().optional(),
});

export const Decision = z.enum(['approve', 'decline']);

export const ParentDecision = z.object({ decision: Decision });

export const FriendHandle = z.object({ handle: Handle });

export const ReportReason = z.enum(['unkind', 'scary', 'private', 'other']);

export const ReportTarget = z.enum(['story', 'comment', 'profile', 'picture']);

export const NewReport = z.object({
  reason: ReportReason,
  targetId: z.string(),
  targetType: ReportTarget,
});

export const CommentDecisions = z.object({ decision: Decision, ids: z.array(z.string()).max(200) });

export const PinEntry = z.object({ pin: Pin });

export const PinReset = z.object({ code: MailedCode, pin: Pin });

export const CommentText = z.string().min(1).max(200);

export const NewComment = z.object({ id: z.string(), text: CommentText });

export const DeclineNote = z.string().min(0).max(200);

export const Visibility = z.enum(['family', 'friends', 'everyone']);

export const StoryDecision = z.object({
  decision: Decision,
  note: DeclineNote.nullable().optional(),
  submissionId: z.string(),
  visibility: Visibility.nullable().optional(),
});

export const PictureStyle = z.enum(['storybook', 'watercolour', 'cartoon']);

export const NewIllustration = z.object({
  id: z.string(),
  pageId: z.string(),
  style: PictureStyle,
});

export const SubmitRequest = z.object({ requestId: z.string() });

export const CellChange = z.object({ now: z.unknown().optional(), was: z.unknown().optional() });

export const KnownCopy = z.object({ epoch: z.string(), version: z.int().min(0) });

export const SyncRequest = z.object({
  batchId: z.string(),
  changes: z.record(z.string(), CellChange),
  create: z.boolean().nullable().optional(),
  known: KnownCopy.nullable().optional(),
  reopen: z.string().nullable().optional(),
  rescue: z.record(z.string(), z.unknown()).optional(),
});

export const TakeBackRequest = z.object({ submissionId: z.string() });

export const AudienceChange = z.object({ visibility: Visibility });

export const AppStoreNotification = z.object({ signedPayload: z.string() });

export const PubSubMessage = z.object({ data: z.string() });

export const PlayNotification = z.object({ message: PubSubMessage });

export const StoreReceipt = z.string().min(1).max(16384);

export const StoreName = z.enum(['apple', 'google']);

export const ReceiptDelivery = z.object({ receipt: StoreReceipt, store: StoreName });

export const CharacterAge = z.int().min(0).max(999);

export const Emotion = z.enum(['happy', 'sad', 'brave', 'scared', 'angry', 'curious', 'silly']);

export const LookPart = z
  .string()
  .min(1)
  .max(20)
  .regex(/^[a-z_]+$/u);

export const Look = z.object({
  extras: z.array(LookPart).max(4).optional(),
  hair: LookPart.optional(),
  hairColor: LookPart.optional(),
  kind: LookPart.optional(),
  outfit: LookPart.optional(),
  skin: LookPart.optional(),
});

export const CharacterName = z.string().min(1).max(20);

export const CharacterTrait = z.string().min(0).max(60);

export const Character = z.object({
  age: CharacterAge,
  emotion: Emotion,
  look: Look.optional(),
  name: CharacterName,
  trait: CharacterTrait.optional(),
});
