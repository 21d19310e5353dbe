import { enums } from '@storytelling/api/limits';
import { surpriseLook } from '@storytelling/art/cast/dress-up';
import { EMOTIONS } from '@storytelling/art/cast/look';
import { seededRandom } from '@storytelling/art/draw/random';
import { THINGS } from '@storytelling/art/reader/lexicon';
import { ACTION_WORDS } from '@storytelling/art/reader/vocabulary/doings';
import { PLACE_WORDS } from '@storytelling/art/reader/vocabulary/settings';
import { drawBackdrop } from '@storytelling/art/scenery/backdrops';
import { paintBundledArt } from '@storytelling/dev/bundled-art/engine';
import { drawPicture } from '@storytelling/dev/bundled-art/picture';
import { propPainter } from '@storytelling/dev/bundled-art/props';
import { sceneOf } from '@storytelling/dev/bundled-art/scene';
import { blockLeads } from '@storytelling/dev/bundled-art/staging/blocking';
import { piecesOf } from '@storytelling/dev/bundled-art/staging/pieces';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { cast, pages } from './sample-book';

const request = { text: pages[3] ?? '', genre: 'adventure', style: 'storybook', seed: 1, cast };

test('it knows the same emotions as the server', () => expect(EMOTIONS).toEqual(enums.Emotion));

test('every thing that the reader knows has a picture', async () => {
  const draw = await propPainter(0);
  expect(THINGS.filter((thing) => !/<(path|circle)/.test(draw(thing, 100)))).toEqual([]);
});

test('each style gives its own 1024 by 768 picture, small enough for a page', async () => {
  const pictures = await Promise.all(
    ['storybook', 'watercolour', 'cartoon'].map((style) => paintBundledArt({ ...request, style })),
  );
  expect(new Set(pictures.map((png) => png.toString('base64'))).size).toBe(3);
  for (const png of pictures) {
    expect(await sharp(png).metadata()).toMatchObject({ format: 'png', width: 1024, height: 768 });
    expect((await sharp(png).webp({ quality: 80 }).toBuffer()).length).toBeLessThan(120_000);
  }
});

test('a request always draws the same, and another try is staged anew', async () => {
  expect(await drawPicture(request)).toBe(await drawPicture(request));
  expect(await drawPicture(request)).not.toBe(await drawPicture({ ...request, seed: 2 }));
});

test('the cast looks the same on every page of a book', () => {
  const players = pages.flatMap(
    (text, seed) => sceneOf({ ...request, text }, seededRandom(seed)).players,
  );
  for (const { name } of cast) {
    expect(
      new Set(players.filter(({ label }) => label === name).map(({ look }) => JSON.stringify(look)))
        .size,
    ).toBe(1);
  }
});

test('a page in another language shows the cast in a place that suits the genre', () => {
  const scene = sceneOf(
    { ...request, text: 'كان يا ما كان في قديم الزمان', genre: 'space' },
    seededRandom(1),
  );
  expect(scene.players.map(({ label }) => label)).toEqual(['Pip', 'Fig', 'Ember']);
  expect(scene.place).toMatch(/^space/);
});

test.each([
  ['Mum and Dad were glad.', 'home'],
  ['Mum made pancakes.', 'kitchen'],
  ['Grandma sat under a mango tree.', 'garden'],
])('a family is at home, whatever the genre: %s', (text, place) => {
  expect(sceneOf({ ...request, text }, seededRandom(1)).place).toBe(place);
});

test.each([
  'Pip bounced on the trampoline.',
  'The cat is in the box.',
  'Pip juggled mangoes.',
  'Pip put on a crown.',
  'Ember breathed fire.',
])('one piece shows it all: %s', async (text) => {
  const random = seededRandom(1);
  const { leads, dressing } = piecesOf({
    ...sceneOf({ ...request, text }, random),
    random,
    drawProp: await propPainter(0),
  });
  expect([...leads, ...dressing]).toHaveLength(1);
});

const castless = (text: string) => sceneOf({ ...request, text, cast: [] }, seededRandom(1));

test.each(['drought', 'flood', 'fire'] as const)(
  'a %s changes the land, but no room',
  (hardship) => {
    const fine = () => ({ time: 'day', weather: 'clear', random: seededRandom(1) }) as const;
    expect(drawBackdrop('farm', { ...fine(), hardship })).not.toEqual(drawBackdrop('farm', fine()));
    expect(drawBackdrop('home', { ...fine(), hardship })).toEqual(drawBackdrop('home', fine()));
  },
);

test('a page with nobody on it gets an onlooker, unless the sun is its hero', () => {
  expect(castless('What a lovely rainbow!').players).toMatchObject([{ label: 'child' }]);
  expect(castless('The sun smiled.')).toMatchObject({
    players: [],
    things: [{ name: 'sun' }],
    isSkyInStory: true,
  });
});

test('a busy page keeps what it names most, and drops asides', () => {
  const { things } = castless(
    'There was a bell, a key, a sock, a hat, a candle, a coin and a drum. What a drum! "A piano is louder," said Zola.',
  );
  expect(things[0]?.name).toBe('drum');
  expect(things.map(({ name }) => name)).not.toContain('piano');
});

test('nobody grins at another’s trouble', () => {
  expect(castless('Zola cried. Kito came.').players).toMatchObject([
    { feeling: 'sad' },
    { feeling: 'curious' },
  ]);
});

test('anyone can do anything anywhere, and the leads stay in the frame', async () => {
  const first = (words: string) => words.split(' ')[0]?.replace('?', '') ?? '';
  const sentence = fc
    .tuple(
      fc.constantFrom('Pip', 'Pip and Fig', 'They', 'Mum and the children', 'A big lion'),
      fc.constantFrom(...Object.values(ACTION_WORDS).map(first)),
      fc.constantFrom(
        'a',
        'on the',
        'under a',
        'about a',
        'with ten red',
        'with Ember and a giant',
      ),
      fc.constantFrom(...THINGS.map(({ name }) => name)),
      fc.constantFrom(
        ...Object.values(PLACE_WORDS).map(([, names, hints]) => `in the ${first(names || hints)}.`),
      ),
    )
    .map((parts) => parts.join(' '));
  const drawProp = await propPainter(0);
  await fc.assert(
    fc.asyncProperty(fc.array(sentence, { maxLength: 3 }), fc.nat(), async (sentences, seed) => {
      const random = seededRandom(seed);
      const page = {
        ...request,
        seed,
        text: sentences.join(' '),
        cast: cast.map((member) => ({ ...member, look: surpriseLook(random) })),
      };
      expect(await drawPicture(page)).not.toMatch(/NaN|undefined|Infinity/);

      const stage = { ...sceneOf(page, random), random, drawProp };
      const { leads, dressing } = piecesOf(stage);
      for (const { piece, x, y, scale } of blockLeads(leads, dressing, stage).placed) {
        expect(Math.abs(x - 512) + (piece.width * scale) / 2).toBeLessThanOrEqual(512);
        expect(y - piece.height * scale).toBeGreaterThanOrEqual(0);
      }
    }),
    { seed: 6, numRuns: process.env.DEEP ? 3000 : 120 },
  );
});
