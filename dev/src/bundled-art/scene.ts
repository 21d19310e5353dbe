// Turns the reading of a page into a whole scene, filling what the page leaves out from genre and cast.
import type { Character } from '@storytelling/art/cast/look';
import type { Random } from '@storytelling/art/draw/random';
import { THINGS } from '@storytelling/art/reader/lexicon';
import { readPage } from '@storytelling/art/reader/read-page';
import type { Actor, PageReading, SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import type { Thing } from '@storytelling/art/reader/vocabulary/thing';
import {
  type Hardship,
  type Place,
  type TimeOfDay,
  type Weather,
} from '@storytelling/art/scenery/places';
import { isAlive, playersOf, type Player } from './players';
import { settingOf } from './setting';

export interface PictureRequest {
  text: string;
  genre: string;
  style: string;
  seed: number | string;
  cast: readonly Character[];
}

export interface Scene {
  place: Place;
  time: TimeOfDay;
  weather: Weather;
  hardship?: Hardship;
  players: Player[];
  thoughtOf: Actor[];
  things: SeenThing[];
  isParty: boolean;
  isSkyInStory: boolean;
}

/** In mentions. */
const BUSY_PAGE = 7;
const MOST_THINGS = 6;
const MOST_THINGS_IN_A_CROWD = 4;

/** Things that a place's backdrop already shows. */
const ALREADY_THERE: Partial<Record<Place, string[]>> = {
  forest: ['tree', 'pine'],
  jungle: ['tree', 'palm tree'],
  beach: ['water', 'palm tree'],
  river: ['water'],
  pool: ['water'],
  sea: ['water'],
  underwater: ['water', 'coral', 'bush'],
  bathroom: ['water', 'mirror'],
  garden: ['house', 'door', 'fence'],
  farm: ['fence'],
  village: ['house', 'hut', 'door'],
  town: ['house', 'office', 'door'],
  castle: ['castle', 'door'],
  castle_hall: ['castle'],
  home: ['house', 'sofa'],
  bedroom: ['house', 'bed'],
  kitchen: ['house'],
  hospital: ['bed', 'hospital'],
  classroom: ['school', 'table'],
  shop: ['shop'],
  market: ['shop'],
  pitch: ['goal'],
  park: ['slide'],
  space: ['star'],
  fair: ['circus', 'ferris wheel'],
};

const NEAREST_WILDLIFE: Partial<Record<Place, Place>> = {
  zoo: 'savanna',
  village: 'farm',
  sea: 'underwater',
};

/** "The animals" are whichever live in that place. */
function animalsOf(place: Place, random: Random): SeenThing[] {
  const livingIn = (where: Place): Thing[] =>
    THINGS.filter(({ sort, home }) => sort === 'animal' && home === where);
  const locals =
    livingIn(place).length > 1 ? livingIn(place) : livingIn(NEAREST_WILDLIFE[place] ?? 'forest');
  const first = Math.floor(random.between(0, locals.length - 2));
  return locals.slice(first, first + 3).map((animal) => ({ ...animal, count: 1 }));
}

const has = ({ things }: PageReading, ...names: string[]): boolean =>
  things.some(({ name, isImagined }) => !isImagined && names.includes(name));
const someone = ({ who }: PageReading, does: Action): boolean =>
  who.some(({ action }) => action === does);

const isLivingLight = (thing: SeenThing): boolean =>
  /^(sun|moon)$/.test(thing.name) && isAlive(thing);

/** The things that matter most, without those that the backdrop or an action shows anyway. */
function thingsToPaint(
  reading: PageReading,
  place: Place,
  time: TimeOfDay,
  random: Random,
): SeenThing[] {
  const shown = ['party', ...(ALREADY_THERE[place] ?? [])];
  if (reading.things.some(({ sort }) => sort === 'food')) shown.push('table', 'plate');
  if (reading.things.some(({ sort, name }) => sort === 'food' && name !== 'food'))
    shown.push('food');
  if (someone(reading, 'blaze')) shown.push('fire');
  if (someone(reading, 'sing')) shown.push('music');
  if (place !== 'space') shown.push('earth', time === 'night' ? 'moon' : 'sun');
  const isUsed = (thing: SeenThing): boolean =>
    reading.who.some(({ object, mount }) => object === thing || mount === thing);
  const rank = (thing: SeenThing): number =>
    Number(isUsed(thing)) * 4 +
    Number(thing.sort === 'animal') * 2 +
    Math.min(thing.prominence ?? 0, 3);
  // On a busy page, what someone mentions once in speech is an aside.
  const isBusy = reading.mentions.length > BUSY_PAGE;
  const isAside = ({ prominence = 1 }: SeenThing): boolean => isBusy && prominence < 1;
  return reading.things
    .filter((thing) => !isAside(thing))
    .flatMap((thing) => (thing.name === 'animals' ? animalsOf(place, random) : thing))
    .filter((thing) => thing.isImagined || isLivingLight(thing) || !shown.includes(thing.name))
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, reading.who.length > 2 ? MOST_THINGS_IN_A_CROWD : MOST_THINGS);
}

export function sceneOf({ text, genre, cast }: PictureRequest, random: Random): Scene {
  const reading = readPage(text, cast);
  const players = playersOf(reading, cast);
  const { place, time } = settingOf(reading, players, genre, random);
  // A thought needs a thinker.
  const things = thingsToPaint(reading, place, time, random).filter(
    ({ isImagined, sort }) => !isImagined || players.length > 0 || sort === 'animal',
  );
  const unheld = new Set(things);
  for (const player of players)
    if (player.object && !unheld.delete(player.object)) delete player.object;
  return {
    place,
    time,
    players,
    thoughtOf: reading.thoughtOf,
    weather: reading.weather ?? 'clear',
    hardship: reading.hardship,
    things,
    isSkyInStory: things.some(isLivingLight),
    isParty:
      has(reading, 'party') || reading.mentions.some(({ label }) => label.startsWith('birthday')),
  };
}
