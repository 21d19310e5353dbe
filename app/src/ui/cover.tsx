// A story as a closed book: its first picture, or its genre's landscape, in an arched window.
import { BOOK, WINDOW } from '@storytelling/art/cover/closed-book';
import { coverSvg } from '@storytelling/art/cover/cover';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { covers } from '../../generated/covers';
import { Bitmap, SvgDocument } from '../platform/graphics';
import { lengthOf } from '../text/length';
import { t } from '../text/t';
import { Picture } from './picture';
import { Pressable } from './pressable';
import { genreLooks } from './story-kinds';
import { Text } from './text';

/** Longer titles get smaller letters and more lines, so that the longest still fits. */
function lettering(title: string, hasByline: boolean): { size: number; lines: number } {
  const length = lengthOf(title);
  if (length <= 24) return { size: hasByline ? 18 : 19, lines: 2 };
  if (length <= 40) return { size: hasByline ? 14 : 16, lines: 3 };
  return { size: hasByline ? 11 : 13.5, lines: 4 };
}

export function titleOf(story: { title: string }): string {
  return story.title.trim() || t.common.untitled;
}

interface CoverProps {
  story: { title: string; genre: keyof typeof genreLooks; theme: string };
  width: number;
  pictureUrl?: string | null;
  /** Fills the window when there is no `pictureUrl`: a drawing, say. */
  children?: ReactNode;
  /** Printed under the title, small: only for a cover wider than a shelf's. */
  byline?: string;
  /** Makes it a button, named by its title unless `spokenLabel` says more. */
  onPress?: () => void;
  spokenLabel?: string;
}

export function Cover({
  story,
  width,
  pictureUrl,
  children,
  byline,
  onPress,
  spokenLabel,
}: CoverProps): ReactNode {
  const unit = width / BOOK.width;
  const title = titleOf(story);
  const { size, lines } = lettering(title, byline !== undefined);
  const binding = covers[`${story.genre} ${story.theme}`];
  const frame = [
    styles.book,
    {
      width,
      height: Math.round(BOOK.height * unit),
      backgroundColor: genreLooks[story.genre].cover,
      borderRadius: 9 * unit,
      paddingTop: 156 * unit,
      paddingLeft: 23 * unit,
      paddingRight: 19 * unit,
    },
  ];
  const arch: ViewStyle = {
    left: WINDOW.x * unit,
    top: WINDOW.y * unit,
    width: WINDOW.size * unit,
    height: WINDOW.size * unit,
    borderRadius: WINDOW.corner * unit,
    borderTopLeftRadius: (WINDOW.size / 2) * unit,
    borderTopRightRadius: (WINDOW.size / 2) * unit,
  };
  // The painted book has its landscape already, but only sharp enough for a shelf.
  const inWindow =
    children || (unit > 1 && <SvgDocument svg={coverSvg(story.genre, story.theme)} />);
  const book = (
    <>
      {binding !== undefined && <Bitmap key={binding} source={binding} />}
      {pictureUrl ? (
        <Picture url={pictureUrl} style={[styles.window, arch]} />
      ) : (
        inWindow && (
          <View aria-hidden style={[styles.window, arch]}>
            {inWindow}
          </View>
        )
      )}
      <Text
        variant="tile"
        tone="white"
        center
        numberOfLines={lines}
        allowFontScaling={false}
        style={{ fontSize: size * unit, lineHeight: size * unit * 1.14 }}
      >
        {title}
      </Text>
      {byline !== undefined && (
        <Text
          tone="white"
          center
          numberOfLines={1}
          allowFontScaling={false}
          style={{ fontSize: 10 * unit, lineHeight: 14 * unit }}
        >
          {byline}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={frame}>{book}</View>;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? title}
      onPress={onPress}
      style={({ pressed }) => [frame, pressed && styles.lifted]}
    >
      {book}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  book: { justifyContent: 'center' },
  window: { position: 'absolute', alignItems: 'center', overflow: 'hidden' },
  lifted: { transform: [{ translateY: -8 }, { rotate: '-2deg' }] },
});
