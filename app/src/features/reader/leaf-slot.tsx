// A leaf's place in the carousel. The leaf dims as it moves aside, so that only one page asks to be
// read, and a tap on either side of it turns to the neighbour that peeks out there.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { color, radius } from '../../ui/tokens';

interface LeafSlotProps {
  /** 0 while the leaf is open, and 1 or -1 once it is aside. */
  progress: SharedValue<number>;
  onTapBeside: (rightward: 1 | -1) => void;
  children: ReactNode;
}

const DIMMEST = 0.4;

function Margin({ onTap }: { onTap: () => void }): ReactNode {
  return (
    <GestureDetector gesture={Gesture.Tap().maxDistance(12).runOnJS(true).onStart(onTap)}>
      <View collapsable={false} style={styles.margin} />
    </GestureDetector>
  );
}

export function LeafSlot({ progress, onTapBeside, children }: LeafSlotProps): ReactNode {
  const dimming = useAnimatedStyle(() => ({
    opacity: DIMMEST * Math.min(1, Math.abs(progress.get())),
  }));
  return (
    <View style={styles.slot}>
      <Margin onTap={() => onTapBeside(-1)} />
      <View>
        {children}
        <Animated.View style={[styles.veil, dimming]} />
      </View>
      <Margin onTap={() => onTapBeside(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  margin: { flex: 1, alignSelf: 'stretch' },
  veil: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.card,
    backgroundColor: color.night,
    pointerEvents: 'none',
  },
});
