// The model's three networks. ONNX Runtime blocks whoever calls it, so they run in a child process.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { BadSettings } from '../settings';
import type { NETWORKS } from './model-files';

export type Network = (typeof NETWORKS)[number];

export interface Numbers {
  data: Float32Array;
  dims: readonly number[];
}

/** Gives a network's first output. Inputs that it does not take are ignored. One call at a time. */
export type RunNetwork = (network: Network, inputs: Record<string, Numbers>) => Promise<Numbers>;

export interface Networks {
  run: RunNetwork;
  alive(): boolean;
}

/** Large, and needed by this engine alone, so it is not installed by default. */
export const RUNTIME = 'onnxruntime-node';
// Its install script only fetches GPU libraries.
export const INSTALL_RUNTIME = `npm install --no-save --ignore-scripts ${RUNTIME}@1.31.1`;

export function requireRuntime(): void {
  try {
    createRequire(import.meta.url).resolve(RUNTIME);
  } catch {
    throw new BadSettings(`PAINTER: local needs ONNX Runtime (300 MB). Run: ${INSTALL_RUNTIME}`);
  }
}

export async function startNetworks(
  folder: string,
  threads: number,
  signal?: AbortSignal,
): Promise<Networks> {
  const script = new URL(`networks-process${extname(import.meta.url)}`, import.meta.url);
  const child = fork(script, [folder, String(threads)], { serialization: 'advanced', signal });
  const ended = once(child, 'exit').then(([code, killedBy]) => {
    throw new Error(`The model's process ended (${killedBy ?? code}).`);
  });
  const nextMessage = async () => (await Promise.race([once(child, 'message'), ended]))[0];

  // The first message says that the networks are loaded.
  await nextMessage();
  return {
    alive: () => child.connected,
    async run(...call) {
      child.send(call);
      return nextMessage();
    },
  };
}
