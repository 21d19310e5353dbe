// Where and when a page happens if it does not say: by what is done, by who is there, or by the genre.
import { isOneOf, isPerson } from '@storytelling/art/cast/look';
import type { Random } from '@storytelling/art/draw/random';
import { RELATIVES } from '@storytelling/art/reader/company';
import type { PageReading, SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import { OUTDOORS, type Place, type TimeOfDay } from '@storytelling/art/scenery/places';
import type { Player } from './players';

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
  lie: 'bedroom',
  write: 'classroom',
  wash: 'bathroom',
  cook: 'kitchen',
  swim: 'river',
  fish: 'river',
  kick: 'pitch',
  dig: 'garden',
  read: 'home',
  sweep: 'home',
};

const OUTDOOR_ACTIONS: readonly Action[] = ['run', 'flee', 'ride', 'fly', 'climb', 'walk'];

const belongsOutside = ({ habitat, sort, size, isImagined }: SeenThing): boolean =>
  !isImagined && (size > 150 || sort === 'ball' || habitat === 'air');

/** A family is at home, indoors or out. */
function familyPlace(
  { things, weather }: PageReading,
  players: readonly Player[],
): Place | undefined {
  if (!players.some(({ label, look }) => RELATIVES.has(label) && isPerson(look.kind)))
    return undefined;
  if (
    weather ||
    things.some(belongsOutside) ||
    players.some(({ action }) => isOneOf(OUTDOOR_ACTIONS, action))
  )
    return 'garden';
  return things.some(({ sort }) => sort === 'food') ? 'kitchen' : 'home';
}

function impliedTime({ things, who, weather }: PageReading, place: Place): TimeOfDay | undefined {
  const isAsleep = place === 'bedroom' && who.some(({ action }) => action === 'sleep');
  if (isAsleep || things.some(({ name }) => name === 'moon' || name === 'star')) return 'night';
  return things.some(({ name }) => name === 'sun') || weather || !isOneOf(OUTDOORS, place)
    ? 'day'
    : undefined;
}

export function settingOf(
  reading: PageReading,
  players: readonly Player[],
  genre: string,
  random: Random,
): { place: Place; time: TimeOfDay } {
  const { places, times } = GENRES.get(genre) ?? { places: ['meadow'], times: ['day'] };
  const place =
    reading.place ??
    players.map(({ action }) => action && PLACE_FOR_ACTION[action]).find(Boolean) ??
    familyPlace(reading, players) ??
    (players.some(({ object }) => object?.name === 'ball') ? 'pitch' : random.pick(places));
  return { place, time: reading.time ?? impliedTime(reading, place) ?? random.pick(times) };
}
