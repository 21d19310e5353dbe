// The people whom the sign-in page offers: the demo families, and parents who were new here once.
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { StoredRecords } from '../stored';
import type { Provider } from './issuer';

export type DemoFamily = {
  name: string;
  description: string;
  sub: string;
  email: string;
  pin: string;
};

export type Parent = {
  /** The `sub` of their ID tokens. */
  id: string;
  provider: Provider;
  email: string;
  name: string;
  description: string;
  pin?: string;
};

const MOST_RETURNING_PARENTS = 8;

export class Parents {
  private readonly demo: Parent[];
  private readonly returning: StoredRecords<Parent>;

  constructor(dir: string, demoFamilies: readonly DemoFamily[]) {
    this.demo = demoFamilies.map(({ sub, ...family }) => ({
      ...family,
      id: sub,
      provider: 'google',
    }));
    this.returning = new StoredRecords(join(dir, 'parents.jsonl'));
  }

  offered(): Parent[] {
    return [...this.demo, ...this.returning.all().slice(-MOST_RETURNING_PARENTS).reverse()];
  }

  find(id: string): Parent | undefined {
    return this.demo.find((parent) => parent.id === id) ?? this.returning.get(id);
  }

  /** The parent with this address, made on first sight. With no address, always a new one. */
  withEmail(provider: Provider, typed: string): Parent {
    const returning = this.returning.all();
    const email = typed.trim().toLowerCase() || `parent${returning.length + 1}@example.com`;
    return (
      [...this.demo, ...returning].find(
        (parent) => parent.provider === provider && parent.email === email,
      ) ??
      this.returning.put({
        id: randomUUID(),
        provider,
        email,
        name: email,
        description: 'Signed in here before',
      })
    );
  }
}
