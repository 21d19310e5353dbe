// The stories that wait for the parent. A wide screen opens the first one beside the list.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { failureText, useServerQuery } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { useAppNavigation } from '../../ui/routes';
import { EmptyState } from '../../ui/states';
import { TabList } from '../../ui/tab-list';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Review } from './review';
import { WaitingCard } from './waiting-card';

const words = t.approvals;

export function ApprovalsTab(): ReactNode {
  const navigation = useAppNavigation();
  const { isWide } = useLayout();
  const [chosenId, setChosenId] = useState<string>();
  const waiting = useServerQuery('parent', '/parent/approvals');
  if (!waiting.data) return <LoadingOrError query={waiting} explain={failureText} />;

  const stories = waiting.data.items;
  const open = stories.find(({ id }) => id === chosenId) ?? stories[0];
  if (!open) return <EmptyState title={words.none} message={words.promise} icon="ph:seal-check" />;
  if (!isWide) {
    return (
      <TabList>
        {stories.map((story) => (
          <WaitingCard
            key={story.id}
            story={story}
            onPress={() => navigation.navigate('ApprovalReview', { storyId: story.id })}
          />
        ))}
        <Label
          text={words.promise}
          icon="ph:shield-check"
          variant="small"
          tone="soft"
          style={styles.promise}
        />
      </TabList>
    );
  }
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.list} contentContainerStyle={styles.cards}>
        <Text variant="label" level={2}>
          {words.waiting}
        </Text>
        {stories.map((story) => (
          <WaitingCard
            key={story.id}
            story={story}
            selected={story === open}
            onPress={() => setChosenId(story.id)}
          />
        ))}
      </ScrollView>
      <Review key={open.id} storyId={open.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', gap: space.xl, padding: space.xxl },
  list: { flexGrow: 0, width: 240 },
  cards: { gap: space.md },
  promise: { alignSelf: 'center' },
});
