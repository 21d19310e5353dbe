// Draws icons, SVG and bitmaps with the browser alone.
import { shape, svgDocument } from '@storytelling/art/draw/svg';
import { Asset } from 'expo-asset';
import type { CSSProperties, ReactNode } from 'react';
import type { BitmapProps, GlyphProps } from './graphics';

const inFlow: CSSProperties = { flex: 'none', position: 'relative' };
const fill: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** As an image, a drawing is one DOM node, is parsed once, and keeps its ids to itself. */
const addressOf = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`;

export function Glyph({ outline, size, color }: GlyphProps): ReactNode {
  const svg = svgDocument([0, 0, 256, 256], shape(outline, color));
  return (
    <img src={addressOf(svg)} alt="" width={size} height={size} draggable={false} style={inFlow} />
  );
}

export function SvgDocument({ svg }: { svg: string }): ReactNode {
  return <img src={addressOf(svg)} alt="" draggable={false} style={fill} />;
}

export function Bitmap({ source, size }: BitmapProps): ReactNode {
  const { uri } = Asset.fromModule(source);
  const style = size ? inFlow : fill;
  return (
    <img
      src={uri}
      alt=""
      width={size}
      height={size}
      decoding="async"
      draggable={false}
      style={style}
    />
  );
}
