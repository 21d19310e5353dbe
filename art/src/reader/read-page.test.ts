import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { THINGS, lookUp } from './lexicon';
import { readPage } from './read-page';
import { respell } from './respell';

const cast = [
  { name: 'Pip', age: 7, emotion: 'brave' },
  { name: 'Fig', age: 3, emotion: 'curious', look: { kind: 'fox' } },
  { name: 'Ember', age: 200, emotion: 'silly', trait: 'a shy dragon' },
];
const read = (text: string) => readPage(text, cast);
const who = (text: string) => read(text).who.map(({ label }) => label);
const things = (text: string) => read(text).things.map(({ name }) => name);
const seeded = { seed: 6, numRuns: 150 };

describe("a child's spelling", () => {
  // prettier-ignore
  test.each(Object.entries({
    nite: 'night', forrest: 'forest', kee: 'key', mushrums: 'mushroom', dragin: 'dragon', casel: 'castle',
    rainbo: 'rainbow', buterfly: 'butterfly', rabit: 'rabbit', rokit: 'rocket', planit: 'planet',
    alein: 'alien', iland: 'island', bote: 'boat', tresure: 'treasure', oshun: 'ocean', octapus: 'octopus',
    mowntin: 'mountain', pengwin: 'penguin', snoman: 'snowman', skool: 'school', elefant: 'elephant',
    tresher: 'treasure', scord: 'score', cryd: 'cry', jumpt: 'jump', swimd: 'swim', prinsess: 'princess', dinosor: 'dinosaur', hows: 'house', frend: 'friend',
    choclit: 'chocolate', jiraf: 'giraffe', munky: 'monkey', baloon: 'balloon', caik: 'cake',
  }))('"%s" is read as "%s"', (typed, meant) => {
    expect(lookUp(respell(typed) ?? '')?.lemma).toBe(meant);
  });

  test('real words and names are not taken for things that they sound like', () => {
    expect(read("Bella came bak. I don't mind, she said, and it was quite a pity.")).toMatchObject({
      things: [],
      place: null,
    });
  });
});

describe('who', () => {
  test.each([
    ['PIP and fig went out.', ['Pip', 'Fig']],
    ['The pipe made a figure.', []],
    ['Then, Zola\r\ncame home.', ['Zola']],
    ['Pip met Ember the dragon.', ['Pip', 'Ember']],
    ['The fox woke the dragon.', ['Fig', 'Ember']],
    ['Once there was a girl called Pip.', ['Pip']],
    ['She opened the door.', ['Pip']],
    ['They all went home.', ['Pip', 'Fig', 'Ember']],
    ['My name is Pip.', ['Pip']],
    ['Pip said I am lost.', ['Pip']],
    ['Pip and I met Grandpa and Zola.', ['Pip', 'Fig', 'grandpa', 'Zola']],
    ["Pip wore her mum's hat.", ['Pip']],
    ['Pip roared like a lion.', ['Pip']],
    ['Pip was with her mum.', ['Pip', 'mother']],
    ['Pip ran. She was a real hero.', ['Pip']],
    ['Ember met a red dragon.', ['Ember', 'dragon']],
    ['sam and lily picked a daisy', ['Sam', 'Lily']],
    ['On Monday Zola reached Kenya.', ['Zola']],
    ['Zizo,\nLele & Sisa', ['Zizo', 'Lele', 'Sisa']],
    ['There was a girl. Her name was Zola.', ['Zola']],
    ['This is a girl called\nZola.', ['Zola']],
    ['Ajao, a bat, was ill. Ajao slept.', []],
    ['Pip thanked her friend the ant.', ['Pip']],
    ["The hunter's wife came.", ['wife']],
    ['The goat ran to his mother.', []],
    ['The princess then asked the lion to stay.', ['princess', 'lion']],
    ['The snail had a wife. The wife was slow.', []],
    ['He woke late. Kito yawned.', ['Kito']],
    ['Kito, the little bear said no.', ['Kito']],
    ['A lion named KITO sang. Kito was glad.', ['Kito']],
    ['She swam in the river\nNakwiga.', ['Pip']],
    ['can i come said pip', ['Pip']],
    ['"Grandpa, come here!" said Pip.', ['Pip', 'grandpa']],
    ["‘I saw a doctor,' said Pip.", ['Pip']],
  ])('%s', (text, present) => expect(who(text)).toEqual(present));

  test('each does and feels their own thing', () => {
    expect(read('Pip ate an apple and Fig slept. Ember came. He was not happy.').who).toMatchObject(
      [{ action: 'eat', object: { name: 'apple' } }, { action: 'sleep' }, { feeling: 'sad' }],
    );
  });

  test('what someone is seen doing is not done by the one who sees it', () => {
    expect(read('Pip saw a bear eating honey.').who).toMatchObject([
      { action: 'look' },
      { action: 'eat', object: { name: 'honey' } },
    ]);
  });

  test('a hug goes to whoever is hugged', () => {
    expect(read('Ember waved. Pip hugged her mum.').who[1]?.partner?.label).toBe('mother');
  });

  test('riders are on their mounts, and bystanders are not', () => {
    expect(read('Pip and Fig rode on Ember.').who.map(({ mount }) => mount)).toMatchObject([
      { label: 'Ember' },
      { label: 'Ember' },
      undefined,
    ]);
    expect(read('Pip stood by the bus.').who[0]?.mount).toBeUndefined();
  });

  test('a mother takes after the hero, and is the same on every page', () => {
    const [pip, mother] = read('Pip hugged Mum.').who;
    expect(mother?.look.skin).toBe(pip?.look.skin);
    expect(read('Mummy was at the shop.').who[0]?.look).toEqual(mother?.look);
    expect(read('Fig hugged his mum.').who[1]?.look.kind).toBe('fox');
  });
});

