// `npm start`: builds what is missing, then runs the demo on this machine.
import { join } from 'node:path';
import { buildEverything } from '../build/everything';
import { built, root } from '../checkout';
import { runCommand } from '../curable';
import { runDemo } from '../demo/run-demo';

await runCommand(async () => {
  await buildEverything();
  await runDemo({ ...built, dataDir: process.env.DATA_DIR || join(root, '.data') });
});
