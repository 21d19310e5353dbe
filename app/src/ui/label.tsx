// The name of a field or a section, with its icon.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAudience } from './audience';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { space, type ColorName } from './tokens';

interface LabelProps {
  text: string;
  icon?: IconName;
  variant?: 'large' | 'label' | 'small';
  tone?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function Label({ text, icon, variant = 'label', tone, style }: LabelProps): ReactNode {
  const accent = useAudience() === 'parent' ? 'teal' : 'grape';
  return (
    <View style={[styles.row, style]}>
      {icon && <Icon name={icon} size={variant === 'large' ? 28 : 22} tone={tone ?? accent} />}
      <Text variant={variant} tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flexShrink: 1 },
});
