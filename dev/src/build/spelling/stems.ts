// What a word might be without its ending, so that a list need name only "hop" to cover "hopping".

const ENDINGS: [RegExp, string][] = [
  [/s$/, ''],
  [/(es|ed|ing|ers?|est|ly|y)$/, ''],
  [/(ed|ing|ers?|est)$/, 'e'],
  [/(ies|ied|ier|iest)$/, 'y'],
  [/(.)\1(ed|ing|ers?|est|y)$/, '$1'],
];

/** The word itself comes first. Some of the rest are not words. */
export function stemsOf(word: string): string[] {
  const stems = ENDINGS.map(([ending, rest]) => word.replace(ending, rest));
  return [word, ...stems.filter((stem) => stem.length > 2)];
}
