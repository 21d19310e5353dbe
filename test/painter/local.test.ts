// The parts of the CPU engine that need no ONNX Runtime. test/deep/ runs the whole of it.
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { modelFolder } from '@storytelling/painter/local/model-files';
import { noiseSchedule, stepsOf } from '@storytelling/painter/local/sampler';
import { loadTokenizer } from '@storytelling/painter/local/tokenizer';
import { engineSettings } from '@storytelling/painter/settings';
import { expect, test } from 'vitest';
import { hubWith } from './hub';
import { SCHEDULE, smallModel } from './small-model';

const download = (hub, loading = {}) =>
  modelFolder(engineSettings(hub.settings), { onProgress() {}, ...loading });

test('a model is fetched by name once, with progress', async () => {
  const hub = await hubWith(smallModel());
  const progress = [];
  await download(hub, { onProgress: (line) => progress.push(line) });
  expect(progress).toContain('Downloading tests/small/unet/model.onnx: 100% of 1 MB');

  hub.asked.length = 0;
  await download(hub);
  expect(hub.asked).toEqual([]);
});

test('a download that was stopped goes on where it was', async () => {
  const [name, weights] = ['unet/model.onnx_data', 'abcdefg'.repeat(1000)];
  const hub = await hubWith({ ...smallModel(), [name]: weights });
  const path = join(hub.settings.MODEL_DIR, 'tests/small', name);
  const stopping = new AbortController();
  hub.cutShort = name;
  const stopped = expect(download(hub, { signal: stopping.signal })).rejects.toThrow();
  await expect.poll(() => stat(`${path}.part`)).toMatchObject({ size: 3500 });
  stopping.abort();
  await stopped;

  hub.cutShort = '';
  await download(hub);
  expect(hub.asked).toContainEqual({ name, from: 3499 });
  expect(await readFile(path, 'utf8')).toBe(weights);
});

test('a model that the hub lacks is refused by name', async () => {
  await expect(download(await hubWith({}))).rejects.toThrow(
    /^LOCAL_MODEL: .* 404 for tests\/small/,
  );
});

test('words become 77 token ids, however many there are', async () => {
  const tokenize = await loadTokenizer(await download(await hubWith(smallModel())));
  expect([...tokenize('Forest  BEACH')]).toEqual([0, 2, 3, ...Array(74).fill(1)]);
  expect([...tokenize('forest '.repeat(200))]).toEqual([0, ...Array(75).fill(2), 1]);
});

test('the steps are those that the models were distilled on', () => {
  const steps = stepsOf(noiseSchedule.parse(SCHEDULE), 4);
  expect(steps.map(({ timestep }) => timestep)).toEqual([999, 759, 499, 259]);
  // Stable Diffusion's well-known largest noise level.
  expect(Math.sqrt(1 / steps[0].alpha - 1)).toBeCloseTo(14.6146, 3);
});
