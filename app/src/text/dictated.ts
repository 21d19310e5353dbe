// Joins dictated words to what is already written.

const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}。、！？]$/u;

export function withWords(written: string, words: string): string {
  const needsSpace = /\S$/.test(written) && !UNSPACED_SCRIPT.test(written);
  return `${written}${needsSpace ? ' ' : ''}${words.trim()}`;
}
