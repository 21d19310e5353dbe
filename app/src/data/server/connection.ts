// Whether our server can be reached. Only its answers decide; the system's opinion is a hint.
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';
import { Errand } from '../errand';
import type { Failure } from './failure';
import { createClient } from './transport';

/** `unreachable`: the device has a network, but our server does not answer on it. */
export type ConnectionStatus = 'online' | 'offline' | 'unreachable';

/** Keeps reconnecting well inside ten seconds even when the system never says a word. */
const LONGEST_PROBE_WAIT_MS = 4_000;

export class Connection {
  readonly state = createStore<{ status: ConnectionStatus }>(() => ({ status: 'online' }));
  private readonly probe: Errand;
  private hasNetwork = true;

  constructor(device: Device) {
    const api = createClient(device, { onOutcome: (failure) => this.setReached(!failure) });
    this.probe = new Errand(device, () => api.GET('/health', { parseAs: 'text' }), {
      longestWaitMs: LONGEST_PROBE_WAIT_MS,
    });
  }

  readonly isOnline = (): boolean => this.state.getState().status === 'online';

  /** Asks the server now, and again and again until it answers. */
  readonly check = (): Promise<boolean> => this.probe.run();

  hint(hasNetwork: boolean): void {
    const isNews = hasNetwork !== this.hasNetwork;
    this.hasNetwork = hasNetwork;
    if (isNews || !this.isOnline()) void this.check();
  }

  /** One failed request proves little, so it prompts a check; one answer proves the way is open. */
  report(failure: Failure | undefined): void {
    if (!failure || failure.kind === 'refused') this.setReached(true);
    else if (this.isOnline()) void this.check();
  }

  close(): void {
    void this.probe.stop();
  }

  private setReached(reached: boolean): void {
    const whenDown = this.hasNetwork ? 'unreachable' : 'offline';
    const status = reached ? 'online' : whenDown;
    if (status !== this.state.getState().status) this.state.setState({ status });
  }
}
