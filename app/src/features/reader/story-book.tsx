// The book itself, fitted to the room that it is given. Its buttons are elsewhere.
import { memo, startTransition, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReadingPreferences } from '../../data/reading-hooks';
import type { TextRange } from '../../platform/speech';
import { directionOf } from '../../text/languages';
import { t } from '../../text/t';
import { color, radius } from '../../ui/tokens';
import { ClosingLeaf } from './closing-leaf';
import { CoverLeaf } from './cover-leaf';
import { LeafCarousel } from './leaf-carousel';
import { LEAF_BORDER, leafSizeIn, type Size } from './leaf-size';
import type { ReadableStory } from './leaves';
import { PageLeaf } from './page-leaf';
import type { Reading } from './use-reading';

interface StoryBookProps {
  story: ReadableStory;
  reading: Reading;
}

interface LeafProps {
  story: ReadableStory;
  /** 0 is the cover. */
  index: number;
  stage: Size;
  isOpen: boolean;
  word?: TextRange;
}

// A turn renders two leaves again, and a spoken word only one.
const Leaf = memo(function Leaf({ index, stage, ...shown }: LeafProps): ReactNode {
  const [preferences] = useReadingPreferences();
  const size = leafSizeIn(stage);
  const page = shown.story.pages[index - 1];
  const endName = index === 0 ? t.reader.cover : t.reader.theEnd;
  const EndLeaf = index === 0 ? CoverLeaf : ClosingLeaf;
  const paper = {
    width: size.width,
    height: size.height,
    backgroundColor: color[preferences.tint],
  };
  return (
    <View
      role="group"
      aria-label={page ? t.reader.page(index) : endName}
      style={[styles.leaf, paper]}
    >
      <View style={styles.inside}>
        {page ? (
          <PageLeaf {...shown} size={size} page={page} number={index} preferences={preferences} />
        ) : (
          <EndLeaf {...shown} size={size} />
        )}
      </View>
    </View>
  );
});

function Leaves({ story, reading, stage }: StoryBookProps & { stage: Size }): ReactNode {
  const count = story.pages.length + 2;
  const direction = directionOf(story.language);
  return (
    <LeafCarousel
      // A carousel that changes size loses its place, so a new one opens at the same leaf.
      key={`${stage.width} ${stage.height} ${count} ${direction}`}
      count={count}
      index={reading.index}
      direction={direction}
      stage={stage}
      onTurn={(index) => startTransition(() => reading.turnTo(index))}
      renderLeaf={(index, isOpen) => (
        <Leaf
          story={story}
          index={index}
          stage={stage}
          isOpen={isOpen}
          word={isOpen ? reading.word : undefined}
        />
      )}
    />
  );
}

export function StoryBook(props: StoryBookProps): ReactNode {
  const [stage, setStage] = useState<Size>();
  // In a browser, a screen that another one covers measures nothing.
  const measure = ({ width, height }: Size): void =>
    void (width > 0 && setStage({ width, height }));
  return (
    <GestureHandlerRootView
      role="region"
      aria-label={t.reader.book}
      style={styles.stage}
      onLayout={(event) => measure(event.nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>{stage && <Leaves {...props} stage={stage} />}</View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  leaf: {
    padding: LEAF_BORDER,
    borderRadius: radius.card,
    boxShadow: `0 0 0 ${LEAF_BORDER}px ${color.night}`,
    userSelect: 'none',
  },
  inside: { flex: 1, overflow: 'hidden', borderRadius: radius.card - LEAF_BORDER },
});
