// The three styles, each shown by the same example scene.
import type { Schemas } from '@storytelling/api';
import { enums } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { styleExamples } from '../../../generated/style-examples';
import { Bitmap } from '../../platform/graphics';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { useLayout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile, TileGroup } from '../../ui/tile';
import { radius, space } from '../../ui/tokens';
import { Section } from './section';

export type PictureStyle = Schemas['PictureStyle'];

const icons = {
  storybook: 'noto:open-book',
  watercolour: 'noto:droplet',
  cartoon: 'noto:collision',
} as const;

interface StylePickerProps {
  picked: PictureStyle;
  onPick: (style: PictureStyle) => void;
}

export function StylePicker({ picked, onPick }: StylePickerProps): ReactNode {
  const { isPhone, isWide } = useLayout();
  const words = t.illustrate;
  return (
    <Section name={words.pickStyle} icon="ph:paint-brush" aside={words.examples}>
      <TileGroup label={words.pickStyle} style={[styles.tiles, !isPhone && styles.roomy]}>
        {enums.PictureStyle.map((style) => (
          <Tile
            key={style}
            hideLabel
            label={words.styles[style]}
            selected={style === picked}
            tint={style === picked ? 'lilac' : 'cream'}
            onPress={() => onPick(style)}
            style={styles.tile}
          >
            <View style={[styles.example, !isPhone && styles.matted, isWide && styles.low]}>
              <Bitmap source={styleExamples[style]} />
            </View>
            <View style={styles.name}>
              {!isPhone && <Icon name={icons[style]} size={30} />}
              <Text variant={isPhone ? 'tile' : 'large'}>{words.styles[style]}</Text>
            </View>
          </Tile>
        ))}
      </TileGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'nowrap', marginTop: space.xs },
  roomy: { gap: space.xxl },
  tile: { flex: 1 },
  example: {
    alignSelf: 'stretch',
    aspectRatio: 3 / 2,
    marginHorizontal: space.xs,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
  low: { aspectRatio: 16 / 9 },
  matted: { marginTop: space.xs, marginHorizontal: space.sm },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
});
