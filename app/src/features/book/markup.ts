// XML in which every text stays text, and each file waits for its format to give it an address.
import { htmlEscape } from 'escape-goat';

export interface BookFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Markup {
  parts: (string | BookFile)[];
}

type Filling = string | number | BookFile | Markup | Markup[];

/** Control characters, half emoji and non-characters: with one of them an e-book will not open. */
const NOT_XML = /[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function partsOf(filling: Filling): Markup['parts'] {
  if (typeof filling !== 'object') return [htmlEscape(String(filling).replace(NOT_XML, ' '))];
  if (Array.isArray(filling)) return filling.flatMap(partsOf);
  return 'parts' in filling ? filling.parts : [filling];
}

export function xml(template: TemplateStringsArray, ...fillings: Filling[]): Markup {
  return {
    parts: template.flatMap((literal, index) => [literal, ...partsOf(fillings[index] ?? '')]),
  };
}

export function render({ parts }: Markup, addressOf: (file: BookFile) => string): string {
  return parts.map((part) => (typeof part === 'string' ? part : addressOf(part))).join('');
}

export function filesIn(markups: Markup[]): BookFile[] {
  return [
    ...new Set(markups.flatMap(({ parts }) => parts.filter((part) => typeof part !== 'string'))),
  ];
}
