// Colours are `#rrggbb` strings, mixed channel by channel.

export const INK = '#35263f';
export const WHITE = '#ffffff';
export const CREAM = '#fff3df';
export const GOLD = '#ffc933';

export const channels = (color: string): number[] =>
  [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16));

export const fromChannels = (values: readonly number[]): string =>
  `#${values
    .map((value) =>
      Math.round(Math.min(255, Math.max(0, value)))
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

export function mix(from: string, to: string, share: number): string {
  const target = channels(to);
  return fromChannels(
    channels(from).map((value, at) => value + ((target[at] ?? 0) - value) * share),
  );
}

/** Shadows lean to plum and highlights to cream, which keeps both from looking grey. */
export const darken = (color: string, share: number): string => mix(color, '#4a1f45', share);
export const lighten = (color: string, share: number): string => mix(color, '#fffaf0', share);

/** The same hue, richer and a little darker, like a second coat of paint. */
export const deepen = (color: string): string =>
  fromChannels(channels(color).map((value) => value * (0.52 + (0.45 * value) / 255)));
