// The scenes behind the screens, drawn to the window's size.
import { box, oval, path, repeat, sparkle } from '@storytelling/art/draw/geometry';
import { shaded } from '@storytelling/art/draw/light';
import { seededRandom } from '@storytelling/art/draw/random';
import { line, patch, place, shape, svgDocument } from '@storytelling/art/draw/svg';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Audience } from './audience';
import { SvgView } from './svg-view';
import { color } from './tokens';

export interface Backdrop {
  color: string;
  /** What stands on it is light. */
  dark?: boolean;
  audience?: Audience;
  draw?: (width: number, height: number) => string;
}

export const puff = (x: number, y: number, scale: number, fill: string = color.white): string =>
  place(shape(box(-80, -6, 160, 40, 20) + oval(-28, -6, 30) + oval(20, -12, 40), fill), {
    x,
    y,
    scale,
  });

/** A rolling band along the bottom of a scene, about `rise` high. */
export const hills = (width: number, height: number, rise: number, fill: string): string =>
  shape(
    path`M0 ${height - rise}q${width * 0.2} ${-rise * 0.45} ${width * (0.6 - rise / 900)} -8T${width} ${height - rise * 1.3}V${height}H0Z`,
    fill,
  );

export function starField(width: number, height: number, opacity: number): string {
  const { between } = seededRandom('stars');
  const star = (index: number): string =>
    sparkle(between(0, width), between(0, height), index % 6 ? between(2, 5) : between(7, 11));
  return patch(repeat((width * height) / 6000, star), '#FFF3BD', opacity);
}

const stripes = (ground: string, stripe: string) => ({
  color: ground,
  draw: (width: number, height: number): string =>
    line(
      repeat(width / 72 + 1, (index) => path`M${14 + index * 72} 0V${height}`),
      stripe,
      36,
    ),
});

export const backdrops = {
  wallpaper: stripes(color.cream, '#FFEBC8'),
  stage: stripes('#FFDDD2', '#FFE5DC'),
  desk: {
    color: color.desk,
    draw: (width, height): string =>
      shape(
        path`M0 ${height * 0.6}Q${width / 2} ${height / 2} ${width} ${height * 0.6}V${height}H0Z`,
        '#9FDCCF',
      ),
  },
  rays: {
    color: '#D9CCFF',
    draw: (width, height): string =>
      repeat(12, (index) =>
        place(shape('M0 0L-360-3000H360Z', '#E5DCFF'), {
          x: width * 0.16,
          y: height * 0.48,
          rotate: index * 30,
        }),
      ) +
      puff(80, height - 20, 2, '#F3EEFF') +
      puff(250, height + 6, 1.4, '#F3EEFF'),
  },
  sky: {
    color: color.sky,
    draw: (width, height): string =>
      shaded(box(0, 0, width, height), '#A5DDF9', '#F4FAEA') +
      puff(width * 0.52, 64, 0.7) +
      puff(width * 0.95, height * 0.34, 0.9) +
      puff(width * 0.2, height * 0.55, 0.6) +
      hills(width, height, 84, '#B4E48C'),
  },
  night: {
    color: color.night,
    dark: true,
    // The header and the footer have words on the bare sky.
    draw: (width, height): string => place(starField(width, height - 180, 0.7), { y: 90 }),
  },
  parent: { color: color.parent, audience: 'parent' },
  /** The ways into the parent's area. */
  doorstep: {
    color: color.parent,
    audience: 'parent',
    draw: (width, height): string =>
      shaded(box(0, 0, width, height), '#E9E3FA', color.parent) +
      puff(width * 0.86, height * 0.2, 1) +
      puff(width * 0.12, height * 0.42, 0.7) +
      hills(width, height, 190, '#E2F1E8') +
      hills(width, height, 110, '#CDE8DA'),
  },
} satisfies Record<string, Backdrop>;

export function Scene({ backdrop }: { backdrop: Backdrop }): ReactNode {
  const { width, height } = useWindowDimensions();
  if (!backdrop.draw) return null;
  const svg = svgDocument([0, 0, width, height], backdrop.draw(width, height));
  return <SvgView svg={svg} width={width} height={height} style={styles.scene} />;
}

const styles = StyleSheet.create({ scene: { position: 'absolute', left: 0, bottom: 0 } });
