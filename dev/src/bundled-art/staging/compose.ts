// Puts backdrop and pieces together, back to front, in one light.
import { WHITE } from '@storytelling/art/draw/color';
import { oval, path } from '@storytelling/art/draw/geometry';
import { glow } from '@storytelling/art/draw/light';
import type { Random } from '@storytelling/art/draw/random';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import { drawBackdrop, emptyCentrepiece } from '@storytelling/art/scenery/backdrops';
import { relight } from '@storytelling/art/scenery/lighting';
import { SAND } from '@storytelling/art/scenery/parts/land';
import { HEIGHT, WIDTH, type Place } from '@storytelling/art/scenery/places';
import { partyDecorations } from '@storytelling/art/scenery/parts/party';
import { cloud } from '@storytelling/art/scenery/sky';
import { above } from './acting';
import { blockLeads } from './blocking';
import { piecesOf } from './pieces';
import { dressStage } from './dressing';
import { WATER_BAND, type Piece, type Placed, type Stage } from './stage';

/** How a style treats the scenery, and each piece in front of it. */
export interface Brush {
  scenery(drawing: string): string;
  piece(drawing: string): string;
}

/** Where a backdrop's landmark stands. It is mirrored if the leads would hide it. */
const LANDMARK_SIDE: Partial<Record<Place, 'left' | 'right'>> = {
  castle: 'right',
  pitch: 'right',
  farm: 'left',
  garden: 'left',
  fair: 'left',
  bedroom: 'left',
  hospital: 'left',
  bathroom: 'left',
  savanna: 'left',
  space: 'left',
};
/** Pushes the plants in the corners outwards, off whoever stands near the edge. */
const FOREGROUND_ZOOM = 1.1;
const HAS_LETTERING: readonly Place[] = ['classroom', 'zoo'];

/** A piece with whatever it needs under it: a shadow, ripples, a pond, an islet or a cloud. */
function supported({ drawing, width, zone }: Piece, where: Place, brush: Brush): string {
  if (zone === 'air') return brush.piece(drawing);
  const half = width / 2;
  if (zone === 'water') {
    const pond = WATER_BAND[where]
      ? ''
      : brush.scenery(shape(oval(0, 0, half * 1.35, 14 + half * 0.16), '#6cc6e8'));
    const ripple = line(
      path`M${-half * 0.9} 0q${half * 0.15} 8 ${half * 0.3} 0` + path`t${half * 0.3} 0`.repeat(5),
      WHITE,
      5,
      0.85,
    );
    return pond + above(brush.piece(drawing), 2) + ripple;
  }
  if (where === 'sky')
    return brush.scenery(cloud(0, 24, width / 170, WHITE)) + brush.piece(drawing);
  const islet = where === 'sea' ? brush.scenery(shape(oval(0, 4, half * 1.3, 24), SAND)) : '';
  return (
    islet + patch(oval(0, 0, half * 0.82, 5 + half * 0.07), '#2a1f55', 0.2) + brush.piece(drawing)
  );
}

function isBackdropMirrored({ place: where, random }: Stage, leads: readonly Placed[]): boolean {
  const side = LANDMARK_SIDE[where];
  if (!side) return !HAS_LETTERING.includes(where) && random.chance(0.5);
  const lean = leads.reduce((sum, { x, scale }) => sum + (x - WIDTH / 2) * scale, 0);
  return side === (lean < 0 ? 'left' : 'right');
}

/** `decor` draws the backdrop: give every page of a book the same one, and its rooms stay the same. */
export function compose(stage: Stage, decor: Random, brush: Brush): string {
  const { place: where, time, random } = stage;
  const { leads, dressing, usesCentrepiece } = piecesOf(stage);
  const { placed, zoom } = blockLeads(leads, dressing, stage);

  const { back, front } = drawBackdrop(where, { ...stage, random: decor });
  const camera = {
    x: WIDTH / 2 + random.between(-0.5, 0.5) * WIDTH * (zoom - 1),
    y: HEIGHT - 90,
    scale: zoom,
    flip: isBackdropMirrored(stage, placed),
  };
  const framed = (layer: string, nearness = 1): string =>
    brush.scenery(
      place(place(layer, { x: -WIDTH / 2, y: -camera.y }), { ...camera, scale: zoom * nearness }),
    );

  const pieces = dressStage(placed, dressing, stage)
    .sort(
      (a, b) =>
        Number(b.piece.zone === 'distance') - Number(a.piece.zone === 'distance') || a.y - b.y,
    )
    .map(({ piece, ...placement }) => {
      const lit = relight(
        supported(piece, where, brush),
        where,
        time,
        piece.zone === 'distance' ? 0.85 : 0.16,
      );
      return { isCropped: placement.y > HEIGHT, drawing: place(lit, placement) };
    });
  // Whoever is in close-up is nearer than the flowers at the front.
  const layer = (isNear: boolean): string =>
    pieces.map(({ isCropped, drawing }) => (isCropped === isNear ? drawing : '')).join('');
  // A pool of light behind each lead lifts it off a busy or dark backdrop.
  const haloes = placed.map(({ piece, x, y, scale }) =>
    glow(
      x,
      y - piece.height * scale * 0.55,
      piece.height * scale * 0.95,
      time === 'night' ? '#b8f0e0' : '#fff6d8',
      0.36,
    ),
  );
  const furniture = usesCentrepiece ? '' : relight(emptyCentrepiece(where), where, time);
  return (
    framed(back + furniture) +
    (stage.isParty ? brush.scenery(partyDecorations(random)) : '') +
    haloes.join('') +
    layer(false) +
    framed(front, WATER_BAND[where] ? 1 : FOREGROUND_ZOOM) +
    layer(true)
  );
}
