// A child's likes, comments and reports: stored first, then sent in order. Each is harmless to
// repeat, and has a key of its own, so that two tabs never write over each other.
import type { Schemas } from '@storytelling/api';
import { createStore } from 'zustand/vanilla';
import { sendingErrand, type ChildContext } from './child-context';
import type { Errand } from './errand';
import { finalRefusalCode } from './server/failure';
import { recall, subfolder, type Folder } from './storage/folder';

export type Action =
  | { kind: 'like'; storyId: string; liked: boolean }
  | { kind: 'comment'; storyId: string; text: string; refusedWith?: string }
  | { kind: 'report'; report: Schemas['NewReport'] };

export type Entry = Action & { id: string; place: number };

const isWaiting = (entry: Entry): boolean => !(entry.kind === 'comment' && entry.refusedWith);

export class Outbox {
  readonly state = createStore<{ entries: Entry[] }>(() => ({ entries: [] }));
  /** Entries to write, or with null to remove. */
  private readonly unstored = new Map<string, Entry | null>();
  private readonly folder: Folder;
  private readonly storing: Errand;
  private readonly sending: Errand;
  private readonly stopWatchingTabs: () => void;
  private inFlight: Entry | undefined;

  /** `onSent` resolves once screens show the server's side, so that nothing flickers. */
  constructor(
    private readonly context: ChildContext,
    private readonly onSent: () => Promise<unknown>,
  ) {
    this.folder = subfolder(context.folder, 'outbox');
    this.storing = context.storageHealth.errand(() => this.levelWithStorage());
    this.sending = sendingErrand(context, () => this.sendAll());
    this.stopWatchingTabs = this.folder.watchOtherTabs(() => void this.storing.run());
  }

  get entries(): Entry[] {
    return this.state.getState().entries;
  }

  /** Says whether the server has answered it. */
  add(action: Action): Promise<boolean> {
    const place = (this.entries.at(-1)?.place ?? 0) + 1;
    // Fast taps on a heart collapse into the last state wanted.
    const outdated = this.entries.filter(
      (entry) =>
        entry.kind === 'like' && action.kind === 'like' && entry.storyId === action.storyId,
    );
    this.put({ ...action, id: this.context.device.newId(), place });
    for (const { id } of outdated) if (id !== this.inFlight?.id) this.remove(id);
    return this.flush();
  }

  remove(id: string): void {
    this.unstored.set(id, null);
    this.show(this.entries);
    void this.storing.run();
  }

  hasUnsentWork(): boolean {
    return this.entries.some(isWaiting);
  }

  async flush(): Promise<boolean> {
    await this.storing.run();
    return this.sending.run();
  }

  async close(): Promise<void> {
    this.stopWatchingTabs();
    void this.sending.stop();
    await this.storing.run();
  }

  stopSaving(): Promise<void> {
    return this.storing.stop();
  }

  private put(entry: Entry): void {
    this.unstored.set(entry.id, entry);
    this.show(this.entries);
  }

  private show(stored: Entry[]): void {
    const latest = new Map([
      ...stored.map((entry) => [entry.id, entry] as const),
      ...this.unstored,
    ]);
    const entries = [...latest.values()].flatMap((entry) => entry ?? []);
    this.state.setState({ entries: entries.sort((a, b) => a.place - b.place) });
  }

  private async levelWithStorage(): Promise<void> {
    const { records } = this.folder;
    const ids = await records.getAllKeys();
    const found = await Promise.all(ids.map((id) => recall<Entry>(this.folder, id)));
    this.show(found.flatMap((entry) => entry ?? []));

    for (const [id, entry] of [...this.unstored]) {
      await (entry ? records.setItem(id, JSON.stringify(entry)) : records.removeItem(id));
      if (this.unstored.get(id) === entry) this.unstored.delete(id);
    }
  }

  private async sendAll(): Promise<void> {
    while ((this.inFlight = this.entries.find(isWaiting))) {
      const entry = this.inFlight;
      try {
        await this.send(entry);
        await this.onSent();
        this.remove(entry.id);
      } catch (error) {
        const code = finalRefusalCode(error);
        if (!code) throw error;
        // A comment's words go back to their box, however much later the child looks.
        if (entry.kind === 'comment') {
          this.put({ ...entry, refusedWith: code });
        } else {
          this.remove(entry.id);
          this.context.device.notify({ kind: 'refused', code });
        }
      }
      await this.storing.run();
    }
  }

  private send(entry: Entry): Promise<unknown> {
    const { api } = this.context;
    if (entry.kind === 'report') return api.POST('/reports', { body: entry.report });
    const params = { path: { id: entry.storyId } };
    if (entry.kind === 'comment') {
      return api.POST('/stories/{id}/comments', {
        params,
        body: { id: entry.id, text: entry.text },
      });
    }
    return entry.liked
      ? api.PUT('/stories/{id}/like', { params })
      : api.DELETE('/stories/{id}/like', { params });
  }
}
