// What the reader finds on a page.
import type { Emotion, Look } from '../cast/look';
import type { Gender } from '../cast/roles';
import type { Hardship, Place, TimeOfDay, Weather } from '../scenery/places';
import type { Qualities } from './context';
import type { Action } from './vocabulary/doings';
import type { Thing } from './vocabulary/thing';

/** What someone or something does on this page. All that it refers to is among the page's own. */
export interface Doings {
  /** Only what this page says; a character's own emotion applies otherwise. */
  feeling?: Emotion;
  action?: Action;
  /** What they ride, and what they hold, eat or play with. */
  mount?: SeenThing | Actor;
  object?: SeenThing;
  /** Whom they hug. */
  partner?: Actor;
  /** What they are on, in or under. */
  spot?: { relation: Relation; thing: SeenThing };
}

export type Relation = 'on' | 'in' | 'under';

export interface SeenThing extends Thing, Omit<Qualities, 'size'>, Doings {
  /** Only wanted, dreamt of, looked for or talked about. */
  isImagined?: boolean;
  /** How often the page names it, where a mention in speech counts half. */
  prominence?: number;
}

/** One of the cast, or anyone else whom the page mentions. */
export interface Actor extends Qualities, Doings {
  label: string;
  castIndex?: number;
  look: Look;
  /** Where the words say. */
  gender?: Gender;
  /** The page treats them as an animal, not as someone who talks. */
  isWild?: boolean;
  /** How many of the page's words stand for them alone. */
  prominence?: number;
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
  /** Those who are not there, but are dreamt of, missed or talked about. */
  thoughtOf: Actor[];
  /** Named on the page, or else suggested by what is in it. */
  place: Place | null;
  things: SeenThing[];
  /** What is done by nobody in particular, as in "Swim together!". */
  unclaimed: Doings;
  time: TimeOfDay | null;
  weather: Weather | null;
  hardship?: Hardship;
  /** In page order, never overlapping. */
  mentions: Mention[];
  /** What the page leaves unsaid. Empty for a page that is not in English, as nothing is known. */
  missing: Question[];
}
