// Fetches a diffusion model from the Hugging Face hub by name, once. A cut download resumes.
import { createWriteStream, existsSync, statSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, isAbsolute, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Loading } from '../engine';
import { BadSettings, type LocalSettings } from '../settings';

export const NETWORKS = ['text_encoder', 'unet', 'vae_decoder'] as const;

const NEEDED = [
  'scheduler/scheduler_config.json',
  'tokenizer/vocab.json',
  'tokenizer/merges.txt',
  'tokenizer/special_tokens_map.json',
  ...NETWORKS.map((network) => `${network}/model.onnx`),
];
/** ONNX keeps weights in a second file only when they pass 2 GB. */
const IF_PUBLISHED = NETWORKS.map((network) => `${network}/model.onnx_data`);

/** The folder that holds the model: `LOCAL_MODEL` itself if that is a path, else its download. */
export async function modelFolder(settings: LocalSettings, loading: Loading): Promise<string> {
  const { LOCAL_MODEL: name, MODEL_DIR, HF_ENDPOINT } = settings;
  if (isAbsolute(name)) return name;
  const folder = join(MODEL_DIR, name);
  const finished = join(folder, 'finished');
  if (existsSync(finished)) return folder;

  for (const file of [...NEEDED, ...IF_PUBLISHED]) {
    const path = join(folder, file);
    if (existsSync(path)) continue;
    const status = await download(`${HF_ENDPOINT}/${name}/resolve/main/${file}`, path, {
      ...loading,
      onProgress: (progress) => loading.onProgress(`Downloading ${name}/${file}: ${progress}`),
    });
    if (status >= 400 && !(status === 404 && IF_PUBLISHED.includes(file))) {
      throw new BadSettings(`LOCAL_MODEL: ${HF_ENDPOINT} answered ${status} for ${name}/${file}`);
    }
  }
  await writeFile(finished, '');
  return folder;
}

/** Gives the hub's HTTP status. The file gets its name only once it is whole. */
async function download(url: string, path: string, { onProgress, signal }: Loading) {
  const part = `${path}.part`;
  // Asking again for the last byte keeps the range valid when the part is already whole.
  const kept = Math.max((statSync(part, { throwIfNoEntry: false })?.size ?? 0) - 1, 0);
  const response = await fetch(url, { signal, headers: kept ? { range: `bytes=${kept}-` } : {} });
  if (!response.ok || !response.body) return response.status;

  const start = response.status === 206 ? kept : 0;
  const total = start + Number(response.headers.get('content-length'));
  async function* counted(chunks: AsyncIterable<Uint8Array>) {
    let done = start;
    const tenths = () => Math.min(Math.floor((10 * done) / total), 10);
    for await (const chunk of chunks) {
      const before = tenths();
      done += chunk.length;
      if (tenths() > before) onProgress(`${tenths() * 10}% of ${Math.ceil(total / 1e6)} MB`);
      yield chunk;
    }
  }

  await mkdir(dirname(path), { recursive: true });
  const file = createWriteStream(part, { start, flags: start ? 'r+' : 'w', flush: true });
  await pipeline(counted(response.body), file);
  await rename(part, path);
  return response.status;
}
