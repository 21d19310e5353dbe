// Builds whatever is missing or out of date.
import { buildServer } from './server';
import { buildWeb } from './web';

export async function buildEverything(): Promise<void> {
  await Promise.all([buildServer(), buildWeb()]);
}
