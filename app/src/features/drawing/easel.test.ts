import { limits } from '@storytelling/api/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fits, MOST_ITEMS, MOST_POINTS, onCanvas, touchDown, touchMove, touchUp } from './easel';

const crayon = { holds: 'crayon', color: '#E8404A', size: 20 };
const eraser = { holds: 'eraser', size: 60 };
const bareHand = { holds: 'nothing' };
const stroke = (...points) => ({ type: 'stroke', color: crayon.color, size: 20, points });
const star = { type: 'sticker', name: 'star', x: 300, y: 100, size: 200 };

function drag(items, hand, [first, ...rest], selected?) {
  const touch = rest.reduce(
    (so, point) => touchMove(so, hand, onCanvas(point)),
    touchDown(items, hand, onCanvas(first), selected),
  );
  return { items: touchUp(touch, hand), full: touch.full };
}

test('a crayon keeps whole points on the canvas, and skips a tremble', () => {
  expect(
    drag([], crayon, [
      [10.4, 10],
      [12, 11],
      [60, 10],
      [2000, -40],
    ]).items,
  ).toEqual([stroke(10, 10, 60, 10, 1024, 0)]);
});

test('the eraser cuts a gap in a line, even when both moved too fast to meet at a point', () => {
  const { items } = drag([stroke(100, 100, 500, 100)], eraser, [
    [300, 10],
    [300, 190],
  ]);
  expect(items).toEqual([stroke(100, 100, 260, 100), stroke(340, 100, 500, 100)]);
});

test('a tap of the eraser takes a sticker, but rubbing a line off it does not', () => {
  expect(drag([star], eraser, [[300, 100]]).items).toEqual([]);
  expect(drag([star, stroke(300, 100)], eraser, [[300, 100]]).items).toEqual([star]);
  expect(
    drag([star, stroke(300, 100)], eraser, [
      [220, 100],
      [380, 100],
    ]).items,
  ).toEqual([star]);
});

test('a sticker moves by a drag, or by a tap where it should go', () => {
  expect(
    drag([star], bareHand, [
      [320, 120],
      [420, 320],
    ]).items,
  ).toEqual([{ ...star, x: 400, y: 300 }]);
  expect(drag([star], bareHand, [[800, 600]], 0).items).toEqual([{ ...star, x: 800, y: 600 }]);
});

test('the line that fills the drawing is kept as far as there was room', () => {
  const nearlyFull = [stroke(...Array(2 * (MOST_POINTS - 2)).fill(700))];
  const { items, full } = drag(nearlyFull, crayon, [
    [0, 0],
    [50, 0],
    [100, 0],
  ]);
  expect(full).toBe(true);
  expect(items.at(-1)).toEqual(stroke(0, 0, 50, 0));
});

test('a full drawing takes no more lines, but can still be erased', () => {
  const packed = [...Array(MOST_ITEMS - 1).fill(stroke(900, 700)), stroke(100, 100, 500, 100)];
  expect(
    drag(packed, crayon, [
      [5, 5],
      [90, 90],
    ]),
  ).toEqual({ items: packed, full: true });
  expect(drag(packed, eraser, [[300, 100]]).items).toHaveLength(MOST_ITEMS - 1);
});

test('no scribbling or rubbing makes a drawing that the server would refuse', () => {
  const number = fc.integer({ min: -600, max: 3900 }).map((thirds) => thirds / 3);
  const touches = fc.array(
    fc.tuple(
      fc.constantFrom(crayon, eraser, bareHand),
      fc.array(fc.tuple(number, number), { minLength: 1, maxLength: 4 }),
    ),
  );
  const crowded = [...Array(MOST_ITEMS - 3).fill(star), stroke(0, 0, 1024, 768)];
  const holds = (all) => {
    const items = all.reduce((so, [hand, path]) => drag(so, hand, path).items, crowded);
    expect(fits(items)).toBe(true);
    const numbers = items.flatMap((item) => item.points ?? [item.x, item.y]);
    const { min, max } = limits.Coordinate;
    expect(numbers.filter((one) => !Number.isInteger(one) || one < min || one > max)).toEqual([]);
  };
  fc.assert(fc.property(touches, holds), { seed: 7, numRuns: 40 });
});
