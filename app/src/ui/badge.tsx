// A count in a small disc. The control that carries it says the count in its own label.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';
import { color, font, radius } from './tokens';

interface BadgeProps {
  count: number;
  /** A count that asks for nothing, such as the number of profiles. Zero is always quiet. */
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ count, quiet, style }: BadgeProps): ReactNode {
  const isQuiet = quiet || count === 0;
  return (
    <View style={[styles.badge, { backgroundColor: isQuiet ? color.fog : color.berry }, style]}>
      <Text
        variant="hint"
        tone={isQuiet ? 'soft' : 'white'}
        maxFontSizeMultiplier={1.2}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 24,
    minHeight: 24,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  count: { fontFamily: font.bodyStrong },
});
