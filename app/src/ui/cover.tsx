// A story as a closed book: its first picture, or its genre's landscape, in an arched window.
import { coverSvg } from '@storytelling/art/cover/cover';
import { mix } from '@storytelling/art/draw/color';
import { box } from '@storytelling/art/draw/geometry';
import { shape, svgDocument } from '@storytelling/art/draw/svg';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { lengthOf } from '../text/length';
import { t } from '../text/t';
import { Picture } from './picture';
import { genreLooks } from './story-kinds';
import { SvgView } from './svg-view';
import { Text } from './text';
import { color } from './tokens';

const WIDTH = 192;
const HEIGHT = 226;

/** A book's height over its width. */
export const BOOK_RATIO = HEIGHT / WIDTH;

const binding = (cloth: string): string =>
  svgDocument(
    [0, 0, WIDTH, HEIGHT],
    shape(box(0, 0, WIDTH, HEIGHT, 8), mix(cloth, '#1b1040', 0.32)) +
      shape(box(20, 5, 168, HEIGHT - 10, 4), '#FFF8E8') +
      shape('M15 0H173q8 0 8 8V218q0 8-8 8H15Z', cloth) +
      shape([20, 28, 195, 203].map((y) => box(0, y, 15, 3)).join(''), '#FFE08A') +
      shape('M25 84a73 73 0 0 1 146 0v63q0 10-10 10H35q-10 0-10-10Z', color.cream),
  );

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
  const unit = width / WIDTH;
  const title = titleOf(story);
  const { size, lines } = lettering(title, byline !== undefined);
  const frame = { width, height: Math.round(width * BOOK_RATIO), borderRadius: 8 * unit };
  const arch = {
    borderRadius: 7 * unit,
    borderTopLeftRadius: 70 * unit,
    borderTopRightRadius: 70 * unit,
  };
  const book = (
    <>
      <SvgView svg={binding(genreLooks[story.genre].cover)} style={StyleSheet.absoluteFill} />
      {pictureUrl ? (
        <Picture url={pictureUrl} style={[styles.window, arch]} />
      ) : (
        <View aria-hidden style={[styles.window, arch]}>
          {children || (
            <SvgView svg={coverSvg(story.genre, story.theme)} style={StyleSheet.absoluteFill} />
          )}
        </View>
      )}
      <View style={styles.words}>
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
      </View>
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

const share = (part: number, whole: number): `${number}%` => `${(100 * part) / whole}%`;

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    left: share(28, WIDTH),
    top: share(14, HEIGHT),
    width: share(140, WIDTH),
    height: share(140, HEIGHT),
    alignItems: 'center',
    overflow: 'hidden',
  },
  words: {
    position: 'absolute',
    left: share(23, WIDTH),
    top: share(158, HEIGHT),
    width: share(150, WIDTH),
    height: share(66, HEIGHT),
    justifyContent: 'center',
  },
  lifted: { transform: [{ translateY: -8 }, { rotate: '-2deg' }] },
});
