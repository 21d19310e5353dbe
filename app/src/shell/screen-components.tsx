// The component behind each route: there from the start, or shown when its script has come.
import { useEffect, useState, type FunctionComponent, type ReactNode } from 'react';
import { ProfilePickerScreen } from '../features/profile-picker/profile-picker-screen';
import { WelcomeScreen } from '../features/welcome/welcome-screen';
import type { Routes, ScreenProps } from '../ui/routes';
import { Screen } from '../ui/screen';
import { ErrorState, Loading } from '../ui/states';

type Components = { [Name in keyof Routes]: FunctionComponent<ScreenProps<Name>> };

const first = { Welcome: WelcomeScreen, ProfilePicker: ProfilePickerScreen };
type LaterName = Exclude<keyof Routes, keyof typeof first>;

let later: Pick<Components, LaterName> | undefined;

/** Unlike React's `lazy`, this can be tried again: a tablet's network comes and goes. */
export async function fetchLaterScreens(): Promise<typeof later> {
  later = await import('./later-screens').catch(() => later);
  return later;
}

function LaterScreen(props: ScreenProps<LaterName>): ReactNode {
  const [{ components, isFetching }, setState] = useState({
    components: later,
    isFetching: !later,
  });
  useEffect(() => {
    if (!isFetching) return;
    void fetchLaterScreens().then((fetched) =>
      setState({ components: fetched, isFetching: false }),
    );
  }, [isFetching]);
  if (isFetching) return <Loading />;
  if (!components) {
    return (
      <Screen>
        <ErrorState onRetry={() => setState({ components, isFetching: true })} />
      </Screen>
    );
  }
  const Component = components[props.route.name] as FunctionComponent<typeof props>;
  return <Component {...props} />;
}

export function componentOf(name: keyof Routes): FunctionComponent {
  return name in first ? first[name as keyof typeof first] : (LaterScreen as FunctionComponent);
}
