// Draws icons, SVG and bitmaps on iOS and Android.
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Path, Svg, SvgXml } from 'react-native-svg';

export interface GlyphProps {
  /** Path data on a 256 by 256 grid. */
  outline: string;
  size: number;
  color: string;
}

export function Glyph({ outline, size, color }: GlyphProps): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 256 256" aria-hidden>
      <Path d={outline} fill={color} />
    </Svg>
  );
}

/** Fills its parent. */
export function SvgDocument({ svg }: { svg: string }): ReactNode {
  return <SvgXml xml={svg} width="100%" height="100%" />;
}

export interface BitmapProps {
  /** A bundled picture, or the address of one. */
  source: number | string;
  /** Without one it covers its parent. */
  size?: number;
}

export function Bitmap({ source, size }: BitmapProps): ReactNode {
  return (
    <Image
      source={typeof source === 'string' ? { uri: source } : source}
      fadeDuration={0}
      style={size ? { width: size, height: size } : StyleSheet.absoluteFill}
    />
  );
}
