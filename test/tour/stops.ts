// The screens of the tour, and how to reach each.
import type { Page } from '@playwright/test';
import { button } from '../support/tablet';
import type { World } from './worlds';

export interface Stop {
  name: string;
  /** The address under /app/. */
  path: string;
  arrive?: (page: Page) => Promise<unknown>;
}

const tap = (name: string | RegExp) => (page: Page) => button(page, name).click();

export const signedOutStops: Stop[] = [
  { name: 'sign-in-by-email', path: 'welcome/email' },
  { name: 'welcome', path: 'welcome' },
  {
    name: 'parent-setup',
    path: 'welcome',
    async arrive(page) {
      await button(page, 'Sign in with Google').click();
      await button(page, /Continue as a new parent/).click();
      await page.waitForURL(/setup/);
    },
  },
];

export const emptyStops = (): Stop[] => [
  { name: 'my-stories', path: 'stories' },
  { name: 'friends', path: 'friends' },
  { name: 'new-story', path: 'stories/new' },
  { name: 'premium-prompt', path: 'premium' },
  { name: 'dashboard', path: 'parent' },
  { name: 'add-child', path: 'parent/add-child' },
  { name: 'subscription', path: 'parent?tab=subscription' },
  { name: 'pin', path: 'family', arrive: tap(/^Parent/) },
  { name: 'pin-reset', path: 'reset-pin' },
  { name: 'account-settings', path: 'parent/settings' },
];

export const familyStops = (world: World): Stop[] => [
  { name: 'my-stories', path: 'stories' },
  { name: 'story-editor', path: `write/${world.draftId}`, arrive: tap('Ask me a question') },
  { name: 'story-waiting', path: `write/${world.waitingId}` },
  {
    name: 'character-editor',
    path: `write/${world.draftId}/character?characterId=${world.characterId}`,
  },
  { name: 'illustrate', path: `write/${world.draftId}/illustrate/${world.pageId}` },
  { name: 'drawing', path: `write/${world.draftId}/draw/${world.pageId}` },
  { name: 'reader-cover', path: `read/${world.approvedId}` },
  { name: 'reader', path: `read/${world.sharedId}`, arrive: tap('Next') },
  {
    name: 'comments',
    path: `read/${world.sharedId}`,
    async arrive(page) {
      await page.getByText('Comments', { exact: true }).click();
      await page.getByText('pending').waitFor();
    },
  },
  { name: 'report', path: `read/${world.sharedId}`, arrive: tap('Report') },
  { name: 'explore', path: 'explore' },
  { name: 'friends', path: 'friends' },
  { name: 'friend-profile', path: `friends/${world.friendId}` },
  // From here on no child is picked.
  { name: 'profile-picker', path: 'family' },
  { name: 'dashboard', path: 'parent' },
  { name: 'friend-requests', path: 'parent?tab=friendRequests' },
  { name: 'waiting-comments', path: 'parent?tab=comments' },
  { name: 'children', path: 'parent?tab=children' },
  { name: 'subscription', path: 'parent?tab=subscription' },
  { name: 'approval-review', path: `parent/review/${world.waitingId}` },
  { name: 'child-overview', path: `parent/child/${world.child.id}` },
  { name: 'edit-child', path: `parent/edit-child/${world.child.id}` },
  { name: 'make-a-book', path: `parent/book/${world.approvedId}` },
];
