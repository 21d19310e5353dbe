// Stands in front of every parent screen until the server has accepted the PIN.
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useConnection } from '../../data/connection-hooks';
import { useServerAction } from '../../data/server-hooks';
import { useSessionActions } from '../../data/session-hooks';
import { refusalText } from '../../text/refusals';
import { t } from '../../text/t';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ErrorText, Notice } from '../../ui/notice';
import { PIN_LENGTH, PinField } from '../../ui/pin-field';
import { useAppNavigation } from '../../ui/routes';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { Keypad } from './keypad';
import { useCountdown } from './use-countdown';

export function PinPad(): ReactNode {
  const navigation = useAppNavigation();
  const { unlockParent } = useSessionActions();
  const isOnline = useConnection().status === 'online';
  const [pin, setPin] = useState('');
  const [refusal, setRefusal] = useState<string>();
  const [lockedSeconds, lockFor] = useCountdown();
  const unlock = useServerAction(
    'device',
    (api, typed: string) => api.POST('/parent/unlock', { body: { pin: typed } }),
    {
      // On a slow network the parent may have left, and handed the tablet back, by now.
      onSuccess: ({ token }) => navigation.isFocused() && unlockParent(token),
      onRefusal({ code, retryAfterSeconds }) {
        if (retryAfterSeconds) lockFor(retryAfterSeconds);
        else setRefusal(refusalText(code));
      },
    },
  );
  const isClosed = lockedSeconds > 0 || !isOnline;

  const type = (typed: string): void => {
    if (isClosed || unlock.isPending) return;
    setPin(typed);
    setRefusal(undefined);
    if (typed.length === PIN_LENGTH) unlock.mutate(typed, { onError: () => setPin('') });
  };

  return (
    <Screen backdrop="doorstep" maxWidth={456} contentStyle={styles.middle}>
      <Card style={styles.card}>
        <Icon name="noto:locked" size={48} />
        <Text variant="heading" level={1}>
          {t.family.pin.title}
        </Text>
        <View style={styles.message}>
          {refusal ? (
            <ErrorText text={refusal} />
          ) : (
            <Text tone="soft">
              {lockedSeconds > 0 ? t.family.pin.wait(lockedSeconds) : t.family.pin.intro}
            </Text>
          )}
        </View>
        {lockedSeconds > 0 && (
          <Notice kind="error" icon="ph:hourglass-medium" text={t.family.pin.locked} />
        )}
        {!isOnline && (
          <Notice kind="warning" icon="ph:cloud-slash" text={t.family.pin.needsConnection} />
        )}
        {!isClosed && (
          <PinField
            label={t.family.pin.label}
            hideLabel
            autoFocus
            inputMode="none"
            value={pin}
            onChangeText={type}
            style={styles.pin}
          />
        )}
        <Keypad
          disabled={isClosed}
          onDigit={(digit) => type(pin + digit)}
          onErase={() => type(pin.slice(0, -1))}
        />
        <Button
          label={t.family.pin.forgot}
          tone="quiet"
          size="small"
          onPress={() => navigation.navigate('PinReset')}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', paddingBottom: 72 },
  card: { alignItems: 'center', gap: space.sm },
  message: { minHeight: 24, justifyContent: 'center' },
  pin: { marginBottom: space.md },
});
