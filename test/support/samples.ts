// Sample data that lies beside the checkout, when it is there. None of it may be committed.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from '@storytelling/dev/checkout';

export function sampleLines(name: string) {
  const path = join(root, '..', 'shared', 'data', name);
  if (!existsSync(path)) {
    console.warn(`Skipped: ../shared/data/${name} is not beside this checkout.`);
    return undefined;
  }
  return readFileSync(path, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
