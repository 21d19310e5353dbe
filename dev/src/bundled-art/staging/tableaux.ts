// Actions that take furniture, scenery or a partner: each makes one piece of its players.
import { isOneOf } from '@storytelling/art/cast/look';
import { WHITE } from '@storytelling/art/draw/color';
import { heart, oval } from '@storytelling/art/draw/geometry';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import { heightOf } from '@storytelling/art/puppet/figure';
import { drawHead } from '@storytelling/art/puppet/head';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import { CENTREPIECES } from '@storytelling/art/scenery/backdrops';
import { table } from '@storytelling/art/scenery/parts/furniture';
import { rock } from '@storytelling/art/scenery/parts/land';
import { tree } from '@storytelling/art/scenery/parts/trees';
import { INDOORS } from '@storytelling/art/scenery/places';
import type { Player } from '../players';
import { bustOf, figureOf, sizeOf } from './acting';
import { PASTIMES } from './pastimes';
import { SNORES } from './signs';
import { atSpot } from './spots';
import { WATER_BAND, type Arrange, type Piece, type Stage, type Tableau } from './stage';
import { fruitTree } from './thing-pieces';

const grounded = (drawing: string, width: number, height: number): Piece => ({
  drawing,
  width,
  height,
  zone: 'ground',
  faces: 'inward',
});

const BLANKET =
  shape('M-70 4Q-84-84-14-88Q40-70 84-72Q150-66 156 4Z', '#ef7d7d') +
  line('M-8-80Q-26-40-16 0M44-68Q30-34 38 0M98-64Q88-30 96 0', WHITE, 8, 0.6);

function napping(player: Player, stage: Stage): Tableau {
  const head = place(drawHead(player.look, 'asleep'), { x: -92, y: -76, rotate: -34, scale: 0.95 });
  const drawing =
    shape(oval(-100, -22, 70, 28), WHITE) + head + BLANKET + place(SNORES, { x: -10, y: -150 });
  const piece: Piece = { ...grounded(drawing, 340, 240), faces: 'fixed' };
  return atSpot(piece, player, stage) ?? { piece, shows: [] };
}

const inBed: Arrange = (player, _, stage) => {
  const bed = stage.place === 'bathroom' ? undefined : CENTREPIECES[stage.place]?.();
  if (!bed) return player.action === 'sleep' ? napping(player, stage) : undefined;
  const sleeper =
    player.action === 'sleep'
      ? place(drawHead(player.look, 'asleep'), { x: -126, y: -176, rotate: -38, scale: 0.95 }) +
        place(SNORES, { x: -50, y: -250 })
      : place(
          bustOf(player, stage, {
            pose: player.action === 'wake' && !player.feeling ? 'happy' : 'carry',
          }),
          { x: -100, y: -232 },
        );
  const toy = player.object
    ? place(stage.drawProp(player.object, player.object.size), { x: 6, y: -136, rotate: -14 })
    : '';
  return {
    piece: { ...grounded(bed.back + sleeper + toy + bed.front, 470, 340), faces: 'fixed' },
    shows: player.object ? [player.object] : [],
    usesCentrepiece: true,
  };
};

const inBath: Arrange = (player, others, stage) => {
  const tub = stage.place === 'bathroom' ? CENTREPIECES.bathroom?.() : undefined;
  const isFirst = stage.players.find(({ action }) => action === 'wash') === player;
  if (!tub || !isFirst || player.object) return undefined;
  const bathers = [player, ...others.filter(({ action }) => action === 'wash')].slice(0, 3);
  const busts = bathers.map((bather, at) =>
    place(bustOf(bather, stage, { pose: 'wave' }), {
      x: (at - (bathers.length - 1) / 2) * 112,
      y: -200,
      scale: 1 - bathers.length * 0.07,
    }),
  );
  return {
    piece: grounded(tub.back + busts.join('') + tub.front, 390, 300),
    shows: bathers,
    usesCentrepiece: true,
  };
};

