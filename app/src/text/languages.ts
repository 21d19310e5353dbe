// The languages that a story can be written in, and which way each runs.

/** The language of the app's own words, and of a story that names none. */
export const INTERFACE_LANGUAGE = 'en';

/** Each under its own name, which is the one a child who writes it knows. */
export const STORY_LANGUAGES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  nl: 'Nederlands',
  pl: 'Polski',
  tr: 'Türkçe',
  sw: 'Kiswahili',
  zu: 'isiZulu',
  fil: 'Filipino',
  id: 'Indonesia',
  vi: 'Tiếng Việt',
  ru: 'Русский',
  uk: 'Українська',
  el: 'Ελληνικά',
  ar: 'العربية',
  fa: 'فارسی',
  ur: 'اردو',
  he: 'עברית',
  am: 'አማርኛ',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  ta: 'தமிழ்',
  zh: '中文',
  ja: '日本語',
  ko: '한국어',
};

const RIGHT_TO_LEFT = new Set(['ar', 'ckb', 'dv', 'fa', 'he', 'ps', 'sd', 'ug', 'ur', 'yi']);

/** Other codes that devices use for the same language. */
const ALIASES: Record<string, string> = { cmn: 'zh', in: 'id', iw: 'he', tl: 'fil' };

/** "en" for `en`, `en-GB` and `EN_us`. */
export function primaryLanguage(tag: string): string {
  const code = tag.toLowerCase().replace(/[-_].*/, '');
  return ALIASES[code] ?? code;
}

export type Direction = 'ltr' | 'rtl';

export function directionOf(language: string): Direction {
  return RIGHT_TO_LEFT.has(primaryLanguage(language)) ? 'rtl' : 'ltr';
}
