// Screening by OpenAI's moderation model, which judges sex, violence and self-harm in pictures.
import { z } from 'zod';
import { imageApi } from '../image-api/client';
import type { ImageApiSettings } from '../settings';
import type { Screen } from './screened';

// A reply with no verdict must fail the picture, never pass it.
const verdicts = z.object({ results: z.array(z.object({ flagged: z.boolean() })).min(1) });

export function moderation(settings: ImageApiSettings): Screen {
  const call = imageApi(settings);
  return async (png, signal) => {
    const url = `data:image/png;base64,${png.toString('base64')}`;
    const reply = await call(signal, (api) =>
      api.moderations.create({
        model: 'omni-moderation-latest',
        input: [{ type: 'image_url', image_url: { url } }],
      }),
    );
    return verdicts.parse(reply).results.some(({ flagged }) => flagged);
  };
}
