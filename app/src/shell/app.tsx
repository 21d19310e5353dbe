// The app's root.
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '../ui/confirm';
import { ToastHost } from '../ui/toast';
import { useFontsSettled } from './fonts';
import { Navigator } from './navigator';

export function App(): ReactNode {
  if (!useFontsSettled()) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Navigator />
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
