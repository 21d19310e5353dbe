// Everything on this tablet that is one child's: stories, pictures, outbox, preferences and cache.
import { createStore } from 'zustand/vanilla';
import type { ChildContext } from './child-context';
import { DraftStore } from './drafts/draft-store';
import { PictureKeeper } from './drafts/picture-keeper';
import { Outbox } from './outbox';
import { createActor, type Actor } from './server/actor';
import { eraseFolder, recall, remember } from './storage/folder';

type Preferences = Record<string, unknown>;

export class ChildSpace {
  readonly actor: Actor;
  readonly drafts: DraftStore;
  readonly outbox: Outbox;
  readonly preferences = createStore<Preferences>(() => ({}));
  private readonly pictures: PictureKeeper;

  constructor(private readonly context: ChildContext) {
    this.actor = createActor(context.api);
    this.drafts = new DraftStore(context);
    this.outbox = new Outbox(context, () => this.actor.queries.invalidateQueries());
    this.pictures = new PictureKeeper(this.drafts, context);
    void recall<Preferences>(context.folder, 'preferences').then((stored) =>
      this.preferences.setState((newer) => ({ ...stored, ...newer })),
    );
  }

  setPreference(name: string, value: unknown): void {
    this.preferences.setState({ [name]: value });
    void remember(this.context.folder, 'preferences', this.preferences.getState());
  }

  /** Sends what waits, and fetches what is new. */
  async catchUp(): Promise<void> {
    await this.drafts.loaded;
    await Promise.all([this.drafts.flush(), this.outbox.flush(), this.drafts.fetchNews()]);
    this.pictures.fetchMissing();
  }

  hasUnsentWork(): boolean {
    return this.drafts.hasUnsentWork() || this.outbox.hasUnsentWork();
  }

  async close(): Promise<void> {
    this.pictures.close();
    this.actor.queries.clear();
    await Promise.all([this.drafts.close(), this.outbox.close()]);
  }

  async erase(): Promise<void> {
    await this.drafts.loaded;
    await this.close();
    await Promise.all([this.drafts.stopSaving(), this.outbox.stopSaving()]);
    this.pictures.dropAll();
    await eraseFolder(this.context.folder);
  }
}
