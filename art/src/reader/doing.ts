// Works out what each actor does and feels, by following the subject of each clause.
import { isPerson } from '../cast/look';
import { isDenied, leadUpTo, linkIn, neighboursOf } from './context';
import type { Actor, SeenThing } from './reading';
import { ACTIONS, type Action } from './vocabulary/doings';
import { wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const NOT_SUBJECTS = wordSet('his her my our him me us');
const JOINS = wordSet('and but so then when while because until as that who');
const BEING = wordSet('was were is are');
const ONTO = wordSet('on onto in into aboard by');
const PAST = wordSet('to with past over from after towards');
const ON_A_STRING = wordSet('balloon kite');
const HAVING = wordSet('had has have having');
const MEALS = wordSet('breakfast lunch dinner supper feast meal picnic snack');
const ABOARD = wordSet('ride sit sleep');
const RIDEABLE_SIZE = 180;

interface Clause {
  subjects: Actor[];
  verb?: Action;
  /** Whether the next actor starts a new subject, joins the present one, or is only an object. */
  next: 'new' | 'joining' | 'object';
}

function act(actors: readonly Actor[], action: Action): void {
  for (const actor of actors) {
    if (!actor.action || ACTIONS.indexOf(action) < ACTIONS.indexOf(actor.action))
      actor.action = action;
  }
}

function canCarry(mount: SeenThing | Actor): boolean {
  if ('look' in mount) return !isPerson(mount.look.kind);
  return (
    mount.sort === 'vehicle' ||
    mount.name === 'broom' ||
    (mount.sort === 'animal' && mount.size >= RIDEABLE_SIZE)
  );
}

/** "Rode a horse", "flew the rocket", "sat on the dragon", "went by bus", but not "stood by the bus". */
function isBoarded(mount: SeenThing | Actor, lead: readonly Word[]): boolean {
  const link = linkIn(lead, ONTO);
  const isVehicle = 'sort' in mount && mount.sort === 'vehicle';
  if (link === 'by') return isVehicle && lead[0]?.text === 'by';
  if (link) return isVehicle || link.startsWith('on');
  const isRidden = ({ means }: Word): boolean =>
    means.action === 'ride' || (means.action === 'fly' && isVehicle);
  return !linkIn(lead, PAST) && lead.some(isRidden);
}

function noteActors(clause: Clause, word: Word, lead: readonly Word[], actors: Actor[]): void {
  if (lead.some(({ means }) => means.lemma === 'chase')) act(actors, 'flee');
  if (clause.verb === 'hug')
    for (const subject of clause.subjects)
      subject.partner ??= actors.find((actor) => actor !== subject);
  if (NOT_SUBJECTS.has(word.text)) {
    // In "Dad drove us", everyone is aboard.
    if (clause.verb === 'ride') clause.subjects = [...clause.subjects, ...actors];
  } else if (clause.next !== 'object' && !word.isPossessive) {
    clause.subjects = clause.next === 'new' ? actors : [...clause.subjects, ...actors];
    clause.next = 'joining';
  }
}

function noteThing(clause: Clause, thing: SeenThing, after: Word | undefined): void {
  // In "the bird flew off", nobody else flies.
  if (clause.next === 'new' && after?.means.action) clause.subjects = [];
  const [holder] = clause.subjects;
  const canBeHeld = thing.habitat === 'hand' || ON_A_STRING.has(thing.name);
  if (!holder || !canBeHeld || thing.isWished || clause.verb === 'look') return;
  holder.object ??= thing;
  // Whoever flies a kite stays on the ground.
  if (thing.name === 'kite') for (const flier of clause.subjects) flier.action = 'play';
}

/** Fills in each actor's `action`, `feeling`, `mount` and `object`. */
export function followActions(
  words: readonly Word[],
  actorsAt: ReadonlyMap<Word, Actor[]>,
  thingAt: ReadonlyMap<Word, SeenThing>,
): void {
  // The subject outlives its sentence, as in "Pip stopped. Then ran."
  let clause: Clause = { subjects: [], next: 'new' };
  words.forEach((word, at) => {
    const lead = leadUpTo(words, at);
    const [before, after] = neighboursOf(words, at);
    if (words[at - 1]?.sentence !== word.sentence)
      clause = { subjects: clause.subjects, next: 'new' };
    else if (clause.next === 'object' && (!before || JOINS.has(word.text))) clause.next = 'new';

    const [actors, thing] = [actorsAt.get(word), thingAt.get(word)];
    // In "Pip saw a bear eating", it is the bear that eats.
    if ((actors ?? thing?.sort === 'animal') && after?.means.action && after.text.endsWith('ing'))
      clause.next = 'new';
    const mount = thing ?? (NOT_SUBJECTS.has(word.text) ? undefined : actors?.[0]);
    if (mount && canCarry(mount) && isBoarded(mount, lead)) {
      for (const rider of clause.subjects) if (rider !== mount) rider.mount ??= mount;
    } else if (actors) noteActors(clause, word, lead, actors);
    else if (thing) noteThing(clause, thing, after);
    if (MEALS.has(word.text) && linkIn(lead, HAVING)) act(clause.subjects, 'eat');

    const { action, feeling } = word.means;
    if (action || BEING.has(word.text)) {
      clause.verb = action;
      clause.next = clause.subjects.length > 0 && before?.text !== 'there' ? 'object' : 'new';
    }
    if (action && !word.isSpoken && !isDenied(lead)) act(clause.subjects, action);

    const felt = isDenied(lead) ? feeling === 'happy' && 'sad' : feeling;
    const described = after && !NOT_SUBJECTS.has(after.text) ? actorsAt.get(after) : undefined;
    if (felt) for (const actor of described ?? clause.subjects) actor.feeling = felt;
  });

  // With a vehicle on the page, whoever rides, sits or sleeps is taken to do so aboard it.
  const vehicle = [...thingAt.values()].find(
    ({ sort, isWished }) => sort === 'vehicle' && !isWished,
  );
  const isAbed = words.some(({ means }) => means.place === 'bedroom' || means.place === 'home');
  for (const actor of isAbed ? [] : [...actorsAt.values()].flat())
    if (ABOARD.has(actor.action ?? '')) actor.mount ??= vehicle;
}
