// How one child likes a page to look, and what that makes of the text's measurements.
import { primaryLanguage } from './languages';

export const TEXT_SIZES = { usual: 1, big: 1.2, huge: 1.45 };
export const SPACINGS = { usual: { line: 1, letter: 0 }, roomy: { line: 1.25, letter: 0.08 } };
export const PAGE_TINTS = ['paper', 'cream', 'sky', 'mint', 'blush', 'lilac'] as const;

export interface ReadingPreferences {
  size: keyof typeof TEXT_SIZES;
  spacing: keyof typeof SPACINGS;
  tint: (typeof PAGE_TINTS)[number];
}

export const USUAL_READING: ReadingPreferences = { size: 'usual', spacing: 'usual', tint: 'paper' };

/** Their letters join up, so space between them would break the words apart. */
const JOINED_SCRIPTS = new Set(['ar', 'bn', 'fa', 'hi', 'ur']);

interface Metrics {
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

export function preferredMetrics(
  { fontSize = 0, lineHeight = 0 }: Partial<Metrics>,
  { size, spacing }: ReadingPreferences,
  language: string,
): Metrics {
  const scale = TEXT_SIZES[size];
  const { line, letter } = SPACINGS[spacing];
  return {
    fontSize: Math.round(fontSize * scale),
    lineHeight: Math.round(lineHeight * scale * line),
    letterSpacing: JOINED_SCRIPTS.has(primaryLanguage(language)) ? 0 : fontSize * scale * letter,
  };
}
