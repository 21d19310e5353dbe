// Builds the web app, unless the last build was made from the same sources.
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { glob } from 'tinyglobby';
import { built, root } from '../checkout';

const stampFile = join(built.webDir, '.sources');

async function sourcesHash(): Promise<string> {
  const files = await glob(
    [
      'package-lock.json',
      'app/*.*',
      'app/public/**',
      '{api,app,art}/src/**',
      'dev/src/{build,bundled-art}/**',
    ],
    { cwd: root, ignore: ['**/*.test.*', '**/*.tsbuildinfo', '**/generated/**'] },
  );
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(join(root, file)));
  return hash.digest('hex');
}

export async function buildWeb(): Promise<void> {
  const hash = await sourcesHash();
  if (existsSync(stampFile) && (await readFile(stampFile, 'utf8')) === hash) return;
  console.log('Building the web app');
  // The bundlers take seconds to load, which a start with nothing to build should not pay.
  const { exportWeb } = await import('./web-export');
  await exportWeb(built.webDir);
  await writeFile(stampFile, hash);
}
