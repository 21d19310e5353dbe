// What a book's file is called.
import { t } from '../../text/t';
import type { BookStory } from './book';

/** At up to four bytes a letter, this and an ending fit the 255 bytes that file systems allow. */
const MOST_LETTERS = 60;

/** Letters and digits of any script, and single spaces. The byline rules out names such as "CON". */
export function fileNameOf({ title, author }: BookStory): string {
  const name = `${title} ${t.common.by(author.nickname)}`.normalize('NFC');
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu) ?? [];
  return [...words.join(' ')].slice(0, MOST_LETTERS).join('').trim();
}
