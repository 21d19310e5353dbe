// What staging works with: pieces, each a figure, a thing or a group that moves as one.
import type { Random } from '@storytelling/art/draw/random';
import type { SeenThing } from '@storytelling/art/reader/reading';
import type { Place } from '@storytelling/art/scenery/places';
import type { Player } from '../players';
import type { DrawProp } from '../props';
import type { Scene } from '../scene';

export type Zone = 'ground' | 'air' | 'water' | 'distance';

/** Drawn standing on the origin, centred, and facing right. */
export interface Piece {
  drawing: string;
  width: number;
  height: number;
  zone: Zone;
  /** It turns to the others or from them, keeps to the way that everyone is going, or is never mirrored. */
  faces: 'inward' | 'away' | 'onward' | 'fixed';
  /** Its lower part can leave the frame in a close-up. */
  canBeCropped?: boolean;
  /** It belongs beside the hero's head, as a thought does. */
  staysByHero?: boolean;
}

export interface Tableau {
  piece: Piece;
  /** Whoever and whatever it shows, once for each copy. Its own player goes without saying. */
  shows: (Player | SeenThing)[];
  usesCentrepiece?: boolean;
}

/** `others` are the players not yet in any piece. Gives nothing where the place does not suit. */
export type Arrange = (
  player: Player,
  others: readonly Player[],
  stage: Stage,
) => Tableau | undefined;

export interface Placed {
  piece: Piece;
  x: number;
  y: number;
  scale: number;
  flip: boolean;
}

export interface Stage extends Scene {
  random: Random;
  drawProp: DrawProp;
}

/** The band of open water in each place that has one. */
export const WATER_BAND: Partial<Record<Place, readonly [top: number, bottom: number]>> = {
  river: [560, 622],
  pool: [570, 630],
  beach: [490, 548],
  sea: [560, 700],
};

/** The band that feet can stand in. */
export const groundBand = (place: Place): readonly [top: number, bottom: number] =>
  place === 'river' || place === 'pool' || place === 'underwater' ? [696, 730] : [620, 722];
