// Where things are in a checkout of the repository.
import { join } from 'node:path';

export const root = join(import.meta.dirname, '..', '..');
export const serverDir = join(root, 'server');
export const appDir = join(root, 'app');

/** What a build leaves behind, and what a stack runs. */
export interface Built {
  serverBinary: string;
  webDir?: string;
}

export const built = {
  serverBinary: join(serverDir, 'target', 'release', 'storytelling-server'),
  webDir: join(appDir, 'dist'),
} satisfies Built;
