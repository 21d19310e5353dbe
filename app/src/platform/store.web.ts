// A browser has no store.
import type { Store } from './store-types';

export const openStore: (() => Promise<Store>) | null = null;
