// Picture tiles to choose from, and the labelled group that holds them.
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { pressOnSpace } from '../platform/keys';
import { useAudience } from './audience';
import { Icon } from './icon';
import { usePop } from './motion';
import { Pressable } from './pressable';
import { Text, type TextVariant } from './text';
import { color, radius, raised, space, TARGET, type Surface } from './tokens';

const RING_GAP = 6;

interface TileProps {
  /** Shown under the picture, and spoken even when hidden. */
  label: string;
  hideLabel?: boolean;
  labelVariant?: TextVariant;
  onPress: () => void;
  /** Leave it out for a tile that is a plain button. */
  selected?: boolean;
  /** Several tiles of the group can be selected at once. */
  multiple?: boolean;
  disabled?: boolean;
  tint?: Surface;
  /** Makes it a round dab of this colour. */
  swatch?: string;
  /** The tile's size and place. */
  style?: StyleProp<ViewStyle>;
  /** The picture. */
  children?: ReactNode;
}

export function Tile(props: TileProps): ReactNode {
  const { label, hideLabel, onPress, selected, multiple, disabled, swatch, children } = props;
  const [scale, pop] = usePop();
  const accent = useAudience() === 'parent' ? color.teal : color.grape;
  const choiceRole = multiple ? 'checkbox' : 'radio';
  const press = (): void => {
    pop();
    onPress();
  };
  return (
    <Pressable
      role={selected === undefined ? 'button' : choiceRole}
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={press}
      {...(selected !== undefined && pressOnSpace(press))}
      style={[styles.target, disabled && styles.disabled, props.style]}
    >
      {({ pressed }) => (
        <Animated.View
          style={[
            styles.face,
            swatch
              ? [styles.swatch, { backgroundColor: swatch }]
              : raised(props.tint ?? 'cream', selected || pressed ? 0 : 4),
            { transform: [{ scale }, { translateY: pressed ? 3 : 0 }] },
          ]}
        >
          {children}
          {!hideLabel && !swatch && (
            <Text
              variant={props.labelVariant ?? 'tile'}
              center
              numberOfLines={2}
              style={styles.label}
            >
              {label}
            </Text>
          )}
          {selected && (
            <View style={[styles.ring, { borderColor: accent }, !!swatch && styles.round]}>
              <View style={[styles.tick, { backgroundColor: accent }]}>
                <Icon name="ph:check-fat-fill" size={14} tone="white" />
              </View>
            </View>
          )}
        </Animated.View>
      )}
    </Pressable>
  );
}

interface TileGroupProps {
  label: string;
  multiple?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TileGroup({ label, multiple, style, children }: TileGroupProps): ReactNode {
  return (
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 14 },
  target: { minWidth: TARGET, minHeight: TARGET, borderRadius: radius.tile },
  disabled: { opacity: 0.5 },
  face: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
  label: { maxWidth: '100%', userSelect: 'none' },
  swatch: { borderRadius: radius.pill, boxShadow: 'inset 0 0 0 2px #2E215022' },
  ring: {
    position: 'absolute',
    inset: -RING_GAP,
    borderWidth: 4,
    borderRadius: radius.tile + RING_GAP,
    pointerEvents: 'none',
  },
  round: { borderRadius: radius.pill },
  tick: {
    position: 'absolute',
    top: -9,
    right: -9,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: color.white,
  },
});
