// Chooses between the senses of a word, from the words on each side of it.
import { isNamed, neighboursOf } from './context';
import { lookUp, type Meaning } from './lexicon';
import { OTHER_SENSES } from './vocabulary/other-senses';
import { COSTUME_PARTS, DETERMINERS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const BEFORE_NOUNS = wordSet('of by');
const MEASURES = wordSet('drum cup mug bowl plate dish ball ring chain string stick mountain sign');
const SUBJECTS = wordSet('she he it');
const MATERIALS = wordSet('paper sugar water fire potato chocolate gold stone');
const SENSES = OTHER_SENSES.map(([words, cue, meant]) => ({ words: wordSet(words), cue, meant }));

function opensNoun({ text, isPossessive, means }: Word): boolean {
  return (
    DETERMINERS.has(text) ||
    BEFORE_NOUNS.has(text) ||
    isPossessive ||
    Boolean(means.color ?? means.size ?? means.count)
  );
}

function senseOf({ text, means, isPossessive }: Word, before?: Word, next?: Word): Meaning {
  const after = next?.means ?? {};
  const isNoun = before !== undefined && opensNoun(before);
  const describesNoun = !after.action && Boolean(after.thing ?? after.role ?? after.place);
  // "An orange cat", "a baby dragon" and "dark blue" hold no fruit, no baby and no night.
  if (describesNoun && means.color) return { color: means.color };
  if (describesNoun && means.size) return { size: means.size };
  if (describesNoun && text === 'baby' && after.role?.kind !== 'child') return { size: 'small' };
  if (text === 'dark' && after.color) return {};
  // In "a bus driver" and "a drum of oil" the first word only says what sort, or how much.
  const isMeasure = next?.text === 'of' && MEASURES.has(means.lemma ?? '');
  const isSort =
    (isNoun || MATERIALS.has(text)) &&
    describesNoun &&
    !means.isPlural &&
    !means.role &&
    means.thing?.sort !== 'animal' &&
    !isPossessive;
  if (means.thing && (isMeasure || isSort))
    return { ...means, thing: undefined, action: undefined };

  // "A pirate hat" is worn, and "a unicorn called Sparkle" does not sparkle.
  if (before?.means.role && !before.isPossessive && COSTUME_PARTS.has(text)) return {};
  if (before?.text === 'called' && !before.means.action && !means.role) return {};

  // "She saw" against "a saw", and "to plant" against "a plant".
  const { thing, place, role, suggests, action, ...rest } = means;
  if (isNoun) return thing || describesNoun ? { ...means, action: undefined } : means;
  const isVerb = action !== undefined || (before && (isNamed(before) || SUBJECTS.has(before.text)));
  return means.needsDeterminer && (isVerb || !means.isPlural) ? { ...rest, action } : means;
}

function inCompany(word: Word, _: number, page: readonly Word[]): Word {
  const marked = (): string =>
    page
      .map(
        (other, at) =>
          (other.clause === page[at - 1]?.clause ? '' : '. ') +
          (other === word ? '*' : other.text || 'name'),
      )
      .join(' ');
  const sense = SENSES.find(({ words, cue }) => words.has(word.text) && cue.test(marked()));
  return sense ? { ...word, means: lookUp(sense.meant ?? '') ?? {} } : word;
}

export const withSenses = (page: readonly Word[]): Word[] =>
  page.map(inCompany).map((word, at, words) => {
    const [before, after] = neighboursOf(words, at);
    return { ...word, means: senseOf(word, before, after) };
  });
