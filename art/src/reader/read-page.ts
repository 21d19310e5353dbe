// Reads a page of a child's story into a scene: who is there, where, when, and with what.
import type { Character } from '../cast/look';
import type { Place } from '../scenery/places';
import { isAbsent, isDenied, isImagined, leadUpTo, qualitiesOf } from './context';
import { followActions } from './doing';
import type { Actor, Mention, PageReading, Question, SeenThing } from './reading';
import { PLACE_WORDS } from './vocabulary/settings';
import { findWhere } from './where';
import { findWho } from './who';
import { wordsOf, type Word } from './words';

/** Most striking first. */
const WEATHERS = ['rainbow', 'storm', 'snow', 'rain', 'fog', 'wind', 'cloudy'] as const;
const GROWTH = { big: 1.45, small: 0.75 };
const WEATHER_EMOJI = {
  clear: '☀️',
  cloudy: '☁️',
  rain: '🌧️',
  storm: '⛈️',
  snow: '🌨️',
  wind: '🍃',
  fog: '🌫️',
  rainbow: '🌈',
};

/** The thing that each word stands for. Words for one thing share one value. */
function findThings(words: readonly Word[], actors: readonly Actor[]): Map<Word, SeenThing> {
  const thingAt = new Map<Word, SeenThing>();
  words.forEach((word, at) => {
    const { thing, role } = word.means;
    const lead = leadUpTo(words, at);
    // A hen and her chicks are the same kind of puppet, in different feathers.
    const playsIt = ({ look, castIndex }: Actor): boolean =>
      look.kind === role?.kind &&
      (castIndex !== undefined || !word.means.isPlural || look.skin === (role.skin ?? look.skin));
    if (!thing || isAbsent(lead) || actors.some(playsIt)) return;
    const { count, isCounted, color, size } = qualitiesOf(words, at);
    const earlier = [...thingAt.values()].find(
      (seen) => seen.name === thing.name && (!color || seen.color === color),
    );
    const seen = earlier ?? {
      ...thing,
      count,
      color,
      size: thing.size * (size ? GROWTH[size] : 1),
      isImagined: true,
    };
    thingAt.set(
      word,
      Object.assign(
        seen,
        { prominence: (earlier?.prominence ?? 0) + (word.isSpoken ? 0.5 : 1) },
        isCounted && { count, isCounted },
        !isImagined(words, at) && { isImagined: false },
      ),
    );
  });
  return thingAt;
}

function mentionOf(
  word: Word,
  actor?: Actor,
  place?: Place | null,
  thing?: SeenThing,
): Mention | [] {
  const { start, end, means } = word;
  if (actor && (means.role || word.isName || word.castIndex !== undefined)) {
    return {
      start,
      end,
      role: 'who',
      label: actor.castIndex === undefined ? (means.lemma ?? actor.label) : actor.label,
      castIndex: actor.castIndex,
      look: actor.look,
    };
  }
  if (place)
    return { start, end, role: 'where', label: means.lemma ?? place, emoji: PLACE_WORDS[place][0] };
  if (thing) {
    const emoji = /^[a-z]/.test(thing.picture) ? undefined : thing.picture;
    return {
      start,
      end,
      role: 'what',
      label: /^[a-z]/.test(word.text) ? (means.lemma ?? thing.name) : thing.name,
      emoji,
    };
  }
  return means.weather
    ? { start, end, role: 'what', label: means.weather, emoji: WEATHER_EMOJI[means.weather] }
    : [];
}

export function readPage(text: string, cast: readonly Character[]): PageReading {
  const { words, isUnderstood } = wordsOf(
    text,
    cast.map(({ name }) => name),
  );
  const { actors, thoughtOf, meant } = findWho(words, cast);
  const thingAt = findThings(words, [...actors, ...thoughtOf]);
  const unclaimed = followActions(words, meant, thingAt);
  const { place, naming } = findWhere(words, actors);

  // The castle that is the setting is not also a thing standing in it.
  const scenery = naming
    .filter(({ means }) => means.place === place)
    .map((word) => thingAt.get(word));
  const things = [...new Set(thingAt.values())].filter((thing) => !scenery.includes(thing));
  for (const actor of actors)
    if (scenery.some((thing) => thing === actor.mount)) delete actor.mount;

  const affirmed = words.filter((word, at) => {
    const lead = leadUpTo(words, at);
    const isToCome =
      (word.means.weather ?? word.means.hardship) &&
      (isImagined(words, at) || lead.some(({ text }) => text === 'will'));
    const isRecalled =
      word.means.time &&
      word.isSpoken &&
      /^(last|yesterday|tomorrow|every)$/.test(lead[0]?.text ?? '');
    return meant.has(word) || !(isDenied(lead) || isToCome || isRecalled);
  });
  const mentions = affirmed.flatMap((word) =>
    mentionOf(word, meant.get(word)?.[0], naming.includes(word) ? place : null, thingAt.get(word)),
  );
  const isAnswered: Record<Question, boolean> = {
    who: actors.length > 0 || things.some(({ sort }) => sort === 'animal'),
    where: naming.length > 0,
    what:
      mentions.some(({ role }) => role === 'what') ||
      actors.some(({ action }) => action && !/walk|look|talk|hold/.test(action)),
  };
  // Of several times, the page ends up in the last.
  const latest = affirmed.map(({ means }) => means).reverse();
  return {
    who: actors,
    thoughtOf,
    place,
    things,
    unclaimed,
    time: latest.find(({ time }) => time)?.time ?? null,
    weather: WEATHERS.find((sort) => latest.some(({ weather }) => weather === sort)) ?? null,
    hardship: latest.find(({ hardship }) => hardship)?.hardship,
    mentions,
    missing: isUnderstood
      ? (['who', 'where', 'what'] as const).filter((question) => !isAnswered[question])
      : [],
  };
}
