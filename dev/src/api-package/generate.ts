// Makes the files of api/ from the built server's own OpenAPI document.
import { join } from 'node:path';
import { execa } from 'execa';
import openapiTS, { astToString } from 'openapi-typescript';
import { format, resolveConfig } from 'prettier';
import { built, root } from '../checkout';
import type { NamedSchemas } from './json-schema';
import { limitsSource } from './limits-source';
import { zodSource } from './zod-source';

interface OpenApi {
  paths: Record<string, Record<string, { requestBody?: unknown }>>;
  components: { schemas: NamedSchemas };
}

const notice = '// Written by `npm run api` from the server. Do not edit.\n';

export async function generateApiFiles(): Promise<{ path: string; text: string }[]> {
  const { stdout } = await execa(built.serverBinary, ['openapi']);
  const { paths, components } = JSON.parse(stdout) as OpenApi;
  const bodies = Object.values(paths).flatMap((path) =>
    Object.values(path).map((operation) => operation.requestBody),
  );
  const sources = {
    'openapi.json': stdout,
    'src/schema.ts': notice + astToString(await openapiTS(stdout, { defaultNonNullable: false })),
    'src/zod.ts': notice + zodSource(bodies, components.schemas),
    'src/limits.ts': notice + limitsSource(components.schemas),
  };
  return Promise.all(
    Object.entries(sources).map(async ([name, source]) => {
      const path = join(root, 'api', name);
      return {
        path,
        text: await format(source, { ...(await resolveConfig(path)), filepath: path }),
      };
    }),
  );
}
