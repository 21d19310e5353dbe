// The scrolling column of cards that fills a tab of the Parent Dashboard.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useLayout } from './layout';
import { space } from './tokens';

export function TabList({ children }: { children: ReactNode }): ReactNode {
  const { margin } = useLayout();
  return (
    <ScrollView contentContainerStyle={[styles.list, { padding: margin }]}>{children}</ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, width: '100%', maxWidth: 900, marginHorizontal: 'auto', gap: space.md },
});
