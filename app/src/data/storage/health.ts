// Whether anything that must be stored has failed to be, and has not been stored since.
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import { Errand } from '../errand';

const LONGEST_WAIT_MS = 5_000;

export class StorageHealth {
  readonly state = createStore(() => ({ failing: false }));
  private readonly failing = new Set<unknown>();

  constructor(private readonly device: Device) {}

  /** Storage work that is repeated until it succeeds, with the warning up meanwhile. */
  errand(work: () => Promise<void>, onRecovered?: () => void): Errand {
    const watched = async (): Promise<void> => {
      try {
        await work();
        if (this.failing.delete(work)) onRecovered?.();
      } catch (error) {
        this.failing.add(work);
        throw error;
      } finally {
        this.state.setState({ failing: this.failing.size > 0 });
      }
    };
    return new Errand(this.device, watched, { longestWaitMs: LONGEST_WAIT_MS });
  }
}
