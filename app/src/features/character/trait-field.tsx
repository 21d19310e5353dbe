// The optional trait, typed or dictated.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withWords } from '../../text/dictated';
import { t } from '../../text/t';
import { DictateButton } from '../../ui/dictate-button';
import { FormField } from '../../ui/form-field';
import { Label } from '../../ui/label';
import { useIsPhone } from '../../ui/layout';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import type { CharacterForm } from './character-form';

export function TraitField({
  form,
  language,
}: {
  form: CharacterForm;
  language: string;
}): ReactNode {
  const isPhone = useIsPhone();
  const addWords = (words: string): void =>
    form.setValue('trait', withWords(form.getValues('trait'), words), {
      shouldDirty: true,
      shouldValidate: true,
    });
  return (
    <View style={[styles.trait, !isPhone && styles.row]}>
      <View style={isPhone ? styles.phoneHeading : styles.heading}>
        <Label text={t.character.trait} icon="ph:sparkle" variant="small" />
        <Text variant="hint">{t.character.optional}</Text>
      </View>
      <FormField
        control={form.control}
        name="trait"
        label={t.character.trait}
        hideLabel
        placeholder={t.character.traitExample}
        autoComplete="off"
        style={!isPhone && styles.fill}
        inputStyle={styles.input}
        trailing={
          <DictateButton onWords={addWords} language={language} size="small" iconOnly={isPhone} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trait: { gap: space.sm, marginTop: space.xs },
  row: { flexDirection: 'row', gap: space.xxl },
  heading: { alignItems: 'flex-end', paddingTop: space.sm },
  phoneHeading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  input: { fontSize: 18 },
});
