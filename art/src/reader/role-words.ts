// Whom "Mum", "the dragon" or "a pirate" stands for: one of the cast, someone new, or nobody present.
import { isPerson, type Character } from '../cast/look';
import { lookOf, roleOf } from '../cast/look-of';
import type { Role } from '../cast/roles';
import { isAnimal, isFableFigure } from './animal-tales';
import { RELATIVES, castMember, isAddressed, newcomer, wholeCast, type Company } from './company';
import {
  isAbsent,
  isNamed,
  leadUpTo,
  neighboursOf,
  otherHalf,
  phraseOf,
  qualitiesOf,
} from './context';
import { dressUpAs } from './costumes';
import { genderAt } from './gender';
import type { Actor } from './reading';
import { COLORS, SUBJECT_PRONOUNS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const DESCRIBES =
  /(?<!\b(?:there|it|this|here) )\b(?:as(?= their| our)|be|became|become|am|are|were|is|was)(?: (?:now|also|really|still|once|just|already))?(?: (?:an?|our|their|the|my|his|her|best|good|great|close|very)(?: \w+){0,2})?$/;
const HUMAN_ACTIONS = wordSet(
  'talk read write cook dance sing paint ride sleep wear juggle hug build',
);
const PLAIN_WORDS = wordSet('girl boy child man woman baby');
/** Deeds that a puppet can show, and a plain picture of the animal cannot. */
const LIVELY_ACTIONS = wordSet(
  'run flee jump climb swim dig hide fall kick play eat drink wash wake',
);
const SPOUSES = wordSet('wife husband');
const FAMILY = wordSet('mother father parent sister brother baby child friend');

/** The words after the one at `at`, up to the next that could be a subject. */
function predicateOf(words: readonly Word[], at: number): Word[] {
  const rest = words.slice(at + 1).filter(({ clause }) => clause === words[at]?.clause);
  const nextSubject = rest.findIndex(
    (later) => isNamed(later) || later.means.role || SUBJECT_PRONOUNS.has(later.text),
  );
  return nextSubject < 0 ? rest : rest.slice(0, nextSubject);
}

const does = (words: readonly Word[], role: Role, actions: ReadonlySet<string>): boolean =>
  words.some(
    (word, at) =>
      word.means.role === role &&
      predicateOf(words, at).some(({ means }) => actions.has(means.action ?? '')),
  );

/** A dog that is only mentioned stays on four legs. One that talks, or is called Dog, stands up. */
const actsHuman = (words: readonly Word[], role: Role): boolean =>
  does(words, role, HUMAN_ACTIONS) ||
  words.some(
    (word, at) =>
      word.means.role === role &&
      ((word.isCapital && !word.means.isPlural) ||
        /\b(said|asked|replied) the$/.test(phraseOf(leadUpTo(words, at))) ||
        predicateOf(words, at).some(({ means }) => means.feeling)),
  );

/** A goat's mother and a snail's friends are not people, nor is "the baby" after "a baby monkey". */
function isAnimalsKin({ words, actors }: Company, at: number, role: Role): boolean {
  const isYoungAnimal = (word: Word, place: number): boolean =>
    isAnimal(word) && neighboursOf(words, place)[0]?.text === 'baby';
  if (role.name === 'baby' && words.some(isYoungAnimal)) return true;
  const isSpoken = words[at]?.isSpoken;
  const isOwned =
    leadUpTo(words, at).some(({ text }) => /^(his|her|its|their|had|has)$/.test(text)) ||
    words[at - 1]?.isPossessive ||
    isSpoken;
  if (!SPOUSES.has(role.name) && !(FAMILY.has(role.name) && isOwned)) return false;
  const told = isSpoken ? words.filter((word) => !word.isSpoken) : words.slice(0, at);
  // A puppet's relatives are drawn in its likeness.
  const hasOtherOwner = actors.some(
    ({ look, castIndex }) =>
      RELATIVES.has(role.name) || isPerson(look.kind) || castIndex !== undefined,
  );
  return !hasOtherOwner && told.some(isAnimal);
}

/** "Mr" in "Mr Fox", "dragon" in "Ember the dragon", "Mum" in "Mum's hat", "hero" in "she was a hero". */
function addsNobody(company: Company, word: Word, at: number, role: Role): boolean {
  const { words, actors } = company;
  const after = neighboursOf(words, at)[1]?.means;
  const isTitle = !word.isPossessive && (after?.role ?? after?.thing?.sort === 'animal');
  if (!word.means.isPlural && (isTitle || otherHalf(words, at, isNamed))) return true;
  // In "her friend the ant" and "the hunter's wife", only the second is there.
  const [article, second] = words.slice(at + 1, at + 3);
  if (
    word.text === 'friend' &&
    article?.text === 'the' &&
    article.sentence === word.sentence &&
    second &&
    isAnimal(second)
  )
    return true;
  if (word.isPossessive && after?.role && isPerson(role.kind ?? 'child')) return true;
  const isNewPerson =
    isPerson(role.kind ?? 'child') && actors.every(({ label }) => label !== role.name);
  if (word.isPossessive || (word.isSpoken && !isAddressed(company, at)))
    return (
      isNewPerson &&
      (actors.length > 0 ||
        words.some(
          (other) => (isNamed(other) || (word.isSpoken && isAnimal(other))) && !other.isSpoken,
        ))
    );
  const hasSubject = actors.length > 0 || words.slice(0, at).some(isFableFigure);
  return isNewPerson && hasSubject && DESCRIBES.test(phraseOf(leadUpTo(words, at)));
}

/** "The boy" or "the child" is one who is here already, as "a boy" is not. */
function metAlready({ actors }: Company, role: Role, lead: readonly Word[]): Actor | undefined {
  if (!PLAIN_WORDS.has(role.name) || !lead.some(({ text }) => text === 'the')) return undefined;
  return actors.find(
    ({ look, gender = role.gender, label }) =>
      label !== 'me' && look.kind === role.kind && (role.gender ?? gender) === gender,
  );
}

function castMemberFor(company: Company, role: Role, lead: readonly Word[]): Actor | undefined {
  const plays = (character: Character, index: number): boolean => {
    const own = roleOf(character);
    const { kind, skin, outfit, extras } = lookOf(character);
    const isNamedHere = company.words.some(({ castIndex }) => castIndex === index);
    const isAnother = ({ text, means }: Word): boolean =>
      means.color
        ? COLORS[means.color].fur !== skin
        : text === 'another' || (isNamedHere && /^an?$/.test(text));
    if (lead.some(isAnother)) return false;
    if (own.name === role.name || (!isPerson(kind) && kind === role.kind)) return true;
    if (isNamedHere || (own.gender && own.gender !== role.gender)) return false;
    if (role.kind) return kind === role.kind && PLAIN_WORDS.has(role.name);
    return role.outfit === outfit && (role.extras ?? []).every((extra) => extras.includes(extra));
  };
  return castMember(company, company.cast.findIndex(plays));
}

function parents(company: Company, role: Role): Actor[] {
  return [
    newcomer(company, 'mother', { ...role, gender: 'she' }),
    newcomer(company, 'father', { ...role, gender: 'he' }),
  ];
}

/** The role as the word before it changes it: "old man", "baby brother", "King Lion", "lion king". */
function titled(role: Role, before: Word | undefined): Role {
  if (before?.text === 'old' && role.kind === 'grown_up') return { ...role, kind: 'grandparent' };
  if (before?.text === 'female')
    return { ...role, gender: 'she', extras: role.extras?.filter((extra) => extra !== 'beard') };
  // "The hunter's wife" is no relative of the hero's.
  if (SPOUSES.has(role.name) && before?.means.role?.kind === 'grown_up')
    return { ...role, name: 'person' };
  const title = before?.isPossessive ? undefined : before?.means.role;
  if (!title) return role;
  const keepsKind = title.kind === 'baby' || !isPerson(title.kind ?? 'child');
  return { ...title, ...role, kind: keepsKind ? title.kind : role.kind };
}

export function byRole(company: Company, word: Word, at: number, role: Role): Actor[] {
  const { words, cast } = company;
  const { isPlural, thing } = word.means;
  const lead = leadUpTo(words, at);
  if (
    isAbsent(lead) ||
    dressUpAs(company, at, role) ||
    isAnimalsKin(company, at, role) ||
    addsNobody(company, word, at, role)
  )
    return [];

  const member = isPlural
    ? undefined
    : (metAlready(company, role, lead) ?? castMemberFor(company, role, lead));
  if (member) return [member];
  if (isPlural && role.name === 'friend' && cast.length > 1) return wholeCast(company);
  if (isPlural && role.name === 'parent') return parents(company, role);

  const played = titled(role, neighboursOf(words, at)[0]);
  const isWild = played === role && !isPerson(role.kind ?? 'child') && !actsHuman(words, role);
  const isLively =
    does(words, role, LIVELY_ACTIONS) || lead.some(({ means }) => means.lemma === 'chase');
  if (isWild && thing && (role.kind === 'bird' || role.name === 'animals' || !isLively)) return [];
  const gender = played.gender ?? (isPlural || isAnimal(word) ? undefined : genderAt(words, at));
  return [
    Object.assign(newcomer(company, role.name, { ...played, gender }, qualitiesOf(words, at)), {
      isWild,
    }),
  ];
}
