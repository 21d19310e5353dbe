// The open book that the editor's two pages lie on, drawn to any size.
import { svgDocument } from '@storytelling/art/draw/svg';

export const BINDING = { cover: '#4B45B5', underside: '#382F86', edge: '#E6D3AE', leaf: '#F6EACF' };

/** One pair of leaves, `inset` from the cover's sides and `drop` below the top pair. */
function leaves(width: number, height: number, inset: number, drop: number, fill: string): string {
  const middle = width / 2;
  const [left, right] = [inset + 14, width - inset - 14];
  const top =
    `M${left} 10Q${middle / 2} -2 ${middle - 70} 2Q${middle - 20} 5 ${middle} 20` +
    `Q${middle + 20} 5 ${middle + 70} 2Q${middle * 1.5} -2 ${right} 10q14 1 14 14`;
  const bottom =
    `V${height - 38}q0 12-14 11Q${middle * 1.5} ${height - 34} ${middle + 70} ${height - 32}` +
    `Q${middle + 20} ${height - 30} ${middle} ${height - 20}` +
    `Q${middle - 20} ${height - 30} ${middle - 70} ${height - 32}` +
    `Q${middle / 2} ${height - 34} ${left} ${height - 27}q-14 1-14-11V24q0-13 14-14Z`;
  return `<path transform="translate(0 ${drop})" d="${top}${bottom}" fill="${fill}"/>`;
}

function gutter(middle: number, height: number): string {
  const stops = [
    [0, 0],
    [0.5, 0.28],
    [0.51, 0.12],
    [1, 0],
  ].map(
    ([offset, opacity]) =>
      `<stop offset="${offset}" stop-color="#A8824A" stop-opacity="${opacity}"/>`,
  );
  const outline = `M${middle - 36} 6q24 5 36 14q12-9 36-14V${height - 29}q-24 3-36 9q-12-6-36-9Z`;
  return `<defs><linearGradient id="gutter">${stops.join('')}</linearGradient></defs><path d="${outline}" fill="url(#gutter)"/>`;
}

export function bookSvg(width: number, fullHeight: number, paper: string): string {
  // The spine's foot shows below the cover.
  const height = fullHeight - 12;
  return svgDocument(
    [0, 0, width, fullHeight],
    `<rect y="26" width="${width}" height="${height - 18}" rx="26" fill="${BINDING.underside}"/>` +
      `<rect y="18" width="${width}" height="${height - 18}" rx="26" fill="${BINDING.cover}"/>` +
      `<rect x="${width / 2 - 34}" y="${height - 20}" width="68" height="32" rx="14" fill="${BINDING.underside}"/>` +
      leaves(width, height, 10, 12, BINDING.edge) +
      leaves(width, height, 14, 6, BINDING.leaf) +
      leaves(width, height, 18, 0, paper) +
      gutter(width / 2, height),
  );
}
