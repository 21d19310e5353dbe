// The Children tab, and adding or editing a child.

export const children = {
  add: 'Add Child',
  edit: 'Edit Child',
  count: (used: number, most: number): string => `${used} of ${most} child profiles`,
  none: 'No children yet',
  noneHint: 'Each child gets a house, a shelf and stories of their own.',
  lost: {
    title: 'A profile is missing',
    message: (title: string): string =>
      `Our server had to go back to a copy from before it was made. Its stories, such as “${title}”, are safe on this tablet, but their painted pictures are gone.`,
    bringBack: 'Bring the profile back',
  },
  summary: (handle: string, birthYear: number): string => `@${handle} · born ${birthYear}`,
  editShort: 'Edit',
  editChild: (nickname: string): string => `Edit ${nickname}`,
  overview: 'Stories and friends',
  overviewOf: (nickname: string): string => `Stories and friends of ${nickname}`,
  profile: 'Profile',
  nickname: 'Nickname',
  nicknameHint: 'Others see it, so no surname.',
  birthYear: 'Birth year',
  birthYearHint: 'Only you see it.',
  invalidBirthYear: (example: number): string => `Type a year such as ${example}.`,
  handle: 'Handle',
  handleHint: 'Friends type it to find your child. A made-up one is safest.',
  invalidHandle: (least: number, most: number): string =>
    `Use ${least} to ${most} letters (a–z), digits or underscores.`,
  suggest: 'Suggest another',
  colour: 'Avatar colour',
  colours: {
    pink: 'Pink',
    blue: 'Blue',
    yellow: 'Yellow',
    green: 'Green',
    purple: 'Purple',
    orange: 'Orange',
  },
  animal: 'Animal',
  animals: {
    rabbit: 'Rabbit',
    bear: 'Bear',
    cat: 'Cat',
    fox: 'Fox',
    dog: 'Dog',
    panda: 'Panda',
    lion: 'Lion',
    frog: 'Frog',
    unicorn: 'Unicorn',
    dragon: 'Dragon',
    monkey: 'Monkey',
    penguin: 'Penguin',
  },
  safety: 'Friends and safety',
  promise:
    'No comment reaches your child’s stories until you have said yes to its writer or its words. Friend requests can reach your child, and so can others’ stories and their comments, once filtered and approved by their parents. You can switch each off here.',
  requests: 'Friend requests',
  requestChoices: {
    open: {
      label: 'Allowed',
      description: 'Your child can accept. You are told, and can say no.',
    },
    ask_first: {
      label: 'Ask me first',
      description: 'Your child sees a request only after your OK.',
    },
    closed: { label: 'No requests', description: 'Nobody can find your child’s handle.' },
  },
  switches: {
    commentsOn: { label: 'Comments', description: 'Read and write comments on stories.' },
    exploreOn: {
      label: 'Explore',
      description: 'Read stories that other families share with everyone.',
    },
    picturesOn: {
      label: 'Painted pictures',
      description: 'Have a page’s picture painted from its words.',
    },
  },
  added: (nickname: string): string => `${nickname}’s house is ready.`,
  saved: 'Saved.',
  remove: 'Delete profile',
  removeTitle: (nickname: string): string => `Delete ${nickname}’s profile?`,
  removeWarning:
    'Their stories, pictures, friendships, likes and comments go too. This can’t be undone.',
  removeConfirm: 'Delete',
  removed: (nickname: string): string => `${nickname}’s profile is deleted.`,
};
