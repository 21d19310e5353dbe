// The page's words while they are read aloud or checked, lying exactly where the text box had them.
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type Animated, type TextStyle } from 'react-native';
import { FollowingScroll } from '../../../ui/following-scroll';
import { MarkedText, type Mark } from '../../../ui/marked-text';

interface MarkedPageProps {
  text: string;
  marks: Mark[];
  language: string;
  letters: TextStyle;
  /** Moves the ruled lines. */
  scrolled: Animated.Value;
}

/** A mark reaches past its word, and the margin must not clip it. */
const BLEED = 6;

export function MarkedPage({
  text,
  marks,
  language,
  letters,
  scrolled,
}: MarkedPageProps): ReactNode {
  // This page and the text box that comes back after it both start at the top.
  useEffect(() => {
    scrolled.setValue(0);
    return () => scrolled.setValue(0);
  }, [scrolled]);
  const current = marks.find(({ look }) => look === 'spoken' || look === 'picked');
  return (
    <View style={styles.page}>
      <FollowingScroll
        following={current && current.start / text.length}
        onScroll={(offset) => scrolled.setValue(offset)}
        contentStyle={styles.words}
      >
        <MarkedText text={text} marks={marks} language={language} style={letters} />
      </FollowingScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, marginHorizontal: -BLEED },
  words: { paddingHorizontal: BLEED },
});
