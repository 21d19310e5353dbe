// One waiting story in the parent's list.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { Card } from '../../ui/card';
import { titleOf } from '../../ui/cover';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { Pressable } from '../../ui/pressable';
import { StoryThumbnail } from '../../ui/story-thumbnail';
import { Text } from '../../ui/text';
import { color, radius, space, TARGET } from '../../ui/tokens';

const words = t.approvals;

interface WaitingCardProps {
  story: Schemas['FamilyStoryCard'];
  selected?: boolean;
  onPress: () => void;
}

export function WaitingCard({ story, selected, onPress }: WaitingCardProps): ReactNode {
  const { size, isWide } = useLayout();
  const isRow = size === 'portrait';
  const facts = [
    story.author.nickname,
    words.pages(story.pageCount),
    timeAgo(story.submittedAt ?? story.updatedAt),
  ];
  return (
    <Pressable
      role="button"
      aria-label={words.reviewOf(titleOf(story))}
      aria-expanded={selected}
      onPress={onPress}
    >
      {({ pressed }) => (
        <Card
          style={[
            styles.card,
            isRow && styles.row,
            selected && styles.selected,
            pressed && styles.pressed,
          ]}
        >
          <StoryThumbnail story={story} width={isRow ? 240 : '100%'} />
          <View style={[styles.words, isRow && styles.rest]}>
            <Text variant={isWide ? 'small' : 'large'}>{titleOf(story)}</Text>
            <View style={styles.row}>
              <Avatar child={story.author} size={28} />
              <Text variant="hint" style={styles.rest}>
                {facts.join(' · ')}
              </Text>
            </View>
            {!isWide && (
              <Label text={words.review} icon="ph:book-open" tone="white" style={styles.action} />
            )}
          </View>
        </Card>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.sm, gap: space.xs },
  selected: { borderColor: color.teal, boxShadow: `inset 0 0 0 1.5px ${color.teal}` },
  pressed: { opacity: 0.7 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { gap: space.sm, padding: space.sm },
  rest: { flex: 1 },
  action: {
    justifyContent: 'center',
    minHeight: TARGET,
    marginTop: space.xs,
    borderRadius: radius.thumbnail,
    backgroundColor: color.teal,
  },
});
