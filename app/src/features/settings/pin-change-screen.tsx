// A new PIN, for a parent who has just entered the old one.
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useServerAction } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { resolverFor } from '../../ui/form-field';
import { NewPin, NewPinFields } from '../../ui/new-pin-fields';
import type { ScreenProps } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export function PinChangeScreen({ navigation }: ScreenProps<'PinChange'>): ReactNode {
  const words = t.account.pin;
  const form = useForm({ resolver: resolverFor(NewPin), defaultValues: { pin: '', pinAgain: '' } });
  const change = useServerAction(
    'parent',
    (api, pin: string) => api.PUT('/parent/pin', { body: { pin } }),
    {
      onSuccess() {
        showToast(words.saved, 'success');
        navigation.goBack();
      },
    },
  );
  return (
    <Screen backdrop="parent" title={words.change} maxWidth={600}>
      <Card>
        <Text tone="soft">{t.welcome.setup.pinHint}</Text>
        <FormProvider {...form}>
          <NewPinFields />
        </FormProvider>
        <Button
          label={words.save}
          icon="ph:check"
          tone="parent"
          busy={change.isPending}
          onPress={form.handleSubmit(({ pin }) => change.mutate(pin))}
        />
      </Card>
    </Screen>
  );
}
