// Paints through a hosted or self-hosted service that speaks the OpenAI Images protocol.
import { z } from 'zod';
import type { Engine } from '../engine';
import { figuresOnPage, referencePicture } from '../puppets';
import type { PaintRequest } from '../request';
import type { ImageApiSettings } from '../settings';
import { imageApi } from './client';
import { askForPicture } from './dialects';
import { promptFor } from './prompt';

// A reply that only links to its picture is refused: the painter fetches no address it is handed.
const pictures = z.object({ data: z.tuple([z.object({ b64_json: z.string().min(1) })]) });

export function imageApiEngine(settings: ImageApiSettings): Engine {
  const call = imageApi(settings);
  const referenced = (request: PaintRequest) => {
    const figures = figuresOnPage(request);
    // The model reads every language, so it may find the cast where the page reader finds nobody.
    const cast = figures.length > 0 ? figures.filter(({ inCast }) => inCast) : request.cast;
    return cast.slice(0, settings.IMAGE_REFERENCES);
  };
  const wording = (request: PaintRequest) => promptFor(request, referenced(request));
  return {
    name: `${settings.PAINTER} (${settings.IMAGE_MODEL})`,
    source: 'ai',
    wording,
    async paint(request, signal) {
      // Always the puppets themselves, never an earlier page, so that no drift builds up.
      const references = await Promise.all(referenced(request).map(referencePicture));
      const order = { prompt: wording(request), references, seed: request.seed };
      const reply = await call(signal, (api) => askForPicture(api, settings, order));
      const picture = pictures.safeParse(reply).data?.data[0];
      if (!picture) throw new Error('The image service sent no picture.');
      return Buffer.from(picture.b64_json, 'base64');
    },
    async probe(signal) {
      const { data } = await call(signal, async (api) => api.models.list());
      if (!data.some(({ id }) => id === settings.IMAGE_MODEL)) {
        throw new Error('IMAGE_MODEL is not among the models that the image service lists.');
      }
    },
  };
}
