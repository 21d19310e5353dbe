// Draws one player: the pose and face for what they do and feel, with what they hold.
import { isPerson } from '@storytelling/art/cast/look';
import { INK, WHITE } from '@storytelling/art/draw/color';
import { oval, path } from '@storytelling/art/draw/geometry';
import { line, patch, place } from '@storytelling/art/draw/svg';
import { drawOnAllFours } from '@storytelling/art/puppet/all-fours';
import type { Expression } from '@storytelling/art/puppet/faces';
import { drawFigure, heightOf, type Acting, type Figure } from '@storytelling/art/puppet/figure';
import type { PoseName } from '@storytelling/art/puppet/poses';
import type { SeenThing } from '@storytelling/art/reader/reading';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import type { Player } from '../scene';
import type { Piece, Stage, Zone } from './stage';
import { drawThing } from './thing-pieces';

/** The poses that can show an action, and the thing that it is done with if the page names none. */
const PERFORMANCES: Record<
  Action,
  { poses: PoseName[]; tool?: readonly [picture: string, size: number] }
> = {
  wake: { poses: ['happy'] },
  sleep: { poses: ['sleep'] },
  ride: { poses: ['walk'] },
  swim: { poses: ['jump'] },
  fly: { poses: ['fly'] },
  hug: { poses: ['carry'] },
  wash: { poses: ['hold'], tool: ['🧽', 60] },
  read: { poses: ['read'], tool: ['📖', 95] },
  eat: { poses: ['eat'], tool: ['🥪', 60] },
  cook: { poses: ['hold'], tool: ['🍳', 90] },
  dance: { poses: ['dance', 'dance', 'happy'] },
  kick: { poses: ['kick'] },
  climb: { poses: ['climb'] },
  sing: { poses: ['talk', 'wave', 'dance'] },
  paint: { poses: ['hold'], tool: ['🖌', 72] },
  write: { poses: ['read'], tool: ['📝', 76] },
  dig: { poses: ['work'], tool: ['shovel', 135] },
  sweep: { poses: ['work'], tool: ['🧹', 140] },
  build: { poses: ['brave'], tool: ['🔨', 76] },
  fish: { poses: ['hold'], tool: ['🎣', 150] },
  hide: { poses: ['scared'] },
  fall: { poses: ['tumble'] },
  jump: { poses: ['jump'] },
  run: { poses: ['run'] },
  play: { poses: ['jump', 'run', 'happy', 'dance'] },
  sit: { poses: ['sit'] },
  hold: { poses: [] },
  wave: { poses: ['wave'] },
  walk: { poses: ['walk'] },
  look: { poses: ['point', 'curious'] },
  talk: { poses: ['talk', 'wave', 'point'] },
};

/** Actions so slight that a feeling's pose says more. */
const SLIGHT: readonly Action[] = ['hold', 'wave', 'walk', 'look', 'talk'];
const BOTH_HANDS: readonly PoseName[] = ['carry', 'read', 'sad', 'scared', 'sit'];
const TRAVELLING: readonly PoseName[] = ['walk', 'run', 'fly', 'swim'];
const WIDTHS: Partial<Record<PoseName, number>> = {
  sleep: 280,
  swim: 250,
  fly: 250,
  run: 200,
  dance: 200,
  kick: 200,
  tumble: 230,
};
const OVERHEAD = /^(umbrella|balloon|kite)$/;
const FOUR_LEGGED = /lion|tiger|wolf|fox|bear|panda|unicorn|dragon/;
const NEEDS_NO_AIR = /alien|robot/;
const AT_HOME_IN_WATER = /frog|penguin/;

const HELMET =
  patch(oval(0, -12, 90, 86), '#d8f4ff', 0.16) +
  line(oval(0, -12, 90, 86), '#f0fbff', 3.5) +
  line('M-70-38Q-60-72-28-84', WHITE, 6, 0.8);

/** How much larger or smaller than its puppet a player is drawn. */
export function sizeOf({ look, size, castIndex }: Player): number {
  const natural = /mouse|frog|bird|owl/.test(look.kind)
    ? 0.74
    : /elephant|dinosaur|dragon|monster/.test(look.kind)
      ? 1.16
      : 1;
  const told =
    castIndex === undefined && size
      ? { big: 1.3, small: isPerson(look.kind) ? 0.9 : 0.8 }[size]
      : 1;
  return natural * told;
}

export function expressionOf({ feeling, temper, action }: Player, { random }: Stage): Expression {
  if (action === 'sleep') return 'asleep';
  if (feeling) return feeling;
  if (action === 'fall') return 'scared';
  if (temper) return temper === 'happy' ? random.pick(['happy', 'happy', 'chatty']) : temper;
  return random.pick(
    action && /talk|sing|play|dance|jump/.test(action)
      ? ['chatty', 'chatty', 'happy']
      : ['calm', 'calm', 'chatty'],
  );
}

