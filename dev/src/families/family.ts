// Makes families through the public API, for the tests and the demo alike.
import { randomInt, randomUUID } from 'node:crypto';
import type { Addresses } from '../stack/stack';
import { Caller, ok } from './caller';

export interface ChildDetails {
  nickname?: string;
  handle?: string;
  birthYear?: number;
  avatarColor?: string;
  avatarKind?: string;
}

export class Child extends Caller {
  constructor(
    readonly family: Family,
    readonly id: string,
    readonly nickname: string,
    readonly handle: string,
  ) {
    super(family.device.url, family.device.token, id);
  }
}

export interface Identity {
  provider: 'google' | 'apple';
  sub: string;
  email: string;
}

export interface Family extends Identity {
  accountId: string;
  pin: string;
  device: Caller;
  parent: Caller;
  standIns: Caller;
}

export interface FamilyOptions extends Partial<Identity> {
  displayName?: string;
  pin?: string;
  /** A purchase's state in the store stand-in. Null leaves the family on the free plan. */
  subscription?: string | null;
}

interface SignedIn {
  device: Caller;
  account: { id: string; needsSetup: boolean };
}

/** Signs in on a new device. */
export async function signIn(
  stack: Addresses,
  { provider, sub, email }: Identity,
): Promise<SignedIn> {
  const nobody = new Caller(stack.url);
  const { nonce } = await ok(nobody.post<{ nonce: string }>('/auth/nonce'));
  const { idToken } = await ok(
    new Caller(stack.standInsUrl).post<{ idToken: string }>('/control/id-token', {
      provider,
      sub,
      email,
      nonce,
    }),
  );
  const { token, account } = await ok(
    nobody.post<{ token: string; account: SignedIn['account'] }>('/auth/sign-in', {
      provider,
      idToken,
    }),
  );
  return { device: new Caller(stack.url, token), account };
}

export async function unlock(device: Caller, pin: string): Promise<Caller> {
  const { token } = await ok(device.post<{ token: string }>('/parent/unlock', { pin }));
  return new Caller(device.url, token);
}

/** Buys premium in the store stand-in and delivers the receipt. Returns the purchase's id. */
export async function subscribe(
  family: Family,
  state = 'active',
  store = 'google',
): Promise<string> {
  const { accountId, standIns, device } = family;
  const { purchaseId, receipt } = await ok(
    standIns.post<{ purchaseId: string; receipt: string }>('/control/purchase', {
      store,
      accountId,
      state,
    }),
  );
  await ok(device.post('/subscription/receipts', { store, receipt }));
  return purchaseId;
}

/** A signed-in family with no children yet. An identity seen before gets its old account, as it is. */
export async function newFamily(stack: Addresses, options: FamilyOptions = {}): Promise<Family> {
  const { provider = 'google', sub = randomUUID(), displayName = 'Mum', pin = '1234' } = options;
  const { email = `${sub}@example.com`, subscription = 'active' } = options;
  const { device, account } = await signIn(stack, { provider, sub, email });
  const setUp = async (): Promise<Caller> => {
    const details = { displayName, pin, consent: true };
    const { token } = await ok(device.post<{ token: string }>('/account/setup', details));
    return new Caller(stack.url, token);
  };
  const parent = await (account.needsSetup ? setUp() : unlock(device, pin));
  const standIns = new Caller(stack.standInsUrl);
  const family = { provider, sub, email, accountId: account.id, pin, device, parent, standIns };
  if (subscription) {
    const { status } = await ok(parent.get<{ status: string }>('/subscription'));
    if (status === 'none') await subscribe(family, subscription);
  }
  return family;
}

// These letters spell nothing that the handle filter could refuse.
function randomHandle(): string {
  return `kid_${Array.from({ length: 11 }, () => 'hjlqrvwz'[randomInt(8)]).join('')}`;
}

export async function addChild(family: Family, details: ChildDetails = {}): Promise<Child> {
  const { nickname = 'Mia', handle = randomHandle() } = details;
  const profile = { birthYear: new Date().getFullYear() - 7, avatarColor: '#FF9DB5', ...details };
  const { id } = await ok(
    family.parent.post<{ id: string }>('/children', { ...profile, nickname, handle }),
  );
  return new Child(family, id, nickname, handle);
}

/** The only child of a new family. */
export async function newChild(
  stack: Addresses,
  details?: ChildDetails,
  family?: FamilyOptions,
): Promise<Child> {
  return addChild(await newFamily(stack, family), details);
}

/** `from` asks, their parent approves, and `to` accepts. The second parent's yes is optional. */
export async function befriend(from: Child, to: Child, { bothParents = true } = {}): Promise<void> {
  const { id } = await ok(from.post<{ id: string }>('/friend-requests', { handle: to.handle }));
  const families = new Set(bothParents ? [from.family, to.family] : [from.family]);
  for (const { parent } of families) {
    await ok(parent.post(`/friend-requests/${id}/decision`, { decision: 'approve' }));
  }
  await ok(to.post(`/friend-requests/${id}/accept`));
}
