// Sorts a scene's players and things into the pieces that lead the picture and those that dress it.
import { isOneOf } from '@storytelling/art/cast/look';
import { LEXICON } from '@storytelling/art/reader/lexicon';
import type { SeenThing } from '@storytelling/art/reader/reading';
import { INDOORS, type Place } from '@storytelling/art/scenery/places';
import type { Player } from '../players';
import { ridePiece, seatsOn } from './rides';
import { solo } from './solo';
import { atSpot } from './spots';
import type { Piece, Stage, Tableau } from './stage';
import { TABLEAUX } from './tableaux';
import {
  isOutOfPlace,
  isPerching,
  perchPiece,
  spreadPiece,
  thingPiece,
  thoughtPiece,
} from './thing-pieces';

interface Pieces {
  leads: Piece[];
  dressing: Piece[];
  usesCentrepiece: boolean;
}

const MOST_LEADING_PLAYERS = 5;
const MOST_DRESSING = 14;
const MOST_OF_A_KIND = 10;
/** These look the same empty as they do with the cast aboard. */
const PLAIN_VEHICLES = ['bus', 'boat', 'train'];
const GROUNDLESS: readonly Place[] = ['sea', 'sky', 'underwater'];

/** Nobody stands on the open sea, so there is a boat there even if the page has none. */
function boatFor({ place, things }: Stage): SeenThing | undefined {
  const plain = LEXICON.get('boat')?.thing;
  if (place !== 'sea' || !plain) return undefined;
  const named = things.find(({ habitat, sort }) => habitat === 'afloat' && sort === 'vehicle');
  return named ?? { ...plain, count: 1 };
}

/** A spot holds whoever reaches it first. */
function alone(player: Player, staged: readonly Tableau[], stage: Stage): Tableau {
  const { piece, shows } = solo(player, stage);
  const spot = atSpot(piece, player, stage);
  const isVacant =
    spot && staged.every((other) => !other.shows.some((one) => spot.shows.includes(one)));
  return isVacant ? { piece: spot.piece, shows: [...shows, ...spot.shows] } : { piece, shows };
}

/** Things that the page puts somewhere, as in "the ball is under the table". */
const placedThings = (stage: Stage): Tableau[] =>
  stage.things.flatMap((thing) => {
    const spot =
      thing.spot && atSpot(thingPiece(thing, Math.max(thing.size, 120), stage), thing, stage);
    return spot ? { piece: spot.piece, shows: [thing, ...spot.shows] } : [];
  });

function arrangePlayers(stage: Stage): Tableau[] {
  const boat = boatFor(stage);
  const mountOf = ({ mount, action }: Player): Player['mount'] =>
    mount ?? (action === 'swim' || action === 'fly' ? undefined : boat);
  const tableaux: Tableau[] = [];
  const isFree = (one: Player | SeenThing): boolean =>
    !tableaux.some(({ shows }) => shows.includes(one));
  const arrange = (player: Player): Tableau => {
    const others = stage.players.filter((other) => other !== player && isFree(other));
    const mount = mountOf(player);
    if (!mount || (mount !== boat && !isFree(mount)))
      return (
        (player.action && TABLEAUX[player.action]?.(player, others, stage)) ??
        alone(player, tableaux, stage)
      );
    const riders = [player, ...others]
      .filter((one) => mountOf(one) === mount)
      .slice(0, seatsOn(mount));
    return { piece: ridePiece(mount, riders, stage), shows: [...riders, mount] };
  };
  // Whoever needs a partner chooses first.
  const needingOthers = stage.players.filter(({ mount, action }) => mount ?? action === 'hug');
  for (const player of [...needingOthers, ...stage.players])
    if (isFree(player)) {
      const tableau = arrange(player);
      tableaux.push({ ...tableau, shows: [player, ...tableau.shows] });
    }
  return tableaux;
}

