// Keys and records that outlive a restart of the stand-ins.
import { createPrivateKey, generateKeyPair, type KeyObject } from 'node:crypto';
import { appendFileSync, existsSync, readFileSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';

const generate = promisify(generateKeyPair);

/** The file's text, made on first use. A kill leaves the whole file or none. */
export async function storedText(file: string, make: () => Promise<string>): Promise<string> {
  if (!existsSync(file)) {
    await writeFile(`${file}.new`, await make(), { mode: 0o600 });
    await rename(`${file}.new`, file);
  }
  return readFile(file, 'utf8');
}

export async function newKey(algorithm: 'RS256' | 'ES256'): Promise<KeyObject> {
  const pair =
    algorithm === 'RS256'
      ? generate('rsa', { modulusLength: 2048 })
      : generate('ec', { namedCurve: 'P-256' });
  return (await pair).privateKey;
}

export function pem(key: KeyObject): string {
  return key.export({ type: 'pkcs8', format: 'pem' }).toString();
}

export async function storedKey(file: string, algorithm: 'RS256' | 'ES256'): Promise<KeyObject> {
  return createPrivateKey(await storedText(file, async () => pem(await newKey(algorithm))));
}

/** Records by id, kept as a file of JSON lines in which the last line for an id wins. */
export class StoredRecords<Item extends { id: string }> {
  private readonly items = new Map<string, Item>();

  constructor(private readonly file: string) {
    const lines = existsSync(file) ? readFileSync(file, 'utf8').split('\n') : [];
    for (const line of lines.filter(Boolean)) {
      const item = JSON.parse(line) as Item;
      this.items.set(item.id, item);
    }
  }

  get(id: string): Item | undefined {
    return this.items.get(id);
  }

  all(): Item[] {
    return [...this.items.values()];
  }

  put(item: Item): Item {
    appendFileSync(this.file, `${JSON.stringify(item)}\n`);
    this.items.set(item.id, item);
    return item;
  }
}
