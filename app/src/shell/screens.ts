// The screen behind each route.
import type { Routes, ScreenProps } from '../ui/routes';
import type { ScreenEntry } from './screen-entry';

export const screens: { [Name in keyof Routes]?: ScreenEntry<ScreenProps<Name>> } = {
  // Signing in

  // Writing

  // Reading and friends

  // Behind the PIN
};
