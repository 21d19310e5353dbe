// The picture side of a page, with the two ways to fill it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftPart, useDrafts } from '../../../data/draft-hooks';
import { cellKey } from '../../../data/drafts/cells';
import { pictureOnEasel } from '../../../data/drafts/draft';
import { t } from '../../../text/t';
import { Button, type ButtonProps } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { useLayout } from '../../../ui/layout';
import { PagePicture } from '../../../ui/page-picture';
import { useAppNavigation } from '../../../ui/routes';
import { radius, space } from '../../../ui/tokens';
import { useCast, usePagePart, type OpenPage } from '../open-page';
import { EmptyFrame } from './empty-frame';

const SHAPE = 4 / 3;

export function PicturePage({
  storyId,
  pageId,
  number,
  editable,
  typing,
}: OpenPage & { typing: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const { size, isPhone, isWide } = useLayout();
  const [room, setRoom] = useState<number>();
  const characters = useCast(storyId);
  const image = usePagePart(storyId, pageId, (page) => page.image) ?? null;
  const drawing = usePagePart(storyId, pageId, (page) => page.drawing) ?? null;
  const onEasel = useDraftPart(storyId, (draft) => pictureOnEasel(draft, pageId)?.status);
  const words = t.editor.picture;

  const illustrate = (): void => navigation.navigate('Illustrate', { storyId, pageId });
  const takeOffPicture = async (title: string): Promise<boolean> => {
    const yes = await confirm({
      title,
      message: words.removeMessage,
      confirmLabel: words.remove,
      danger: true,
    });
    if (yes) drafts.setCell(storyId, cellKey.image(pageId), null);
    return yes;
  };
  const takeOffDrawing = async (): Promise<void> => {
    const question = { title: words.removeDrawingTitle, message: t.editor.pages.undoHint };
    if (await confirm({ ...question, confirmLabel: words.removeDrawing, danger: true })) {
      drafts.setCell(storyId, cellKey.drawing(pageId), null, drawing);
    }
  };
  const draw = async (): Promise<void> => {
    // A picture would hide the drawing.
    if (image && !(await takeOffPicture(words.drawInsteadTitle))) return;
    navigation.navigate('Drawing', { storyId, pageId });
  };
  const way = {
    size: isPhone ? 'medium' : 'huge',
    style: [styles.way, !isPhone && styles.tile],
  } satisfies Partial<ButtonProps>;

  return (
    <View style={styles[size]}>
      <View
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        style={[styles.wall, !isPhone && styles.fill]}
      >
        <View style={[styles.frame, isWide && [styles.hung, { maxWidth: room && room * SHAPE }]]}>
          {image || drawing ? (
            <PagePicture
              image={image}
              drawing={drawing}
              characters={characters}
              label={words.label(number)}
            />
          ) : (
            <EmptyFrame characters={characters} words={editable ? words.invitation : words.none} />
          )}
          {editable && (image || drawing) && (
            <Button
              label={image ? words.remove : words.removeDrawing}
              icon="ph:trash"
              iconOnly
              size="small"
              onPress={() => (image ? takeOffPicture(words.removeTitle) : takeOffDrawing())}
              style={styles.corner}
            />
          )}
          {editable && onEasel && (
            <Button
              label={onEasel === 'generating' ? words.painting : words.ready}
              icon={onEasel === 'generating' ? 'noto:paintbrush' : 'noto:sparkles'}
              tone={onEasel === 'generating' ? 'plain' : 'butter'}
              size="small"
              onPress={illustrate}
              style={styles.news}
            />
          )}
        </View>
      </View>
      {editable && !typing && (
        <View style={size === 'portrait' ? styles.waysBeside : styles.waysBelow}>
          <Button
            label={words.illustrate}
            icon="noto:artist-palette"
            tone="lilac"
            onPress={illustrate}
            {...way}
          />
          <Button label={words.draw} icon="noto:crayon" tone="mint" onPress={draw} {...way} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, gap: space.xl, paddingTop: space.xs },
  portrait: { flexDirection: 'row', gap: space.xl },
  phone: { gap: space.sm },
  fill: { flex: 1 },
  wall: { alignItems: 'center', justifyContent: 'center' },
  frame: {
    width: '100%',
    maxWidth: 480,
    aspectRatio: SHAPE,
    borderRadius: radius.tile,
    overflow: 'hidden',
  },
  // Out of the flow, so that the book sets the picture's height and not the other way round.
  hung: { position: 'absolute' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  news: { position: 'absolute', top: space.sm, left: space.sm },
  waysBelow: { flexDirection: 'row', gap: space.md },
  waysBeside: { width: 220, gap: space.xl, paddingBottom: space.xs },
  way: { flex: 1, paddingHorizontal: space.sm },
  tile: { borderRadius: radius.tile },
});
