// The PIN's boxes, which fill with dots, over an unseen input that takes the typing.
import { limits } from '@storytelling/api/limits';
import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { asciiDigits } from '../text/numbers';
import { Label } from './label';
import { ErrorText } from './notice';
import { color, radius, space } from './tokens';

export const PIN_LENGTH = limits.Pin.max;

interface PinFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'inputMode' | 'onSubmitEditing'
> {
  label: string;
  hideLabel?: boolean;
  value: string;
  /** Gets only the digits, as 0-9, whatever script they were typed in. */
  onChangeText: (pin: string) => void;
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function PinField({
  label,
  hideLabel,
  value,
  onChangeText,
  error,
  style,
  ...input
}: PinFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const next = Math.min(value.length, PIN_LENGTH - 1);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Label text={label} variant="small" />}
      <View style={styles.boxes}>
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[styles.box, !!error && styles.wrong, focused && place === next && styles.next]}
          >
            {place < value.length && <View style={styles.dot} />}
          </View>
        ))}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="off"
          // A browser would offer to remember a password field, and then fill it in for the child.
          secureTextEntry={Platform.OS !== 'web'}
          caretHidden
          {...input}
          value={value}
          onChangeText={(typed) =>
            onChangeText(asciiDigits(typed).replace(/\D/g, '').slice(0, PIN_LENGTH))
          }
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      {error !== undefined && <ErrorText text={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'flex-start', gap: 6 },
  boxes: { flexDirection: 'row', gap: space.sm },
  box: {
    width: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: color.edge,
    borderRadius: radius.thumbnail,
    backgroundColor: color.white,
  },
  wrong: { borderColor: color.berry },
  next: {
    borderColor: color.teal,
    backgroundColor: color.foam,
    boxShadow: `0 0 0 1.5px ${color.teal}`,
  },
  dot: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: color.ink },
  // iOS passes no touch to a view that is wholly see-through.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'ios' ? 0.02 : 0,
    fontSize: 16,
  },
});
