// Chooses a page's place from those that it names and those that its words suggest.
import { isOneOf, isPerson } from '../cast/look';
import { INDOORS, type Place } from '../scenery/places';
import { isAnimal } from './animal-tales';
import { isAbsent, isImagined, leadUpTo, linkIn, phraseOf } from './context';
import type { Actor } from './reading';
import type { Action } from './vocabulary/doings';
import { INTO, TOWARDS, wordSet } from './vocabulary/qualities';
import { FAINT_HINTS, INTERIORS } from './vocabulary/settings';
import type { Word } from './words';

const LEAVING = wordSet('from left out after before near');
const BESIDE = wordSet('by beside near');
const OUTSIDE = wordSet('behind outside near beside past front');
const BOUND_FOR =
  /\b(?:(?:way|going|heading|walking|running|want\w* to go) (?:back )?to|(?:left|off|out|headed) for|towards?)(?: \w+){0,2}$/;
const WEIGHT = {
  furnished: 0.98,
  suggested: 1,
  inhabited: 1.5,
  kept: 1.8,
  left: 2,
  named: 4,
  entered: 6,
};

/** What someone does narrows a place down: at home, sleepers are in the bedroom. */
const NARROWER: Partial<Record<Place, Partial<Record<Action, Place>>>> = {
  home: {
    sleep: 'bedroom',
    wake: 'bedroom',
    cook: 'kitchen',
    eat: 'kitchen',
    wash: 'bathroom',
    ride: 'garden',
  },
  garden: { sleep: 'bedroom' },
  sea: {
    swim: 'underwater',
    walk: 'beach',
    play: 'beach',
    run: 'beach',
    sit: 'beach',
    dig: 'beach',
  },
  castle: { dance: 'castle_hall', eat: 'castle_hall' },
  castle_hall: { run: 'castle', flee: 'castle', dig: 'castle', sleep: 'bedroom' },
  classroom: { kick: 'park', climb: 'park' },
};

/** People are in these only if the page says so. Otherwise they look on, from here. */
const SEEN_FROM: Partial<Record<Place, readonly [onlookers: Place, unless: Action]>> = {
  underwater: ['beach', 'swim'],
  sky: ['meadow', 'fly'],
};

const isEarthbound = (word: Word): boolean =>
  isAnimal(word) && word.means.thing?.habitat === 'ground';
const isOfTheSea = ({ means }: Word): boolean =>
  means.lemma !== 'fish' && /underwater|beach|sea/.test(means.suggests ?? '');

function namedBy({ means }: Word, lead: readonly Word[]): Place | undefined {
  const link = linkIn(lead, INTO);
  if (means.place === 'sea' && linkIn(lead, BESIDE)) return 'beach';
  const isOnTheWay =
    lead[0]?.text === 'way' || /walk|run|fly|ride/.test(lead[0]?.means.action ?? '');
  if (means.lemma === 'home' && isOnTheWay) return 'garden';
  if (means.lemma === 'school' && /\b(going|way|walk\w*|r[au]n\w*) to$/.test(phraseOf(lead)))
    return 'road';
  const isBuilding = isOneOf(INDOORS, means.place) && means.thing?.habitat === 'distance';
  if (isBuilding && linkIn(lead, OUTSIDE)) return 'meadow';
  if (isBuilding && BOUND_FOR.test(phraseOf(lead))) return 'road';
  if (means.place === 'castle' && link && link !== 'in') return 'castle_hall';
  return (link && INTERIORS.get(means.lemma ?? '')) || means.place;
}

function weightOf({ means }: Word, lead: readonly Word[], isNamed: boolean): number {
  if (means.lemma === 'pet') return WEIGHT.kept;
  if (!isNamed && isOneOf(INDOORS, means.suggests) && !means.role) return WEIGHT.furnished;
  if (!isNamed) return means.thing?.home ? WEIGHT.inhabited : WEIGHT.suggested;
  if (linkIn(lead, LEAVING) || BOUND_FOR.test(phraseOf(lead))) return WEIGHT.left;
  return linkIn(lead, TOWARDS) ? WEIGHT.entered : WEIGHT.named;
}

const livesOutside = (word: Word): boolean =>
  isAnimal(word) && word.means.suggests !== undefined && !isOneOf(INDOORS, word.means.suggests);

/** Sand alone makes no beach, talk of a doctor no hospital, and a door takes no wild animal indoors. */
function isTooFaint(
  { means, isSpoken }: Word,
  words: readonly Word[],
  isWildlife: boolean,
): boolean {
  const isIndoors = isOneOf(INDOORS, means.suggests);
  if (isIndoors && isWildlife && words.some(livesOutside)) return true;
  const agrees = ({ means: other }: Word): boolean =>
    other.lemma !== means.lemma && (other.place ?? other.suggests) === means.suggests;
  return (FAINT_HINTS.has(means.lemma ?? '') || (isIndoors && isSpoken)) && !words.some(agrees);
}

export function findWhere(
  words: readonly Word[],
  actors: readonly Actor[],
): { place: Place | null; naming: Word[] } {
  const scores = new Map<Place, number>();
  const named = new Map<Word, Place>();
  const counted = new Set<string | undefined>();
  const isWildlife =
    words.some(isAnimal) &&
    actors.every(({ look, castIndex }) => castIndex === undefined && !isPerson(look.kind));
  words.forEach((word, at) => {
    const lead = leadUpTo(words, at);
    const own = isWildlife && word.text === 'pool' ? 'river' : namedBy(word, lead);
    const place = own ?? word.means.suggests;
    if (!place || isAbsent(lead) || isImagined(words, at)) return;
    if (!own && isTooFaint(word, words, isWildlife)) return;
    if (own) named.set(word, own);
    else if (counted.has(word.means.lemma)) return;
    counted.add(word.means.lemma);
    // A place that is only talked about counts for less, and of two equals the later one wins.
    scores.set(
      place,
      (scores.get(place) ?? 0) +
        weightOf(word, lead, own !== undefined) *
          (word.isSpoken ? 0.24 : own && word.means.isPlural ? 0.6 : 1) +
        at / 1e4,
    );
  });

  const [best] = [...scores].sort((a, b) => b[1] - a[1])[0] ?? [];
  if (!best) return { place: null, naming: [] };
  const naming = words.filter((word) => named.get(word) === best);
  // A bus to school is on its way there, not in the classroom.
  const ride = actors.map(({ mount }) => mount).find(Boolean);
  if (ride && isOneOf(INDOORS, best))
    return { place: ('home' in ride && ride.home) || 'road', naming };
  const [nearby, entering] = SEEN_FROM[best] ?? [];
  const people = actors.filter(({ look }) => isPerson(look.kind));
  if (
    nearby &&
    naming.length === 0 &&
    !ride &&
    (best === 'sky' ? people.length > 0 || words.some(isEarthbound) : actors.length > 0) &&
    actors.every(({ action }) => action !== entering)
  )
    return { place: nearby === 'beach' && !words.some(isOfTheSea) ? 'river' : nearby, naming };
  const narrowed = actors.map(({ action }) => action && NARROWER[best]?.[action]).find(Boolean);
  const isAfloat = words.some(
    ({ means }) => means.thing?.habitat === 'afloat' || means.action === 'ride',
  );
  const isDeep = best === 'sea' && scores.has('underwater') && people.length === 0;
  const place = best === 'sea' && isAfloat ? best : (narrowed ?? (isDeep ? 'underwater' : best));
  return { place, naming };
}
