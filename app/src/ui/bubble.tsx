// A speech bubble from the owl, for questions, notes and news.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsPhone } from './layout';
import { Owl } from './owl';
import { Text } from './text';
import { color, radius, space, type ColorName } from './tokens';

interface BubbleProps {
  text: string;
  /** Sits after the words: the read-aloud button, as a rule. */
  trailing?: ReactNode;
  fill?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Bubble({ text, trailing, fill = 'white', style }: BubbleProps): ReactNode {
  const isPhone = useIsPhone();
  const paint = { backgroundColor: color[fill] };
  return (
    <View style={[styles.row, style]}>
      <Owl size={isPhone ? 60 : 88} />
      <View style={[styles.bubble, paint]}>
        <View style={[styles.tail, paint]} />
        <Text variant="lead" aria-live="polite" style={styles.words}>
          {text}
        </Text>
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  bubble: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    padding: space.sm,
    borderRadius: radius.tile,
  },
  tail: {
    position: 'absolute',
    left: -7,
    top: '50%',
    width: 18,
    height: 18,
    marginTop: -9,
    borderRadius: 3,
    transform: [{ rotate: '45deg' }],
  },
  words: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
});
