// Signing in with a mailed code: first the address, then the code.
import { EmailAddress } from '@storytelling/api/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { useServerAction } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { deviceName } from '../../platform/device-name';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { CodeField, TypedCode } from '../../ui/code-field';
import { FormField, resolverFor } from '../../ui/form-field';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

const words = t.welcome.email;

const AddressForm = z.object({ email: z.string().trim().toLowerCase().pipe(EmailAddress) });

interface StepProps {
  isSending: boolean;
  sendCode: (email: string) => void;
}

function AddressStep({ isSending, sendCode }: StepProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: resolverFor(AddressForm),
    defaultValues: { email: '' },
  });
  const submit = handleSubmit(({ email }) => sendCode(email));
  return (
    <Card>
      <Text tone="soft">{words.intro}</Text>
      <FormField
        control={control}
        name="email"
        label={words.address}
        invalidText={words.invalidAddress}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button
        label={words.send}
        icon="ph:paper-plane-tilt"
        tone="parent"
        busy={isSending}
        onPress={submit}
      />
    </Card>
  );
}

function CodeStep({ email, isSending, sendCode }: StepProps & { email: string }): ReactNode {
  const session = useSessionActions();
  const form = useForm({ resolver: resolverFor(TypedCode), defaultValues: { code: '' } });
  const signIn = useServerAction(
    'public',
    (api, code: string) =>
      api.POST('/auth/email/sign-in', { body: { email, code, deviceName: deviceName() } }),
    {
      onSuccess: (reply) => session.signIn(reply),
      onRefusal: ({ code }) =>
        form.setError('code', { type: 'server', message: refusalText(code) }),
    },
  );
  const submit = form.handleSubmit(({ code }) => signIn.mutate(code));
  return (
    <Card title={words.checkInbox}>
      <Text tone="soft">{words.sentTo(email)}</Text>
      <FormProvider {...form}>
        <CodeField onSubmit={submit} />
      </FormProvider>
      <Button
        label={words.signIn}
        icon="ph:sign-in"
        tone="parent"
        busy={signIn.isPending}
        onPress={submit}
      />
      <Button
        label={words.sendAgain}
        tone="quiet"
        size="small"
        busy={isSending}
        onPress={() => sendCode(email)}
      />
    </Card>
  );
}

export function EmailSignInScreen(): ReactNode {
  const [sentTo, setSentTo] = useState<string>();
  const sending = useServerAction(
    'public',
    (api, email: string) => api.POST('/auth/email/code', { body: { email } }),
    {
      onSuccess: (_, email) => (sentTo ? showToast(words.sentAgain, 'success') : setSentTo(email)),
    },
  );
  const step = { isSending: sending.isPending, sendCode: sending.mutate };
  return (
    <Screen backdrop="doorstep" title={words.title} maxWidth={560}>
      {sentTo ? <CodeStep email={sentTo} {...step} /> : <AddressStep {...step} />}
    </Screen>
  );
}
