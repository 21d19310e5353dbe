// A leaf dims as it moves aside, so that only one page asks to be read. A tap brings it back.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { color, radius } from '../../ui/tokens';

interface PeekingLeafProps {
  /** 0 while the leaf is open, and 1 or -1 once it is aside. */
  progress: SharedValue<number>;
  /** Absent for the open leaf. */
  onTap?: () => void;
  children: ReactNode;
}

const DIMMEST = 0.4;

export function PeekingLeaf({ progress, onTap, children }: PeekingLeafProps): ReactNode {
  const dimming = useAnimatedStyle(() => ({
    opacity: DIMMEST * Math.min(1, Math.abs(progress.get())),
  }));
  return (
    <View>
      {children}
      <Animated.View style={[styles.veil, dimming]} />
      {onTap && (
        <GestureDetector gesture={Gesture.Tap().maxDistance(12).runOnJS(true).onStart(onTap)}>
          <View collapsable={false} style={StyleSheet.absoluteFill} />
        </GestureDetector>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  veil: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: color.night,
    pointerEvents: 'none',
  },
});
