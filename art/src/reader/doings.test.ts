import { describe, expect, test } from 'vitest';
import { lookUp } from './lexicon';
import { readPage } from './read-page';
import { OTHER_SENSES } from './vocabulary/other-senses';

const pip = { name: 'Pip', age: 7, emotion: 'brave', look: { extras: ['glasses', 'cap'] } };
const read = (text: string) => readPage(text, [pip]);

describe('the sense of a word', () => {
  test.each([
    ['we won the cup', ['trophy']],
    ['she washed the cup', ['tea']],
    ['i brushd my teeth', ['toothbrush']],
    ['we had fish and chips', ['fish fingers', 'chips']],
    ['we went on a plain', ['plane']],
    ['we toastd marshmellows in the woods', ['marshmallow']],
    ['i dont like broccoli', ['broccoli']],
  ])('%s', (text, names) => expect(read(text).things.map(({ name }) => name)).toEqual(names));

  test('every other sense is a known word', () => {
    expect(OTHER_SENSES.filter(([, , meant]) => meant && !lookUp(meant))).toEqual([]);
  });

  test('a colour may follow its noun', () => {
    expect(read('My dress is violet.').things).toMatchObject([{ color: 'purple' }]);
  });
});

describe('what is only thought of', () => {
  test.each([
    'Pip dreamd of a unicorn.',
    'Pip told us about the unicorn.',
    'Pip wanted a unicorn.',
  ])('%s', (text) => {
    expect(read(text)).toMatchObject({
      who: [{ label: 'Pip' }],
      thoughtOf: [{ label: 'unicorn' }],
    });
  });

  test('is there after all if it then turns up', () => {
    expect(read('Pip looked for the unicorn. The unicorn came.').thoughtOf).toEqual([]);
  });

  test('includes what is only promised', () => {
    expect(read('"If you win I will buy a bike," said Pip.').things).toMatchObject([
      { isImagined: true },
    ]);
  });

  test('does not choose the place', () => {
    expect(read('Pip read about sharks.')).toMatchObject({
      place: null,
      things: [{ isImagined: true }],
    });
  });
});

describe('doings', () => {
  test('animals without a puppet have their own', () => {
    expect(read('pip waved the cow slept and the fish was sad')).toMatchObject({
      who: [{ action: 'wave' }],
      things: [{ action: 'sleep' }, { feeling: 'sad' }],
    });
  });

  test.each(['A goat chased Pip.', 'Pip was chased by a goat.'])('%s', (text) => {
    expect(read(text)).toMatchObject({ who: [{ action: 'flee' }], things: [{ action: 'run' }] });
  });

  test('"he" is someone, though only an animal is named after him', () => {
    expect(readPage('He sang to the cow.', []).who).toMatchObject([{ action: 'sing' }]);
  });

  test('the speaker may follow the verb, and a participle belongs to its noun', () => {
    expect(read('"Hush," said the cow to the sleeping goat.')).toMatchObject({
      unclaimed: expect.not.objectContaining({ action: 'talk' }),
      things: [{ name: 'cow' }, { action: 'sleep' }],
    });
  });

  test('a baby who is carried is in someone’s arms', () => {
    expect(read('Mum carried the baby.').who[0]).toMatchObject({
      action: 'hug',
      partner: { label: 'baby' },
    });
  });

  test('"that" hands the verb to the noun before it', () => {
    expect(read('Pip saw bees that flew off.')).toMatchObject({
      who: [{ action: 'look' }],
      things: [{ action: 'fly' }],
    });
  });

  test('a page of nothing but speech shows its speaker', () => {
    expect(read('"I can jump!"').who).toMatchObject([{ label: 'Pip', action: 'jump' }]);
  });

  test('someone is where the page puts them, not where they look', () => {
    expect(read('Pip sat under a tree.').who[0]?.spot).toMatchObject({
      relation: 'under',
      thing: { name: 'tree' },
    });
    expect(read('Pip looked in the box.').who[0]?.spot).toBeUndefined();
  });
});

describe('costumes', () => {
  const { skin, hair } = read('Pip ran.').who[0]?.look ?? {};

  test.each(['Pip dressed up as a pirate.', 'Pip wore a pirate hat.', 'Pip was a pirate.'])(
    '%s',
    (text) => {
      expect(read(text).who).toMatchObject([
        { look: { skin, hair, extras: ['glasses', 'pirate_hat'] } },
      ]);
    },
  );

  test.each(['Pip was with a pirate.', 'Pip was not a pirate.', 'Pip ran into a bear.'])(
    '%s',
    (text) => {
      expect(read(text).who[0]?.look).toEqual(read('Pip ran.').who[0]?.look);
    },
  );

  test('a spell changes what someone is', () => {
    expect(read('Pip turned into a frog.').who).toMatchObject([
      { label: 'Pip', look: { kind: 'frog' } },
    ]);
  });
});
