// The ways to sign in that this server offers, or a retry when it cannot be reached.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSignIn } from '../../data/sign-in-hooks';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { useAppNavigation } from '../../ui/routes';
import { Loading } from '../../ui/states';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { ProviderButton } from './provider-button';

function Ways(): ReactNode {
  const navigation = useAppNavigation();
  const { providers, offered, signInWith, busy, unreachable } = useSignIn();
  if (providers.isPending) return <Loading />;
  if (!providers.data) {
    return (
      <>
        <Notice kind="error" icon="ph:cloud-slash" text={t.welcome.unreachable} />
        <Button
          label={t.common.tryAgain}
          icon="ph:arrow-clockwise"
          tone="main"
          busy={providers.isFetching}
          onPress={providers.refetch}
        />
      </>
    );
  }
  const branded = offered.filter((way) => way !== 'email');
  return (
    <>
      {unreachable && <Notice kind="error" text={t.account.providerUnreachable(unreachable)} />}
      {branded.map((provider) => (
        <ProviderButton
          key={provider}
          provider={provider}
          disabled={busy}
          onPress={() => signInWith(provider)}
        />
      ))}
      {offered.includes('email') && (
        <Button
          label={branded.length > 0 ? t.welcome.emailInstead : t.welcome.email.title}
          icon="ph:envelope-simple"
          tone={branded.length > 0 ? 'quiet' : 'parent'}
          size="small"
          onPress={() => navigation.navigate('EmailSignIn')}
        />
      )}
    </>
  );
}

export function SignInCard(): ReactNode {
  return (
    <Card style={styles.card}>
      <Text variant="label" level={2} center style={styles.invitation}>
        {t.welcome.invitation}
      </Text>
      <Ways />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  invitation: { marginVertical: space.xs },
});
