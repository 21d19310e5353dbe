// The helpers under the editor's page. The owl's questions are in `coach.ts`.

export const writingHelp = {
  ask: 'Ask me a question',
  hearOwl: 'Hear the owl',
  noMoreQuestions: 'That’s all my questions for this page. You know your story best!',
  spelling: 'Spelling help',
  whichWord: (typed: string): string => `Which word is “${typed}”?`,
  unknownWord: (typed: string): string => `I don’t know “${typed}”. It may be just right!`,
  use: (word: string): string => `Use ${word}`,
  hear: (word: string): string => `Hear ${word}`,
  keepMine: 'Keep mine',
  nothingTricky: 'No tricky words left! Tap any word that you’re not sure about.',
  writeFirst: 'Write some words first. Then I can help!',
  spellingIsEnglish: 'I can only help with English spelling for now.',
  keepWriting: 'Keep writing',
  language: 'My story is in',
};
