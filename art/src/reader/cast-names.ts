// Finds where a page names its story's characters, in any script.
import { lookUp } from './lexicon';
import { isRealWord } from './respell';

interface NameMention {
  start: number;
  end: number;
  castIndex: number;
}

/** A letter of a script that spaces its words, as Thai, Burmese, Khmer and East Asian ones do not. */
const SPACED_LETTER = /(?=[\p{L}\p{N}])[^\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\ud7af]/u;

const literally = (text: string): string => text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');

/** The whole name first, then each part that can stand for it: "Whiskers" for "Captain Whiskers". */
function formsOf(name: string): string[] {
  const parts = name.trim().split(/\s+/).filter(Boolean);
  const telling = parts.filter((part) => part.length > 3 && !lookUp(part.toLowerCase()));
  const whole = parts.length > 0 ? [parts.map(literally).join('\\s+')] : [];
  return [...whole, ...(parts.length > 1 ? telling.map(literally) : [])];
}

/** In page order, and never overlapping: the longer of two names wins. */
export function findCastNames(page: string, names: readonly string[]): NameMention[] {
  const forms = names
    .flatMap((name, castIndex) => formsOf(name).map((form) => ({ form, castIndex })))
    .sort((a, b) => b.form.length - a.form.length);
  const mentions: NameMention[] = [];
  for (const { form, castIndex } of forms) {
    const found = [
      ...page.matchAll(new RegExp(`${form.normalize('NFC')}|${form.normalize('NFD')}`, 'giu')),
    ];
    const isEverCapital = found.some(([text]) => text !== text.toLowerCase());
    for (const { 0: text, index: start } of found) {
      const end = start + text.length;
      const isInsideWord =
        SPACED_LETTER.test(page.charAt(start - 1)) ||
        SPACED_LETTER.test(
          page
            .slice(end, end + 2)
            .replace(/^s\b/, '')
            .charAt(0),
        );
      // In "Will will win", only the first is Will.
      const isPlainWord = isEverCapital && text === text.toLowerCase() && isRealWord(text);
      const isTaken = mentions.some((other) => other.start < end && other.end > start);
      if (!isInsideWord && !isPlainWord && !isTaken) mentions.push({ start, end, castIndex });
    }
  }
  return mentions.sort((a, b) => a.start - b.start);
}
