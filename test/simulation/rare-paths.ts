// What a batch of runs must meet at least once to be worth anything.
export const RARE_PATHS = [
  'request lost',
  'reply lost',
  'reply too late',
  'requests reordered',
  'server error',
  'batch repeated',
  'finish repeated',
  'comment repeated',
  'comment refused',
  'killed with unsent work',
  'storage warning',
  'signed out by a 401',
  'server restarted',
  'unseen words overwritten',
  'edit reached a closed story',
  'no room in the story',
  'approved story reopened',
  'story declined',
  'story taken back',
  'stale decision',
  'edit reached a deleted story',
  'deleted story kept as new',
  'saved words put back',
] as const;

export type RarePath = (typeof RARE_PATHS)[number];
export type Reach = (path: RarePath) => void;
