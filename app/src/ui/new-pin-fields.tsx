// A new PIN, typed twice, as part of a form.
import { Pin } from '@storytelling/api/zod';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { t } from '../text/t';
import { PIN_LENGTH, PinField } from './pin-field';
import { space } from './tokens';

export const NewPin = z
  .object({ pin: Pin, pinAgain: z.string() })
  .refine(({ pin, pinAgain }) => pin === pinAgain, { path: ['pinAgain'] });

/** Needs a `FormProvider` whose schema includes `NewPin`. */
export function NewPinFields(): ReactNode {
  const { control, setFocus } = useFormContext<z.infer<typeof NewPin>>();
  const { field: first, fieldState: firstState } = useController({ control, name: 'pin' });
  const { field: second, fieldState: secondState } = useController({ control, name: 'pinAgain' });
  const words = t.family.pin;
  const { ref: firstRef, value: pin, onChange: setPin } = first;
  const { ref: secondRef, value: pinAgain, onChange: setPinAgain } = second;
  return (
    <View style={styles.pair}>
      <PinField
        ref={firstRef}
        label={words.choose}
        value={pin}
        error={firstState.error && words.tooShort}
        onChangeText={(typed) => {
          setPin(typed);
          if (typed.length === PIN_LENGTH) setFocus('pinAgain');
        }}
      />
      <PinField
        ref={secondRef}
        label={words.again}
        value={pinAgain}
        error={secondState.error && words.differs}
        onChangeText={setPinAgain}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xxxl, rowGap: space.lg },
});
