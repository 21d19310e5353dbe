// One player alone, in the pose for what they do and feel.
import type { Emotion, Kind } from '@storytelling/art/cast/look';
import { place } from '@storytelling/art/draw/svg';
import { drawOnAllFours } from '@storytelling/art/puppet/all-fours';
import { heightOf } from '@storytelling/art/puppet/figure';
import type { PoseName } from '@storytelling/art/puppet/poses';
import type { Player } from '../players';
import { expressionOf, figureOf, sizeOf } from './acting';
import { grip, heldBy, isHeldOverhead, overhead } from './holding';
import { PERFORMANCES } from './performances';
import type { Piece, Stage, Tableau } from './stage';

const CHILD_HEIGHT = 245;
// prettier-ignore
const FOUR_LEGGED: readonly Kind[] = [
  'lion', 'tiger', 'wolf', 'fox', 'bear', 'panda', 'unicorn', 'dragon', 'cat', 'dog', 'pig',
];
/** On all fours, against a lion. */
const BULK: Partial<Record<Kind, number>> = { fox: 0.72, cat: 0.66, dog: 0.74, pig: 0.8 };
const TROUBLED: readonly (Emotion | undefined)[] = ['sad', 'scared', 'angry'];
/** The width that wings and tails add. */
const SPREAD: Partial<Record<Kind, number>> = { dragon: 80, dinosaur: 40, fox: 40, wolf: 40 };

type Footprint = Omit<Piece, 'drawing' | 'height'>;

const UPRIGHT: Footprint = { width: 172, zone: 'ground', faces: 'inward', canBeCropped: true };
const WHOLE: Footprint = { width: 200, zone: 'ground', faces: 'inward' };
const FLOATING: Footprint = { width: 250, zone: 'air', faces: 'onward' };
// prettier-ignore
const FOOTPRINTS: Partial<Record<PoseName, Footprint>> = {
  sit: WHOLE, read: WHOLE, eat: WHOLE, dance: WHOLE, kick: WHOLE, jump: WHOLE, work: WHOLE,
  swim: FLOATING, fly: FLOATING, tumble: { ...WHOLE, width: 230 }, 
  walk: { ...UPRIGHT, faces: 'onward' }, run: { ...WHOLE, faces: 'onward' },
};

function poseOf(
  { action, feeling, temper, spot }: Player,
  stage: Stage,
  isHolding: boolean,
): PoseName {
  if (stage.place === 'underwater') return 'swim';
  if (action === 'sit' && /chair|sofa/.test(spot?.thing.name ?? '')) return 'ride';
  const { poses = [], isSlight = false } = action ? PERFORMANCES[action] : {};
  if (poses.length > 0 && !(feeling && isSlight)) return stage.random.pick(poses);
  const mood = feeling ?? temper;
  if (isHolding) return TROUBLED.includes(mood) ? 'carry' : stage.random.pick(['hold', 'brave']);
  if (mood && (feeling || TROUBLED.includes(mood))) return mood;
  return stage.random.pick([mood ?? 'stand', mood ?? 'stand', 'wave', 'talk']);
}

function onAllFours(player: Player, stage: Stage): Piece {
  const { look, action } = player;
  const isMoving = action === 'run' || action === 'flee' || action === 'jump' || action === 'fly';
  const scale = sizeOf(player) * (BULK[look.kind] ?? 1);
  const drawing = drawOnAllFours(
    look,
    expressionOf(player, stage),
    isMoving ? 'bounding' : 'standing',
  );
  return {
    drawing: place(drawing, { scale }),
    width: 320 * scale,
    height: 235 * scale,
    zone: action === 'fly' ? 'air' : 'ground',
    faces: isMoving ? (action === 'flee' ? 'away' : 'onward') : 'inward',
  };
}

export function solo(player: Player, stage: Stage): Tableau {
  const { look, object, action } = player;
  if (player.isWild && FOUR_LEGGED.includes(look.kind) && !object)
    return { piece: onAllFours(player, stage), shows: [] };

  const held = heldBy(player, stage);
  const lofted = object && isHeldOverhead(object) ? object : undefined;
  const pose = lofted && action !== 'run' ? 'hold' : poseOf(player, stage, held !== undefined);
  const figure = figureOf(player, stage, { pose, ...(held && grip(held, pose)) });
  const [headX, headY] = figure.head;

  const drawing = place((lofted ? overhead(lofted, figure, stage) : '') + figure.drawing, {
    x: -headX / 2 - (held ? 18 : 0),
  });

  const footprint = FOOTPRINTS[pose] ?? UPRIGHT;
  const scale = sizeOf(player);
  const width = footprint.width + (SPREAD[look.kind] ?? 0) + ((held ?? lofted)?.size ?? 0) * 0.55;
  const piece: Piece = {
    ...footprint,
    ...(action === 'flee' && { faces: 'away' }),
    drawing: place(drawing, { scale }),
    width: width * scale * Math.sqrt(heightOf(look) / CHILD_HEIGHT),
    height: ((lofted ? 190 : 85) - headY) * scale,
    canBeCropped: footprint.canBeCropped && !look.extras.includes('wheelchair'),
  };
  return { piece, shows: [held?.thing ?? lofted ?? []].flat() };
}
