import { describe, expect, test } from 'vitest';
import { readPage } from './read-page';

const read = (text: string) => readPage(text, []);
const who = (text: string) => read(text).who.map(({ label }) => label);

describe('a page about animals has no people', () => {
  test.each([
    'Soon they passed Snail.',
    'He flapped his wings. A crow came.',
    'Tortoise laughed at his friend.',
    '"Our mother is late." The goats went away.',
    'I am a cow.',
    'The birds chose Eagle as their king.',
    'The goat had seven kids.',
    'Mr Kito the squirrel came.',
    'The goat and the snail were good friends.',
    'Sun and Moon were friends. They played.',
    "The goat's name is Kito.",
  ])('%s', (text) => expect(who(text)).toEqual([]));

  test('but people still visit animals, and the cast is never dropped', () => {
    expect(who('They saw a snail.')).toEqual(['friend']);
    expect(
      readPage('They met Snail.', [{ name: 'Pip', age: 7, emotion: 'happy' }]).who,
    ).toHaveLength(1);
  });

  test.each(['She opened her beak.', "Kito's beak was sore."])(
    'a beak makes a bird: %s',
    (text) => {
      expect(read(text).who).toMatchObject([{ look: { kind: 'bird' } }]);
    },
  );
});

describe('people', () => {
  test.each([
    ['They knocked. The men waited.', ['man']],
    ['One day Starry noticed it.', ['Starry']],
    ['Kito is my goat.', ['me']],
    ['Zola ran. Zipp, zapp, zoom.', ['Zola']],
    ['Gift ran off.', ['Gift']],
    ['Zola lived in a village called Kitale.', ['Zola']],
    ['Wheeee went Zola.', ['Zola']],
    ['The milkman met a beekeeper and two goldsmiths.', ['milkman', 'beekeeper', 'goldsmiths']],
  ])('%s', (text, present) => expect(who(text)).toEqual(present));

  test.each([
    ['Zola told him that her leg hurt.', 'she'],
    ['Kito took her back to his place.', 'he'],
    ['Zola saw the children. She waved.', 'she'],
    ['The driver stopped. She waved.', 'she'],
  ])('%s', (text, gender) => expect(read(text).who[0]?.gender).toBe(gender));
});

describe('the place', () => {
  test.each([
    ['Zola filled it with sand.', null],
    ['Zola found a shell in the sand.', 'beach'],
    ['"You need a doctor," said Zola.', null],
    ['Zola was on her way to the shop.', 'road'],
    ['Zola was in the forest. She was going to the village.', 'forest'],
    ['Zola was looking for the castle.', null],
    ['The cat jumped at a fish.', 'river'],
    ['Two snakes lay in the pool.', 'river'],
  ])('%s', (text, place) => expect(read(text).place).toBe(place));

  test.each([
    ['That year there was a drought.', 'drought'],
    ['The village was flooded.', 'flood'],
    ['The forest was on fire.', 'fire'],
    ['There was no flood.', undefined],
  ])('%s', (text, hardship) => expect(read(text).hardship).toBe(hardship));
});

test.each(['The rains did not come.', 'The rain stopped.'])('it is dry: %s', (text) => {
  expect(read(text).weather).toBeNull();
});

test.each(['The money was gone.', 'The money was not there.', 'Zola lost her money.'])(
  'what is missing is only thought of: %s',
  (text) => expect(read(text).things).toMatchObject([{ name: 'money', isImagined: true }]),
);

test.each([
  'Zola stopped. The wind swept the yard.',
  'Zola needed a place to sleep.',
  'Zola was painted blue.',
])('a deed is left to its doer: %s', (text) => {
  expect(read(text).who.map(({ action }) => action)).toEqual([undefined]);
});
