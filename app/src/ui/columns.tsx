// Parts side by side where the window is wide, and one under another where it is not.
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from './layout';
import { space } from './tokens';

export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={[styles.stack, isWide && styles.row]}>
      {Children.map(children, (part) => (
        <View style={[styles.stack, isWide && styles.column]}>{part}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
