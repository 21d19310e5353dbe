// The picture side of a page, with the two ways to fill it.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDraftPart, useDrafts } from '../../../data/draft-hooks';
import { cellKey } from '../../../data/drafts/cells';
import { pictureOnEasel } from '../../../data/drafts/draft';
import { t } from '../../../text/t';
import { Button } from '../../../ui/button';
import { confirm } from '../../../ui/confirm';
import { Icon } from '../../../ui/icon';
import { useLayout } from '../../../ui/layout';
import { PagePicture } from '../../../ui/page-picture';
import { useAppNavigation } from '../../../ui/routes';
import { Tile } from '../../../ui/tile';
import { radius, space, TARGET } from '../../../ui/tokens';
import { useCast, usePagePart, type OpenPage } from '../open-page';
import { EmptyFrame } from './empty-frame';

const SHAPE = 4 / 3;
const TALLEST = 360;

export function PicturePage({
  storyId,
  pageId,
  number,
  editable,
  typing,
}: OpenPage & { typing: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const { size, isPhone, isWide, isSideways } = useLayout();
  const [room, setRoom] = useState({ width: 0, height: 0 });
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
  const ways = [
    { label: words.illustrate, icon: 'noto:artist-palette', tone: 'lilac', onPress: illustrate },
    { label: words.draw, icon: 'noto:crayon', tone: 'mint', onPress: draw },
  ] as const;

  // On a tall page the picture takes what the words can spare, up to its full width.
  const waysBelow = editable && isPhone ? TARGET + space.sm : 0;
  const tall = !isWide && { maxHeight: Math.min(TALLEST, room.width / SHAPE) + waysBelow };
  const fitted = { width: Math.min(room.width, room.height * SHAPE) };

  return (
    <View style={[styles[size], isSideways ? styles.sideways : room.width > 0 && tall]}>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.wall}>
        <View style={[styles.frame, image || drawing ? fitted : StyleSheet.absoluteFill]}>
          {image || drawing ? (
            <PagePicture
              image={image}
              drawing={drawing}
              characters={characters}
              label={words.label(number)}
            />
          ) : (
            <EmptyFrame
              characters={characters}
              size={Math.min(room.width * 0.42, room.height * 0.58)}
              words={editable ? words.invitation : words.none}
            />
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
          {ways.map((way) =>
            size === 'portrait' ? (
              <Tile
                key={way.label}
                label={way.label}
                labelVariant="large"
                tint={way.tone}
                onPress={way.onPress}
                style={styles.way}
              >
                <Icon name={way.icon} size={64} />
              </Tile>
            ) : (
              <Button
                key={way.label}
                {...way}
                size={isPhone ? 'medium' : 'huge'}
                style={[styles.way, styles.squared]}
              />
            ),
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  landscape: { flex: 1, gap: space.xl, paddingTop: space.xs },
  portrait: { flexGrow: 20, minHeight: 240, flexDirection: 'row', gap: space.xl },
  phone: { flexGrow: 20, minHeight: 196, gap: space.sm },
  sideways: { flexGrow: 0, width: '42%', height: 196 },
  wall: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the book sets the picture's height and not the other way round.
  frame: { position: 'absolute', borderRadius: radius.tile, overflow: 'hidden' },
  corner: { position: 'absolute', top: space.sm, right: space.sm },
  news: { position: 'absolute', top: space.sm, left: space.sm, maxWidth: '75%' },
  waysBelow: { flexDirection: 'row', gap: space.md },
  waysBeside: { width: 208, gap: space.xl, paddingBottom: space.xs },
  way: { flex: 1 },
  squared: { paddingHorizontal: space.sm, borderRadius: radius.tile },
});
