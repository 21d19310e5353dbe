// Players aboard a vehicle, astride an animal or a bicycle, or on a dragon's back.
import { place } from '@storytelling/art/draw/svg';
import { SADDLE, drawOnAllFours } from '@storytelling/art/puppet/all-fours';
import { drawHead } from '@storytelling/art/puppet/head';
import type { SeenThing } from '@storytelling/art/reader/reading';
import { COLORS } from '@storytelling/art/reader/vocabulary/qualities';
import type { Player } from '../players';
import { bustOf, expressionOf, figureOf } from './acting';
import type { Piece, Stage } from './stage';
import { VEHICLES, type Vehicle } from './vehicles';

function aboard(vehicle: Vehicle, riders: readonly Player[], stage: Stage): Piece {
  const { back, front, seats, passengerScale, isClosed, climb = 0, width, height, zone } = vehicle;
  const passengers = seats.map(([x, y], seat) => {
    const rider = riders[seat];
    if (!rider) return '';
    const drawing = isClosed
      ? drawHead(rider.look, expressionOf(rider, stage))
      : bustOf(rider, stage, { pose: seat === 0 ? 'point' : 'wave' });
    return place(drawing, { x, y, scale: passengerScale });
  });
  return {
    drawing: place(back + passengers.reverse().join('') + front, {
      rotate: -climb,
      x: climb * 3,
      y: -climb * 3,
    }),
    width,
    height,
    zone,
    faces: 'onward',
  };
}

/** Riders one behind another, with the first one's hips at the origin. */
const inSaddle = (riders: readonly Player[], stage: Stage, scale: number): string =>
  riders
    .map((rider, seat) => {
      const { drawing, hips } = figureOf(rider, stage, { pose: 'ride' });
      return place(drawing, { x: -seat * 78 * scale, y: -hips[1] * scale, scale });
    })
    .reverse()
    .join('');

function onCreature(mount: Player, riders: readonly Player[], stage: Stage): Piece {
  const isFlying =
    /dragon|bird|owl/.test(mount.look.kind) ||
    [mount, ...riders].some(({ action }) => action === 'fly');
  const scale = 1.35;
  const steed = place(drawOnAllFours(mount.look, expressionOf(mount, stage), 'bounding'), {
    scale,
  });
  return {
    drawing:
      steed + place(inSaddle(riders, stage, 0.8), { x: SADDLE[0] * scale, y: SADDLE[1] * scale }),
    width: 470,
    height: 350,
    zone: isFlying ? 'air' : 'ground',
    faces: 'onward',
  };
}

function astride(mount: SeenThing, riders: readonly Player[], stage: Stage): Piece {
  const size = mount.sort === 'animal' ? Math.max(mount.size, 310) : Math.max(mount.size, 230);
  const isBroom = mount.name === 'broom';
  const prop = stage.drawProp(mount, size);
  const seat =
    size * (isBroom ? 0.5 : mount.sort === 'animal' && mount.habitat === 'ground' ? 0.62 : 0.56);
  const level = isBroom
    ? place(place(prop, { y: size * 0.45 }), { y: -size * 0.45, rotate: 36 })
    : prop;
  const isAloft = isBroom || mount.habitat === 'air' || stage.place === 'underwater';
  return {
    drawing:
      level + place(inSaddle(riders, stage, 0.85), { x: isBroom ? 20 : -size * 0.13, y: -seat }),
    width: size,
    height: seat + 190,
    faces: 'onward',
    zone: isAloft ? 'air' : mount.habitat === 'water' ? 'water' : 'ground',
  };
}

function scooting(scooter: SeenThing, riders: readonly Player[], stage: Stage): Piece {
  const each = riders.map((rider, at) =>
    place(
      place(figureOf(rider, stage, { pose: 'hug' }).drawing, { x: -22, y: -40 }) +
        stage.drawProp(scooter, 190),
      { x: (at - (riders.length - 1) / 2) * 220 },
    ),
  );
  return {
    drawing: each.join(''),
    width: riders.length * 220,
    height: 310,
    zone: 'ground',
    faces: 'onward',
  };
}

export function ridePiece(
  mount: SeenThing | Player,
  riders: readonly Player[],
  stage: Stage,
): Piece {
  if ('look' in mount) return onCreature(mount, riders, stage);
  if (mount.name === 'scooter') return scooting(mount, riders, stage);
  const vehicle = VEHICLES.get(mount.name)?.(mount.color && COLORS[mount.color].paint);
  return vehicle ? aboard(vehicle, riders, stage) : astride(mount, riders, stage);
}

/** How many can ride at once. */
export const seatsOn = (mount: SeenThing | Player): number =>
  ('name' in mount && VEHICLES.get(mount.name)?.().seats.length) || 2;
