// A code that came by e-mail, as part of a form.
import { MailedCode } from '@storytelling/api/zod';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import * as z from 'zod';
import { asciiDigits } from '../text/numbers';
import { t } from '../text/t';
import { FormField } from './form-field';

export const TypedCode = z.object({
  code: z
    .string()
    .overwrite((typed) => asciiDigits(typed).replace(/\s/g, ''))
    .pipe(MailedCode),
});

/** Needs a `FormProvider` whose schema includes `TypedCode`. */
export function CodeField({ onSubmit }: { onSubmit: () => unknown }): ReactNode {
  const { control } = useFormContext<z.infer<typeof TypedCode>>();
  return (
    <FormField
      control={control}
      name="code"
      label={t.welcome.email.code}
      invalidText={t.welcome.email.invalidCode}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      onSubmitEditing={() => onSubmit()}
    />
  );
}
