// A release's data folder as one zip: the database, the pictures, and what the API showed of them.
import { mkdtemp, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { newFamily } from '@storytelling/dev/families/family';
import type { TestStack } from '../support/stack';

export const viewsFile = 'views.json';

/** A path, and who asks for it: a child, or else the parent. */
export interface View {
  path: string;
  childId?: string;
  shows?: unknown;
}

/** PINs are hashed with the server's key, so every release's folder has this one. */
export async function emptyDataFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'released-'));
  await writeFile(join(folder, 'secret.key'), Buffer.alloc(32));
  return folder;
}

export function theFamily(stack: TestStack) {
  return newFamily(stack, { sub: 'released-family' });
}

/** Picture URLs are replaced by the size of what they load. */
export async function look(stack: TestStack, views: View[]) {
  const { parent } = await theFamily(stack);
  const seen: View[] = [];
  for (const { path, childId } of views) {
    let json = JSON.stringify(await ok(new Caller(stack.url, parent.token, childId).get(path)));
    for (const [url] of json.matchAll(/http:[^"]+/g)) {
      json = json.replace(url, `${(await ok(stack.nobody.get<Buffer>(url))).length} bytes`);
    }
    seen.push({ path, ...(childId && { childId }), shows: JSON.parse(json) });
  }
  return seen;
}
