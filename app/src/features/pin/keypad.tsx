// The PIN pad's keys.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { color, space } from '../../ui/tokens';

interface KeypadProps {
  disabled: boolean;
  onDigit: (digit: string) => void;
  onErase: () => void;
}

export function Keypad({ disabled, onDigit, onErase }: KeypadProps): ReactNode {
  return (
    <View style={styles.keys}>
      {[...'1234567890'].map((digit) => (
        <Button
          key={digit}
          label={digit}
          size="large"
          disabled={disabled}
          onPress={() => onDigit(digit)}
          style={[styles.key, styles.digit]}
        />
      ))}
      <Button
        label={t.family.pin.erase}
        icon="ph:backspace"
        iconOnly
        tone="quiet"
        size="large"
        disabled={disabled}
        onPress={onErase}
        style={styles.key}
      />
    </View>
  );
}

const KEY_WIDTH = 80;

const styles = StyleSheet.create({
  keys: {
    width: 3 * KEY_WIDTH + 2 * space.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.md,
  },
  key: { width: KEY_WIDTH },
  digit: { borderWidth: 0, backgroundColor: color.parent },
});
