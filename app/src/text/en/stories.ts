// My Stories and New Story.

const genres = {
  fairy_tale: 'A fairy tale',
  adventure: 'An adventure',
  mystery: 'A mystery',
  space: 'A space story',
  animals: 'An animal story',
  funny: 'A funny story',
};

const themes = {
  friendship: 'about friends',
  courage: 'about being brave',
  magic: 'full of magic',
  nature: 'out in the wild',
  family: 'about a family',
  discovery: 'with something to discover',
};

export const stories = {
  newStory: 'New Story',
  empty: 'Start your first tale!',
  begin: 'Let’s begin',
  more: (title: string): string => `More about ${title}`,
  read: 'Read',
  edit: 'Edit',
  makeBook: 'Make a book',
  remove: 'Delete',
  removeTitle: (title: string): string => `Delete “${title}”?`,
  removeWarning: 'Its words and pictures will be gone for ever.',
  removeConfirm: 'Yes, delete it',
  keep: 'Keep it',
  removed: 'The story is deleted.',
  waitingStays: 'A story that is waiting for your grown-up can’t be deleted.',
  noteFrom: (parent: string | null | undefined): string => `${parent ?? 'Your grown-up'} says`,
  emptyNote: 'Have another look, then send it again.',
  workOnIt: 'Work on my story',
  approved: (title: string): string => `Hooray! “${title}” is approved!`,
  pickGenre: 'Pick a genre',
  pickTheme: 'Pick a theme',
  title: 'Title',
  titleExample: 'What is it called?',
  titleNeeded: 'Give your story a title. You can change it later.',
  cheer: (genre: keyof typeof genres, theme: keyof typeof themes): string =>
    `${genres[genre]} ${themes[theme]}! Let’s go.`,
  start: 'Start writing',
};
