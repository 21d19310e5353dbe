// The whole story, beside or above the parent's decision on it.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { finalRefusalCode } from '../../data/server/failure';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useLayout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { EmptyState } from '../../ui/states';
import { space } from '../../ui/tokens';
import { Decision } from './decision';
import { ReviewedStory } from './reviewed-story';

const words = t.approvals;

interface ReviewProps {
  storyId: string;
  onDecided?: () => void;
}

/** Side by side each panel scrolls by itself; stacked, the screen does. */
function Panel({
  style,
  children,
}: {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactNode {
  const { isWide } = useLayout();
  if (!isWide) return <Card>{children}</Card>;
  return (
    <Card style={[styles.panel, style]}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </Card>
  );
}

function Version({
  review,
  onDecided,
}: Pick<ReviewProps, 'onDecided'> & { review: Schemas['Review'] }): ReactNode {
  const { isWide } = useLayout();
  // A story that is sent again must not change under the eyes of a parent who has read the old one.
  const [beingRead, setBeingRead] = useState(review.submissionId);
  // Kept here, so that turning the tablet loses neither.
  const [choices, setChoices] = useState({ visibility: review.story.visibility, note: '' });
  if (beingRead !== review.submissionId) {
    return (
      <EmptyState title={words.resent(review.story.author.nickname)} icon="ph:arrows-clockwise">
        <Button
          label={words.readResent}
          icon="ph:book-open"
          tone="parent"
          onPress={() => setBeingRead(review.submissionId)}
        />
      </EmptyState>
    );
  }
  return (
    <View style={[styles.panels, isWide && styles.columns]}>
      <Panel style={styles.story}>
        <ReviewedStory review={review} />
      </Panel>
      <Panel style={styles.decision}>
        <Decision review={review} choices={choices} onChoose={setChoices} onDecided={onDecided} />
      </Panel>
    </View>
  );
}

export function Review({ storyId, onDecided }: ReviewProps): ReactNode {
  const review = useServerQuery('parent', '/stories/{id}/review', {
    params: { path: { id: storyId } },
    gcTime: 0,
  });
  if (finalRefusalCode(review.error))
    return <EmptyState title={words.gone} message={words.goneHint} />;
  if (!review.data) return <LoadingOrError query={review} explain={failureText} />;
  return <Version review={review.data} onDecided={onDecided} />;
}

const styles = StyleSheet.create({
  panels: { gap: space.xl },
  columns: { flex: 1, flexDirection: 'row' },
  panel: { padding: 0, overflow: 'hidden' },
  content: { gap: space.md, padding: space.xl },
  story: { flex: 1 },
  decision: { width: 340 },
});
