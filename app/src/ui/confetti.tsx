// One short shower of confetti from the top of its parent. With reduced motion there is none.
import { seededRandom } from '@storytelling/art/draw/random';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useEntrance } from './motion';
import { color } from './tokens';

const COUNT = 36;
const { between, pick } = seededRandom('confetti');
const pieces = Array.from({ length: COUNT }, (_, index) => ({
  left: `${(100 * index) / COUNT}%` as const,
  backgroundColor: pick([color.sun, color.grape, '#FF7F8E', '#4FC58A', '#4AA6D8']),
  fall: between(260, 640),
  drift: between(-60, 60),
  turn: `${between(-720, 720)}deg`,
}));

export function Confetti(): ReactNode {
  const progress = useEntrance(2600);
  const until = <End extends number | string>(start: End, end: End) =>
    progress.interpolate({ inputRange: [0, 1], outputRange: [start, end] as number[] | string[] });
  const opacity = progress.interpolate({ inputRange: [0, 0.85, 1], outputRange: [1, 1, 0] });
  return (
    <View aria-hidden style={styles.shower}>
      {pieces.map(({ left, backgroundColor, fall, drift, turn }) => (
        <Animated.View
          key={left}
          style={[
            styles.piece,
            { left, backgroundColor, opacity },
            {
              transform: [
                { translateY: until(-120, fall) },
                { translateX: until(0, drift) },
                { rotate: until('0deg', turn) },
              ],
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shower: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  piece: { position: 'absolute', width: 11, height: 18, borderRadius: 3 },
});
