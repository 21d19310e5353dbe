// Has the browser keep the whole app, so that it opens with no connection.
export function keepAppOffline(): void {
  // Metro's development server has no worker, and browsers allow none over plain HTTP.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // A private window may refuse. The app then works as before, until it is reloaded offline.
  navigator.serviceWorker.register('/sw.js').catch(() => {});
}
