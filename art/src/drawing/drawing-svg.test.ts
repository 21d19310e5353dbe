import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawingSvg } from './drawing-svg';

const greenSquare =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-8 -8 16 16"><path d="M-8-8H8V8H-8Z" fill="#00FF00"/></svg>';
const pip = { id: 'pip', name: 'Pip', age: 7, emotion: 'brave' };
const scrapbook = { characters: [pip], stickers: new Map([['square', greenSquare]]) };

async function paint(items, backdrop = null) {
  const svg = Buffer.from(drawingSvg({ backdrop, items }, scrapbook));
  const pixels = await sharp(svg).removeAlpha().raw().toBuffer();
  return (x, y) => pixels.toString('hex', (y * 1024 + x) * 3, (y * 1024 + x + 1) * 3);
}

test('a stroke lies where the finger went, as thick as the crayon, and a tap leaves a dot', async () => {
  const at = await paint([
    { type: 'stroke', color: '#FF0000', size: 20, points: [100, 100, 500, 100, 500, 400] },
    { type: 'stroke', color: '#0000FF', size: 20, points: [800, 600] },
  ]);
  expect([at(100, 100), at(300, 107), at(500, 400), at(800, 600)]).toEqual([
    'ff0000',
    'ff0000',
    'ff0000',
    '0000ff',
  ]);
  expect([at(300, 115), at(300, 250)]).toEqual(['ffffff', 'ffffff']);
});

test('a sticker fills the square around its centre, over what came before it', async () => {
  const at = await paint([
    { type: 'stroke', color: '#FF0000', size: 20, points: [0, 300, 1000, 300] },
    { type: 'sticker', name: 'square', x: 300, y: 300, size: 200 },
  ]);
  expect([at(195, 300), at(205, 300), at(395, 395), at(405, 395)]).toEqual([
    'ff0000',
    '00ff00',
    '00ff00',
    'ffffff',
  ]);
});

test('a character of the cast shows; one who has left, or an unknown sticker, leaves no mark', async () => {
  const at = await paint([
    { type: 'character', characterId: 'pip', x: 200, y: 400, size: 300 },
    { type: 'character', characterId: 'gone', x: 500, y: 400, size: 300 },
    { type: 'sticker', name: 'constructor', x: 800, y: 400, size: 300 },
  ]);
  expect(at(200, 450)).not.toBe('ffffff');
  expect([at(500, 450), at(800, 450)]).toEqual(['ffffff', 'ffffff']);
});

test.each(['space', 'constructor'])('the backdrop %s covers the paper', async (backdrop) => {
  expect((await paint([], backdrop))(1020, 764)).not.toBe('ffffff');
});
