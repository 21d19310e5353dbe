// A text field with its label, its counter and its error. It never cuts what was typed.
import { use, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { lengthOf } from '../text/length';
import { t } from '../text/t';
import { ActivityContext } from './activity';
import { useAudience } from './audience';
import type { IconName } from './icon';
import { Label } from './label';
import { ErrorText } from './notice';
import { Text } from './text';
import { color, font, radius, space } from './tokens';

export interface FieldProps extends Omit<TextInputProps, 'maxLength' | 'style'> {
  /** Shown above the field, and spoken even when hidden. */
  label: string;
  hideLabel?: boolean;
  icon?: IconName;
  value: string;
  hint?: string;
  error?: string;
  /** Shows a counter against this many code points. */
  max?: number;
  /** Sits inside the field, after the text. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  inputStyle?: StyleProp<TextStyle>;
  ref?: Ref<TextInput>;
}

export function Field(props: FieldProps): ReactNode {
  const { label, hideLabel, icon, hint, error, max, trailing, style, inputStyle, ...input } = props;
  const [focused, setFocused] = useState(false);
  const noteActivity = use(ActivityContext);
  const audience = useAudience();
  const look = looks[audience];
  const restingEdge = focused ? look.accent : color.edge;
  const edge = error ? color.berry : restingEdge;
  const used = lengthOf(input.value);
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Label text={label} icon={icon} variant={look.label} />}
      <View
        style={[
          styles.box,
          look.box,
          { borderColor: edge },
          focused && { boxShadow: `0 0 0 1px ${edge}` },
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={color.soft}
          cursorColor={look.accent}
          onChange={noteActivity}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, look.input, input.multiline && styles.multiline, inputStyle]}
        />
        {trailing}
      </View>
      {Boolean(error || hint || max) && (
        <View style={styles.below}>
          <View style={styles.message}>
            {error ? <ErrorText text={error} /> : <Text variant="hint">{hint}</Text>}
          </View>
          {max !== undefined && (
            <Text variant="hint" tone={used > max ? 'berry' : 'soft'}>
              {t.common.counter(used, max)}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const looks = {
  child: {
    accent: color.grape,
    label: 'label',
    box: { borderWidth: 2, borderRadius: radius.tile },
    input: { minHeight: 56, fontSize: 20 },
  },
  parent: {
    accent: color.teal,
    label: 'small',
    box: { borderWidth: 1.5, borderRadius: radius.thumbnail },
    input: { minHeight: 52, fontSize: 17 },
  },
} as const;

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: color.white,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingLeft: space.lg,
    paddingRight: space.md,
    fontFamily: font.body,
    color: color.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  below: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.xs },
  message: { flex: 1 },
});
