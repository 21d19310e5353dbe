// What one verb or noun adds to the doings of its clause's subjects.
import { isPerson } from '../cast/look';
import { isDenied, linkIn, phraseOf } from './context';
import type { Actor, Doings, Relation, SeenThing } from './reading';
import { ACTIONS, type Action } from './vocabulary/doings';
import { wordSet } from './vocabulary/qualities';
import type { Word } from './words';

export const NOT_SUBJECTS = wordSet('his her my our him me us');
export const BEING = wordSet('was were is are');
const ONTO = wordSet('on onto in into aboard by');
export const PAST = wordSet('to with past over from after towards');
const AFTER = wordSet('after');
const ON_A_STRING = wordSet('balloon kite');
const HAVING = wordSet('had has have having');
const MEALS = wordSet('breakfast lunch dinner supper feast meal picnic snack');
// prettier-ignore
const RELATIONS = new Map<string, Relation>([
  ['on', 'on'], ['onto', 'on'], ['over', 'on'], ['up', 'on'], ['across', 'on'],
  ['in', 'in'], ['into', 'in'], ['inside', 'in'], ['behind', 'in'], ['under', 'under'], ['beneath', 'under'],
]);
const NOT_YET = /\b(?:place|somewhere|nowhere|hop\w+|refus\w+|forgot|unable|afraid|scared) to$/;
const RIDEABLE_SIZE = 180;

export interface Clause {
  subjects: Doings[];
  verb?: Action;
  /** Whether the next actor starts a new subject, joins the present one, or is only an object. */
  next: 'new' | 'joining' | 'object';
}

export function act(actors: readonly Doings[], action: Action): void {
  for (const actor of actors) {
    if (!actor.action || ACTIONS.indexOf(action) < ACTIONS.indexOf(actor.action))
      actor.action = action;
  }
}

export function canCarry(mount: SeenThing | Actor): boolean {
  if ('look' in mount) return !isPerson(mount.look.kind);
  return (
    mount.sort === 'vehicle' ||
    mount.name === 'broom' ||
    (mount.sort === 'animal' && mount.size >= RIDEABLE_SIZE)
  );
}

/** "Rode a horse", "flew the rocket", "sat on the dragon", "went by bus", but not "stood by the bus". */
export function isBoarded(mount: SeenThing | Actor, lead: readonly Word[]): boolean {
  const link = linkIn(lead, ONTO);
  const isVehicle = 'sort' in mount && mount.sort === 'vehicle';
  if (link === 'by') return isVehicle && lead[0]?.text === 'by';
  if (link) return isVehicle || link.startsWith('on');
  const isRidden = ({ means }: Word): boolean =>
    means.action === 'ride' || (means.action === 'fly' && isVehicle);
  return !linkIn(lead, PAST) && lead.some(isRidden);
}

export function noteActors(
  clause: Clause,
  word: Word,
  after: Word | undefined,
  actors: Actor[],
): void {
  const isCradled =
    clause.verb === 'hold' && actors[0]?.look.kind === 'baby' && clause.next === 'object';
  if (isCradled) act(clause.subjects, 'hug');
  if (isCradled || (clause.verb === 'hug' && after?.means.role === undefined))
    for (const subject of clause.subjects)
      subject.partner ??= actors.find((actor) => actor !== subject);
  const isMeAnd = word.text === 'me' && after?.text === 'and' && clause.next === 'new';
  if (NOT_SUBJECTS.has(word.text) && !isMeAnd) {
    // In "Dad drove us", everyone is aboard.
    if (clause.verb === 'ride') clause.subjects = [...clause.subjects, ...actors];
  } else if (clause.next !== 'object' && !word.isPossessive && !word.isSpoken) {
    clause.subjects = clause.next === 'new' ? actors : [...clause.subjects, ...actors];
    clause.next = 'joining';
  }
}

/** The chased flee, whichever way round the sentence has them. */
export function noteChase(clause: Clause, lead: readonly Word[], targets: readonly Doings[]): void {
  if (!lead.some(({ means }) => means.lemma === 'chase')) return;
  const isPassive = lead.some(({ text }) => text === 'by');
  act(targets, isPassive ? 'run' : 'flee');
  if (isPassive) act(clause.subjects, 'flee');
}

function noteSpot({ subjects, verb }: Clause, thing: SeenThing, lead: readonly Word[]): boolean {
  const relation = lead.map(({ text }) => RELATIONS.get(text)).find(Boolean);
  // "Looked in the box" and "put it on the table" move nobody.
  const isElsewhere =
    /look|hold|talk/.test(verb ?? '') ||
    subjects.some(({ object }) => object && verb !== 'sit') ||
    lead.some(({ text }) => /^(puts?|to|it|them)$/.test(text));
  if (!relation || isElsewhere || thing.sort || subjects.includes(thing)) return false;
  for (const subject of subjects) subject.spot ??= { relation, thing };
  return true;
}

export function noteThing(
  clause: Clause,
  thing: SeenThing,
  lead: readonly Word[],
  isSubject: boolean,
): void {
  // In "the bird flew off", nobody else flies.
  if (isSubject) {
    clause.subjects = clause.next === 'new' ? [thing] : [...clause.subjects, thing];
    clause.next = 'joining';
    return;
  }
  if (thing.isImagined || (thing.habitat !== 'hand' && noteSpot(clause, thing, lead))) return;
  const [holder] = clause.subjects;
  const canBeHeld = thing.habitat === 'hand' || ON_A_STRING.has(thing.name);
  if (
    !holder ||
    holder === thing ||
    !canBeHeld ||
    /look|flee/.test(clause.verb ?? '') ||
    linkIn(lead, AFTER)
  )
    return;
  holder.object ??= thing;
  if (clause.verb === 'hold') act([holder], 'hold');
  // Whoever flies a kite stays on the ground.
  if (thing.name === 'kite') for (const flier of clause.subjects) flier.action = 'play';
}

/** "A place to sleep" is no sleeping, and whoever "was painted" holds no brush. */
const isUndone = ({ text }: Word, lead: readonly Word[]): boolean =>
  isDenied(lead) ||
  NOT_YET.test(phraseOf(lead)) ||
  (/(ed|eaten)$/.test(text) && /^(was|were|been|be)$/.test(lead[0]?.text ?? ''));

export function noteVerb(clause: Clause, word: Word, lead: readonly Word[]): void {
  const { action } = word.means;
  if (MEALS.has(word.means.lemma ?? '') && linkIn(lead, HAVING)) act(clause.subjects, 'eat');
  if (action || BEING.has(word.text)) {
    clause.verb = action;
    clause.next = clause.subjects.length > 0 && lead[0]?.text !== 'there' ? 'object' : 'new';
  }
  // Holding shows only once there is something to hold.
  if (action && action !== 'hold' && !word.isSpoken && !isUndone(word, lead))
    act(clause.subjects, action);
}
