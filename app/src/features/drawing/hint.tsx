// How a tool works, to read or to hear.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

/** Buttons that take a hint's place are as tall, so that nothing jumps under a finger. */
export const HINT_HEIGHT = 68;

export function Hint({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.hint}>
      <Text variant="small" style={styles.words}>
        {text}
      </Text>
      <ReadAloudButton text={text} iconOnly size="small" />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: HINT_HEIGHT },
  words: { flex: 1 },
});
