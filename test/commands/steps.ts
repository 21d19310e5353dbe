// Runs named checks, a few at a time, and reports them together.
import { availableParallelism } from 'node:os';
import { root } from '@storytelling/dev/checkout';
import { Curable } from '@storytelling/dev/curable';
import { execa, parseCommandString } from 'execa';
import PQueue from 'p-queue';

/** A command line, or a function that throws when the check fails. */
type Step = string | (() => Promise<unknown>);

const failed: string[] = [];

async function runStep(name: string, step: Step, alone: boolean) {
  const started = performance.now();
  console.log(`▶ ${name}`);
  try {
    if (typeof step === 'string') await runLine(step, alone);
    else await step();
    console.log(`✔ ${name} (${Math.round((performance.now() - started) / 1000)} s)`);
  } catch (error) {
    failed.push(name);
    console.error(`✘ ${name}: ${error instanceof Error ? error.message : error}`);
  }
}

async function runLine(line: string, alone: boolean) {
  const [program, ...args] = parseCommandString(line);
  // Steps that run side by side keep their output until they end, so that it is not interleaved.
  const output = alone ? ({ stdio: 'inherit' } as const) : { all: true };
  const result = await execa(program, args, {
    cwd: root,
    preferLocal: true,
    reject: false,
    ...output,
  });
  if (result.all) console.log(result.all);
  if (result.failed) throw new Error(`"${line}" failed`);
}

export async function inTurn(steps: Record<string, Step>) {
  for (const [name, step] of Object.entries(steps)) await runStep(name, step, true);
}

export async function sideBySide(steps: Record<string, Step>) {
  const queue = new PQueue({ concurrency: availableParallelism() });
  await queue.addAll(
    Object.entries(steps).map(
      ([name, step]) =>
        () =>
          runStep(name, step, false),
    ),
  );
}

export function conclude() {
  if (failed.length > 0) throw new Curable(`Failed: ${failed.join(', ')}`);
  console.log('\nEverything passed.');
}
