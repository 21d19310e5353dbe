// A parent's note: a card beside the book, which opens to show all of it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Draft } from '../../data/drafts/draft';
import { useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { StatusChip } from '../../ui/chip';
import { Pressable } from '../../ui/pressable';
import { ReadAloudButton } from '../../ui/read-aloud-button';
import { useAppNavigation } from '../../ui/routes';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { color, font, radius, raised, space } from '../../ui/tokens';

/** On a narrower card the chip takes two lines. */
const ROOM_FOR_SENDER = 156;

export function DeclineNote({ story, width }: { story: Draft; width: number }): ReactNode {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const from = t.stories.noteFrom(useServerQuery('device', '/account/name').data?.displayName);
  const note = story.declineNote?.trim() || t.stories.emptyNote;
  const isNarrow = width < 170;
  const workOnIt = (): void => {
    setIsOpen(false);
    navigation.navigate('StoryEditor', { storyId: story.id });
  };
  return (
    <View style={[styles.card, isNarrow && styles.narrow]}>
      <View style={styles.tail} />
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        style={({ pressed }) => [styles.words, pressed && styles.pressed]}
      >
        <View style={styles.chip}>
          <StatusChip status="declined" />
        </View>
        {width >= ROOM_FOR_SENDER && (
          <Text variant="hint" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {from}
          </Text>
        )}
        <Text
          variant="lead"
          numberOfLines={width < 185 ? 2 : 3}
          maxFontSizeMultiplier={1.2}
          style={styles.note}
        >
          {note}
        </Text>
      </Pressable>
      <ReadAloudButton text={note} size="small" style={styles.listen} />
      {isOpen && (
        <Sheet
          title={from}
          icon="noto:love-letter"
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              label={t.stories.workOnIt}
              icon="ph:pencil-simple-fill"
              tone="main"
              onPress={workOnIt}
            />
          }
        >
          <Text variant="reading">{note}</Text>
          <ReadAloudButton text={note} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...raised('white', 5),
    flex: 1,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    transform: [{ rotate: '-2deg' }],
  },
  narrow: { marginBottom: space.sm, marginHorizontal: -space.xs, padding: space.sm },
  tail: {
    position: 'absolute',
    left: -7,
    top: 60,
    width: 20,
    height: 20,
    borderRadius: 4,
    backgroundColor: color.white,
    transform: [{ rotate: '45deg' }],
  },
  words: { flex: 1, alignItems: 'flex-start', overflow: 'hidden' },
  chip: { maxWidth: '100%', marginBottom: space.xs },
  pressed: { opacity: 0.7 },
  note: { alignSelf: 'stretch', fontFamily: font.bodyStrong },
  listen: { paddingHorizontal: space.sm },
});
