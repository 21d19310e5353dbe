// The Profile Picker, the PIN pad, and the Parent Dashboard's frame.
import { counted } from '../numbers';

export const family = {
  picker: {
    title: 'Who’s writing today?',
    hint: 'Tap your house',
    noChildren: 'Nobody lives here yet',
    parent: 'Parent',
    pinNeeded: 'PIN needed',
  },
  pin: {
    title: 'Grown-ups only',
    intro: 'Enter the parent PIN.',
    label: 'PIN',
    choose: 'Choose a 4-digit PIN',
    again: 'Type the PIN again',
    tooShort: 'Use 4 digits.',
    differs: 'The two PINs don’t match.',
    erase: 'Delete last digit',
    forgot: 'Forgot PIN?',
    wait: (seconds: number): string => `Try again in ${counted(seconds, 'second')}.`,
    locked: 'Too many wrong tries. The PIN is locked.',
    needsConnection: 'The parent area needs a connection.',
  },
  dashboard: {
    title: 'Parent Dashboard',
    settings: 'Settings',
    leave: 'Lock and leave',
    lock: 'Lock',
    tabs: {
      approvals: 'Approvals',
      friendRequests: 'Friend Requests',
      comments: 'Comments',
      children: 'Children',
      subscription: 'Subscription',
    },
  },
  switchProfile: (nickname: string): string => `${nickname}: switch profile`,
  banners: {
    offline: 'You’re offline. You can keep writing.',
    unreachable: 'We can’t reach the server. You can keep writing.',
    storage: 'This device is full, so new words may not be kept. Ask a grown-up to make some room.',
  },
  crashed: 'Oops! Something went wrong. Your stories are safe.',
};
