// The actors found on a page so far, each entered once.
import { isPerson, type Character } from '../cast/look';
import { dress, lookOf, roleOf } from '../cast/look-of';
import type { Role } from '../cast/roles';
import { seededRandom } from '../draw/random';
import { isNamed, neighboursOf, type Qualities } from './context';
import type { Actor } from './reading';
import { COLORS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

export const RELATIVES = wordSet(
  'mother father parent sister brother baby grandma grandpa aunt uncle wife husband',
);

export interface Company {
  words: readonly Word[];
  cast: readonly Character[];
  actors: Actor[];
  narrator?: Actor;
  /** Whom each word stands for. */
  meant: Map<Word, Actor[]>;
}

function enter({ actors }: Company, actor: Actor): Actor {
  const present = actors.find(
    ({ label, castIndex }) => castIndex === actor.castIndex && label === actor.label,
  );
  if (!present) actors.push(actor);
  return present ?? actor;
}

export function castMember(company: Company, castIndex: number): Actor | undefined {
  const character = company.cast[castIndex];
  return (
    character &&
    enter(company, {
      label: character.name,
      castIndex,
      gender: roleOf(character).gender,
      look: lookOf(character),
      count: 1,
    })
  );
}

export const wholeCast = (company: Company): Actor[] =>
  company.cast.flatMap((_, index) => castMember(company, index) ?? []);

/** A lone speaker is talking to someone, who is therefore present: "Come here, Grandpa", "Hello Zola". */
export function isAddressed({ words, actors }: Company, at: number): boolean {
  const [before, after] = neighboursOf(words, at);
  if (actors.length > 1 || /^(friend|sir|madam|child)$/.test(words[at]?.text ?? '')) return false;
  if (before) return /^(hello|hi|dear|bye|goodbye|sorry|thanks)$/.test(before.text);
  const rest = words.filter(
    (word, other) => other !== at && word.isSpoken && word.sentence === words[at]?.sentence,
  );
  return !after && rest.some((word) => !isNamed(word));
}

/** Relatives take after the hero: a child's have the child's skin, and a fox's are foxes in clothes. */
function familyLikeness(
  { words, actors, cast }: Company,
  { kind: age, gender }: Partial<Role>,
): Partial<Role & Qualities> {
  const looks = [
    ...actors.map(({ look }) => look),
    ...(actors.length > 0 ? [] : cast.map((member) => lookOf(member))),
    // "Her babies made Monkey glad" names the parent later.
    ...words.flatMap(({ isCapital, means: { role } }) =>
      isCapital && role?.kind && !isPerson(role.kind) ? { kind: role.kind, skin: role.skin } : [],
    ),
  ];
  const { kind, skin } = looks.find((look) => isPerson(look.kind)) ?? looks[0] ?? {};
  if (!kind || isPerson(kind)) return { skin };
  if (age === 'baby' || age === 'child') return { kind, skin, size: 'small' };
  return { kind, skin, size: 'big', outfit: gender === 'she' ? 'spots' : 'shirt' };
}

/** Their look comes from their label, so "Mum" is the same on every page. */
export function newcomer(
  company: Company,
  label: string,
  role: Partial<Role>,
  qualities: Qualities = { count: 1 },
): Actor {
  const hasFur = !isPerson(role.kind ?? 'child');
  const skin = hasFur && qualities.color ? COLORS[qualities.color].fur : role.skin;
  const { size = role.name === 'giant' ? 'big' : qualities.size, ...likeness } = RELATIVES.has(
    role.name ?? '',
  )
    ? familyLikeness(company, role)
    : {};
  const look = dress({ ...role, skin, ...likeness }, seededRandom(`the ${label}`));
  return enter(company, { ...qualities, label, size, gender: role.gender, look });
}
