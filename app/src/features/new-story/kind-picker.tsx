// A row of picture tiles from which a child picks a genre or a theme.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { Tile, TileGroup } from '../../ui/tile';
import { radius, space, type Tint } from '../../ui/tokens';

interface KindPickerProps<Kind extends string> {
  label: string;
  icon: IconName;
  looks: Record<Kind, { icon: IconName; tint: Tint }>;
  names: Record<Kind, string>;
  value: Kind;
  onChange: (kind: Kind) => void;
}

export function KindPicker<Kind extends string>({
  label,
  icon,
  looks,
  names,
  value,
  onChange,
}: KindPickerProps<Kind>): ReactNode {
  const { width, height } = useLayout();
  const isNarrow = width < 760;
  const isCramped = isNarrow || height < 800;
  return (
    <View style={styles.picker}>
      <Label text={label} icon={icon} variant="large" />
      <TileGroup label={label}>
        {(Object.keys(looks) as Kind[]).map((kind) => (
          <Tile
            key={kind}
            label={names[kind]}
            labelVariant="small"
            tint={looks[kind].tint}
            selected={kind === value}
            onPress={() => onChange(kind)}
            style={[
              isNarrow ? styles.oneOfThree : styles.oneOfSix,
              { minHeight: isCramped ? 82 : 142 },
            ]}
          >
            <View style={!isCramped && styles.halo}>
              <Icon name={looks[kind].icon} size={isCramped ? 46 : 70} />
            </View>
          </Tile>
        ))}
      </TileGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: 14 },
  oneOfSix: { flex: 1 },
  oneOfThree: { flexGrow: 1, flexBasis: '28%' },
  halo: {
    marginBottom: space.sm,
    padding: space.sm,
    borderRadius: radius.pill,
    backgroundColor: '#FFFFFF99',
  },
});
