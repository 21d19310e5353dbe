// The scenes behind the screens, drawn to the window's size.
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { cloud, gradient, repeat, stars, svgDocument } from './scenery';
import { SvgView } from './svg-view';
import { color } from './tokens';

export interface Backdrop {
  color: string;
  /** What stands on it is light. */
  dark?: boolean;
  draw?: (width: number, height: number) => string;
}

const stripes = (ground: string, stripe: string): Backdrop => ({
  color: ground,
  draw: (width, height) =>
    `<path d="${repeat(width / 72, (index) => `M${14 + index * 72} 0V${height}`)}" stroke="${stripe}" stroke-width="36"/>`,
});

export const backdrops = {
  wallpaper: stripes(color.cream, '#FFEBC8'),
  stage: stripes('#FFDDD2', '#FFE5DC'),
  desk: {
    color: color.desk,
    draw: (width, height) =>
      `<path d="M0 ${height * 0.6}Q${width / 2} ${height / 2} ${width} ${height * 0.6}V${height}H0Z" fill="#9FDCCF"/>`,
  },
  rays: {
    color: '#D9CCFF',
    draw: (width, height) =>
      repeat(
        12,
        (index) =>
          `<path transform="translate(${width * 0.16} ${height * 0.48}) rotate(${index * 30})" d="M0 0L-360-3000H360Z" fill="#E5DCFF"/>`,
      ) +
      cloud(80, height - 20, 2, '#F3EEFF') +
      cloud(250, height + 6, 1.4, '#F3EEFF'),
  },
  sky: {
    color: color.sky,
    draw: (width, height) =>
      gradient('sky', ['#A5DDF9', '#DDF4FB', '#FFF6D8']) +
      `<rect width="${width}" height="${height}" fill="url(#sky)"/>` +
      cloud(width * 0.52, 64, 0.7) +
      cloud(width * 0.95, height * 0.34, 0.9) +
      cloud(width * 0.2, height * 0.55, 0.6) +
      `<path d="M0 ${height - 70}Q${width * 0.3} ${height - 150} ${width * 0.6} ${height - 80}T${width} ${height - 110}V${height}H0Z" fill="#B4E48C"/>`,
  },
  night: {
    color: color.night,
    dark: true,
    draw: (width, height) => `<g opacity=".55">${stars(width, height)}</g>`,
  },
  parent: { color: color.parent },
} satisfies Record<string, Backdrop>;

export function Scene({ backdrop }: { backdrop: Backdrop }): ReactNode {
  const { width, height } = useWindowDimensions();
  if (!backdrop.draw) return null;
  const svg = svgDocument(width, height, backdrop.draw(width, height));
  return <SvgView svg={svg} width={width} height={height} style={styles.scene} />;
}

const styles = StyleSheet.create({ scene: { position: 'absolute', left: 0, bottom: 0 } });
