// What the app says about work that is waiting to be sent.

export const sync = {
  delayed: 'The server is being slow. It’s safe here, and we’ll keep trying.',
  queued: {
    finish: 'You’re offline. We’ll send your story when you’re connected again.',
    like: 'You’re offline. We’ll send your heart when you’re connected again.',
    comment: 'You’re offline. We’ll send your comment when you’re connected again.',
    report: 'You’re offline. We’ll send your report when you’re connected again.',
  },
};
