// The button: a pill that sinks onto its shadow for a child, a flat one for a parent.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAudience } from './audience';
import { Icon, type IconName } from './icon';
import { useIsPhone } from './layout';
import { Pressable } from './pressable';
import { Text, type TextVariant } from './text';
import { color, radius, raised, space, TARGET, type ColorName, type Surface } from './tokens';

interface Look {
  ink: ColorName;
  resting: ViewStyle;
  pressed: ViewStyle;
}

const sinking = (surface: Surface, depth = 4, ink: ColorName = 'ink'): Look => ({
  ink,
  resting: { ...raised(surface, depth), borderRadius: radius.pill },
  pressed: { ...raised(surface, 0), transform: [{ translateY: depth }] },
});

const flat = (ink: ColorName, fill?: ColorName, edge?: ColorName): Look => ({
  ink,
  resting: {
    borderRadius: radius.thumbnail,
    backgroundColor: fill && color[fill],
    ...(edge && { borderWidth: 1.5, borderColor: color[edge] }),
  },
  pressed: { opacity: 0.7 },
});

const tones = {
  main: sinking('sun', 6),
  plain: sinking('white'),
  night: sinking('dusk', 4, 'white'),
  cream: sinking('cream'),
  sky: sinking('sky'),
  mint: sinking('mint'),
  blush: sinking('blush'),
  lilac: sinking('lilac'),
  butter: sinking('butter'),
  peach: sinking('peach'),
  parent: flat('white', 'teal'),
  outline: flat('ink', 'white', 'edge'),
  danger: flat('berry', 'white', 'berry'),
  quiet: flat('soft'),
};

type ButtonTone = keyof typeof tones;

const sizes = {
  small: { tablet: TARGET, phone: TARGET, padding: space.lg, icon: 22, text: 'small' },
  medium: { tablet: 56, phone: TARGET, padding: space.xl, icon: 24, text: 'label' },
  large: { tablet: 64, phone: 56, padding: 28, icon: 28, text: 'large' },
  huge: { tablet: 76, phone: 56, padding: 28, icon: 32, text: 'large' },
} satisfies Record<string, Record<string, number | TextVariant>>;

export interface ButtonProps {
  /** Shown, and spoken even when only the icon shows. */
  label: string;
  /** A fuller name for a screen reader, such as "Delete Pip's Day". It should contain the label. */
  spokenLabel?: string;
  onPress: () => unknown;
  icon?: IconName;
  iconOnly?: boolean;
  /** Where the icon sits in relation to the label. */
  iconAt?: 'start' | 'end' | 'top';
  tone?: ButtonTone;
  size?: keyof typeof sizes;
  disabled?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, spokenLabel, onPress, icon, iconOnly, iconAt = 'start', disabled, busy } = props;
  const isPhone = useIsPhone();
  const usualTone = useAudience() === 'parent' ? 'outline' : 'plain';
  const tone = props.tone ?? usualTone;
  const look = tones[tone];
  const size = sizes[props.size ?? (tone === 'main' ? 'large' : 'medium')];
  const height = isPhone ? size.phone : size.tablet;
  const padding = isPhone ? size.padding * 0.7 : size.padding;
  const ink = disabled ? 'soft' : look.ink;
  const iconSize = icon?.startsWith('noto:') ? size.icon * 1.25 : size.icon;
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => void onPress()}
      style={({ pressed }) => [
        styles.button,
        { minHeight: height, minWidth: height, paddingHorizontal: iconOnly ? 0 : padding },
        look.resting,
        styles[iconAt],
        pressed && look.pressed,
        disabled && tone !== 'quiet' && styles.disabled,
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color[ink]} />
      ) : (
        icon && <Icon name={icon} size={isPhone ? iconSize - 2 : iconSize} tone={ink} />
      )}
      {!iconOnly && (
        <Text
          variant={iconAt === 'top' ? 'tile' : size.text}
          tone={ink}
          center
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  start: { flexDirection: 'row' },
  end: { flexDirection: 'row-reverse' },
  top: {
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1, userSelect: 'none' },
  disabled: { backgroundColor: color.fog, borderColor: color.fog, boxShadow: 'none' },
});
