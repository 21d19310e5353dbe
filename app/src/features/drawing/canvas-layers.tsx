// What is on the canvas, in layers, so that a moving crayon repaints only its own line.
import { crayonOutline } from '@storytelling/art/drawing/crayon';
import {
  CANVAS,
  type Cutout,
  type DrawingItem,
  type Stroke,
} from '@storytelling/art/drawing/drawing';
import { CUTOUT_SIDE, cutoutArt, type Scrapbook } from '@storytelling/art/drawing/drawing-svg';
import { backdropSvg } from '@storytelling/art/scenery/backdrops';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { G, parse, Path, Svg } from 'react-native-svg';
import { stickers } from '../../../generated/stickers';
import { SvgView } from '../../ui/svg-view';

type Cast = Scrapbook['characters'];

// Erasing renumbers the strokes, so their outlines are kept by stroke rather than by place.
const outlines = new WeakMap<Stroke, string>();

function outlineOf(stroke: Stroke): string {
  const outline = outlines.get(stroke) ?? crayonOutline(stroke);
  outlines.set(stroke, outline);
  return outline;
}

const Line = memo(function Line({ stroke }: { stroke: Stroke }): ReactNode {
  return <Path d={outlineOf(stroke)} fill={stroke.color} />;
});

const Shapes = memo(function Shapes({ art }: { art: string }): ReactNode {
  return art ? parse(`<svg>${art}</svg>`)?.children : null;
});

const Pasted = memo(function Pasted({
  cutout,
  characters,
}: {
  cutout: Cutout;
  characters: Cast;
}): ReactNode {
  const { x, y, size } = cutout;
  return (
    <G transform={`translate(${x - size / 2} ${y - size / 2}) scale(${size / CUTOUT_SIDE})`}>
      <Shapes art={cutoutArt(cutout, { characters, stickers })} />
    </G>
  );
});

export const ItemsLayer = memo(function ItemsLayer({
  items,
  characters,
}: {
  items: DrawingItem[];
  characters: Cast;
}): ReactNode {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}
      style={StyleSheet.absoluteFill}
    >
      {items.map((item, index) =>
        item.type === 'stroke' ? (
          <Line key={index} stroke={item} />
        ) : (
          <Pasted key={index} cutout={item} characters={characters} />
        ),
      )}
    </Svg>
  );
});

export const BackdropLayer = memo(function BackdropLayer({ place }: { place: string }): ReactNode {
  return <SvgView svg={backdropSvg(place)} style={StyleSheet.absoluteFill} />;
});
