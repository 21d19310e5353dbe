// The app's root.
import { useState, type ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DataProvider } from '../data/provider';
import { useFontsSettled } from '../platform/fonts';
import { ConfirmHost } from '../ui/confirm';
import { showToast, ToastHost } from '../ui/toast';
import { Banners } from './banners';
import { Navigator } from './navigator';
import { fetchLaterScreens } from './screen-components';

export function App(): ReactNode {
  const hasFonts = useFontsSettled();
  const [isUp, setIsUp] = useState(false);
  // What the first screen can do without waits until that has been painted.
  const loadTheRest = (): void => {
    setIsUp(true);
    void fetchLaterScreens();
  };
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <DataProvider toast={showToast}>
        <Banners>
          {hasFonts && (
            <Navigator
              onReady={() => requestAnimationFrame(() => requestAnimationFrame(loadTheRest))}
            />
          )}
          {isUp && <ToastHost isRoot />}
        </Banners>
      </DataProvider>
      <ConfirmHost />
    </SafeAreaProvider>
  );
}
