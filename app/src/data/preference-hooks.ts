// Small choices that belong to one child on one tablet, such as the size of the text.
import { createStore, useStore } from 'zustand';
import { useTabletState } from './tablet-context';

const noPreferences = createStore<Record<string, unknown>>(() => ({}));

/** With no child picked, as when a parent reads, it is always `initial`. */
export function useChildPreference<Value>(
  name: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const child = useTabletState((state) => (state.session?.childId ? state.child : null));
  const value = useStore(
    child?.preferences ?? noPreferences,
    (all) => all[name] as Value | undefined,
  );
  return [value ?? initial, (next) => child?.setPreference(name, next)];
}
