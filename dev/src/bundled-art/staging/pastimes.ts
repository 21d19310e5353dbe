// Actions that one player shows with a prop or two: a ball, an easel, a hat, a burst of flame.
import { wearing } from '@storytelling/art/cast/dress-up';
import { isOneOf, type Extra } from '@storytelling/art/cast/look';
import { GOLD, WHITE } from '@storytelling/art/draw/color';
import { around, box, oval, repeat, sparkle } from '@storytelling/art/draw/geometry';
import { glow, glowing } from '@storytelling/art/draw/light';
import { line, patch, place, shape } from '@storytelling/art/draw/svg';
import type { Action } from '@storytelling/art/reader/vocabulary/doings';
import { WOOD, bright } from '@storytelling/art/scenery/parts/buildings';
import { bush } from '@storytelling/art/scenery/parts/trees';
import { INDOORS } from '@storytelling/art/scenery/places';
import { rainbow } from '@storytelling/art/scenery/sky';
import { NOTES } from './signs';
import { solo } from './solo';
import type { Arrange, Stage } from './stage';
import { drawThing } from './thing-pieces';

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
  shape(box(104, -108, 152, 12, 4), WOOD);

/** The canvas shows the first thing on the page that is no painting tool. */
const painting = withScenery(130, (stage) => {
  const subject = stage.things.find(
    ({ name }) => !/paint|picture|crayon|pencil|pen|note/.test(name),
  );
  return (
    EASEL +
    (subject ? place(drawThing(subject, 92, stage), { x: 180, y: -122 }) : rainbow(180, -128, 50))
  );
});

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
    shows: ball ? [ball] : [],
  };
};

const QUIET_GAMES = /^(video game|lego|puzzle|chess|doll|teddy|dice|playing cards|phone)$/;
const INSTRUMENTS = /^(piano|drum|guitar|violin|banjo|harp|trumpet|saxophone|flute|accordion)$/;

const withNotes = withScenery(30, (_, height) => place(NOTES, { x: 116, y: 50 - height }));

const atScreen = withScenery(190, ({ drawProp }) =>
  place(drawProp({ picture: '📺' }, 180), { x: 206 }),
);

const playing: Arrange = (player, others, stage) => {
  if (stage.things.some(({ name }) => INSTRUMENTS.test(name)))
    return withNotes({ ...player, action: 'sing' }, others, stage);
  if (player.object?.name === 'video game')
    return atScreen({ ...player, action: 'sit' }, others, stage);
  if (stage.things.some(({ name }) => QUIET_GAMES.test(name)))
    return solo({ ...player, action: 'sit' }, stage);
  return withBall(player, others, stage);
};

const juggling: Arrange = ({ object, ...player }, _, stage) => {
  const { piece } = solo(player, stage);
  const tossed = repeat(5, (at) => {
    const [x, y] = around(0, 80 - piece.height, at * 36 - 72, 126, 130);
    const ball =
      object && object.sort !== 'ball'
        ? stage.drawProp(object, 46)
        : shape(oval(0, -20, 19), bright(at));
    return place(ball, { x, y: y + 20 });
  });
  return {
    piece: { ...piece, drawing: piece.drawing + tossed, width: 290, height: piece.height + 76 },
    shows: object ? [object] : [],
  };
};

const FLAME =
  glow(110, 0, 150, '#ffb85c', 0.7) +
  shape(
    'M0 0Q70-24 130-62L122-34 196-48 164-14 222 2 166 20 192 52 124 36 130 62Q70 22 0 0Z',
    glowing('#ff8a3d'),
  ) +
  patch('M10 0Q70-12 128-22L112-6 160 2 112 10 126 26Q70 12 10 0Z', glowing('#ffe680'));

const breathingFire = withScenery(190, (_, height) => place(FLAME, { x: 26, y: -height * 0.54 }));

// prettier-ignore
const WORN_AS = new Map<string, Extra>([
  ['crown', 'crown'], ['cap', 'cap'], ['hat', 'sun_hat'], ['glasses', 'glasses'], ['scarf', 'scarf'], ['ribbon', 'bow'],
]);

/** A hat of a given colour stays in the hand, where it can be painted that colour. */
const dressedUp: Arrange = ({ object, ...player }, _, stage) => {
  const extra = object && !object.color && WORN_AS.get(object.name);
  return extra
    ? { ...solo({ ...player, look: wearing(player.look, extra) }, stage), shows: [object] }
    : undefined;
};

export const PASTIMES: Partial<Record<Action, Arrange>> = {
  kick: withBall,
  play: playing,
  juggle: juggling,
  wear: dressedUp,
  sing: withNotes,
  paint: painting,
  blaze: (player, others, stage) =>
    breathingFire({ ...player, isWild: false, object: undefined }, others, stage),
  conjure: withScenery(70, (_, height) =>
    place(
      glow(0, 0, 110, '#ffe9a0', 0.8) +
        shape(sparkle(0, 0, 30) + sparkle(44, -44, 18) + sparkle(50, 30, 14), GOLD),
      { x: 170, y: -height * 0.74 },
    ),
  ),
  hide: withScenery(0, ({ place: where, random, drawProp }, height) =>
    isOneOf(INDOORS, where)
      ? place(drawProp({ picture: '📦' }, height * 0.66), { y: 24 })
      : bush(random, 0, 14, height * 0.54),
  ),
};
