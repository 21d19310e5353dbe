// The CPU engine from download to screened picture, on ONNX Runtime and a model that this test makes.
import { root } from '@storytelling/dev/checkout';
import { startDevPainter } from '@storytelling/dev/painter';
import { INSTALL_RUNTIME, RUNTIME } from '@storytelling/painter/local/networks';
import { execaCommand } from 'execa';
import sharp from 'sharp';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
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

test('under `npm start`, bundled art paints until the model has downloaded', async () => {
  // The model's process inherits these, as it does from `npm start`.
  process.execArgv = ['--import', 'tsx'];
  const hub = await hubWith(smallModel());
  let finishDownload;
  hub.open = new Promise((resolve) => (finishDownload = resolve));
  const env = hub.settings;
  const { settings, stop } = await startDevPainter({
    host: '127.0.0.1',
    port: 0,
    dataDir: env.MODEL_DIR,
    env,
  });
  onTestFinished(stop);
  const painter = { url: settings.PAINTER_URLS, secret: settings.PAINTER_SECRET };

  expect((await askPainter(painter)).source).toBe('art');
  finishDownload();
  await expect
    .poll(async () => (await askPainter(painter)).source, { interval: 1000, timeout: 90_000 })
    .toBe('ai');
});
