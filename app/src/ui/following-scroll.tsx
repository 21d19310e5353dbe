// A page that may be longer than its room. It follows a word, and shows when there is more.
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { paintHints } from '../platform/paint-hints';
import { t } from '../text/t';
import { Button } from './button';
import { useReducedMotion } from './motion';
import { space } from './tokens';

interface FollowingScrollProps {
  /** How far through the words the one to keep in view is, from 0 to 1. */
  following?: number;
  /** The height of whatever stands above the words. */
  wordsTop?: number;
  /** False for a page that only peeks in, and so must not take the keyboard's focus. */
  active?: boolean;
  onScroll?: (offset: number) => void;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Less than this is only padding. */
const SLACK = 16;

export function FollowingScroll({
  following,
  wordsTop = 0,
  active = true,
  onScroll,
  contentStyle,
  children,
}: FollowingScrollProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const animated = !useReducedMotion();
  const [room, setRoom] = useState(0);
  const [length, setLength] = useState(0);
  const [atEnd, setAtEnd] = useState(false);
  const overflows = active && room > 0 && length > room + SLACK;

  useEffect(() => {
    if (following === undefined || !overflows) return;
    const y = wordsTop + following * (length - wordsTop) - room * 0.7;
    scroller.current?.scrollTo({ y: Math.max(0, y), animated });
  }, [following, overflows, wordsTop, length, room, animated]);

  return (
    <View style={styles.room}>
      <ScrollView
        ref={scroller}
        tabIndex={overflows ? 0 : -1}
        scrollEnabled={active}
        scrollEventThrottle={16}
        style={paintHints.unlayered}
        contentContainerStyle={contentStyle}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setLength(height)}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          scrolled.current = contentOffset.y;
          onScroll?.(contentOffset.y);
          setAtEnd(contentOffset.y + room + SLACK >= length);
        }}
      >
        {children}
      </ScrollView>
      {overflows && !atEnd && following === undefined && (
        <Button
          label={t.reader.moreWords}
          icon="ph:arrow-down"
          iconOnly
          tone="night"
          size="small"
          style={styles.more}
          onPress={() => scroller.current?.scrollTo({ y: scrolled.current + room * 0.7, animated })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  more: { position: 'absolute', bottom: space.md, right: space.xs },
});
