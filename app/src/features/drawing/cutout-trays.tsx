// The stickers and the story's characters, and the buttons for the one that is selected.
import type { Cutout } from '@storytelling/art/drawing/drawing';
import type { Scrapbook } from '@storytelling/art/drawing/drawing-svg';
import { STICKER_NAMES } from '@storytelling/art/drawing/sticker-names';
import { puppetSvg } from '@storytelling/art/puppet/puppet';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { stickers } from '../../../generated/stickers';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { SvgView } from '../../ui/svg-view';
import { Tile, TileGroup } from '../../ui/tile';
import { space } from '../../ui/tokens';
import { CUTOUT_SIZES } from './easel';
import { Hint, HINT_HEIGHT } from './hint';

export type NewCutout =
  { type: 'sticker'; name: string } | { type: 'character'; characterId: string };

const GROWTH = 1.25;

interface CutoutButtonsProps {
  cutout?: Cutout;
  onResize: (factor: number) => void;
  onRemove: () => void;
}

export function CutoutButtons({ cutout, onResize, onRemove }: CutoutButtonsProps): ReactNode {
  if (!cutout) return <Hint text={t.drawing.cutoutHint} />;
  const look = { iconAt: 'top', tone: 'lilac', style: styles.button } as const;
  return (
    <View style={styles.buttons}>
      <Button
        {...look}
        label={t.drawing.bigger}
        icon="ph:arrows-out"
        disabled={cutout.size >= CUTOUT_SIZES.most}
        onPress={() => onResize(GROWTH)}
      />
      <Button
        {...look}
        label={t.drawing.smaller}
        icon="ph:arrows-in"
        disabled={cutout.size <= CUTOUT_SIZES.least}
        onPress={() => onResize(1 / GROWTH)}
      />
      <Button {...look} label={t.drawing.remove} icon="ph:trash" tone="blush" onPress={onRemove} />
    </View>
  );
}

export function StickerTray({ onAdd }: { onAdd: (cutout: NewCutout) => void }): ReactNode {
  return (
    <TileGroup multiple label={t.drawing.tools.stickers} style={styles.tiles}>
      {STICKER_NAMES.map((name) => (
        <Tile
          key={name}
          label={t.drawing.stickers[name]}
          hideLabel
          onPress={() => onAdd({ type: 'sticker', name })}
          style={styles.sticker}
        >
          <SvgView svg={stickers.get(name) ?? ''} width={56} height={56} />
        </Tile>
      ))}
    </TileGroup>
  );
}

interface CastTrayProps {
  characters: Scrapbook['characters'];
  onAdd: (cutout: NewCutout) => void;
  onMakeCharacter: () => void;
}

export function CastTray({ characters, onAdd, onMakeCharacter }: CastTrayProps): ReactNode {
  if (characters.length === 0)
    return (
      <Button label={t.drawing.addCharacter} icon="ph:plus" tone="mint" onPress={onMakeCharacter} />
    );
  return (
    <TileGroup multiple label={t.drawing.tools.cast} style={styles.tiles}>
      {characters.map((character) => (
        <Tile
          key={character.id}
          label={character.name}
          onPress={() => onAdd({ type: 'character', characterId: character.id })}
          style={styles.character}
        >
          <SvgView svg={puppetSvg(character)} width={112} height={112} />
        </Tile>
      ))}
    </TileGroup>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm, minHeight: HINT_HEIGHT },
  button: { flex: 1 },
  tiles: { justifyContent: 'center' },
  sticker: { width: 78, height: 74 },
  character: { width: 124, minHeight: 148 },
});
