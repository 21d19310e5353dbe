// What a parent reads about their children's friends, comments and stories.
import { counted } from '../numbers';

export const oversight = {
  requests: {
    none: 'No friend requests',
    noneHint:
      'A request that your child sends goes nowhere until you approve it. Those that they receive show here too.',
    sent: (child: string, other: string): string => `${child} wants to be friends with ${other}`,
    received: (child: string, other: string): string => `${other} asked ${child} to be friends`,
    accepted: (child: string, other: string): string => `${child} accepted ${other}’s request`,
    hint: 'Say yes to children you know. Friends read each other’s approved stories, and their comments then need only their own parent’s OK.',
  },
  comments: {
    none: 'No comments are waiting',
    noneHint:
      'You read each comment that your children write, and each from someone you haven’t said yes to.',
    waiting: (count: number): string => `${counted(count, 'comment')} to read`,
    approveAll: (count: number): string => `Approve all ${count}`,
    skipped: (count: number): string => `${counted(count, 'comment')} could no longer be approved.`,
    on: (owner: string, title: string | null): string =>
      title === null ? `On a story by ${owner}` : `On “${title}” by ${owner}`,
    noneYet: 'No comments yet',
  },
  child: {
    sections: { stories: 'Stories', friends: 'Friends', comments: 'Comments' },
    show: 'Show',
    noStories: 'No stories yet',
    noFriends: 'No friends yet',
    since: (date: string): string => `friends since ${date}`,
    notOked: 'You haven’t said yes yet, so their comments come to you first.',
    blockedByChild: 'Blocked by your child',
    blockedByParent: 'Blocked by you',
  },
  story: {
    read: 'Read',
    more: 'More',
    held: 'Waiting for a moderator',
    hidden: 'Hidden from other families',
    unshare: 'Unshare',
    unshared: 'Only your family can read it now.',
    delete: 'Delete story',
    deleteQuestion: (title: string): string => `Delete “${title}”?`,
    deleteHint: 'Its pages, pictures, likes and comments go for good, on every device.',
    savedWords: 'Saved words',
    savedWordsHint:
      'Writing that was set aside when two devices changed the same page. Your child can put it back in the editor.',
  },
};
