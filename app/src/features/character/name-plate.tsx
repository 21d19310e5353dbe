// The name and age fields, on the theatre's red front.
import { limits } from '@storytelling/api/limits';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { parseWholeNumber } from '../../text/numbers';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Field, type FieldProps } from '../../ui/field';
import type { IconName } from '../../ui/icon';
import { Label } from '../../ui/label';
import { useLayout } from '../../ui/layout';
import { ErrorText } from '../../ui/notice';
import { color, font, radius, space } from '../../ui/tokens';
import type { CharacterForm } from './character-form';

const { name: NAME, age: AGE } = limits.Character;

interface PlateFieldProps extends Pick<
  FieldProps,
  'inputMode' | 'autoCapitalize' | 'selectTextOnFocus'
> {
  form: CharacterForm;
  name: 'name' | 'age';
  icon: IconName;
  rule: string;
  before?: ReactNode;
  after?: ReactNode;
}

/** A field's usual red message would be lost on red, so this one puts it on a slip of paper. */
function PlateField({
  form,
  name,
  icon,
  rule,
  before,
  after,
  ...input
}: PlateFieldProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  const { isWide, isPhone } = useLayout();
  return (
    <View style={styles.stack}>
      <View style={isWide ? styles.row : styles.stack}>
        <Label
          text={t.character[name]}
          icon={icon}
          tone="white"
          variant="small"
          style={styles.label}
        />
        <View style={[styles.row, isWide && styles.fill]}>
          {before}
          <Field
            {...input}
            ref={ref}
            label={t.character[name]}
            hideLabel
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            aria-invalid={invalid}
            autoComplete="off"
            autoCorrect={false}
            style={styles.fill}
            inputStyle={[styles.input, isPhone && styles.phoneInput]}
          />
          {after}
        </View>
      </View>
      {invalid && (
        <View style={styles.slip}>
          <ErrorText text={rule} />
        </View>
      )}
    </View>
  );
}

export function NamePlate({ form }: { form: CharacterForm }): ReactNode {
  const { isPhone } = useLayout();
  const stepAge = (years: number): void => {
    const age = (parseWholeNumber(form.getValues('age')) || 0) + years;
    form.setValue('age', String(Math.min(AGE.max, Math.max(AGE.min, age))), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };
  return (
    <View style={[styles.plate, isPhone && styles.phonePlate]}>
      <PlateField
        form={form}
        name="name"
        icon="ph:tag"
        rule={t.character.nameRule(NAME.max)}
        autoCapitalize="words"
      />
      <PlateField
        form={form}
        name="age"
        icon="ph:cake"
        rule={t.character.ageRule(AGE.min, AGE.max)}
        inputMode="numeric"
        selectTextOnFocus
        before={
          <Button
            label={t.character.younger}
            icon="ph:minus"
            iconOnly
            tone="blush"
            onPress={() => stepAge(-1)}
          />
        }
        after={
          <Button
            label={t.character.older}
            icon="ph:plus"
            iconOnly
            tone="blush"
            onPress={() => stepAge(1)}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  phonePlate: { gap: space.sm, padding: space.md },
  stack: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  label: { minWidth: 92 },
  input: {
    fontFamily: font.displayCalm,
    fontSize: 24,
    textAlign: 'center',
    paddingLeft: space.xs,
    paddingRight: 0,
  },
  phoneInput: { minHeight: 48, fontSize: 20 },
  slip: { padding: space.sm, borderRadius: radius.thumbnail, backgroundColor: color.paper },
});
