// A named part of the sheet.
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '../../ui/icon';
import { Label } from '../../ui/label';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';

interface SectionProps {
  name: string;
  icon: IconName;
  large?: boolean;
  /** Sits beside the name. A string is shown as a hint. */
  aside: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ name, icon, large, aside, style, children }: SectionProps): ReactNode {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <Label icon={icon} text={name} variant={large ? 'large' : 'label'} />
        {typeof aside === 'string' ? <Text variant="hint">{aside}</Text> : aside}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
});
