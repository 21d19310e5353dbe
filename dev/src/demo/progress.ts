// Remembers which steps of the seeding are done, so that none is lost to a kill or run twice after it.
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export class Progress {
  constructor(
    private readonly folder: string,
    private readonly signal: AbortSignal,
  ) {}

  /** Runs a step that has not finished before. A step that answers false is tried again next time. */
  async once(name: string, step: () => Promise<unknown>): Promise<boolean> {
    const mark = join(this.folder, name);
    if (existsSync(mark)) return true;
    this.signal.throwIfAborted();
    if ((await step()) === false) return false;
    await mkdir(this.folder, { recursive: true });
    await writeFile(mark, '');
    return true;
  }
}
