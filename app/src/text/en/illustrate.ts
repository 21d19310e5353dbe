// The Illustrate sheet, and the parent's list of what was sent to be painted.

export const illustrate = {
  title: (page: number): string => `Illustrate page ${page}`,

  prompt: 'What we’ll paint',
  readingPage: 'Reading your page…',
  emptyPage: 'This page has no words yet.',
  feeling: (emotion: string, name: string): string => `${emotion} ${name}`,
  genre: (genre: string): string => `${genre} story`,
  keptPrivate: 'Your name and private details stay secret from the painter.',
  parts: { who: 'Who', where: 'Where', what: 'What' },
  missing: (part: string): string => `${part}?`,
  questions: {
    who: 'Who is on this page?',
    where: 'Where does it happen?',
    what: 'What else can you see there?',
  },
  addWords: 'Add words',

  pickStyle: 'Pick a style',
  examples: 'These are examples',
  styles: { storybook: 'Storybook', watercolour: 'Watercolour', cartoon: 'Cartoon' },

  counter: (used: number, most: number): string => `${used} of ${most} used`,
  potRule: 'Each picture uses one pot, even if you discard it.',
  generate: 'Generate',
  potsEmpty: 'Every paint pot is empty. You can still use a picture again, or draw your own!',
  offline: 'Painting needs the internet. You can keep writing!',

  painting: 'Painting your picture…',
  noNeedToWait: 'You don’t have to wait. We’ll tell you when it’s ready.',
  keepWriting: 'Keep writing',
  failures: {
    error: "Couldn't paint that picture, try again.",
    unsafe: "Let's try a different idea",
  },
  readyFor: (page: number): string => `Your picture for page ${page} is ready!`,
  newPicture: 'Your new picture',
  sources: { ai: 'Painted by AI', art: 'Made from our art box' },
  attach: 'Attach to page',
  discard: 'Discard',
  discardTitle: 'Discard this picture?',
  discardMessage: 'It will be gone for good, and its paint pot stays empty.',
  earlier: 'Your pictures so far',
  earlierHint: 'Tap one to use it here. It takes no paint.',
  useAgain: (number: number): string => `Use picture ${number} on this page`,

  log: {
    title: 'Words sent for pictures',
    intro:
      'Exactly what the painter was told for each picture, newest first. Your family’s nicknames and handles, and any contact details, were taken out first.',
    none: 'No pictures yet',
    noneMessage: 'Nothing from this story has been sent to be painted.',
    notSent: 'Nothing was sent: the page had a word that is not allowed in pictures.',
    sources: { ai: 'AI picture', art: 'Bundled art' },
    outcomes: {
      generating: 'Being painted',
      ready: 'Painted',
      discarded: 'Discarded',
      failed: 'Failed',
      unsafe: 'Refused as unsuitable',
    },
  },
};
