// The families on the controls page. A store knows only account ids, so names come from signing in.
import { signIn } from '../families/family';
import type { Parent, Parents } from './identity/parents';
import type { Surroundings } from './stand-in';
import type { PurchaseState } from './stores/purchase';
import type { Purchases } from './stores/purchases';

export type Subscriber = { accountId: string; name: string; state?: PurchaseState };

const MOST_UNNAMED = 8;

export class Subscribers {
  constructor(
    private readonly surroundings: Surroundings,
    private readonly parents: Parents,
    readonly purchases: Purchases,
  ) {}

  async list(): Promise<Subscriber[]> {
    // A sign-in that fails only leaves that family without its name.
    const visits = await Promise.allSettled(
      this.parents.offered().map((parent) => this.visit(parent)),
    );
    const named = visits.flatMap((visit) => (visit.status === 'fulfilled' ? visit.value : []));
    const bought = this.purchases.byAccount();
    const unnamed = [...bought.keys()]
      .filter((id) => !named.some(({ accountId }) => accountId === id))
      .flatMap((id) => (id ? [{ accountId: id, name: `Account ending ${id.slice(-6)}` }] : []))
      .slice(-MOST_UNNAMED);
    return [...named, ...unnamed].map((family) => ({
      ...family,
      state: bought.get(family.accountId)?.state,
    }));
  }

  private async visit({ id: sub, provider, email, name }: Parent): Promise<Subscriber[]> {
    const { serverUrl: url, url: standInsUrl } = this.surroundings;
    const { device, account } = await signIn({ url, standInsUrl }, { provider, sub, email });
    await device.post('/auth/sign-out');
    return account.needsSetup ? [] : [{ accountId: account.id, name }];
  }
}
