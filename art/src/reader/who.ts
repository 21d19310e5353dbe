// Finds who is on a page: the cast, other named people, and the likes of "Mum" and "a wolf".
import { isPerson, type Character, type Look } from '../cast/look';
import { lookOf, roleOf } from '../cast/look-of';
import type { Role } from '../cast/roles';
import { castMember, isNamed, newcomer, wholeCast, type Company } from './company';
import { isAbsent, leadUpTo, linkIn, qualitiesOf } from './context';
import { byPronoun, genderAfter } from './pronouns';
import type { Actor } from './reading';
import { wordSet } from './vocabulary/qualities';
import type { Word } from './words';

/** What may stand between two words for one person: "Ember the dragon", "a girl called Pip". */
const SAME_PERSON =
  /^(|called|named|(whose )?name (is|was)|(the|(is|was) an?( very)?)( \w+){0,2})$/;
const BEING = wordSet('be became become am are were is was');
const BEFORE_PLACE_NAMES = wordSet('in at from of the on reached');

/** The role word or name beside this one that means the same person. */
function otherHalf(
  words: readonly Word[],
  at: number,
  fits: (word: Word) => boolean,
): Word | undefined {
  return words.slice(Math.max(0, at - 6), at + 7).find((word) => {
    if (word === words[at] || word.sentence !== words[at]?.sentence || !fits(word)) return false;
    const [first, ...rest] = words.slice(
      Math.min(at, words.indexOf(word)),
      Math.max(at, words.indexOf(word)) + 1,
    );
    const between = rest.slice(0, -1);
    const isBroken = first?.isPossessive || first?.clause !== rest.at(-1)?.clause;
    return !isBroken && SAME_PERSON.test(between.map(({ text }) => text || '-').join(' '));
  });
}

function byName(company: Company, word: Word, at: number): Actor | undefined {
  const { words } = company;
  const role = otherHalf(words, at, ({ means }) => Boolean(means.role) && !means.isPlural)?.means
    .role;
  const before = words[at - 1]?.clause === word.clause ? words[at - 1] : undefined;
  const standsAlone = !before && words[at + 1]?.clause !== word.clause;
  // Surnames, towns and cries of "Whoosh!" are capitalised too.
  if (
    !role &&
    (standsAlone ||
      word.isSpoken ||
      (before && (isNamed(before) || BEFORE_PLACE_NAMES.has(before.text))))
  )
    return undefined;
  if (otherHalf(words, at, ({ means }) => means.thing?.sort === 'animal' && !means.role))
    return undefined;
  const label = word.text.charAt(0).toUpperCase() + word.text.slice(1);
  return newcomer(company, label, { gender: genderAfter(words, at), ...role });
}

function plays(character: Character, role: Role, isNamedHere: boolean): boolean {
  const [own, look]: [Partial<Role>, Look] = [roleOf(character), lookOf(character)];
  if (own.name === role.name || (!isPerson(look.kind) && look.kind === role.kind)) return true;
  const isPlainWord =
    /^(girl|boy|child|man|woman|baby)$/.test(role.name) && look.kind === role.kind;
  const isDressedSo =
    !role.kind &&
    role.outfit === look.outfit &&
    (role.extras ?? []).every((extra) => look.extras.includes(extra));
  return (
    !isNamedHere && (isPlainWord || isDressedSo) && (!own.gender || own.gender === role.gender)
  );
}

/** A dog that is only mentioned stays on four legs. One that talks, feels or is called Dog is a character. */
function actsHuman(words: readonly Word[], word: Word): boolean {
  return words.some((other, at) => {
    if (other.means.role !== word.means.role) return false;
    const following = words.slice(at + 1, at + 4).filter(({ clause }) => clause === other.clause);
    const isSpeaker = /^(said|asked|replied)$/.test(words[at - 2]?.text ?? '');
    return (
      (other.isCapital && !other.means.isPlural) ||
      isSpeaker ||
      following.some(
        ({ means }) =>
          means.feeling || /talk|read|cook|dance|sing|paint|ride|sleep/.test(means.action ?? ''),
      )
    );
  });
}

function byRole(company: Company, word: Word, at: number, role: Role): Actor[] {
  const { words, cast } = company;
  const lead = leadUpTo(words, at);
  const { isPlural, thing } = word.means;
  const next = words[at + 1];
  const isTitle =
    next?.clause === word.clause &&
    (next.means.role || next.means.thing?.sort === 'animal') &&
    !isPlural;
  // "Mum's hat" and "Where is Mum?" do not put her in the picture.
  const isElsewhere =
    (word.isPossessive || word.isSpoken) &&
    company.actors.length > 0 &&
    company.actors.every(({ label }) => label !== role.name);
  const isSaidOfSomeone =
    linkIn(lead, BEING) &&
    company.actors.length > 0 &&
    !lead.some(({ text }) => /^(there|it|this|here|where)$/.test(text));
  if (
    isAbsent(lead) ||
    (isTitle && !word.isPossessive) ||
    (isElsewhere && isPerson(role.kind ?? 'child')) ||
    (isSaidOfSomeone && isPerson(role.kind ?? 'child')) ||
    (!isPlural && otherHalf(words, at, isNamed))
  )
    return [];

  const player = cast.findIndex((character, index) =>
    plays(
      character,
      role,
      words.some(({ castIndex }) => castIndex === index),
    ),
  );
  const member = isPlural ? undefined : castMember(company, player);
  if (member) return [member];
  if (thing && !actsHuman(words, word)) return [];
  if (role.name === 'friend' && isPlural && cast.length > 1) return wholeCast(company);
  if (role.name === 'parent' && isPlural) {
    const kin = company.actors[0]?.look.kind;
    if (kin && !isPerson(kin)) return [newcomer(company, 'family', { kind: kin }, { count: 2 })];
    return [
      newcomer(company, 'mother', { ...role, gender: 'she' }),
      newcomer(company, 'father', { ...role, gender: 'he' }),
    ];
  }
  const before = words[at - 1];
  const title =
    before?.clause === word.clause && !before.isPossessive ? before.means.role : undefined;
  const isOld = role.kind === 'grown_up' && lead[0]?.text === 'old';
  const kind = isOld
    ? 'grandparent'
    : title?.kind && (title.kind === 'baby' || !isPerson(title.kind))
      ? title.kind
      : role.kind;
  const actor = newcomer(company, role.name, { ...title, ...role, kind }, qualitiesOf(word, lead));
  actor.isWild = !title && !actsHuman(words, word);
  return [actor];
}

export function findWho(
  words: readonly Word[],
  cast: readonly Character[],
): Pick<Company, 'actors' | 'meant'> {
  const company: Company = { words, cast, actors: [], meant: new Map() };
  const resolve = (word: Word, at: number): Actor | Actor[] | undefined => {
    if (word.castIndex !== undefined) return castMember(company, word.castIndex);
    if (word.isName) return byName(company, word, at);
    if (word.means.role) return byRole(company, word, at, word.means.role);
    return word.isSpoken ? undefined : byPronoun(company, word);
  };
  words.forEach((word, at) => {
    const actors = [resolve(word, at) ?? []].flat();
    if (actors.length > 0) company.meant.set(word, actors);
  });
  return company;
}
