// What the navigator needs to know about a screen.
import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { ErrorState, Loading } from '../ui/states';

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

interface Fetch<Props> {
  Loaded?: FunctionComponent<Props>;
  hasFailed?: boolean;
}

/** A screen whose code a browser fetches when it is first opened. */
export function lazyScreen<Name extends string, Props extends object>(
  area: Area,
  path: string,
  load: () => Promise<Record<NoInfer<Name>, FunctionComponent<NoInfer<Props>>>>,
  name: Name,
  kind?: ScreenEntry<Props>['kind'],
): ScreenEntry<Props> {
  let loaded: FunctionComponent<Props> | undefined;
  const fetchScreen = async () => ({ Loaded: (loaded = (await load())[name]) });

  // React's own `lazy` remembers a failed fetch for good, and a tablet's network comes and goes.
  function LazyScreen(props: Props): ReactNode {
    const [{ Loaded, hasFailed }, setState] = useState<Fetch<Props>>({ Loaded: loaded });
    useEffect(() => {
      if (!Loaded && !hasFailed) fetchScreen().then(setState, () => setState({ hasFailed: true }));
    }, [Loaded, hasFailed]);
    if (Loaded) return <Loaded {...props} />;
    if (!hasFailed) return <Loading />;
    return (
      <Screen>
        <ErrorState onRetry={() => setState({})} />
      </Screen>
    );
  }
  return { area, path, kind, component: LazyScreen };
}
