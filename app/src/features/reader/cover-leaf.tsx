// The first leaf: the story's first picture in an arched window, its title and its author.
import { coverSvg } from '@storytelling/art/cover/cover';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextRange } from '../../platform/speech';
import { lengthOf } from '../../text/length';
import { t } from '../../text/t';
import { titleOf } from '../../ui/cover';
import { MarkedText, spokenMarks } from '../../ui/marked-text';
import { coverPageOf, PagePicture } from '../../ui/page-picture';
import { genreLooks } from '../../ui/story-kinds';
import { SvgView } from '../../ui/svg-view';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import type { LeafSize } from './leaf-size';
import type { ReadableStory } from './leaves';

interface CoverLeafProps {
  story: ReadableStory;
  size: LeafSize;
  word?: TextRange;
}

const SHORT_TITLE = 24;

export function CoverLeaf({ story, size, word }: CoverLeafProps): ReactNode {
  const title = titleOf(story);
  const page = coverPageOf(story);
  const width = size.sideways ? size.height * 0.9 : Math.min(size.width * 0.8, size.height * 0.76);
  const fontSize = (size.small ? 30 : 44) * (lengthOf(title) > SHORT_TITLE ? 0.7 : 1);
  const arch = {
    width,
    height: width * 0.8,
    borderTopLeftRadius: width * 0.36,
    borderTopRightRadius: width * 0.36,
  };
  return (
    <View style={[styles.cloth, { backgroundColor: genreLooks[story.genre].cover }]}>
      <View style={[styles.gilt, size.sideways && styles.sideways]}>
        <View style={[styles.window, arch]}>
          {page ? (
            <PagePicture
              image={page.image}
              drawing={page.drawing}
              characters={story.characters}
              style={{ height: arch.height }}
            />
          ) : (
            <SvgView svg={coverSvg(story.genre, story.theme)} width={width} height={width} />
          )}
        </View>
        <View style={styles.words}>
          <MarkedText
            text={title}
            language={story.language}
            marks={spokenMarks(word)}
            variant="large"
            style={[styles.title, { fontSize, lineHeight: fontSize * 1.25 }]}
          />
          <Text variant="lead" tone="white" center>
            {t.common.by(story.author.nickname)}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cloth: { flex: 1, padding: space.md },
  gilt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
    paddingHorizontal: space.lg,
    borderWidth: 2,
    borderColor: color.butter,
    borderRadius: radius.thumbnail,
  },
  sideways: { flexDirection: 'row' },
  window: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 6,
    borderColor: color.cream,
    borderRadius: radius.tile,
  },
  words: { flexShrink: 1, maxWidth: '100%', gap: space.xs },
  title: { color: color.white, textAlign: 'center' },
});