const atTable: Arrange = (player, others, stage) => {
  if (!isOneOf(INDOORS, stage.place)) return undefined;
  const diners = [player, ...others.filter(({ action }) => action === 'eat')].slice(0, 4);
  const dishes = stage.things.filter(({ sort }) => sort === 'food').slice(0, diners.length + 1);
  const width = diners.length * 170 + 150;
  const seated = diners.map((diner, at) => {
    const x = (at - (diners.length - 1) / 2) * 170;
    const inHand = place(stage.drawProp({ picture: '🥄' }, 52), { x: 6, y: 8 });
    return place(bustOf(diner, stage, { pose: 'eat', inHand }), { x, y: -228, flip: x > 0 });
  });
  const served = (dishes.length > 0 ? dishes : [{ picture: '🍲', size: 88 }]).map((dish, at) =>
    place(shape(oval(0, -2, 52, 9), WHITE) + stage.drawProp(dish, Math.min(dish.size, 100)), {
      x: (((at + 1) % (diners.length + 1)) - diners.length / 2) * 176,
      y: -120,
    }),
  );
  return {
    piece: grounded(
      seated.join('') + table(0, 0, width, 118, '#ef7d7d') + served.join(''),
      width,
      320,
    ),
    shows: [...diners, ...dishes],
  };
};

function cradling(player: Player, baby: Player, stage: Stage): Tableau {
  const inArms =
    shape(oval(14, 12, 52, 27), '#fff0b8') +
    place(drawHead(baby.look, baby.feeling ?? 'calm'), { x: -30, scale: 0.52, rotate: -28 });
  const { drawing } = figureOf(player, stage, { pose: 'carry', inArms });
  return { piece: grounded(drawing, 200, heightOf(player.look) + 30), shows: [baby] };
}

const embrace: Arrange = (player, others, stage) => {
  const partner =
    others.find((other) => other === player.partner) ?? (player.object ? undefined : others[0]);
  if (!partner) return undefined;
  if (partner.look.kind === 'baby') return cradling(player, partner, stage);
  const hugging = (one: Player, side: number): string =>
    place(figureOf(one, stage, { pose: 'hug', expression: one.feeling ?? 'happy' }).drawing, {
      x: side * 79,
      scale: sizeOf(one),
      flip: side > 0,
    });
  const [shorter = player, taller = partner] = [player, partner].sort(
    (a, b) => heightOf(a.look) * sizeOf(a) - heightOf(b.look) * sizeOf(b),
  );
  const top = heightOf(taller.look) * sizeOf(taller);
  const hearts = shape(heart(-40, -top - 34, 17) + heart(-92, -top - 6, 11), '#ff6f91');
  return {
    piece: {
      ...grounded(hugging(taller, 1) + hugging(shorter, -1) + hearts, 330, top + 56),
      canBeCropped: true,
    },
    shows: [partner],
  };
};

const inWater: Arrange = (player, _, stage) => {
  if (!WATER_BAND[stage.place]) return undefined;
  const { drawing, head } = figureOf(player, stage, { pose: 'swim' });
  const splashes = patch(
    oval(-96, -40, 6, 9) + oval(-120, -22, 5, 7) + oval(-72, -62, 4, 6) + oval(128, -30, 5, 8),
    WHITE,
    0.9,
  );
  return {
    piece: {
      drawing: place(drawing, { x: 30 - head[0], y: -70 - head[1] }) + splashes,
      width: 250,
      height: 160,
      zone: 'water',
      faces: 'onward',
    },
    shows: [],
  };
};

const upHigh: Arrange = (player, _, stage) => {
  if (isOneOf(INDOORS, stage.place)) return undefined;
  const trees = stage.things.filter(({ name }) => name === 'tree');
  const isRocky =
    trees.length === 0 && /mountains|snow|cave|space|desert|beach|meadow/.test(stage.place);
  const { drawing } = figureOf(player, stage, { pose: 'climb' });
  const fruit = isRocky ? undefined : stage.things.find(({ sort }) => sort === 'food');
  const climbed = fruit ? fruitTree(fruit, fruit.count, 470, stage) : tree(stage.random, 0, 0, 470);
  const piece = isRocky
    ? grounded(
        rock(70, 0, 330) + place(drawing, { x: -70, y: -74, scale: 0.9 }) + rock(-110, 4, 150),
        420,
        330,
      )
    : grounded(
        place(climbed, { x: 30 }) + place(drawing, { x: -34, y: -56, scale: 0.82 }),
        350,
        470,
      );
  return {
    piece,
    shows: [...trees, ...(fruit ? Array.from({ length: fruit.count }, () => fruit) : [])],
  };
};

export const TABLEAUX: Partial<Record<Action, Arrange>> = {
  sleep: inBed,
  wake: inBed,
  lie: inBed,
  wash: inBath,
  eat: atTable,
  hug: embrace,
  swim: inWater,
  climb: upHigh,
  ...PASTIMES,
};
