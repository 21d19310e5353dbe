// Turns the reading of a page into a whole scene, filling what the page leaves out from genre and cast.
import { isOneOf, type Character } from '@storytelling/art/cast/look';
import type { Random } from '@storytelling/art/draw/random';
import { THINGS } from '@storytelling/art/reader/lexicon';
import { readPage } from '@storytelling/art/reader/read-page';
import type { Actor, PageReading, SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import type { Thing } from '@storytelling/art/reader/vocabulary/thing';
import {
  OUTDOORS,
  type Place,
  type TimeOfDay,
  type Weather,
} from '@storytelling/art/scenery/places';
import { playersOf, type Player } from './players';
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
  players: Player[];
  thoughtOf: Actor[];
  things: SeenThing[];
  isParty: boolean;
}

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
    Number(isUsed(thing)) * 2 + Number(thing.sort === 'animal');
  return reading.things
    .flatMap((thing) => (thing.name === 'animals' ? animalsOf(place, random) : thing))
    .filter(({ name, isImagined }) => isImagined || !shown.includes(name))
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, reading.who.length > 2 ? MOST_THINGS_IN_A_CROWD : MOST_THINGS);
}

export function sceneOf({ text, genre, cast }: PictureRequest, random: Random): Scene {
  const reading = readPage(text, cast);
  const players = playersOf(reading, cast);
  const { place, time } = settingOf(reading, players, genre, random);
  const things = thingsToPaint(reading, place, time, random);
  const unheld = new Set(things);
  for (const player of players)
    if (player.object && !unheld.delete(player.object)) delete player.object;
  const isDeserted =
    players.length + things.length === 0 && !reading.place && isOneOf(OUTDOORS, place);
  return {
    place,
    time,
    players,
    thoughtOf: reading.thoughtOf,
    weather: reading.weather ?? 'clear',
    things: isDeserted ? animalsOf(place, random) : things,
    isParty:
      has(reading, 'party') || reading.mentions.some(({ label }) => label.startsWith('birthday')),
  };
}
