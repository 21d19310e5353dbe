// Whether the tab is in front. Safari closes or reloads one without a visibility change.
export function watchPresence(onChange: (inFront: boolean) => void): () => void {
  const watching = new AbortController();
  const options = { signal: watching.signal };
  document.addEventListener('visibilitychange', () => onChange(!document.hidden), options);
  window.addEventListener('pagehide', () => onChange(false), options);
  return () => watching.abort();
}
