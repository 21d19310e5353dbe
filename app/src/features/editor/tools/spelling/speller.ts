// English spelling help: which words look doubtful, and what the child may have meant by one.
// It brings the whole word list with it, so it is a script of its own, unpacked on first use.
import { spellingWords } from '../../../../../generated/spelling-words';
import { LETTER_SLIPS } from './letter-slips';
import { cheapestOf, measureFrom } from './nearest-words';
import { SOUND_SLIPS } from './sound-slips';

interface Word {
  /** As it is offered, such as "Monday". */
  spelling: string;
  letters: string;
  /** Empty where the pronunciation is unknown. */
  sounds: string;
  /** On the scale of a slip's cost. */
  rarity: number;
}

const COST_PER_RARITY = 0.11;
/** A child goes mostly by sound or mostly by sight, so the better reading counts for more. */
const BETTER_READING = 0.8;
const SHORTLIST = 12;
const OFFERED = 3;
const LONGEST_WORD = 24;

const fold = (word: string): string => word.toLowerCase().replace(/’/g, "'");

interface Lexicon {
  byLetters: Map<string, Word>;
  bySounds: Word[];
}

function readLexicon(): Lexicon {
  const words = spellingWords.split(',').map((line): Word => {
    const [spelling = '', rarity, sounds = ''] = line.split(' ');
    return { spelling, letters: fold(spelling), sounds, rarity: Number(rarity) * COST_PER_RARITY };
  });
  return {
    byLetters: new Map(words.map((word) => [word.letters, word])),
    bySounds: words.sort((one, other) => (one.sounds < other.sounds ? -1 : 1)),
  };
}

let unpacked: Lexicon | undefined;
const lexicon = (): Lexicon => (unpacked ??= readLexicon());

function nameWords(names: readonly string[]): Word[] {
  return [...new Set(names.flatMap((name) => name.match(/\p{L}+/gu) ?? []))].map((spelling) => ({
    spelling,
    letters: fold(spelling),
    sounds: '',
    rarity: 0,
  }));
}

function inCaseOf(typed: string, spelling: string): string {
  if (/^[A-Z]{2}[^a-z]*$/.test(typed)) return spelling.toUpperCase();
  return /^[A-Z]/.test(typed) ? spelling.charAt(0).toUpperCase() + spelling.slice(1) : spelling;
}

/** A word with letters that English lacks is not ours to doubt. */
export function isDoubtful(typed: string, names: readonly string[]): boolean {
  const word = fold(typed);
  const owner = word.replace(/'s$/, '');
  if (!/^[a-z']+$/.test(word) || [word, owner].some((one) => lexicon().byLetters.has(one)))
    return false;
  return !nameWords(names).some(({ letters }) => letters === owner);
}

/** Up to three other words, likeliest first. `names` are the story's characters. */
export function suggest(typed: string, names: readonly string[] = []): string[] {
  const written = fold(typed).replace(/'/g, '');
  if (!/^[a-z]+$/.test(written) || written.length > LONGEST_WORD) return [];
  const bySight = measureFrom(written, LETTER_SLIPS);
  const byEar = measureFrom(written, SOUND_SLIPS);
  const limit = 1.6 + written.length * 0.2;
  const shortlist = { count: SHORTLIST, limit };

  const candidates = new Map(
    [
      ...cheapestOf(
        lexicon().byLetters.values(),
        shortlist,
        (word, toBeat) => word.rarity + bySight(word.letters, toBeat - word.rarity),
      ),
      ...cheapestOf(
        lexicon().bySounds,
        shortlist,
        (word, toBeat) => word.rarity + byEar(word.sounds, toBeat - word.rarity),
      ),
      ...nameWords(names),
    ].map((word) => [word.letters, word]),
  );
  candidates.delete(fold(typed));

  return cheapestOf(candidates.values(), { count: OFFERED, limit }, (word) => {
    const readings = [bySight(word.letters), ...(word.sounds ? [byEar(word.sounds)] : [])];
    return (
      word.rarity +
      BETTER_READING * Math.min(...readings) +
      (1 - BETTER_READING) * Math.max(...readings)
    );
  }).map(({ spelling }) => inCaseOf(typed, spelling));
}
