// Runs one painter until it is told to stop.
import type { Engine } from './engine';
import { loadEngine } from './load-engine';
import { startPainter } from './service';
import { BadSettings, engineSettings, serviceSettings } from './settings';

/** Inside the ten seconds that Docker gives before it kills. */
const STOP_GRACE_MS = 8000;

function log(level: 'INFO' | 'ERROR', message: string): void {
  console.log(JSON.stringify({ timestamp: new Date(), level, target: 'painter', message }));
}

async function main(): Promise<void> {
  const service = serviceSettings(process.env);
  const settings = engineSettings(process.env);
  const loaded: { engine?: Engine } = {};
  const painter = await startPainter({
    host: service.PAINTER_HOST,
    port: service.PAINTER_PORT,
    secret: service.PAINTER_SECRET,
    engine: () => loaded.engine,
    onFault: (error) => log('ERROR', String(error)),
    graceMs: STOP_GRACE_MS,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void painter.stop().then(() => process.exit()));
  }
  loaded.engine = await loadEngine(settings, { onProgress: (message) => log('INFO', message) });
  log('INFO', `Painting with ${loaded.engine.name} at ${painter.url}`);
}

main().catch((error: unknown) => {
  console.error(error instanceof BadSettings ? error.message : error);
  process.exit(1);
});
