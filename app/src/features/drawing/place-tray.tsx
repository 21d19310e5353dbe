// The backdrops that a drawing can stand on.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Tile, TileGroup } from '../../ui/tile';
import { color, radius } from '../../ui/tokens';
import { BackdropLayer } from './canvas-layers';

interface PlaceTrayProps {
  value: string | null;
  onChange: (place: string | null) => void;
}

const PLACES = [[null, t.drawing.plainPaper] as const, ...Object.entries(t.drawing.places)];

export function PlaceTray({ value, onChange }: PlaceTrayProps): ReactNode {
  return (
    <TileGroup label={t.drawing.tools.places} style={styles.tiles}>
      {PLACES.map(([place, name]) => (
        <Tile
          key={name}
          label={name}
          selected={place === value}
          onPress={() => onChange(place)}
          style={styles.tile}
        >
          <View style={styles.picture}>{place !== null && <BackdropLayer place={place} />}</View>
        </Tile>
      ))}
    </TileGroup>
  );
}

const styles = StyleSheet.create({
  tiles: { justifyContent: 'center' },
  tile: { width: 124 },
  picture: {
    width: 112,
    height: 84,
    margin: 2,
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
    backgroundColor: color.white,
  },
});
