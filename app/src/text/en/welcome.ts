// Signing in, and setting up a new account.

export const welcome = {
  name: ['Children', 'Storytelling'],
  motto: 'Write it. Paint it. Share it safely.',
  invitation: 'Grown-ups, sign in to begin',
  providers: { apple: 'Sign in with Apple', google: 'Sign in with Google' },
  emailInstead: 'Use e-mail instead',
  unreachable: 'We can’t reach the server. Check your connection, then try again.',
  promises: {
    approval: 'A parent approves every story',
    noAds: 'No advertising',
    profiles: 'Up to 5 child profiles',
  },
  email: {
    title: 'Sign in with e-mail',
    intro: 'We’ll send you a code. There is no password to remember.',
    address: 'E-mail address',
    invalidAddress: 'Type an address like name@example.com.',
    send: 'Send me a code',
    checkInbox: 'Check your inbox',
    sentTo: (address: string): string => `We sent a code to ${address}. It works for 10 minutes.`,
    code: 'Code',
    invalidCode: 'Type the code from the e-mail.',
    signIn: 'Sign in',
    sendAgain: 'Send a new code',
    sentAgain: 'A new code is on its way.',
  },
  setup: {
    title: 'Parent Setup',
    greeting: 'Welcome! Two short steps: first you, then your first young author.',
    aboutYou: 'About you',
    name: 'Your name',
    nameHint: 'What your children call you. They see it on your notes.',
    pinHint:
      'The PIN keeps approvals, settings and purchases for grown-ups. Pick one that your children won’t guess.',
    noticeTitle: 'Before you start',
    storedTitle: 'What we store',
    stored:
      'Your name and e-mail address. For each child: a nickname, handle, birth year, friends, and what they write and draw. You can download or delete all of it at any time.',
    seenTitle: 'Who sees it',
    seen: 'Other children read a story only after you approve it, with a nickname and an avatar beside it. Our moderators see what is reported or flagged. There is no advertising or tracking.',
    paintedTitle: 'Who paints the pictures',
    painted: (outsidePainter: string | null): string =>
      `When a child asks for a picture, that page’s words and characters go to ${outsidePainter ? `${outsidePainter}, an outside AI service` : 'a painter on our own servers'}, without your children’s nicknames, handles or any contact details. You can switch this off for each child.`,
    consent: 'I am the parent or guardian, and I agree',
    consentNeeded: 'Tick this to go on.',
    submit: 'Continue',
    signOut: 'Sign out',
  },
};
