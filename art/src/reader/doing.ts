// Works out what each actor does and feels, by following the subject of each clause.
import { isDenied, leadUpTo, linkIn } from './context';
import type { Actor, SeenThing } from './reading';
import { isPerson } from '../cast/look';
import { ACTIONS, type Action } from './vocabulary/doings';
import { ONTO, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const NOT_SUBJECTS = wordSet('his her my our him me us');
const JOINS = wordSet('and but so then when while because until as that who');
const RIDEABLE_SIZE = 180;

function act(actor: Actor, action: Action): void {
  if (!actor.action || ACTIONS.indexOf(action) < ACTIONS.indexOf(actor.action))
    actor.action = action;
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
function isBoarded(mount: SeenThing | Actor, lead: readonly Word[], verb?: Action): boolean {
  const link = linkIn(lead, ONTO);
  const isVehicle = 'sort' in mount && mount.sort === 'vehicle';
  if (link === 'by') return isVehicle && lead[0]?.text === 'by';
  if (link) return isVehicle || link.startsWith('on');
  const isDirect = !lead.some(({ text }) => /^(to|with|past|over|from|after|towards)$/.test(text));
  return (
    isDirect &&
    lead.some(({ means }) => means.action === verb) &&
    (verb === 'ride' || (verb === 'fly' && isVehicle))
  );
}

/** Fills in each actor's `action`, `feeling`, `mount` and `object`. */
export function followActions(
  words: readonly Word[],
  actorsAt: ReadonlyMap<Word, Actor[]>,
  thingAt: ReadonlyMap<Word, SeenThing>,
): void {
  let subjects: Actor[] = [];
  let verb: Action | undefined;
  /** Whether the next actor starts a new subject, joins the present one, or is only an object. */
  let slot: 'new' | 'joining' | 'object' = 'new';

  words.forEach((word, at) => {
    const lead = leadUpTo(words, at);
    const before = words[at - 1];
    if (before?.sentence !== word.sentence) [slot, verb] = ['new', undefined];
    else if (slot === 'object' && (before.clause !== word.clause || JOINS.has(word.text)))
      slot = 'new';

    // In "Dad drove us", everyone is aboard.
    if (verb === 'ride' && /^(us|me)$/.test(word.text))
      subjects = [...subjects, ...(actorsAt.get(word) ?? [])];
    const actors = NOT_SUBJECTS.has(word.text) ? undefined : actorsAt.get(word);
    const thing = thingAt.get(word);
    const target = thing ?? actors?.[0];
    if (target && canCarry(target) && isBoarded(target, lead, verb)) {
      for (const rider of subjects.filter((subject) => subject !== target)) rider.mount ??= target;
    } else if (actors && slot !== 'object' && !word.isPossessive) {
      subjects = slot === 'new' ? actors : [...subjects, ...actors];
      slot = 'joining';
    } else if (thing && slot === 'new' && words[at + 1]?.means.action) {
      // In "the bird flew off", nobody else flies.
      subjects = [];
    } else if (
      thing &&
      (thing.habitat === 'hand' || /balloon|kite/.test(thing.name)) &&
      verb !== 'look' &&
      subjects[0]
    ) {
      // Whoever flies a kite stays on the ground.
      if (thing.name === 'kite') for (const flier of subjects) flier.action = 'play';
      subjects[0].object ??= thing;
    }

    const { action, feeling } = word.means;
    if (action || /^(was|were|is|are)$/.test(word.text))
      [slot, verb] = [subjects.length > 0 && before?.text !== 'there' ? 'object' : 'new', action];
    if (isDenied(lead)) {
      if (feeling === 'happy') for (const subject of subjects) subject.feeling = 'sad';
      return;
    }
    if (action && !word.isSpoken) for (const subject of subjects) act(subject, action);
    if (feeling) {
      const next = words[at + 1];
      const described =
        next?.clause === word.clause && !NOT_SUBJECTS.has(next.text)
          ? actorsAt.get(next)
          : undefined;
      for (const actor of described ?? subjects) actor.feeling = feeling;
    }
  });
}
