// One page of the story: its picture or drawing, and its words.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextRange } from '../../platform/speech';
import { directionOf } from '../../text/languages';
import { preferredMetrics, type ReadingPreferences } from '../../text/reading-preferences';
import { t } from '../../text/t';
import { FollowingScroll } from '../../ui/following-scroll';
import { MarkedText, spokenMarks } from '../../ui/marked-text';
import { PagePicture } from '../../ui/page-picture';
import { useTextStyle } from '../../ui/text';
import { space } from '../../ui/tokens';
import { LEAF_BORDER, PICTURE_SHAPE, type LeafSize } from './leaf-size';
import type { ReadableStory, StoryPage } from './leaves';

interface PageLeafProps {
  story: ReadableStory;
  page: StoryPage;
  number: number;
  size: LeafSize;
  preferences: ReadingPreferences;
  isOpen: boolean;
  word?: TextRange;
}

/** A sentence or two with a lot of paper to itself is set larger, as in a picture book. */
const FEW_LETTERS = 140;
const LARGE = { fontSize: 32, lineHeight: 50 };

export function PageLeaf({
  story,
  page,
  number,
  size,
  preferences,
  isOpen,
  word,
}: PageLeafProps): ReactNode {
  const usual = useTextStyle('reading');
  const pictureHeight = size.sideways
    ? size.height - 2 * LEAF_BORDER
    : (size.width - 2 * LEAF_BORDER) / PICTURE_SHAPE;
  const picture = (page.image ?? page.drawing) && (
    <PagePicture
      image={page.image}
      drawing={page.drawing}
      characters={story.characters}
      label={t.reader.picture(number)}
      style={{ width: pictureHeight * PICTURE_SHAPE }}
    />
  );
  const roomForWords = size.height - (picture ? pictureHeight : 0);
  const isAiry =
    !size.small && roomForWords > 5 * LARGE.lineHeight && page.text.length <= FEW_LETTERS;
  const metrics = preferredMetrics(isAiry ? LARGE : usual, preferences, story.language);
  return (
    <View style={[styles.leaf, size.sideways && styles[directionOf(story.language)]]}>
      {size.sideways && picture}
      <FollowingScroll
        active={isOpen}
        following={word && word.start / page.text.length}
        wordsTop={picture && !size.sideways ? pictureHeight : 0}
        contentStyle={styles.content}
      >
        {!size.sideways && picture}
        <View style={[styles.words, { paddingHorizontal: size.small ? space.lg : 36 }]}>
          <MarkedText
            text={page.text}
            language={story.language}
            marks={spokenMarks(word)}
            style={metrics}
          />
        </View>
      </FollowingScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: { flex: 1 },
  ltr: { flexDirection: 'row' },
  rtl: { flexDirection: 'row-reverse' },
  content: { flexGrow: 1 },
  words: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
});
