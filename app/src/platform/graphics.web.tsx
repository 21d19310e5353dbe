// Draws icons, SVG and bitmaps with the browser alone.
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

export function Glyph({ outline, size, color }: GlyphProps): ReactNode {
  return (
    <svg width={size} height={size} viewBox="0 0 256 256" aria-hidden style={inFlow}>
      <path d={outline} fill={color} />
    </svg>
  );
}

/** As an image, a drawing is one DOM node, is parsed once, and keeps its ids to itself. */
export function SvgDocument({ svg }: { svg: string }): ReactNode {
  const source = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  return <img src={source} alt="" draggable={false} style={fill} />;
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
