// The reading room: the story's title, the book, its buttons, and a place for likes and comments.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { refusalOf } from '../../data/server/failure';
import { failureText } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Avatar } from '../../ui/avatar';
import { titleOf } from '../../ui/cover';
import { useLayout } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { EmptyState, ErrorState, Loading } from '../../ui/states';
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
  const { isWide, isPhone } = useLayout();
  const reading = useReading(story);
  useNoSwipeBack();
  const heading = (
    <View style={styles.row}>
      {!isPhone && <Avatar child={story.author} size={52} />}
      <View style={styles.fill}>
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
      title={heading}
      actions={<View style={[styles.row, isPhone && styles.close]}>{actions}</View>}
      scroll={false}
      contentStyle={[styles.spaced, isWide && styles.columns]}
    >
      <View style={[styles.fill, styles.spaced]}>
        <StoryBook story={story} reading={reading} />
        <ReaderControls story={story} reading={reading} />
      </View>
      {social ? <View style={isWide && styles.social}>{social}</View> : null}
    </Screen>
  );
}

/** The room before there is a story in it: still loading, gone, or out of reach. */
export function EmptyReader({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const isGone = [404, 410].includes(refusalOf(error)?.status ?? 0);
  return (
    <Screen backdrop="night">
      {!error && <Loading />}
      {isGone && <EmptyState title={t.reader.gone} message={t.reader.goneHint} />}
      {Boolean(error) && !isGone && <ErrorState message={failureText(error)} onRetry={onRetry} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  close: { gap: space.sm },
  title: { textAlign: 'left' },
  spaced: { rowGap: space.lg, columnGap: space.xl },
  columns: { flexDirection: 'row' },
  social: { width: 312 },
});
