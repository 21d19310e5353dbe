// `npm start`: builds what is missing, then runs the demo on this machine.
import { join } from 'node:path';
import { buildEverything } from '../build/everything';
import { built, root } from '../checkout';
import { runCommand } from '../curable';
import { firstPort, runDemo } from '../demo/run-demo';
import { chosenPorts } from '../stack/ports';

await runCommand(async () => {
  // A first build takes minutes, so a taken port is named before it.
  await chosenPorts(firstPort(), '127.0.0.1');
  await buildEverything();
  await runDemo({ ...built, dataDir: process.env.DATA_DIR || join(root, '.data') });
});
