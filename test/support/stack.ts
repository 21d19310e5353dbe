// A stack in a scratch folder, for any kind of test or benchmark.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { built } from '@storytelling/dev/checkout';
import { Caller, ok } from '@storytelling/dev/families/caller';
import { startStack, type StackOptions } from '@storytelling/dev/stack/stack';

export async function startTestStack(options: Partial<StackOptions> = {}) {
  const dataDir = options.dataDir ?? (await mkdtemp(join(tmpdir(), 'storytelling-')));
  const settings = { PAINTER: 'art', RATE_LIMIT_SCALE: '1000000', ...options.settings };
  const stack = await startStack({
    serverBinary: built.serverBinary,
    ...options,
    dataDir,
    settings,
  });
  const standIns = new Caller(stack.standInsUrl);
  return {
    ...stack,
    standIns,
    nobody: new Caller(stack.url),
    setPainter: (mode: string, delayMs?: number) =>
      ok(standIns.post('/control/painter', { mode, delayMs })),
    /** Makes a stand-in `fail` or `hang`, and returns the function that brings it back. */
    async outage(service: string, mode: string) {
      const set = (mode: string) => ok(standIns.post('/control/outage', { service, mode }));
      await set(mode);
      return () => set('ok');
    },
    async mailTo(address: string) {
      const inbox = `/control/mail?to=${encodeURIComponent(address)}`;
      return (await ok(standIns.get<{ items: { subject: string; text: string }[] }>(inbox))).items;
    },
    async stop() {
      await stack.stop();
      if (!options.dataDir) await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestStack = Awaited<ReturnType<typeof startTestStack>>;
