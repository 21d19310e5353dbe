// Turns the reading of a page into a whole scene, filling what the page leaves out from genre and cast.
import { isOneOf, type Character } from '@storytelling/art/cast/look';
import type { Random } from '@storytelling/art/draw/random';
import { THINGS } from '@storytelling/art/reader/lexicon';
import { readPage } from '@storytelling/art/reader/read-page';
import type { PageReading, SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import type { Thing } from '@storytelling/art/reader/vocabulary/thing';
import {
  OUTDOORS,
  type Place,
  type TimeOfDay,
  type Weather,
} from '@storytelling/art/scenery/places';
import { playersOf, type Player } from './players';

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
  things: SeenThing[];
  isParty: boolean;
}

const MOST_THINGS = 6;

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
  things.some(({ name }) => names.includes(name));
const someone = ({ who }: PageReading, does: Action): boolean =>
  who.some(({ action }) => action === does);

function impliedTime(reading: PageReading, place: Place): TimeOfDay | undefined {
  if (has(reading, 'moon', 'star') || (place === 'bedroom' && someone(reading, 'sleep')))
    return 'night';
  return has(reading, 'sun') || reading.weather || !isOneOf(OUTDOORS, place) ? 'day' : undefined;
}

/** The things that matter most, without those that the backdrop or an action shows anyway. */
function thingsToPaint(
  reading: PageReading,
  place: Place,
  time: TimeOfDay,
  random: Random,
): SeenThing[] {
  const shown = ['party', ...(ALREADY_THERE[place] ?? [])];
  if (reading.things.some(({ sort }) => sort === 'food')) shown.push('table', 'plate');
  if (someone(reading, 'sing')) shown.push('music');
  if (place !== 'space') shown.push('earth', time === 'night' ? 'moon' : 'sun');
  const isUsed = (thing: SeenThing): boolean =>
    reading.who.some(({ object, mount }) => object === thing || mount === thing);
  const rank = (thing: SeenThing): number =>
    Number(isUsed(thing)) * 2 + Number(thing.sort === 'animal');
  return reading.things
    .flatMap((thing) => (thing.name === 'animals' ? animalsOf(place, random) : thing))
    .filter(({ name }) => !shown.includes(name))
    .sort((a, b) => rank(b) - rank(a))
    .slice(0, MOST_THINGS);
}

export function sceneOf({ text, genre, cast }: PictureRequest, random: Random): Scene {
  const reading = readPage(text, cast);
  const { places, times } = GENRES.get(genre) ?? { places: ['meadow'], times: ['day'] };
  const players = playersOf(reading, cast);
  const place =
    reading.place ??
    players.map(({ action }) => action && PLACE_FOR_ACTION[action]).find(Boolean) ??
    random.pick(places);
  const time = reading.time ?? impliedTime(reading, place) ?? random.pick(times);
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
    weather: reading.weather ?? 'clear',
    things: isDeserted ? animalsOf(place, random) : things,
    isParty:
      has(reading, 'party') || reading.mentions.some(({ label }) => label.startsWith('birthday')),
  };
}
