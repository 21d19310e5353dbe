// Decides who is painted: the page's actors, their groups filled out, or the cast if it names nobody.
import {
  emotionOf,
  isPerson,
  type Character,
  type Emotion,
  type Look,
} from '@storytelling/art/cast/look';
import { dress, lookOf } from '@storytelling/art/cast/look-of';
import { seededRandom } from '@storytelling/art/draw/random';
import type { Actor, PageReading, SeenThing } from '@storytelling/art/reader/reading';

/** One figure in the picture. */
export interface Player extends Actor {
  /** A cast member's own emotion, for when the page gives no feeling. */
  temper?: Emotion;
}

const MOST_PLAYERS = 8;
const MOST_NEWCOMERS = 4;
/** Groups are filled out only while there are fewer players than this. */
const CROWDED = { counted: 6, uncounted: 4 };
const OTHER_ANIMALS = ['rabbit', 'fox', 'mouse'] as const;

/** "Three pigs" are three alike, "children" each their own person, and "the animals" all sorts. */
function companionLook({ look, label, gender }: Actor, index: number): Look {
  const random = seededRandom(label + index);
  const { kind, outfit, extras } = look;
  if (label === 'animals') return dress({ kind: OTHER_ANIMALS[index] }, random);
  if (!isPerson(kind)) return look;
  const uniform = (extras.length > 0 || outfit === 'football') && { outfit, extras };
  return dress({ kind, gender: gender ?? (index % 2 ? 'he' : 'she'), ...uniform }, random);
}

const companionsOf = (actor: Actor): Player[] =>
  Array.from({ length: Math.min(actor.count - 1, OTHER_ANIMALS.length) }, (_, index) => ({
    ...actor,
    look: companionLook(actor, index),
    object: undefined,
  }));

/** The sun that speaks and the tree that weeps are figures in the story. */
export const isAlive = ({ action, feeling }: SeenThing): boolean =>
  feeling !== undefined || /talk|look|sing|wear|wave|play/.test(action ?? '');

const isBackground = (thing: SeenThing): boolean =>
  thing.isImagined || (/air|distance/.test(thing.habitat) && !isAlive(thing));

/** Stands in on a page that names nobody: the cast, or failing that any child, unless things fill it. */
function understudies(
  { things, unclaimed, place }: PageReading,
  cast: readonly Character[],
): Player[] {
  const isDone = unclaimed.action ?? unclaimed.feeling;
  const isBare = place !== 'sky' && things.every(isBackground);
  if (
    things.some(({ sort }) => sort === 'animal') &&
    /^(|walk|look|talk|hold)$/.test(unclaimed.action ?? '')
  )
    return [];
  const part = { ...unclaimed, count: 1 };
  if (cast.length === 0 && (isDone || isBare))
    return [{ ...part, label: 'child', look: dress({}, seededRandom('child')) }];
  return cast
    .slice(0, 3)
    .map((member, castIndex) => ({ ...part, label: member.name, castIndex, look: lookOf(member) }));
}

function isTroubled({ who, things, unclaimed, hardship }: PageReading): boolean {
  const feelings = [...who, ...things, unclaimed].map(({ feeling }) => feeling).join(' ');
  return (
    !/happy|silly/.test(feelings) && (hardship !== undefined || /sad|scared|angry/.test(feelings))
  );
}

export function playersOf(reading: PageReading, cast: readonly Character[]): Player[] {
  const actors: Player[] = reading.who.length > 0 ? reading.who : understudies(reading, cast);
  // Changed in place, because a rider's `mount` is one of these very objects.
  for (const actor of actors) {
    const character = cast[actor.castIndex ?? -1];
    if (character) actor.temper = emotionOf(character);
  }
  const newcomers = actors.filter(({ temper }) => !temper);
  const foremost = newcomers
    .slice(1)
    .sort((a, b) => (b.prominence ?? 0) - (a.prominence ?? 0))
    .slice(0, MOST_NEWCOMERS - 1);
  // Nobody stands by grinning at another's trouble.
  if (isTroubled(reading))
    for (const actor of newcomers) actor.feeling ??= reading.hardship ? 'sad' : 'curious';
  const billed = [
    ...actors.filter(({ temper }) => temper),
    ...newcomers.filter((actor, at) => at === 0 || foremost.includes(actor)),
  ];
  const room = billed.some(({ isCounted }) => isCounted) ? CROWDED.counted : CROWDED.uncounted;
  const crowd = billed.flatMap(companionsOf).slice(0, Math.max(0, room - billed.length));
  return [...billed, ...crowd].slice(0, MOST_PLAYERS);
}
