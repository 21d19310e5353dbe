// One page under review. All pages stand in one list, so that none can be approved unseen behind a Next button.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { cellKey } from '../../data/drafts/cells';
import { t } from '../../text/t';
import { useIsPhone } from '../../ui/layout';
import { MarkedText } from '../../ui/marked-text';
import { PagePicture } from '../../ui/page-picture';
import { Pressable } from '../../ui/pressable';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { color, radius, space } from '../../ui/tokens';
import { ChangeMark } from './change-mark';
import { marksIn } from './flags';

const words = t.approvals;

interface ReviewedPageProps {
  review: Schemas['Review'];
  page: Schemas['StoryPage'];
  number: number;
}

export function ReviewedPage({ review, page, number }: ReviewedPageProps): ReactNode {
  const { story, flags } = review;
  const { id, text, image, drawing } = page;
  const isPhone = useIsPhone();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const picture = (
    <PagePicture
      image={image}
      drawing={drawing}
      characters={story.characters}
      label={words.picture(number)}
      style={styles.picture}
    />
  );
  const marks = marksIn(
    text,
    flags.filter(({ key }) => key === cellKey.page(id)),
  );
  return (
    <View style={[styles.page, !isPhone && styles.row]}>
      {(image ?? drawing) && (
        <Pressable
          role="button"
          aria-label={words.enlarge(number)}
          onPress={() => setIsEnlarged(true)}
          style={({ pressed }) => [!isPhone && styles.half, pressed && styles.pressed]}
        >
          {picture}
        </Pressable>
      )}
      <View style={[styles.words, !isPhone && styles.half]}>
        <Text variant="hint">{words.page(number, story.pages.length)}</Text>
        {text.trim() ? (
          <MarkedText text={text} language={story.language} marks={marks} variant="lead" />
        ) : (
          <Text tone="soft">{words.noWords}</Text>
        )}
        <ChangeMark review={review} cell={cellKey.page(id)} />
        <ChangeMark
          review={review}
          cell={image ? cellKey.image(id) : cellKey.drawing(id)}
          label={words.newPicture}
        />
      </View>
      {isEnlarged && (
        <Sheet title={words.picture(number)} onClose={() => setIsEnlarged(false)}>
          {picture}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.lg, paddingTop: space.md, borderTopWidth: 1, borderColor: color.border },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  half: { flex: 1 },
  pressed: { opacity: 0.7 },
  picture: { width: '100%', borderRadius: radius.thumbnail },
  words: { gap: space.xs },
});
