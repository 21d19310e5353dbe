// The moment a part goes out of sight: it unmounts, another screen covers it, or the app is put away.
import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

export function useLeaving(onLeave: () => void): void {
  const navigation = use(NavigationContext);
  const leave = useEffectEvent(onLeave);
  useEffect(() => {
    const stopWatchingScreen = navigation?.addListener('blur', () => leave());
    const app = AppState.addEventListener('change', (state) => state === 'background' && leave());
    return () => {
      stopWatchingScreen?.();
      app.remove();
      leave();
    };
  }, [navigation]);
}
