// Makes pieces of the things that nobody holds or rides, each in a spot that suits it.
import { isOneOf } from '@storytelling/art/cast/look';
import { WHITE, mix } from '@storytelling/art/draw/color';
import { around, leaf, oval, path, repeat, ring } from '@storytelling/art/draw/geometry';
import { glow, glowing, recolor } from '@storytelling/art/draw/light';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import { drawHead } from '@storytelling/art/puppet/head';
import type { Actor, SeenThing } from '@storytelling/art/reader/reading';
import { COLORS } from '@storytelling/art/reader/vocabulary/qualities';
import { bigTop, castle, cottage, hut } from '@storytelling/art/scenery/parts/buildings';
import { mountain } from '@storytelling/art/scenery/parts/land';
import { table } from '@storytelling/art/scenery/parts/furniture';
import { bush, palm, pine, tree } from '@storytelling/art/scenery/parts/trees';
import { INDOORS } from '@storytelling/art/scenery/places';
import { animated } from './signs';
import { WATER_BAND, type Piece, type Stage, type Zone } from './stage';

const VOLCANO =
  glow(0, -150, 110, '#ffb85c', 0.8) +
  shape(oval(-22, -196, 22, 16) + oval(14, -204, 28, 19), '#b9b2c9') +
  shape(
    repeat(5, (at) => leaf(0, -132, at % 2 ? 56 : 68, at * 24 - 48, 20)),
    glowing('#ffb23d'),
  ) +
  shape('M-120 0Q-50-60-26-140H26Q50-60 120 0Z', '#7d5f6e') +
  shape(
    'M-27-142H27L40-100Q30-88 22-106Q20-62 6-66Q-4-70-4-104Q-16-78-24-104Q-34-92-38-104Z',
    glowing('#ff6a3d'),
  );

/** Scenery that the backdrops draw too, so that a tree named on the page matches those behind it. */
const DRAWN_HERE = new Map<string, (stage: Stage, size: number, paint?: string) => string>([
  ['tree', ({ random }, size, paint) => tree(random, 0, 0, size, paint)],
  ['pine', (stage, size) => pine(0, 0, size, stage.place === 'snow')],
  ['palm tree', (_, size) => palm(0, 0, size)],
  ['bush', ({ random }, size) => bush(random, 0, 0, size * 0.6)],
  ['house', ({ time }, size, paint) => cottage(0, 0, size / 240, time, paint)],
  ['hut', (_, size) => hut(0, 0, size / 240)],
  ['castle', ({ time }, size, paint) => castle(0, 0, size / 350, time, paint)],
  [
    'sandcastle',
    (_, size) => recolor(castle(0, 0, size / 370, 'day'), (color) => mix(color, '#e3b263', 0.78)),
  ],
  ['mountain', (_, size) => mountain(0, 0, size * 0.8, '#8d8fd8')],
  ['volcano', (_, size) => place(VOLCANO, { scale: size / 200 })],
  ['circus', (_, size) => bigTop(0, 0, size / 310)],
]);

const SHINING =
  /^(fire|treasure|gem|star|magic|wand|key|lantern|lamp|candle|crystal ball|crown|potion|ring)$/;

export function fruitTree(
  fruit: SeenThing,
  count: number,
  height: number,
  { random, drawProp }: Stage,
): string {
  const crop = repeat(count, (at) => {
    const [x, y] = around(0, -height * 0.66, 70 + (at * 360) / count, height * 0.21, height * 0.15);
    return place(drawProp(fruit, height / 10), { x, y });
  });
  return tree(random, 0, 0, height) + crop;
}

export function drawThing(thing: SeenThing, size: number, stage: Stage): string {
  if (thing.name.endsWith(' tree') && !DRAWN_HERE.has(thing.name))
    return fruitTree(thing, 6, size, stage);
  const own = DRAWN_HERE.get(thing.name)?.(stage, size, thing.color && COLORS[thing.color].paint);
  const shine = SHINING.test(thing.name) ? glow(0, -size / 2, size * 1.1, '#ffe9a0', 0.7) : '';
  return own ?? shine + stage.drawProp(thing, size);
}

