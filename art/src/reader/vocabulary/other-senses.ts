// Words that mean something else in certain company, sound-alike spellings among them.

/** A cue is tried on the whole page, in which the word itself is "*". No word meant: nothing to draw. */
type OtherSense = readonly [words: string, cue: RegExp, meant?: string];

const AS_NOUN =
  /\b(?:an?|the|my|his|her|some)(?: (?:big|little|old|bad|pet|brown|black|deep))? \*(?! (?:feet|hands?|ground|voice|tree|one))/;
const EATEN =
  /\b(?:ate|eat\w*|cook\w*|fried|roast\w*)(?: \w+ and| some)? \*|\* (?:and (?:chips|rice)|nuggets?|fingers|curry|stew|soup|for (?:tea|lunch|dinner|supper))/;

// prettier-ignore
export const OTHER_SENSES: readonly OtherSense[] = [
  ['see', AS_NOUN, 'sea'], ['bare', AS_NOUN, 'bear'], ['which', AS_NOUN, 'witch'], ['beech', AS_NOUN, 'beach'],
  ['hoarse', AS_NOUN, 'horse'], ['rode', AS_NOUN, 'road'], ['blew', AS_NOUN, 'blue'], ['wail', AS_NOUN, 'whale'],
  ['flours', /\*/, 'flowers'],
  ['plain', /\b(?:on|in|flew) an? \*/, 'plane'],
  ['dessert', /\b(?:in|to|across) the \*/, 'desert'],
  ['red', /\* (?:an?|the|my|his|her) (?:book|story)/, 'read'],
  ['night', /\bthe \* (?:said|rode|had|took|got|fought|found)\b|\b(?:brave|at the|and the) \*/, 'knight'],
  ['wood', /\b(?:in|into|to|through|out of) the(?: \w+){0,2} \*/, 'forest'],
  ['bat', /\b(?:ball|cricket|baseball)\b/, 'cricket bat'],
  ['cup', /\b(?:won the|one the|win the|world) \*/, 'trophy'],
  ['net', /\b(?:ball|football|goal|scored?)\b/, 'goal'],
  ['teeth', /\b(?:brush|clean)\w*(?: \w+){1,2} \*/, 'toothbrush'],
  ['chicken', EATEN, 'drumstick'],
  ['fish', /\bto \*/, 'fishing'],
  ['fish fishes', /\b(?:s?he|we|they|i) \*/, 'fishing'],
  ['fish', EATEN, 'fish fingers'],
  ['water', /\b(?:fetch|carr|collect|pour|br[io])\w* \*/, 'pail of water'],
  ['hands face', /\bwash\w* \w+ \*/, 'soap'],
  ['river rivers lake pond', /\b(?:drought|dried up)\b/, 'desert'],
  ['tea', /\b(?:for|had my|had our) \*/, 'supper'],
  ['colour color', /\* is \w+/, 'crayon'],
  ['lost', /\* (?:my|his|her|the|their|our)\b/, 'sad'],
  ['cross', /\b(?:was|is|very|so|got) \*/, 'angry'],
  ['rest', /\bthe \*/], ['bear', /(?:not|nt) \*/], ['fell', /\b(?:face|night|rain) \*|\* (?:ill|sick|asleep|silent)/],
  ['clean tidy', /\b(?:is|was|are|were|very|so|an?|the) \*/],
  ['school', /\bafter \*/], ['sky', /\b(?:at|from|to) the \*/], ['store', /\b(?:his|her|their) \*/],
  ['called', /\b(?:is|was|an? \w+(?: \w+)?) \*/],
  ['night', /\bday (?:and|or) \*/],
  ['field fields', /\b(?:maize|corn|crops?|plough\w*|harvest\w*|hoe|millet|wheat|rice|grain)\b/, 'farm'],
  ['bush', /\b(?:into|to|through|lived in) the \*/, 'savanna'],
  ['wash washes washed washing', /\*(?: \w+){0,2} (?:clothes|dishes|plates|pots|car|uniform|fruit|vegetables)\b/, 'hold'],
  ['cried cries', /\* out\b/, 'shout'],
  ['cook cooks', /\b(?:the|a|royal) \*/, 'chef'], ['miss', /\* name|name \*(?: \.|$)/, 'woman'],
  ['cricket crickets', /\b(?:an?|the) \* (?:said|sang|chirp|jump|hop)/, 'grasshopper'],
  ['teeth', /(?<!\b(?:two|three|four|five|\d+|of|false|some)(?: \w+)?) \*/], ['fun', /\b(?:ma[dk]\w+) \* of/],
  ['shell', /\b(?:tortoise|turtle|snail|egg)\b/], ['key', /\bis the \* to/], ['fair', /\b(?:was|is) an? \* \.|\* (?:skin|hair|share|price)/],
  ['family', /\b(?:part of|one of|in) \w+ \*|\* (?:life|name|of)/], ['dark', /\* (?:hair|skin|eyes|clouds?|glasses|colou?r)/],
  ['school', /\* (?:work|fees|uniform|bag|shoes|holidays?)\b/], ['room', /\b(?:no|enough|more|make|made) \*/],
  ['space', /\b(?:no|enough|more|some|a|empty|open|little) \*/], ['night', /\blast \* i (?:had|dream)|\bday to \*|\* and day/],
  ['clean cleans cleaned cleaning', /\* \w+ (?:teeth|face|hands|ears|nose|wound|shoes)/], ['drew', /\* (?:water|near|closer)/],
  ['army team', /\* of/], ['hoping hoped', /\*/], ['earth', /\b(?:on|warm|soft|dry|wet) \*/],
];
