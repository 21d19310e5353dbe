// The app's root.
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '../data/provider';
import { ConfirmHost } from '../ui/confirm';
import { showToast, ToastHost } from '../ui/toast';
import { Banners } from './banners';
import { useFontsSettled } from './fonts';
import { Navigator } from './navigator';

export function App(): ReactNode {
  const hasFonts = useFontsSettled();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DataProvider toast={showToast}>
        <Banners>{hasFonts && <Navigator />}</Banners>
      </DataProvider>
      <ConfirmHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}
