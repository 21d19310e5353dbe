// Small pills that state a fact, such as a story's status.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../text/t';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { color, radius, space, type ColorName } from './tokens';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** A picture in the icon's place. */
  leading?: ReactNode;
  fill?: ColorName;
  tone?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  icon,
  leading,
  fill = 'white',
  tone = 'ink',
  style,
}: ChipProps): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: color[fill] }, style]}>
      {icon ? <Icon name={icon} size={18} tone={tone} /> : leading}
      <Text variant="tile" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const statuses = {
  draft: { icon: 'ph:pencil-simple', fill: 'white', tone: 'ink' },
  pending: { icon: 'ph:hourglass-medium', fill: 'butter', tone: 'onButter' },
  approved: { icon: 'ph:check-circle-fill', fill: 'mint', tone: 'onMint' },
  declined: { icon: 'ph:chat-text', fill: 'blush', tone: 'onBlush' },
} as const;

export function StatusChip({ status }: { status: keyof typeof statuses }): ReactNode {
  return <Chip label={t.common.statuses[status]} {...statuses[status]} />;
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 34,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
