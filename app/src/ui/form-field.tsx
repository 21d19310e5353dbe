// Joins fields to react-hook-form, with the catalogue's words for what a zod schema refuses.
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
  type Resolver,
} from 'react-hook-form';
import type { z } from 'zod';
import { t } from '../text/t';
import { Field, type FieldProps } from './field';

function explain(issue: z.core.$ZodRawIssue): string {
  const words = t.common.invalid;
  switch (issue.code) {
    case 'too_small':
      if (issue.origin !== 'string') return words.tooSmall(Number(issue.minimum));
      return issue.minimum === 1 ? words.empty : words.tooShort(Number(issue.minimum));
    case 'too_big':
      return (issue.origin === 'string' ? words.tooLong : words.tooBig)(Number(issue.maximum));
    case 'invalid_type':
      return typeof issue.input === 'number' ? words.notNumber : words.empty;
    default:
      return words.other;
  }
}

/** The `resolver` for `useForm`. */
export function resolverFor<Typed extends FieldValues, Valid>(
  schema: z.ZodType<Valid, Typed>,
): Resolver<Typed, unknown, Valid> {
  return zodResolver(schema, { error: explain });
}

interface FormFieldProps<Typed extends FieldValues, Valid> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Typed, unknown, Valid>;
  name: FieldPathByValue<Typed, string | null | undefined>;
  /** Says the field's rule in place of the general words for a value that the schema refuses. */
  invalidText?: string;
}

/** Give `setError` the type "server" to show a refusal's own sentence. */
export function FormField<Typed extends FieldValues, Valid>({
  control,
  name,
  invalidText,
  ...rest
}: FormFieldProps<Typed, Valid>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const message = error && error.type !== 'server' && invalidText ? invalidText : error?.message;
  return (
    <Field
      {...rest}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={message}
    />
  );
}
