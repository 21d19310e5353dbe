// The one way to get an AI engine, so none can run unscreened. Libraries load only when chosen.
import type { Engine, Loading } from './engine';
import type { Screen } from './screening/screened';
import type { EngineSettings } from './settings';

export async function loadEngine(settings: EngineSettings, loading: Loading): Promise<Engine> {
  const engine =
    settings.PAINTER === 'local'
      ? await (await import('./local/engine')).localEngine(settings, loading)
      : (await import('./image-api/engine')).imageApiEngine(settings);
  const { screened } = await import('./screening/screened');
  return screened(engine, await loadScreens(settings));
}

async function loadScreens(settings: EngineSettings): Promise<Screen[]> {
  const screens = [];
  if (settings.SCREENING !== 'provider') {
    const { classifier } = await import('./screening/classifier');
    screens.push(classifier(settings.SCREENING_THRESHOLD));
  }
  if (settings.SCREENING !== 'local') {
    const { moderation } = await import('./screening/moderation');
    screens.push(moderation(settings));
  }
  return screens;
}
