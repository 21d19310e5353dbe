// Lays out the theatre and the wardrobe for each size of screen, so that the puppet stays in view.
import type { Emotion, Look } from '@storytelling/art/cast/look';
import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../ui/card';
import { useLayout, type LayoutSize } from '../../ui/layout';
import { color, lip, radius, space } from '../../ui/tokens';
import type { CharacterForm } from './character-form';
import { EmotionPicker } from './emotion-picker';
import { NamePlate } from './name-plate';
import { Stage } from './stage';
import { STAGE_SHAPE } from './stage-art';
import { TraitField } from './trait-field';
import { Wardrobe } from './wardrobe';

export const WIDEST = 1400;
const SHORTEST_DRAWER = 190;
const PLATE_HEIGHT = 174;
const HEIGHT_BESIDES_STAGE = PLATE_HEIGHT + 138;

/** The stage's share of the width, the card's padding, and the height that all but the drawer needs. */
const SIZES: Record<LayoutSize, { stage: number; padding: number; besidesDrawer: number }> = {
  landscape: { stage: 0.355, padding: space.xxl, besidesDrawer: 486 },
  portrait: { stage: 0.34, padding: space.xxl, besidesDrawer: 886 },
  phone: { stage: 0.45, padding: space.lg, besidesDrawer: 590 },
};

interface WorkshopProps {
  form: CharacterForm;
  look: Look;
  seed: string;
  language: string;
}

export function Workshop({ form, look, seed, language }: WorkshopProps): ReactNode {
  const { size, isWide, isPhone, width, height, margin } = useLayout();
  const insets = useSafeAreaInsets();
  const { control, setValue } = form;
  const emotion = useWatch({ control, name: 'emotion' });
  const setLook = useCallback(
    (picked: Look) => setValue('look', picked, { shouldDirty: true }),
    [setValue],
  );
  const setEmotion = useCallback(
    (picked: Emotion) => setValue('emotion', picked, { shouldDirty: true }),
    [setValue],
  );

  const { stage, padding, besidesDrawer } = SIZES[size];
  const across = Math.min(width - insets.left - insets.right, WIDEST) - 2 * margin;
  const down = height - insets.top - insets.bottom;
  const tallestStage = Math.max(isWide ? 440 : 200, down - HEIGHT_BESIDES_STAGE);
  const stageWidth = Math.round(Math.min(across * stage, tallestStage * STAGE_SHAPE));
  const cardWidth = across - (isWide ? stageWidth + space.xl : 0) - 2 * padding;
  return (
    <View style={[styles.workshop, isWide && styles.sideBySide]}>
      <View
        style={[
          styles.theatre,
          isWide
            ? { width: stageWidth, height: stageWidth / STAGE_SHAPE + PLATE_HEIGHT }
            : styles.row,
          isPhone && styles.phoneTheatre,
        ]}
      >
        <Stage look={look} emotion={emotion} width={stageWidth} />
        <View style={isWide ? styles.grow : styles.fill}>
          <NamePlate form={form} />
        </View>
      </View>
      <Card style={[{ padding }, isWide && styles.fill]}>
        <Wardrobe
          look={look}
          onChange={setLook}
          seed={seed}
          width={cardWidth}
          height={Math.max(SHORTEST_DRAWER, down - besidesDrawer)}
        />
        <EmotionPicker look={look} emotion={emotion} onChange={setEmotion} width={cardWidth} />
        <TraitField form={form} language={language} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  workshop: { gap: space.lg },
  sideBySide: { flexDirection: 'row', gap: space.xl },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1, alignSelf: 'stretch' },
  grow: { flexGrow: 1 },
  theatre: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.berry,
    boxShadow: `0 8px 0 ${lip.paper}`,
  },
  phoneTheatre: { borderRadius: radius.tile },
});
