import fc from 'fast-check';
import { expect, test } from 'vitest';
import { seededRandom } from '../draw/random';
import { describeCharacter } from './describe';
import { surpriseLook, withExtraToggled, withKind } from './dress-up';
import { EXTRAS, HEADWEAR, KINDS, isOneOf, isPerson } from './look';
import { lookOf } from './look-of';

test.each([
  ['Fox', 4, undefined, 'fox'],
  ['Ember', 300, 'A shy DRAGON who loves cats', 'dragon'],
  ['Pip', 7, 'scared of dogs', 'child'],
  ['Pip', 7, 'loves dinosaurs', 'child'],
  ['King Lion', 40, undefined, 'lion'],
  ['Granny Rose', 7, undefined, 'grandparent'],
  ['Sam', 0, undefined, 'baby'],
  ['Sam', 35, undefined, 'grown_up'],
])('%s, aged %i (%s), is drawn as a %s', (name, age, trait, kind) => {
  expect(lookOf({ name, age, trait }).kind).toBe(kind);
});

test('a character without a look keeps the one it is given', () => {
  expect(lookOf({ name: ' PIP ', age: 8, trait: 'kind' })).toEqual(lookOf({ name: 'Pip', age: 7 }));
});

test('ids from a newer app are passed over, and the rest of the look is kept', () => {
  const look = {
    kind: 'gryphon',
    skin: 'cocoa',
    hair: 'constructor',
    extras: ['jetpack', 'glasses'],
  };
  expect(lookOf({ name: 'Pip', age: 7, look })).toMatchObject({
    kind: 'child',
    skin: 'cocoa',
    extras: ['glasses'],
  });
});

test('a description holds the look, and nothing that was typed', () => {
  const look = { kind: 'fox', outfit: 'none', extras: ['scarf', 'glasses'] };
  expect(describeCharacter({ name: 'Fig', age: 3, trait: 'secret', look })).toBe(
    'orange fox with a scarf, glasses',
  );
});

test('any amount of dressing up leaves a look that is stored and read back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer(),
      fc.array(fc.constantFrom(...KINDS, ...EXTRAS), { maxLength: 30 }),
      (seed, picks) => {
        const random = seededRandom(seed);
        const look = picks.reduce(
          (worn, pick) =>
            isOneOf(KINDS, pick) ? withKind(worn, pick, random) : withExtraToggled(worn, pick, 4),
          surpriseLook(random),
        );
        expect(lookOf({ name: 'Queen Fox', age: 99, look })).toEqual(look);
        expect(look.extras.length).toBeLessThanOrEqual(4);
        expect(look.extras.filter((extra) => isOneOf(HEADWEAR, extra)).length).toBeLessThanOrEqual(
          1,
        );
        expect(isPerson(look.kind) && look.outfit === 'none').toBe(false);
      },
    ),
    { seed: 6 },
  );
});
