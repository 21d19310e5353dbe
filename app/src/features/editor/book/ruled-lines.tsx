// The lines of the writing page, which move with the text that lies on them.
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { color } from '../../../ui/tokens';

interface RuledLinesProps {
  lineHeight: number;
  scrolled: Animated.Value;
  active: boolean;
}

export function RuledLines({ lineHeight, scrolled, active }: RuledLinesProps): ReactNode {
  const [height, setHeight] = useState(0);
  const spacing = lineHeight * useWindowDimensions().fontScale;
  const translateY = Animated.multiply(Animated.modulo(scrolled, spacing), -1);
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} style={styles.sheet}>
      <Animated.View style={{ transform: [{ translateY }] }}>
        {Array.from({ length: Math.ceil(height / spacing) + 1 }, (_, line) => (
          <View key={line} style={[styles.line, active && styles.active, { height: spacing }]} />
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  line: { borderBottomWidth: 2, borderColor: color.line },
  active: { borderColor: color.lilac },
});
