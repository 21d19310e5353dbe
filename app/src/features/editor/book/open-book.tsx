// The book on the desk: two pages side by side where there is room, one tall page elsewhere.
import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReadingPreferences } from '../../../data/reading-hooks';
import { useLayout } from '../../../ui/layout';
import { useEntrance } from '../../../ui/motion';
import { SvgView } from '../../../ui/svg-view';
import { color, radius, space } from '../../../ui/tokens';
import { BINDING, bookSvg } from './book-svg';

interface OpenBookProps {
  pageId: string;
  /** The keyboard is up, so the words get whatever room is left. */
  typing: boolean;
  picture: ReactNode;
  writing: ReactNode;
}

function Spread({ typing, picture, writing }: OpenBookProps): ReactNode {
  const { size, isWide, isSideways } = useLayout();
  const opacity = useEntrance(350);
  const translateX = opacity.interpolate({ inputRange: [0, 1], outputRange: [space.md, 0] });
  return (
    <Animated.View
      style={[
        styles.spread,
        styles[size],
        isSideways && styles.sideways,
        { opacity, transform: [{ translateX }] },
      ]}
    >
      {(isWide || !typing) && picture}
      <View style={isWide || isSideways ? styles.half : styles.spread}>{writing}</View>
    </Animated.View>
  );
}

export function OpenBook(props: OpenBookProps): ReactNode {
  const { isWide } = useLayout();
  const [frame, setFrame] = useState<LayoutRectangle>();
  const [{ tint }] = useReadingPreferences();
  const paper = color[tint];
  return (
    <View
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      style={isWide ? styles.openBook : [styles.tallPage, { backgroundColor: paper }]}
    >
      {isWide && frame && (
        <SvgView svg={bookSvg(frame.width, frame.height, paper)} style={StyleSheet.absoluteFill} />
      )}
      <Spread key={props.pageId} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  openBook: { flexGrow: 1, marginHorizontal: -space.sm },
  tallPage: {
    flexGrow: 1,
    marginBottom: 10,
    borderRadius: radius.tile + space.xs,
    boxShadow: `0 4px 0 ${BINDING.edge}, 0 10px 0 ${BINDING.cover}`,
  },
  spread: { flexGrow: 1 },
  sideways: { flexDirection: 'row' },
  half: { flex: 1 },
  landscape: {
    flexDirection: 'row',
    gap: 72,
    paddingTop: 36,
    paddingBottom: 66,
    paddingHorizontal: 50,
  },
  portrait: { gap: space.lg, padding: 28 },
  phone: { gap: space.md, padding: space.md, paddingBottom: space.lg },
});
