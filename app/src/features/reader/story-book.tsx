// The book itself, fitted to the room that it is given. Its buttons are elsewhere.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReadingPreferences } from '../../data/reading-hooks';
import { directionOf } from '../../text/languages';
import { t } from '../../text/t';
import { color, radius } from '../../ui/tokens';
import { ClosingLeaf } from './closing-leaf';
import { CoverLeaf } from './cover-leaf';
import { LeafCarousel } from './leaf-carousel';
import { LEAF_BORDER, leafSizeIn, type Size } from './leaf-size';
import { leavesOf, type Leaf, type ReadableStory } from './leaves';
import { PageLeaf } from './page-leaf';
import type { Reading } from './use-reading';

interface StoryBookProps {
  story: ReadableStory;
  reading: Reading;
}

function nameOf(leaf: Leaf): string {
  if (leaf.kind === 'page') return t.reader.page(leaf.number);
  return leaf.kind === 'cover' ? t.reader.cover : t.reader.theEnd;
}

function Leaves({ story, reading, stage }: StoryBookProps & { stage: Size }): ReactNode {
  const [preferences] = useReadingPreferences();
  const size = leafSizeIn(stage);
  const leaves = leavesOf(story);
  const direction = directionOf(story.language);
  const paper = {
    width: size.width,
    height: size.height,
    backgroundColor: color[preferences.tint],
  };

  const renderLeaf = (leaf: Leaf, isOpen: boolean): ReactNode => {
    const shown = { story, size, isOpen, word: isOpen ? reading.word : undefined };
    return (
      <View role="group" aria-label={nameOf(leaf)} style={[styles.leaf, paper]}>
        <View style={styles.inside}>
          {leaf.kind === 'cover' && <CoverLeaf {...shown} />}
          {leaf.kind === 'page' && (
            <PageLeaf {...shown} page={leaf.page} number={leaf.number} preferences={preferences} />
          )}
          {leaf.kind === 'closing' && <ClosingLeaf {...shown} />}
        </View>
      </View>
    );
  };

  return (
    <LeafCarousel
      // A carousel that changes size loses its place, so a new one opens at the same leaf.
      key={`${stage.width} ${stage.height} ${leaves.length} ${direction}`}
      leaves={leaves}
      index={reading.index}
      direction={direction}
      stage={stage}
      size={size}
      onTurn={reading.turnTo}
      renderLeaf={renderLeaf}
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
