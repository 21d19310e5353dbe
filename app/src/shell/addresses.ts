// Browser addresses. They sit under /app/, since the API has the root.
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { Routes } from '../ui/routes';
import { screenNames, screens, type Area } from './screens';

const config = {
  path: 'app',
  screens: Object.fromEntries(screenNames.map((name) => [name, screens[name].path])),
};

const wayIn: Record<Area, (keyof Routes)[]> = {
  signedOut: ['Welcome'],
  setup: [],
  family: ['ProfilePicker'],
  child: ['ProfilePicker', 'MyStories'],
  parent: ['ProfilePicker', 'ParentDashboard'],
};

const routeAt = (address: string) => getStateFromPath(address, config)?.routes[0];

/** After a reload, Back leads through the screens whose addresses this one's begins with. */
function stackFor(address: string): ReturnType<typeof getStateFromPath> {
  const target = routeAt(address);
  if (!target) return undefined;
  const steps = address.split('/');
  const routes = [
    ...wayIn[screens[target.name as keyof Routes].area].map((name) => ({ name })),
    ...steps.flatMap((_, index) => routeAt(steps.slice(0, index + 1).join('/')) ?? []),
  ];
  return { routes: [...new Map(routes.map((route) => [route.name, route])).values()] };
}

export const addresses: LinkingOptions<Routes> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config,
  getStateFromPath: stackFor,
};
