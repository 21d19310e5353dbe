// Gradients, glows and relighting. Scenery is drawn in daylight and recoloured as a whole afterwards.
import { channels, mix } from './color';
import { oval } from './geometry';
import { patch, shape } from './svg';

// A gradient's id spells its colours, so equal ids always mean equal gradients, even once recoloured.
const COLOR = /([#_])([0-9a-f]{6})(?![0-9a-z])/g;

export function recolor(drawing: string, change: (color: string) => string): string {
  return drawing.replace(
    COLOR,
    (_, mark: string, digits: string) => mark + change(`#${digits}`).slice(1),
  );
}

/** A colour that gives its own light, which `recolor` therefore leaves alone. */
export const glowing = (color: string): string => `rgb(${channels(color).join(',')})`;

/** Pushes a drawing into the distance, by `depth` from 0 to 1. */
export const hazy = (drawing: string, depth: number, air = '#cfeaf0'): string =>
  recolor(drawing, (color) => mix(color, air, depth));

/** A solid form that shades from its top to its bottom. */
export function shaded(data: string, top: string, bottom: string): string {
  const id = `fall_${top.slice(1)}_${bottom.slice(1)}`;
  const stops = `<stop offset="0" stop-color="${top}"/><stop offset="1" stop-color="${bottom}"/>`;
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops}</linearGradient></defs>${shape(data, `url(#${id})`)}`;
}

export function glow(
  x: number,
  y: number,
  radius: number,
  color: string,
  strength: number,
): string {
  const id = `glow${color.slice(1)}`;
  const stops = [1, 0.42, 0.12, 0]
    .map(
      (opacity, index) =>
        `<stop offset="${(index / 3).toFixed(2)}" stop-color="${glowing(color)}" stop-opacity="${opacity}"/>`,
    )
    .join('');
  return `<defs><radialGradient id="${id}">${stops}</radialGradient></defs>${patch(oval(x, y, radius), `url(#${id})`, strength)}`;
}
