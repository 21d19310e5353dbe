// A story's first picture, or its genre's landscape, for a parent's lists.
import type { Schemas } from '@storytelling/api';
import { coverSvg } from '@storytelling/art/cover/cover';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Picture } from './picture';
import { SvgView } from './svg-view';
import { radius } from './tokens';

interface StoryThumbnailProps {
  story: Pick<Schemas['StoryCard'], 'cover' | 'genre' | 'theme'>;
  width: DimensionValue;
}

export function StoryThumbnail({
  story: { cover, genre, theme },
  width,
}: StoryThumbnailProps): ReactNode {
  const frame = [styles.frame, { width }];
  if (cover) return <Picture url={cover.thumbnailUrl} style={frame} />;
  return (
    <View style={frame}>
      <SvgView svg={coverSvg(genre, theme)} style={styles.square} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 4 / 3,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
  square: { width: '100%', aspectRatio: 1 },
});
