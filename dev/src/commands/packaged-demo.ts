// `storytelling demo`: what `npm start` does, from the programs that the package holds.
import { join } from 'node:path';
import { runCommand } from '../curable';
import { runDemo } from '../demo/run-demo';

await runCommand(() =>
  runDemo({
    serverBinary: join(import.meta.dirname, 'storytelling-server'),
    webDir: join(import.meta.dirname, 'web'),
    dataDir: process.env.DATA_DIR || 'storytelling-demo',
  }),
);
