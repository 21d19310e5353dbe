// Works out what everyone does and feels, by following the subject of each clause.
import {
  BEING,
  NOT_SUBJECTS,
  PAST,
  act,
  canCarry,
  isBoarded,
  noteActors,
  noteChase,
  noteThing,
  noteVerb,
  type Clause,
} from './clause';
import { isDenied, leadUpTo, linkIn, neighboursOf, phraseOf } from './context';
import { lookUp } from './lexicon';
import type { Actor, Doings, SeenThing } from './reading';
import { DETERMINERS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const JOINS = wordSet('and but so then when while because until as that who');
const ABOARD = wordSet('ride sit sleep');
const RELATIVE = wordSet('that who which');
const ITSELF = wordSet('it he she');

const isVerb = ({ text, means }: Word): boolean =>
  Boolean(means.action ?? (means.feeling && /(ed|[^su]s)$/.test(text))) || BEING.has(text);

/** Fills in the doings of each actor and thing, and gives back those that are nobody's. */
export function followActions(
  words: readonly Word[],
  actorsAt: ReadonlyMap<Word, Actor[]>,
  thingAt: ReadonlyMap<Word, SeenThing>,
): Doings {
  const unclaimed: Doings = {};
  // The subject outlives its sentence, as in "Pip stopped. Then ran."
  let clause: Clause = { subjects: [unclaimed], next: 'new' };
  let lastAnimal: Doings[] = [];
  words.forEach((word, at) => {
    const lead = leadUpTo(words, at);
    const [before, after] = neighboursOf(words, at);
    if (words[at - 1]?.sentence !== word.sentence)
      clause = { subjects: clause.subjects, next: 'new' };
    else if (clause.next === 'object' && (!before || JOINS.has(word.text))) clause.next = 'new';

    const [actors, thing] = [actorsAt.get(word), thingAt.get(word)];
    const animal = thing?.sort === 'animal' ? [thing] : actors?.filter(({ isWild }) => isWild);
    const beings = actors ?? animal;
    const hasVerb = after !== undefined && isVerb(after);
    // In "Pip saw a bear eating" it is the bear that eats, and a run-on sentence changes subject alike.
    const isJoined =
      clause.next === 'joining' && (!before || words[at - lead.length - 1]?.text === 'and');
    if (beings && hasVerb && !isJoined && !linkIn(lead, PAST)) clause.next = 'new';
    if (!actors && ITSELF.has(word.text) && after?.means.action) clause.subjects = lastAnimal;
    // In "the wind swept the yard", nobody sweeps.
    const isForce =
      !beings && !thing && /^((and|but|then|so) )?(the|an?)( \w+)?$/.test(phraseOf(lead));
    if (isForce && clause.next === 'new' && after?.means.action) clause.subjects = [{}];
    // In "butterflies that flew", nobody else flies.
    const antecedent =
      before && RELATIVE.has(word.text) && (thingAt.get(before) ?? actorsAt.get(before));
    if (antecedent && after?.means.action) clause.subjects = [antecedent].flat();
    if (animal?.length) lastAnimal = animal;
    if (beings) noteChase(clause, lead, beings);

    const mount = thing ?? (NOT_SUBJECTS.has(word.text) ? undefined : actors?.[0]);
    if (mount && !word.isSpoken && canCarry(mount) && isBoarded(mount, lead)) {
      for (const rider of clause.subjects) if (rider !== mount) rider.mount ??= mount;
    } else if (actors) noteActors(clause, word, after, actors);
    else if (thing && !word.isSpoken) {
      const opens = clause.next === 'new' && (hasVerb || (Boolean(animal) && !clause.verb));
      noteThing(
        clause,
        thing,
        lead,
        !word.isPossessive && (opens || (Boolean(animal) && isJoined)),
      );
    }
    // After speech, the speaker follows the verb: "Moo," said the cow.
    if (word.means.action === 'talk' && !word.isSpoken && words[at - 1]?.isSpoken)
      clause = { subjects: [], next: 'new' };
    else noteVerb(clause, word, lead);
    // "The sleeping lion".
    const state =
      DETERMINERS.has(lead[1]?.text ?? '') &&
      before?.text.endsWith('ing') &&
      lookUp(before.text)?.action;
    if (beings && state) act(beings, state);

    const { feeling } = word.means;
    const felt = isDenied(lead) ? feeling === 'happy' && 'sad' : feeling;
    const described = after && !NOT_SUBJECTS.has(after.text) ? actorsAt.get(after) : undefined;
    if (felt) for (const actor of described ?? clause.subjects) actor.feeling = felt;
  });

  // With a vehicle on the page, whoever rides, sits or sleeps is taken to do so aboard it.
  const vehicle = [...thingAt.values()].find(
    ({ sort, isImagined }) => sort === 'vehicle' && !isImagined,
  );
  const isAbed = words.some(({ means }) => means.place === 'bedroom' || means.place === 'home');
  for (const actor of isAbed ? [] : [...actorsAt.values()].flat())
    if (ABOARD.has(actor.action ?? '')) actor.mount ??= vehicle;
  return unclaimed;
}
