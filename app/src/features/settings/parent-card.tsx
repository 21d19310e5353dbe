// The parent's own name, how they sign in, and the way to a new PIN.
import type { Schemas } from '@storytelling/api';
import { DisplayName } from '@storytelling/api/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useServerAction } from '../../data/server-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField, resolverFor } from '../../ui/form-field';
import { useAppNavigation } from '../../ui/routes';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

const NameForm = z.object({ displayName: z.string().trim().pipe(DisplayName) });

export function ParentCard({ account }: { account: Schemas['Account'] }): ReactNode {
  const words = t.account.you;
  const navigation = useAppNavigation();
  const { control, handleSubmit, formState } = useForm({
    resolver: resolverFor(NameForm),
    values: { displayName: account.displayName },
  });
  const rename = useServerAction(
    'parent',
    (api, body: Schemas['AccountChange']) => api.PATCH('/account', { body }),
    {
      onSuccess: () => showToast(words.saved, 'success'),
    },
  );
  const save = handleSubmit((name) => rename.mutate(name));
  return (
    <Card title={words.title}>
      <Text tone="soft">{words.signedIn(account.provider, account.email)}</Text>
      <FormField
        control={control}
        name="displayName"
        label={words.name}
        hint={t.welcome.setup.nameHint}
        onSubmitEditing={() => save()}
      />
      {formState.isDirty && (
        <Button
          label={t.common.save}
          icon="ph:check"
          tone="parent"
          size="small"
          busy={rename.isPending}
          onPress={save}
        />
      )}
      <Button
        label={t.account.pin.change}
        icon="ph:password"
        size="small"
        onPress={() => navigation.navigate('PinChange')}
      />
    </Card>
  );
}
