// The buttons of one card in a parent's list. Each tells a screen reader what it is about.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Button, type ButtonProps } from '../../ui/button';
import { space } from '../../ui/tokens';

export function RowButton({ about, ...button }: ButtonProps & { about: string }): ReactNode {
  return <Button {...button} spokenLabel={t.sharing.about(button.label, about)} size="small" />;
}

export function Row({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
