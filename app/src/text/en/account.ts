// The parent's settings, and changing or resetting the PIN.

const providers = { apple: 'Apple', google: 'Google', email: 'a code by e-mail' };
type Provider = keyof typeof providers;

export const account = {
  title: 'Settings',
  providerUnreachable: (provider: Provider): string =>
    `We can’t reach ${providers[provider]} just now. Please try again.`,
  pages: { privacy: 'Privacy', terms: 'Terms', support: 'Support' },
  you: {
    title: 'You',
    signedIn: (provider: Provider, email: string | null): string =>
      `You sign in with ${providers[provider]}${email ? `, as ${email}` : ''}.`,
    name: 'Your name',
    saved: 'Your name is saved.',
  },
  notices: {
    title: 'When something is waiting',
    intro:
      'One message covers all waiting stories, friend requests and comments. It never holds your child’s name or words.',
    mail: 'Send me an e-mail',
    push: 'Notify this device',
    pushHint: 'Best on your own phone, not your child’s tablet.',
    pushChannel: 'Waiting for you',
    pushDenied: 'Allow notifications for this app in the device’s settings, then try again.',
  },
  devices: {
    title: 'Signed-in devices',
    unnamed: 'Device',
    thisDevice: 'This device',
    lastUsed: (when: string): string => `Last used ${when}`,
    signOut: 'Sign out',
    signOutOf: (name: string): string => `Sign out ${name}`,
    question: (name: string): string => `Sign out ${name}?`,
    here: 'this device',
    afterwards: 'Your children can use it again once you sign back in. No story is lost.',
    unsent:
      'Some of your children’s work hasn’t reached the server yet. It stays on this device only, and is sent when you sign in here again.',
  },
  data: {
    title: 'Your family’s data',
    intro:
      'One zip file holds every story as a page you can read, its pictures, and everything else we store.',
    download: 'Download everything',
    delete: 'Delete account',
    question: 'Delete your account?',
    warning:
      'Every child’s profile, stories and pictures are deleted for good. This does not cancel a subscription: cancel it in the App Store or Google Play, or billing goes on.',
    confirm: 'Delete everything',
    deleted: 'Your account has been deleted.',
  },
  pin: {
    change: 'Change PIN',
    reset: 'Reset your PIN',
    save: 'Save new PIN',
    saved: 'Your new PIN is saved.',
    steps: { signIn: 'Sign in again', code: 'Get a code by e-mail', choose: 'Choose a new PIN' },
    why: 'So that only you can do this, not someone holding the tablet.',
    signInWith: (provider: Provider): string => `Sign in with ${providers[provider]}`,
    codeGoesTo: (hint: string): string => `The code goes to ${hint}, and works for 10 minutes.`,
    noEmail: 'This account has no e-mail address to send a code to. Please contact support.',
  },
};
