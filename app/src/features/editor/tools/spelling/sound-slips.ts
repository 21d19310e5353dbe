// How a child who sounds a word out writes each sound. A sound is one sign: small letters are
// consonants and short vowels, A E I O U the long vowels, and the rest are named below.
import { slips, type Slip } from './slip';

const USUAL = 0.05;
const LIKELY = 0.25;
const POSSIBLE = 0.6;

const SPELLINGS: Record<string, [usual: string, likely: string, possible: string]> = {
  a: ['a', 'ae', 'e u i ai _'],
  e: ['e', 'a ea', 'i u ai ie _'],
  i: ['i', 'e y', 'a u ee ea _'],
  o: ['o', 'a aw au', 'u ou _'],
  u: ['u', 'o a', 'e i ou oo _'],
  A: ['a ay ai', 'ae ey ei', 'e ea i _'],
  E: ['e ee ea y', 'i ie ey ei', 'a _'],
  I: ['i y ie igh', 'ai ay iy ia', 'a e ae ey _'],
  O: ['o ow oa', 'oe ou oo', 'u aw _'],
  U: ['oo u', 'o ew ue ou', 'ow w uw _'],
  '@': ['a e i o u', '_', 'y ou ie io ia'], // the a of "about"
  Q: ['oo u o', 'ou', 'e i uo _'], // book
  R: ['er r ur ir or', 'ar re ere', 'a e o u ri ru ro ear'], // bird
  V: ['ou ow', 'aw au ao o', 'a u oo'], // cow
  W: ['o aw au', 'a ou oa', 'u oo ow _'], // saw
  Y: ['oy oi', 'oe oey', 'o'], // boy
  C: ['ch tch', 'sh', 'c h t j'], // chip
  N: ['ng', 'n', 'g _'], // sing
  S: ['sh', 'ch', 's c h ti'], // ship
  T: ['th', 'f', 't d v h'], // thin, this
  Z: ['sh s', 'z j g zh', 'ch'], // treasure
  b: ['b', 'bb', 'd p v'],
  d: ['d', 'dd ed', 't b id _'],
  f: ['f', 'ff ph', 'v th'],
  g: ['g', 'gg', 'k c'],
  h: ['h', 'wh', '_'],
  j: ['j g', 'dg ge dge', 'ch d'],
  k: ['k c ck', 'cc kk', 'g ch q'],
  l: ['l', 'll', 'w el ul ol _'],
  m: ['m', 'mm', 'n _'],
  n: ['n', 'nn kn', 'm _'],
  p: ['p', 'pp', 'b'],
  r: ['r', 'rr wr', 'w er ir _'],
  s: ['s', 'ss ce', 'c z sc'],
  t: ['t', 'tt', 'd ed id _'],
  v: ['v', 've', 'f b'],
  w: ['w', 'wh', 'u o _'],
  y: ['y', 'i', 'e _'],
  z: ['s z', 'zz ss es', 'c is'],
  // Sounds that are written together.
  '@l': ['le', 'o', 'w ow'],
  ks: ['x', 'xs xc', 's'],
  gz: ['x', 'xs', 'z'],
  kw: ['qu', 'qw', 'q'],
  yU: ['u', 'ew ue', 'oo'],
  tr: ['tr', 'chr', 'ch'],
  dr: ['dr', 'jr gr', 'j'],
  or: ['ar', 'r', 'er'],
};

export const SOUND_SLIPS: readonly Slip[] = [
  ...Object.entries(SPELLINGS).flatMap(([sound, [usual, likely, possible]]) => [
    ...slips(USUAL, sound, usual),
    ...slips(LIKELY, sound, likely),
    ...slips(POSSIBLE, sound, possible),
  ]),
  // A silent e turns up anywhere.
  ...slips(0.35, '_', 'e'),
  ...slips(0.7, '_', 'a i o u y h w'),
];
