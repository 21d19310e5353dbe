// `npm run api`: rewrites api/ from the server.
import { writeFile } from 'node:fs/promises';
import { generateApiFiles } from '../api-package/generate';
import { buildServer } from '../build/server';
import { runCommand } from '../curable';

await runCommand(async () => {
  await buildServer();
  for (const { path, text } of await generateApiFiles()) await writeFile(path, text);
});
