// A new account's first step: the parent's name, their PIN and their consent.
import { DisplayName } from '@storytelling/api/zod';
import type { ReactNode } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import * as z from 'zod';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { t } from '../../text/t';
import { Bubble } from '../../ui/bubble';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Columns } from '../../ui/columns';
import { FormField, resolverFor } from '../../ui/form-field';
import { LoadingOrError } from '../../ui/loading-or-error';
import { NewPin, NewPinFields } from '../../ui/new-pin-fields';
import { ErrorText, Notice } from '../../ui/notice';
import { ChoiceRow } from '../../ui/option-rows';
import { Screen } from '../../ui/screen';
import { ConsentNotice } from './consent-notice';

const words = t.welcome.setup;

const Setup = z
  .object({
    displayName: z.string().trim().pipe(DisplayName),
    consent: z.boolean().refine(Boolean),
  })
  .and(NewPin);

function SetupForm({ outsidePainter }: { outsidePainter: string | null }): ReactNode {
  const { unlockParent } = useSessionActions();
  const form = useForm({
    resolver: resolverFor(Setup),
    defaultValues: { displayName: '', pin: '', pinAgain: '', consent: false },
  });
  const setUp = useServerAction(
    'device',
    (api, { displayName, pin, consent }: z.output<typeof Setup>) =>
      api.POST('/account/setup', { body: { displayName, pin, consent } }),
    { onSuccess: ({ token }) => unlockParent(token) },
  );
  return (
    <FormProvider {...form}>
      <Columns>
        <>
          <Bubble text={words.greeting} />
          <Card title={words.aboutYou}>
            <FormField
              control={form.control}
              name="displayName"
              label={words.name}
              hint={words.nameHint}
              autoCapitalize="words"
              autoComplete="off"
            />
            <NewPinFields />
            <Notice icon="ph:lock-key" text={words.pinHint} />
          </Card>
        </>
        <Card title={words.noticeTitle}>
          <ConsentNotice outsidePainter={outsidePainter} />
          <Controller
            control={form.control}
            name="consent"
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <>
                <ChoiceRow
                  role="checkbox"
                  label={words.consent}
                  selected={value}
                  onPress={() => onChange(!value)}
                />
                {error && <ErrorText text={words.consentNeeded} />}
              </>
            )}
          />
          <Button
            label={words.submit}
            icon="ph:arrow-right"
            iconAt="end"
            tone="parent"
            busy={setUp.isPending}
            onPress={form.handleSubmit((values) => setUp.mutate(values))}
          />
        </Card>
      </Columns>
    </FormProvider>
  );
}

export function ParentSetupScreen(): ReactNode {
  const { signOut } = useSessionActions();
  const query = useServerQuery('public', '/account/notice');
  const { data } = query;
  return (
    <Screen
      backdrop="doorstep"
      title={words.title}
      back={false}
      maxWidth={1180}
      actions={
        <Button
          label={words.signOut}
          icon="ph:sign-out"
          tone="quiet"
          size="small"
          onPress={signOut}
        />
      }
    >
      {data && <SetupForm outsidePainter={data.outsidePainter} />}
      {!data && <LoadingOrError query={query} explain={failureText} />}
    </Screen>
  );
}
