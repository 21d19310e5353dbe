// Runs the built server as a child process.
import { appendFileSync, readFileSync } from 'node:fs';
import { execa, type ResultPromise } from 'execa';
import pWaitFor from 'p-wait-for';
import { Curable } from '../curable';
import { answers } from './answers';

export type Settings = Record<string, string>;

export class ServerProcess {
  private running?: ResultPromise;

  constructor(
    private readonly binary: string,
    private readonly url: string,
    readonly settings: Settings,
    readonly logFile: string,
  ) {}

  get pid(): number | undefined {
    return this.running?.pid;
  }

  async start(changedSettings: Settings = {}): Promise<void> {
    const running = execa(this.binary, ['serve'], {
      env: { ...this.settings, ...changedSettings },
      all: true,
      buffer: false,
      reject: false,
      forceKillAfterDelay: 30_000,
    });
    this.running = running;
    appendFileSync(this.logFile, '');
    running.all.on('data', (lines: Buffer) => appendFileSync(this.logFile, lines));
    let ended = false;
    void running.then(() => (ended = true));
    await pWaitFor(() => ended || answers(`${this.url}/health`), { interval: 20 });
    if (ended) {
      const lastWords = readFileSync(this.logFile, 'utf8').split('\n').slice(-20).join('\n');
      throw new Curable(`The server (${this.binary}) did not start.\n${lastWords}`);
    }
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    this.running?.kill(signal);
    await this.ended();
  }

  async ended(): Promise<void> {
    await this.running;
  }

  /** Runs another of the server's commands, such as `backup`, with the same settings. */
  async command(...args: string[]): Promise<string> {
    return (await execa(this.binary, args, { env: this.settings })).stdout;
  }
}
