// The empty shelf: the outline of a first book, and the owl beside it.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { Owl } from '../../ui/owl';
import { Pressable } from '../../ui/pressable';
import { Shelf } from '../../ui/shelf';
import { Text } from '../../ui/text';
import { color, radius, raised, space } from '../../ui/tokens';

export function FirstTale({ onBegin }: { onBegin: () => void }): ReactNode {
  return (
    <Shelf
      items={['book', 'owl']}
      renderItem={(item, width) =>
        item === 'book' ? (
          <Pressable
            role="button"
            onPress={onBegin}
            style={({ pressed }) => [styles.book, pressed && styles.pressed]}
          >
            <Icon name="noto:pencil" size={width * 0.4} />
            <Text variant="label" tone="grape" center>
              {t.stories.begin}
            </Text>
          </Pressable>
        ) : (
          <View style={styles.perch}>
            <View style={styles.speech}>
              <View style={styles.tail} />
              <Text variant="large" level={2} center maxFontSizeMultiplier={1.1}>
                {t.stories.empty}
              </Text>
            </View>
            <Owl size={width * 0.66} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  book: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: color.grape,
    borderRadius: radius.thumbnail,
    backgroundColor: color.paper,
  },
  pressed: { backgroundColor: color.lilac },
  perch: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.md },
  speech: {
    ...raised('white'),
    alignSelf: 'stretch',
    padding: space.md,
    borderRadius: radius.tile,
  },
  tail: {
    position: 'absolute',
    left: '45%',
    bottom: -9,
    width: 20,
    height: 20,
    borderRadius: 4,
    backgroundColor: color.white,
    transform: [{ rotate: '45deg' }],
  },
});
