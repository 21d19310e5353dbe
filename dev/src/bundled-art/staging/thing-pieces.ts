// Makes pieces of the things that nobody holds or rides, each in a spot that suits it.
import { isOneOf } from '@storytelling/art/cast/look';
import { WHITE } from '@storytelling/art/draw/color';
import { oval, ring } from '@storytelling/art/draw/geometry';
import { glow } from '@storytelling/art/draw/light';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import type { SeenThing } from '@storytelling/art/reader/reading';
import { COLORS } from '@storytelling/art/reader/vocabulary/qualities';
import { bigTop, castle, cottage, hut } from '@storytelling/art/scenery/parts/buildings';
import { bush, palm, pine, tree } from '@storytelling/art/scenery/parts/trees';
import { INDOORS } from '@storytelling/art/scenery/places';
import { WATER_BAND, type Piece, type Stage, type Zone } from './piece';

/** Scenery that the backdrops draw too, so that a tree named on the page matches those behind it. */
const DRAWN_HERE = new Map<string, (stage: Stage, size: number, paint?: string) => string>([
  ['tree', ({ random }, size, paint) => tree(random, 0, 0, size, paint)],
  ['pine', (stage, size) => pine(0, 0, size, stage.place === 'snow')],
  ['palm tree', (_, size) => palm(0, 0, size)],
  ['bush', ({ random }, size) => bush(random, 0, 0, size * 0.6)],
  ['house', ({ time }, size, paint) => cottage(0, 0, size / 240, time, paint)],
  ['hut', (_, size) => hut(0, 0, size / 240)],
  ['castle', ({ time }, size, paint) => castle(0, 0, size / 350, time, paint)],
  ['circus', (_, size) => bigTop(0, 0, size / 310)],
]);

const SHINING =
  /^(fire|treasure|gem|star|magic|wand|key|lantern|lamp|candle|crystal ball|crown|potion|ring)$/;

function drawThing(thing: SeenThing, size: number, stage: Stage): string {
  const own = DRAWN_HERE.get(thing.name)?.(stage, size, thing.color && COLORS[thing.color].paint);
  const shine = SHINING.test(thing.name) ? glow(0, -size / 2, size * 1.1, '#ffe9a0', 0.7) : '';
  return own ?? shine + stage.drawProp(thing, size);
}

function zoneOf({ habitat }: SeenThing, { place: where }: Stage): Zone {
  if (habitat === 'water' || habitat === 'afloat') return where === 'underwater' ? 'air' : 'water';
  if (habitat === 'hand') return where === 'sky' ? 'air' : 'ground';
  return habitat;
}

/** A castle cannot stand in a bedroom, but it can be thought of there. */
export function isOutOfPlace(
  { habitat, sort, size, name }: SeenThing,
  { place: where }: Stage,
): boolean {
  if (!isOneOf(INDOORS, where) && where !== 'spaceship' && where !== 'cave') return false;
  return (
    habitat === 'distance' ||
    (sort === 'vehicle' && size > 220) ||
    (habitat === 'water' && size > 150) ||
    /^(sun|moon|planet)$/.test(name)
  );
}

export function thingPiece(thing: SeenThing, size: number, stage: Stage): Piece {
  const drawing = drawThing(thing, size, stage);
  const zone = zoneOf(thing, stage);
  const piece: Piece = {
    drawing,
    width: size * 0.95,
    height: size,
    zone,
    faces: thing.sort === 'animal' || thing.sort === 'vehicle' ? 'inward' : 'fixed',
  };
  if (zone !== 'water') return piece;
  if (!isOneOf(INDOORS, stage.place) || WATER_BAND[stage.place])
    return { ...piece, drawing: place(drawing, { y: size * 0.14 }) };
  const bowl = oval(0, -size * 0.66, size * 0.76, size * 0.68);
  const inBowl =
    patch(bowl, '#a9e4f7', 0.85) + place(drawing, { y: -size * 0.2 }) + line(bowl, WHITE, 4);
  return { ...piece, drawing: inBowl, width: size * 1.5, height: size * 1.35, zone: 'ground' };
}

export function thoughtPiece(things: readonly SeenThing[], stage: Stage): Piece {
  const shown = things.slice(0, 2);
  const stretch = shown.length > 1 ? 1.55 : 1.1;
  const bubble = place(shape(ring(0, 0, 9, 62, 30) + oval(0, 0, 66), WHITE), {
    y: -130,
    scale: stretch,
    scaleY: 0.92,
  });
  const contents = shown.map((thing, at) =>
    place(drawThing(thing, 108, stage), { x: (at - (shown.length - 1) / 2) * 116, y: -80 }),
  );
  return {
    drawing: shape(oval(-60, -30, 14) + oval(-84, -6, 8), WHITE) + bubble + contents.join(''),
    width: 190 * stretch,
    height: 220,
    zone: 'air',
    faces: 'inward',
  };
}
