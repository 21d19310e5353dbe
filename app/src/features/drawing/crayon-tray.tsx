// The box of crayons, and how thick a crayon or the eraser is.
import { darken, lighten } from '@storytelling/art/draw/color';
import { box, oval } from '@storytelling/art/draw/geometry';
import { line, shape, svgDocument } from '@storytelling/art/draw/svg';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { useLayout } from '../../ui/layout';
import { SvgView } from '../../ui/svg-view';
import { Tile, TileGroup } from '../../ui/tile';
import { color, radius } from '../../ui/tokens';

export type CrayonName = keyof typeof t.drawing.crayons;
export type Thickness = keyof typeof t.drawing.thicknesses;

// prettier-ignore
export const CRAYONS: Record<CrayonName, string> = {
  red: '#E8404A', orange: '#FF8F2B', yellow: '#FFD22E', lime: '#9BD84E', green: '#23A05B',
  sky: '#63C7F5', blue: '#2F6BDB', purple: '#8A55DD', pink: '#FF7FB5', peach: '#FFD2B0',
  tan: '#D29B67', brown: '#94592F', darkBrown: '#54321F', grey: '#9A9AA8', black: '#25202E',
  white: '#FFFFFF',
};

export const THICKNESSES: Record<Thickness, number> = { thin: 8, medium: 20, thick: 48 };

const CRAYON_WIDTHS = { landscape: 124, portrait: 108, phone: 96 };

function crayonSvg(wax: string): string {
  const body = 'M3 16Q1 19 3 22L22 32V35H100Q104 35 104 31V7Q104 3 100 3H22V6Z';
  const ink = darken(wax, 0.3);
  return svgDocument(
    [0, 0, 106, 38],
    shape(body, wax) +
      shape(box(30, 3, 66, 32), lighten(wax, 0.22)) +
      shape(oval(63, 19, 16, 8), wax) +
      line('M38 4q-4 4 0 7.5t0 7.5t0 7.5t0 7.5M88 4q-4 4 0 7.5t0 7.5t0 7.5t0 7.5', ink, 2.5) +
      line(body, ink, 1.5),
  );
}

interface ChoiceProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function ThicknessChoice({ value, onChange }: ChoiceProps<Thickness>): ReactNode {
  return (
    <TileGroup label={t.drawing.thickness}>
      {(Object.keys(THICKNESSES) as Thickness[]).map((name) => (
        <Tile
          key={name}
          label={t.drawing.thicknesses[name]}
          tint="lilac"
          selected={name === value}
          onPress={() => onChange(name)}
          style={styles.thickness}
        >
          <View style={styles.sample}>
            <View style={[styles.dash, { height: THICKNESSES[name] / 2 }]} />
          </View>
        </Tile>
      ))}
    </TileGroup>
  );
}

export function CrayonChoice({ value, onChange }: ChoiceProps<CrayonName>): ReactNode {
  const width = CRAYON_WIDTHS[useLayout().size];
  return (
    <TileGroup label={t.drawing.colour} style={styles.box}>
      {(Object.keys(CRAYONS) as CrayonName[]).map((name) => (
        <Tile
          key={name}
          label={t.drawing.crayons[name]}
          hideLabel
          selected={name === value}
          onPress={() => onChange(name)}
          style={{ width, minHeight: width * 0.46 }}
        >
          <SvgView svg={crayonSvg(CRAYONS[name])} width={width - 16} height={(width - 16) * 0.36} />
        </Tile>
      ))}
    </TileGroup>
  );
}

const styles = StyleSheet.create({
  thickness: { flex: 1, minHeight: 68 },
  sample: { height: 32, justifyContent: 'center' },
  dash: { width: 46, borderRadius: radius.pill, backgroundColor: color.ink },
  box: { justifyContent: 'center' },
});
