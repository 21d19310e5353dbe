// Few-step diffusion, as latent consistency and "turbo" models use it: guess the clean picture from
// noise, add less noise back, and guess again.
import { randomLcg, randomNormal } from 'd3-random';
import { z } from 'zod';
import type { Numbers, RunNetwork } from './networks';

export const SCENERY = { width: 512, height: 384, channels: 3 } as const;

const LATENT_DIMS = [1, 4, SCENERY.height / 8, SCENERY.width / 8];
const LATENT_SCALE = 0.18215;
const GUIDANCE = 8;

/** The part of scheduler_config.json that matters here. */
export const noiseSchedule = z.object({
  beta_schedule: z.literal('scaled_linear'),
  prediction_type: z.literal('epsilon').optional(),
  beta_start: z.number(),
  beta_end: z.number(),
  num_train_timesteps: z.int(),
  original_inference_steps: z.int().default(50),
});

type Schedule = z.infer<typeof noiseSchedule>;

export interface Step {
  timestep: number;
  /** The share of the latent's variance that is picture, not noise. */
  alpha: number;
}

/** Evenly spread steps among those that the model was distilled on, noisiest first. */
export function stepsOf(schedule: Schedule, count: number): Step[] {
  const { num_train_timesteps: trained, original_inference_steps: distilled } = schedule;
  const [first, last] = [Math.sqrt(schedule.beta_start), Math.sqrt(schedule.beta_end)];
  return Array.from({ length: count }, (_, step) => {
    const timestep = trained - 1 - Math.floor((step * distilled) / count) * (trained / distilled);
    let alpha = 1;
    for (let t = 0; t <= timestep; t++) {
      alpha *= 1 - (first + ((last - first) * t) / (trained - 1)) ** 2;
    }
    return { timestep, alpha };
  });
}

/** Gives `SCENERY`'s pixels, as red, green and blue bytes. */
export async function sample(
  run: RunNetwork,
  steps: Step[],
  tokens: Float32Array,
  seed: number,
): Promise<Uint8ClampedArray> {
  const noise = randomNormal.source(randomLcg(seed))();
  const meaning = await run('text_encoder', {
    input_ids: { data: tokens, dims: [1, tokens.length] },
  });

  let clean = new Float32Array(LATENT_DIMS.reduce((size, dim) => size * dim));
  for (const { timestep, alpha } of steps) {
    const [signal, spread] = [Math.sqrt(alpha), Math.sqrt(1 - alpha)];
    const noisy = clean.map((value) => signal * value + spread * noise());
    const guess = await run('unet', {
      sample: { data: noisy, dims: LATENT_DIMS },
      timestep: { data: Float32Array.of(timestep), dims: [1] },
      encoder_hidden_states: meaning,
      timestep_cond: guidanceEmbedding(),
    });
    clean = noisy.map((value, at) => (value - spread * (guess.data[at] ?? 0)) / signal);
  }

  const latent = { data: clean.map((value) => value / LATENT_SCALE), dims: LATENT_DIMS };
  const { data: planes } = await run('vae_decoder', { latent_sample: latent });
  const area = SCENERY.width * SCENERY.height;
  return Uint8ClampedArray.from(planes, (_, at) => {
    const value = planes[(at % 3) * area + Math.floor(at / 3)] ?? 0;
    return (value + 1) * 127.5;
  });
}

/** Consistency models take the guidance scale as an input, in place of a second pass. */
function guidanceEmbedding(): Numbers {
  const half = 128;
  const angle = (at: number) => (GUIDANCE - 1) * 1000 * 10_000 ** (-at / (half - 1));
  const data = Float32Array.from({ length: 2 * half }, (_, at) =>
    at < half ? Math.sin(angle(at)) : Math.cos(angle(at - half)),
  );
  return { data, dims: [1, 2 * half] };
}
