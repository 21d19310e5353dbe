// The invented families that a newcomer can sign in as.
import type { ChildDetails } from '../families/family';

export const moderatorEmail = 'moderator@example.com';

export interface DemoFamily {
  name: string;
  description: string;
  sub: string;
  email: string;
  pin: string;
  displayName: string;
  subscription: string | null;
  children: (ChildDetails & { nickname: string; handle: string })[];
}

export const demoFamilies: DemoFamily[] = [
  {
    name: 'Mia and Theo’s family',
    description: 'Illustrated stories, friends, comments, and things waiting for the parent.',
    sub: 'demo-mia',
    email: 'mia-family@example.com',
    pin: '1234',
    displayName: 'Mum',
    subscription: 'active',
    children: [
      { nickname: 'Mia', handle: 'moon_bunny', avatarColor: '#FF9DB4', avatarKind: 'rabbit' },
      { nickname: 'Theo', handle: 'rocket_bear', avatarColor: '#7CCBF5', avatarKind: 'bear' },
    ],
  },
  {
    name: 'Asha and Finn’s family',
    description: 'Mia’s friends, on the free trial.',
    sub: 'demo-asha',
    email: 'asha-family@example.com',
    pin: '1234',
    displayName: 'Dad',
    subscription: 'trial',
    children: [
      { nickname: 'Asha', handle: 'sunny_cat', avatarColor: '#8FDDB0', avatarKind: 'cat' },
      { nickname: 'Finn', handle: 'tiny_dragon', avatarColor: '#B7A6FA', avatarKind: 'dragon' },
    ],
  },
  {
    name: 'Zuri’s family',
    description: 'On the free plan, with one story and a friend request on its way.',
    sub: 'demo-zuri',
    email: 'zuri-family@example.com',
    pin: '1234',
    displayName: 'Gran',
    subscription: null,
    children: [
      { nickname: 'Zuri', handle: 'clever_fox', avatarColor: '#FFD666', avatarKind: 'fox' },
    ],
  },
];
