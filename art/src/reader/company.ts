// The actors found on a page so far, each entered once.
import { isPerson, type Character } from '../cast/look';
import { dress, lookOf, roleOf } from '../cast/look-of';
import type { Role } from '../cast/roles';
import { seededRandom } from '../draw/random';
import type { Qualities } from './context';
import type { Actor } from './reading';
import { COLORS, wordSet } from './vocabulary/qualities';
import type { Word } from './words';

const RELATIVES = wordSet('mother father parent sister brother baby grandma grandpa aunt uncle');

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

/** Their look comes from their label alone, so "Mum" is the same on every page, and takes after the hero. */
export function newcomer(
  company: Company,
  label: string,
  role: Partial<Role>,
  qualities: Qualities = { count: 1 },
): Actor {
  const hero = [
    ...company.cast.map((member) => lookOf(member)),
    ...company.actors.map(({ look }) => look),
  ].find(({ kind }) => isPerson(kind));
  const isCreature = role.kind && !isPerson(role.kind);
  const fur = isCreature && qualities.color ? COLORS[qualities.color].fur : role.skin;
  const skin = RELATIVES.has(role.name ?? '') ? hero?.skin : fur;
  return enter(company, {
    label,
    ...qualities,
    gender: role.gender,
    look: dress({ ...role, skin }, seededRandom(`the ${label}`)),
  });
}

export const isNamed = (word: Word): boolean =>
  word.castIndex !== undefined || word.isName === true;
