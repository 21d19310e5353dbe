// Phosphor icons, Noto emoji and logos. The build finds the names in the source: write each whole.
import type { ReactNode } from 'react';
import { icons } from '../../generated/icons';
import { Bitmap, Glyph } from '../platform/graphics';
import { color, type ColorName } from './tokens';

export type IconName = `${'ph' | 'noto' | 'logos'}:${string}`;

interface IconProps {
  name: IconName;
  size?: number;
  /** Emoji keep their own colours. */
  tone?: ColorName;
}

/** Always decoration: the label beside it is what a screen reader says. */
export function Icon({ name, size = 24, tone = 'ink' }: IconProps): ReactNode {
  const icon = icons[name];
  if (!icon) throw new Error(`The icon ${name} is not built yet: npm run assets -w app`);
  return typeof icon === 'string' ? (
    <Glyph outline={icon} size={size} color={color[tone]} />
  ) : (
    <Bitmap source={icon.picture} size={size} />
  );
}
