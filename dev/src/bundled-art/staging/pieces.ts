// Sorts a scene's players and things into the pieces that lead the picture and those that dress it.
import { isOneOf } from '@storytelling/art/cast/look';
import { INDOORS } from '@storytelling/art/scenery/places';
import { LEXICON } from '@storytelling/art/reader/lexicon';
import type { SeenThing } from '@storytelling/art/reader/reading';
import type { Player } from '../scene';
import { soloPiece } from './acting';
import type { Piece, Stage } from './stage';
import { ridePiece, seatsOn } from './rides';
import { TABLEAUX, type Tableau } from './tableaux';
import {
  isOutOfPlace,
  isPerching,
  perchPiece,
  spreadPiece,
  thingPiece,
  thoughtPiece,
} from './thing-pieces';

export interface Pieces {
  leads: Piece[];
  dressing: Piece[];
  usesCentrepiece: boolean;
}

const MOST_LEADS = 4;
const MOST_DRESSING = 14;

/** Nobody stands on the open sea: whoever is not swimming or flying is given a boat. */
function mountOf(player: Player, boat: SeenThing | undefined): Player['mount'] {
  return player.mount ?? (player.action === 'swim' || player.action === 'fly' ? undefined : boat);
}

function boatFor({ place, things }: Stage): SeenThing | undefined {
  const plain = LEXICON.get('boat')?.thing;
  if (place !== 'sea' || !plain) return undefined;
  return (
    things.find(({ habitat, sort }) => habitat === 'afloat' && sort === 'vehicle') ?? {
      ...plain,
      count: 1,
    }
  );
}

function arrangePlayers(stage: Stage): Tableau[] {
  const boat = boatFor(stage);
  const tableaux: Tableau[] = [];
  const isFree = (one: Player | SeenThing): boolean =>
    !tableaux.some(({ shows }) => shows.includes(one));
  // Whoever needs a partner chooses first.
  const needsOthers = ({ mount, action }: Player): number =>
    Number(mount !== undefined || action === 'hug');
  for (const player of [...stage.players].sort((a, b) => needsOthers(b) - needsOthers(a))) {
    if (!isFree(player)) continue;
    const others = stage.players.filter((other) => other !== player && isFree(other));
    const mount = mountOf(player, boat);
    if (mount && (mount === boat || isFree(mount))) {
      const riders = [player, ...others.filter((other) => mountOf(other, boat) === mount)].slice(
        0,
        seatsOn(mount),
      );
      tableaux.push({ piece: ridePiece(mount, riders, stage), shows: [...riders, mount] });
      continue;
    }
    const tableau = (player.action && TABLEAUX[player.action]?.(player, others, stage)) ?? {
      piece: soloPiece(player, stage),
      shows: [player],
    };
    tableaux.push(tableau);
  }
  return tableaux;
}

const mostOf = ({ habitat, size, isCounted }: SeenThing): number =>
  habitat === 'distance' && !isCounted ? 2 : size > 200 ? 4 : 10;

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
    small.length > (isIndoors ? 0 : 1) && !/sea|sky|underwater/.test(stage.place) ? small : [];
  const singles = loose.flatMap((thing, at) => {
    if (spread.includes(thing)) return [];
    const isWorthy = loose.indexOf(thing) === at;
    const size = Math.max(thing.size, stage.players.length === 0 && loose.length <= 3 ? 170 : 0);
    return {
      piece:
        isWorthy && isPerching(thing, stage)
          ? perchPiece(thing, stage)
          : thingPiece(thing, size, stage),
      isWorthy,
    };
  });
  return spread.length > 0
    ? [...singles, { piece: spreadPiece(spread.slice(0, 10), stage), isWorthy: true }]
    : singles;
}

export function piecesOf(stage: Stage): Pieces {
  const drawn: unknown[] = [];
  const tableaux = arrangePlayers({
    ...stage,
    drawProp: (thing, size) => {
      drawn.push(thing);
      return stage.drawProp(thing, size);
    },
  });
  const shown = new Set([...drawn, ...tableaux.flatMap(({ shows }) => shows)]);
  const leads = tableaux.slice(0, MOST_LEADS).map(({ piece }) => piece);
  const dressing = tableaux.slice(MOST_LEADS).map(({ piece }) => piece);

  const isDreaming = stage.players[0]?.action === 'sleep' && stage.place === 'bedroom';
  const imagined = stage.things.filter(
    (thing) =>
      !shown.has(thing) && (isOutOfPlace(thing, stage) || (isDreaming && thing.size > 150)),
  );
  if (imagined.length > 0) dressing.push(thoughtPiece(imagined, stage));

  const loose = stage.things
    .filter((thing) => !imagined.includes(thing))
    .flatMap((thing) => {
      // One apple in the hand stands for "apples", but "five apples" are all shown.
      const wanted =
        shown.has(thing) && !thing.isCounted && thing.habitat === 'hand'
          ? 1
          : Math.min(thing.count, mostOf(thing));
      return Array.from(
        {
          length:
            wanted -
            Math.max(Number(shown.has(thing)), drawn.filter((one) => one === thing).length),
        },
        () => thing,
      );
    });
  for (const { piece, isWorthy } of loosePieces(loose, stage)) {
    const hasRoom =
      leads.length <= MOST_LEADS &&
      leads.reduce((sum, { width }) => sum + width, piece.width) <
        (piece.height > 160 ? 1000 : 760);
    const isStar = stage.players.length === 0 && piece.zone !== 'distance';
    (hasRoom && isWorthy && (piece.zone === 'ground' || isStar) ? leads : dressing).push(piece);
  }
  return {
    leads,
    dressing: dressing.slice(0, MOST_DRESSING),
    usesCentrepiece: tableaux.some((tableau) => tableau.usesCentrepiece),
  };
}
