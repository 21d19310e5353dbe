// Hearing and speaking: read-aloud and dictation.

export const voice = {
  readAloud: 'Read aloud',
  stop: 'Stop',
  dictate: 'Dictate',
  listening: 'Listening…',
  speechProblems: {
    no_voice:
      'I have no voice for this language here. A grown-up can add one in the device’s settings.',
    failed: 'I lost my voice for a moment. Try again!',
  },
  dictationProblems: {
    not_allowed: 'Ask a grown-up to switch on the microphone for this app.',
    failed: 'I didn’t catch that. Tap Dictate and say it again.',
  },
};
