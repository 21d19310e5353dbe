// A parent's options, each a whole row to tap: a switch, or one choice among several.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pressOnSpace } from '../platform/keys';
import { Icon, type IconName } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';
import { color, radius, space, TARGET } from './tokens';

interface Option {
  label: string;
  description?: string;
  icon?: IconName;
}

function Words({ label, description, icon, isOn }: Option & { isOn: boolean }): ReactNode {
  return (
    <>
      {icon && <Icon name={icon} size={26} tone={isOn ? 'teal' : 'soft'} />}
      <View style={styles.words}>
        <Text variant="small">{label}</Text>
        {description !== undefined && <Text variant="hint">{description}</Text>}
      </View>
    </>
  );
}

interface SwitchRowProps extends Option {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...option }: SwitchRowProps): ReactNode {
  const toggle = (): void => onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Words {...option} isOn={value} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb}>{value && <Icon name="ph:check" size={16} tone="teal" />}</View>
      </View>
    </Pressable>
  );
}

interface ChoiceRowProps extends Option {
  selected: boolean;
  onPress: () => void;
  /** Radios belong inside a view with the role `radiogroup`. */
  role?: keyof typeof marks;
}

const marks = {
  radio: { on: 'ph:check-circle-fill', off: 'ph:circle' },
  checkbox: { on: 'ph:check-square-fill', off: 'ph:square' },
} as const;

export function ChoiceRow({
  selected,
  onPress,
  role = 'radio',
  ...option
}: ChoiceRowProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      style={({ pressed }) => [
        styles.row,
        styles.choice,
        selected && styles.chosen,
        pressed && styles.pressed,
      ]}
    >
      <Words {...option} isOn={selected} />
      <Icon
        name={marks[role][selected ? 'on' : 'off']}
        size={26}
        tone={selected ? 'teal' : 'edge'}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    borderRadius: radius.thumbnail,
  },
  pressed: { opacity: 0.7 },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.pill, backgroundColor: color.edge },
  trackOn: { alignItems: 'flex-end', backgroundColor: color.teal },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.white,
  },
  choice: {
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.white,
  },
  chosen: {
    borderColor: color.teal,
    backgroundColor: color.foam,
    boxShadow: `0 0 0 1px ${color.teal}`,
  },
});
