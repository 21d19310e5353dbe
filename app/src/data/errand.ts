// Background work that runs one at a time, and is tried again until it succeeds.
import type { Device } from './device';

const FIRST_WAIT_MS = 500;

/** Doubles with each failure. The jitter keeps tablets from returning to a server all at once. */
export function backoffMs(failures: number, longestMs: number, random: number): number {
  return Math.min(longestMs, FIRST_WAIT_MS * 2 ** failures) * (0.5 + random / 2);
}

interface ErrandOptions {
  /** While this is false nothing is tried: whoever makes it true runs the errand again. */
  when?: () => boolean;
  longestWaitMs?: number;
  /** Hears the first failure of each streak, and each that differs from the one before. */
  onTrouble?: (error: unknown) => void;
}

export class Errand {
  private running: Promise<boolean> | undefined;
  private following: Promise<boolean> | undefined;
  private cancelRetry: (() => void) | undefined;
  private failures = 0;
  private lastTrouble = '';
  private stopped = false;

  constructor(
    private readonly device: Pick<Device, 'clock' | 'random'>,
    private readonly work: () => Promise<unknown>,
    private readonly options: ErrandOptions = {},
  ) {}

  /** Says whether a run that began after this call succeeded. It never rejects. */
  run(): Promise<boolean> {
    if (this.stopped) return Promise.resolve(false);
    if (!this.running) {
      this.running = Promise.resolve()
        .then(() => this.attempt())
        .finally(() => (this.running = undefined));
      return this.running;
    }
    this.following ??= this.running.then(() => {
      this.following = undefined;
      return this.run();
    });
    return this.following;
  }

  /** Resolves once the run in progress, if any, has ended. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.cancelRetry?.();
    await this.running;
  }

  private async attempt(): Promise<boolean> {
    const { when, longestWaitMs = 30_000, onTrouble } = this.options;
    this.cancelRetry?.();
    if (this.stopped || when?.() === false) return false;
    try {
      await this.work();
      this.failures = 0;
      return true;
    } catch (error) {
      if (this.stopped) return false;
      if (this.failures === 0 || String(error) !== this.lastTrouble) onTrouble?.(error);
      this.lastTrouble = String(error);
      const waitMs = backoffMs(this.failures++, longestWaitMs, this.device.random());
      this.cancelRetry = this.device.clock.after(waitMs, () => void this.run());
      return false;
    }
  }
}
