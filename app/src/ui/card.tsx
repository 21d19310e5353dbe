// A panel: raised paper for a child, white with a hairline for a parent.
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useAudience } from './audience';
import { useIsPhone } from './layout';
import { Text } from './text';
import { color, radius, raised, space } from './tokens';

export function Card({
  title,
  style,
  children,
  ...rest
}: ViewProps & { title?: string }): ReactNode {
  const audience = useAudience();
  const isPhone = useIsPhone();
  return (
    <View {...rest} style={[styles[audience], isPhone && styles.phone, style]}>
      {title !== undefined && (
        <Text variant="large" level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  child: { ...raised('paper', 8), borderRadius: radius.card, padding: 28, gap: space.lg },
  parent: {
    backgroundColor: color.white,
    borderWidth: 1,
    borderColor: color.border,
    borderRadius: radius.tile,
    padding: space.xxl,
    gap: space.lg,
  },
  phone: { padding: space.lg, borderRadius: radius.tile },
});
