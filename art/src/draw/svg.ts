// The few SVG elements that everything is drawn with. None needs a filter, a font or a DOM.
import { round } from './geometry';

const fade = (name: string, opacity: number): string =>
  opacity < 1 ? ` ${name}="${opacity.toFixed(2)}"` : '';

/** A solid form. It takes the outline of an enclosing `outlined`, if there is one. */
export const shape = (data: string, fill: string): string => `<path d="${data}" fill="${fill}"/>`;

/** A marking, a shadow or a highlight: never outlined. */
export const patch = (data: string, fill: string, opacity = 1): string =>
  `<path d="${data}" fill="${fill}" stroke="none"${fade('fill-opacity', opacity)}/>`;

export const line = (data: string, color: string, width: number, opacity = 1): string =>
  `<path d="${data}" fill="none" stroke="${color}" stroke-width="${round(width)}" stroke-linecap="round" stroke-linejoin="round" stroke-opacity="${opacity}"/>`;

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Height's scale, where it differs from the width's. */
  scaleY?: number;
  flip?: boolean;
  /** Degrees clockwise, before any flip. */
  rotate?: number;
}

export function place(content: string, placement: Placement): string {
  if (content === '') return '';
  const { x = 0, y = 0, scale = 1, scaleY = scale, flip = false, rotate = 0 } = placement;
  const size = `${(flip ? -scale : scale).toFixed(3)} ${scaleY.toFixed(3)}`;
  return `<g transform="translate(${round(x)} ${round(y)}) scale(${size}) rotate(${round(rotate)})">${content}</g>`;
}

/** The content and its mirror image: ears, wings, curtains. */
export const paired = (content: string): string => content + place(content, { flip: true });

/** Outlines every `shape` inside. Phones ignore `paint-order`, so only painters use this. */
export const outlined = (content: string, color: string, width: number, opacity = 1): string =>
  `<g stroke="${color}" stroke-width="${round(width * 2)}" stroke-opacity="${opacity}" stroke-linejoin="round" paint-order="stroke">${content}</g>`;

export type ViewBox = readonly [x: number, y: number, width: number, height: number];

export const svgDocument = (viewBox: ViewBox, content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox.map(round).join(' ')}">${content}</svg>`;
