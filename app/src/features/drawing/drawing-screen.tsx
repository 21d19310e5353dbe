// Draw it yourself: a page's picture from crayons, stickers, backdrops and the story's own cast.
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDraftPart, useMyStories } from '../../data/draft-hooks';
import type { DraftPage } from '../../data/drafts/draft';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { useLayout } from '../../ui/layout';
import { useAppNavigation, type ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { EmptyState, Loading } from '../../ui/states';
import { showToast } from '../../ui/toast';
import { radius, raised, space } from '../../ui/tokens';
import { useNoSwipeBack } from '../../ui/use-no-swipe-back';
import { Canvas } from './canvas';
import {
  CrayonChoice,
  CRAYONS,
  ThicknessChoice,
  THICKNESSES,
  type CrayonName,
  type Thickness,
} from './crayon-tray';
import { CastTray, CutoutButtons, StickerTray, type NewCutout } from './cutout-trays';
import { CUTOUT_SIZES, fits, nextSpot, resized, without, type Hand } from './easel';
import { EaselBoard, type Tool } from './easel-board';
import { Hint } from './hint';
import { PlaceTray } from './place-tray';
import { BLANK, useDrawing } from './use-drawing';

function handFor(tool: Tool, crayon: CrayonName, thickness: Thickness): Hand {
  const size = THICKNESSES[thickness];
  if (tool === 'crayons') return { holds: 'crayon', color: CRAYONS[crayon], size };
  return tool === 'eraser' ? { holds: 'eraser', size: 2 * size + 16 } : { holds: 'nothing' };
}

function Studio({
  storyId,
  page,
  number,
}: {
  storyId: string;
  page: DraftPage;
  number: number;
}): ReactNode {
  const navigation = useAppNavigation();
  const { isPhone, width, height } = useLayout();
  const characters = useDraftPart(storyId, (draft) => draft.characters) ?? [];
  const { drawing, change, undo } = useDrawing(storyId, page);
  const [tool, setTool] = useState<Tool>('crayons');
  const [crayon, setCrayon] = useState<CrayonName>('red');
  const [thickness, setThickness] = useState<Thickness>('medium');
  const [selected, select] = useState<number>();

  const { items } = drawing;
  const selectedItem = items[selected ?? -1];
  const hand = handFor(tool, crayon, thickness);
  const beside = width > height;
  const setItems = (next: typeof items, nowSelected?: number): void => {
    change({ items: next });
    select(nowSelected);
  };
  const add = (cutout: NewCutout): void => {
    const next = [...items, { ...cutout, ...nextSpot(items), size: CUTOUT_SIZES[cutout.type] }];
    if (fits(next)) setItems(next, items.length);
    else showToast(t.drawing.full);
  };
  const stepBack = (): void => {
    select(undefined);
    undo?.();
  };
  const startAgain = (): void => {
    change(BLANK);
    showToast(t.drawing.cleared);
  };
  const leave = (): void => navigation.popTo('StoryEditor', { storyId });

  const actions = (
    <>
      <Button
        label={t.drawing.undo}
        icon="ph:arrow-counter-clockwise"
        iconOnly={isPhone}
        disabled={!undo}
        onPress={stepBack}
      />
      <Button
        label={t.common.done}
        icon="ph:check"
        tone="main"
        size={isPhone ? 'medium' : 'large'}
        onPress={leave}
      />
    </>
  );
  return (
    <Screen
      title={t.drawing.title(number)}
      back={isPhone ? false : undefined}
      onBack={leave}
      actions={actions}
      scroll={false}
      contentStyle={[styles.studio, beside && styles.beside]}
    >
      <EaselBoard tool={tool} onPickTool={setTool} beside={beside}>
        {(canvasWidth) => (
          <Canvas
            drawing={drawing}
            characters={characters}
            width={canvasWidth}
            hand={hand}
            selected={selected}
            onTouched={setItems}
          />
        )}
      </EaselBoard>
      <View style={[styles.tray, beside ? styles.trayBeside : styles.trayBelow]}>
        {tool !== 'places' && (
          <View style={styles.trayTop}>
            {hand.holds === 'nothing' ? (
              <CutoutButtons
                cutout={selectedItem?.type === 'stroke' ? undefined : selectedItem}
                onResize={(factor) => setItems(resized(items, selected, factor), selected)}
                onRemove={() => setItems(without(items, selected))}
              />
            ) : (
              <ThicknessChoice value={thickness} onChange={setThickness} />
            )}
          </View>
        )}
        <ScrollView key={tool} contentContainerStyle={styles.trayContent}>
          {tool === 'crayons' && <CrayonChoice value={crayon} onChange={setCrayon} />}
          {tool === 'eraser' && <Hint text={t.drawing.eraserHint} />}
          {tool === 'eraser' && (
            <Button
              label={t.drawing.startAgain}
              icon="ph:broom"
              tone="blush"
              disabled={!page.drawing}
              onPress={startAgain}
            />
          )}
          {tool === 'stickers' && <StickerTray onAdd={add} />}
          {tool === 'cast' && (
            <CastTray
              characters={characters}
              onAdd={add}
              onMakeCharacter={() => navigation.navigate('CharacterEditor', { storyId })}
            />
          )}
          {tool === 'places' && (
            <PlaceTray value={drawing.backdrop} onChange={(backdrop) => change({ backdrop })} />
          )}
        </ScrollView>
      </View>
    </Screen>
  );
}

export function DrawingScreen({ route }: ScreenProps<'Drawing'>): ReactNode {
  const { storyId, pageId } = route.params;
  const { loading } = useMyStories();
  const pages = useDraftPart(storyId, (draft) => (draft.editable ? draft.pages : [])) ?? [];
  const index = pages.findIndex(({ id }) => id === pageId);
  const page = pages[index];
  useNoSwipeBack();

  if (page) return <Studio storyId={storyId} page={page} number={index + 1} />;
  return (
    <Screen>
      {loading ? (
        <Loading />
      ) : (
        <EmptyState title={t.drawing.closed} message={t.drawing.closedHint} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  studio: { gap: space.xl },
  beside: { flexDirection: 'row' },
  tray: { ...raised('paper', 8), overflow: 'hidden', borderRadius: radius.card },
  trayBeside: { width: 304 },
  trayBelow: { flex: 1 },
  trayTop: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.sm },
  trayContent: { gap: space.xl, paddingHorizontal: space.xl, paddingVertical: space.lg },
});
