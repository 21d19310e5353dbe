// The app's own data layer on a tablet whose clock, storage and network a test controls.
import { randomUUID } from 'node:crypto';
import type { Child } from '@storytelling/dev/families/family';
import type { Device, Notice, Socket } from '../../app/src/data/device';
import { Tablet } from '../../app/src/data/tablet';
import { Disk } from './disk';
import { VirtualClock } from './virtual-clock';

export interface Surroundings extends Partial<
  Pick<Device, 'fetch' | 'openSocket' | 'pictures' | 'newId' | 'random'>
> {
  clock?: VirtualClock;
  disk?: Disk;
  /** How long a storage call takes on the clock. Without it, no time at all. */
  storageMs?: () => number;
}

export const silentSocket = (): Socket => ({
  send() {},
  close() {},
  onopen: null,
  onmessage: null,
  onclose: null,
});

const never = () => new Promise<never>(() => {});

export class TestTablet {
  readonly clock: VirtualClock;
  readonly disk: Disk;
  readonly notices: Notice[] = [];
  connected = true;
  fetch: Device['fetch'];
  app!: Tablet;
  private life = { over: true };

  constructor(
    public child: Child,
    private readonly surroundings: Surroundings = {},
  ) {
    this.clock = surroundings.clock ?? new VirtualClock();
    this.disk = surroundings.disk ?? new Disk();
    this.fetch = surroundings.fetch ?? fetch;
  }

  get signedIn() {
    return !this.life.over && this.app.state.getState().session !== null;
  }

  get family() {
    const { family } = this.app.state.getState();
    if (!family) throw new Error('This tablet is signed out');
    return family;
  }

  get drafts() {
    return this.family.child(this.child.id).drafts;
  }

  get outbox() {
    return this.family.child(this.child.id).outbox;
  }

  /** Kills the app if it is running, with no chance to tidy up, and starts it from storage. */
  async launch() {
    this.kill();
    this.life = { over: false };
    this.app = new Tablet(this.deviceFor(this.life));
    await this.app.start();
    if (this.signedIn) await this.drafts.loaded;
  }

  async signIn(child = this.child) {
    const { app } = this;
    this.child = child;
    await app.signIn({
      token: child.token ?? '',
      account: { id: child.family.accountId, needsSetup: false },
    });
    app.pickChild(child.id);
  }

  kill() {
    this.life.over = true;
  }

  /** Cuts or restores the network, and says so as the system would. */
  setConnected(connected: boolean) {
    this.connected = connected;
    this.app.connection.hint(connected);
  }

  private deviceFor(life: { over: boolean }): Device {
    const { storageMs, openSocket = silentSocket, pictures, newId, random } = this.surroundings;
    const whileAlive = () => (life.over ? never() : Promise.resolve());
    const after = (ms: number, task: () => void) => this.clock.after(ms, () => life.over || task());
    const storageTime = storageMs && (() => new Promise<void>((done) => after(storageMs(), done)));
    return {
      serverUrl: this.child.url,
      storage: this.disk.open(storageTime ?? whileAlive),
      clock: { now: this.clock.now, after },
      fetch: async (request, init) => {
        await whileAlive();
        if (!this.connected) throw new TypeError('Network request failed');
        return this.fetch(request, init).finally(whileAlive);
      },
      openSocket,
      pictures: pictures ?? { keep: async () => {}, drop: async () => {} },
      newId: newId ?? randomUUID,
      random: random ?? (() => 1),
      notify: (notice) => void this.notices.push(notice),
    };
  }
}
