// A page in miniature: its picture, or lines that stand for its words, and its number.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paintHints } from '../../../platform/paint-hints';
import { PagePicture } from '../../../ui/page-picture';
import { Text } from '../../../ui/text';
import { color, lip, radius, raised, space } from '../../../ui/tokens';
import { useCast, usePagePart, type OpenPage } from '../open-page';
import { useTileSize } from './strip';

export function PageThumbnail({
  storyId,
  pageId,
  number,
  open,
}: Omit<OpenPage, 'editable'> & { open?: boolean }): ReactNode {
  const size = useTileSize();
  const characters = useCast(storyId);
  const page = usePagePart(storyId, pageId, ({ image, drawing, text }) => ({
    image,
    drawing,
    blank: text === '',
  }));
  return (
    <View aria-hidden style={[styles.card, size, !open && paintHints.skippedOffScreen]}>
      <View style={styles.face}>
        {page?.image || page?.drawing ? (
          <PagePicture
            image={page.image}
            drawing={page.drawing}
            characters={characters}
            thumbnail
          />
        ) : (
          !page?.blank &&
          (['70%', '56%', '36%'] as const).map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))
        )}
      </View>
      <View style={[styles.number, open && styles.openNumber]}>
        <Text variant="tile" tone={open ? 'white' : 'ink'}>
          {number}
        </Text>
      </View>
      {open && <View style={styles.ring} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...raised('white'), padding: space.xs, borderRadius: radius.thumbnail },
  face: {
    flex: 1,
    justifyContent: 'center',
    gap: '12%',
    borderRadius: radius.thumbnail - space.xs,
    overflow: 'hidden',
  },
  line: { height: 4, alignSelf: 'center', borderRadius: radius.pill, backgroundColor: lip.lilac },
  number: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    minWidth: 26,
    alignItems: 'center',
    padding: 2,
    borderTopRightRadius: space.md,
    borderBottomLeftRadius: radius.thumbnail,
    backgroundColor: color.white,
  },
  openNumber: { backgroundColor: color.grape },
  ring: {
    position: 'absolute',
    inset: -7,
    borderWidth: 4,
    borderColor: color.grape,
    borderRadius: radius.thumbnail + 7,
  },
});
