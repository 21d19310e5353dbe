// The sheet on which a child picks the size and spacing of the letters, and the page's colour.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  PAGE_TINTS,
  SPACINGS,
  TEXT_SIZES,
  type ReadingPreferences,
} from '../text/reading-preferences';
import { t } from '../text/t';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Label } from './label';
import { useIsPhone } from './layout';
import { Sheet } from './sheet';
import { Text } from './text';
import { Tile, TileGroup } from './tile';
import { color, space } from './tokens';

interface ReadingChoicesProps {
  value: ReadingPreferences;
  onChange: (value: ReadingPreferences) => void;
}

const SAMPLE_SIZE = 24;

function Choice(props: { name: string; icon: IconName; children: ReactNode }): ReactNode {
  return (
    <View style={styles.choice}>
      <Label text={props.name} icon={props.icon} />
      <TileGroup label={props.name}>{props.children}</TileGroup>
    </View>
  );
}

function ReadingChoices({ value, onChange }: ReadingChoicesProps): ReactNode {
  const words = t.reader.look;
  return (
    <View style={styles.choices}>
      <Choice name={words.size} icon="ph:text-aa">
        {(['usual', 'big', 'huge'] as const).map((size) => (
          <Tile
            key={size}
            label={words.sizes[size]}
            selected={value.size === size}
            onPress={() => onChange({ ...value, size })}
            style={styles.tile}
          >
            <Text style={[styles.sample, { fontSize: SAMPLE_SIZE * TEXT_SIZES[size] }]}>
              {words.sizeSample}
            </Text>
          </Tile>
        ))}
      </Choice>
      <Choice name={words.spacing} icon="ph:arrows-out-line-horizontal">
        {(['usual', 'roomy'] as const).map((spacing) => (
          <Tile
            key={spacing}
            label={words.spacings[spacing]}
            selected={value.spacing === spacing}
            onPress={() => onChange({ ...value, spacing })}
            style={styles.tile}
          >
            <Text
              style={[styles.sample, { letterSpacing: 3 * SAMPLE_SIZE * SPACINGS[spacing].letter }]}
            >
              {words.spacingSample}
            </Text>
          </Tile>
        ))}
      </Choice>
      <Choice name={words.tint} icon="ph:palette">
        {PAGE_TINTS.map((tint) => (
          <Tile
            key={tint}
            label={words.tints[tint]}
            swatch={color[tint]}
            selected={value.tint === tint}
            onPress={() => onChange({ ...value, tint })}
          />
        ))}
      </Choice>
    </View>
  );
}

interface ReadingChoicesButtonProps
  extends ReadingChoicesProps, Pick<ButtonProps, 'tone' | 'size'> {
  /** More choices, under these. */
  children?: ReactNode;
}

export function ReadingChoicesButton({
  value,
  onChange,
  children,
  ...look
}: ReadingChoicesButtonProps): ReactNode {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        {...look}
        label={t.reader.look.open}
        icon="ph:sliders-horizontal"
        iconOnly={useIsPhone()}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet title={t.reader.look.open} icon="noto:open-book" onClose={() => setOpen(false)}>
          <ReadingChoices value={value} onChange={onChange} />
          {children}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xxl, columnGap: space.xxxl },
  choice: { gap: space.md, flexShrink: 1 },
  tile: { width: 92, minHeight: 88 },
  sample: { fontSize: SAMPLE_SIZE, lineHeight: 48 },
});
