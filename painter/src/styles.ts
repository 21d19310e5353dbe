// The three styles, in words that picture models know.
import type { PaintRequest } from './request';

export const STYLE_WORDS: Record<PaintRequest['style'], string> = {
  storybook: "children's storybook illustration, soft gouache, warm light, rounded shapes",
  watercolour: "children's watercolour painting, loose washes, paper grain, gentle colours",
  cartoon: "children's cartoon, bold clean outlines, flat bright colours",
};
