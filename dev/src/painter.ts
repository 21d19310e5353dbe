// The real painter service with the bundled-art engine added, and a switch that makes it misbehave.
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Engine, UnsafePicture } from '@storytelling/painter/engine';
import { loadEngine } from '@storytelling/painter/load-engine';
import { PAINT_DEADLINE_MS, startPainter } from '@storytelling/painter/service';
import { chosenEngine, engineSettings } from '@storytelling/painter/settings';
import type { PainterControl } from './stand-ins/controls';

interface DevPainterOptions {
  host: string;
  port: number;
  dataDir: string;
  env: Record<string, string | undefined>;
}

export interface DevPainter {
  /** The server's settings that point it at this painter. */
  settings: Record<string, string>;
  /** Holds for the pictures asked for from now on. */
  control(next: PainterControl): void;
  stop(): Promise<void>;
}

class SwitchedToFail extends Error {}

const bundledArt: Engine = {
  name: 'bundled art',
  source: 'art',
  wording: ({ prompt }) => prompt,
  paint: async (request) => (await import('./bundled-art/engine')).paintBundledArt(request),
};

export async function startDevPainter(options: DevPainterOptions): Promise<DevPainter> {
  const { host, port, dataDir, env } = options;
  const secret = randomBytes(32).toString('hex');
  const stopping = new AbortController();
  const say = (message: string) => stopping.signal.aborted || console.log(`Painter: ${message}`);
  let control: PainterControl = { mode: 'ok' };
  let engine = bundledArt;

  if ((chosenEngine(env) ?? 'art') !== 'art') {
    const settings = engineSettings({ MODEL_DIR: join(dataDir, 'models'), ...env });
    const loading = loadEngine(settings, { onProgress: say, signal: stopping.signal });
    const loaded = loading.then((ai) => (engine = ai));
    if (settings.PAINTER !== 'local') await loaded;
    // A model takes minutes to fetch. Bundled art paints meanwhile, and goes on if that fails.
    loaded.then(
      ({ name }) => say(`painting with ${name}.`),
      (error: Error) => say(`${error.message}\nBundled art paints instead.`),
    );
  }

  const painter = await startPainter({
    host,
    port,
    secret,
    engine: () => controlled(engine, control),
    onFault(error) {
      if (!(error instanceof SwitchedToFail)) say(String(error));
    },
  });
  return {
    settings: {
      PAINTER_URLS: painter.url,
      PAINTER_SECRET: secret,
      OUTSIDE_PAINTER_NAME: outsidePainterName(env),
    },
    control: (next) => void (control = next),
    stop() {
      stopping.abort();
      return painter.stop();
    },
  };
}

/** Whom parents are told of. Many services speak OpenAI's protocol, so the address decides. */
export function outsidePainterName(env: DevPainterOptions['env']): string {
  if (env.OUTSIDE_PAINTER_NAME?.trim()) return env.OUTSIDE_PAINTER_NAME;
  if (chosenEngine(env) !== 'openai') return 'none';
  const host = URL.parse(env.IMAGE_API_URL ?? '')?.hostname;
  return !host || host.endsWith('.openai.com') ? 'OpenAI' : host;
}

function controlled(engine: Engine, { mode, delayMs = 0 }: PainterControl): Engine {
  return {
    ...engine,
    async paint(request, signal) {
      await sleep(mode === 'hang' ? 2 * PAINT_DEADLINE_MS : delayMs, undefined, { signal });
      if (mode === 'unsafe') throw new UnsafePicture();
      if (mode === 'fail') throw new SwitchedToFail();
      return engine.paint(request, signal);
    },
  };
}
