// All of a child's stories, drafts too, with who can read each.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { timeAgo } from '../../text/dates';
import { t } from '../../text/t';
import { Card } from '../../ui/card';
import { Chip, StatusChip } from '../../ui/chip';
import { titleOf } from '../../ui/cover';
import { useIsPhone } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { useAppNavigation } from '../../ui/routes';
import { ShowMore } from '../../ui/show-more';
import { EmptyState } from '../../ui/states';
import { StoryThumbnail } from '../../ui/story-thumbnail';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { Row, RowButton } from './row-button';
import { StoryOptions } from './story-options';

const words = t.oversight.story;
const AT_A_TIME = 20;

function StoryRow({ story }: { story: Schemas['FamilyStoryCard'] }): ReactNode {
  const { id, status, visibility, held, hidden } = story;
  const navigation = useAppNavigation();
  const isPhone = useIsPhone();
  const [showsOptions, setShowsOptions] = useState(false);
  const unshare = useServerAction(
    'parent',
    (api) =>
      api.PUT('/stories/{id}/visibility', {
        params: { path: { id } },
        body: { visibility: 'family' },
      }),
    {
      onSuccess: () => showToast(words.unshared, 'success'),
    },
  );
  const about = titleOf(story);
  const isApproved = status === 'approved';
  return (
    <Card style={!isPhone && styles.row}>
      <StoryThumbnail story={story} width={isPhone ? '100%' : 200} />
      <View style={[styles.details, !isPhone && styles.rest]}>
        <Text variant="large" level={2}>
          {about}
        </Text>
        <Row>
          <StatusChip status={status} />
          {isApproved && (
            <Chip label={t.approvals.audiences[visibility]} icon="ph:eye" fill="parent" />
          )}
          {(held || hidden) && (
            <Chip
              label={hidden ? words.hidden : words.held}
              icon="ph:eye-slash"
              fill="butter"
              tone="onButter"
            />
          )}
          <Text variant="hint">{`${t.approvals.pages(story.pageCount)} · ${timeAgo(story.updatedAt)}`}</Text>
        </Row>
        <Row>
          {status === 'pending' ? (
            <RowButton
              label={t.approvals.review}
              about={about}
              icon="ph:seal-check"
              tone="parent"
              onPress={() => navigation.navigate('ApprovalReview', { storyId: id })}
            />
          ) : (
            <RowButton
              label={words.read}
              about={about}
              icon="ph:book-open"
              onPress={() => navigation.navigate('ParentReader', { storyId: id })}
            />
          )}
          {isApproved && visibility !== 'family' && (
            <RowButton
              label={words.unshare}
              about={about}
              icon="ph:eye-slash"
              busy={unshare.isPending}
              onPress={unshare.mutate}
            />
          )}
          <RowButton
            label={words.more}
            about={about}
            icon="ph:dots-three"
            tone="quiet"
            onPress={() => setShowsOptions(true)}
          />
        </Row>
      </View>
      {showsOptions && <StoryOptions story={story} onClose={() => setShowsOptions(false)} />}
    </Card>
  );
}

export function ChildStories({ childId }: { childId: string }): ReactNode {
  const [count, setCount] = useState(AT_A_TIME);
  const stories = useServerQuery('parent', '/parent/children/{id}/stories', {
    params: { path: { id: childId } },
  });
  if (!stories.data) return <LoadingOrError query={stories} explain={failureText} />;
  const { items } = stories.data;
  return (
    <>
      {items.length === 0 && <EmptyState title={t.oversight.child.noStories} icon="ph:books" />}
      {items.slice(0, count).map((story) => (
        <StoryRow key={story.id} story={story} />
      ))}
      <ShowMore
        query={{
          hasNextPage: items.length > count,
          fetchNextPage: () => setCount(count + AT_A_TIME),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.lg },
  details: { gap: space.md },
  rest: { flex: 1 },
});
