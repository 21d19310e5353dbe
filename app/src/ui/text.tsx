// Every piece of text, in the look's faces and sizes.
import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps as PlainProps, type TextStyle } from 'react-native';
import { useAudience } from './audience';
import { useIsPhone } from './layout';
import { color, font, type ColorName } from './tokens';

type Metrics = [size: number, lineHeight: number];

interface Variant {
  face: keyof typeof font;
  tablet: Metrics;
  phone: Metrics;
  /** The heading level that a screen reader announces. */
  level?: number;
}

const variants = {
  hero: { face: 'display', tablet: [56, 64], phone: [32, 38], level: 1 },
  title: { face: 'display', tablet: [40, 48], phone: [26, 32], level: 1 },
  heading: { face: 'display', tablet: [28, 34], phone: [22, 27], level: 2 },
  large: { face: 'display', tablet: [24, 30], phone: [20, 25] },
  label: { face: 'display', tablet: [20, 25], phone: [18, 22] },
  small: { face: 'display', tablet: [18, 22], phone: [16, 20] },
  tile: { face: 'display', tablet: [16, 20], phone: [15, 18] },
  reading: { face: 'body', tablet: [24, 38], phone: [20, 34] },
  lead: { face: 'body', tablet: [18, 27], phone: [16, 24] },
  body: { face: 'body', tablet: [16, 24], phone: [16, 23] },
  strong: { face: 'bodyStrong', tablet: [16, 24], phone: [16, 23] },
  hint: { face: 'body', tablet: [14, 20], phone: [14, 20] },
} satisfies Record<string, Variant>;

export type TextVariant = keyof typeof variants;

/** A variant's face and size on this screen, for what `Text` cannot draw, such as an input. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const { face, tablet, phone } = variants[variant];
  const [fontSize, lineHeight] = useIsPhone() ? phone : tablet;
  const isCalm = useAudience() === 'parent' && face === 'display';
  return { fontFamily: font[isCalm ? 'displayCalm' : face], fontSize, lineHeight };
}

interface TextProps extends PlainProps {
  variant?: TextVariant;
  tone?: ColorName;
  center?: boolean;
  /** Makes it a heading of this level; 0 makes a heading's variant plain text. */
  level?: number;
}

export function Text({
  variant = 'body',
  tone,
  center,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const { level: usualLevel, face }: Variant = variants[variant];
  const headingLevel = level ?? usualLevel;
  const ink = color[tone ?? (variant === 'hint' ? 'soft' : 'ink')];
  return (
    <PlainText
      {...(headingLevel ? { role: 'heading', 'aria-level': headingLevel } : null)}
      maxFontSizeMultiplier={face === 'display' ? 1.4 : 2}
      {...rest}
      style={[useTextStyle(variant), { color: ink }, center && { textAlign: 'center' }, style]}
    />
  );
}
