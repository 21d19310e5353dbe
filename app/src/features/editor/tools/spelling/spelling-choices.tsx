// The words that the child may have meant, each to hear and to pick.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../../text/t';
import { Button } from '../../../../ui/button';
import { Icon } from '../../../../ui/icon';
import { useAnnouncement } from '../../../../ui/notice';
import { Pressable } from '../../../../ui/pressable';
import { ReadAloudButton } from '../../../../ui/read-aloud-button';
import { Text } from '../../../../ui/text';
import { color, radius, space, TARGET } from '../../../../ui/tokens';
import type { SpellingQuestion } from './use-spelling';

export function SpellingChoices({ word, suggestions, pick, keep }: SpellingQuestion): ReactNode {
  const words = t.writingHelp;
  const question = suggestions.length > 0 ? words.whichWord(word) : words.unknownWord(word);
  useAnnouncement(question);
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <Text
          variant="lead"
          tone="white"
          aria-live="polite"
          numberOfLines={3}
          style={styles.question}
        >
          {question}
        </Text>
        <Button
          label={words.keepMine}
          icon="ph:thumbs-up"
          tone="lilac"
          size="small"
          style={styles.flat}
          onPress={keep}
        />
      </View>
      <View style={[styles.row, styles.wrapping]}>
        {suggestions.map((spelling) => (
          <View key={spelling} style={styles.choice}>
            <Pressable
              role="button"
              aria-label={words.use(spelling)}
              onPress={() => pick(spelling)}
              style={({ pressed }) => [styles.word, pressed && styles.pressed]}
            >
              <Icon name="ph:check" size={16} tone="grape" />
              <Text style={styles.spelling}>{spelling}</Text>
            </Pressable>
            <ReadAloudButton
              text={spelling}
              label={words.hear(spelling)}
              iconOnly
              size="small"
              style={styles.flat}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.tile,
    backgroundColor: color.grape,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap' },
  question: { flex: 1, paddingLeft: space.sm },
  choice: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.thumbnail,
    backgroundColor: color.white,
  },
  word: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TARGET,
    paddingHorizontal: 6,
    borderRadius: radius.thumbnail,
  },
  pressed: { backgroundColor: color.butter },
  spelling: { fontSize: 20, lineHeight: 28 },
  flat: { borderRadius: radius.thumbnail, boxShadow: 'none' },
});
