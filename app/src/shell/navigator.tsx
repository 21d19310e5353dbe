// Moves between the screens, and keeps a browser's address in step.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ReactNode } from 'react';
import type { Routes } from '../ui/routes';
import { Loading } from '../ui/states';
import type { ScreenEntry } from './screen-entry';
import { screens } from './screens';

const Stack = createNativeStackNavigator<Routes>();
const entries = Object.entries(screens) as [keyof Routes, ScreenEntry<object>][];

const linking = {
  prefixes: [],
  config: {
    path: 'app',
    screens: Object.fromEntries(entries.map(([name, { path }]) => [name, path])),
  },
};

const presentations = {
  tab: { animation: 'none' },
  sheet: { animation: 'none', presentation: 'containedTransparentModal' },
} as const;

export function Navigator(): ReactNode {
  return (
    <NavigationContainer linking={linking}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Suspense fallback={<Loading />}>{children}</Suspense>}
      >
        {entries.map(([name, { component, kind }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={kind && presentations[kind]}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
