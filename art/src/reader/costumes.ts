// Someone who becomes something else for a page: "Dad is a fireman", "Pip turned into a frog".
import { wearing } from '../cast/dress-up';
import { isPerson } from '../cast/look';
import { dress } from '../cast/look-of';
import type { Role } from '../cast/roles';
import { seededRandom } from '../draw/random';
import type { Company } from './company';
import type { Actor } from './reading';
import { COSTUME_PARTS } from './vocabulary/qualities';

/** The words from just before someone, who is "@", up to what they are said to be. */
const IS =
  /@ (?:(?:\w+ ){0,2}(?:be|is|was|am|are|became|becomes?|dress\w*(?: up)? as) )an?(?: \w+){0,2}$/;
const TURNS_INTO = /(?:turn\w* @|@ (?:\w+ )?turn\w*) into an?(?: \w+)?$/;

function become(actor: Actor, role: Role): void {
  const { look, label, castIndex } = actor;
  const random = seededRandom(`the ${label}`);
  if (!isPerson(role.kind ?? 'child')) actor.look = dress(role, random);
  else if (role.outfit ?? role.extras) {
    const extras = (role.extras ?? []).filter((extra) => extra !== 'beard');
    actor.look = extras.reduce(wearing, { ...look, outfit: role.outfit ?? look.outfit });
  } else if (castIndex === undefined && role.gender && !actor.gender && isPerson(look.kind))
    Object.assign(actor, {
      gender: role.gender,
      look: dress({ ...role, skin: look.skin }, random),
    });
}

/** Dresses whoever the role word at `at` describes, and says whether there was anyone. */
export function dressUpAs({ words, meant }: Company, at: number, role: Role): boolean {
  const [word, actors] = [...meant].at(-1) ?? [];
  if (!word || !actors || word.isPossessive || word.clause !== words[at]?.clause) return false;
  const phrase = words
    .slice(Math.max(0, words.indexOf(word) - 1), at)
    .map((other) => (other === word ? '@' : other.text))
    .join(' ');
  // "Ember was a dragon" tells us nothing new about one of the cast.
  const isNews = isPerson(role.kind ?? 'child') || actors[0]?.castIndex === undefined;
  const isSaidToBe =
    IS.test(phrase) &&
    !/\b(there|it|this|not|never)\b/.test(phrase) &&
    !/^(my|his|her)$/.test(word.text);
  const isChanged =
    TURNS_INTO.test(phrase) ||
    (isNews && (isSaidToBe || COSTUME_PARTS.has(words[at + 1]?.text ?? '')));
  if (isChanged) for (const actor of actors) become(actor, role);
  return isChanged;
}
