// Builds the optimised server that `npm start` and the tests share.
import { join } from 'node:path';
import { execa } from 'execa';
import which from 'which';
import { serverDir } from '../checkout';
import { Curable } from '../curable';

const tools = {
  cargo: 'Rust is missing. Install it from https://rustup.rs, then open a new terminal.',
  cc: 'Rust needs a C compiler. Install one (on Debian or Ubuntu: apt install build-essential).',
};

export async function cargo(...args: string[]): Promise<void> {
  for (const [tool, cure] of Object.entries(tools)) {
    if (!(await which(tool, { nothrow: true }))) throw new Curable(cure);
  }
  const { failed } = await execa('cargo', args, {
    cwd: serverDir,
    env: { CARGO_TARGET_DIR: join(serverDir, 'target') },
    stdio: 'inherit',
    reject: false,
  });
  if (failed) {
    throw new Curable(`cargo ${args[0]} failed. If it asks for a newer Rust, run: rustup update`);
  }
}

export function buildServer(): Promise<void> {
  return cargo('build', '--release');
}
