// Turns the reading of a page into a whole scene, filling what the page leaves out from genre and cast.
import {
  emotionOf,
  isOneOf,
  isPerson,
  type Character,
  type Emotion,
} from '@storytelling/art/cast/look';
import { dress, lookOf } from '@storytelling/art/cast/look-of';
import { seededRandom, type Random } from '@storytelling/art/draw/random';
import { THINGS } from '@storytelling/art/reader/lexicon';
import type { Thing } from '@storytelling/art/reader/vocabulary/thing';
import { readPage } from '@storytelling/art/reader/read-page';
import type { Actor, PageReading, SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import {
  OUTDOORS,
  type Place,
  type TimeOfDay,
  type Weather,
} from '@storytelling/art/scenery/places';

export interface PictureRequest {
  text: string;
  genre: string;
  style: string;
  seed: number | string;
  cast: readonly Character[];
}

/** One figure in the picture. */
export interface Player extends Actor {
  /** A cast member's own emotion, for when the page gives no feeling. */
  temper?: Emotion;
}

export interface Scene {
  place: Place;
  time: TimeOfDay;
  weather: Weather;
  players: Player[];
  things: SeenThing[];
}

const MOST_PLAYERS = 8;
const MOST_THINGS = 6;
const LARGEST_GROUP = 4;

const GENRES = new Map<string, { places: Place[]; times: TimeOfDay[] }>([
  [
    'fairy_tale',
    { places: ['castle', 'castle', 'forest', 'meadow'], times: ['day', 'dawn', 'dusk'] },
  ],
  [
    'adventure',
    { places: ['mountains', 'forest', 'jungle', 'river'], times: ['day', 'day', 'dawn'] },
  ],
  ['mystery', { places: ['town', 'forest', 'garden'], times: ['dusk', 'night'] }],
  ['space', { places: ['space', 'space', 'spaceship'], times: ['night', 'dusk'] }],
  ['animals', { places: ['meadow', 'meadow', 'forest', 'farm'], times: ['day', 'day', 'dawn'] }],
  ['funny', { places: ['garden', 'park', 'fair'], times: ['day'] }],
]);

const PLACE_FOR_ACTION: Partial<Record<Action, Place>> = {
  sleep: 'bedroom',
  wake: 'bedroom',
  wash: 'bathroom',
  cook: 'kitchen',
  swim: 'river',
  fish: 'river',
  kick: 'pitch',
  dig: 'garden',
  read: 'home',
  sweep: 'home',
};

/** Things that a place's backdrop already shows. */
const ALREADY_THERE: Partial<Record<Place, string[]>> = {
  forest: ['tree', 'pine'],
  jungle: ['tree', 'palm tree'],
  beach: ['water', 'palm tree'],
  river: ['water'],
  sea: ['water'],
  underwater: ['water', 'coral', 'bush'],
  bathroom: ['water', 'mirror'],
  garden: ['house', 'door'],
  village: ['house', 'hut', 'door'],
  town: ['house', 'office', 'door'],
  castle: ['castle', 'door'],
  castle_hall: ['castle'],
  home: ['house', 'sofa'],
  bedroom: ['house', 'bed'],
  kitchen: ['house'],
  hospital: ['bed', 'hospital'],
  classroom: ['school'],
  shop: ['shop'],
  market: ['shop'],
  pitch: ['goal'],
  park: ['slide'],
  space: ['star'],
  fair: ['circus', 'ferris wheel'],
};

/** "Three pigs" are three alike; "children" are each their own person. */
function companionsOf(actor: Actor): Player[] {
  return Array.from({ length: Math.min(actor.count, LARGEST_GROUP) - 1 }, (_, index) => {
    const { kind, outfit, extras } = actor.look;
    const gender = actor.gender ?? (index % 2 ? 'he' : 'she');
    const uniform = extras.length > 0 || outfit === 'football' ? { outfit, extras } : {};
    const look = isPerson(kind)
      ? dress({ kind, gender, ...uniform }, seededRandom(actor.label + index))
      : actor.look;
    return { ...actor, look, object: undefined };
  });
}

function playersOf({ who, things }: PageReading, cast: readonly Character[]): Player[] {
  const isEmpty = who.length === 0 && !things.some(({ sort }) => sort === 'animal');
  const actors: Player[] = isEmpty
    ? cast.slice(0, 3).map((character, castIndex) => ({
        label: character.name,
        castIndex,
        look: lookOf(character),
        count: 1,
      }))
    : who;
  for (const actor of actors) {
    const character = cast[actor.castIndex ?? -1];
    if (character) actor.temper = emotionOf(character);
  }
  const billed = [
    ...actors.filter(({ temper }) => temper),
    ...actors.filter(({ temper }) => !temper).slice(0, 4),
  ];
  const crowd = billed.flatMap(companionsOf).slice(0, Math.max(0, 6 - billed.length));
  return [...billed, ...crowd].slice(0, MOST_PLAYERS);
}

const NEAREST_WILDLIFE: Partial<Record<Place, Place>> = {
  zoo: 'savanna',
  desert: 'savanna',
  village: 'farm',
  sea: 'underwater',
  beach: 'underwater',
};

/** "The animals" are whichever live in that place. */
function animalsOf(place: Place, random: Random): SeenThing[] {
  const livingIn = (where: Place): Thing[] =>
    THINGS.filter(({ sort, home }) => sort === 'animal' && home === where);
  const locals =
    livingIn(place).length > 2 ? livingIn(place) : livingIn(NEAREST_WILDLIFE[place] ?? 'forest');
  const first = Math.floor(random.between(0, locals.length - 2));
  return locals.slice(first, first + 3).map((animal) => ({ ...animal, count: 1 }));
}

export function sceneOf({ text, genre, cast }: PictureRequest, random: Random): Scene {
  const reading = readPage(text, cast);
  const { places, times } = GENRES.get(genre) ?? { places: ['meadow'], times: ['day'] };
  const players = playersOf(reading, cast);
  const place =
    reading.place ??
    players.map(({ action }) => action && PLACE_FOR_ACTION[action]).find(Boolean) ??
    random.pick(places);

  const mentions = (...names: string[]): boolean =>
    reading.things.some(({ name }) => names.includes(name));
  const isBedtime = place === 'bedroom' && players.some(({ action }) => action === 'sleep');
  const isOutdoors = isOneOf(OUTDOORS, place);
  const isDaylit = !isOutdoors || reading.weather !== null || mentions('sun');
  const time =
    reading.time ??
    (isBedtime || mentions('moon', 'star') ? 'night' : isDaylit ? 'day' : random.pick(times));
  const isSung = players.some(({ action }) => action === 'sing');
  const shown = [
    ...(isSung ? ['music'] : []),
    ...(ALREADY_THERE[place] ?? []),
    ...(place === 'space' ? [] : [time === 'night' ? 'moon' : 'sun']),
  ];
  const isUsed = (thing: SeenThing): boolean =>
    players.some(({ object, mount }) => object === thing || mount === thing);
  const rank = (thing: SeenThing): number =>
    Number(isUsed(thing)) * 2 + Number(thing.sort === 'animal');
  const things = reading.things
    .flatMap((thing) => (thing.name === 'animals' ? animalsOf(place, random) : thing))
    .filter(({ name }) => !shown.includes(name))
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, MOST_THINGS);
  for (const player of players)
    if (player.object && !things.includes(player.object)) delete player.object;
  if (players.length + things.length === 0 && isOutdoors) things.push(...animalsOf(place, random));
  return { place, time, weather: reading.weather ?? 'clear', players, things };
}
