// Actions that take furniture, scenery or a partner: each makes one piece of its players.
import { isOneOf } from '@storytelling/art/cast/look';
import { GOLD, WHITE } from '@storytelling/art/draw/color';
import { box, heart, oval, path, repeat } from '@storytelling/art/draw/geometry';
import { glowing } from '@storytelling/art/draw/light';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import { heightOf } from '@storytelling/art/puppet/figure';
import { drawHead } from '@storytelling/art/puppet/head';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import { CENTREPIECES } from '@storytelling/art/scenery/backdrops';
import { WOOD } from '@storytelling/art/scenery/parts/buildings';
import { table } from '@storytelling/art/scenery/parts/furniture';
import { rock } from '@storytelling/art/scenery/parts/land';
import { bush, tree } from '@storytelling/art/scenery/parts/trees';
import { INDOORS } from '@storytelling/art/scenery/places';
import { rainbow } from '@storytelling/art/scenery/sky';
import type { Player } from '../players';
import { bustOf, figureOf, sizeOf } from './acting';
import { WATER_BAND, type Piece, type Stage, type Tableau } from './stage';
import { fruitTree } from './thing-pieces';
import { solo } from './solo';

/** `others` are the players not yet in any piece. Gives nothing where the place does not suit. */
type Arrange = (player: Player, others: readonly Player[], stage: Stage) => Tableau | undefined;

const grounded = (drawing: string, width: number, height: number): Piece => ({
  drawing,
  width,
  height,
  zone: 'ground',
  faces: 'inward',
});

const SNORES = line(
  repeat(
    3,
    (index) =>
      path`M${index * 34} ${-index * 40}h${18 + index * 6}l${-18 - index * 6} ${20 + index * 6}h${18 + index * 6}`,
  ),
  glowing('#ffc933'),
  5.5,
);

const BLANKET =
  shape('M-70 4Q-84-84-14-88Q40-70 84-72Q150-66 156 4Z', '#ef7d7d') +
  line('M-8-80Q-26-40-16 0M44-68Q30-34 38 0M98-64Q88-30 96 0', WHITE, 8, 0.6);

function napping(player: Player): Tableau {
  const head = place(drawHead(player.look, 'asleep'), { x: -92, y: -76, rotate: -34, scale: 0.95 });
  const drawing =
    shape(oval(-100, -22, 70, 28), WHITE) + head + BLANKET + place(SNORES, { x: -10, y: -150 });
  return { piece: { ...grounded(drawing, 340, 240), faces: 'fixed' }, shows: [player] };
}

const inBed: Arrange = (player, _, stage) => {
  const bed = stage.place === 'bathroom' ? undefined : CENTREPIECES[stage.place]?.();
  if (!bed) return player.action === 'sleep' ? napping(player) : undefined;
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
    shows: player.object ? [player, player.object] : [player],
    usesCentrepiece: true,
  };
};

const inBath: Arrange = (player, others, stage) => {
  const tub = stage.place === 'bathroom' ? CENTREPIECES.bathroom?.() : undefined;
  if (!tub) return undefined;
  const bathers = [player, ...others.filter(({ action }) => action === 'wash')].slice(0, 2);
  const busts = bathers.map((bather, at) =>
    place(bustOf(bather, stage, { pose: 'wave' }), {
      x: (at - (bathers.length - 1) / 2) * 140,
      y: -204,
      scale: 0.92,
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

const embrace: Arrange = (player, others, stage) => {
  const partner = others.find((other) => other === player.partner) ?? others[0];
  if (!partner || player.object) return undefined;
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
    shows: [player, partner],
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
    shows: [player],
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
    shows: [player, ...trees, ...(fruit ? Array.from({ length: fruit.count }, () => fruit) : [])],
  };
};

/** The player as usual, with something more drawn in front of them. */
const withScenery =
  (extraWidth: number, draw: (stage: Stage, height: number) => string): Arrange =>
  (player, _, stage) => {
    const { piece, shows } = solo(player, stage);
    const drawing = place(piece.drawing + draw(stage, piece.height), { x: -extraWidth / 2 });
    return {
      piece: { ...piece, drawing, width: piece.width + extraWidth, canBeCropped: false },
      shows,
    };
  };

const EASEL =
  line('M130 0L180-250 230 0M180-250V-10', WOOD, 9) +
  shape(box(112, -226, 136, 120, 4), WHITE) +
  rainbow(180, -128, 50) +
  patch(oval(226, -204, 11), GOLD) +
  shape(box(104, -108, 152, 12, 4), WOOD);

const withBall: Arrange = (player, _, stage) => {
  const ball = stage.things.find(({ sort }) => sort === 'ball');
  const isFirst = stage.players.find(({ action }) => action === player.action) === player;
  if (!isFirst || (!ball && player.action !== 'kick')) return undefined;
  const { piece } = solo({ ...player, action: 'kick', object: undefined }, stage);
  const flying =
    place(stage.drawProp(ball ?? { picture: '⚽' }, 66), { x: 160, y: -44 }) +
    line('M104-56l16-8M110-36l14-6', WHITE, 4, 0.8);
  return {
    piece: {
      ...piece,
      drawing: place(piece.drawing + flying, { x: -45 }),
      width: piece.width + 90,
    },
    shows: ball ? [player, ball] : [player],
  };
};

export const TABLEAUX: Partial<Record<Action, Arrange>> = {
  sleep: inBed,
  wake: inBed,
  wash: inBath,
  eat: atTable,
  hug: embrace,
  swim: inWater,
  climb: upHigh,
  kick: withBall,
  play: withBall,
  paint: withScenery(130, () => EASEL),
  sing: withScenery(30, ({ drawProp }, height) =>
    place(drawProp({ picture: '🎶', color: 'purple' }, 64), { x: 112, y: 50 - height }),
  ),
  hide: withScenery(0, ({ place: where, random, drawProp }, height) =>
    isOneOf(INDOORS, where)
      ? place(drawProp({ picture: '📦' }, height * 0.66), { y: 24 })
      : bush(random, 0, 14, height * 0.54),
  ),
};
