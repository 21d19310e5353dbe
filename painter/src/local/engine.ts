// Keyless painting on a CPU. Small models muddle several figures and should not be trusted to draw
// children, so the model paints scenery alone and the cast's own puppets stand in front of it.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { readPage } from '@storytelling/art/reader/read-page';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { type Engine, type Loading, PICTURE } from '../engine';
import { figuresOnPage, puppetPicture } from '../puppets';
import type { PaintRequest } from '../request';
import type { LocalSettings } from '../settings';
import { STYLE_WORDS } from '../styles';
import { modelFolder } from './model-files';
import { requireRuntime, type RunNetwork, startNetworks } from './networks';
import { noiseSchedule, sample, SCENERY, stepsOf } from './sampler';
import { loadTokenizer } from './tokenizer';

const PUPPET_SIDE = 400;
const MOST_PUPPETS = 4;
const MOST_THINGS = 2;
const GROUND_MARGIN = 32;

export async function localEngine(settings: LocalSettings, loading: Loading): Promise<Engine> {
  requireRuntime();
  const folder = await modelFolder(settings, loading);
  const schedule = await readFile(join(folder, 'scheduler/scheduler_config.json'), 'utf8');
  const steps = stepsOf(noiseSchedule.parse(JSON.parse(schedule)), settings.LOCAL_STEPS);
  const tokenize = await loadTokenizer(folder);
  const start = () => startNetworks(folder, settings.LOCAL_THREADS, loading.signal);
  let networks = await start();
  const oneAtATime = new PQueue({ concurrency: 1 });

  async function paint(request: PaintRequest, signal: AbortSignal): Promise<Buffer> {
    if (!networks.alive()) networks = await start();
    const run: RunNetwork = (...call) => {
      signal.throwIfAborted();
      return networks.run(...call);
    };
    const scenery = await sample(run, steps, tokenize(sceneryWords(request)), request.seed);
    return withPuppets(scenery, request);
  }

  return {
    name: `local (${settings.LOCAL_MODEL})`,
    source: 'ai',
    wording: sceneryWords,
    paint: (...order) => oneAtATime.add(() => paint(...order), { throwOnTimeout: true }),
  };
}

/** The model reads only 77 tokens and refuses nothing, so it gets the page reader's own few words. */
function sceneryWords({ style, text, cast, genre }: PaintRequest): string {
  const { place, time, weather, things } = readPage(text, cast);
  const props = things.slice(0, MOST_THINGS).map(({ name }) => name);
  const words = [`${place ?? genre} scenery`, time, weather, ...props, STYLE_WORDS[style]];
  return words.filter(Boolean).join(', ').replaceAll('_', ' ');
}

async function withPuppets(scenery: Uint8ClampedArray, request: PaintRequest): Promise<Buffer> {
  const cast = figuresOnPage(request).slice(0, MOST_PUPPETS);
  const puppets = cast.map(async (character, at) => ({
    input: await puppetPicture(character, PUPPET_SIDE),
    left: Math.round((PICTURE.width * (at + 1)) / (cast.length + 1) - PUPPET_SIDE / 2),
    top: PICTURE.height - PUPPET_SIDE - GROUND_MARGIN,
  }));
  return sharp(scenery, { raw: SCENERY })
    .resize(PICTURE)
    .composite(await Promise.all(puppets))
    .png()
    .toBuffer();
}