/** How many more to draw. One apple in the hand stands for "apples", but "five apples" are five. */
function stillToShow({ count, isCounted, habitat, size }: SeenThing, shown: number): number {
  if (shown > 0 && habitat === 'hand' && !isCounted) return 0;
  const most = size > 200 ? 4 : MOST_OF_A_KIND;
  return Math.min(count, habitat === 'distance' && !isCounted ? 2 : most) - shown;
}

/** The first of each kind of thing is worth a place among the leads. */
function loosePieces(
  loose: readonly SeenThing[],
  stage: Stage,
): { piece: Piece; isWorthy: boolean }[] {
  const isIndoors = isOneOf(INDOORS, stage.place);
  const small = loose.filter(
    ({ habitat, sort }) =>
      habitat === 'hand' && (sort === 'food' || (isIndoors && sort !== 'ball')),
  );
  const spread =
    small.length > (isIndoors ? 0 : 1) && !GROUNDLESS.includes(stage.place) ? small : [];
  // With little else to look at, a ladybird is drawn larger than life.
  const sizeOf = (thing: SeenThing): number => {
    const isSubject = stage.players.length === 0 || (thing.sort === 'animal' && thing.count === 1);
    return Math.max(thing.size, (isSubject ? 160 : 105) * (loose.length > 3 ? 0.75 : 1));
  };
  const singles = loose.flatMap((thing, at) => {
    if (spread.includes(thing)) return [];
    const isWorthy = loose.indexOf(thing) === at;
    if (isWorthy && isPerching(thing, stage)) return { piece: perchPiece(thing, stage), isWorthy };
    const isOwnVehicle = thing.count === 1 && PLAIN_VEHICLES.includes(thing.name);
    return {
      piece: isOwnVehicle ? ridePiece(thing, [], stage) : thingPiece(thing, sizeOf(thing), stage),
      isWorthy,
    };
  });
  if (spread.length === 0) return singles;
  return [
    ...singles,
    { piece: spreadPiece(spread.slice(0, MOST_OF_A_KIND), stage), isWorthy: true },
  ];
}

function isImagined(thing: SeenThing, stage: Stage): boolean {
  const [hero] = stage.players;
  const isDreamt = hero?.action === 'sleep' && stage.place === 'bedroom' && thing.size > 150;
  return isOutOfPlace(thing, stage) || isDreamt || Boolean(hero && thing.isImagined);
}

function hasRoomFor(piece: Piece, leads: readonly Piece[]): boolean {
  const across = leads.reduce((sum, { width }) => sum + width, piece.width);
  return leads.length < MOST_LEADING_PLAYERS && across < (piece.height > 160 ? 900 : 760);
}

export function piecesOf(stage: Stage): Pieces {
  const tableaux = [...arrangePlayers(stage), ...placedThings(stage)];
  const leads = tableaux.map(({ piece }) => piece);
  const dressing = leads.splice(MOST_LEADING_PLAYERS);
  const shown = tableaux.flatMap(({ shows }) => shows);

  const imagined = stage.things.filter(
    (thing) => !shown.includes(thing) && isImagined(thing, stage),
  );
  const thoughts = [...stage.thoughtOf, ...imagined];
  if (thoughts.length > 0) dressing.push(thoughtPiece(thoughts, stage));

  const loose = stage.things
    .filter((thing) => !imagined.includes(thing))
    .flatMap((thing) => {
      const length = stillToShow(thing, shown.filter((one) => one === thing).length);
      return Array.from({ length }, () => thing);
    });
  for (const { piece, isWorthy } of loosePieces(loose, stage)) {
    const canLead = tableaux.length > 0 ? piece.zone === 'ground' : piece.zone !== 'distance';
    (isWorthy && canLead && hasRoomFor(piece, leads) ? leads : dressing).push(piece);
  }
  return {
    leads,
    dressing: dressing.slice(0, MOST_DRESSING),
    usesCentrepiece: tableaux.some((tableau) => tableau.usesCentrepiece),
  };
}