function zoneOf({ habitat, name }: SeenThing, { place: where }: Stage): Zone {
  if (name === 'door' && isOneOf(INDOORS, where)) return 'distance';
  if (habitat === 'water' || habitat === 'afloat') return where === 'underwater' ? 'air' : 'water';
  if (habitat === 'hand' || name === 'owl' || name === 'parrot')
    return where === 'sky' ? 'air' : 'ground';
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
  // Of Noto's small birds, only the dove has its wings spread.
  const isOnTheWing = thing.action === 'fly' && /^(bird|crow)$/.test(thing.name);
  const color = thing.color ?? (thing.name === 'crow' ? 'black' : 'blue');
  const still = stillPiece(isOnTheWing ? { ...thing, picture: '🕊', color } : thing, size, stage);
  return thing.sort === 'animal' ? animated(still, thing) : still;
}

function stillPiece(thing: SeenThing, size: number, stage: Stage): Piece {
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

const PERCH =
  shape('M-34 0Q-14-30-18-120L-58-150-52-160-12-140H64V-128H8Q4-30 26 0Z', '#87593c') +
  shape(
    leaf(-54, -154, 40, -40) +
      leaf(-48, -150, 36, -110) +
      leaf(60, -134, 38, 60) +
      leaf(58, -132, 32, 130),
    '#5cae55',
  );

/** Noto draws these with their wings folded, so they need something to sit on. */
export const isPerching = ({ name, action }: SeenThing, { place: where }: Stage): boolean =>
  /^(owl|parrot|bird|crow)$/.test(name) && action !== 'fly' && where !== 'sky' && where !== 'sea';

export function perchPiece(bird: SeenThing, stage: Stage): Piece {
  const drawing = PERCH + place(drawThing(bird, bird.size, stage), { x: 14, y: -138 });
  return { drawing, width: 170, height: 140 + bird.size, zone: 'ground', faces: 'inward' };
}

/** Small things set out together: on a table indoors, and on a cloth outside. */
export function spreadPiece(things: readonly SeenThing[], stage: Stage): Piece {
  const rows = things.length > 4 ? 2 : 1;
  const across = Math.ceil(things.length / rows);
  const width = across * 80 + 70;
  const isRaised = isOneOf(INDOORS, stage.place) || stage.place === 'market';
  const cloth =
    shape(
      path`M${30 - width / 2} -34H${width / 2 - 30}L${width / 2} 12H${-width / 2}Z`,
      '#ef7d7d',
    ) + line(path`M${22 - width / 2} 2H${width / 2 - 22}`, WHITE, 4);
  const laid = things.map((thing, at) => {
    const isBehind = rows > 1 && at < across;
    const x = ((at % across) - (across - 1) / 2) * 80 + (rows - 1) * (isBehind ? -16 : 16);
    return place(drawThing(thing, Math.min(thing.size, 92), stage), {
      x,
      y: (isRaised ? -104 : -6) - (isBehind ? 24 : 0),
    });
  });
  return {
    drawing: (isRaised ? table(0, 0, width, 104, '#7fc4d8') : cloth) + laid.join(''),
    width,
    height: isRaised ? 200 : 110,
    zone: 'ground',
    faces: 'fixed',
  };
}

export function thoughtPiece(thoughts: readonly (SeenThing | Actor)[], stage: Stage): Piece {
  const shown = thoughts.slice(0, 2);
  const stretch = shown.length > 1 ? 1.55 : 1.1;
  const bubble = place(shape(ring(0, 0, 9, 62, 30) + oval(0, 0, 66), WHITE), {
    y: -130,
    scale: stretch,
    scaleY: 0.92,
  });
  const contents = shown.map((thought, at) =>
    place(
      'look' in thought
        ? place(drawHead(thought.look, 'happy'), { y: -42, scale: 0.74 })
        : drawThing(thought, 108, stage),
      { x: (at - (shown.length - 1) / 2) * 116, y: -80 },
    ),
  );
  return {
    drawing: shape(oval(60, -30, 14) + oval(84, -6, 8), WHITE) + bubble + contents.join(''),
    width: 190 * stretch,
    height: 220,
    staysByHero: true,
    zone: 'air',
    faces: 'inward',
  };
}
