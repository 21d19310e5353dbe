// Everything on this tablet that is one account's. It lives from sign-in to sign-out and holds its
// own token, so a late reply or a retry can never cross into the next account.
import type { Api, Schemas } from '@storytelling/api';
import { QueryObserver, type QueryFilters } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { ChildSpace } from './child-space';
import type { Device } from './device';
import { createActor, queryKey, type Actor } from './server/actor';
import type { Connection } from './server/connection';
import { RequestError, unwrap, type Failure } from './server/failure';
import { LiveEvents, type LiveEvent } from './server/live-events';
import { createClient } from './server/transport';
import { eraseFolder, recall, remember, subfolder, type Folder } from './storage/folder';
import { StorageHealth } from './storage/health';

type Children = { items: Schemas['ChildProfile'][] };

const STORY_EVENTS = ['story_changed', 'story_decided', 'approval_needed'];

/** A story changes at every pause in typing, and the profiles never change with it. */
const ALL_BUT_CHILDREN: QueryFilters = { predicate: (query) => query.queryKey[0] !== '/children' };

interface FamilySession {
  accountId: string;
  token: string;
  onSignedOut(): void;
  onAccountDeleted(): void;
  onChildDeleted(childId: string): void;
}

export class FamilySpace {
  token: string;
  readonly actor: Actor;
  readonly storageHealth: StorageHealth;
  readonly state = createStore(() => ({ hasUnsentWork: false }));
  /** The latest story's title, for each child with stories here whom the server has never heard of. */
  readonly lostChildren = createStore<Record<string, string | undefined>>(() => ({}));
  private readonly folder: Folder;
  private readonly children = new Map<string, ChildSpace>();
  private readonly events: LiveEvents;
  private stopWatchingChildren: (() => void) | undefined;
  private closed = false;

  constructor(
    private readonly device: Device,
    private readonly connection: Connection,
    private readonly session: FamilySession,
    private readonly refetchQueries: (filters?: QueryFilters) => unknown,
  ) {
    this.token = session.token;
    this.folder = subfolder(device.storage, session.accountId);
    this.storageHealth = new StorageHealth(device);
    this.actor = createActor(this.client());
    this.events = new LiveEvents(device, {
      token: () => this.token,
      onEvent: (event) => this.hear(event),
      onGap: () => void this.catchUp(),
    });
  }

  /** Reads the list of children, the one query that is kept on disk, and goes live. */
  async open(): Promise<void> {
    const { api, queries } = this.actor;
    const key = queryKey('/children');
    const stored = await recall<Children>(this.folder, 'children');
    if (stored) queries.setQueryData(key, stored, { updatedAt: 0 });
    const observer = new QueryObserver(queries, {
      queryKey: key,
      queryFn: () => unwrap(api.GET('/children')),
    });
    let known = stored;
    this.stopWatchingChildren = observer.subscribe(({ data }) => {
      if (!data || data === known) return;
      known = data;
      void remember(this.folder, 'children', data);
      for (const { id } of data.items) this.child(id);
    });
    this.events.connect();

    // A child who is missing from the list is opened too: only the server's 410 erases anything.
    const keys = await this.folder.records.getAllKeys().catch(() => []);
    const storedIds = keys.flatMap((key) => /^([^.]+)\./.exec(key)?.[1] ?? []);
    for (const id of [...storedIds, ...(stored?.items.map((child) => child.id) ?? [])])
      this.child(id);
  }

  child(id: string): ChildSpace {
    let space = this.children.get(id);
    if (!space) {
      space = new ChildSpace({
        device: this.device,
        api: this.client(id),
        folder: subfolder(this.folder, id),
        storageHealth: this.storageHealth,
        isOnline: this.connection.isOnline,
      });
      this.children.set(id, space);
      space.drafts.shelf.subscribe(() => this.countUnsentWork());
      space.outbox.state.subscribe(() => this.countUnsentWork());
      void space.catchUp();
    }
    return space;
  }

  get spaces(): ChildSpace[] {
    return [...this.children.values()];
  }

  /** Every child's work is sent and fetched, whoever is using the tablet. */
  async catchUp(): Promise<void> {
    void this.refetchQueries();
    await Promise.all(this.spaces.map((space) => space.catchUp()));
  }

  async readStorageAgain(): Promise<void> {
    await Promise.all(this.spaces.map(({ drafts }) => drafts.readStorage()));
    await this.catchUp();
  }

  followConnection(): void {
    if (!this.connection.isOnline()) return this.events.reconnectLater();
    this.events.connect();
    void this.catchUp();
  }

  async eraseChild(id: string): Promise<void> {
    await this.children.get(id)?.erase();
    this.children.delete(id);
    this.lostChildren.setState({ [id]: undefined });
    this.countUnsentWork();
  }

  async close(): Promise<void> {
    this.closed = true;
    this.events.close();
    this.stopWatchingChildren?.();
    this.actor.queries.clear();
    await Promise.all(this.spaces.map((space) => space.close()));
  }

  async erase(): Promise<void> {
    await Promise.all(this.spaces.map((space) => space.erase()));
    await eraseFolder(this.folder);
  }

  private client(childId?: string): Api {
    const onOutcome = (failure: Failure | undefined): void => {
      // Dropped, or its queue would go on draining beside the next sign-in's.
      if (this.closed) throw new RequestError({ kind: 'offline' });
      this.connection.report(failure);
      if (failure?.kind !== 'refused') return;
      const { code } = failure.problem;
      if (code === 'account_deleted') this.session.onAccountDeleted();
      else if (code === 'child_deleted' && childId) this.session.onChildDeleted(childId);
      else if (code === 'child_required' && childId) this.noteLost(childId);
      else if (code === 'unauthorized') this.session.onSignedOut();
    };
    return createClient(this.device, { token: () => this.token, childId, onOutcome });
  }

  private hear({ type, id }: LiveEvent): void {
    // A child may have been deleted, or the plan may have room for more stories.
    if (type === 'account_changed') return void this.catchUp();
    void this.refetchQueries(type === 'story_changed' ? ALL_BUT_CHILDREN : undefined);
    const stores = this.spaces.map((space) => space.drafts);
    if (STORY_EVENTS.includes(type)) {
      const owner = stores.find((drafts) => drafts.draft(id));
      for (const drafts of owner ? [owner] : stores) void drafts.fetchNews();
    } else if (type === 'illustration_done') {
      for (const drafts of stores) {
        const { stories } = drafts.shelf.getState();
        const story = stories.find(({ pictures }) => pictures.some((each) => each.id === id));
        void (story ? drafts.refresh(story.id) : drafts.fetchNews());
      }
    }
  }

  private noteLost(childId: string): void {
    const latest = this.children.get(childId)?.drafts.shelf.getState().stories[0];
    this.lostChildren.setState({ [childId]: latest?.title });
  }

  private countUnsentWork(): void {
    this.state.setState({ hasUnsentWork: this.spaces.some((space) => space.hasUnsentWork()) });
  }
}
