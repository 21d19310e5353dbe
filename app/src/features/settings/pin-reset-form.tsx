// The last step of a PIN reset: the mailed code and the new PIN.
import type { Schemas } from '@storytelling/api';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useServerAction } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { CodeField, TypedCode } from '../../ui/code-field';
import { resolverFor } from '../../ui/form-field';
import { NewPin, NewPinFields } from '../../ui/new-pin-fields';
import { useAppNavigation } from '../../ui/routes';
import { showToast } from '../../ui/toast';

const ResetForm = TypedCode.and(NewPin);

export function PinResetForm(): ReactNode {
  const navigation = useAppNavigation();
  const { unlockParent } = useSessionActions();
  const form = useForm({
    resolver: resolverFor(ResetForm),
    defaultValues: { code: '', pin: '', pinAgain: '' },
  });
  const reset = useServerAction(
    'device',
    (api, body: Schemas['PinReset']) => api.POST('/parent/pin-reset', { body }),
    {
      onSuccess({ token }) {
        showToast(t.account.pin.saved, 'success');
        // A browser that left to sign in has lost the screen that asked for the PIN.
        navigation.popTo('ParentDashboard');
        unlockParent(token);
      },
      onRefusal: ({ code }) =>
        form.setError('code', { type: 'server', message: refusalText(code) }),
    },
  );
  const save = form.handleSubmit(({ code, pin }) => reset.mutate({ code, pin }));
  return (
    <FormProvider {...form}>
      <CodeField onSubmit={() => form.setFocus('pin')} />
      <NewPinFields />
      <Button
        label={t.account.pin.save}
        icon="ph:check"
        tone="parent"
        busy={reset.isPending}
        onPress={save}
      />
    </FormProvider>
  );
}
