// The programs that lie beside this one in the package.
import { join } from 'node:path';
import { execa } from 'execa';

export type Settings = Record<string, string | undefined>;

export interface Running {
  exitCode: Promise<number>;
  stop(): Promise<number>;
}

export const packaged = (name: string): string => join(import.meta.dirname, name);

function run(program: string, args: string[], env: Settings): Running {
  const child = execa(program, args, {
    env,
    stdio: 'inherit',
    reject: false,
    forceKillAfterDelay: 30_000,
  });
  const exitCode = child.then(({ exitCode, signal, shortMessage }) => {
    if (exitCode === undefined && signal !== 'SIGTERM') console.error(shortMessage);
    return exitCode ?? 1;
  });
  return {
    exitCode,
    stop() {
      child.kill();
      return exitCode;
    },
  };
}

export function runServer(args: string[], settings: Settings = {}): Running {
  const server = run(packaged('storytelling-server'), args, {
    WEB_DIR: process.env.WEB_DIR || packaged('web'),
    ...settings,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.stop());
  return server;
}

export function runPainter(settings: Settings = {}): Running {
  return run(process.execPath, [packaged('painter.js')], settings);
}
