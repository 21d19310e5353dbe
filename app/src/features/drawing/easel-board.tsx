// The wooden board that holds the canvas as large as there is room for, with the tools under it.
import { CANVAS } from '@storytelling/art/drawing/drawing';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Icon } from '../../ui/icon';
import { useIsPhone } from '../../ui/layout';
import { Tile, TileGroup } from '../../ui/tile';
import { color, radius, space } from '../../ui/tokens';

const TOOLS = {
  crayons: { icon: 'noto:crayon', tint: 'mint' },
  eraser: { icon: 'ph:eraser-fill', tint: 'blush' },
  stickers: { icon: 'noto:star', tint: 'sky' },
  cast: { icon: 'noto:performing-arts', tint: 'lilac' },
  places: { icon: 'noto:national-park', tint: 'peach' },
} as const;

export type Tool = keyof typeof TOOLS;

const SHAPE = CANVAS.width / CANVAS.height;
const RIM = 8;

interface EaselBoardProps {
  tool: Tool;
  onPickTool: (tool: Tool) => void;
  /** The tray stands beside the board, so the board has a height to fit as well as a width. */
  beside: boolean;
  children: (canvasWidth: number) => ReactNode;
}

export function EaselBoard({ tool, onPickTool, beside, children }: EaselBoardProps): ReactNode {
  const isPhone = useIsPhone();
  const [canvasWidth, setCanvasWidth] = useState(0);
  return (
    <View style={[styles.column, beside && styles.fill]}>
      <View
        style={[styles.room, beside ? styles.fill : { aspectRatio: SHAPE }]}
        onLayout={({ nativeEvent: { layout } }) =>
          setCanvasWidth(Math.min(layout.width - 2 * RIM, (layout.height - 2 * RIM) * SHAPE))
        }
      >
        {canvasWidth > 0 && <View style={styles.board}>{children(canvasWidth)}</View>}
      </View>
      <TileGroup label={t.drawing.toolbox} style={isPhone && styles.close}>
        {(Object.keys(TOOLS) as Tool[]).map((name) => (
          <Tile
            key={name}
            label={t.drawing.tools[name]}
            hideLabel={isPhone && beside}
            tint={TOOLS[name].tint}
            selected={name === tool}
            onPress={() => onPickTool(name)}
            style={styles.fill}
          >
            <Icon name={TOOLS[name].icon} size={isPhone ? 32 : 46} tone="berry" />
          </Tile>
        ))}
      </TileGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.xl },
  fill: { flex: 1 },
  close: { gap: space.sm },
  room: { alignItems: 'center', justifyContent: 'center' },
  board: {
    position: 'absolute',
    padding: RIM,
    borderRadius: radius.tile + RIM,
    backgroundColor: color.wood,
  },
});
