// Resetting a forgotten PIN: sign in again, get a code by e-mail, choose a new PIN.
import type { Schemas } from '@storytelling/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { failureText, useServerAction, useServerQuery } from '../../data/server-hooks';
import { useFreshSignIn } from '../../data/sign-in-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Label } from '../../ui/label';
import { LoadingOrError } from '../../ui/loading-or-error';
import { Screen } from '../../ui/screen';
import { ErrorState } from '../../ui/states';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { space } from '../../ui/tokens';
import { PinResetForm } from './pin-reset-form';

const words = t.account.pin;

const STEPS = [
  { title: words.steps.signIn, icon: 'ph:number-circle-one' },
  { title: words.steps.code, icon: 'ph:number-circle-two' },
  { title: words.steps.choose, icon: 'ph:number-circle-three' },
] as const;

/** Lists all the steps, with `children` under the present one. */
function Progress({ at, children }: { at: number; children: ReactNode }): ReactNode {
  return STEPS.map(({ title, icon }, step) => (
    <Card key={title} style={step !== at && styles.folded}>
      <Label
        text={title}
        icon={step < at ? 'ph:check-circle-fill' : icon}
        tone={step > at ? 'soft' : undefined}
      />
      {step === at && <View style={styles.step}>{children}</View>}
    </Card>
  ));
}

function Steps({ provider, needsSignIn, emailHint }: Schemas['PinResetSteps']): ReactNode {
  const fresh = useFreshSignIn();
  const [codeSent, setCodeSent] = useState(false);
  const sending = useServerAction('device', (api) => api.POST('/parent/pin-reset/code'), {
    onSuccess: () =>
      codeSent ? showToast(t.welcome.email.sentAgain, 'success') : setCodeSent(true),
    onRefusal({ code }) {
      if (code === 'fresh_sign_in_required') setCodeSent(false);
      showToast(refusalText(code), 'error');
    },
  });
  const send = { busy: sending.isPending, onPress: () => sending.mutate() };

  if (!emailHint) return <ErrorState message={words.noEmail} />;
  if (codeSent) {
    return (
      <Progress at={2}>
        <Text tone="soft">{t.welcome.email.sentTo(emailHint)}</Text>
        <PinResetForm />
        <Button label={t.welcome.email.sendAgain} tone="quiet" size="small" {...send} />
      </Progress>
    );
  }
  if (needsSignIn && provider !== 'email') {
    return (
      <Progress at={0}>
        <Text tone="soft">{words.why}</Text>
        <Button
          label={words.signInWith(provider)}
          icon="ph:sign-in"
          tone="parent"
          busy={fresh.busy}
          onPress={() => fresh.signInWith(provider)}
        />
      </Progress>
    );
  }
  return (
    <Progress at={1}>
      <Text tone="soft">{words.codeGoesTo(emailHint)}</Text>
      <Button label={t.welcome.email.send} icon="ph:paper-plane-tilt" tone="parent" {...send} />
    </Progress>
  );
}

export function PinResetScreen(): ReactNode {
  const steps = useServerQuery('device', '/parent/pin-reset', { gcTime: 0 });
  return (
    <Screen backdrop="parent" title={words.reset} maxWidth={600}>
      {steps.data ? (
        <Steps {...steps.data} />
      ) : (
        <LoadingOrError query={steps} explain={failureText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  folded: { paddingVertical: space.md },
  step: { gap: space.lg },
});