describe('where and when', () => {
  test.each([
    ['Pip left the house and ran into the forest.', 'forest'],
    ['Pip fell asleep at home.', 'bedroom'],
    ['Pip was walking home.', 'garden'],
    ['Pip swam in the sea.', 'underwater'],
    ['Pip sailed a boat on the sea and saw a whale.', 'sea'],
    ['They danced inside the castle.', 'castle_hall'],
    ['We went to school on the bus.', 'road'],
    ['They dug behind the school.', 'meadow'],
    ['mia went to the beech', 'beach'],
    ['We made a den in the woods.', 'forest'],
    ['Pip saw a whale.', 'beach'],
    ['The king ran after the dog.', 'castle'],
    ['After school Pip had a hat.', null],
    ['The cow and the sheep saw a tractor.', 'farm'],
  ])('%s', (text, place) => expect(read(text).place).toBe(place));

  test('time and weather are read, unless denied', () => {
    expect(read('That night it was snowing.')).toMatchObject({ time: 'night', weather: 'snow' });
    expect(read('It did not rain.').weather).toBeNull();
  });
});

describe('what', () => {
  test('500 or more things have a picture of their own', () => {
    expect(new Set(THINGS.map(({ picture }) => picture)).size).toBeGreaterThanOrEqual(500);
  });

  test('a word is a thing only where it is used as one', () => {
    expect(things('Pip saw an orange cat watch the birds fly.')).toEqual(['cat', 'bird']);
    expect(things('Pip had a saw, an orange and a watch. 🚀')).toEqual([
      'saw',
      'orange',
      'watch',
      'rocket',
    ]);
  });

  const anyThing = fc.constantFrom(
    ...THINGS.map(({ name }) => name)
      .filter((name) => /^[a-z]+[^s]$/.test(name))
      .filter((name) => {
        const { place, role, color } = lookUp(name) ?? {};
        return !place && !role && !color && lookUp(`${name}s`)?.thing?.name === name;
      }),
  );

  test('any thing keeps its number and colour', () => {
    fc.assert(
      fc.property(
        anyThing,
        fc.integer({ min: 2, max: 10 }),
        fc.constantFrom('red', 'blue', 'pink'),
        (name, count, color) => {
          expect(read(`There were ${count} ${color} ${name}s.`).things).toMatchObject([
            { name, count, color },
          ]);
        },
      ),
      seeded,
    );
  });

  test('any thing that the page denies is left out', () => {
    fc.assert(
      fc.property(
        anyThing,
        fc.constantFrom(
          'had no',
          'didn’t have a',
          'never saw the',
          'saw no sign of a',
          'came without a',
        ),
        (name, denial) => {
          expect(things(`Pip ${denial} ${name}.`)).toEqual([]);
        },
      ),
      seeded,
    );
  });
});

test('it says what is missing', () => {
  expect(read('It was very nice.').missing).toEqual(['who', 'where', 'what']);
  expect(read('Pip found a key.').missing).toEqual(['where']);
  expect(read('Pip danced in the park.').missing).toEqual([]);
});

test('in another language it finds the cast, guesses nothing and asks for nothing', () => {
  expect(read('Fig mange du pain car il a faim dans le coin.')).toMatchObject({
    who: [{ label: 'Fig' }],
    things: [],
    missing: [],
  });
  expect(
    readPage('有一天小明去了森林。', [{ name: '小明', age: 6, emotion: 'happy' }]).mentions,
  ).toMatchObject([{ start: 3, end: 5 }]);
});

describe('any page', () => {
  const word = fc.constantFrom(
    ...'Pip Fig she they the a no two red ice cream dragin rode on in to bed castle Mum said " . , constructor __proto__ 🐄 İ'.split(
      ' ',
    ),
  );
  const page = fc.array(fc.oneof({ arbitrary: word, weight: 5 }, fc.string({ unit: 'binary' })), {
    maxLength: 40,
    size: 'max',
  });

  test('has its mentions inside it, in order and apart, whatever the cast is called', () => {
    fc.assert(
      fc.property(
        page,
        fc.array(fc.oneof(word, fc.string(), fc.string({ unit: 'binary' })), { maxLength: 8 }),
        (words, names) => {
          const text = words.join(' ');
          const { mentions } = readPage(
            text,
            names.map((name) => ({ name, age: 7, emotion: 'happy' })),
          );
          const edges = [0, ...mentions.flatMap(({ start, end }) => [start, end]), text.length];
          expect(edges).toEqual([...edges].sort((a, b) => a - b));
        },
      ),
      seeded,
    );
  });

  test('reads the same however it is spaced', () => {
    fc.assert(
      fc.property(
        fc.array(word, { maxLength: 30 }),
        fc.constantFrom('  ', '\t', '\u00a0'),
        (words, gap) => {
          expect({ ...read(words.join(gap)), mentions: [] }).toEqual({
            ...read(words.join(' ')),
            mentions: [],
          });
        },
      ),
      seeded,
    );
  });
});
