// How each action is shown.
import type { Expression } from '@storytelling/art/puppet/faces';
import type { PoseName } from '@storytelling/art/puppet/poses';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';

interface Performance {
  poses: PoseName[];
  /** The face that goes with it, unless the page gives a feeling. */
  face?: Expression;
  /** What it is done with. */
  tool?: readonly [picture: string, size: number];
  /** So slight that a feeling's pose says more. */
  isSlight?: boolean;
}

export const PERFORMANCES: Record<Action, Performance> = {
  wake: { poses: ['happy'] },
  sleep: { poses: [], face: 'asleep' },
  lie: { poses: ['sit'] },
  blaze: { poses: ['angry'], face: 'happy' },
  juggle: { poses: ['happy'] },
  conjure: { poses: ['hold'], tool: ['🪄', 100] },
  drink: { poses: ['eat'], tool: ['🥤', 64] },
  wear: { poses: [] },
  ride: { poses: ['walk'] },
  swim: { poses: ['jump'] },
  fly: { poses: ['fly'] },
  hug: { poses: ['carry'] },
  wash: { poses: ['hold'], tool: ['🧽', 60] },
  read: { poses: ['read'], tool: ['📖', 95] },
  eat: { poses: ['eat'], tool: ['🍎', 60] },
  cook: { poses: ['hold'], tool: ['🥄', 80] },
  dance: { poses: ['dance', 'dance', 'happy'] },
  kick: { poses: ['kick'] },
  climb: { poses: ['climb'] },
  sing: { poses: ['talk', 'wave', 'dance'], face: 'happy' },
  paint: { poses: ['hold'], tool: ['🖌', 72] },
  write: { poses: ['read'], tool: ['📝', 76] },
  dig: { poses: ['work'], tool: ['shovel', 135] },
  sweep: { poses: ['work'], tool: ['🧹', 140] },
  build: { poses: ['brave'], tool: ['🔨', 76] },
  fish: { poses: ['hold'], tool: ['🎣', 150] },
  hide: { poses: ['scared'] },
  fall: { poses: ['tumble'], face: 'scared' },
  flee: { poses: ['run'], face: 'scared' },
  jump: { poses: ['jump'] },
  run: { poses: ['run'] },
  play: { poses: ['jump', 'run', 'happy', 'dance'] },
  sit: { poses: ['sit'] },
  hold: { poses: [] },
  wave: { poses: ['wave'], isSlight: true },
  walk: { poses: ['walk'], isSlight: true },
  look: { poses: ['point', 'curious'], isSlight: true },
  talk: { poses: ['talk', 'wave', 'point'], isSlight: true },
};
