// Numbers as people type them and as they read them.

const DIGIT = /\p{Nd}/u;

/** Unicode keeps each script's ten digits in a row, zero first, so the place gives the value. */
function valueOfDigit(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let first = code;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first -= 1;
  return (code - first) % 10;
}

/** Rewrites the digits of every script as 0-9, and leaves the rest alone. */
export function asciiDigits(typed: string): string {
  return typed.replace(/\p{Nd}/gu, (digit) => String(valueOfDigit(digit)));
}

/** The whole number that was typed, in any script's digits; NaN if it is anything else. */
export function parseWholeNumber(typed: string): number {
  const digits = asciiDigits(typed).trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

export function formatNumber(value: number): string {
  return value < 1000 ? String(value) : value.toLocaleString('en');
}

/** "1 page", "3 pages"; `many` is for a plural that is more than an added s. */
export function counted(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}
