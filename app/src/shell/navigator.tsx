// Moves between the screens that the session allows, and ends a visit when its area is left.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, type ReactNode } from 'react';
import { useReceiptDelivery } from '../data/receipt-hooks';
import { useSession, useSessionActions } from '../data/session-hooks';
import type { Routes } from '../ui/routes';
import { color } from '../ui/tokens';
import { addresses } from './addresses';
import { ChildTabs } from './child-tabs';
import { CrashGuard } from './crash-guard';
import { ChildGate, ParentGate } from './gates';
import { componentOf } from './screen-components';
import { screenNames, screens, type Area } from './screens';

const Stack = createNativeStackNavigator<Routes>();

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: color.cream } };

const stages = {
  signedOut: { areas: ['signedOut'], home: 'Welcome' },
  setup: { areas: ['setup'], home: 'ParentSetup' },
  ready: { areas: ['family', 'child', 'parent'], home: 'ProfilePicker' },
} satisfies Record<string, { areas: Area[]; home: keyof Routes }>;

const gates = {
  signedOut: Fragment,
  setup: Fragment,
  family: Fragment,
  child: ChildGate,
  parent: ParentGate,
};

const presentations = {
  tab: { animation: 'none' },
  sheet: { animation: 'none', presentation: 'containedTransparentModal' },
} as const;

function frame({ route, children }: { route: { name: keyof Routes }; children: ReactNode }) {
  const { area, kind } = screens[route.name];
  const Gate = gates[area];
  const screen = <CrashGuard>{children}</CrashGuard>;
  return (
    <Gate>{kind === 'tab' ? <ChildTabs current={route.name}>{screen}</ChildTabs> : screen}</Gate>
  );
}

export function Navigator({ onReady }: { onReady: () => void }): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const { account, childId, parentUnlocked } = useSession();
  const { lockParent, pickChild } = useSessionActions();
  const { areas, home }: { areas: Area[]; home: keyof Routes } = account
    ? stages[account.needsSetup ? 'setup' : 'ready']
    : stages.signedOut;
  useReceiptDelivery();

  const endVisits = (): void => {
    const name = navigation.getCurrentRoute()?.name;
    if (name && screens[name].area !== 'parent') lockParent();
    if (name === 'ProfilePicker' && childId) pickChild(null);
  };

  return (
    <NavigationContainer
      ref={navigation}
      linking={addresses}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={() => {
        endVisits();
        onReady();
      }}
      onStateChange={endVisits}
      onUnhandledAction={({ type }) =>
        type === 'GO_BACK' && navigation.reset({ routes: [{ name: home }] })
      }
    >
      <Stack.Navigator
        key={`${account?.id} ${home}`}
        // Only Parent Setup opens a stage with the parent already in.
        initialRouteName={home === 'ProfilePicker' && parentUnlocked ? 'AddChild' : home}
        screenOptions={{ headerShown: false }}
        screenLayout={frame}
      >
        {screenNames.map((name) => {
          const { area, kind } = screens[name];
          return (
            areas.includes(area) && (
              <Stack.Screen
                key={name}
                name={name}
                component={componentOf(name)}
                options={kind && presentations[kind]}
              />
            )
          );
        })}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
