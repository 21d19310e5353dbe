// What a page shows: its picture if it has one, else its drawing, else nothing.
import type { Drawing } from '@storytelling/art/drawing/drawing';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { DrawingView, type DrawingViewProps } from './drawing-view';
import { Picture } from './picture';
import { spokenAs } from './svg-view';
import { color } from './tokens';

interface PagePictureProps {
  image?: { url: string; thumbnailUrl: string } | null;
  drawing?: Drawing | null;
  /** The story's cast, who may be in the drawing. */
  characters: DrawingViewProps['characters'];
  /** Loads the small copy of a picture. */
  thumbnail?: boolean;
  /** What a screen reader says. Without one the picture is decoration. */
  label?: string;
  /** Gives a width or a height; the shape is always 4:3. */
  style?: StyleProp<ViewStyle>;
}

/** The page whose picture or drawing goes on the cover. */
export function coverPageOf<Page extends Pick<PagePictureProps, 'image' | 'drawing'>>(story: {
  pages: Page[];
}): Page | undefined {
  return story.pages.find(({ image, drawing }) => image ?? drawing);
}

export function PagePicture({
  image,
  drawing,
  characters,
  thumbnail,
  label,
  style,
}: PagePictureProps): ReactNode {
  const frame = [styles.frame, style];
  if (image)
    return <Picture url={thumbnail ? image.thumbnailUrl : image.url} label={label} style={frame} />;
  if (!drawing) return null;
  return (
    <View {...spokenAs(label)} style={frame}>
      <DrawingView drawing={drawing} characters={characters} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: color.lilac },
});
