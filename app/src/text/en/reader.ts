// The Story Reader, and the closing page that a printed book has too.

const picturesOn = (pages: number[]): string =>
  pages.length === 1
    ? `the picture on page ${pages[0]}`
    : `the pictures on pages ${pages.slice(0, -1).join(', ')} and ${pages.at(-1)}`;

export const reader = {
  book: 'The book',
  previous: 'Previous',
  next: 'Next',
  readToMe: 'Read to me',
  pause: 'Pause reading',
  readAgain: 'Read again',
  cover: 'Cover',
  place: (page: number, pages: number): string => `${page} of ${pages}`,
  page: (page: number): string => `Page ${page}`,
  picture: (page: number): string => `Picture for page ${page}`,
  moreWords: 'More words',
  edit: 'Edit',
  makeBook: 'Make a book',
  gone: 'This story isn’t here any more',
  goneHint: 'Go back and pick another one.',
  theEnd: 'The End',
  whoMadeThis: 'Who made this',
  starring: 'Starring',
  writtenBy: (nickname: string): string => `${nickname} wrote every word.`,
  drawnBy: (nickname: string, pages: number[]): string => `${nickname} drew ${picturesOn(pages)}.`,
  generated: (pages: number[], usedAi: boolean): string =>
    `A computer generated ${picturesOn(pages)} from the story’s words${usedAi ? ', using AI' : ''}.`,
  look: {
    open: 'My page',
    size: 'Letter size',
    sizes: { usual: 'Usual', big: 'Big', huge: 'Huge' },
    spacing: 'Spacing',
    spacings: { usual: 'Snug', roomy: 'Roomy' },
    tint: 'Page colour',
    tints: {
      paper: 'White',
      cream: 'Cream',
      sky: 'Blue',
      mint: 'Green',
      blush: 'Pink',
      lilac: 'Purple',
    },
    sizeSample: 'Aa',
    spacingSample: 'abc',
  },
};
