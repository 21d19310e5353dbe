// Runs the product with its stand-ins and demo families until it is told to stop.
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Built } from '../checkout';
import { Curable } from '../curable';
import { startStack, type Stack } from '../stack/stack';
import { demoFamilies, moderatorEmail } from './families';
import { seedDemo } from './seed';

export interface DemoOptions extends Built {
  dataDir: string;
  host?: string;
  onReady?(stack: Stack): void;
}

export function firstPort(): number {
  return Number(process.env.PORT || 8080);
}

function printAddresses(stack: Stack): void {
  console.log(`
Children Storytelling is ready.

  The app             ${stack.url}
  Stand-in controls   ${stack.standInsUrl}
  Mail inbox          ${stack.standInsUrl}/inbox
  Moderator console   ${stack.consoleUrl} (sign in as ${moderatorEmail})
  Data and log        ${stack.dataDir}

Sign in with Google to pick a demo family or a new parent. Ctrl-C stops everything.
`);
}

export async function runDemo({ dataDir, onReady, ...options }: DemoOptions): Promise<void> {
  const stopping = new AbortController();
  const toldToStop = once(stopping.signal, 'abort');
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopping.abort());

  const stack = await startStack({
    ...options,
    port: firstPort(),
    dataDir: resolve(dataDir),
    demoFamilies,
  });
  printAddresses(stack);
  onReady?.(stack);
  seedDemo(stack, stopping.signal).catch((error: unknown) => {
    if (!stopping.signal.aborted)
      console.error(`The demo will be finished next time. ${String(error)}`);
  });

  await Promise.race([toldToStop, stack.server.ended()]);
  await stack.stop();
  if (!stopping.signal.aborted)
    throw new Curable(`The server stopped. See ${stack.server.logFile}`);
  process.exit(0);
}
