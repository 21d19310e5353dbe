// The root of the data layer: who is signed in, which child is at the tablet, and whether a parent is.
import type { Schemas } from '@storytelling/api';
import type { QueryFilters } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { ChildSpace } from './child-space';
import type { Device } from './device';
import { FamilySpace } from './family-space';
import { ParentVisit } from './parent-visit';
import { createActor, type Actor } from './server/actor';
import { Connection } from './server/connection';
import { unwrap } from './server/failure';
import { createClient } from './server/transport';
import { loadSession, saveSession, type StoredSession } from './storage/stored-session';

const RENEW_AFTER_MS = 12 * 60 * 60 * 1000;

export interface TabletState {
  started: boolean;
  session: StoredSession | null;
  family: FamilySpace | null;
  /** The child picked last. It outlasts `session.childId`, for screens that are on their way out. */
  child: ChildSpace | null;
  parent: ParentVisit | null;
}

export class Tablet {
  readonly state = createStore<TabletState>(() => ({
    started: false,
    session: null,
    family: null,
    child: null,
    parent: null,
  }));
  readonly connection: Connection;
  readonly nobody: Actor;
  /**
   * Has no token. Every visit shares its cache, since a screen stays tied to the cache that it
   * opened with, and outlasts a lock. A reply leaves the cache with the screen that shows it.
   */
  readonly lockedParent: Actor;

  constructor(private readonly device: Device) {
    this.connection = new Connection(device);
    this.connection.state.subscribe(() => this.resume());
    this.nobody = createActor(
      createClient(device, { onOutcome: (failure) => this.connection.report(failure) }),
    );
    this.lockedParent = createActor(this.nobody.api, { gcTime: 0 });
  }

  async start(): Promise<void> {
    const session = await loadSession(this.device);
    if (session) await this.enter(session);
    this.state.setState({ started: true });
    void this.renew();
  }

  async stop(): Promise<void> {
    this.connection.close();
    this.lockParent();
    await this.now.family?.close();
  }

  /** The app came to the front, or left it and may be killed. */
  setInFront(inFront: boolean): void {
    if (inFront) {
      if (this.connection.isOnline()) this.resume();
      else void this.connection.check();
    } else {
      for (const { drafts } of this.now.family?.spaces ?? []) void drafts.flush();
      this.lockParent();
    }
  }

  readonly refetchQueries = async (filters?: QueryFilters): Promise<void> => {
    const { family, parent } = this.now;
    const owners = [family, parent, ...(family?.spaces ?? [])];
    await Promise.all(owners.map((owner) => owner?.actor.queries.invalidateQueries(filters)));
  };

  readonly signIn = async ({ token, account }: Schemas['SignedIn']): Promise<void> => {
    const fresh = { token, account, renewedAt: this.device.clock.now() };
    if (this.now.session?.account.id === account.id) return this.updateSession(fresh);
    await this.leave();
    const session = { ...fresh, childId: null };
    await saveSession(this.device, session);
    await this.enter(session);
  };

  /** Erases nothing: unsent work goes out when this account signs in here again. */
  readonly signOut = async (): Promise<void> => {
    const { parent, family } = this.now;
    await (parent ?? family)?.actor.api.POST('/auth/sign-out').catch(() => {});
    await this.leave();
  };

  readonly pickChild = (childId: string | null): void => {
    const { family } = this.now;
    if (childId && family) this.state.setState({ child: family.child(childId) });
    this.updateSession({ childId });
  };

  readonly unlockParent = (token: string): void => {
    const { session, parent: earlier } = this.now;
    if (!session) return;
    earlier?.end();
    const { queries } = this.lockedParent;
    const parent: ParentVisit = new ParentVisit(
      this.device,
      this.connection,
      token,
      queries,
      () => {
        if (this.now.parent === parent) this.lockParent();
      },
    );
    this.state.setState({ parent });
    // A parent token is only ever given to an account that has a PIN.
    if (session.account.needsSetup) {
      this.updateSession({ account: { ...session.account, needsSetup: false } });
    }
  };

  readonly noteActivity = (): void => this.now.parent?.noteTouch();

  readonly lockParent = (): void => {
    const { parent } = this.now;
    if (!parent) return;
    this.state.setState({ parent: null });
    parent.lock();
  };

  /** Erases this tablet's copies of a child whom the server has deleted. */
  readonly forgetChild = async (childId: string): Promise<void> => {
    if (this.now.session?.childId === childId) this.pickChild(null);
    await this.now.family?.eraseChild(childId);
    await this.now.family?.actor.queries.invalidateQueries();
  };

  /** Erases this tablet's copies of an account that the server has deleted. */
  readonly forgetAccount = async (): Promise<void> => {
    const { family } = this.now;
    await this.leave();
    await family?.erase();
  };

  private get now(): TabletState {
    return this.state.getState();
  }

  private async enter(session: StoredSession): Promise<void> {
    const isCurrent = (): boolean => this.now.family === family;
    const family: FamilySpace = new FamilySpace(
      this.device,
      this.connection,
      {
        accountId: session.account.id,
        token: session.token,
        onSignedOut: () => void (isCurrent() && this.leave()),
        onAccountDeleted: () => void (isCurrent() && this.forgetAccount()),
        onChildDeleted: (id) => void (isCurrent() && this.forgetChild(id)),
      },
      this.refetchQueries,
    );
    this.state.setState({ family });
    await family.open();
    if (!isCurrent()) return family.close();
    this.state.setState({ session, child: session.childId ? family.child(session.childId) : null });
  }

  private async leave(): Promise<void> {
    const { family } = this.now;
    if (!family) return;
    this.lockParent();
    this.state.setState({ session: null, family: null });
    // Words that a full storage refused may be stored only after the next sign-in.
    family.storageHealth.state.subscribe(({ failing }, before) => {
      if (before.failing && !failing) void this.now.family?.readStorageAgain();
    });
    await Promise.all([saveSession(this.device, null), family.close()]);
  }

  private updateSession(news: Partial<StoredSession>): void {
    const { family, session: before } = this.now;
    if (!family || !before) return;
    const session = { ...before, ...news };
    family.token = session.token;
    this.state.setState({ session });
    void saveSession(this.device, session);
  }

  private resume(): void {
    this.now.family?.followConnection();
    if (this.connection.isOnline()) void this.renew();
  }

  /** An account with no PIN asks every time, since another device may have set it up. */
  private async renew(): Promise<void> {
    const { session, family } = this.now;
    if (!session || !family) return;
    const age = Math.abs(this.device.clock.now() - session.renewedAt);
    if (age < RENEW_AFTER_MS && !session.account.needsSetup) return;
    const reply = await unwrap(family.actor.api.POST('/auth/renew')).catch(() => undefined);
    if (reply && this.now.family === family) await this.signIn(reply);
  }
}
