// Fills dist/, which is all that the npm package holds. npm runs this as it packs.
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../../../package.json';
import { buildEverything } from '../build/everything';
import { built, root } from '../checkout';
import { runCommand } from '../curable';

const dist = join(root, 'dist');

// Each is bundled alone, so that demo.js is the only file that holds a stand-in.
const programs = {
  storytelling: 'cli/src/storytelling.ts',
  painter: 'painter/src/main.ts',
  'networks-process': 'painter/src/local/networks-process.ts',
  demo: 'dev/src/commands/packaged-demo.ts',
};

const copies = {
  'storytelling-server': built.serverBinary,
  web: built.webDir,
  'style.css': join(root, 'dev/src/stand-ins/pages/style.css'),
};

await runCommand(async () => {
  await buildEverything();
  await rm(dist, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: programs,
    outdir: dist,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // Native code, and whatever is found by name at run time, is installed with the package instead.
    external: Object.keys(manifest.dependencies),
    // Bundled CommonJS libraries still call require().
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
  for (const [name, source] of Object.entries(copies)) {
    await cp(source, join(dist, name), { recursive: true });
  }
});
