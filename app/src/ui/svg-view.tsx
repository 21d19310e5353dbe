// Shows a whole SVG document, given as a string with an xmlns and a viewBox.
import type { ReactNode } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { SvgDocument } from '../platform/graphics';

interface SvgViewProps {
  svg: string;
  width?: DimensionValue;
  height?: DimensionValue;
  /** What a screen reader says. Without one the drawing is decoration. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Makes a view an image with this label, or hides it from screen readers. */
export function spokenAs(label: string | undefined): ViewProps {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
}

export function SvgView({ svg, width, height, label, style }: SvgViewProps): ReactNode {
  return (
    <View {...spokenAs(label)} style={[{ width, height, pointerEvents: 'none' }, style]}>
      <SvgDocument svg={svg} />
    </View>
  );
}
