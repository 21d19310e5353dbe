// The story's title in the editor's header, and whether the story is saved.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftPart } from '../../data/draft-hooks';
import { t } from '../../text/t';
import { titleOf } from '../../ui/cover';
import { Icon } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { radius, space, TARGET } from '../../ui/tokens';
import { SavedState } from './status/saved-state';

/** About what one line of a tablet's header holds at full size. */
const SHORT_TITLE = 22;

export function StoryTitle({
  storyId,
  onRename,
}: {
  storyId: string;
  onRename?: () => void;
}): ReactNode {
  const title = useDraftPart(storyId, titleOf) ?? '';
  const isPhone = useIsPhone();
  const onTablet = title.length > SHORT_TITLE ? 'label' : 'heading';
  const words = (
    <Text
      variant={isPhone ? 'small' : onTablet}
      level={0}
      numberOfLines={2}
      style={styles.shrinking}
    >
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      <View role="heading" aria-level={1} style={styles.shrinking}>
        {onRename ? (
          <Pressable
            role="button"
            aria-label={t.editor.title.change(title)}
            onPress={onRename}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          >
            {words}
            <Icon name="ph:pencil-simple" size={isPhone ? 18 : 22} tone="soft" />
          </Pressable>
        ) : (
          words
        )}
      </View>
      <SavedState storyId={storyId} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  shrinking: { flexShrink: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minWidth: TARGET,
    minHeight: TARGET,
    borderRadius: radius.thumbnail,
  },
  pressed: { opacity: 0.6 },
});
