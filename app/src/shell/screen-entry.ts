// What the navigator needs to know about a screen.
import { lazy, type FunctionComponent } from 'react';

/** Who may be on a screen: anyone signed out, a new parent, the family, a child, a parent. */
export type Area = 'signedOut' | 'setup' | 'family' | 'child' | 'parent';

export interface ScreenEntry<Props> {
  area: Area;
  /** The browser's address, after /app/. */
  path: string;
  component: FunctionComponent<Props>;
  /** A tab stands beside the child's rail; a sheet leaves the screen under it in view. */
  kind?: 'tab' | 'sheet';
}

/** A screen whose code a browser fetches when it is first opened. */
export function lazyScreen<Name extends string, Props>(
  area: Area,
  path: string,
  load: () => Promise<Record<NoInfer<Name>, FunctionComponent<NoInfer<Props>>>>,
  name: Name,
  kind?: ScreenEntry<Props>['kind'],
): ScreenEntry<Props> {
  const component = lazy<FunctionComponent<Props>>(async () => ({ default: (await load())[name] }));
  return { area, path, kind, component };
}
