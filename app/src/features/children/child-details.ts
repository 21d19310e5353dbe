// A child's profile as a parent types it, and as the server takes it.
import type { Schemas } from '@storytelling/api';
import { BirthYear, NewChild, Nickname } from '@storytelling/api/zod';
import { AVATAR_KINDS } from '@storytelling/art/puppet/avatar';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { parseWholeNumber } from '../../text/numbers';
import { TypedHandle } from '../../text/typed-handle';
import { avatarColors } from '../../ui/house';

export const ChildDetails = NewChild.extend({
  nickname: z.string().trim().pipe(Nickname),
  handle: TypedHandle,
  birthYear: z.string().transform(parseWholeNumber).pipe(BirthYear),
});

export type TypedDetails = z.input<typeof ChildDetails>;
export type ValidDetails = z.output<typeof ChildDetails>;
export type DetailsControl = Control<TypedDetails, unknown, ValidDetails>;

type Child = Schemas['ChildProfile'];

export function detailsOf(child: Child): TypedDetails {
  const {
    nickname,
    handle,
    avatarColor,
    avatarKind,
    friendRequests,
    commentsOn,
    exploreOn,
    picturesOn,
  } = child;
  const switches = { friendRequests, commentsOn, exploreOn, picturesOn };
  return {
    nickname,
    handle,
    birthYear: String(child.birthYear),
    avatarColor,
    avatarKind,
    switches,
  };
}

/** A new child starts with a colour and an animal that no brother or sister has. */
export function newDetails(siblings: Child[]): TypedDetails {
  const taken = siblings.flatMap((child) => [child.avatarColor.toUpperCase(), child.avatarKind]);
  return {
    nickname: '',
    handle: '',
    birthYear: '',
    avatarColor: (avatarColors.find(({ wall }) => !taken.includes(wall)) ?? avatarColors[0]).wall,
    avatarKind: AVATAR_KINDS.find((kind) => !taken.includes(kind)),
    switches: { friendRequests: 'open', commentsOn: true, exploreOn: true, picturesOn: true },
  };
}
