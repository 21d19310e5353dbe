// Small movements, and the system's wish to do without them.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

/** For `useNativeDriver`: a browser has none. */
export const NATIVE_DRIVER = Platform.OS !== 'web';

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => enabled && setReduced(true));
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);
    return () => subscription.remove();
  }, []);
  return reduced;
}

/** Runs from 0 to 1 once, after mounting; with reduced motion it jumps to 1. */
export function useEntrance(duration = 250): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));
  const reduced = useReducedMotion();
  useEffect(() => {
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: reduced ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: NATIVE_DRIVER,
    });
    entrance.start();
    return () => entrance.stop();
  }, [progress, duration, reduced]);
  return progress;
}

/** A scale, and a function that makes it swell to `peak` and spring back. */
export function usePop(peak = 1.06): [scale: Animated.Value, pop: () => void] {
  const [scale] = useState(() => new Animated.Value(1));
  const reduced = useReducedMotion();
  const pop = (): void => {
    if (reduced) return;
    Animated.sequence([
      Animated.timing(scale, { toValue: peak, duration: 90, useNativeDriver: NATIVE_DRIVER }),
      Animated.timing(scale, {
        toValue: 1,
        duration: 160,
        easing: Easing.out(Easing.back(2)),
        useNativeDriver: NATIVE_DRIVER,
      }),
    ]).start();
  };
  return [scale, pop];
}
