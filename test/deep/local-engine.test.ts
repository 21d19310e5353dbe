// The CPU engine from download to screened picture, on ONNX Runtime and a model that this test makes.
import { root } from '@storytelling/dev/checkout';
import { INSTALL_RUNTIME, RUNTIME } from '@storytelling/painter/local/networks';
import { execaCommand } from 'execa';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { hubWith } from '../painter/hub';
import { askPainter, pageRequest, painterProcess, PIP } from '../painter/painter';
import { smallModel } from '../painter/small-model';

beforeAll(async () => {
  await import(RUNTIME).catch(() => execaCommand(INSTALL_RUNTIME, { cwd: root }));
}, 600_000);

async function colorAt({ png }, left, top) {
  const pixel = sharp(Buffer.from(png, 'base64')).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

test('the model paints the scenery that the page names, behind the cast’s puppets', async () => {
  const painter = await painterProcess((await hubWith(smallModel())).settings);
  const [forest, beach] = await Promise.all([
    askPainter(painter, pageRequest('Pip ran into the forest.', { cast: [PIP] })),
    askPainter(painter, pageRequest('The beach was empty.')),
  ]);

  expect(forest).toMatchObject({ outcome: 'painted', source: 'ai' });
  expect(await colorAt(forest, 10, 10)).toEqual([0, 255, 0]);
  expect(await colorAt(forest, 512, 560)).not.toEqual([0, 255, 0]);
  expect(await colorAt(beach, 512, 560)).toEqual([255, 255, 0]);
});
