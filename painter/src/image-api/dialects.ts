// Where OpenAI, stable-diffusion.cpp's server and LocalAI differ in asking for a picture.
import type OpenAI from 'openai';
import type { ImagesResponse } from 'openai/resources/images';
import type { ImageApiSettings } from '../settings';

export interface Order {
  prompt: string;
  references: Buffer[];
  seed: number;
}

export function askForPicture(
  api: OpenAI,
  settings: ImageApiSettings,
  { prompt, references, seed }: Order,
): Promise<ImagesResponse> {
  const common = { model: settings.IMAGE_MODEL, size: settings.IMAGE_SIZE, prompt };

  if (settings.PAINTER === 'localai') {
    // LocalAI has no edits route, and answers with a link unless told otherwise.
    const own = {
      response_format: 'b64_json' as const,
      ref_images: references.map((png) => png.toString('base64')),
      seed: seed >>> 1,
    };
    return api.images.generate({ ...common, ...own });
  }

  const body = {
    ...common,
    output_format: 'png' as const,
    ...(settings.PAINTER === 'openai' && { quality: settings.IMAGE_QUALITY }),
  };
  const image = references.map(
    (png, n) => new File([new Uint8Array(png)], `character-${n + 1}.png`, { type: 'image/png' }),
  );
  return image.length > 0 ? api.images.edit({ ...body, image }) : api.images.generate(body);
}
