// What the reader finds on a page.
import type { Emotion, Look } from '../cast/look';
import type { Gender } from '../cast/roles';
import type { Place, TimeOfDay, Weather } from '../scenery/places';
import type { Qualities } from './context';
import type { Action } from './vocabulary/doings';
import type { Thing } from './vocabulary/thing';

export type SeenThing = Thing & Omit<Qualities, 'size'> & { isWished?: boolean };

/** Someone present: one of the cast, or anyone else whom the page mentions. */
export interface Actor extends Qualities {
  label: string;
  castIndex?: number;
  look: Look;
  /** Where the words say. */
  gender?: Gender;
  /** Only what this page says; the character's own emotion applies otherwise. */
  feeling?: Emotion;
  action?: Action;
  /** The page treats them as an animal, not as someone who talks. */
  isWild?: boolean;
  /** What they ride, and what they hold, eat or play with. Both are among the page's own. */
  mount?: SeenThing | Actor;
  object?: SeenThing;
  /** Whom they hug. */
  partner?: Actor;
}

export type Question = 'who' | 'where' | 'what';

export interface Mention {
  /** The range in the page, in UTF-16 units. */
  start: number;
  end: number;
  role: Question;
  /** What the words were taken for, properly spelt. */
  label: string;
  castIndex?: number;
  look?: Look;
  emoji?: string;
}

export interface PageReading {
  who: Actor[];
  /** Named on the page, or else suggested by what is in it. */
  place: Place | null;
  things: SeenThing[];
  /** The first thing done and the last thing felt, by anyone: all there is to go on if nobody is named. */
  action?: Action;
  feeling?: Emotion;
  time: TimeOfDay | null;
  weather: Weather | null;
  /** In page order, never overlapping. */
  mentions: Mention[];
  /** What the page leaves unsaid. Empty for a page that is not in English, as nothing is known. */
  missing: Question[];
}
