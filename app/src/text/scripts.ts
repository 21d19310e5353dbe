// Tells a text's language by its letters, for a child who has not found where to choose one.
import type { STORY_LANGUAGES } from './languages';

/** The first match wins, so a language comes before the one whose letters it borrows. */
const TELLTALES = {
  ur: /[ٹڈڑںے]/u,
  fa: /[پچژگکی]/u,
  ar: /\p{sc=Arabic}/u,
  he: /\p{sc=Hebrew}/u,
  uk: /[ґєії]/u,
  ru: /\p{sc=Cyrillic}/u,
  el: /\p{sc=Greek}/u,
  am: /\p{sc=Ethiopic}/u,
  hi: /\p{sc=Devanagari}/u,
  bn: /\p{sc=Bengali}/u,
  ta: /\p{sc=Tamil}/u,
  ko: /\p{sc=Hangul}/u,
  ja: /[\p{sc=Hiragana}\p{sc=Katakana}]/u,
  zh: /\p{sc=Han}/u,
} satisfies Partial<Record<keyof typeof STORY_LANGUAGES, RegExp>>;

/** Spares most keystrokes a search for each script. */
const PAST_LATIN = /[\u0370-\uffff]/;

/** Fewer may be a slip onto the wrong keyboard. */
const FEWEST_LETTERS = 6;

const count = (text: string, letters: RegExp): number => text.match(letters)?.length ?? 0;

/** Nothing for a text mostly in Latin letters, which too many languages share. */
export function languageByScript(text: string): string | undefined {
  if (!PAST_LATIN.test(text)) return undefined;
  const language = Object.entries(TELLTALES).find(([, letters]) => letters.test(text))?.[0];
  if (!language) return undefined;
  const letters = count(text, /\p{L}/gu);
  return letters >= FEWEST_LETTERS && 2 * count(text, /[a-z]/gi) < letters ? language : undefined;
}
