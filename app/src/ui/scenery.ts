// The shapes that several scenes share, as SVG.

export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: Math.ceil(count) }, (_, index) => draw(index)).join('');

/** A fixed number from 0 to 1 for each seed, so that a scene never shifts between renders. */
export function scatter(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898 + 1) * 43758.5453) % 1;
}

export const svgDocument = (width: number, height: number, body: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>`;

/** A gradient from top to bottom, to fill with as `url(#id)`. */
export function gradient(id: string, colors: string[]): string {
  const stops = colors.map(
    (stop, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${stop}"/>`,
  );
  return `<defs><linearGradient id="${id}" x1="0" y1="0" x2="0" y2="1">${stops.join('')}</linearGradient></defs>`;
}

export const cloud = (x: number, y: number, scale: number, fill = '#fff'): string =>
  `<g transform="translate(${x} ${y}) scale(${scale})" fill="${fill}"><rect x="-80" y="-6" width="160" height="40" rx="20"/><circle cx="-28" cy="-6" r="30"/><circle cx="20" cy="-12" r="40"/></g>`;

export const star = (x: number, y: number, size: number, fill = '#FFF3BD'): string =>
  `<path transform="translate(${Math.round(x)} ${Math.round(y)}) scale(${size.toFixed(1)})" d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1" fill="${fill}"/>`;

export const stars = (width: number, height: number): string =>
  repeat((width * height) / 9000, (index) =>
    star(
      scatter(index) * width,
      scatter(index + 0.5) * height,
      (index % 6 ? 2 : 7) + scatter(index + 0.25) * 3,
    ),
  );
