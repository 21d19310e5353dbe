// The reading room: the story's title, the book, its buttons, and a place for likes and comments.
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refusalOf } from '../../data/server/failure';
import { failureText } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { titleOf } from '../../ui/cover';
import { useLayout } from '../../ui/layout';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useNoSwipeBack } from '../../ui/use-no-swipe-back';
import type { ReadableStory } from './leaves';
import { ReaderControls } from './reader-controls';
import { StoryBook } from './story-book';
import { useReading } from './use-reading';

interface ReaderFrameProps {
  story: ReadableStory;
  /** Buttons at the end of the header. */
  actions: ReactNode;
  /** A full-height column beside the book on a wide screen; otherwise it sits under the buttons. */
  social?: ReactNode;
}

export function ReaderFrame({ story, actions, social }: ReaderFrameProps): ReactNode {
  const { isWide, isPhone, isSideways, width, height } = useLayout();
  // An upright screen has height to spare, and no width: the title gets a line of its own.
  const isUpright = !isWide && height > width;
  const reading = useReading(story);
  useNoSwipeBack();
  const heading = (
    <View style={[styles.row, isUpright && styles.centred]}>
      <Avatar child={story.author} size={isPhone ? 44 : 52} />
      <View style={styles.shrinking}>
        <Text
          variant={isPhone ? 'label' : 'heading'}
          level={1}
          tone="white"
          numberOfLines={1}
          style={styles.title}
        >
          {titleOf(story)}
        </Text>
        <Text tone="lilac" numberOfLines={1}>
          {t.common.by(story.author.nickname)}
        </Text>
      </View>
    </View>
  );
  return (
    <Screen
      backdrop="night"
      title={!isUpright && heading}
      actions={<View style={[styles.row, isPhone && styles.close]}>{actions}</View>}
      scroll={false}
      contentStyle={[styles.spaced, (isWide || isSideways) && styles.columns]}
    >
      <View style={[styles.fill, styles.spaced]}>
        {isUpright && heading}
        <StoryBook story={story} reading={reading} />
        <ReaderControls story={story} reading={reading} />
      </View>
      {social ? <View style={isWide && styles.social}>{social}</View> : null}
    </Screen>
  );
}

/** It was deleted, or is no longer shared with this reader. */
export const isGone = (error: unknown): boolean =>
  [404, 410].includes(refusalOf(error)?.status ?? 0);

/** The room before there is a story in it: still loading, gone, or out of reach. */
export function EmptyReader({ query }: { query: UseQueryResult }): ReactNode {
  return (
    <Screen backdrop="night">
      {isGone(query.error) ? (
        <EmptyState title={t.reader.gone} message={t.reader.goneHint} />
      ) : (
        <LoadingOrError query={query} explain={failureText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  centred: { justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
  close: { gap: space.sm },
  title: { textAlign: 'left' },
  spaced: { rowGap: space.lg, columnGap: space.xl },
  columns: { flexDirection: 'row' },
  social: { width: 312 },
});
