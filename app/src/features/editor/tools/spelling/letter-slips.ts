// Slips of a child who half remembers how a word looks.
import { slips, type Slip } from './slip';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

export const LETTER_SLIPS: readonly Slip[] = [
  ...ALPHABET.flatMap((letter) => [
    { meant: letter, written: letter, cost: 0 },
    { meant: letter + letter, written: letter, cost: 0.2 },
    { meant: letter, written: letter + letter, cost: 0.35 },
    ...ALPHABET.map((next) => ({ meant: letter + next, written: next + letter, cost: 0.55 })),
  ]),
  ...slips(0.1, "'", '_'),
  ...slips(0.65, 'a e i o u y', 'a e i o u y'),
  ...slips(0.35, 'e gh', '_'),
  ...slips(0.5, 'a i o u n h', '_'),
  ...slips(0.65, 'm r l t d w y g c', '_'),
  ...slips(0.55, '_', 'e'),
  ...slips(0.75, '_', 'a i o u h'),
  ...slips(0.5, 'c k ck', 'c k ck'),
  ...slips(0.5, 'c z', 's'),
  ...slips(0.5, 's', 'z'),
  ...slips(0.5, 'ed', 't'),
  // Letters that mirror each other, or look alike.
  ...slips(0.55, 'b d', 'b d'),
  ...slips(0.7, 'm n', 'm n'),
  ...slips(0.7, 'p q g', 'q'),
];