export function figureOf(
  player: Player,
  stage: Stage,
  acting: Partial<Acting> & Pick<Acting, 'pose'>,
): Figure {
  const { kind } = player.look;
  const isAirless =
    stage.place === 'space' || (stage.place === 'underwater' && !AT_HOME_IN_WATER.test(kind));
  const helmet = isAirless && !NEEDS_NO_AIR.test(kind) ? HELMET : '';
  return drawFigure(player.look, { expression: expressionOf(player, stage), helmet, ...acting });
}

function poseOf(player: Player, stage: Stage, isHolding: boolean): PoseName {
  const { action, feeling, temper } = player;
  if (stage.place === 'underwater' && action !== 'sleep') return 'swim';
  const { poses = [] } =
    action && !(feeling && SLIGHT.includes(action)) ? PERFORMANCES[action] : {};
  if (poses.length > 0) return stage.random.pick(poses);
  const mood = feeling ?? temper;
  if (isHolding)
    return mood === 'sad' || mood === 'scared' ? 'carry' : stage.random.pick(['hold', 'brave']);
  return mood ?? stage.random.pick(['stand', 'stand', 'wave', 'talk']);
}

function heldBy(
  { object, action }: Player,
  stage: Stage,
): { drawing: string; size: number } | undefined {
  const { drawProp } = stage;
  const [picture, size] = (action && PERFORMANCES[action].tool) ?? [];
  if (object && OVERHEAD.test(object.name)) return undefined;
  if (object) return { drawing: drawThing(object, object.size, stage), size: object.size };
  return picture && size ? { drawing: drawProp({ picture }, size), size } : undefined;
}

/** An umbrella over the head, or a balloon or kite on its string. It goes behind, to hide no face. */
function overhead(
  thing: SeenThing,
  { head: [headX, headY], hand: [handX, handY] }: Figure,
  { drawProp }: Stage,
): string {
  if (thing.name === 'umbrella')
    return place(drawProp(thing, 260), { x: handX + 6, y: headY + 86, rotate: -16 });
  const [x, y] = [headX + 112, headY - 66];
  return (
    line(path`M${handX} ${handY}Q${x + 8} ${headY} ${x} ${y - 30}`, INK, 2, 0.7) +
    place(drawProp(thing, 120), { x, y })
  );
}

function wildPiece(player: Player, stage: Stage): Piece {
  const { look, action } = player;
  const isMoving = action === 'run' || action === 'jump' || action === 'fly';
  const scale = sizeOf(player) * (look.kind === 'fox' ? 0.72 : 1);
  return {
    drawing: place(
      drawOnAllFours(look, expressionOf(player, stage), isMoving ? 'bounding' : 'standing'),
      { scale },
    ),
    width: 320 * scale,
    height: 235 * scale,
    zone: action === 'fly' ? 'air' : 'ground',
    faces: isMoving ? 'onward' : 'inward',
  };
}

export function soloPiece(player: Player, stage: Stage): Piece {
  if (player.isWild && FOUR_LEGGED.test(player.look.kind) && !player.object)
    return wildPiece(player, stage);
  const held = heldBy(player, stage);
  const lofted = player.object && OVERHEAD.test(player.object.name) ? player.object : undefined;
  const pose = poseOf(player, stage, (held ?? lofted) !== undefined);

  const centred = held ? place(held.drawing, { y: held.size * 0.45 }) : '';
  // Long tools are gripped in the middle with their working end down; the rest sit on the hand.
  const gripped =
    pose === 'work'
      ? place(centred, { x: 16, y: 28, flip: true })
      : place(centred, { x: 14, y: -(held?.size ?? 0) * 0.3 });
  const figure = figureOf(
    player,
    stage,
    BOTH_HANDS.includes(pose) ? { pose, inArms: centred } : { pose, inHand: gripped },
  );
  const scale = sizeOf(player);
  const zone: Zone = pose === 'fly' || pose === 'swim' ? 'air' : 'ground';
  const spread =
    player.look.kind === 'dragon'
      ? 80
      : /dinosaur|fox|wolf/.test(player.look.kind) || player.look.extras.includes('wings')
        ? 40
        : 0;
  const standing = heightOf(player.look);
  const lying = pose === 'sleep' ? -figure.hips[1] - 44 : 0;
  return {
    drawing: place(
      place((lofted ? overhead(lofted, figure, stage) : '') + figure.drawing, {
        x: -figure.head[0] / 2 - (held ? 18 : 0),
        y: lying,
      }),
      {
        scale,
      },
    ),
    width:
      ((WIDTHS[pose] ?? 172) + spread + ((held ?? lofted)?.size ?? 0) * 0.55) *
      scale *
      Math.sqrt(standing / 245),
    height: ((lofted ? 190 : 85) - figure.head[1] - lying) * scale,
    zone,
    faces: TRAVELLING.includes(pose) ? 'onward' : 'inward',
    canBeCropped:
      zone === 'ground' &&
      !/sleep|sit|read|eat|kick|jump|tumble|work|run/.test(pose) &&
      !player.look.extras.includes('wheelchair'),
  };
}
